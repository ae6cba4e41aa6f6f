// A day plan is what the therapist did on one date, before it has ids or amounts of pay:
// `{ date, profile, isWorked, treatments, expenses }`, and optionally `shiftHours` and `payItems`.
// Menu items are referred to by name.
import { getBusinessDate, offsetPeriod } from '../../src/domain/dates';
import { CUSTOMER_TYPES } from '../../src/domain/document/enums';
import { TEMPLATES } from '../../src/domain/edits/templates';
import { toClockTime, toShiftMinutes } from '../../src/domain/times';
import { createRange } from '../../src/utils/arrays';
import { HINOKI_PROFILE } from './salonProfiles';

const MAX_SHIFT_MINUTES = 600;
const NOTE_PROBABILITY = 0.15;
const SHIFT_EXPENSE_PROBABILITY = 0.35;

const NOTES = [
  '肩こり、強め希望',
  '腰を重点的に',
  '次回は120分の予定',
  'Unscented oil next time',
  'Arrived 10 minutes late',
];

const EXPENSES = [
  { category: 'transport', amountYen: 640, memo: '電車代' },
  { category: 'transport', amountYen: 880, memo: 'Train and bus' },
  { category: 'transport', amountYen: 2300, memo: 'Taxi home' },
  { category: 'supplies', amountYen: 2480, memo: 'Massage oil, 500 ml' },
  { category: 'supplies', amountYen: 1320, memo: 'タオル' },
  { category: 'supplies', amountYen: 550, memo: 'Hand cream' },
  { category: 'clothing', amountYen: 4200, memo: '施術着' },
  { category: 'other', amountYen: 1650, memo: '名刺の印刷' },
];

/** Returns the date that the calendar marks as today at the active workplace. */
export function getSampleToday(now) {
  return getBusinessDate(now, TEMPLATES[HINOKI_PROFILE.template]);
}

/** Returns the `dayCount` dates before `date`, oldest first. */
export function listPrecedingDates(date, dayCount) {
  return createRange(-dayCount, dayCount).map((offset) => offsetPeriod(date, offset));
}

function planTreatment(random, profile) {
  const { courses, options } = TEMPLATES[profile.template];
  const course = courses[random.pickIndex(profile.courseWeights)];
  const treatment = {
    courseName: course.name,
    optionNames: options
      .filter(() => random.getBoolean(profile.optionProbability))
      .map((option) => option.name),
    customerType: CUSTOMER_TYPES[random.pickIndex(profile.customerTypeWeights)],
    extensionMinutes: random.getBoolean(profile.extensionProbability) ? 30 : 0,
    discountYen: random.getBoolean(profile.discountProbability) ? random.pickItem([1000, 2000]) : 0,
    adjustmentYen: random.getBoolean(profile.adjustmentProbability)
      ? random.pickItem([1000, 2000, -1000])
      : 0,
    paymentMethod: random.getBoolean(profile.cardProbability) ? 'card' : 'cash',
    note: random.getBoolean(NOTE_PROBABILITY) ? random.pickItem(NOTES) : '',
  };
  return { treatment, durationMinutes: course.minutes + treatment.extensionMinutes };
}

/** Plans a worked day. With a `treatmentCount` of 0 it becomes an attendance. */
export function planShift(
  random,
  {
    date,
    profile,
    treatmentCount,
    startTime = random.pickItem(profile.shiftStartTimes),
    hasExpense = random.getBoolean(SHIFT_EXPENSE_PROBABILITY),
  },
) {
  // On a dense day treatments overlap, so that every start time stays within the business date.
  const maxIntervalMinutes = Math.floor(MAX_SHIFT_MINUTES / treatmentCount);
  const treatments = [];
  let shiftMinutes = toShiftMinutes(startTime, TEMPLATES[profile.template]);
  while (treatments.length < treatmentCount) {
    const { treatment, durationMinutes } = planTreatment(random, profile);
    treatments.push({ ...treatment, startTime: toClockTime(shiftMinutes) });
    const intervalMinutes = durationMinutes + random.pickItem(profile.breakMinutes);
    shiftMinutes += Math.min(intervalMinutes, maxIntervalMinutes);
  }
  const expenses = hasExpense ? [random.pickItem(EXPENSES)] : [];
  return { date, profile, isWorked: true, treatments, expenses };
}

/** Plans a day off with one purchase. */
export function planExpenseDay(random, { date, profile }) {
  const purchases = EXPENSES.filter((expense) => expense.category !== 'transport');
  return { date, profile, isWorked: false, treatments: [], expenses: [random.pickItem(purchases)] };
}
