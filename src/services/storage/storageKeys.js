export const APP_DATA_KEY = 'tedori/appData';
export const PREFERENCES_KEY = 'tedori/preferences';

export const SLOTS = ['a', 'b'];

/** Returns the slot that can be written without touching usedSlot, which may be undefined. */
export function getUnusedSlot(usedSlot) {
  return usedSlot === 'a' ? 'b' : 'a';
}

export function getReplacedAppDataKey(slot) {
  return `tedori/replacedAppData/${slot}`;
}

export function getPageKey(rootKey, { collectionName, pageIndex, slot }) {
  return `${rootKey}/${collectionName}/${pageIndex}/${slot}`;
}
