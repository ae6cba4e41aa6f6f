import { useCallback, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import Screen from '../../components/layout/Screen';
import EntryList from '../../components/records/EntryList';
import FilterBar from '../../components/records/FilterBar';
import KeyboardSpacer from '../../components/records/KeyboardSpacer';
import SearchHeader from '../../components/records/SearchHeader';
import { useRecordSearch } from '../../components/records/useRecordSearch';
import { useTheme } from '../../hooks/useTheme';

const NO_FILTER = {};

/** Takes the initial filter, `{ period, workplaceId, kind, category }`, all optional. */
export default function RecordsScreen({ route }) {
  const { tw, colors } = useTheme();
  const [filter, setFilter] = useState(route.params ?? NO_FILTER);
  const [query, setQuery] = useState('');
  const { result, isSearching } = useRecordSearch(filter, query);
  const clearFilter = useCallback(() => setFilter(NO_FILTER), []);

  return (
    <Screen
      header={
        <SearchHeader hasQuery={query !== ''} autoFocus={!route.params} onChangeQuery={setQuery} />
      }
      hasOwnScrolling
    >
      <FilterBar filter={filter} onChange={setFilter} />
      {result ? (
        <View aria-busy={isSearching} style={tw`flex-1`}>
          <EntryList result={result} onClearFilter={clearFilter} />
        </View>
      ) : (
        <ActivityIndicator
          aria-label="Loading records"
          size="large"
          color={colors.accent}
          style={tw`pt-12`}
        />
      )}
      <KeyboardSpacer />
    </Screen>
  );
}
