import { getTreatmentMinutes } from '../domain/pay/commission';
import { getNominationFee } from '../domain/pay/sales';
import { DISCOUNT_POLICY_LABELS } from './labels';
import { listDayRuleLines } from './ledger';

/** Returns the `{ label, detail }` that explain one part of a previewed commission. */
function describePart(part, { treatment, payTerms, commission }, formatYen) {
  const formatShare = (amountYen, sharePct) => `${formatYen(amountYen)} × ${sharePct}%`;
  const { feeYen, sharePct } = getNominationFee(treatment.customerType, payTerms);

  switch (part.kind) {
    case 'course':
      return payTerms.payMethod === 'hourly'
        ? {
            label: 'Time',
            detail: `${getTreatmentMinutes(treatment)} min at ${formatYen(payTerms.hourlyRateYen)} an hour`,
          }
        : {
            label: 'Course',
            detail: formatShare(treatment.coursePriceSnap, commission.appliedRatePct),
          };
    case 'fixedPayCourse': {
      const { fixedPayYen, tierBonusPct } = commission;
      const detail = `${formatYen(fixedPayYen)} + ${formatShare(treatment.coursePriceSnap, tierBonusPct)}`;
      return { label: 'Fixed pay', detail: tierBonusPct > 0 ? detail : undefined };
    }
    case 'extension':
      return { label: 'Extension', detail: `${treatment.extensionMinutes} min` };
    case 'option':
      return {
        label: part.option.name,
        detail: formatShare(part.option.priceYen, part.option.sharePct),
      };
    case 'nominationFee':
      return { label: 'Nomination fee', detail: formatShare(feeYen, sharePct) };
    case 'regularFee':
      return { label: 'Regular fee', detail: formatShare(feeYen, sharePct) };
    case 'tierBonus':
      return { label: 'Step bonus' };
    case 'lateNightBonus':
      return { label: 'Late-night bonus' };
    case 'discount':
      return { label: 'Discount', detail: DISCOUNT_POLICY_LABELS[payTerms.discountPolicy] };
    case 'bonus':
      return { label: 'Bonus' };
    case 'penalty':
      return { label: 'Penalty' };
    case 'correction':
      return { label: 'Correction', detail: 'Pay stops at zero' };
    default:
      throw new RangeError(`part.kind is unknown, received ${part.kind}`);
  }
}

/** Returns the ledger lines for a result of previewTreatment. */
export function listPreviewLines(preview, formatYen) {
  return [
    ...preview.parts.map((part) => ({
      ...describePart(part, preview, formatYen),
      amountYen: part.amountYen,
      role: 'compact',
    })),
    ...listDayRuleLines(preview.dayTotals).map((line) => ({
      ...line,
      detail: '(whole day)',
      role: 'compactReference',
    })),
  ];
}
