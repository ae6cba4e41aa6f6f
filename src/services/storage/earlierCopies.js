/**
 * An earlier copy is a raw document under one of COPY_KEYS. That key holds its header,
 * { replacedAt, sequenceNumber, summary, isDamaged, rootText }. A header without replacedAt belongs to a
 * copy that is being written or removed. schemaVersion 1 stored the root itself there, with replacedAt.
 */
import { sortBy } from '../../utils/arrays';
import { removePages } from './pageScan';
import { readRawDocument } from './rawDocument';
import { COPY_KEYS, getPageKey } from './storageKeys';
import { ignoreError, parseValue, serializeValue, settleRead } from './storageValues';

export const MAX_COPY_COUNT = 5;
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** Returns those of copies, which are newest first, to keep at the Date now. The oldest is one. */
function selectRetainedCopies(copies, now) {
  const recentCopies = copies.filter(
    ({ replacedAt }) => now - Date.parse(replacedAt) <= RETENTION_MS,
  );
  return recentCopies.filter(
    (copy, index) => index < MAX_COPY_COUNT - 1 || copy === recentCopies.at(-1),
  );
}

function parseHeader(key, text) {
  const {
    replacedAt,
    sequenceNumber = 0,
    summary,
    isDamaged = false,
    rootText = text,
  } = parseValue(text) ?? {};
  return { key, replacedAt, sequenceNumber, summary, isDamaged, rootText };
}

export function createEarlierCopies(storage) {
  /** Sorts the keys by what they hold. One that cannot be read is in no group, so it is left alone. */
  async function inspectKeys() {
    const reads = await Promise.all(
      COPY_KEYS.map(async (key) => ({ key, ...(await settleRead(storage.get(key))) })),
    );
    const headers = reads
      .filter(({ text }) => text !== null)
      .map(({ key, text }) => parseHeader(key, text));
    const copies = headers.filter(({ replacedAt }) => replacedAt);
    return {
      copies: sortBy(copies, ({ sequenceNumber }) => sequenceNumber).reverse(),
      partialCopies: headers.filter(({ replacedAt }) => !replacedAt),
      freeKeys: reads
        .filter(({ text, hasFailed }) => text === null && !hasFailed)
        .map(({ key }) => key),
    };
  }

  /** Resolves to the raw document under key. */
  async function readCopy(key) {
    const { rootText } = parseHeader(key, (await storage.get(key)) ?? null);
    return readRawDocument(storage, key, rootText);
  }

  async function removeCopy(key) {
    const { rootText, pages } = await readCopy(key);
    // Full storage may refuse this write, and must still be able to free the pages.
    await storage.set(key, serializeValue({ rootText })).catch(ignoreError);
    await removePages(storage, key, pages);
    await storage.remove(key);
  }

  async function removeCopies(copies) {
    for (const { key } of copies) await removeCopy(key).catch(ignoreError);
  }

  /** Stores a raw document as the newest copy, and resolves to its { key }. A failure frees its keys. */
  async function addCopy({ rootText, pages, summary, isDamaged }, replacedAt) {
    await removeCopies((await inspectKeys()).partialCopies);
    const { copies, freeKeys } = await inspectKeys();
    const [key] = freeKeys;
    if (!key) throw new Error('None of COPY_KEYS is free');
    // Later than a copy that could not be read, and than one from before the clock was set back.
    const sequenceNumber = Math.max(Date.parse(replacedAt), (copies[0]?.sequenceNumber ?? 0) + 1);
    try {
      await storage.set(key, serializeValue({ rootText }));
      for (const page of pages) await storage.set(getPageKey(key, page), page.text);
      await storage.set(
        key,
        serializeValue({ replacedAt, sequenceNumber, summary, isDamaged, rootText }),
      );
    } catch (error) {
      await removeCopies([{ key }]);
      throw error;
    }
    return { key };
  }

  /** Removes the partial, expired and surplus copies at the Date now. Never rejects. */
  async function pruneCopies(now) {
    const { copies, partialCopies } = await inspectKeys();
    const retainedCopies = selectRetainedCopies(copies, now);
    await removeCopies([
      ...partialCopies,
      ...copies.filter((copy) => !retainedCopies.includes(copy)),
    ]);
  }

  async function removeAllCopies() {
    const { copies, partialCopies } = await inspectKeys();
    await removeCopies([...partialCopies, ...copies]);
  }

  /** Resolves to the header and key of each copy, newest first. Never rejects. */
  async function listCopies() {
    return (await inspectKeys()).copies;
  }

  return { listCopies, readCopy, addCopy, removeCopy, removeCopies, removeAllCopies, pruneCopies };
}
