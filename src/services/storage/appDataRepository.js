import { loadDocument } from './loadDocument';
import { createPagedDocument } from './pagedDocument';
import { createReplacedCopies, isRetained } from './replacedCopies';
import { APP_DATA_KEY, getUnusedSlot } from './storageKeys';
import { createTaskQueue } from './taskQueue';

const WRITABLE_STATUSES = ['empty', 'loaded'];

/**
 * Persists appData in storage, an asynchronous { get, set, remove }. Operations run one at a time,
 * in the order of the calls. docs/data-formats.md describes the keys.
 */
export function createAppDataRepository(storage, { onLoadError } = {}) {
  const queue = createTaskQueue();
  const mainDocument = createPagedDocument(storage, APP_DATA_KEY);
  const replacedCopies = createReplacedCopies(storage);

  // { status, replacedSlot } after the last load, restore or reset, and null before any.
  // replacedSlot names the copy that an undo restores. It is stored in the main root, so that one
  // write commits both the restored data and the copy of what it replaced.
  let state = null;

  async function loadAppData() {
    const { status, content = {}, error } = await loadDocument(mainDocument);
    if (error) onLoadError?.(error);
    const { replacedSlot, ...appData } = content;
    state = { status, replacedSlot };
    return { status, appData: status === 'loaded' ? appData : null };
  }

  async function assertWritable() {
    const hasLoaded = state !== null;
    const { status } = state ?? (await loadAppData());
    if (!WRITABLE_STATUSES.includes(status)) {
      if (!hasLoaded) {
        // The caller never saw this status and will not load again, so the next save does.
        state = null;
      }
      throw new Error(`Cannot save appData while the stored document's status is ${status}`);
    }
  }

  async function saveAppData(appData) {
    await assertWritable();
    await mainDocument.writeContent({ ...appData, replacedSlot: state.replacedSlot });
  }

  async function getReplacedSlot() {
    return state ? state.replacedSlot : (await mainDocument.readRoot()).root?.replacedSlot;
  }

  async function replaceAppData(appData, { replacedAppData = null, replacedAt } = {}) {
    let replacedSlot;
    if (replacedAppData !== null) {
      replacedSlot = getUnusedSlot(await getReplacedSlot());
      await replacedCopies.writeCopy(replacedSlot, replacedAppData, replacedAt);
    }
    await mainDocument.writeContent({ ...appData, replacedSlot });
    state = { status: 'loaded', replacedSlot };
    await replacedCopies.removeCopies(({ slot }) => slot !== replacedSlot);
  }

  /** Like getReplacedSlot, but an unreadable root means that there is nothing to undo. */
  function findReplacedSlot() {
    return getReplacedSlot().catch(() => undefined);
  }

  async function getReplacedAt(now) {
    if (state === null || WRITABLE_STATUSES.includes(state.status)) {
      await replacedCopies.removeCopies(({ replacedAt }) => !isRetained(replacedAt, now));
    }
    const slot = await findReplacedSlot();
    if (!slot) {
      return null;
    }
    const { replacedAt } = await replacedCopies.inspectCopy(slot);
    return isRetained(replacedAt, now) ? replacedAt : null;
  }

  async function loadReplacedAppData() {
    const slot = await findReplacedSlot();
    return slot ? replacedCopies.loadCopy(slot) : null;
  }

  async function dumpStoredValues() {
    return Object.fromEntries([
      ...(await mainDocument.dumpEntries()),
      ...(await replacedCopies.dumpEntries()),
    ]);
  }

  async function resetAppData() {
    await mainDocument.removeContent();
    state = { status: 'empty' };
    await replacedCopies.removeCopies(() => true);
  }

  return {
    /**
     * Resolves to { status, appData } and never rejects or writes. status is 'empty', 'loaded',
     * 'unreadable' or 'unsupportedSchemaVersion'; appData is null unless it is 'loaded'.
     */
    loadAppData: () => queue.enqueueTask(loadAppData),

    /**
     * Resolves once appData, or the argument of a later call, is committed. After an 'unreadable'
     * or 'unsupportedSchemaVersion' load it rejects without writing.
     */
    saveAppData: (appData) => queue.enqueueLatestTask(() => saveAppData(appData)),

    /**
     * The confirmed restore, or its undo; allowed after any load. options.replacedAppData, unless
     * null, becomes the data that an undo restores, with the ISO time options.replacedAt.
     */
    replaceAppData: (appData, options) => queue.enqueueTask(() => replaceAppData(appData, options)),

    /**
     * Resolves to the ISO time of the restore that can be undone at the Date now, or null, and
     * removes replaced data that is over 7 days old. Never rejects.
     */
    getReplacedAt: (now) => queue.enqueueTask(() => getReplacedAt(now)),

    /** Resolves to the data that the last restore replaced, or null if none can be read. */
    loadReplacedAppData: () => queue.enqueueTask(loadReplacedAppData),

    /** Resolves to { [key]: text } for each root and page that can be read. Never rejects. */
    dumpStoredValues: () => queue.enqueueTask(dumpStoredValues),

    /** The confirmed start over: removes the document and any replaced data, and allows saves. */
    resetAppData: () => queue.enqueueTask(resetAppData),
  };
}
