// What the customer pays. `terms` is a PayTerms record with its rule defaults applied.
import { sumBy } from '../../utils/arrays';
import { prorateAmount } from '../money';

const NO_FEE = { feeYen: 0, sharePct: 0 };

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
  const { extensionPriceYen, extensionUnitMinutes } = terms;
  return prorateAmount(extensionPriceYen, treatment.extensionMinutes, extensionUnitMinutes);
}

export function calculateSales(treatment, terms) {
  return (
    treatment.coursePriceSnap +
    calculateExtensionSales(treatment, terms) +
    sumBy(treatment.optionSnap, (option) => option.priceYen) +
    getNominationFee(treatment.customerType, terms).feeYen -
    (treatment.discountYen ?? 0)
  );
}
