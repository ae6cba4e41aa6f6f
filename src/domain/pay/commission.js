import { sumBy } from '../../utils/arrays';
import { addRates, applyRate, prorateAmount } from '../money';
import { MINUTES_PER_HOUR } from '../times';
import { calculateBonuses } from './bonusRules';
import { applyRuleDefaults } from './payTerms';
import { applyRateBase, calculateExtensionSales, calculateSales, getNominationFee } from './sales';
import { findReachedTier, getTierBonus } from './tiers';

const MAX_RATE_PCT = 100;

/** The pay field that holds the base rate of each customer type. */
export const RATE_FIELD_NAMES = {
  free: 'rateFreePct',
  nominated: 'rateNominatedPct',
  regular: 'rateRegularPct',
};

export function getTreatmentMinutes(treatment) {
  return treatment.courseMinutesSnap + treatment.extensionMinutes;
}

/** Returns the therapist's `ratePct` of a course, extension or option price. */
function calculateShare(priceYen, ratePct, terms) {
  return applyRate(applyRateBase(priceYen, terms), ratePct);
}

function calculateAppliedRate(treatment, terms, tierBonusPct) {
  if (terms.payMethod === 'hourly') return 0;
  const baseRatePct = terms[RATE_FIELD_NAMES[treatment.customerType]];
  return Math.min(MAX_RATE_PCT, addRates(baseRatePct, tierBonusPct));
}

/** Returns the course's fixed pay for this customer type, or null when none applies. */
function getFixedPay(treatment, terms) {
  if (terms.payMethod === 'hourly') return null;
  return treatment.courseFixedPaySnap?.[treatment.customerType] ?? null;
}

function calculateCoursePay(treatment, terms, { appliedRatePct, tierBonusPct }) {
  if (terms.payMethod === 'hourly') {
    return prorateAmount(terms.hourlyRateYen, getTreatmentMinutes(treatment), MINUTES_PER_HOUR);
  }
  const fixedPayYen = getFixedPay(treatment, terms);
  if (fixedPayYen !== null) {
    return fixedPayYen + calculateShare(treatment.coursePriceSnap, tierBonusPct, terms);
  }
  return calculateShare(treatment.coursePriceSnap, appliedRatePct, terms);
}

function calculateExtensionPay(treatment, terms, appliedRatePct) {
  // Hourly course pay already covers the extension's minutes.
  if (terms.payMethod === 'hourly') return 0;
  const { extensionFixedPayYen, extensionUnitMinutes } = terms;
  if (extensionFixedPayYen !== null) {
    return prorateAmount(extensionFixedPayYen, treatment.extensionMinutes, extensionUnitMinutes);
  }
  return calculateShare(calculateExtensionSales(treatment, terms), appliedRatePct, terms);
}

export function calculateOptionPay(option, terms) {
  return calculateShare(option.priceYen, option.sharePct, terms);
}

function calculateNominationPay(treatment, terms) {
  const { feeYen, sharePct } = getNominationFee(treatment.customerType, terms);
  return applyRate(feeYen, sharePct);
}

/** Returns the part of the customer's discount that comes out of the therapist's pay. */
function calculateDiscountShare({ coursePriceSnap, discountYen = 0 }, terms, appliedRatePct) {
  switch (terms.discountPolicy) {
    case 'beforeRate':
      return (
        calculateShare(coursePriceSnap, appliedRatePct, terms) -
        calculateShare(coursePriceSnap - discountYen, appliedRatePct, terms)
      );
    case 'salon':
      return 0;
    case 'split':
      return Math.floor(discountYen / 2);
    case 'therapist':
      return discountYen;
    default:
      throw new RangeError(`discountPolicy is unknown, received ${terms.discountPolicy}`);
  }
}

/**
 * Returns a treatment's commission and its parts, each floored on its own. `tierMeasure` is the
 * month's count or sales on the `tierBasis` of `payTerms`, this treatment included.
 */
export function calculateCommission(treatment, payTerms, tierMeasure) {
  const terms = applyRuleDefaults(payTerms);
  const tierBonus = getTierBonus(findReachedTier(terms.tiers, tierMeasure), terms);
  const tierBonusPct = tierBonus.bonusPct;
  const appliedRatePct = calculateAppliedRate(treatment, terms, tierBonusPct);

  const coursePayYen = calculateCoursePay(treatment, terms, { appliedRatePct, tierBonusPct });
  const extensionPayYen = calculateExtensionPay(treatment, terms, appliedRatePct);
  const optionPayYen = sumBy(treatment.optionSnap, (option) => calculateOptionPay(option, terms));
  const nominationPayYen = calculateNominationPay(treatment, terms);
  const bonuses = calculateBonuses({ treatment, terms, tierBonus });
  const discountShareYen = calculateDiscountShare(treatment, terms, appliedRatePct);
  const adjustmentYen = treatment.adjustmentYen ?? 0;
  const unclampedCommissionYen =
    coursePayYen +
    extensionPayYen +
    optionPayYen +
    nominationPayYen +
    sumBy(bonuses, (bonus) => bonus.amountYen) -
    discountShareYen +
    adjustmentYen;

  return {
    appliedRatePct,
    tierBonusPct,
    fixedPayYen: getFixedPay(treatment, terms),
    coursePayYen,
    extensionPayYen,
    optionPayYen,
    nominationPayYen,
    bonuses,
    discountShareYen,
    adjustmentYen,
    unclampedCommissionYen,
    commissionYen: Math.max(0, unclampedCommissionYen),
    salesYen: calculateSales(treatment, terms),
  };
}
