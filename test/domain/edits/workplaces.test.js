import {
  activateWorkplace,
  addWorkplace,
  archiveWorkplace,
  countWorkplaceRecords,
  deleteWorkplace,
  getActiveWorkplace,
  listUnarchivedWorkplaces,
  unarchiveWorkplace,
  updateWorkplace,
} from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, createContext } from '../../builders';
import basicBackup from '../../fixtures/backup-basic.json';

const singleAppData = buildAppData({ treatments: [{}] });
const appData = appendWorkplace(singleAppData, {
  tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
  options: [{}],
  treatments: [{}, {}],
  expenses: [{}],
  attendances: [{}],
  payouts: [{ period: '2026-10', receivedYen: 10000 }],
});
const [hinoki, midori] = appData.workplaces;

describe('addWorkplace', () => {
  const nextAppData = addWorkplace(
    appData,
    { template: 'aroma', name: 'Aroma Sugi' },
    createContext(),
  );

  test('activates the new workplace', () => {
    expect(getActiveWorkplace(nextAppData).name).toBe('Aroma Sugi');
  });

  test('lists the new workplace last', () => {
    expect(listUnarchivedWorkplaces(nextAppData).at(-1).name).toBe('Aroma Sugi');
  });
});

test('updateWorkplace renames one workplace', () => {
  const { workplaces } = updateWorkplace(appData, { id: midori.id, name: 'みどり本店' });
  expect(workplaces).toEqual([hinoki, { ...midori, name: 'みどり本店' }]);
});

test('activateWorkplace switches the active workplace', () => {
  expect(getActiveWorkplace(activateWorkplace(appData, midori.id))).toBe(midori);
});

test('countWorkplaceRecords counts the records of one workplace', () => {
  expect(countWorkplaceRecords(appData, midori.id)).toEqual({
    treatmentCount: 2,
    expenseCount: 1,
    payItemCount: 0,
  });
});

describe('an archived workplace', () => {
  const archivedAppData = archiveWorkplace(appData, midori.id);

  test('is not listed', () => {
    expect(listUnarchivedWorkplaces(archivedAppData)).toEqual([hinoki]);
  });

  test('cannot be activated', () => {
    expect(getActiveWorkplace(activateWorkplace(archivedAppData, midori.id))).toBe(hinoki);
  });

  test('returns with all of its records when unarchived', () => {
    expect(unarchiveWorkplace(archivedAppData, midori.id)).toEqual(appData);
  });

  test('can be deleted', () => {
    expect(deleteWorkplace(archivedAppData, midori.id).workplaces).toEqual([hinoki]);
  });
});

describe.each([
  ['archiveWorkplace', archiveWorkplace],
  ['deleteWorkplace', deleteWorkplace],
])('%s', (_, removeWorkplace) => {
  test('activates another workplace when it removes the active one', () => {
    expect(getActiveWorkplace(removeWorkplace(appData, hinoki.id))).toBe(midori);
  });

  test('refuses the only workplace', () => {
    expect(() => removeWorkplace(singleAppData, hinoki.id)).toThrow(RangeError);
  });

  test('refuses the last unarchived workplace', () => {
    const archivedAppData = archiveWorkplace(appData, midori.id);
    expect(() => removeWorkplace(archivedAppData, hinoki.id)).toThrow(RangeError);
  });
});

test('deleteWorkplace removes every record of that workplace and no other', () => {
  expect(deleteWorkplace(appData, midori.id)).toEqual(singleAppData);
});

test('deleteWorkplace accepts a document without the optional collections', () => {
  expect(deleteWorkplace(basicBackup, basicBackup.workplaces[1].id).treatments).toHaveLength(15);
});
