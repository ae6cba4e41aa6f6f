import { sumBy } from '../../src/utils/arrays';
import { appendRecords, buildAppData, changePaySettings, getLedger, getScope } from '../builders';
import { REFERENCE_FIXTURES } from '../fixtures/referenceFixtures';

function listLines(appData, scope = getScope(appData, '2026-10')) {
  const { earningLines, supplementLines, deductionLines } = getLedger(appData, scope);
  return [...earningLines, ...supplementLines, ...deductionLines];
}

test('has no line for a salon rule that is off', () => {
  const appData = buildAppData({ workplace: { withholdingOn: true }, treatments: [{}] });
  expect(listLines(appData)).toEqual([
    { label: 'Courses', detail: '1', amountYen: 5000, role: 'item' },
    { label: 'Tax withheld', detail: '10.21%', amountYen: -510, role: 'item' },
  ]);
});

test('has a line for each per-day rule', () => {
  const workplace = { dailyGuaranteeYen: 8000, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };
  expect(listLines(buildAppData({ workplace, treatments: [{}] }))).toMatchObject([
    { label: 'Courses', amountYen: 5000 },
    { label: 'Minimum guarantee', amountYen: 3000 },
    { label: 'Transport allowance', amountYen: 500 },
    { label: 'Tax withheld', amountYen: 0 },
    { label: 'Salon fee', amountYen: -1000 },
  ]);
});

test('has a line for a per-treatment rule', () => {
  const lines = listLines(buildAppData({ treatments: [{ discountYen: 2000 }] }));
  expect(lines.slice(0, 2)).toMatchObject([
    { label: 'Courses', detail: '1', amountYen: 5000 },
    { label: 'Discounts', detail: '1', amountYen: -1000 },
  ]);
});

test('names no withholding rate when the period has several', () => {
  let appData = buildAppData({
    workplace: { payCycle: 'daily' },
    treatments: [{ date: '2026-10-01' }],
  });
  appData = changePaySettings(appData, { withholdingOn: true });
  appData = appendRecords(appData, { treatments: [{}] });
  expect(listLines(appData)).toContainEqual({
    label: 'Tax withheld',
    amountYen: -510,
    role: 'item',
  });
});

test.each(REFERENCE_FIXTURES)(
  'lines add up to what is due in every period of $name',
  ({ appData, cases }) => {
    const sums = cases.map((scope) => sumBy(listLines(appData, scope), (line) => line.amountYen));
    expect(sums).toEqual(cases.map(({ totals }) => totals.takeHomeYen + totals.expensesYen));
  },
);
