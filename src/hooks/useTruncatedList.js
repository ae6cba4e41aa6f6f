import { useState } from 'react';

/** Keeps the first `limit` items and those in `pinnedIds`, until `showAll` is called. */
export function useTruncatedList(items, limit, pinnedIds = []) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = items.filter(
    (item, index) => isExpanded || index < limit || pinnedIds.includes(item.id),
  );
  return {
    visibleItems,
    isTruncated: visibleItems.length < items.length,
    showAll: () => setIsExpanded(true),
  };
}
