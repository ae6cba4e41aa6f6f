import { findById, sumBy, updateById } from '../../../utils/arrays';
import { mapValues, pickBy } from '../../../utils/objects';
import { SCHEMA_VERSION } from '../appData';
import { listConsistentRecords } from '../integrity';
import { getSchemaVersionStatus, migrateAppData } from '../migrations';
import { timestampSchema } from '../schemas/fieldSchemas';
import { hasVersion1Records } from '../version1';
import { repairPayTermsHistory } from './repairPayTermsHistory';
import { listReplacementRecords } from './replacementRecords';
import { selectVerifiedRecords } from './verifiedRecords';

function getSchemaVersion(content) {
  if (getSchemaVersionStatus(content) === 'supported') return content.meta.schemaVersion;
  return hasVersion1Records(content) ? 1 : SCHEMA_VERSION;
}

function removeExactDuplicates(records) {
  const recordsById = new Map();
  return records.filter((record) => {
    const earlierRecord = recordsById.get(record.id);
    recordsById.set(record.id, record);
    return !earlierRecord || JSON.stringify(earlierRecord) !== JSON.stringify(record);
  });
}

/**
 * Settles one collection at a time, in an order in which each refers only to earlier ones. Returns
 * the document, the `validRecords` from before that, and `counts` for each collection.
 */
function recoverCollections(salvage, otherDocuments) {
  const { content, missingCounts, truncatedNames } = salvage;
  const schemaVersion = getSchemaVersion(content);
  const validRecords = selectVerifiedRecords(salvage, { schemaVersion, otherDocuments });
  const appData = { meta: { schemaVersion }, ...mapValues(validRecords, removeExactDuplicates) };
  const counts = {};

  for (const name of Object.keys(validRecords)) {
    const duplicateCount = validRecords[name].length - appData[name].length;
    const expectedCount =
      (content[name]?.length ?? 0) + (missingCounts[name] ?? 0) - duplicateCount;
    appData[name] = listConsistentRecords(appData, name);
    const intactCount = appData[name].length;

    const replacements = listReplacementRecords(name, { appData, salvage, otherDocuments, counts });
    if (replacements.length > 0) {
      appData[name] = [...appData[name], ...replacements];
      appData[name] = listConsistentRecords(appData, name);
    }
    const rebuiltCount = appData[name].length - intactCount;
    const isIntact =
      intactCount === expectedCount && rebuiltCount === 0 && !truncatedNames.includes(name);
    counts[name] = { expectedCount, rebuiltCount, duplicateCount, isIntact };
  }
  return { appData, counts, validRecords };
}

function recoverMeta(appData, meta) {
  const workplaces = appData.workplaces.filter((workplace) => !workplace.archived);
  const { id } =
    findById(workplaces, meta?.activeWorkplaceId) ?? workplaces[0] ?? appData.workplaces[0];
  const { data: lastBackupAt = null } = timestampSchema.safeParse(meta?.lastBackupAt);
  return {
    ...appData,
    meta: { ...appData.meta, activeWorkplaceId: id, lastBackupAt },
    workplaces: updateById(appData.workplaces, id, { archived: false }),
  };
}

/** Returns `{ count, firstDate, lastDate }` for the `treatments` whose terms appData lacks, or null. */
function summarizeUnpricedTreatments(appData, treatments) {
  const payTermsIds = new Set(appData.payTerms.map(({ id }) => id));
  const dates = treatments
    .filter(({ payTermsId }) => !payTermsIds.has(payTermsId))
    .map(({ date }) => date)
    .sort();
  return dates.length > 0
    ? { count: dates.length, firstDate: dates[0], lastDate: dates.at(-1) }
    : null;
}

function summarizeDamage(appData, { counts, validRecords, salvage }) {
  const { content, truncatedNames } = salvage;
  const duplicateCount = sumBy(Object.values(counts), (count) => count.duplicateCount);
  const isIntact =
    duplicateCount === 0 &&
    Object.values(counts).every((count) => count.isIntact) &&
    ['activeWorkplaceId', 'lastBackupAt'].every(
      (name) => appData.meta[name] === content.meta?.[name],
    );
  if (isIntact) return null;

  const pickCounts = (getCount) => pickBy(mapValues(counts, getCount), (count) => count > 0);
  return {
    lostCounts: pickCounts(({ expectedCount }, name) => expectedCount - appData[name].length),
    rebuiltCounts: pickCounts(({ rebuiltCount }) => rebuiltCount),
    duplicateCount,
    unpricedTreatments: summarizeUnpricedTreatments(appData, validRecords.treatments),
    truncatedNames: truncatedNames.filter((name) => name in counts),
  };
}

/**
 * Turns whatever could be read of a document into a valid one. docs/data-formats.md has the rules.
 *
 * - `content` is the document in any schemaVersion. Each collection is absent or an array of any values.
 * - `missingCounts` maps a collection's name to the number of records that are known to be unreadable.
 * - `truncatedNames` lists the collections that have lost an unknown number of records.
 * - `alteredPages` holds the `{ collectionName, records }` of each page that parses but is damaged.
 * - `otherDocuments`, newest first, may supply a lost workplace, menu or rate, but no dated record.
 *
 * Returns `{ appData, damage }`. appData is null when no workplace is left or a newer app wrote the
 * document. damage is null when every record is intact.
 */
export function recoverDocument(
  { content, missingCounts = {}, truncatedNames = [], alteredPages = [] },
  otherDocuments = [],
) {
  if (getSchemaVersionStatus(content) === 'newer') return { appData: null, damage: null };
  const salvage = { content, missingCounts, truncatedNames, alteredPages };
  const { appData: records, counts, validRecords } = recoverCollections(salvage, otherDocuments);
  if (records.workplaces.length === 0) {
    return { appData: null, damage: summarizeDamage(records, { counts, validRecords, salvage }) };
  }

  let appData = migrateAppData(recoverMeta(records, content.meta));
  if (validRecords.payTermsHistory && !counts.payTermsHistory.isIntact) {
    appData = repairPayTermsHistory(appData, validRecords.payTermsHistory);
    counts.payTermsHistory.rebuiltCount +=
      appData.payTermsHistory.length - records.payTermsHistory.length;
  }
  return { appData, damage: summarizeDamage(appData, { counts, validRecords, salvage }) };
}
