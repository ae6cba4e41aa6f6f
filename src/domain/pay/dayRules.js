// Salon rules that apply once to a worked day. `terms` is that day's PayTerms record with its rule
// defaults applied.
import { sumBy } from '../../utils/arrays';
import { applyRate } from '../money';

function calculateGuarantee(terms, commissionYen) {
  return Math.max(0, terms.dailyGuaranteeYen - commissionYen);
}

function calculateSalonFee(terms, { commissionYen, treatmentCount }) {
  if (treatmentCount === 0) return 0;
  const uncappedFeeYen =
    terms.salonFeePerDayYen +
    terms.salonFeePerTreatmentYen * treatmentCount +
    applyRate(commissionYen, terms.salonFeePct);
  return Math.min(terms.salonFeeDailyCapYen ?? Infinity, uncappedFeeYen);
}

/** Returns true when a worked day with no treatment still earns something. */
export function isAttendancePaid(terms) {
  return terms.dailyGuaranteeYen > 0 || terms.dailyAllowanceYen > 0;
}

/** Returns what the salon adds and deducts, before tax, for a worked entry of listDays. */
export function calculateDayPay({ treatments, payTerms }) {
  const commissionYen = sumBy(treatments, (treatment) => treatment.commissionYen);
  return {
    commissionYen,
    guaranteeYen: calculateGuarantee(payTerms, commissionYen),
    allowanceYen: payTerms.dailyAllowanceYen,
    salonFeeYen: calculateSalonFee(payTerms, { commissionYen, treatmentCount: treatments.length }),
  };
}
