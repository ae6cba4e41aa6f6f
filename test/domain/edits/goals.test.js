import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { getGoalYen } from '../../../src/domain/edits/goals';
import { deleteWorkplace } from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData } from '../../builders';
import { setGoal } from '../../builders/setGoal';

const APP_DATA = setGoal(buildAppData(), 300000, '2026-08');

function listGoalsFromJuly(appData) {
  const months = ['2026-07', '2026-08', '2026-09', '2026-10', '2026-11'];
  return months.map((month) => getGoalYen(appData, month));
}

test('a goal applies from its startMonth on', () => {
  expect(listGoalsFromJuly(APP_DATA)).toEqual([null, 300000, 300000, 300000, 300000]);
});

test('a change leaves the goals of earlier months', () => {
  expect(listGoalsFromJuly(setGoal(APP_DATA, 500000))).toEqual([
    null,
    300000,
    300000,
    500000,
    500000,
  ]);
});

test('a removal leaves the goals of earlier months', () => {
  expect(listGoalsFromJuly(setGoal(APP_DATA, null))).toEqual([null, 300000, 300000, null, null]);
});

test('a change replaces a goal that starts later', () => {
  const appData = setGoal(setGoal(APP_DATA, 900000, '2026-11'), 500000);
  expect(getGoalYen(appData, '2026-11')).toBe(500000);
});

test('a goal that is removed in its first month leaves no record', () => {
  expect(setGoal(APP_DATA, null, '2026-08').goals).toEqual([]);
});

test('a document without the collection has no goal', () => {
  const { goals, ...appData } = APP_DATA;
  expect(getGoalYen(appData, '2026-10')).toBeNull();
});

test('deleting a workplace keeps the goals', () => {
  const appData = deleteWorkplace(appendWorkplace(APP_DATA), APP_DATA.meta.activeWorkplaceId);
  expect(getGoalYen(appData, '2026-10')).toBe(300000);
});

test('a backup holds every goal', () => {
  const appData = parseBackup(serializeBackup(setGoal(APP_DATA, null)));
  expect(listGoalsFromJuly(appData)).toEqual([null, 300000, 300000, null, null]);
});

test.each([
  ['two goals of one startMonth', { id: 'second' }],
  ['a goal of 0', { id: 'second', startMonth: '2026-09', takeHomeYen: 0 }],
])('a backup with %s is refused', (_, fields) => {
  const goals = [...APP_DATA.goals, { ...APP_DATA.goals[0], ...fields }];
  expect(() => parseBackup(JSON.stringify({ ...APP_DATA, goals }))).toThrow(/goals/);
});
