import { hasAppDataShape, SCHEMA_VERSION } from '../../domain/document/appData';
import { getSchemaVersionStatus, migrateAppData } from '../../domain/document/migrations';
import { recoverDocument } from '../../domain/document/recovery/recoverDocument';
import { summarizeAppData } from '../../domain/document/summary';
import { addReadTimeout } from './addReadTimeout';
import { createEarlierCopies } from './earlierCopies';
import { createPagedDocument } from './pagedDocument';
import { createRawDocument, toStoredValues } from './rawDocument';
import { salvageRawDocument, salvageText } from './salvage';
import { APP_DATA_KEY } from './storageKeys';
import { ignoreError } from './storageValues';
import { createTaskQueue } from './taskQueue';

const WRITABLE_STATUSES = ['empty', 'loaded'];

function copyAppData(appData) {
  return { ...createRawDocument(appData), summary: summarizeAppData(appData), isDamaged: false };
}

/** Takes a result of inspectStorage. Returns null if nothing is stored. */
function copyStoredDocument({ hasFailedRead, ...rawDocument }) {
  if (hasFailedRead) throw new Error('Cannot copy the stored document: a read failed');
  if (rawDocument.rootText === null && rawDocument.pages.length === 0) return null;
  const summary = summarizeAppData(salvageRawDocument(rawDocument).content);
  return { ...rawDocument, summary, isDamaged: true };
}

function createCopies({ currentAppData, otherAppData }, stored) {
  const currentCopy = currentAppData ? copyAppData(currentAppData) : copyStoredDocument(stored);
  return [otherAppData && copyAppData(otherAppData), currentCopy].filter(Boolean);
}

/**
 * Persists appData in storage, an asynchronous { get, set, remove }. Operations run one at a time,
 * in the order of the calls. docs/data-formats.md describes the keys.
 */
export function createAppDataRepository(storage, { onLoadError } = {}) {
  const queue = createTaskQueue();
  const timedStorage = addReadTimeout(storage);
  const mainDocument = createPagedDocument(timedStorage, APP_DATA_KEY);
  const earlierCopies = createEarlierCopies(timedStorage);
  // The status after the last load, restore or reset, and null before any.
  let status = null;

  async function readAppData(onMigrate) {
    const stored = await mainDocument.readRoot();
    if (stored === null) return { status: 'empty', appData: null };

    // Checked before the pages are read, because a newer version may lay them out differently.
    const versionStatus = getSchemaVersionStatus(stored.root);
    if (versionStatus === 'newer') return { status: 'unsupportedSchemaVersion', appData: null };
    if (versionStatus === 'invalid') throw new TypeError('meta.schemaVersion is invalid');

    const isCurrentVersion = stored.root.meta.schemaVersion === SCHEMA_VERSION;
    // In schemaVersion 1, the root named its earlier copy in replacedSlot.
    const { replacedSlot, ...content } = await mainDocument.readContent(stored, {
      canReusePages: isCurrentVersion,
    });
    if (!isCurrentVersion) await onMigrate?.();
    const appData = migrateAppData(content);
    if (!hasAppDataShape(appData)) throw new TypeError('A collection of appData is malformed');
    return { status: 'loaded', appData };
  }

  async function loadAppData({ onMigrate } = {}) {
    const result = await readAppData(onMigrate).catch((error) => {
      onLoadError?.(error);
      return { status: 'unreadable', appData: null };
    });
    status = result.status;
    return result;
  }

  async function saveAppData(appData) {
    // If this first read fails, status stays null, so that the next save reads again.
    status ??= (await readAppData()).status;
    if (!WRITABLE_STATUSES.includes(status)) {
      throw new Error(`Cannot save appData while the stored document's status is ${status}`);
    }
    await mainDocument.writeContent(appData);
  }

  async function recoverAppData({ salvage, otherDocuments = [] } = {}) {
    const copies = await earlierCopies.listCopies();
    return recoverDocument(salvage ?? salvageRawDocument(await mainDocument.inspectStorage()), [
      ...otherDocuments,
      ...copies.map(({ rootText }) => salvageText(rootText).content),
    ]);
  }

  async function replaceAppData(appData, copyOptions = null) {
    const isStorageKnown = WRITABLE_STATUSES.includes(status) && copyOptions?.currentAppData;
    const stored = isStorageKnown ? null : await mainDocument.inspectStorage();
    const copies = copyOptions ? createCopies(copyOptions, stored) : [];
    const addedCopies = [];
    try {
      for (const copy of copies) {
        addedCopies.push(await earlierCopies.addCopy(copy, copyOptions.replacedAt));
      }
      await mainDocument.writeContent(appData);
    } catch (error) {
      // Until the write is rolled back, it may be committed, and then the copies are needed.
      await mainDocument
        .rollBackWrite()
        .then(() => earlierCopies.removeCopies(addedCopies), ignoreError);
      throw error;
    }
    status = 'loaded';
  }

  async function salvageEarlierCopy(key) {
    return salvageRawDocument(await earlierCopies.readCopy(key));
  }

  async function listEarlierCopies() {
    const copies = await earlierCopies.listCopies();
    return Promise.all(
      copies.map(async ({ key, replacedAt, isDamaged, summary }) => ({
        key,
        replacedAt,
        isDamaged,
        summary: summary ?? summarizeAppData((await salvageEarlierCopy(key)).content),
      })),
    );
  }

  async function dumpStoredValues() {
    return toStoredValues(APP_DATA_KEY, await mainDocument.inspectStorage());
  }

  async function resetAppData() {
    await mainDocument.removeContent();
    status = 'empty';
    await earlierCopies.removeAllCopies();
  }

  const enqueueCalls =
    (operation) =>
    (...args) =>
      queue.enqueueTask(() => operation(...args));

  return {
    /**
     * Resolves to { status, appData } and never rejects or writes. status is 'empty', 'loaded',
     * 'unreadable' or 'unsupportedSchemaVersion'; appData is null unless it is 'loaded'. The optional
     * onMigrate() is awaited before an older document is migrated.
     */
    loadAppData: enqueueCalls(loadAppData),

    /**
     * Resolves once appData, or the argument of a later call, is committed. After an 'unreadable'
     * or 'unsupportedSchemaVersion' load it rejects without writing.
     */
    saveAppData: (appData) => queue.enqueueLatestTask(() => saveAppData(appData)),

    /**
     * Resolves to the result of recoverDocument for options.salvage, by default of the stored document.
     * The earlier copies follow options.otherDocuments. It writes nothing.
     */
    recoverAppData: enqueueCalls(recoverAppData),

    /**
     * The confirmed restore; allowed after any load. With copyOptions, it first keeps earlier copies of
     * any `otherAppData`, and of `currentAppData` or else whatever is stored, with the ISO time
     * `replacedAt`. When it rejects, it has freed what it wrote.
     */
    replaceAppData: enqueueCalls(replaceAppData),

    /** Resolves to a { key, replacedAt, isDamaged, summary } for each copy, newest first. */
    listEarlierCopies,
    salvageEarlierCopy: enqueueCalls(salvageEarlierCopy),
    removeEarlierCopy: enqueueCalls(earlierCopies.removeCopy),
    pruneEarlierCopies: enqueueCalls(earlierCopies.pruneCopies),

    /** Resolves to { [key]: text } for the root and each page that can be read. Never rejects. */
    dumpStoredValues: enqueueCalls(dumpStoredValues),

    /** The confirmed start over: removes the document and the earlier copies, and allows saves. */
    resetAppData: enqueueCalls(resetAppData),
  };
}
