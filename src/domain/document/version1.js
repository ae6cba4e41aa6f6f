// schemaVersion 1 has no rate history: a day has the terms of its first-created treatment, or else
// those of its attendance. A month's payout there includes the payouts of its days.
import { groupBy, sumBy } from '../../utils/arrays';
import { pickKeys } from '../../utils/objects';
import { getLocalDate, getMonth, getPeriodUnit, offsetPeriod } from '../dates';
import { getCurrentPayTerms, storePayTerms } from '../pay/payTerms';
import { COLLECTIONS } from './collections';
import { sortByCreation } from './datedRecords';
import { idSchema } from './schemas/fieldSchemas';

export const VERSION_1_COLLECTIONS = {
  ...pickKeys(COLLECTIONS, [
    'workplaces',
    'nominationTiers',
    'courses',
    'options',
    'payTerms',
    'treatments',
    'expenses',
    'payouts',
  ]),
  attendances: {
    ...COLLECTIONS.attendances,
    schema: COLLECTIONS.attendances.schema.extend({ payTermsId: idSchema }),
    references: { payTermsId: 'payTerms' },
  },
};

/** Recognizes an unvalidated document that has lost its `meta` by the fields that only version 1 has. */
export function hasVersion1Records({ attendances = [], payouts = [] }) {
  return (
    attendances.some((attendance) => attendance?.payTermsId !== undefined) ||
    payouts.some((payout) => payout?.expectedYen !== undefined)
  );
}

function groupByDate(records, workplaceId) {
  const workplaceRecords = records.filter((record) => record.workplaceId === workplaceId);
  return groupBy(workplaceRecords, (record) => record.date);
}

function isLoggedAhead(treatment) {
  return treatment.date > getLocalDate(treatment.createdAt);
}

/**
 * Returns a Map from a date to the payTermsId in force from that date on. A worked day keeps its own.
 * `currentPayTermsId` covers each unworked date after the last treatment that was not logged ahead.
 */
function mapDatesToPayTermsIds(appData, workplace, currentPayTermsId) {
  const treatmentsByDate = groupByDate(appData.treatments, workplace.id);
  const recordsByDate = new Map([
    ...groupByDate(appData.attendances, workplace.id),
    ...treatmentsByDate,
  ]);
  if (recordsByDate.size === 0) {
    return new Map([[getLocalDate(workplace.createdAt), currentPayTermsId]]);
  }

  const workedDates = [...recordsByDate.keys()].sort();
  const lastLoggedIndex = workedDates.findLastIndex((date) =>
    treatmentsByDate.get(date)?.some((treatment) => !isLoggedAhead(treatment)),
  );
  const getNextDate = (date) => offsetPeriod(date, 1);
  const currentTermsDates =
    lastLoggedIndex === -1
      ? [offsetPeriod(workedDates[0], -1), ...workedDates.map(getNextDate)]
      : workedDates.slice(lastLoggedIndex).map(getNextDate);

  return new Map([
    ...currentTermsDates.map((date) => [date, currentPayTermsId]),
    ...workedDates.map((date) => [date, sortByCreation(recordsByDate.get(date))[0].payTermsId]),
  ]);
}

/** Ids are derived from the workplace's, so that migrating the same data twice gives one result. */
function addPayTermsHistory(appData, workplace) {
  const workplaceId = workplace.id;
  const stored = storePayTerms(
    appData,
    getCurrentPayTerms(appData, workplaceId),
    () => `${workplaceId}/terms`,
  );
  const payTermsIdsByDate = mapDatesToPayTermsIds(appData, workplace, stored.payTermsId);
  const entries = [...payTermsIdsByDate.keys()]
    .sort()
    .map((startDate) => ({
      id: `${workplaceId}/${startDate}`,
      workplaceId,
      startDate,
      payTermsId: payTermsIdsByDate.get(startDate),
    }))
    .filter((entry, index, allEntries) => entry.payTermsId !== allEntries[index - 1]?.payTermsId);
  return { ...stored.appData, payTermsHistory: [...appData.payTermsHistory, ...entries] };
}

function subtractDayPayouts(payouts) {
  const isDayPayout = (payout) => getPeriodUnit(payout.period) === 'day';
  const getMonthKey = (payout) => `${getMonth(payout.period)} ${payout.workplaceId}`;
  const dayPayoutsByMonth = groupBy(payouts.filter(isDayPayout), getMonthKey);
  return payouts.map((payout) => {
    if (isDayPayout(payout)) return payout;
    const dayPayouts = dayPayoutsByMonth.get(getMonthKey(payout)) ?? [];
    const paidByDayYen = sumBy(dayPayouts, ({ receivedYen }) => receivedYen);
    return { ...payout, receivedYen: payout.receivedYen - paidByDayYen };
  });
}

/** Changes no figure of any day. */
export function migrateFromVersion1({ attendances = [], payouts = [], ...collections }) {
  const appData = { ...collections, attendances, payTermsHistory: [] };
  return {
    ...appData.workplaces.reduce(addPayTermsHistory, appData),
    meta: { ...appData.meta, schemaVersion: 2 },
    attendances: attendances.map(({ payTermsId, ...attendance }) => attendance),
    payouts: subtractDayPayouts(payouts.map(({ expectedYen, ...payout }) => payout)),
    payItems: [],
  };
}
