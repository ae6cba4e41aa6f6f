// The settings of the Pay tab. settings.js describes their shape.
import { RATE_FIELD_NAMES } from '../../domain/pay/commission';
import { differsByCustomerType, getPayScheme } from '../../domain/pay/payScheme';
import { getCourseFixedPay } from '../../domain/pay/payTerms';
import { CUSTOMER_TYPE_LABELS, PAY_SCHEME_LABELS } from '../labels';
import { formatTiers } from './tierText';

export const PAY_CYCLE_LABELS = { daily: 'Daily', monthly: 'Monthly' };

function isSalesShare(terms) {
  return terms.payMethod === 'salesShare';
}

export const PAY_SCHEME_SETTING = {
  label: 'How you are paid',
  formatValue: ({ terms, courses, formatYen }) =>
    isSalesShare(terms)
      ? PAY_SCHEME_LABELS[getPayScheme(terms, courses)]
      : `${formatYen(terms.hourlyRateYen)} an hour`,
};

export const RATE_SETTINGS = Object.entries(RATE_FIELD_NAMES).map(([customerType, fieldName]) => ({
  label: `${CUSTOMER_TYPE_LABELS[customerType]} rate`,
  isUsed: isSalesShare,
  formatValue: ({ terms }) => `${terms[fieldName]}%`,
}));

export function createFixedPaySetting(course) {
  return {
    label: course.name,
    offText: 'Your rate',
    isUsed: isSalesShare,
    formatValue({ terms, formatYen }) {
      const fixedPayYen = getCourseFixedPay(terms, course);
      if (!fixedPayYen) return null;
      if (!differsByCustomerType(fixedPayYen)) return formatYen(fixedPayYen.free);
      return Object.entries(CUSTOMER_TYPE_LABELS)
        .map(([customerType, label]) => `${label} ${formatYen(fixedPayYen[customerType])}`)
        .join('\n');
    },
  };
}

export const BASIC_SETTINGS = {
  payday: { label: 'Payday', formatValue: ({ terms }) => PAY_CYCLE_LABELS[terms.payCycle] },
  nominationFee: {
    label: 'Nomination fee',
    formatValue: ({ terms, formatYen }) => formatYen(terms.nominationFeeYen),
  },
  nominationFeeShare: {
    label: 'Your share of the nomination fee',
    formatValue: ({ terms }) => `${terms.nominationFeeSharePct}%`,
  },
  regularFee: {
    label: 'Regular fee',
    offText: 'As a nomination',
    formatValue: ({ terms, formatYen }) =>
      terms.regularFeeYen === null ? null : formatYen(terms.regularFeeYen),
  },
  regularFeeShare: {
    label: 'Your share of the regular fee',
    offText: 'As a nomination',
    formatValue: ({ terms }) =>
      terms.regularFeeSharePct === null ? null : `${terms.regularFeeSharePct}%`,
  },
  tiers: { label: 'Steps', formatValue: formatTiers },
  withholding: {
    label: 'Tax withheld at source',
    formatValue: ({ terms }) => (terms.withholdingOn ? `${terms.withholdingPct}%` : null),
  },
};
