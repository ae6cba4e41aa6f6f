// Terms are everything that prices work at one workplace: its pay fields, its tiers and the fixed pay
// of its courses. A PayTerms record is a stored set of terms, which treatments and dates share.
import { findById } from '../../utils/arrays';
import { memoizeByIdentity } from '../../utils/memoizeByIdentity';
import { pickBy, pickKeys } from '../../utils/objects';
import { CUSTOMER_TYPES } from '../document/enums';
import { PAY_FIELD_NAMES, SALON_RULE_DEFAULTS } from '../document/schemas/payFields';
import { normalizeTiers } from './tiers';

/** Returns a Workplace or PayTerms record with each absent salon rule set to its default. */
export const applyRuleDefaults = memoizeByIdentity((record) => ({
  ...SALON_RULE_DEFAULTS,
  ...record,
}));

const indexPayTerms = memoizeByIdentity(
  (payTerms) => new Map(payTerms.map((record) => [record.id, applyRuleDefaults(record)])),
);

/** Returns the terms of a treatment or a history entry. */
export function getRecordPayTerms(appData, record) {
  return indexPayTerms(appData.payTerms).get(record.payTermsId);
}

/** Returns the fixed pay that `terms` list for `course`, or else its own. It is null if there is none. */
export function getCourseFixedPay(terms, course) {
  const listedFixedPay = terms.fixedPayByCourseId?.[course.id];
  return listedFixedPay === undefined ? (course.fixedPayYen ?? null) : listedFixedPay;
}

/** Returns `terms` without an id, in a canonical order, with every default and every course. */
function normalizePayTerms(appData, terms) {
  const fields = pickKeys(applyRuleDefaults(terms), ['workplaceId', ...PAY_FIELD_NAMES]);
  const fixedPayEntries = appData.courses
    .filter((course) => course.workplaceId === terms.workplaceId)
    .map((course) => {
      const fixedPay = getCourseFixedPay(terms, course);
      return [course.id, fixedPay && pickKeys(fixedPay, CUSTOMER_TYPES)];
    });
  return {
    ...fields,
    tiers: normalizeTiers(terms.tiers, fields.tierBasis),
    fixedPayByCourseId: Object.fromEntries(fixedPayEntries),
  };
}

/** Returns the terms that the workplace's settings hold now, without an id. */
export function getCurrentPayTerms(appData, workplaceId) {
  const workplace = findById(appData.workplaces, workplaceId);
  const tiers = appData.nominationTiers.filter((tier) => tier.workplaceId === workplaceId);
  return normalizePayTerms(appData, { ...workplace, workplaceId, tiers });
}

function pickChangedValues(previousValues, values) {
  return pickBy(
    values,
    (value, key) => JSON.stringify(value) !== JSON.stringify(previousValues[key]),
  );
}

/**
 * Returns a change: the fields of `terms` that differ from `previousTerms`. It has `tierBasis` and
 * `tiers` together or not at all, and its `fixedPayByCourseId` lists only the courses that differ.
 */
export function diffPayTerms(appData, previousTerms, terms) {
  const before = normalizePayTerms(appData, previousTerms);
  const after = normalizePayTerms(appData, terms);
  const { tierBasis, tiers, fixedPayByCourseId, ...fields } = pickChangedValues(before, after);
  return {
    ...fields,
    ...((tierBasis || tiers) && { tierBasis: after.tierBasis, tiers: after.tiers }),
    ...(fixedPayByCourseId && {
      fixedPayByCourseId: pickChangedValues(before.fixedPayByCourseId, fixedPayByCourseId),
    }),
  };
}

export function isEmptyChange(change) {
  return Object.keys(change).length === 0;
}

export function arePayTermsEqual(appData, first, second) {
  return isEmptyChange(diffPayTerms(appData, first, second));
}

/** Returns `terms` with a result of diffPayTerms applied. The result has an id only if it is `terms`. */
export function mergePayTerms(appData, terms, change) {
  const fixedPayByCourseId = { ...terms.fixedPayByCourseId, ...change.fixedPayByCourseId };
  const mergedTerms = normalizePayTerms(appData, { ...terms, ...change, fixedPayByCourseId });
  return arePayTermsEqual(appData, terms, mergedTerms) ? terms : mergedTerms;
}

/** Returns the id of the stored record that equals `payTerms`, and adds one if there is none. */
export function storePayTerms(appData, payTerms, createId) {
  if (payTerms.id) return { appData, payTermsId: payTerms.id };

  const equalRecord = appData.payTerms.findLast(
    (record) =>
      record.workplaceId === payTerms.workplaceId && arePayTermsEqual(appData, record, payTerms),
  );
  if (equalRecord) return { appData, payTermsId: equalRecord.id };

  const record = { id: createId(), ...payTerms };
  return {
    appData: { ...appData, payTerms: [...appData.payTerms, record] },
    payTermsId: record.id,
  };
}
