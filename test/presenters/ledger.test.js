import { buildLedger, listTakeHomeLines } from '../../src/presenters/ledger';
import { sumBy } from '../../src/utils/arrays';
import { appendRecords, buildAppData, changePaySettings, getScope } from '../builders';
import { REFERENCE_FIXTURES } from '../fixtures/referenceFixtures';

function listLines(appData, scope = getScope(appData, '2026-10')) {
  return listTakeHomeLines(buildLedger(appData, scope));
}

test('has no line for a salon rule that is off', () => {
  const appData = buildAppData({
    workplace: { withholdingOn: true },
    treatments: [{}],
    expenses: [{ amountYen: 600 }],
  });
  expect(listLines(appData)).toEqual([
    { label: 'Gross sales', amountYen: 10000, role: 'reference' },
    { label: 'Commission', amountYen: 5000, role: 'item' },
    { label: 'Tax withheld', detail: '10.21%', amountYen: -510, role: 'item' },
    { label: 'Expenses', amountYen: -600, role: 'item' },
    { label: 'Take-home', amountYen: 3890, role: 'total' },
  ]);
});

test('has a line for each per-day rule, and the amount due after them', () => {
  const workplace = { dailyGuaranteeYen: 8000, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };
  expect(listLines(buildAppData({ workplace, treatments: [{}] }))).toEqual([
    { label: 'Gross sales', amountYen: 10000, role: 'reference' },
    { label: 'Commission', amountYen: 5000, role: 'item' },
    { label: 'Minimum guarantee', amountYen: 3000, role: 'item' },
    { label: 'Transport allowance', amountYen: 500, role: 'item' },
    { label: 'Tax withheld', amountYen: 0, role: 'item' },
    { label: 'Salon fee', amountYen: -1000, role: 'item' },
    { label: 'Due from the salon', amountYen: 7500, role: 'subtotal' },
    { label: 'Expenses', amountYen: 0, role: 'item' },
    { label: 'Take-home', amountYen: 7500, role: 'total' },
  ]);
});

test('lists the parts of commission once a per-treatment rule applies', () => {
  const lines = listLines(buildAppData({ treatments: [{ discountYen: 2000 }] }));
  expect(lines.filter((line) => line.role === 'part')).toMatchObject([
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
  'items add up to takeHomeYen in every period of $name',
  ({ appData, cases }) => {
    const sums = cases.map((scope) => {
      const items = listLines(appData, scope).filter((line) => line.role === 'item');
      return sumBy(items, (line) => line.amountYen);
    });
    expect(sums).toEqual(cases.map(({ totals }) => totals.takeHomeYen));
  },
);
