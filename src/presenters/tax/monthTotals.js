import { joinCaption } from '../../utils/formatText';

/** Words the `logged` totals of a result of listMonthTotals. Returns null without income. */
export function describeLoggedAmounts({ incomeYen, withholdingYen }, formatYen) {
  if (incomeYen === 0) return null;
  return joinCaption(
    `You logged ${formatYen(incomeYen)} of it`,
    withholdingYen > 0 && `${formatYen(withholdingYen)} withheld`,
  );
}
