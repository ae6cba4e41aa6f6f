import { getYear } from '../../domain/dates';
import { listPayTermsHistory } from '../../domain/pay/payTermsHistory';
import { formatDayAndMonth } from '../../utils/formatDate';
import { listEditLines, listSettingLines } from './settings';

function formatHistoryDate(date, today) {
  const dayText = formatDayAndMonth(date);
  return getYear(date) === getYear(today) ? dayText : `${dayText} ${getYear(date)}`;
}

/** Returns `{ startDate, previousTerms, terms }` for each entry after the earliest, newest first. */
function listChanges(appData, workplaceId) {
  const entries = listPayTermsHistory(appData, workplaceId);
  return entries
    .slice(1)
    .map(({ startDate, payTerms }, index) => ({
      startDate,
      previousTerms: entries[index].payTerms,
      terms: payTerms,
    }))
    .reverse();
}

/** Returns `{ title, lines }` for each date with edits, newest first, and then for the earliest terms. */
export function listRateHistorySections(appData, { workplaceId, today }, formatYen) {
  const changeSections = listChanges(appData, workplaceId).map((change) => ({
    title: `From ${formatHistoryDate(change.startDate, today)}`,
    lines: listEditLines(appData, change, formatYen),
  }));
  const earliestTerms = listPayTermsHistory(appData, workplaceId)[0].payTerms;
  return [
    ...changeSections.filter(({ lines }) => lines.length > 0),
    { title: 'From the start', lines: listSettingLines(appData, earliestTerms, formatYen) },
  ];
}

/** 'Last changed on 1 July'. A change that starts after `today` has not happened yet. */
export function formatLastChange(appData, { workplaceId, today }, formatYen) {
  const lastChange = listChanges(appData, workplaceId).find(
    (change) => change.startDate <= today && listEditLines(appData, change, formatYen).length > 0,
  );
  return lastChange
    ? `Last changed on ${formatHistoryDate(lastChange.startDate, today)}`
    : 'No changes yet';
}
