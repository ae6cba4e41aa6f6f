// A lost workplace, menu item or set of terms would take every record that refers to it along.
import { findById, sortBy } from '../../../utils/arrays';
import { pickBy, pickKeys } from '../../../utils/objects';
import { getCurrentPayTerms } from '../../pay/payTerms';
import { applyCourseSnapshot, applyOptionSnapshot } from '../../pay/snapshots';
import { getCollections } from '../migrations';
import { PAY_FIELD_NAMES } from '../schemas/payFields';

const MENU_ITEM_DEFAULTS = { sortOrder: 0, archived: true };
const WORKPLACE_DEFAULTS = {
  name: 'Recovered workplace',
  template: 'custom',
  sortOrder: 0,
  archived: false,
  hasReviewedRates: false,
  createdAt: '2000-01-01T00:00:00.000Z',
};

/** The last history entry of a workplace holds its current settings. */
function findCurrentPayTermsId({ payTermsHistory = [] }, workplaceId) {
  const entries = payTermsHistory.filter((entry) => entry.workplaceId === workplaceId);
  return sortBy(entries, (entry) => entry.startDate).at(-1)?.payTermsId;
}

/** Each returns what the document itself says of the lost record `id`, which `referrer` names. */
const FIELD_DERIVATIONS = {
  workplaces(id, referrer, { appData }) {
    const payTerms = appData.payTerms.filter(
      (record) => record.workplaceId === id && record !== referrer,
    );
    const terms = findById(payTerms, findCurrentPayTermsId(appData, id)) ?? payTerms.at(-1) ?? {};
    return { ...WORKPLACE_DEFAULTS, ...pickKeys(terms, PAY_FIELD_NAMES) };
  },
  courses: (id, treatment) => applyCourseSnapshot({ id, ...MENU_ITEM_DEFAULTS }, treatment),
  options: (id, treatment) => applyOptionSnapshot({ id, ...MENU_ITEM_DEFAULTS }, treatment),
  payTerms(id, { workplaceId }, { appData, counts }) {
    const areSettingsIntact = counts.workplaces.isIntact && counts.nominationTiers.isIntact;
    const isCurrent = id === findCurrentPayTermsId(appData, workplaceId);
    return areSettingsIntact && isCurrent ? getCurrentPayTerms(appData, workplaceId) : null;
  },
};

function hasKnownWorkplace(appData, { workplaceId }) {
  return workplaceId === undefined || findById(appData.workplaces, workplaceId) !== undefined;
}

/** Returns a Map from each id that `targetName` lacks to the last record that refers to it. */
function findDanglingIds(appData, targetName) {
  const targetIds = new Set(appData[targetName].map(({ id }) => id));
  const referrersById = new Map();
  for (const [name, { references }] of Object.entries(getCollections(appData.meta.schemaVersion))) {
    const targetNames = { workplaceId: 'workplaces', ...references };
    for (const fieldName of Object.keys(pickBy(targetNames, (value) => value === targetName))) {
      for (const record of appData[name]) {
        for (const id of [].concat(record[fieldName] ?? [])) {
          if (!targetIds.has(id)) referrersById.set(id, record);
        }
      }
    }
  }
  return referrersById;
}

/** Returns a Map from an id to its unvalidated record in the first of `documents` that has one. */
function indexRecords(documents, name) {
  const records = documents.flatMap((content) => content[name] ?? []);
  return new Map(records.reverse().map((record) => [record?.id, record]));
}

/** The valid fields of the damaged record come first, then another document's, then derived ones. */
function rebuildReferencedRecords(name, { schema }, sources) {
  const { appData, salvage, otherDocuments } = sources;
  const danglingIds = [...findDanglingIds(appData, name)].filter(
    ([, referrer]) => name === 'workplaces' || hasKnownWorkplace(appData, referrer),
  );
  if (danglingIds.length === 0) return [];

  const damagedRecords = indexRecords([salvage.content], name);
  const otherRecords = indexRecords(otherDocuments, name);
  return danglingIds.map(([id, referrer]) => {
    const fields = otherRecords.get(id) ?? FIELD_DERIVATIONS[name]?.(id, referrer, sources);
    const validFields = pickBy(
      pickKeys(damagedRecords.get(id) ?? {}, Object.keys(schema.shape)),
      (value, fieldName) => schema.shape[fieldName].safeParse(value).success,
    );
    return fields && { ...fields, ...validFields, id, workplaceId: referrer.workplaceId };
  });
}

/** Returns the collection of the newest other document that has a workplace in common. */
function borrowCollection(name, { appData, otherDocuments }) {
  const relatedDocument = otherDocuments.find(({ workplaces }) =>
    workplaces?.some((workplace) => findById(appData.workplaces, workplace?.id)),
  );
  return relatedDocument?.[name] ?? [];
}

/** Returns valid records to stand in for those that the collection `name` has lost. */
export function listReplacementRecords(name, sources) {
  const { appData, salvage } = sources;
  const collection = getCollections(appData.meta.schemaVersion)[name];
  if (collection.isDated) return [];

  const isWhollyLost = appData[name].length === 0 && salvage.truncatedNames.includes(name);
  const records = [
    ...(isWhollyLost ? borrowCollection(name, sources) : []),
    ...rebuildReferencedRecords(name, collection, sources),
  ];
  return records.flatMap((record) => collection.schema.safeParse(record).data ?? []);
}
