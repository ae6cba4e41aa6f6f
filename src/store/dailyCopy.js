import { getLocalDate } from '../domain/dates';
import { parseBackup, serializeBackup } from '../domain/document/backup';
import { hasNewerRecords } from '../domain/document/summary';
import { salvageText } from '../services/storage/salvage';
import { resolveWithFallback } from './resolveWithFallback';

/**
 * The daily copy is a backup file outside storage. The state's `dailyCopy` is null without one, or else:
 *
 * - `writtenAt`: a Date, or null when it could not be read.
 * - `isCommitted`: storage had committed everything in the copy when it was written.
 * - `isAhead`: it holds records that storage lacks, so it is offered and never overwritten.
 */
export function createDailyCopy({ set, get, services }) {
  async function salvageCopy() {
    return salvageText(await services.dailyCopy.read());
  }

  async function readFileStatus() {
    const writtenAt = await services.dailyCopy.getWrittenAt();
    return writtenAt ? { writtenAt, isCommitted: await services.dailyCopy.isCommitted() } : null;
  }

  async function isAheadOf(appData) {
    return hasNewerRecords((await salvageCopy()).content, appData);
  }

  /** Resolves to the `dailyCopy` state beside the stored appData, which may be null. Never rejects. */
  async function inspectCopy(appData) {
    const unknownStatus = { writtenAt: null, isCommitted: false };
    const fileStatus = await resolveWithFallback(services, readFileStatus(), unknownStatus);
    if (!fileStatus) return null;
    const isAhead =
      appData === null ||
      (!fileStatus.isCommitted && (await resolveWithFallback(services, isAheadOf(appData), true)));
    return { ...fileStatus, isAhead };
  }

  /** Writes `text`, which is a valid backup of the state's appData. */
  async function writeCopy(text) {
    const isCommitted = get().savedEditCount === get().editCount;
    await services.dailyCopy.write(text, { isCommitted });
    set({ dailyCopy: { writtenAt: services.clock.getNow(), isCommitted, isAhead: false } });
  }

  function isDue({ appData, dailyCopy, editCount, savedEditCount }) {
    if (!appData || dailyCopy?.isAhead) return false;
    if (!dailyCopy?.isCommitted || savedEditCount < editCount) return true;
    return getLocalDate(dailyCopy.writtenAt) !== getLocalDate(services.clock.getNow());
  }

  /** Writes the copy once a day, and whenever it or the state holds an edit that was not stored. */
  async function renewCopy() {
    if (!isDue(get())) return;
    const text = serializeBackup(get().appData);
    // Throws for a damaged document, which must not replace the last good copy.
    parseBackup(text);
    await writeCopy(text);
  }

  /** Makes an existing copy follow a restore. */
  async function replaceCopy() {
    if (get().dailyCopy) await writeCopy(serializeBackup(get().appData));
  }

  async function removeCopy() {
    await services.dailyCopy.remove();
    set({ dailyCopy: null });
  }

  return { salvageCopy, inspectCopy, renewCopy, replaceCopy, removeCopy };
}
