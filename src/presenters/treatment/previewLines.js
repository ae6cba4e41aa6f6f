import { getTreatmentMinutes } from '../../domain/pay/commission';
import { applyRateBase, getNominationFee } from '../../domain/pay/sales';
import { joinCaption } from '../../utils/formatText';
import { BONUS_LABELS, DISCOUNT_POLICY_LABELS } from '../labels';

const SUMMARY_PART_COUNT = 2;
const RATE_BASE_SUFFIXES = {
  price: '',
  beforeTax: ' before tax',
  priceMinusTenPct: ' after 10% off',
};

/** Returns the `{ label, detail }` that explain one part of a previewed commission. */
function describePart(part, { treatment, payTerms, commission }, formatYen) {
  if (part.kind in BONUS_LABELS) return { label: BONUS_LABELS[part.kind].singular };

  const { feeYen, sharePct } = getNominationFee(treatment.customerType, payTerms);
  const feeDetail = `${formatYen(feeYen)} × ${sharePct}%`;

  function formatShare(priceYen, ratePct) {
    const baseText = formatYen(applyRateBase(priceYen, payTerms));
    return `${baseText}${RATE_BASE_SUFFIXES[payTerms.rateBase]} × ${ratePct}%`;
  }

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
      return { label: 'Nomination fee', detail: feeDetail };
    case 'regularFee':
      return { label: 'Regular fee', detail: feeDetail };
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

/** Returns the ledger lines for a result of previewTreatment. They add up to its commission. */
export function listPreviewLines(preview, formatYen) {
  return preview.parts.map((part) => ({
    ...describePart(part, preview, formatYen),
    amountYen: part.amountYen,
    role: 'compact',
  }));
}

/** 'Course ¥10,080 · Extension ¥3,780 · 2 more'. An option's name may be too long for the line. */
export function formatPreviewSummary(preview, formatYen) {
  const partTexts = preview.parts.slice(0, SUMMARY_PART_COUNT).map((part) => {
    const label = part.kind === 'option' ? 'Option' : describePart(part, preview, formatYen).label;
    return `${label} ${formatYen(part.amountYen)}`;
  });
  const remainingCount = preview.parts.length - partTexts.length;
  return joinCaption(...partTexts, remainingCount > 0 && `${remainingCount} more`);
}

/** Words the `termsDifference` of previewTreatment. */
export function describeTermsDifference(termsDifference, isUsingCurrentTerms, formatYen) {
  const { commissionYen, salesYen } = termsDifference.alternativeCommission;
  const effect = {
    commission: `pay ${formatYen(commissionYen)}`,
    sales: `charge ${formatYen(salesYen)}`,
    withholding: 'withhold tax differently',
  }[termsDifference.figureName];
  return isUsingCurrentTerms
    ? { message: `Current rates apply. The earlier ones ${effect}.`, actionLabel: 'Use earlier' }
    : { message: `Earlier rates apply. The current ones ${effect}.`, actionLabel: 'Use current' };
}
