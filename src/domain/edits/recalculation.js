// Moves one workplace's days, from `fromDate` to the end of that month, to its current rates, its
// current menu, or both. Only the user's explicit choice leads here.
import { findById } from '../../utils/arrays';
import { pickBy } from '../../utils/objects';
import { getFirstDate, getMonth, listDates, offsetPeriod } from '../dates';
import { changeRecords, selectRecords } from '../document/datedRecords';
import { listCommissionChanges } from '../pay/monthCommissions';
import { arePayTermsEqual, getCurrentPayTerms } from '../pay/payTerms';
import { getPayTermsForDate } from '../pay/payTermsHistory';
import { createCourseSnapshot, createOptionSnapshot } from '../pay/snapshots';
import { compareTakeHome } from '../pay/totals';
import { updateRemainders } from './monthTotals';
import { changeHistory, changeTreatmentTerms } from './payTermsChanges';

function selectTreatments(appData, { workplaceId, fromDate }) {
  const treatments = selectRecords(appData, 'treatments', {
    period: getMonth(fromDate),
    workplaceId,
  });
  return treatments.filter((treatment) => treatment.date >= fromDate);
}

/** Fixed pay goes with the menu, and that of an archived course stays as it was. */
function createChange(appData, request) {
  const { fixedPayByCourseId, ...rates } = getCurrentPayTerms(appData, request.workplaceId);
  const isActiveCourse = (_, courseId) => !findById(appData.courses, courseId).archived;
  return {
    ...(request.shouldUseCurrentRates && rates),
    ...(request.shouldUseCurrentPrices && {
      fixedPayByCourseId: pickBy(fixedPayByCourseId, isActiveCourse),
    }),
  };
}

/** Returns new snapshots for the treatment's course and options that are not archived. */
function createCurrentSnapshots(appData, treatment) {
  const course = findById(appData.courses, treatment.courseId);
  const optionSnap = treatment.optionIds.map((optionId, index) => {
    const option = findById(appData.options, optionId);
    return option.archived ? treatment.optionSnap[index] : createOptionSnapshot(option);
  });
  return { ...(!course.archived && createCourseSnapshot(course)), optionSnap };
}

/** Takes `{ workplaceId, fromDate, shouldUseCurrentRates, shouldUseCurrentPrices }`. */
export function recalculateFromDate(appData, request, context) {
  const { workplaceId, fromDate } = request;
  const period = getMonth(fromDate);
  const change = createChange(appData, request);
  const endDate = getFirstDate(offsetPeriod(period, 1));

  let nextAppData = changeHistory(
    appData,
    { workplaceId, startDate: fromDate, endDate, change },
    context,
  );
  const getSnapshots = (treatment) =>
    request.shouldUseCurrentPrices && createCurrentSnapshots(appData, treatment);
  nextAppData = changeTreatmentTerms(
    nextAppData,
    { treatments: selectTreatments(appData, request), change, getSnapshots },
    context,
  );
  // Also corrects a commission that a restored backup held for unchanged terms.
  return changeRecords(
    nextAppData,
    'treatments',
    listCommissionChanges(nextAppData, { period, workplaceId }),
  );
}

function listArchivedItems(appData, treatments) {
  const usedIds = new Set(
    treatments.flatMap(({ courseId, optionIds }) => [courseId, ...optionIds]),
  );
  return [...appData.courses, ...appData.options].filter(
    (item) => item.archived && usedIds.has(item.id),
  );
}

/**
 * Returns the month's take-home before and after, as compareTakeHome does. `hasChanges` is false when
 * no treatment and no date's terms would change. `archivedItems` are those that keep their price.
 */
export function previewRecalculation(appData, request, context) {
  const { workplaceId, fromDate, shouldUseCurrentPrices } = request;
  const period = getMonth(fromDate);
  const nextAppData = updateRemainders(recalculateFromDate(appData, request, context), context);
  const hasSameTerms = (date) =>
    arePayTermsEqual(
      appData,
      getPayTermsForDate(appData, { workplaceId, date }),
      getPayTermsForDate(nextAppData, { workplaceId, date }),
    );
  return {
    ...compareTakeHome(appData, nextAppData, { period, workplaceId }),
    hasChanges:
      nextAppData.treatments !== appData.treatments || !listDates(period).every(hasSameTerms),
    archivedItems: shouldUseCurrentPrices
      ? listArchivedItems(appData, selectTreatments(appData, request))
      : [],
  };
}
