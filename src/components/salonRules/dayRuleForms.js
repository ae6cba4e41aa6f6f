// The forms of the rules that apply to a day. salonRuleForms.js describes their shape.
import { MAX_DAY_CUTOFF_HOUR } from '../../domain/document/limits';
import { calculateExampleAllowance, calculateExampleDay } from '../../domain/reports/payExample';
import { MINUTES_PER_HOUR, toClockTime } from '../../domain/times';
import { createRange } from '../../utils/arrays';
import { createChoiceField, createNumberField } from './ruleFields';

const EXAMPLE_TREATMENT_COUNT = 3;
const EXAMPLE_DAY_COUNT = 20;

function formatDailyAmount(amountYen, formatYen) {
  return amountYen > 0 ? `${formatYen(amountYen)} a day` : 'Off';
}

const guarantee = {
  icon: 'shield-checkmark-outline',
  title: 'Minimum guarantee',
  description: '最低保証: on a slow day, the salon tops your commission up to this amount.',
  listFields: () => [createNumberField('dailyGuaranteeYen', 'yen', 'Guarantee a day')],
  formatValue: ({ terms, formatYen }) => formatDailyAmount(terms.dailyGuaranteeYen, formatYen),
  formatExample({ terms, course, formatYen }) {
    const { commissionYen, guaranteeYen } = calculateExampleDay(course, terms, 1);
    return `A day with ${formatYen(commissionYen)} of commission is topped up by ${formatYen(guaranteeYen)}.`;
  },
};

const allowance = {
  icon: 'train-outline',
  title: 'Transport allowance',
  description: '交通費: what the salon adds for each day that you work.',
  listFields: () => [createNumberField('dailyAllowanceYen', 'yen', 'Allowance a day')],
  formatValue: ({ terms, formatYen }) => formatDailyAmount(terms.dailyAllowanceYen, formatYen),
  formatExample: ({ terms, formatYen }) =>
    `${EXAMPLE_DAY_COUNT} days of work add ${formatYen(calculateExampleAllowance(terms, EXAMPLE_DAY_COUNT))}.`,
};

const salonFee = {
  icon: 'remove-circle-outline',
  title: 'Salon fee',
  description:
    '雑費: what the salon takes for the room, towels and oil on a day with customers. The parts add up.',
  listFields: () => [
    createNumberField('salonFeePerDayYen', 'yen', 'Each day'),
    createNumberField('salonFeePerTreatmentYen', 'yen', 'Each treatment'),
    createNumberField('salonFeePct', 'percent', 'Share of your commission'),
    createNumberField('salonFeeDailyCapYen', 'optionalYen', 'At most a day', 'No limit'),
  ],
  formatValue({ terms, formatYen }) {
    const parts = [
      terms.salonFeePerDayYen > 0 && `${formatYen(terms.salonFeePerDayYen)} a day`,
      terms.salonFeePerTreatmentYen > 0 &&
        `${formatYen(terms.salonFeePerTreatmentYen)} a treatment`,
      terms.salonFeePct > 0 && `${terms.salonFeePct}% of commission`,
    ].filter(Boolean);
    if (parts.length === 0) return 'Off';
    const capText =
      terms.salonFeeDailyCapYen === null ? '' : `, up to ${formatYen(terms.salonFeeDailyCapYen)}`;
    return parts.join(' + ') + capText;
  },
  formatExample({ terms, course, formatYen }) {
    const { salonFeeYen } = calculateExampleDay(course, terms, EXAMPLE_TREATMENT_COUNT);
    return `A day with ${EXAMPLE_TREATMENT_COUNT} × ${course.name} costs you ${formatYen(salonFeeYen)}.`;
  },
};

const PAY_CYCLE_CHOICES = [
  { value: 'monthly', title: 'Monthly', caption: '月払い: one payment for the month' },
  { value: 'daily', title: 'Daily', caption: '日払い: at the end of each shift' },
];

const payCycle = {
  icon: 'wallet-outline',
  title: 'Payday',
  description: 'This decides where you check a payout, and how withheld tax is rounded.',
  listFields: () => [createChoiceField('payCycle', 'When you are paid', PAY_CYCLE_CHOICES)],
  formatValue: ({ terms }) => PAY_CYCLE_CHOICES.find(({ value }) => value === terms.payCycle).title,
  formatExample: ({ terms }) =>
    terms.payCycle === 'daily'
      ? 'Each day shows the cash to hand to the salon, and its own payout check.'
      : 'The month report has one payout check for the whole month.',
};

function formatCutoffHour(hour) {
  return hour === 0 ? 'Midnight' : toClockTime(hour * MINUTES_PER_HOUR);
}

const CUTOFF_HOUR_CHOICES = createRange(0, MAX_DAY_CUTOFF_HOUR + 1).map((value) => ({
  value,
  title: formatCutoffHour(value),
}));

const dayCutoff = {
  icon: 'moon-outline',
  title: 'Shifts past midnight',
  description: 'Until this time, “today” is still the day that your shift began.',
  listFields: () => [createChoiceField('dayCutoffHour', 'The day ends at', CUTOFF_HOUR_CHOICES, 2)],
  formatValue: ({ terms }) =>
    terms.dayCutoffHour > 0 ? `The day ends at ${formatCutoffHour(terms.dayCutoffHour)}` : 'Off',
  formatExample: ({ terms }) =>
    `A treatment logged at 00:30 on Saturday goes on ${terms.dayCutoffHour > 0 ? 'Friday' : 'Saturday'}.`,
};

export const DAY_RULE_FORMS = { payCycle, salonFee, guarantee, allowance, dayCutoff };
