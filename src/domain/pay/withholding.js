import { concatBy } from '../../utils/arrays';
import { applyRate, BASIS_POINTS_PER_UNIT, toBasisPoints } from '../money';
import { isWorkedDay } from './days';
import { getRecordPayTerms } from './payTerms';
import { getPayTermsForDate } from './payTermsHistory';

function getWithholdingPct(terms) {
  return terms.withholdingOn ? terms.withholdingPct : 0;
}

/** Returns the tax on `amountYen` in ten-thousandths of a yen, so that sums of it stay exact. */
export function calculateScaledWithholding(amountYen, terms) {
  return amountYen * toBasisPoints(getWithholdingPct(terms));
}

/** Converts one payment's sum of calculateScaledWithholding to yen. */
export function floorScaledWithholding(scaledWithholding) {
  return Math.floor(scaledWithholding / BASIS_POINTS_PER_UNIT);
}

/** Returns the tax that the terms of `date` would withhold from other pay of `amountYen`. */
export function suggestWithholding(appData, { workplaceId, date, amountYen }) {
  return applyRate(
    amountYen,
    getWithholdingPct(getPayTermsForDate(appData, { workplaceId, date })),
  );
}

/** Returns the rate that was withheld from all the income of `days`, or null if there is no one rate. */
export function findCommonWithholdingPct(appData, days) {
  const termsList = concatBy(days.filter(isWorkedDay), (day) => [
    day.payTerms,
    ...day.treatments.map((treatment) => getRecordPayTerms(appData, treatment)),
  ]);
  const rates = [...new Set(termsList.map(getWithholdingPct))];
  if (rates.length !== 1) return null;

  const hasOtherRate = concatBy(days, (day) => day.payItems).some(
    (item) =>
      item.kind === 'otherIncome' && item.withholdingYen !== applyRate(item.amountYen, rates[0]),
  );
  return hasOtherRate ? null : rates[0];
}
