// Tracks which immutable array was derived from which, so that a save can find what changed without
// comparing every record. A revision refers to no array, so old arrays can still be collected.
import { memoizeByIdentity } from './memoizeByIdentity';

const getRevision = memoizeByIdentity(() => ({ parent: null, sharedPrefixLength: 0 }));

/** Declares that the first `sharedPrefixLength` items of `array` are those of `parentArray`. */
export function registerRevision(array, parentArray, sharedPrefixLength) {
  Object.assign(getRevision(array), { parent: getRevision(parentArray), sharedPrefixLength });
}

/** Returns how many leading items `array` is known to share with `ancestorArray`, or else 0. */
export function getSharedPrefixLength(array, ancestorArray) {
  let length = array.length;
  for (let revision = getRevision(array); revision.parent; revision = revision.parent) {
    length = Math.min(length, revision.sharedPrefixLength);
    if (revision.parent === getRevision(ancestorArray)) return length;
  }
  return 0;
}
