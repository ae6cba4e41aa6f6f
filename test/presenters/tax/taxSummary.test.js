import { getPeriodUnit } from '../../../src/domain/dates';
import { archiveWorkplace } from '../../../src/domain/edits/workplaces';
import { buildTaxSummary } from '../../../src/presenters/tax/taxSummary';
import { appendWorkplace, buildAppData } from '../../builders';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

function listAmounts(section) {
  return section.lines.map((line) => line.amountYen);
}

describe('with a current, an archived and a former workplace', () => {
  let appData = buildAppData({
    workplace: { withholdingOn: true, dailyAllowanceYen: 1000, salonFeePerDayYen: 300 },
    treatments: [{ date: '2026-01-01' }, { date: '2026-12-31' }],
    expenses: [
      { category: 'transport', amountYen: 400 },
      { category: 'other', amountYen: 250 },
    ],
  });
  appData = appendWorkplace(appData, { treatments: [{ date: '2026-01-20' }] });
  appData = archiveWorkplace(appData, appData.workplaces[1].id);
  appData = appendWorkplace(appData, {
    workplace: { name: 'Former salon' },
    treatments: [{ date: '2025-12-31' }],
  });
  const { netIncome, sections } = buildTaxSummary(appData, '2026');
  const [income, expenses, withholding, months] = sections;

  test('lists the income of each workplace that paid in the year', () => {
    expect(income).toMatchObject({
      title: 'Income 収入金額',
      lines: [
        { label: 'Salon Hinoki', amountYen: 12000 },
        { label: 'ほぐし処 みどり', amountYen: 5000 },
        { label: 'Total', amountYen: 17000 },
      ],
    });
  });

  test('links only the months with income to their records', () => {
    const linkedLines = months.lines.filter((line) => line.recordFilter);
    expect(linkedLines.map((line) => line.label)).toEqual(['January', 'December']);
  });

  test('lists the tax withheld by each of them, even when it is 0', () => {
    expect(withholding).toMatchObject({
      title: 'Tax withheld 源泉徴収税額',
      lines: [
        { label: 'Salon Hinoki', amountYen: 1224 },
        { label: 'ほぐし処 みどり', amountYen: 0 },
        { label: 'Total', amountYen: 1224 },
      ],
    });
  });

  test('lists the accounts that were used, with salon fees apart from other expenses', () => {
    expect(expenses.lines).toMatchObject([
      { detail: '旅費交通費', amountYen: 400 },
      { detail: '支払手数料', amountYen: 600 },
      { detail: '雑費', amountYen: 250 },
      { label: 'Total', amountYen: 1250 },
    ]);
  });

  test('lists income for all twelve months', () => {
    expect(listAmounts(months)).toEqual([11000, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 6000, 17000]);
  });

  test('subtracts expenses and salon fees from income, but not tax withheld', () => {
    expect(netIncome.amountYen).toBe(15750);
  });
});

describe.each(REFERENCE_FIXTURES)('for $name', ({ appData, cases }) => {
  const { netIncome, sections } = buildTaxSummary(appData, '2026');
  const [income, , withholding, months] = sections;
  const [all, hinoki, midori] = cases.filter(({ period }) => period === '2026');
  const getIncome = ({ totals }) => totals.incomeYen ?? totals.commissionYen;

  test('income equals the year totals', () => {
    expect(listAmounts(income)).toEqual([hinoki, midori, all].map(getIncome));
  });

  test('tax withheld equals the year totals', () => {
    expect(listAmounts(withholding)).toEqual(
      [hinoki, midori, all].map(({ totals }) => totals.withholdingYen),
    );
  });

  test('income from October to December equals the month totals', () => {
    const monthCases = cases.filter(
      ({ period, workplaceId }) => !workplaceId && getPeriodUnit(period) === 'month',
    );
    expect(listAmounts(months).slice(9, 12)).toEqual(monthCases.map(getIncome));
  });

  test('income less expenses equals take-home before withholding', () => {
    expect(netIncome.amountYen).toBe(all.totals.takeHomeYen + all.totals.withholdingYen);
  });
});
