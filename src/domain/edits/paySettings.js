// Edits of a workplace's pay. A request is `{ workplaceId, fields, shouldApplyToMonth, today }`.
// `fields` holds any Workplace fields, and optionally `tiers`, which replaces all of its tiers, and
// `fixedPayByCourseId`, which sets the fixed pay of the courses that it lists. `today` defaults to the
// business date; passing that of a preview saves exactly what was previewed.
import { findById, sortBy } from '../../utils/arrays';
import { pickKeys } from '../../utils/objects';
import { getBusinessDate, getFirstDate, getMonth, offsetPeriod } from '../dates';
import { selectRecords, selectRecordsFrom } from '../document/datedRecords';
import { diffPayTerms, getCurrentPayTerms, isEmptyChange } from '../pay/payTerms';
import { calculateTotals, compareTakeHome } from '../pay/totals';
import {
  coversEarlierDates,
  findDefaultStartDate,
  listOpenPaymentRanges,
} from './changeStartDates';
import { updateCurrentSettings } from './currentSettings';
import { updateRemainders } from './monthTotals';
import { changeHistory, changeTreatmentTerms, storeInitialHistory } from './payTermsChanges';

const TIER_FIELD_NAMES = ['tierBasis', 'tiers'];
const WITHHOLDING_FIELD_NAMES = ['withholdingOn', 'withholdingPct'];

function getFieldSubject(fieldName) {
  if (TIER_FIELD_NAMES.includes(fieldName)) return 'tiers';
  return WITHHOLDING_FIELD_NAMES.includes(fieldName) ? 'withholding' : 'rates';
}

/** `edit` is as for changeHistory. Logged treatments keep their terms. */
function applyToDates(appData, edit, context) {
  if (isEmptyChange(edit.change)) return appData;
  const startDate = coversEarlierDates(appData, edit) ? null : edit.startDate;
  return changeHistory(appData, { ...edit, startDate }, context);
}

function applyToDatesAndTreatments(appData, edit, context) {
  if (isEmptyChange(edit.change)) return appData;
  const treatments = selectRecordsFrom(appData, 'treatments', edit).filter(
    ({ date }) => !edit.endDate || date < edit.endDate,
  );
  return changeTreatmentTerms(
    applyToDates(appData, edit, context),
    { treatments, change: edit.change },
    context,
  );
}

function hasSameCommissions(appData, nextAppData, range) {
  const treatments = selectRecordsFrom(appData, 'treatments', range);
  const commissionsById = new Map(treatments.map(({ id, commissionYen }) => [id, commissionYen]));
  return selectRecordsFrom(nextAppData, 'treatments', range).every(
    ({ id, commissionYen }) => commissionYen === commissionsById.get(id),
  );
}

/**
 * Does what both answers share: writes the settings, and gives the month its new tiers if that changes
 * no logged commission. `isDecided` is true when nothing of `change` is left for an answer to decide.
 */
function prepareChange(appData, request, context) {
  const { workplaceId } = request;
  // Read before the edit, because a new dayCutoffHour can change the business date.
  const today =
    request.today ?? getBusinessDate(context.now, findById(appData.workplaces, workplaceId));
  const monthRange = { workplaceId, startDate: getFirstDate(getMonth(today)) };

  const previousTerms = getCurrentPayTerms(appData, workplaceId);
  const editedAppData = updateCurrentSettings(
    storeInitialHistory(appData, workplaceId, context),
    request,
    context,
  );
  const change = diffPayTerms(
    editedAppData,
    previousTerms,
    getCurrentPayTerms(editedAppData, workplaceId),
  );

  const tierEdit = { ...monthRange, change: pickKeys(change, TIER_FIELD_NAMES) };
  const tieredAppData = applyToDatesAndTreatments(editedAppData, tierEdit, context);
  const areTiersApplied = hasSameCommissions(appData, tieredAppData, monthRange);
  return {
    appData: areTiersApplied ? tieredAppData : editedAppData,
    today,
    monthRange,
    previousTerms,
    change,
    areTiersApplied,
    isDecided:
      areTiersApplied && Object.keys(change).every((name) => TIER_FIELD_NAMES.includes(name)),
  };
}

/** Returns `{ appData, startDate, paymentStartDate }` for one answer to a result of prepareChange. */
function applyAnswer({ appData, today, monthRange, change }, shouldApplyToMonth, context) {
  const { workplaceId } = monthRange;
  const startDate = shouldApplyToMonth
    ? monthRange.startDate
    : findDefaultStartDate(appData, { workplaceId, today });
  const applyChange = shouldApplyToMonth ? applyToDatesAndTreatments : applyToDates;
  let nextAppData = applyChange(appData, { workplaceId, startDate, change }, context);

  const withholdingEdit = { workplaceId, change: pickKeys(change, WITHHOLDING_FIELD_NAMES) };
  const paymentRanges = listOpenPaymentRanges(nextAppData, { workplaceId, today });
  for (const range of paymentRanges) {
    nextAppData = applyToDatesAndTreatments(nextAppData, { ...withholdingEdit, ...range }, context);
  }
  return { appData: nextAppData, startDate, paymentStartDate: paymentRanges[0].startDate };
}

export function savePaySettings(appData, request, context) {
  return applyAnswer(prepareChange(appData, request, context), request.shouldApplyToMonth, context)
    .appData;
}

/** Returns the months, oldest first, with a worked day on or after `range.startDate`. */
function listWorkedMonths(appData, range) {
  const records = ['treatments', 'attendances'].flatMap((name) =>
    selectRecordsFrom(appData, name, range),
  );
  return [...new Set(records.map((record) => getMonth(record.date)))].sort();
}

/**
 * Returns `{ subject, startDate }` for each edited part of a change: 'withholding', 'tiers', or 'rates'
 * for every other field. The latest start comes first.
 */
function listStarts(prepared, { startDate, paymentStartDate }) {
  const { change, monthRange, areTiersApplied } = prepared;
  const startDates = {
    rates: startDate,
    tiers: areTiersApplied ? monthRange.startDate : startDate,
    withholding: paymentStartDate < startDate ? paymentStartDate : startDate,
  };
  const subjects = [...new Set(Object.keys(change).map(getFieldSubject))];
  const starts = subjects.map((subject) => ({ subject, startDate: startDates[subject] }));
  return sortBy(starts, (start) => start.startDate).reverse();
}

/**
 * Returns what "Apply to this month's treatments?" shows, or null when there is nothing to ask:
 * `{ today, previousTerms, change, treatmentCount, no, yes }`. `treatmentCount` is this month's. Each
 * answer is `{ startDate, earlierStarts, coversEarlierDates, takeHomeYen, monthChanges }`, with the
 * entries of listStarts that precede `startDate`, this month's take-home, and a result of
 * compareTakeHome for every month whose take-home changes.
 */
export function previewPaySettings(appData, request, context) {
  const prepared = prepareChange(appData, request, context);
  if (prepared.isDecided) return null;

  const { workplaceId } = request;
  const { today, previousTerms, change } = prepared;
  const scope = { period: getMonth(today), workplaceId };
  // Under a closingDay, the open payment starts in the previous month.
  const workedMonths = listWorkedMonths(appData, {
    workplaceId,
    startDate: getFirstDate(offsetPeriod(scope.period, -1)),
  });

  const [no, yes] = [false, true].map((shouldApplyToMonth) => {
    const answer = applyAnswer(prepared, shouldApplyToMonth, context);
    const nextAppData = updateRemainders(answer.appData, context);
    const starts = listStarts(prepared, answer);
    const { startDate } = starts[0];
    return {
      startDate,
      earlierStarts: starts.filter((start) => start.startDate < startDate),
      coversEarlierDates: coversEarlierDates(appData, { workplaceId, startDate }),
      takeHomeYen: calculateTotals(nextAppData, scope).takeHomeYen,
      monthChanges: workedMonths
        .map((period) => compareTakeHome(appData, nextAppData, { period, workplaceId }))
        .filter(({ beforeYen, afterYen }) => beforeYen !== afterYen),
    };
  });
  const hasOpenWork = workedMonths.some((month) => month >= scope.period);
  if (!hasOpenWork && no.monthChanges.length === 0) return null;

  const treatmentCount = selectRecords(appData, 'treatments', scope).length;
  return { today, previousTerms, change, treatmentCount, no, yes };
}
