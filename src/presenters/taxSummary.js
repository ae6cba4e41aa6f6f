import { listWorkplaces } from '../domain/edits/workplaces';
import { calculateTotals } from '../domain/pay/totals';
import { sumExpensesByCategory } from '../domain/reports/breakdowns';
import { listSubperiodTotals } from '../domain/reports/report';
import { sumBy } from '../utils/arrays';
import { formatMonthName } from '../utils/formatDate';

export const TAX_SUMMARY_NOTICE =
  'These figures come from your own records, for every workplace. Tedori calculates no tax and gives no tax advice.';

/** Returns a section whose `items` are followed by their total. */
function createSection({ title, items, note }) {
  const totalYen = sumBy(items, (item) => item.amountYen);
  const lines = [
    ...items.map((item) => ({ ...item, role: 'item' })),
    { label: 'Total', amountYen: totalYen, role: 'subtotal' },
  ];
  return { title, lines, note };
}

function listExpenseAccounts(appData, scope, salonFeeYen) {
  const categories = sumExpensesByCategory(appData, scope);
  const getAmount = (category) => categories.find(({ key }) => key === category)?.amountYen ?? 0;
  return [
    { label: 'Transport', detail: '旅費交通費', amountYen: getAmount('transport') },
    { label: 'Supplies', detail: '消耗品費', amountYen: getAmount('supplies') },
    { label: 'Clothing', detail: '衣装費', amountYen: getAmount('clothing') },
    { label: 'Salon fees', detail: '支払手数料', amountYen: salonFeeYen },
    { label: 'Other', detail: '雑費', amountYen: getAmount('other') },
  ];
}

/** Returns the figures that a filer copies for `year`. A return covers every workplace. */
export function buildTaxSummary(appData, year) {
  const scope = { period: year, workplaceId: null };
  const totals = calculateTotals(appData, scope);
  const workplaces = listWorkplaces(appData).map(({ id, name }) => ({
    name,
    totals: calculateTotals(appData, { period: year, workplaceId: id }),
  }));
  // The form asks for the tax withheld by each payer, so one that withheld nothing is listed too.
  const listByWorkplace = (totalName) =>
    workplaces
      .filter((workplace) => workplace.totals.incomeYen > 0)
      .map((workplace) => ({ label: workplace.name, amountYen: workplace.totals[totalName] }));

  const sections = [
    { title: 'Income 収入金額', items: listByWorkplace('incomeYen') },
    { title: 'Tax withheld 源泉徴収税額', items: listByWorkplace('withholdingYen') },
    {
      title: 'Expenses 必要経費',
      items: listExpenseAccounts(appData, scope, totals.salonFeeYen),
      note: 'Salons call their fee 雑費. Here it is under 支払手数料, apart from your other expenses.',
    },
    {
      title: 'Income by month 月別収入金額',
      items: listSubperiodTotals(appData, scope).map((month) => ({
        label: formatMonthName(month.period),
        amountYen: month.totals.incomeYen,
      })),
    },
  ];
  return {
    netIncome: {
      label: 'Income less expenses 差引金額',
      amountYen: totals.incomeYen - totals.salonFeeYen - totals.expensesYen,
    },
    sections: sections.map(createSection),
  };
}
