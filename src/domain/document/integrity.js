import { findById } from '../../utils/arrays';
import { getRecordPayTerms, applyRuleDefaults } from '../pay/payTerms';
import { calculateSales } from '../pay/sales';
import { getTierMinimum, hasMinimumForBasis } from '../pay/tiers';
import { getCollections } from './migrations';

/** Returns a predicate that is true for a record whose key, if it has one, an earlier call has seen. */
function createDuplicatePredicate(getKey) {
  const seenKeys = new Set();
  return (record) => {
    const key = getKey(record);
    const isDuplicate = key !== undefined && seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  };
}

function createUniquenessRules({ uniqueFieldNames = [] }) {
  return [
    {
      code: 'duplicate_id',
      fieldName: 'id',
      isViolatedBy: createDuplicatePredicate(({ id }) => id),
    },
    ...uniqueFieldNames.map((fieldName) => ({
      code: 'duplicate_value',
      fieldName,
      isViolatedBy: createDuplicatePredicate(
        (record) => record[fieldName] && `${record.workplaceId}/${record[fieldName]}`,
      ),
    })),
  ];
}

function createWorkplaceRules({ schema }, appData) {
  if (!('workplaceId' in schema.shape)) return [];
  const workplaceIds = new Set(appData.workplaces.map((workplace) => workplace.id));
  const isViolatedBy = (record) => !workplaceIds.has(record.workplaceId);
  return [{ code: 'dangling_workplace', fieldName: 'workplaceId', isViolatedBy }];
}

function createReferenceRules({ references = {} }, appData) {
  return Object.entries(references).map(([fieldName, targetName]) => {
    const workplaceIdsByTargetId = new Map(
      appData[targetName].map((target) => [target.id, target.workplaceId]),
    );
    const isDangling = (id, record) => workplaceIdsByTargetId.get(id) !== record.workplaceId;
    const isViolatedBy = (record) =>
      Array.isArray(record[fieldName])
        ? record[fieldName].some((id) => isDangling(id, record))
        : isDangling(record[fieldName], record);
    return { code: 'dangling_reference', fieldName, isViolatedBy };
  });
}

function hasExcessiveWithholding({ kind, amountYen, withholdingYen }) {
  return withholdingYen > (kind === 'otherIncome' ? amountYen : 0);
}

/** Rules between the fields of a record. They run after its references have been checked. */
const RECORD_RULES = {
  nominationTiers: [
    {
      code: 'tier_basis_mismatch',
      fieldName: 'tierBasis',
      isViolatedBy(tier, { workplaces }) {
        const { tierBasis } = applyRuleDefaults(findById(workplaces, tier.workplaceId));
        return !hasMinimumForBasis(tier, tierBasis);
      },
    },
  ],
  payTerms: [
    {
      code: 'tier_basis_mismatch',
      fieldName: 'tiers',
      isViolatedBy: (terms) =>
        !terms.tiers.every((tier) => hasMinimumForBasis(tier, applyRuleDefaults(terms).tierBasis)),
    },
    {
      code: 'duplicate_tier',
      fieldName: 'tiers',
      isViolatedBy: ({ tiers }) => tiers.some(createDuplicatePredicate(getTierMinimum)),
    },
  ],
  treatments: [
    {
      code: 'snapshot_mismatch',
      fieldName: 'optionSnap',
      isViolatedBy: (treatment) => treatment.optionSnap.length !== treatment.optionIds.length,
    },
    {
      code: 'excessive_discount',
      fieldName: 'discountYen',
      isViolatedBy: (treatment) => treatment.discountYen > treatment.coursePriceSnap,
    },
    {
      code: 'excessive_card_sales',
      fieldName: 'cardSalesYen',
      isViolatedBy: (treatment, appData) =>
        treatment.cardSalesYen > 0 &&
        treatment.cardSalesYen > calculateSales(treatment, getRecordPayTerms(appData, treatment)),
    },
  ],
  attendances: [
    {
      code: 'incomplete_shift',
      fieldName: 'endTime',
      isViolatedBy: ({ startTime, endTime }) => Boolean(startTime) !== Boolean(endTime),
    },
  ],
  payItems: [
    {
      code: 'excessive_withholding',
      fieldName: 'withholdingYen',
      isViolatedBy: hasExcessiveWithholding,
    },
  ],
  recurrences: [
    {
      code: 'excessive_withholding',
      fieldName: 'entry',
      isViolatedBy: (recurrence) => hasExcessiveWithholding(recurrence.entry),
    },
  ],
};

function createRules(appData, collectionName) {
  const collection = getCollections(appData.meta.schemaVersion)[collectionName];
  return [
    ...createUniquenessRules(collection),
    ...createWorkplaceRules(collection, appData),
    ...createReferenceRules(collection, appData),
    ...(RECORD_RULES[collectionName] ?? []),
  ];
}

/** Returns the records of a collection that have no conflict. They have passed their schema. */
export function listConsistentRecords(appData, collectionName) {
  const rules = createRules(appData, collectionName);
  return appData[collectionName].filter(
    (record) => !rules.some(({ isViolatedBy }) => isViolatedBy(record, appData)),
  );
}

/**
 * Returns the first conflict between the records of appData, which has passed its schema, as
 * { code, path } like a zod issue. Returns null when there is none.
 */
export function findIntegrityIssue(appData) {
  const { meta, workplaces } = appData;
  if (workplaces.length === 0) {
    return { code: 'no_workplace', path: ['workplaces'] };
  }
  if (!workplaces.some(({ id, archived }) => id === meta.activeWorkplaceId && !archived)) {
    return { code: 'invalid_active_workplace', path: ['meta', 'activeWorkplaceId'] };
  }

  for (const collectionName of Object.keys(getCollections(meta.schemaVersion))) {
    const records = appData[collectionName] ?? [];
    for (const { code, fieldName, isViolatedBy } of createRules(appData, collectionName)) {
      const recordIndex = records.findIndex((record) => isViolatedBy(record, appData));
      if (recordIndex !== -1) return { code, path: [collectionName, recordIndex, fieldName] };
    }
  }
  return null;
}
