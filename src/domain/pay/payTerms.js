import { findById, sortBy } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { getBusinessDate, getDayOfMonth, getMonth } from '../dates';
import { selectRecords, sortByCreation } from '../document/datedRecords';
import { PAY_FIELD_NAMES, SALON_RULE_DEFAULTS } from '../document/schemas/payFields';

/** Returns a Workplace or PayTerms record with each absent salon rule set to its default. */
export const applyRuleDefaults = memoizeByIdentity((record) => ({
  ...SALON_RULE_DEFAULTS,
  ...record,
}));

/** Returns the pay fields and tiers of `source` in a canonical order, with defaults applied. */
function normalizePayFields(source) {
  const fields = applyRuleDefaults(source);
  return {
    ...Object.fromEntries(PAY_FIELD_NAMES.map((name) => [name, fields[name]])),
    tiers: sortBy(source.tiers, (tier) => tier.minMonthlyNominations).map(
      ({ minMonthlyNominations, bonusPct }) => ({ minMonthlyNominations, bonusPct }),
    ),
  };
}

export function arePayTermsEqual(first, second) {
  return JSON.stringify(normalizePayFields(first)) === JSON.stringify(normalizePayFields(second));
}

const indexPayTerms = memoizeByIdentity(
  (payTerms) => new Map(payTerms.map((record) => [record.id, applyRuleDefaults(record)])),
);

/** Returns the terms that a treatment or an attendance was logged under. */
export function getRecordPayTerms(appData, record) {
  return indexPayTerms(appData.payTerms).get(record.payTermsId);
}

/** Returns the workplace's present pay fields and tiers, as a PayTerms record without an id. */
export function getCurrentPayTerms(appData, workplaceId) {
  const workplace = findById(appData.workplaces, workplaceId);
  const tiers = appData.nominationTiers.filter((tier) => tier.workplaceId === workplaceId);
  return { workplaceId, ...normalizePayFields({ ...workplace, tiers }) };
}

/** All `treatments` are in the month of `date`. A tie goes to the earlier date. */
function findNearestTreatment(treatments, date) {
  const earliestFirst = sortBy(sortByCreation(treatments), (treatment) => treatment.date);
  const countDaysApart = (treatment) =>
    Math.abs(getDayOfMonth(treatment.date) - getDayOfMonth(date));
  return sortBy(earliestFirst, countDaysApart)[0];
}

/**
 * Returns the terms for a new record on `date`: the current ones, except in a past month that has
 * treatments, where the nearest treatment shows what the salon paid at the time.
 */
export function getPayTermsForDate(appData, { workplaceId, date }, now) {
  const month = getMonth(date);
  const today = getBusinessDate(now, findById(appData.workplaces, workplaceId));
  if (month < getMonth(today)) {
    const treatments = selectRecords(appData, 'treatments', { period: month, workplaceId });
    const nearestTreatment = findNearestTreatment(treatments, date);
    if (nearestTreatment) return getRecordPayTerms(appData, nearestTreatment);
  }
  return getCurrentPayTerms(appData, workplaceId);
}

/** Returns the id of the stored record that equals `payTerms`, and adds one if there is none. */
export function storePayTerms(appData, payTerms, createId) {
  if (payTerms.id) return { appData, payTermsId: payTerms.id };

  const equalRecord = appData.payTerms.findLast(
    (record) => record.workplaceId === payTerms.workplaceId && arePayTermsEqual(record, payTerms),
  );
  if (equalRecord) return { appData, payTermsId: equalRecord.id };

  const record = { id: createId(), ...payTerms };
  return {
    appData: { ...appData, payTerms: [...appData.payTerms, record] },
    payTermsId: record.id,
  };
}
