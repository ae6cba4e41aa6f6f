// The salon rules that apply to a day. settings.js describes their shape.
import { MAX_DAY_CUTOFF_HOUR } from '../../domain/document/limits';
import {
  calculateExampleAllowance,
  calculateExampleDay,
  calculateExampleRoundedPay,
} from '../../domain/reports/payExample';
import { MINUTES_PER_HOUR, toClockTime } from '../../domain/times';
import { createRange } from '../../utils/arrays';

const EXAMPLE_TREATMENT_COUNT = 3;
const EXAMPLE_DAY_COUNT = 20;
const EXAMPLE_SHIFT = { startTime: '18:00', endTime: '02:00' };
const EXAMPLE_DUE_YEN = 21755;

function formatAmountPer(amountYen, unitText, formatYen) {
  return amountYen > 0 ? `${formatYen(amountYen)} ${unitText}` : null;
}

const salonFee = {
  label: 'Salon fee',
  icon: 'remove-circle-outline',
  summary: '雑費: for the room, towels and oil',
  description: 'The salon takes it on each day with customers. The parts add up.',
  fields: [
    { name: 'salonFeePerDayYen', kind: 'yen', label: 'Each day' },
    { name: 'salonFeePerTreatmentYen', kind: 'yen', label: 'Each treatment' },
    { name: 'salonFeePct', kind: 'percent', label: 'Share of your commission' },
    {
      name: 'salonFeeDailyCapYen',
      kind: 'optionalYen',
      label: 'At most a day',
      placeholder: 'No limit',
      getError: ({ salonFeeDailyCapYen }) =>
        salonFeeDailyCapYen === 0 && 'A limit of 0 cancels the fee. Leave it empty for no limit.',
    },
  ],
  formatValue({ terms, formatYen }) {
    const parts = [
      formatAmountPer(terms.salonFeePerDayYen, 'a day', formatYen),
      formatAmountPer(terms.salonFeePerTreatmentYen, 'a treatment', formatYen),
      terms.salonFeePct > 0 && `${terms.salonFeePct}% of commission`,
    ].filter(Boolean);
    if (parts.length === 0) return null;
    const capYen = terms.salonFeeDailyCapYen;
    return parts.join(' + ') + (capYen === null ? '' : `, up to ${formatYen(capYen)} a day`);
  },
  formatExample({ terms, course, formatYen }) {
    const treatmentCount = EXAMPLE_TREATMENT_COUNT;
    const { salonFeeYen } = calculateExampleDay(course, terms, { treatmentCount });
    return `A day with ${treatmentCount} × ${course.name} costs you ${formatYen(salonFeeYen)}.`;
  },
};

const dailyGuarantee = {
  label: 'Minimum guarantee',
  icon: 'shield-checkmark-outline',
  summary: '最低保証: the least that a day pays',
  description: 'On a slow day, the salon tops your commission up to this amount.',
  fields: [{ name: 'dailyGuaranteeYen', kind: 'yen', label: 'Guarantee a day' }],
  formatValue: ({ terms, formatYen }) =>
    formatAmountPer(terms.dailyGuaranteeYen, 'a day', formatYen),
  formatExample({ terms, course, formatYen }) {
    const { commissionYen, guaranteeYen } = calculateExampleDay(course, terms);
    return `A day with ${formatYen(commissionYen)} of commission is topped up by ${formatYen(guaranteeYen)}.`;
  },
};

const hourlyGuarantee = {
  label: 'Hourly guarantee',
  icon: 'hourglass-outline',
  summary: '時給保証: the least that an hour pays',
  description:
    'It counts on each day that has shift hours. With a minimum guarantee too, the larger one applies.',
  fields: [{ name: 'hourlyGuaranteeYen', kind: 'yen', label: 'Guarantee an hour' }],
  formatValue: ({ terms, formatYen }) =>
    formatAmountPer(terms.hourlyGuaranteeYen, 'an hour', formatYen),
  formatExample({ terms, course, formatYen }) {
    if (terms.hourlyGuaranteeYen === 0) return 'Set an amount to see what a shift pays.';
    const attendance = EXAMPLE_SHIFT;
    const { commissionYen, guaranteeYen } = calculateExampleDay(course, terms, { attendance });
    return `A shift from ${attendance.startTime} to ${attendance.endTime} with ${formatYen(commissionYen)} of commission is topped up by ${formatYen(guaranteeYen)}.`;
  },
};

const allowance = {
  label: 'Transport allowance',
  icon: 'train-outline',
  summary: '交通費: towards your fare',
  description: 'The salon adds it for each day that you work.',
  fields: [{ name: 'dailyAllowanceYen', kind: 'yen', label: 'Allowance a day' }],
  formatValue: ({ terms, formatYen }) =>
    formatAmountPer(terms.dailyAllowanceYen, 'a day', formatYen),
  formatExample: ({ terms, formatYen }) =>
    `${EXAMPLE_DAY_COUNT} days of work add ${formatYen(calculateExampleAllowance(terms, EXAMPLE_DAY_COUNT))}.`,
};

const ROUNDING_MODE_LABELS = { down: 'Down', nearest: 'Nearest', up: 'Up' };

const rounding = {
  label: 'Rounding of daily pay',
  icon: 'cash-outline',
  summary: '端数処理: no small change',
  description: 'What is due for a day is rounded last. It applies while your Payday is Daily.',
  fields: [
    {
      name: 'roundingUnitYen',
      kind: 'choice',
      label: 'Round to',
      columnCount: 2,
      choices: [
        { value: 1, title: 'No rounding', caption: '1円単位' },
        { value: 10, title: 'Tens', caption: '10円単位' },
        { value: 100, title: 'Hundreds', caption: '100円単位' },
        { value: 1000, title: 'Thousands', caption: '1000円単位' },
      ],
    },
    {
      name: 'roundingMode',
      kind: 'choice',
      label: 'Which way',
      choices: [
        { value: 'down', title: ROUNDING_MODE_LABELS.down, caption: '切り捨て' },
        { value: 'nearest', title: ROUNDING_MODE_LABELS.nearest, caption: '四捨五入' },
        { value: 'up', title: ROUNDING_MODE_LABELS.up, caption: '切り上げ' },
      ],
    },
  ],
  formatValue: ({ terms, formatYen }) =>
    terms.roundingUnitYen > 1
      ? `${ROUNDING_MODE_LABELS[terms.roundingMode]}, in units of ${formatYen(terms.roundingUnitYen)}`
      : null,
  formatExample({ terms, formatYen }) {
    const paidYen = calculateExampleRoundedPay(terms, EXAMPLE_DUE_YEN);
    const subject = terms.payCycle === 'daily' ? 'A day' : 'Once your Payday is Daily, a day';
    return `${subject} that comes to ${formatYen(EXAMPLE_DUE_YEN)} is paid as ${formatYen(paidYen)}.`;
  },
};

function formatCutoffHour(hour) {
  return hour === 0 ? 'Midnight' : toClockTime(hour * MINUTES_PER_HOUR);
}

const dayCutoff = {
  label: 'Shifts past midnight',
  icon: 'moon-outline',
  summary: '営業日: when your day ends',
  description: 'Until this time, “today” is still the day that your shift began.',
  fields: [
    {
      name: 'dayCutoffHour',
      kind: 'choice',
      label: 'The day ends at',
      columnCount: 2,
      choices: createRange(0, MAX_DAY_CUTOFF_HOUR + 1).map((value) => ({
        value,
        title: formatCutoffHour(value),
      })),
    },
  ],
  formatValue: ({ terms }) =>
    terms.dayCutoffHour ? `The day ends at ${formatCutoffHour(terms.dayCutoffHour)}` : null,
  formatExample: ({ terms }) =>
    `A treatment logged at 00:30 on Saturday goes on ${terms.dayCutoffHour ? 'Friday' : 'Saturday'}.`,
};

export const DAY_RULES = {
  salonFee,
  dailyGuarantee,
  hourlyGuarantee,
  allowance,
  rounding,
  dayCutoff,
};
