import { formatRecalculation } from '../../../src/presenters/treatment/formatRecalculation';

test('says how many other treatments changed', () => {
  expect(formatRecalculation({ recalculatedCount: 2 })).toContain(
    '2 other treatments recalculated',
  );
});

test('says nothing when no other treatment changed', () => {
  expect(formatRecalculation({ recalculatedCount: 0 })).toBeUndefined();
});
