// Adds the optional kinds of record to the demo's day plans.
import { getDayOfMonth, getMonth } from '../../src/domain/dates';
import { toClockTime, toShiftMinutes } from '../../src/domain/times';
import { groupBy } from '../../src/utils/arrays';
import { DEMO_HINOKI_PROFILE, DEMO_MIDORI_PROFILE } from './demoProfiles';

const EMPTY_SHIFT = { startTime: '13:00', endTime: '19:00' };
const MINUTES_AFTER_LAST_START = 180;
const SPLIT_CARD_SALES_YEN = 10000;

const PHONE_BILL = {
  category: 'communication',
  amountYen: 8000,
  businessUsePct: 40,
  payee: 'さくらモバイル',
  memo: 'スマホ代',
};
const ROOM_CHARGE = { kind: 'salonCharge', amountYen: 3000, memo: '施設利用料' };
const ATTENDANCE_BONUS = {
  kind: 'otherIncome',
  amountYen: 5000,
  withholdingYen: 0,
  memo: '皆勤手当',
};

/** One a month, in turn. */
const OCCASIONAL_EXPENSES = [
  { category: 'training', amountYen: 8800, payee: 'からだ学院', memo: '肩こりケア講習' },
  { category: 'advertising', amountYen: 5500, payee: 'みなと写真館', memo: 'プロフィール写真' },
  { category: 'beauty', amountYen: 6600, businessUsePct: 50, memo: 'Nail care' },
  { category: 'gifts', amountYen: 2160, memo: 'Sweets for regulars' },
  { category: 'other', amountYen: 1100, memo: '' },
];

function planShiftHours({ treatments }) {
  if (treatments.length === 0) return EMPTY_SHIFT;
  const endMinutes = toShiftMinutes(treatments.at(-1).startTime) + MINUTES_AFTER_LAST_START;
  return { startTime: treatments[0].startTime, endTime: toClockTime(endMinutes) };
}

/** On even dates, a card payment covers only part of the bill. */
function splitCardPayments({ date, treatments }) {
  return treatments.map((treatment) =>
    treatment.paymentMethod === 'card' && getDayOfMonth(date) % 2 === 0
      ? { ...treatment, paymentMethod: 'split', cardSalesYen: SPLIT_CARD_SALES_YEN }
      : treatment,
  );
}

function addDailyRecords(dayPlan) {
  if (!dayPlan.isWorked || dayPlan.profile === DEMO_MIDORI_PROFILE) return dayPlan;
  return {
    ...dayPlan,
    shiftHours: planShiftHours(dayPlan),
    treatments: splitCardPayments(dayPlan),
  };
}

/** Last month's bill repeats, and this month's is left for the calendar to offer. */
function listPhoneBills(monthsAgo) {
  return monthsAgo === 0 ? [] : [{ ...PHONE_BILL, isRecurring: monthsAgo === 1 }];
}

/** The month's bills and bonus go on each workplace's first worked day. The last ones repeat. */
function addMonthlyRecords(dayPlans, monthIndex, months) {
  const monthsAgo = months.length - 1 - monthIndex;
  const isRecurring = monthsAgo === 0;
  const findFirstShift = (profile) =>
    dayPlans.find((plan) => plan.isWorked && plan.profile === profile);
  const occasionalExpense = OCCASIONAL_EXPENSES[monthIndex % OCCASIONAL_EXPENSES.length];
  return dayPlans.map((dayPlan) => {
    if (dayPlan === findFirstShift(DEMO_HINOKI_PROFILE)) {
      const expenses = [...dayPlan.expenses, ...listPhoneBills(monthsAgo), occasionalExpense];
      return { ...dayPlan, expenses, payItems: [{ ...ROOM_CHARGE, isRecurring }] };
    }
    return dayPlan === findFirstShift(DEMO_MIDORI_PROFILE)
      ? { ...dayPlan, payItems: [{ ...ATTENDANCE_BONUS, isRecurring }] }
      : dayPlan;
  });
}

export function addDemoRecords(dayPlans) {
  const dayPlansByMonth = groupBy(dayPlans.map(addDailyRecords), (plan) => getMonth(plan.date));
  return [...dayPlansByMonth.values()].flatMap(addMonthlyRecords);
}
