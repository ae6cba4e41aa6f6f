// What the customer pays. `terms` is a PayTerms record with its rule defaults applied.
import { sumBy } from '../../utils/arrays';
import { prorateAmount } from '../money';

const NO_FEE = { feeYen: 0, sharePct: 0 };

/** For each `rateBase`, the fraction of a price that percentages apply to. */
const RATE_BASE_FRACTIONS = {
  price: { numerator: 1, denominator: 1 },
  beforeTax: { numerator: 100, denominator: 110 },
  priceMinusTenPct: { numerator: 90, denominator: 100 },
};

/** Returns the part of `priceYen` that a percentage is taken of under `terms`. */
export function applyRateBase(priceYen, terms) {
  const { numerator, denominator } = RATE_BASE_FRACTIONS[terms.rateBase];
  return Math.floor((priceYen * numerator) / denominator);
}

export function hasRegularFee(terms) {
  return terms.regularFeeYen !== null || terms.regularFeeSharePct !== null;
}

/** Returns the nomination fee that a customer type pays, and the therapist's share of it. */
export function getNominationFee(customerType, terms) {
  if (customerType === 'free') return NO_FEE;
  if (customerType === 'nominated') {
    return { feeYen: terms.nominationFeeYen, sharePct: terms.nominationFeeSharePct };
  }
  return {
    feeYen: terms.regularFeeYen ?? terms.nominationFeeYen,
    sharePct: terms.regularFeeSharePct ?? terms.nominationFeeSharePct,
  };
}

export function calculateExtensionSales(treatment, terms) {
  if (treatment.extensionMinutes === 0) return 0;
  const { extensionPriceYen, extensionUnitMinutes } = terms;
  return prorateAmount(extensionPriceYen, treatment.extensionMinutes, extensionUnitMinutes);
}

function getOptionPrice(option) {
  return option.priceYen;
}

export function calculateSales(treatment, terms) {
  return (
    treatment.coursePriceSnap +
    calculateExtensionSales(treatment, terms) +
    sumBy(treatment.optionSnap, getOptionPrice) +
    getNominationFee(treatment.customerType, terms).feeYen -
    (treatment.discountYen ?? 0)
  );
}

export function calculateCashSales(treatment, terms) {
  if (treatment.paymentMethod === 'card') return 0;
  const cardSalesYen = treatment.paymentMethod === 'split' ? (treatment.cardSalesYen ?? 0) : 0;
  return calculateSales(treatment, terms) - cardSalesYen;
}
