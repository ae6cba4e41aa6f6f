// `workedDays` are entries of listDays that have pay terms.
import { concatBy, groupBy, sumBy } from '../../utils/arrays';
import { getMonth } from '../dates';
import { BASIS_POINTS_PER_UNIT, toBasisPoints } from '../money';
import { calculateDayPay } from './dayRules';
import { getRecordPayTerms } from './payTerms';

function getWithholdingPct(terms) {
  return terms.withholdingOn ? terms.withholdingPct : 0;
}

/** Returns each amount of a day's income with the rate that is withheld from it. */
function listTaxableAmounts(appData, day) {
  const { guaranteeYen, allowanceYen } = calculateDayPay(day);
  return [
    { amountYen: guaranteeYen + allowanceYen, ratePct: getWithholdingPct(day.payTerms) },
    ...day.treatments.map((treatment) => ({
      amountYen: treatment.commissionYen,
      ratePct: getWithholdingPct(getRecordPayTerms(appData, treatment)),
    })),
  ];
}

/** One payment covers a daily-paid day, or else a workplace's other days of one month. */
function getPaymentKey({ date, workplaceId, payTerms }) {
  return `${payTerms.payCycle === 'daily' ? date : getMonth(date)} ${workplaceId}`;
}

/** Returns the tax withheld over `workedDays`, floored once for each payment. */
export function calculateWithholding(appData, workedDays) {
  const payments = [...groupBy(workedDays, getPaymentKey).values()];
  return sumBy(payments, (paymentDays) => {
    const amounts = concatBy(paymentDays, (day) => listTaxableAmounts(appData, day));
    const scaledYen = sumBy(
      amounts,
      ({ amountYen, ratePct }) => amountYen * toBasisPoints(ratePct),
    );
    return Math.floor(scaledYen / BASIS_POINTS_PER_UNIT);
  });
}

/** Returns the withholding rate that all of `workedDays` share, or null if there is no one rate. */
export function findCommonWithholdingPct(appData, workedDays) {
  const amounts = concatBy(workedDays, (day) => listTaxableAmounts(appData, day));
  const rates = [...new Set(amounts.map(({ ratePct }) => ratePct))];
  return rates.length === 1 ? rates[0] : null;
}
