import { getMonth, getWeekdayIndex, offsetPeriod } from '../../src/domain/dates';
import { saveGoal } from '../../src/domain/edits/goals';
import { isNomination } from '../../src/domain/pay/tiers';
import { calculateTotals } from '../../src/domain/pay/totals';
import { createRandom } from './createRandom';
import { getSampleToday, listPrecedingDates, planExpenseDay, planShift } from './dayPlans';
import {
  DEMO_HINOKI_PROFILE,
  DEMO_KAORI_PROFILE,
  DEMO_MIDORI_PROFILE,
  DEMO_PROFILES,
} from './demoProfiles';
import { addDemoRecords } from './demoRecords';
import { generateAppData } from './generateAppData';

const SEED = 25;
const HISTORY_DAY_COUNT = 730;
const EXPENSE_DAY_PROBABILITY = 0.12;

const GOAL_ROUNDING_YEN = 50000;

const TIER_BONUSES_PCT = [3, 5, 8];
const TIER_SPACING = 10;
const TIER_ROUNDING = 5;

// The index of a weight is the day's number of treatments.
const HINOKI_SHIFT = { profile: DEMO_HINOKI_PROFILE, probability: 0.92, weights: [1, 2, 7, 10, 5] };
const MIDORI_SHIFT = { profile: DEMO_MIDORI_PROFILE, probability: 0.75, weights: [0, 0, 1, 3, 4] };
const KAORI_SHIFT = { profile: DEMO_KAORI_PROFILE, probability: 0.4, weights: [0, 1, 2, 4, 2] };

/** From Sunday to Saturday. */
const WEEKLY_SCHEDULE = [
  KAORI_SHIFT,
  MIDORI_SHIFT,
  HINOKI_SHIFT,
  HINOKI_SHIFT,
  MIDORI_SHIFT,
  HINOKI_SHIFT,
  HINOKI_SHIFT,
];

/** Returns null for a date with no record. */
function planPastDay(random, date) {
  const shift = WEEKLY_SCHEDULE[getWeekdayIndex(date)];
  if (shift && random.getBoolean(shift.probability)) {
    const treatmentCount = random.pickIndex(shift.weights);
    return planShift(random, { date, profile: shift.profile, treatmentCount });
  }
  return random.getBoolean(EXPENSE_DAY_PROBABILITY)
    ? planExpenseDay(random, { date, profile: DEMO_HINOKI_PROFILE })
    : null;
}

/** Returns tiers with round minimums, one of which `month` is at most TIER_ROUNDING short of. */
function createTiers(dayPlans, month) {
  const nominationCount = dayPlans
    .filter(({ date, profile }) => profile === DEMO_HINOKI_PROFILE && getMonth(date) === month)
    .flatMap((dayPlan) => dayPlan.treatments)
    .filter(isNomination).length;
  const nextMinimum = (Math.floor(nominationCount / TIER_ROUNDING) + 1) * TIER_ROUNDING;
  return [nextMinimum - TIER_SPACING, nextMinimum, nextMinimum + TIER_SPACING]
    .filter((minimum) => minimum > 0)
    .map((minimum, index) => ({
      minMonthlyNominations: minimum,
      bonusPct: TIER_BONUSES_PCT[index],
    }));
}

/** Sets a goal, from the month before `month`, of that month's take-home rounded up. */
function addGoal(appData, month, random) {
  const startMonth = offsetPeriod(month, -1);
  const totals = calculateTotals(appData, { period: startMonth, workplaceId: null });
  const takeHomeYen = Math.ceil(totals.takeHomeYen / GOAL_ROUNDING_YEN) * GOAL_ROUNDING_YEN;
  return saveGoal(appData, { startMonth, takeHomeYen }, { createId: random.createId });
}

/** Returns two years of records at three workplaces, ending on the business date of `now`. */
export function createDemoAppData(now) {
  const random = createRandom(SEED);
  const today = getSampleToday(now);
  const dayPlans = [
    ...listPrecedingDates(today, HISTORY_DAY_COUNT).map((date) => planPastDay(random, date)),
    planShift(random, {
      date: today,
      profile: DEMO_HINOKI_PROFILE,
      treatmentCount: 3,
      startTime: '13:00',
      hasExpense: true,
    }),
  ].filter(Boolean);
  const appData = generateAppData({
    profiles: DEMO_PROFILES,
    dayPlans: addDemoRecords(dayPlans),
    tiers: createTiers(dayPlans, getMonth(today)),
    now,
    random,
  });
  return addGoal(appData, getMonth(today), random);
}
