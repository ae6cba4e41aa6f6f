import { z } from 'zod';

import { findById, sumBy, updateById } from '../../../utils/arrays';
import { mapValues, pickBy } from '../../../utils/objects';
import { SCHEMA_VERSION } from '../appData';
import { getRecordSchema } from '../appDataSchema';
import { listConsistentRecords } from '../integrity';
import { getCollections, getSchemaVersionStatus, migrateAppData } from '../migrations';
import { timestampSchema } from '../schemas/fieldSchemas';
import { hasVersion1Records } from '../version1';
import { repairPayTermsHistory } from './repairPayTermsHistory';
import { listReplacementRecords } from './replacementRecords';

function getSchemaVersion(content) {
  if (getSchemaVersionStatus(content) === 'supported') return content.meta.schemaVersion;
  return hasVersion1Records(content) ? 1 : SCHEMA_VERSION;
}

function listValidRecords(collection, records = []) {
  const schema = getRecordSchema(collection);
  return records
    .filter((record) => z.validate(schema, record))
    .map((record) => schema.parse(record));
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
 * the document, the valid history entries before that, and `counts` for each collection.
 */
function recoverCollections(salvage, otherDocuments) {
  const { content, missingCounts, truncatedNames } = salvage;
  const schemaVersion = getSchemaVersion(content);
  const validRecords = mapValues(getCollections(schemaVersion), (collection, name) =>
    listValidRecords(collection, content[name]),
  );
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
  return { appData, counts, historyEntries: validRecords.payTermsHistory };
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

function summarizeDamage(appData, counts, { content, missingCounts, truncatedNames }) {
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
    estimatedNames: Object.keys(pickBy(missingCounts, (count) => count > 1)),
    truncatedNames: truncatedNames.filter((name) => name in counts),
  };
}

/**
 * Turns whatever could be read of a document into a valid one. docs/data-formats.md has the rules.
 *
 * - `content` is the document in any schemaVersion. Each collection is absent or an array of any values.
 * - `missingCounts` maps a collection's name to the number of records that are known to be unreadable.
 * - `truncatedNames` lists the collections that have lost an unknown number of records.
 * - `otherDocuments`, newest first, may supply a lost workplace, menu or rate, but no dated record.
 *
 * Returns `{ appData, damage }`. appData is null when no workplace is left or a newer app wrote the
 * document. damage is null when every record is intact.
 */
export function recoverDocument(
  { content, missingCounts = {}, truncatedNames = [] },
  otherDocuments = [],
) {
  if (getSchemaVersionStatus(content) === 'newer') return { appData: null, damage: null };
  const salvage = { content, missingCounts, truncatedNames };
  const { appData: records, counts, historyEntries } = recoverCollections(salvage, otherDocuments);
  if (records.workplaces.length === 0) {
    return { appData: null, damage: summarizeDamage(records, counts, salvage) };
  }

  let appData = migrateAppData(recoverMeta(records, content.meta));
  if (historyEntries && !counts.payTermsHistory.isIntact) {
    appData = repairPayTermsHistory(appData, historyEntries);
    counts.payTermsHistory.rebuiltCount +=
      appData.payTermsHistory.length - records.payTermsHistory.length;
  }
  return { appData, damage: summarizeDamage(appData, counts, salvage) };
}
