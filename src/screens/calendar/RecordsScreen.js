import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import Screen from '../../components/layout/Screen';
import EntryList from '../../components/records/EntryList';
import FilterBar from '../../components/records/FilterBar';
import SearchHeader from '../../components/records/SearchHeader';
import { useRecordSearch } from '../../components/records/useRecordSearch';
import { useTheme } from '../../hooks/useTheme';

const NO_FILTER = {};

/** The route's optional params are the initial filter: see listEntriesByMonth. */
export default function RecordsScreen({ route }) {
  const { tw, colors } = useTheme();
  const [filter, setFilter] = useState(route.params ?? NO_FILTER);
  const [query, setQuery] = useState('');
  const { result, isSearching } = useRecordSearch(filter, query);

  return (
    <Screen
      header={
        <SearchHeader hasQuery={query !== ''} autoFocus={!route.params} onChangeQuery={setQuery} />
      }
      hasOwnScrolling
    >
      <FilterBar filter={filter} onChange={setFilter} />
      {result ? (
        <EntryList
          result={result}
          isSearching={isSearching}
          onClearFilter={() => setFilter(NO_FILTER)}
        />
      ) : (
        <ActivityIndicator
          aria-label="Loading records"
          size="large"
          color={colors.accent}
          style={tw`pt-12`}
        />
      )}
    </Screen>
  );
}
