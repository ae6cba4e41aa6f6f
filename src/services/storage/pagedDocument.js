import { removePages, scanPages } from './pageScan';
import {
  assembleContent,
  buildRoot,
  createPageTable,
  isPageIntact,
  listPages,
  parsePageTable,
  planPageTable,
  serializePage,
  subtractPages,
} from './pageTable';
import { getPageTable, readRawDocument } from './rawDocument';
import { getPageKey, getUnusedSlot } from './storageKeys';
import { ignoreError, serializeValue, settleRead } from './storageValues';

/**
 * The root while there is no document but pages may exist: during a first write and a removal.
 * Because of it, pages without any root always mean that the root was lost.
 */
const EMPTY_ROOT_TEXT = '{"isEmpty":true}';

/**
 * Stores one document as a root under rootKey, and the overflow of its dated collections as pages.
 * Writing the root is the commit. The caller runs one operation at a time.
 */
export function createPagedDocument(storage, rootKey) {
  const emptyPageTable = createPageTable();

  // The { rootText, pageTable, content } that is known to be stored, or null before it has been read.
  // Without content, the next write reuses no page.
  let committed = null;
  // A root write that reported failure may or may not have been stored. A read cannot tell, because
  // iOS answers it from a cache of the attempt. Only writing the root again settles it.
  let isRootUncertain = false;
  // An earlier process may have stopped before its clean-up.
  let mayHaveOrphanedPages = true;

  async function readRootText() {
    return isRootUncertain ? committed.rootText : ((await storage.get(rootKey)) ?? null);
  }

  /** Resolves to { root, rootText }, or to null without a document. Rejects when it is damaged. */
  async function readRoot() {
    if (!isRootUncertain) committed = null;
    const rootText = await readRootText();
    if (rootText !== null && rootText !== EMPTY_ROOT_TEXT) {
      return { root: JSON.parse(rootText), rootText };
    }
    if (rootText === null && (await scanPages(storage, rootKey, emptyPageTable)).length > 0) {
      throw new Error(`${rootKey} is absent, but may have pages`);
    }
    committed = { rootText, pageTable: emptyPageTable };
    return null;
  }

  async function readPage(page) {
    const key = getPageKey(rootKey, page);
    const text = await storage.get(key);
    const records = JSON.parse(text);
    if (!isPageIntact(page, { text, records })) throw new Error(`${key} is missing or altered`);
    return { ...page, records };
  }

  /**
   * Resolves to the whole document of a result of readRoot. Rejects when a page is missing or malformed.
   * Unless canReusePages is true, the next write replaces every page, changed or not.
   */
  async function readContent({ root, rootText }, { canReusePages }) {
    const listedPageTable = parsePageTable(root);
    if (!listedPageTable) throw new TypeError(`${rootKey} has a malformed page table`);
    const pageTable = createPageTable(await Promise.all(listPages(listedPageTable).map(readPage)));
    const content = assembleContent(root, pageTable);
    committed = {
      rootText,
      pageTable: listedPageTable,
      content: canReusePages ? content : undefined,
    };
    return content;
  }

  /**
   * Resolves to the stored raw document, damaged or not, with `hasFailedRead`. After it, the next
   * write reuses no page and overwrites none of those that it found.
   */
  async function inspectStorage() {
    const { text: rootText, hasFailed } = await settleRead(readRootText());
    const rawDocument =
      rootText === EMPTY_ROOT_TEXT
        ? { rootText: null, pages: [] }
        : await readRawDocument(storage, rootKey, rootText);
    const hasFailedPageRead = rawDocument.pages.some((page) => page.hasFailed);
    const pageTable = getPageTable(rawDocument);
    if (!hasFailed) {
      committed = { rootText, pageTable };
    } else if (!hasFailedPageRead) {
      committed ??= { rootText: EMPTY_ROOT_TEXT, pageTable };
    }
    mayHaveOrphanedPages = true;
    return { ...rawDocument, hasFailedRead: hasFailed || hasFailedPageRead };
  }

  async function commitRoot({ rootText, pageTable, content }) {
    isRootUncertain = committed !== null;
    await (rootText === null ? storage.remove(rootKey) : storage.set(rootKey, rootText));
    isRootUncertain = false;
    committed = { rootText, pageTable, content };
  }

  function commitEmptyRoot() {
    return commitRoot({ rootText: EMPTY_ROOT_TEXT, pageTable: emptyPageTable });
  }

  /** Removes orphanedPages, or by default every page that the committed root does not list. */
  async function removeOrphanedPages(orphanedPages) {
    const { pageTable } = committed;
    const pages = orphanedPages ?? [
      ...listPages(pageTable).map((page) => ({ ...page, slot: getUnusedSlot(page.slot) })),
      ...(await scanPages(storage, rootKey, pageTable)),
    ];
    await removePages(storage, rootKey, pages);
    mayHaveOrphanedPages = false;
  }

  /** Stores content, after one of the reads above. Rejects unless the commit is confirmed. */
  async function writeContent(content) {
    if (isRootUncertain) await commitRoot(committed);
    // When reads fail, any slot may be in use, and an interruption would leave a mixture to load.
    if (committed === null) await commitEmptyRoot();

    const storedPageTable = committed.pageTable;
    const pageTable = planPageTable(content, storedPageTable, committed.content);
    const changedPages = subtractPages(pageTable, storedPageTable);
    const orphanedPages = mayHaveOrphanedPages ? null : subtractPages(storedPageTable, pageTable);
    const isFirstWrite = committed.rootText === null && listPages(storedPageTable).length === 0;

    mayHaveOrphanedPages = true;
    if (isFirstWrite && changedPages.length > 0) await commitEmptyRoot();
    for (const page of changedPages) {
      await storage.set(getPageKey(rootKey, page), serializePage(page));
    }
    await commitRoot({
      rootText: serializeValue(buildRoot(content, pageTable)),
      pageTable,
      content,
    });
    await removeOrphanedPages(orphanedPages).catch(ignoreError);
  }

  /** After a failed write, makes sure that it is not committed, and frees what it wrote. */
  async function rollBackWrite() {
    if (isRootUncertain) await commitRoot(committed);
    if (committed) await removeOrphanedPages();
  }

  /** Commits the absence of the document, then removes its keys. */
  async function removeContent() {
    const { pages } = await inspectStorage();
    await commitEmptyRoot();
    try {
      await removePages(storage, rootKey, pages);
      await removeOrphanedPages();
      await commitRoot({ rootText: null, pageTable: emptyPageTable });
    } catch {
      // The empty root stays, and the next write or removal scans for the pages.
    }
  }

  return { readRoot, readContent, inspectStorage, writeContent, rollBackWrite, removeContent };
}
