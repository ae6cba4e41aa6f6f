import { groupBy, sumBy } from '../../../utils/arrays';
import { getMonth, listMonths } from '../../dates';
import { selectRecords } from '../../document/datedRecords';
import { EXPENSE_CATEGORIES } from '../../document/enums';
import { listWorkplaces } from '../../edits/workplaces';
import { calculateBusinessAmount } from '../../pay/businessUse';
import { calculateTotals } from '../../pay/totals';
import { isLargeExpense, isUnexplainedExpense } from './expenseChecks';

/** The category whose account also holds salon fees and salon charges. */
export const SALON_FEE_CATEGORY = 'fees';

function selectYearExpenses(appData, year) {
  return selectRecords(appData, 'expenses', { period: year, workplaceId: null });
}

/** Returns `{ category, amountYen }` for each account that has an amount, in the forms' order. */
function listAccounts(expenses, salonFeeYen) {
  const expensesByCategory = groupBy(expenses, (expense) => expense.category);
  return EXPENSE_CATEGORIES.map((category) => ({
    category,
    amountYen:
      sumBy(expensesByCategory.get(category) ?? [], calculateBusinessAmount) +
      (category === SALON_FEE_CATEGORY ? salonFeeYen : 0),
  })).filter((account) => account.amountYen > 0);
}

/** Adds up results of calculateTotals. `accountsYen` is the total of the expense accounts. */
function sumFigures(totalsList) {
  const sumTotal = (name) => sumBy(totalsList, (totals) => totals[name]);
  const incomeYen = sumTotal('incomeYen');
  const salonFeeYen = sumTotal('salonFeeYen');
  const accountsYen = salonFeeYen + sumTotal('expensesYen');
  return {
    incomeYen,
    withholdingYen: sumTotal('withholdingYen'),
    salonFeeYen,
    accountsYen,
    netIncomeYen: incomeYen - accountsYen,
  };
}

/** Returns a scope for each workplace and each month of `year`. */
export function listWorkplaceMonths(appData, year) {
  return listWorkplaces(appData).flatMap(({ id: workplaceId }) =>
    listMonths(year).map((period) => ({ period, workplaceId })),
  );
}

/**
 * Returns the figures that a filer copies for `year`, over every workplace: those of sumFigures for
 * the year, for each of its `months`, and for each of its `payers`, the workplaces with income.
 */
export function calculateTaxFigures(appData, year) {
  const totalsList = listWorkplaceMonths(appData, year).map((scope) => ({
    ...scope,
    ...calculateTotals(appData, scope),
  }));
  const totalsByWorkplace = groupBy(totalsList, (totals) => totals.workplaceId);
  const totalsByMonth = groupBy(totalsList, (totals) => totals.period);
  const figures = sumFigures(totalsList);
  return {
    year,
    ...figures,
    isEmpty: figures.incomeYen === 0 && figures.accountsYen === 0,
    payers: listWorkplaces(appData)
      .map(({ id, name }) => ({ workplaceId: id, name, ...sumFigures(totalsByWorkplace.get(id)) }))
      .filter((payer) => payer.incomeYen > 0),
    months: listMonths(year).map((period) => ({
      period,
      ...sumFigures(totalsByMonth.get(period)),
    })),
    accounts: listAccounts(selectYearExpenses(appData, year), figures.salonFeeYen),
  };
}

/** Returns what to look at before filing `taxFigures`. A month counts only once it has ended. */
export function checkFiling(appData, taxFigures, today) {
  const expenses = selectYearExpenses(appData, taxFigures.year);
  return {
    monthsWithoutIncome: taxFigures.months
      .filter(({ period, incomeYen }) => incomeYen === 0 && period < getMonth(today))
      .map(({ period }) => period),
    unexplainedExpenseCount: expenses.filter(isUnexplainedExpense).length,
    largeExpenseCount: expenses.filter(isLargeExpense).length,
  };
}
