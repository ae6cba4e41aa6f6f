import { SectionList, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatRecordCount } from '../../presenters/recordTotals';
import { findById } from '../../utils/arrays';
import { formatMonthName, formatMonthWithYear } from '../../utils/formatDate';
import AppText from '../common/AppText';
import EmptyResults from './EmptyResults';
import EntryRow from './EntryRow';
import TotalsCard from './TotalsCard';

const BOTTOM_PADDING = 16;

/** In screen heights. The default of 21 would render over 100 rows after each keystroke. */
const WINDOW_SIZE = 5;

/** Shows a result of useRecordSearch. */
export default function EntryList({ result, isSearching, onClearFilter }) {
  const { months, totals, filter, query, terms } = result;
  const { tw } = useTheme();
  const { workplaces } = useAppData();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const hasMixedWorkplaces = !filter.workplaceId && workplaces.length > 1;
  useAnnouncement(query !== '' && `${formatRecordCount(totals)} found`);

  function renderMonthHeading({ section: { key: month } }) {
    return (
      <AppText role="heading" variant="title" style={tw`bg-page px-0.5 pb-2 pt-3`}>
        {filter.period ? formatMonthName(month) : formatMonthWithYear(month)}
      </AppText>
    );
  }

  // The list renders rows one by one, so each draws its own part of the month's card.
  function renderEntry({ item: entry, index, section }) {
    const workplace = hasMixedWorkplaces ? findById(workplaces, entry.record.workplaceId) : null;
    return (
      <View
        style={tw.style(
          'border-l border-r border-border bg-surface px-4',
          index === 0 && 'rounded-t-card border-t',
          index === section.data.length - 1 && 'rounded-b-card border-b',
        )}
      >
        {index > 0 && <View style={tw`h-px bg-border`} />}
        <EntryRow entry={entry} terms={terms} workplace={workplace} />
      </View>
    );
  }

  return (
    <SectionList
      // A new search starts at the top. An edit keeps the key, and so the scroll position.
      key={JSON.stringify([filter, query])}
      aria-busy={isSearching}
      sections={months.map(({ month, entries }) => ({ key: month, data: entries }))}
      keyExtractor={({ type, record }) => `${type} ${record.id}`}
      renderSectionHeader={renderMonthHeading}
      renderItem={renderEntry}
      ListHeaderComponent={totals.length > 0 && <TotalsCard totals={totals} filter={filter} />}
      ListEmptyComponent={
        <EmptyResults filter={filter} query={query} onClearFilter={onClearFilter} />
      }
      stickySectionHeadersEnabled
      windowSize={WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[tw`px-4 pt-1`, { paddingBottom: BOTTOM_PADDING + keyboardHeight }]}
    />
  );
}
