import { memo, useEffect, useRef } from 'react';
import { SectionList } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppData } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import { formatRecordCount } from '../../presenters/records/recordTotals';
import { findById } from '../../utils/arrays';
import { formatMonthName, formatMonthWithYear } from '../../utils/formatDate';
import AppText from '../common/AppText';
import EmptyResults from './EmptyResults';
import EntryRow from './EntryRow';
import TotalsCard from './TotalsCard';

/** In screen heights. The default of 21 would render over 100 rows after each keystroke. */
const WINDOW_SIZE = 3;

/** Rows have no state. Keyed by position, they are updated for a new query instead of mounted again. */
function getRowKey(_entry, index) {
  return String(index);
}

/** Shows a result of useRecordSearch. A new query starts at the top; an edit keeps the position. */
function EntryList({ result, onClearFilter }) {
  const { months, totals, filter, query, terms } = result;
  const { tw } = useTheme();
  const { workplaces } = useAppData();
  const hasMixedWorkplaces = !filter.workplaceId && workplaces.length > 1;
  useAnnouncement(query !== '' && `${formatRecordCount(totals)} found`);

  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function renderMonthHeading({ section: { month } }) {
    return (
      <AppText role="heading" variant="title" style={tw`bg-page px-0.5 pb-2 pt-3`}>
        {filter.period ? formatMonthName(month) : formatMonthWithYear(month)}
      </AppText>
    );
  }

  function renderEntry({ item: entry, index, section }) {
    return (
      <EntryRow
        entry={entry}
        terms={terms}
        workplace={hasMixedWorkplaces ? findById(workplaces, entry.record.workplaceId) : null}
        isFirst={index === 0}
        isLast={index === section.data.length - 1}
      />
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={months.map(({ month, entries }) => ({ month, data: entries }))}
      keyExtractor={getRowKey}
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
      contentContainerStyle={tw`px-4 pb-4 pt-1`}
    />
  );
}

export default memo(EntryList);
