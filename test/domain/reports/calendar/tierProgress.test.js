import { calculateTierProgress } from '../../../../src/domain/reports/calendar/tierProgress';
import { buildAppData, changePaySettings, getScope } from '../../../builders';

const NOMINATED = { customerType: 'nominated' };
const tiers = [
  { minMonthlyNominations: 5, bonusPct: 8 },
  { minMonthlyNominations: 3, bonusPct: 5 },
];

function calculateOctoberProgress(appData) {
  return calculateTierProgress(appData, getScope(appData, '2026-10'));
}

function getNextTier(description) {
  return calculateOctoberProgress(buildAppData(description)).nextTier;
}

test('gives the nominations left to the next tier and its gain on logged treatments', () => {
  expect(calculateOctoberProgress(buildAppData({ tiers, treatments: [{}, NOMINATED] }))).toEqual({
    tierBasis: 'allNominations',
    tierMeasure: 1,
    reachedTier: null,
    nextTier: { minimum: 3, bonusPct: 5, bonusYen: 0, remainingMeasure: 2, gainYen: 1000 },
  });
});

test('gains only the difference from the tier already reached', () => {
  expect(getNextTier({ tiers, treatments: Array(3).fill(NOMINATED) })).toMatchObject({
    remainingMeasure: 2,
    gainYen: 900,
  });
});

test('has no next tier at the highest', () => {
  const appData = buildAppData({ tiers, treatments: Array(5).fill(NOMINATED) });
  expect(calculateOctoberProgress(appData)).toMatchObject({
    reachedTier: { bonusPct: 8 },
    nextTier: null,
  });
});

test.each([
  ['without tiers', {}],
  ['for tiers in points under hourly pay', { tiers, workplace: { payMethod: 'hourly' } }],
])('is null %s', (_, description) => {
  expect(calculateOctoberProgress(buildAppData(description))).toBeNull();
});

test('counts only regulars under regularOnly', () => {
  const treatments = [NOMINATED, { customerType: 'regular' }];
  expect(getNextTier({ workplace: { tierBasis: 'regularOnly' }, tiers, treatments })).toMatchObject(
    { remainingMeasure: 2, gainYen: 1000 },
  );
});

test('gives the sales left under a sales basis', () => {
  const nextTier = getNextTier({
    workplace: { tierBasis: 'sales' },
    tiers: [{ minMonthlySalesYen: 52000, bonusPct: 7 }],
    treatments: [{}],
  });
  expect(nextTier).toMatchObject({ remainingMeasure: 42000, gainYen: 700 });
});

test('gains nothing on a treatment that kept its earlier tiers', () => {
  const appData = changePaySettings(buildAppData({ treatments: Array(3).fill(NOMINATED) }), {
    tiers,
  });
  expect(calculateOctoberProgress(appData).nextTier.gainYen).toBe(0);
});

test('leaves out what only replaces a guarantee', () => {
  expect(
    getNextTier({ workplace: { dailyGuaranteeYen: 5300 }, tiers, treatments: [{}] }).gainYen,
  ).toBe(200);
});
