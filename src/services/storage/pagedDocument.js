import { findUnlistedKeys, scanPages } from './pageScan';
import {
  assembleContent,
  buildRoot,
  createPageTable,
  listPages,
  parsePageTable,
  planPageTable,
  subtractPages,
} from './pageTable';
import { getPageKey } from './storageKeys';
import { probeKey, serializeValue } from './storageValues';

/**
 * The root while there is no document but pages may exist: during a first write and a removal.
 * Because of it, pages without any root always mean that the root was lost.
 */
const EMPTY_ROOT_TEXT = '{"isEmpty":true}';

/**
 * Stores one document as a root under rootKey and its pages. Writing the root is the commit.
 * The caller runs one operation at a time.
 */
export function createPagedDocument(storage, rootKey) {
  // { pageTable, shouldWriteEmptyRoot } for what is stored, or null while that is unknown.
  let layout = null;
  // { rootText, layout } of a root write that reported failure, and may still have been committed.
  let unconfirmedCommit = null;
  // An earlier process may have stopped before its clean-up.
  let shouldScanForOrphanedPages = true;

  /** Resolves to { hasRootKey, root }; root is undefined without a document. Reads no page. */
  async function readRoot() {
    const rootText = (await storage.get(rootKey)) ?? null;
    return {
      hasRootKey: rootText !== null,
      root: rootText === null || rootText === EMPTY_ROOT_TEXT ? undefined : JSON.parse(rootText),
    };
  }

  /** Resolves to false only when it is certain that no page is stored. */
  async function hasPages() {
    const { probes } = await scanPages(storage, rootKey);
    return probes.length > 0;
  }

  /** Resolves to the whole document of root. Rejects when a page is missing or malformed. */
  async function readContent(root) {
    const pages = await Promise.all(
      listPages(parsePageTable(root)).map(async (page) => ({
        ...page,
        records: JSON.parse(await storage.get(getPageKey(rootKey, page))),
      })),
    );
    const pageTable = createPageTable(pages);
    const content = assembleContent(root, pageTable);
    setLayout({ pageTable, shouldWriteEmptyRoot: false });
    return content;
  }

  function setLayout(nextLayout) {
    layout = nextLayout;
    unconfirmedCommit = null;
  }

  /** Makes the next write trust nothing that was read or written before. */
  function invalidateLayout() {
    setLayout(null);
    shouldScanForOrphanedPages = true;
  }

  /** Finds the slots in use, also in a damaged document, so that a failed write preserves them. */
  async function discoverLayout() {
    const rootProbe = await probeKey(storage, rootKey);
    try {
      return { pageTable: parsePageTable(JSON.parse(rootProbe.text)), shouldWriteEmptyRoot: false };
    } catch {
      const { probes, isComplete } = await scanPages(storage, rootKey);
      const isEmpty = rootProbe.text === null && !rootProbe.hasFailed && probes.length === 0;
      // After an incomplete scan any slot may be live, and the old root would load a mixture.
      return {
        pageTable: createPageTable(probes.map(({ page }) => page)),
        shouldWriteEmptyRoot: isEmpty || !isComplete,
      };
    }
  }

  async function resolveLayout() {
    if (layout === null) {
      return discoverLayout();
    }
    if (unconfirmedCommit) {
      const isCommitted = (await storage.get(rootKey)) === unconfirmedCommit.rootText;
      setLayout(isCommitted ? unconfirmedCommit.layout : layout);
    }
    return layout;
  }

  async function commitRoot(rootText, pageTable) {
    unconfirmedCommit = { rootText, layout: { pageTable, shouldWriteEmptyRoot: false } };
    await storage.set(rootKey, rootText);
    setLayout(unconfirmedCommit.layout);
  }

  // Descending, so that an interruption leaves no gap that hides the rest from the next scan.
  async function removeKeys(ascendingKeys) {
    for (const key of [...ascendingKeys].reverse()) {
      await storage.remove(key);
    }
  }

  /** Stores content. Rejects unless the commit is confirmed. */
  async function writeContent(content) {
    const { pageTable: storedPageTable, shouldWriteEmptyRoot } = await resolveLayout();
    const pageTable = planPageTable(content, storedPageTable);
    const changedPages = subtractPages(pageTable, storedPageTable);
    const rootText = serializeValue(buildRoot(content, pageTable));

    const mayHaveOrphanedPages = shouldScanForOrphanedPages;
    shouldScanForOrphanedPages = true;
    if (shouldWriteEmptyRoot && changedPages.length > 0) {
      await storage.set(rootKey, EMPTY_ROOT_TEXT);
    }
    for (const page of changedPages) {
      await storage.set(getPageKey(rootKey, page), serializeValue(page.records));
    }
    await commitRoot(rootText, pageTable);

    try {
      await removeKeys(
        mayHaveOrphanedPages
          ? await findUnlistedKeys(storage, rootKey, pageTable)
          : subtractPages(storedPageTable, pageTable).map((page) => getPageKey(rootKey, page)),
      );
      shouldScanForOrphanedPages = false;
    } catch {
      // The write is committed. The next one scans for what this one left.
    }
  }

  /** Commits the absence of the document, then removes its keys. */
  async function removeContent() {
    const pageTable = createPageTable();
    shouldScanForOrphanedPages = true;
    await commitRoot(EMPTY_ROOT_TEXT, pageTable);
    invalidateLayout();
    try {
      await removeKeys(await findUnlistedKeys(storage, rootKey, pageTable));
      await storage.remove(rootKey);
    } catch {
      // The empty root stays, and the next write or removal scans for the pages.
    }
  }

  /** Resolves to [key, text] for the root and each page that can be read. Never rejects. */
  async function dumpEntries() {
    const rootProbe = await probeKey(storage, rootKey);
    const { probes } = await scanPages(storage, rootKey);
    return [rootProbe, ...probes]
      .filter(({ text }) => text !== null)
      .map(({ key, text }) => [key, text]);
  }

  return {
    readRoot,
    hasPages,
    readContent,
    invalidateLayout,
    writeContent,
    removeContent,
    dumpEntries,
  };
}
