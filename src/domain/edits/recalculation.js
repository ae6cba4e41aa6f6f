// Moves logged records to a workplace's current rates or prices. Only the user's explicit choice
// leads here.
import { findById } from '../../utils/arrays';
import { getMonth } from '../dates';
import { changeRecords, selectRecords } from '../document/datedRecords';
import { listCommissionChanges } from '../pay/monthCommissions';
import { getCurrentPayTerms, storePayTerms } from '../pay/payTerms';
import { createCourseSnapshot, createOptionSnapshot } from '../pay/snapshots';
import { compareTakeHome } from '../pay/totals';

/** Merges `getFields(record)` into each record from `fromDate` to the end of its month. */
function updateRecordsFromDate(appData, collectionName, { workplaceId, fromDate }, getFields) {
  const changes = selectRecords(appData, collectionName, {
    period: getMonth(fromDate),
    workplaceId,
  })
    .filter((record) => record.date >= fromDate)
    .map((record) => ({ before: record, after: { ...record, ...getFields(record) } }));
  return changeRecords(appData, collectionName, changes);
}

function applyCurrentRates(appData, range, { now, createId }) {
  const stored = storePayTerms(appData, getCurrentPayTerms(appData, range.workplaceId), createId);
  const { payTermsId } = stored;
  const nextAppData = updateRecordsFromDate(stored.appData, 'treatments', range, () => ({
    payTermsId,
    updatedAt: now.toISOString(),
  }));
  return updateRecordsFromDate(nextAppData, 'attendances', range, () => ({ payTermsId }));
}

function applyCurrentPrices(appData, range, { now }) {
  return updateRecordsFromDate(appData, 'treatments', range, (treatment) => {
    const course = findById(appData.courses, treatment.courseId);
    const options = treatment.optionIds.map((optionId) => findById(appData.options, optionId));
    return {
      ...createCourseSnapshot(course),
      optionSnap: options.map(createOptionSnapshot),
      discountYen: Math.min(treatment.discountYen ?? 0, course.priceYen),
      updatedAt: now.toISOString(),
    };
  });
}

/** Recalculates one workplace's records from `fromDate` to the end of that month. */
export function recalculateFromDate(appData, request, context) {
  const { workplaceId, fromDate, shouldUseCurrentRates, shouldUseCurrentPrices } = request;
  const range = { workplaceId, fromDate };

  let nextAppData = appData;
  if (shouldUseCurrentRates) nextAppData = applyCurrentRates(nextAppData, range, context);
  if (shouldUseCurrentPrices) nextAppData = applyCurrentPrices(nextAppData, range, context);

  const changes = listCommissionChanges(nextAppData, { period: getMonth(fromDate), workplaceId });
  return changeRecords(nextAppData, 'treatments', changes);
}

/** Returns the month's take-home before and after recalculateFromDate, as compareTakeHome does. */
export function previewRecalculation(appData, request, context) {
  const scope = { period: getMonth(request.fromDate), workplaceId: request.workplaceId };
  return compareTakeHome(appData, recalculateFromDate(appData, request, context), scope);
}
