import { getWeekdayIndex } from '../../src/domain/dates';
import { createRandom } from './createRandom';
import { getSampleToday, listPrecedingDates, planShift } from './dayPlans';
import { generateAppData } from './generateAppData';
import { HINOKI_PROFILE, MIDORI_PROFILE } from './salonProfiles';

const TREATMENTS_PER_YEAR = 130 * 12;
const DAYS_PER_YEAR = 365;
const MAX_YEAR_COUNT = 10;

const TIERS = [
  { minMonthlyNominations: 40, bonusPct: 3 },
  { minMonthlyNominations: 80, bonusPct: 5 },
];

/** From Sunday to Saturday. */
const WEEKLY_SCHEDULE = [
  null,
  MIDORI_PROFILE,
  HINOKI_PROFILE,
  HINOKI_PROFILE,
  HINOKI_PROFILE,
  HINOKI_PROFILE,
  HINOKI_PROFILE,
];

/** Returns `{ date, profile }` for each worked day of the `dayCount` days that end with `today`. */
function listShifts(today, dayCount) {
  const pastShifts = listPrecedingDates(today, dayCount - 1)
    .map((date) => ({ date, profile: WEEKLY_SCHEDULE[getWeekdayIndex(date)] }))
    .filter((shift) => shift.profile);
  return [...pastShifts, { date: today, profile: HINOKI_PROFILE }];
}

/**
 * Returns a full-time history of exactly `treatmentCount` treatments, about 130 a month, ending on
 * the business date of `now`. Beyond MAX_YEAR_COUNT years, each day holds more treatments instead.
 */
export function createLargeAppData({ treatmentCount, now, seed = 1 }) {
  const random = createRandom(seed);
  const yearCount = Math.min(treatmentCount / TREATMENTS_PER_YEAR, MAX_YEAR_COUNT);
  const shifts = listShifts(getSampleToday(now), Math.ceil(yearCount * DAYS_PER_YEAR));

  const countTreatmentsBefore = (index) => Math.floor((treatmentCount * index) / shifts.length);
  const dayPlans = shifts.map((shift, index) =>
    planShift(random, {
      ...shift,
      treatmentCount: countTreatmentsBefore(index + 1) - countTreatmentsBefore(index),
    }),
  );
  return generateAppData({
    profiles: [HINOKI_PROFILE, MIDORI_PROFILE],
    dayPlans,
    tiers: TIERS,
    now,
    random,
  });
}
