import { useDeferredValue, useMemo } from 'react';

import {
  createSearchIndexBuilder,
  parseQuery,
  searchRecords,
} from '../../domain/reports/records/recordSearch';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { getEntrySearchText } from '../../presenters/records/recordRows';

// It outlives the screen, so that only the first visit indexes the whole history.
const buildSearchIndex = createSearchIndexBuilder(getEntrySearchText);

/**
 * `result` is that of searchRecords, with the `filter` and `query` that it is for. The inputs are
 * deferred, so that a screen, a chip or a typed character appears before the list follows.
 * Meanwhile `result` is null for a new filter, and `isSearching` is true for a new query.
 */
export function useRecordSearch(latestFilter, latestQuery) {
  const appData = useDeferredValue(useAppData());
  const { areAmountsHidden } = useYenFormatter();
  const filter = useDeferredValue(latestFilter, null);
  const query = useDeferredValue(latestQuery.trim());

  const searchIndex = useMemo(() => filter && buildSearchIndex(appData, filter), [appData, filter]);
  const terms = useMemo(() => parseQuery(query, { areAmountsHidden }), [query, areAmountsHidden]);
  const result = useMemo(
    () => searchIndex && { ...searchRecords(searchIndex, terms), filter, query },
    [searchIndex, terms, filter, query],
  );

  return {
    result: filter === latestFilter ? result : null,
    isSearching: query !== latestQuery.trim(),
  };
}
