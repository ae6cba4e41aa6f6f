import { getYear, offsetPeriod } from '../../dates';
import { listMonthsWithRecords } from '../../document/datedRecords';

/** The last day (MM-DD) for filing the previous year's return. */
const FILING_DEADLINE = '03-15';

function listRecordYears(appData) {
  return listMonthsWithRecords(appData).map(getYear);
}

/** Returns this year, last year and every year with records, latest first. */
export function listTaxYears(appData, today) {
  const thisYear = getYear(today);
  const years = new Set([thisYear, offsetPeriod(thisYear, -1), ...listRecordYears(appData)]);
  return [...years].sort().reverse();
}

/** Returns last year from January to FILING_DEADLINE, if it has records. Otherwise returns null. */
export function findYearToFile(appData, today) {
  const thisYear = getYear(today);
  if (today > `${thisYear}-${FILING_DEADLINE}`) return null;
  const lastYear = offsetPeriod(thisYear, -1);
  return listRecordYears(appData).includes(lastYear) ? lastYear : null;
}
