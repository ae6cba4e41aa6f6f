import { useDeferredValue, useMemo } from 'react';

import { buildSearchIndex, parseQuery, searchRecords } from '../../domain/reports/recordSearch';
import { useAppData } from '../../hooks/useAppStore';
import { useYenFormatter } from '../../hooks/useYenFormatter';
import { getEntrySearchText } from '../../presenters/recordRows';

/**
 * Returns the result of searchRecords with the `filter`, `query` and `terms` that it is for. Its
 * inputs are deferred, so that a screen, a chip or a typed character appears before the list follows.
 * The result is null on the first render.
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

  return useMemo(() => {
    if (!searchIndex) return null;
    const terms = parseQuery(query, { areAmountsHidden });
    return { ...searchRecords(searchIndex, terms), filter, query, terms };
  }, [searchIndex, filter, query, areAmountsHidden]);
}
