// Applies a change, which is a result of diffPayTerms, to a workplace's history and to its treatments.
import { offsetPeriod } from '../dates';
import { changeRecords } from '../document/datedRecords';
import { listCommissionChanges, listMonthScopes } from '../pay/monthCommissions';
import {
  arePayTermsEqual,
  getCourseFixedPay,
  getRecordPayTerms,
  mergePayTerms,
  storePayTerms,
} from '../pay/payTerms';
import { getPayTermsForDate, listPayTermsHistory } from '../pay/payTermsHistory';
import { clampToPrices } from '../pay/snapshots';

/** Replaces a workplace's history with `{ startDate, payTerms }` entries, which are oldest first. */
function storeHistory(appData, { workplaceId, entries }, { createId }) {
  const distinctEntries = entries.filter(
    (entry, index) =>
      index === 0 || !arePayTermsEqual(appData, entries[index - 1].payTerms, entry.payTerms),
  );
  const payTermsHistory = (appData.payTermsHistory ?? []).filter(
    (entry) => entry.workplaceId !== workplaceId,
  );

  let nextAppData = appData;
  for (const { startDate, payTerms } of distinctEntries) {
    const stored = storePayTerms(nextAppData, payTerms, createId);
    nextAppData = stored.appData;
    payTermsHistory.push({ id: createId(), workplaceId, startDate, payTermsId: stored.payTermsId });
  }
  return { ...nextAppData, payTermsHistory };
}

/** Gives a workplace that has no stored history one entry with its current terms. */
export function storeInitialHistory(appData, workplaceId, context) {
  if (appData.payTermsHistory?.some((entry) => entry.workplaceId === workplaceId)) return appData;
  return storeHistory(
    appData,
    { workplaceId, entries: listPayTermsHistory(appData, workplaceId) },
    context,
  );
}

/**
 * Merges `change` into the terms of every date from `startDate` until before `endDate`. Either may be
 * null, for a range that is open at that end.
 */
export function changeHistory(
  appData,
  { workplaceId, startDate, endDate = null, change },
  context,
) {
  const storedDates = listPayTermsHistory(appData, workplaceId).map((entry) => entry.startDate);
  const dates = [...new Set([...storedDates, startDate, endDate].filter(Boolean))].sort();
  // The earliest entry also covers every date before it, so it must stay outside the range.
  if (dates[0] === startDate) dates.unshift(offsetPeriod(startDate, -1));

  const entries = dates.map((date) => {
    const payTerms = getPayTermsForDate(appData, { workplaceId, date });
    const isInRange = (!startDate || date >= startDate) && (!endDate || date < endDate);
    return {
      startDate: date,
      payTerms: isInRange ? mergePayTerms(appData, payTerms, change) : payTerms,
    };
  });
  return storeHistory(appData, { workplaceId, entries }, context);
}

/** Merges `getFields(treatment)` into each of `treatments`, and recalculates the months that changed. */
function repriceTreatments(appData, { treatments, getFields }, { now }) {
  const changes = treatments
    .map((before) => {
      const after = { ...before, ...getFields(before) };
      return { before, after: clampToPrices(after, getRecordPayTerms(appData, after)) };
    })
    .filter(({ before, after }) =>
      // An absent field and a null one mean the same.
      Object.keys(after).some(
        (name) => JSON.stringify(after[name] ?? null) !== JSON.stringify(before[name] ?? null),
      ),
    )
    .map(({ before, after }) => ({ before, after: { ...after, updatedAt: now.toISOString() } }));

  const nextAppData = changeRecords(appData, 'treatments', changes);
  const commissionChanges = listMonthScopes(changes.map(({ after }) => after)).flatMap((scope) =>
    listCommissionChanges(nextAppData, scope),
  );
  return changeRecords(nextAppData, 'treatments', commissionChanges);
}

/**
 * Merges `change` into the terms that each of `treatments` already has. The optional
 * `getSnapshots(treatment)` returns new price snapshots for it.
 */
export function changeTreatmentTerms(appData, { treatments, change, getSnapshots }, context) {
  let nextAppData = appData;
  const nextIdsByPayTermsId = new Map();
  for (const payTermsId of new Set(treatments.map((treatment) => treatment.payTermsId))) {
    const payTerms = mergePayTerms(appData, getRecordPayTerms(appData, { payTermsId }), change);
    const stored = storePayTerms(nextAppData, payTerms, context.createId);
    nextAppData = stored.appData;
    nextIdsByPayTermsId.set(payTermsId, stored.payTermsId);
  }

  function getFields(treatment) {
    const loggedCourse = { id: treatment.courseId, fixedPayYen: treatment.courseFixedPaySnap };
    return {
      payTermsId: nextIdsByPayTermsId.get(treatment.payTermsId),
      courseFixedPaySnap: getCourseFixedPay(change, loggedCourse),
      ...getSnapshots?.(treatment),
    };
  }
  return repriceTreatments(nextAppData, { treatments, getFields }, context);
}
