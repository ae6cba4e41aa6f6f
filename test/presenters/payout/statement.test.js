import { getPeriodUnit } from '../../../src/domain/dates';
import { buildStatement } from '../../../src/presenters/payout/statement';
import { sumBy } from '../../../src/utils/arrays';
import { buildAppData, getScope } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

function buildOctoberStatement(description) {
  const appData = buildAppData(description);
  return buildStatement(appData, getScope(appData, '2026-10'));
}

function sumItems({ lines }) {
  return sumBy(
    lines.filter((line) => line.role === 'item'),
    (line) => line.amountYen,
  );
}

test('lists earnings, deductions and the payout, but no own expense', () => {
  const { sections } = buildOctoberStatement({
    workplace: {
      nominationFeeYen: 1000,
      withholdingOn: true,
      dailyAllowanceYen: 500,
      salonFeePerTreatmentYen: 300,
    },
    treatments: [{}, { customerType: 'nominated' }],
    expenses: [{}],
    payouts: [{ period: '2026-10', receivedYen: 10000 }],
  });
  expect(sections).toMatchObject([
    {
      title: 'Earnings',
      lines: [
        { label: 'Courses', detail: '2', amountYen: 11000 },
        { label: 'Nomination fees', detail: '1', amountYen: 1000 },
        { label: 'Transport allowance', amountYen: 500 },
        { label: 'Total', amountYen: 12500 },
      ],
    },
    {
      title: 'Deducted by the salon',
      lines: [
        { label: 'Tax withheld', detail: '10.21%', amountYen: -1276 },
        { label: 'Salon fee', amountYen: -600 },
      ],
    },
    {
      title: 'Payout',
      lines: [
        { label: 'Due from the salon', amountYen: 10624 },
        { label: 'Received', amountYen: 10000 },
        { label: 'Difference', amountYen: -624 },
      ],
    },
  ]);
});

test('omits the deductions section when nothing is deducted', () => {
  const { sections } = buildOctoberStatement({ treatments: [{}] });
  expect(sections.map((section) => section.title)).toEqual(['Earnings', 'Payout']);
});

describe.each(REFERENCE_FIXTURES)('the lines of $name', ({ appData, cases }) => {
  const statementCases = cases.filter(
    ({ period, workplaceId }) => workplaceId && getPeriodUnit(period) === 'month',
  );

  test.each(statementCases)(
    'add up to what is due for $period at workplace $workplaceId',
    ({ totals, ...scope }) => {
      const expectedYen = totals.takeHomeYen + totals.expensesYen;
      const [earnings, deductions, payout] = buildStatement(appData, scope).sections;
      expect(sumItems(earnings) + sumItems(deductions)).toBe(expectedYen);
      expect(payout.lines).toMatchObject([{ amountYen: expectedYen }]);
    },
  );
});
