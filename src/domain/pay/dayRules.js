// Salon rules that apply once to a worked day, by the terms of its date. `day` is an entry of listDays.
import { sumBy } from '../../utils/arrays';
import { applyRate, prorateAmount } from '../money';
import { countMinutesBetween, MINUTES_PER_HOUR } from '../times';

const ROUNDING_FUNCTIONS = { down: Math.floor, nearest: Math.round, up: Math.ceil };

/** Returns 0 for a day without shift hours. */
export function getShiftDurationMinutes({ attendance }) {
  return attendance?.startTime ? countMinutesBetween(attendance.startTime, attendance.endTime) : 0;
}

function calculateGuarantee(day, commissionYen) {
  const { dailyGuaranteeYen, hourlyGuaranteeYen } = day.payTerms;
  const shiftGuaranteeYen = prorateAmount(
    hourlyGuaranteeYen,
    getShiftDurationMinutes(day),
    MINUTES_PER_HOUR,
  );
  return Math.max(0, Math.max(dailyGuaranteeYen, shiftGuaranteeYen) - commissionYen);
}

function calculateAllowance({ payTerms }) {
  return payTerms.dailyAllowanceYen;
}

function calculateSalonFee({ payTerms, treatments }, commissionYen) {
  if (treatments.length === 0) return 0;
  const uncappedFeeYen =
    payTerms.salonFeePerDayYen +
    payTerms.salonFeePerTreatmentYen * treatments.length +
    applyRate(commissionYen, payTerms.salonFeePct);
  return Math.min(payTerms.salonFeeDailyCapYen ?? Infinity, uncappedFeeYen);
}

/** Each key is a total that is part of income, has tax withheld and gets its own line. */
const DAY_INCOME_RULES = { guaranteeYen: calculateGuarantee, allowanceYen: calculateAllowance };

export const DAY_INCOME_NAMES = Object.keys(DAY_INCOME_RULES);

/** Returns true when a worked day with no treatment and no shift hours earns something. */
export function isPaidWithoutHours(payTerms) {
  const day = { payTerms, treatments: [] };
  return Object.values(DAY_INCOME_RULES).some((calculateIncome) => calculateIncome(day, 0) > 0);
}

/** Returns true when a worked day with no treatment can still earn something. */
export function isAttendancePaid(payTerms) {
  return isPaidWithoutHours(payTerms) || payTerms.hourlyGuaranteeYen > 0;
}

/** Returns the day's commissionYen, its salonFeeYen and each of DAY_INCOME_NAMES. */
export function calculateDayPay(day) {
  const commissionYen = sumBy(day.treatments, (treatment) => treatment.commissionYen);
  const dayPay = { commissionYen, salonFeeYen: calculateSalonFee(day, commissionYen) };
  DAY_INCOME_NAMES.forEach((name) => {
    dayPay[name] = DAY_INCOME_RULES[name](day, commissionYen);
  });
  return dayPay;
}

/** Returns what rounding adds to `dueYen`, the amount due for a daily-paid day. It may be negative. */
export function calculateRounding({ roundingUnitYen, roundingMode }, dueYen) {
  if (dueYen <= 0) return 0;
  return ROUNDING_FUNCTIONS[roundingMode](dueYen / roundingUnitYen) * roundingUnitYen - dueYen;
}
