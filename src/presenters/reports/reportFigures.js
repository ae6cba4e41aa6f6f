// The words around the counts and averages of a result of buildReport.
import { getDayOfMonth, getPeriodUnit } from '../../domain/dates';
import { MINUTES_PER_HOUR } from '../../domain/times';
import { formatShortMonth } from '../../utils/formatDate';
import { formatInteger, formatQuantity, joinCaption } from '../../utils/formatText';
import { CUSTOMER_TYPE_LABELS } from '../labels';

/** 'Sep', '1–23 Sep', '2025' or, on two lines, '2025 to 23 Oct'. */
export function formatPreviousSpan({ previousPeriod, previousLastDate }) {
  const isYear = getPeriodUnit(previousPeriod) === 'year';
  if (!previousLastDate) return isYear ? previousPeriod : formatShortMonth(previousPeriod);
  const lastDay = getDayOfMonth(previousLastDate);
  const lastDateText = `${lastDay}\u00A0${formatShortMonth(previousLastDate)}`;
  if (isYear) return `${previousPeriod}\nto ${lastDateText}`;
  return lastDay === 1 ? lastDateText : `1–${lastDateText}`;
}

/** '3.5 h', and without a decimal from 100 hours on. */
function formatHours(minutes) {
  const hours = minutes / MINUTES_PER_HOUR;
  return `${hours < 100 ? Number(hours.toFixed(1)) : formatInteger(Math.round(hours))} h`;
}

function createTreatmentsTile({ totals }) {
  return {
    label: 'Treatments',
    valueText: formatInteger(totals.treatmentCount),
    caption: formatQuantity(totals.nominationCount, 'nomination'),
  };
}

function describeRegularRatioChange(comparison) {
  const points = comparison.regularRatioChangePoints;
  const span = formatPreviousSpan(comparison);
  if (points === 0) return { caption: 'No change', spokenCaption: `no change vs ${span}` };

  const trend = points > 0 ? 'up' : 'down';
  const caption = formatQuantity(Math.abs(points), 'point');
  return { trend, caption, spokenCaption: `${trend} ${caption} vs ${span}` };
}

function createRegularsTile({ totals, regularRatioPct, comparison }) {
  const isCompared = comparison !== null && comparison.regularRatioChangePoints !== null;
  return {
    label: 'Regulars',
    term: '本指名率',
    valueText: regularRatioPct === null ? '–' : `${regularRatioPct}%`,
    caption: `${formatInteger(totals.regularCount)} of ${formatInteger(totals.treatmentCount)}`,
    ...(isCompared && describeRegularRatioChange(comparison)),
  };
}

function createHourlyPayTile({ totals, averages }) {
  const { takeHomePerShiftHourYen, shiftDayCount, shiftDurationMinutes } = averages;
  if (takeHomePerShiftHourYen !== null) {
    return {
      label: 'Per shift hour',
      amountYen: takeHomePerShiftHourYen,
      caption: joinCaption(formatQuantity(shiftDayCount, 'day'), formatHours(shiftDurationMinutes)),
    };
  }
  return {
    label: 'Per hour',
    amountYen: averages.commissionPerHourYen ?? 0,
    caption: `${formatHours(totals.treatmentMinutes)} of treatment`,
  };
}

/**
 * A tile is `{ label, term, caption, spokenCaption, trend }` with a `valueText` or an `amountYen`.
 * `term` is the trade's Japanese word, and `trend` is 'up' or 'down'.
 */
export function listReportTiles(report) {
  return [createTreatmentsTile(report), createRegularsTile(report), createHourlyPayTile(report)];
}

/** Returns `{ customerType, label, count, shareText }`, regulars first. `totals` must have a treatment. */
export function listCustomerTypeShares({ treatmentCount, nominationCount, regularCount }) {
  const counts = {
    regular: regularCount,
    nominated: nominationCount - regularCount,
    free: treatmentCount - nominationCount,
  };
  return Object.entries(counts).map(([customerType, count]) => ({
    customerType,
    label: CUSTOMER_TYPE_LABELS[customerType],
    count,
    shareText: joinCaption(formatInteger(count), `${Math.round((count * 100) / treatmentCount)}%`),
  }));
}

/** '17 days worked · ¥23,407 a day' */
export function formatDailyAverage({ workedDayCount, takeHomePerDayYen }, formatYen) {
  return joinCaption(
    `${formatQuantity(workedDayCount, 'day')} worked`,
    `${formatYen(takeHomePerDayYen)} a day`,
  );
}
