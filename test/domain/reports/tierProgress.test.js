import { calculateTierProgress } from '../../../src/domain/reports/tierProgress';
import { appendRecords, buildAppData, changePaySettings } from '../../builders';

const NOMINATED = { customerType: 'nominated' };
const tiers = [
  { minMonthlyNominations: 5, bonusPct: 8 },
  { minMonthlyNominations: 3, bonusPct: 5 },
];

function calculateOctoberProgress(appData) {
  const workplaceId = appData.meta.activeWorkplaceId;
  return calculateTierProgress(appData, { period: '2026-10', workplaceId });
}

test('gives the nominations left to the next tier and its gain on logged treatments', () => {
  expect(calculateOctoberProgress(buildAppData({ tiers, treatments: [{}, NOMINATED] }))).toEqual({
    tier: { minMonthlyNominations: 3, bonusPct: 5 },
    tierBasis: 'allNominations',
    nominationCount: 1,
    remainingCount: 2,
    gainYen: 1000,
  });
});

test('gains only the difference from the tier already reached', () => {
  const appData = buildAppData({ tiers, treatments: Array(3).fill(NOMINATED) });
  expect(calculateOctoberProgress(appData)).toMatchObject({ remainingCount: 2, gainYen: 900 });
});

test.each([
  ['without tiers', {}],
  ['at the highest tier', { tiers, treatments: Array(5).fill(NOMINATED) }],
  ['under hourly pay', { tiers, workplace: { payMethod: 'hourly' } }],
])('is null %s', (_, description) => {
  expect(calculateOctoberProgress(buildAppData(description))).toBeNull();
});

test('counts only regulars under regularOnly', () => {
  const appData = buildAppData({
    workplace: { tierBasis: 'regularOnly' },
    tiers,
    treatments: [NOMINATED, { customerType: 'regular' }],
  });
  expect(calculateOctoberProgress(appData)).toMatchObject({ remainingCount: 2, gainYen: 1000 });
});

test('gains nothing on a treatment logged before the tier existed', () => {
  let appData = changePaySettings(buildAppData({ treatments: [NOMINATED] }), { tiers });
  appData = appendRecords(appData, { treatments: [NOMINATED] });
  expect(calculateOctoberProgress(appData).gainYen).toBe(500);
});

test('gains nothing on a treatment whose terms need regulars when the tier needs nominations', () => {
  let appData = buildAppData({ workplace: { tierBasis: 'regularOnly' }, tiers, treatments: [{}] });
  appData = changePaySettings(appData, { tierBasis: 'allNominations' });
  expect(calculateOctoberProgress(appData).gainYen).toBe(0);
});

test('leaves out what only replaces a guarantee', () => {
  const appData = buildAppData({ workplace: { dailyGuaranteeYen: 5300 }, tiers, treatments: [{}] });
  expect(calculateOctoberProgress(appData).gainYen).toBe(200);
});
