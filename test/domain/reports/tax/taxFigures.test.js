import { EXPENSE_CATEGORIES } from '../../../../src/domain/document/enums';
import { calculateTaxFigures, checkFiling } from '../../../../src/domain/reports/tax/taxFigures';
import { appendWorkplace, buildAppData } from '../../../builders';

describe('calculateTaxFigures', () => {
  function calculateFigures(description) {
    return calculateTaxFigures(buildAppData(description), '2026');
  }

  test.each(EXPENSE_CATEGORIES)('gives %s an account', (category) => {
    expect(calculateFigures({ expenses: [{ category }] }).accounts).toEqual([
      { category, amountYen: 1000 },
    ]);
  });

  test('counts only the part of an expense that was used for work', () => {
    expect(calculateFigures({ expenses: [{ amountYen: 8000, businessUsePct: 40 }] })).toMatchObject(
      {
        accounts: [{ amountYen: 3200 }],
        accountsYen: 3200,
      },
    );
  });

  test('adds salon fees and salon charges to the fees account', () => {
    const { accounts } = calculateFigures({
      workplace: { salonFeePerDayYen: 500 },
      treatments: [{}],
      payItems: [{ kind: 'salonCharge', amountYen: 3000 }],
      expenses: [{ category: 'fees', amountYen: 220 }],
    });
    expect(accounts).toEqual([{ category: 'fees', amountYen: 3720 }]);
  });

  test('stays on calendar months under a closing day', () => {
    const figures = calculateFigures({
      workplace: { closingDay: 15 },
      treatments: [{ date: '2026-12-31' }],
    });
    expect(figures.months.at(-1)).toMatchObject({ period: '2026-12', incomeYen: 5000 });
  });

  test.each([
    [true, { attendances: [{}], expenses: [{ businessUsePct: 0 }] }],
    [false, { expenses: [{}] }],
    [false, { payItems: [{}] }],
  ])('isEmpty is %s for %j', (isEmpty, description) => {
    expect(calculateFigures(description).isEmpty).toBe(isEmpty);
  });
});

describe('checkFiling', () => {
  function checkYear(appData, today = '2027-02-01') {
    return checkFiling(appData, calculateTaxFigures(appData, '2026'), today);
  }

  test('lists the ended months in which no workplace paid', () => {
    const appData = appendWorkplace(buildAppData({ expenses: [{ date: '2026-01-10' }] }), {
      treatments: [{ date: '2026-02-10' }],
    });
    expect(checkYear(appData, '2026-04-30').monthsWithoutIncome).toEqual(['2026-01', '2026-03']);
  });

  test('counts the "other" expenses without a memo', () => {
    const expenses = [{ category: 'other' }, { category: 'other', memo: 'Locker' }, {}];
    expect(checkYear(buildAppData({ expenses })).unexplainedExpenseCount).toBe(1);
  });

  test('counts the expenses whose whole price is ¥100,000 or more', () => {
    const expenses = [{ amountYen: 99999 }, { amountYen: 100000, businessUsePct: 50 }];
    expect(checkYear(buildAppData({ expenses })).largeExpenseCount).toBe(1);
  });
});
