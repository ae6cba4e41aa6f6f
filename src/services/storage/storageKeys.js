export const APP_DATA_KEY = 'tedori/appData';
export const PREFERENCES_KEY = 'tedori/preferences';

/** The root keys of earlier copies: the five that are kept, and the two that a restore may add. */
export const COPY_KEYS = [...'abcdefg'].map((letter) => `tedori/replacedAppData/${letter}`);

export const SLOTS = ['a', 'b'];

/** Returns the slot that can be written without touching usedSlot, which may be undefined. */
export function getUnusedSlot(usedSlot) {
  return usedSlot === 'a' ? 'b' : 'a';
}

export function getPagePath({ collectionName, pageIndex, slot }) {
  return `${collectionName}/${pageIndex}/${slot}`;
}

export function getPageKey(rootKey, page) {
  return `${rootKey}/${getPagePath(page)}`;
}

/** The inverse of getPageKey. Returns null when key names no page of rootKey. */
export function parsePageKey(rootKey, key) {
  const [, prefix, collectionName, index, slot] =
    key.match(/^(.+)\/(\w+)\/(\d{1,4})\/([ab])$/) ?? [];
  return prefix === rootKey ? { collectionName, pageIndex: Number(index), slot } : null;
}
