import { COLLECTION_NAMES, COLLECTIONS } from './collections';

/** Returns a predicate that is true for a record whose key an earlier call has seen. */
function createDuplicatePredicate(getKey) {
  const seenKeys = new Set();
  return (record) => {
    const key = getKey(record);
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  };
}

function createUniquenessRules() {
  const idRules = COLLECTION_NAMES.map((collectionName) => ({
    code: 'duplicate_id',
    collectionName,
    fieldName: 'id',
    isViolatedBy: createDuplicatePredicate((record) => record.id),
  }));
  const fieldRules = COLLECTION_NAMES.flatMap((collectionName) =>
    (COLLECTIONS[collectionName].uniqueFieldNames ?? []).map((fieldName) => ({
      code: 'duplicate_value',
      collectionName,
      fieldName,
      isViolatedBy: createDuplicatePredicate(
        (record) => `${record.workplaceId}/${record[fieldName]}`,
      ),
    })),
  );
  const tiersRule = {
    code: 'duplicate_tier',
    collectionName: 'payTerms',
    fieldName: 'tiers',
    isViolatedBy: ({ tiers }) =>
      tiers.some(createDuplicatePredicate((tier) => tier.minMonthlyNominations)),
  };
  return [...idRules, ...fieldRules, tiersRule];
}

function createWorkplaceRules(appData) {
  const workplaceIds = new Set(appData.workplaces.map((workplace) => workplace.id));
  return COLLECTION_NAMES.filter((name) => name !== 'workplaces').map((collectionName) => ({
    code: 'dangling_workplace',
    collectionName,
    fieldName: 'workplaceId',
    isViolatedBy: (record) => !workplaceIds.has(record.workplaceId),
  }));
}

function listReferences() {
  return Object.entries(COLLECTIONS).flatMap(([collectionName, { references = {} }]) =>
    Object.entries(references).map(([fieldName, targetName]) => ({
      collectionName,
      fieldName,
      targetName,
    })),
  );
}

function createReferenceRules(appData) {
  return listReferences().map(({ collectionName, fieldName, targetName }) => {
    const workplaceIdsByTargetId = new Map(
      appData[targetName].map((target) => [target.id, target.workplaceId]),
    );
    const isDangling = (id, record) => workplaceIdsByTargetId.get(id) !== record.workplaceId;
    const isViolatedBy = (record) =>
      Array.isArray(record[fieldName])
        ? record[fieldName].some((id) => isDangling(id, record))
        : isDangling(record[fieldName], record);
    return { code: 'dangling_reference', collectionName, fieldName, isViolatedBy };
  });
}

const OPTION_SNAPSHOT_RULE = {
  code: 'snapshot_mismatch',
  collectionName: 'treatments',
  fieldName: 'optionSnap',
  isViolatedBy: (treatment) => treatment.optionSnap.length !== treatment.optionIds.length,
};

const DISCOUNT_RULE = {
  code: 'excessive_discount',
  collectionName: 'treatments',
  fieldName: 'discountYen',
  isViolatedBy: (treatment) => treatment.discountYen > treatment.coursePriceSnap,
};

/**
 * Returns the first conflict between the records of appData, which has passed appDataSchema, as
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

  const rules = [
    ...createUniquenessRules(),
    ...createWorkplaceRules(appData),
    ...createReferenceRules(appData),
    OPTION_SNAPSHOT_RULE,
    DISCOUNT_RULE,
  ];
  for (const { code, collectionName, fieldName, isViolatedBy } of rules) {
    const recordIndex = (appData[collectionName] ?? []).findIndex(isViolatedBy);
    if (recordIndex !== -1) {
      return { code, path: [collectionName, recordIndex, fieldName] };
    }
  }
  return null;
}
