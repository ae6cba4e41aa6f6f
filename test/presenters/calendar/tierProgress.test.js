import { describeTierProgress } from '../../../src/presenters/calendar/tierProgress';
import { formatYen } from '../../../src/utils/formatYen';

function describeProgress({ nextTier, ...fields }) {
  const progress = {
    tierBasis: 'allNominations',
    tierMeasure: 21,
    reachedTier: null,
    nextTier: {
      minimum: 25,
      remainingMeasure: 4,
      bonusPct: 5,
      bonusYen: 0,
      gainYen: 0,
      ...nextTier,
    },
    ...fields,
  };
  return describeTierProgress(progress, formatYen);
}

test.each([
  ['allNominations', '4 more nominations to +5%'],
  ['regularOnly', '4 more regulars to +5%'],
  ['treatments', '4 more treatments to +5%'],
  ['sales', '¥4 more sales to +5%'],
])('the title for tierBasis %s is "%s"', (tierBasis, expected) => {
  expect(describeProgress({ tierBasis }).title).toBe(expected);
});

test.each([
  [{ bonusPct: 0, bonusYen: 500 }, '4 more nominations to +¥500 each'],
  [{ bonusPct: 5, bonusYen: 500 }, '4 more nominations to +5% and +¥500 each'],
  [{ bonusPct: 0, bonusYen: 0 }, '4 more nominations to the next step'],
])('the title for a step of %j is "%s"', (nextTier, expected) => {
  expect(describeProgress({ nextTier }).title).toBe(expected);
});

test('the caption names the step that is reached', () => {
  const reachedTier = { minimum: 15, bonusPct: 3, bonusYen: 0 };
  expect(describeProgress({ reachedTier }).caption).toBe('21 of 25 · +3% reached');
});

test('before the first step, the caption explains the gain', () => {
  expect(describeProgress({ nextTier: { gainYen: 500 } }).caption).toBe(
    '21 of 25 · raises this month’s earlier treatments too',
  );
});
