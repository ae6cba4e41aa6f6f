import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, parseQuery, searchRecords } from '../../domain/reports/recordSearch';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { getEntrySearchText } from '../../presenters/recordRows';

/**
 * `result` is that of searchRecords, with the `filter`, `query` and `terms` that it is for. The inputs
 * are deferred, so that a screen, a chip or a typed character appears before the list follows.
 * Meanwhile `result` is null for a new filter, and `isSearching` is true for a new query.
 */
export function useRecordSearch(latestFilter, latestQuery) {
  const appData = useDeferredValue(useAppData());
  const { areAmountsHidden } = useYenFormatter();
  const filter = useDeferredValue(latestFilter, null);
  const query = useDeferredValue(latestQuery.trim());

  const searchIndex = useMemo(
    () => filter && buildSearchIndex(appData, filter, getEntrySearchText),
    [appData, filter],
  );

  const result = useMemo(() => {
    if (!searchIndex) return null;
    const terms = parseQuery(query, { areAmountsHidden });
    return { ...searchRecords(searchIndex, terms), filter, query, terms };
  }, [searchIndex, filter, query, areAmountsHidden]);

  return {
    result: filter === latestFilter ? result : null,
    isSearching: query !== latestQuery.trim(),
  };
}
