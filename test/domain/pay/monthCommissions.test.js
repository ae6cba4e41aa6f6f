import {
  calculateMonthCommissions,
  listCommissionChanges,
} from '../../../src/domain/pay/monthCommissions';
import { buildAppData } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

function getFigures({ appliedRatePct, commissionYen }) {
  return { appliedRatePct, commissionYen };
}

test.each(REFERENCE_FIXTURES)('reproduces every stored commission of $name', ({ appData }) => {
  const entries = ['2026-10', '2026-11', '2026-12'].flatMap((month) =>
    appData.workplaces.flatMap(({ id }) =>
      calculateMonthCommissions(appData, { period: month, workplaceId: id }),
    ),
  );
  expect(entries).toHaveLength(30);
  expect(entries.map((entry) => getFigures(entry.commission))).toEqual(
    entries.map((entry) => getFigures(entry.treatment)),
  );
});

test('lists a change only for a treatment whose stored figures are out of date', () => {
  const appData = buildAppData({ treatments: [{}, {}] });
  const [first, second] = appData.treatments;
  const outdated = { ...second, commissionYen: 1 };
  const monthScope = { period: '2026-10', workplaceId: first.workplaceId };
  expect(listCommissionChanges({ ...appData, treatments: [first, outdated] }, monthScope)).toEqual([
    { before: outdated, after: second },
  ]);
});
