// A recurrence repeats an expense or a pay item monthly. One month of it is an occurrence, which is
// resolved once, by adding or skipping it, whatever happens to its record or to the clock afterwards.
import { findById, updateById } from '../../utils/arrays';
import { getDayOfMonth, getMonth, listDates } from '../dates';
import { RECURRING_ENTRY_SCHEMAS } from '../document/schemas/recurrenceSchema';
import { deleteDatedEntry, saveDatedEntry } from './datedEntries';

export function listRecurrences(appData) {
  return appData.recurrences ?? [];
}

/** Returns undefined without a `recurrenceId`, and after the recurrence was deleted. */
export function findRecurrence(appData, recurrenceId) {
  return findById(listRecurrences(appData), recurrenceId);
}

/** In a month that is too short for the day of `startDate`, returns the last day. */
export function getOccurrenceDate({ startDate }, month) {
  const dates = listDates(month);
  return dates[getDayOfMonth(startDate) - 1] ?? dates.at(-1);
}

/** Returns true until a second month is resolved. Until then it is edited and deleted with its record. */
export function isUnrepeated(recurrence) {
  return recurrence.resolvedMonths.length === 1;
}

function updateRecurrence(appData, recurrenceId, fields) {
  return { ...appData, recurrences: updateById(appData.recurrences, recurrenceId, fields) };
}

/** The records that the recurrence added stay. */
export function deleteRecurrence(appData, recurrenceId) {
  const recurrences = listRecurrences(appData).filter(({ id }) => id !== recurrenceId);
  return { ...appData, recurrences };
}

function pickRepeatedFields(collectionName, fields) {
  const entry = RECURRING_ENTRY_SCHEMAS[collectionName].parse(fields);
  return { workplaceId: fields.workplaceId, entry };
}

/** With the `recurrenceId` of a deleted recurrence, the months of its records start as resolved. */
function startRecurrence(appData, collectionName, fields, context) {
  const { recurrenceId = context.createId(), date } = fields;
  const nextAppData = saveDatedEntry(appData, collectionName, { ...fields, recurrenceId }, context);
  const recordMonths = nextAppData[collectionName]
    .filter((record) => record.recurrenceId === recurrenceId)
    .map((record) => getMonth(record.date));
  const recurrence = {
    id: recurrenceId,
    ...pickRepeatedFields(collectionName, fields),
    startDate: date,
    resolvedMonths: [...new Set(recordMonths)],
  };
  return { ...nextAppData, recurrences: [...listRecurrences(appData), recurrence] };
}

/**
 * Saves `fields` like saveDatedEntry. `isRecurring` starts or deletes the record's recurrence; if it is
 * undefined, the record repeats as before. With `shouldUpdateRecurrence`, later months take `fields` too.
 */
export function saveRepeatableEntry(appData, collectionName, draft, context) {
  const { isRecurring, shouldUpdateRecurrence, fields } = draft;
  const stored = fields.id ? findById(appData[collectionName], fields.id) : undefined;
  const recurrenceId = stored?.recurrenceId;
  const recurrence = findRecurrence(appData, recurrenceId);
  if (isRecurring && !recurrence) {
    return startRecurrence(appData, collectionName, { ...fields, recurrenceId }, context);
  }

  const nextAppData = saveDatedEntry(appData, collectionName, fields, context);
  if (!recurrence) return nextAppData;
  if (isRecurring === false) return deleteRecurrence(nextAppData, recurrenceId);
  if (!shouldUpdateRecurrence && !isUnrepeated(recurrence)) return nextAppData;

  const { date } = fields;
  return updateRecurrence(nextAppData, recurrenceId, {
    ...pickRepeatedFields(collectionName, fields),
    ...(isUnrepeated(recurrence) && { startDate: date, resolvedMonths: [getMonth(date)] }),
  });
}

/** Like deleteDatedEntry. It also deletes the record's recurrence if that is unrepeated. */
export function deleteRepeatableEntry(appData, collectionName, id) {
  const recurrence = findRecurrence(appData, findById(appData[collectionName], id)?.recurrenceId);
  const nextAppData = deleteDatedEntry(appData, collectionName, id);
  return recurrence && isUnrepeated(recurrence)
    ? deleteRecurrence(nextAppData, recurrence.id)
    : nextAppData;
}

export function getEntryCollectionName(entry) {
  return 'category' in entry ? 'expenses' : 'payItems';
}

function resolveOccurrence(appData, resolution, context) {
  const { recurrenceId, month, shouldSkip, amounts, shouldKeepAmounts } = resolution;
  const recurrence = findRecurrence(appData, recurrenceId);
  if (!recurrence || recurrence.resolvedMonths.includes(month)) return appData;

  const entry = { ...recurrence.entry, ...amounts };
  const nextAppData = updateRecurrence(appData, recurrenceId, {
    entry: shouldKeepAmounts ? entry : recurrence.entry,
    resolvedMonths: [...recurrence.resolvedMonths, month],
  });
  if (shouldSkip) return nextAppData;

  const date = getOccurrenceDate(recurrence, month);
  const fields = { workplaceId: recurrence.workplaceId, date, ...entry, recurrenceId };
  return saveDatedEntry(nextAppData, getEntryCollectionName(entry), fields, context);
}

/**
 * Adds the record of each `{ recurrenceId, month }` that is not resolved yet, unless it has
 * `shouldSkip`. Its `amounts` replace those of the entry, in later months too with `shouldKeepAmounts`.
 */
export function resolveOccurrences(appData, resolutions, context) {
  let nextAppData = appData;
  for (const resolution of resolutions) {
    nextAppData = resolveOccurrence(nextAppData, resolution, context);
  }
  return nextAppData;
}
