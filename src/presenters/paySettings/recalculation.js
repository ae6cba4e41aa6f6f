import { formatLongDate } from '../../utils/formatDate';

function formatArchivedItems(archivedItems) {
  if (archivedItems.length === 0) return null;
  const names = archivedItems.map((item) => item.name).join(', ');
  return archivedItems.length === 1
    ? `${names} is archived, so it keeps its price.`
    : `These are archived, so they keep their prices: ${names}.`;
}

/** Returns the dialog's message for a result of previewRecalculation. */
export function describeRecalculation({ hasChanges, archivedItems }, fromDate) {
  const subject = `Records from ${formatLongDate(fromDate)} to the end of the month`;
  const effectText = hasChanges
    ? `${subject} change. Other months stay as they are.`
    : `${subject} are already up to date.`;
  return [effectText, formatArchivedItems(archivedItems)].filter(Boolean).join(' ');
}
