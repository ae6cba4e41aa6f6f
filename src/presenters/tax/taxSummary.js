import { calculateTaxFigures } from '../../domain/reports/tax/taxFigures';
import { formatMonthName } from '../../utils/formatDate';
import { EXPENSE_CATEGORY_DETAILS } from '../expenseCategories';

export const TAX_SUMMARY_NOTICE =
  'These figures come from your own records, for every workplace. Tedori calculates no tax and gives no tax advice.';

const SALON_FEE_NOTE = 'Salons call their fee 雑費. Here it is part of Fees 支払手数料.';

/** Returns `items` as ledger lines, followed by their total. */
function listLines(items, totalYen) {
  return [
    ...items.map((item) => ({ ...item, role: 'item' })),
    { label: 'Total', amountYen: totalYen, role: 'subtotal' },
  ];
}

function createIncomeSection({ year, payers, incomeYen }) {
  const items = payers.map((payer) => ({
    label: payer.name,
    amountYen: payer.incomeYen,
    recordFilter: { period: year, workplaceId: payer.workplaceId, kind: 'income' },
  }));
  return { title: 'Income 収入金額', lines: listLines(items, incomeYen) };
}

function createExpenseSection({ year, accounts, accountsYen, salonFeeYen }) {
  const items = accounts.map(({ category, amountYen }) => ({
    label: EXPENSE_CATEGORY_DETAILS[category].label,
    detail: EXPENSE_CATEGORY_DETAILS[category].account,
    amountYen,
    recordFilter: { period: year, workplaceId: null, category },
  }));
  return {
    title: 'Expenses 必要経費',
    lines: listLines(items, accountsYen),
    note: salonFeeYen > 0 ? SALON_FEE_NOTE : undefined,
  };
}

/** The form asks for the tax withheld by each payer, so one that withheld nothing is listed too. */
function createWithholdingSection({ payers, withholdingYen }) {
  const items = payers.map((payer) => ({ label: payer.name, amountYen: payer.withholdingYen }));
  return { title: 'Tax withheld 源泉徴収税額', lines: listLines(items, withholdingYen) };
}

function createMonthSection({ months, incomeYen }) {
  const items = months.map((month) => ({
    label: formatMonthName(month.period),
    amountYen: month.incomeYen,
    recordFilter:
      month.incomeYen === 0 ? null : { period: month.period, workplaceId: null, kind: 'income' },
  }));
  return { title: 'Income by month 月別収入金額', lines: listLines(items, incomeYen) };
}

/**
 * Returns the tax `figures` of `year` with their headline and ledger `sections`. A line's
 * `recordFilter` selects the records that add up to it.
 */
export function buildTaxSummary(appData, year) {
  const figures = calculateTaxFigures(appData, year);
  return {
    figures,
    netIncome: { label: 'Income less expenses 差引金額', amountYen: figures.netIncomeYen },
    sections: [
      createIncomeSection(figures),
      createExpenseSection(figures),
      createWithholdingSection(figures),
      createMonthSection(figures),
    ],
  };
}
