import * as fc from 'fast-check';

import { APP_DATA_KEY } from '../../../src/services/storage/storageKeys';
import { selectItem } from './edits';

/** Each takes the `text` of a stored value and one `treatment` in it, and returns the damaged text. */
const DAMAGE_FUNCTIONS = {
  invalidateTime: (text, treatment) =>
    replaceRecord(text, treatment, JSON.stringify({ ...treatment, startTime: '25:00' })),
  breakReference: (text, treatment) =>
    replaceRecord(text, treatment, JSON.stringify({ ...treatment, payTermsId: 'unknown' })),
  cutRecord: (text, treatment) =>
    replaceRecord(text, treatment, JSON.stringify(treatment).slice(0, -20)),
  truncatePage: (text, treatment) => text.slice(0, text.indexOf(treatment.id)),
  removePage: () => null,
};

export const DAMAGE_FIELDS = {
  damageName: fc.constantFrom(...Object.keys(DAMAGE_FUNCTIONS)),
  keyIndex: fc.nat(5),
  index: fc.nat(199),
};

function replaceRecord(text, record, replacement) {
  return text.replace(JSON.stringify(record), () => replacement);
}

/** Damages the treatments of a page or of the root, and returns the ids of those no longer intact. */
export function damageStorage({ values }, { damageName, keyIndex, index }) {
  const root = JSON.parse(values.get(APP_DATA_KEY));
  const pageKeys = [...(root.pageSlots?.treatments ?? '')].map(
    (slot, pageIndex) => `${APP_DATA_KEY}/treatments/${pageIndex}/${slot}`,
  );
  const key = selectItem(
    damageName.endsWith('Page') ? pageKeys : [...pageKeys, APP_DATA_KEY],
    keyIndex,
  );
  const treatments = key === APP_DATA_KEY ? root.treatments : JSON.parse(values.get(key) ?? '[]');
  if (treatments.length === 0) return [];

  const text = DAMAGE_FUNCTIONS[damageName](values.get(key), selectItem(treatments, index));
  if (text === null) values.delete(key);
  else values.set(key, text);
  return treatments.filter((record) => !text?.includes(JSON.stringify(record))).map(({ id }) => id);
}
