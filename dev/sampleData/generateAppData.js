import dayjs from 'dayjs';

import { getDayOfMonth, getFirstDate, getMonth, getYear } from '../../src/domain/dates';
import { saveAttendance } from '../../src/domain/edits/attendances';
import { saveExpense } from '../../src/domain/edits/expenses';
import { savePayItem } from '../../src/domain/edits/payItems';
import { findPayout, savePayout } from '../../src/domain/edits/payouts';
import { calculatePayPeriodTotals, calculateTotals } from '../../src/domain/pay/totals';
import { findById, groupBy } from '../../src/utils/arrays';
import { getSampleToday } from './dayPlans';
import { addMonthTreatments } from './sampleTreatments';
import { applyYearlyRates, createSampleWorkplaces, getWorkplaceId } from './sampleWorkplaces';

const SHORT_PAYOUT_DAY_OF_MONTH = 14;
const SHORTFALLS_YEN = [500, 1000, 2000];
const DAYS_SINCE_BACKUP = 12;

/** Checks the payout that covers a worked day, unless its day or month is still in progress. */
function addPayout(appData, { date, workplaceId }, context) {
  const { random, today } = context;
  const isPaidDaily = findById(appData.workplaces, workplaceId).payCycle === 'daily';
  const scope = { period: isPaidDaily ? date : getMonth(date), workplaceId };
  if (today.startsWith(scope.period) || findPayout(appData, scope)) return appData;

  const calculateDue = isPaidDaily ? calculateTotals : calculatePayPeriodTotals;
  const expectedYen = calculateDue(appData, scope).expectedPayoutYen;
  const isShort = getDayOfMonth(date) === SHORT_PAYOUT_DAY_OF_MONTH;
  const receivedYen = expectedYen - (isShort ? random.pickItem(SHORTFALLS_YEN) : 0);
  return savePayout(appData, { ...scope, receivedYen }, context);
}

/** Adds a day's other records. Its month's treatments must already be in `appData`. */
function addDayRecords(appData, dayPlan, context) {
  const { date, workplaceId } = dayPlan;
  let nextAppData = appData;
  for (const expense of dayPlan.expenses) {
    nextAppData = saveExpense(nextAppData, { workplaceId, date, ...expense }, context);
  }
  for (const payItem of dayPlan.payItems ?? []) {
    nextAppData = savePayItem(nextAppData, { workplaceId, date, ...payItem }, context);
  }
  if (!dayPlan.isWorked) return nextAppData;
  if (dayPlan.shiftHours || dayPlan.treatments.length === 0) {
    nextAppData = saveAttendance(
      nextAppData,
      { workplaceId, date, ...dayPlan.shiftHours },
      context,
    );
  }
  return addPayout(nextAppData, dayPlan, context);
}

function addMonthRecords(appData, { month, dayPlans }, context) {
  const yearsAgo = Number(getYear(context.today)) - Number(getYear(month));
  let nextAppData = applyYearlyRates(
    appData,
    { profiles: context.profiles, yearsAgo, today: getFirstDate(month) },
    context,
  );
  nextAppData = addMonthTreatments(nextAppData, { month, dayPlans }, context);
  for (const dayPlan of dayPlans) {
    nextAppData = addDayRecords(nextAppData, dayPlan, context);
  }
  return nextAppData;
}

/** Returns the document that logging `dayPlans`, which are in date order, would have produced. */
export function generateAppData({ profiles, dayPlans, tiers, now, random }) {
  const context = { now, createId: random.createId, random, profiles, today: getSampleToday(now) };
  const firstRunAt = dayjs(dayPlans[0].date).toDate();
  let appData = createSampleWorkplaces({ profiles, tiers }, { ...context, now: firstRunAt });

  const dayPlansByMonth = groupBy(
    dayPlans.map((plan) => ({ ...plan, workplaceId: getWorkplaceId(appData, plan.profile) })),
    (plan) => getMonth(plan.date),
  );
  for (const [month, monthDayPlans] of dayPlansByMonth) {
    appData = addMonthRecords(appData, { month, dayPlans: monthDayPlans }, context);
  }

  const lastBackupAt = dayjs(now).subtract(DAYS_SINCE_BACKUP, 'day').toISOString();
  return { ...appData, meta: { ...appData.meta, lastBackupAt } };
}
