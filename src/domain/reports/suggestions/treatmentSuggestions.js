// Guesses, from the therapist's own history, that make logging a treatment quick.
import { groupBy, sortBy } from '../../../utils/arrays';
import { getBusinessDate } from '../../dates';
import { listRecordMonths, selectRecords, sortByCreation } from '../../document/datedRecords';
import { MAX_MINUTES } from '../../document/limits';
import { listActiveMenuItems } from '../../edits/menu';
import { getTreatmentMinutes } from '../../pay/commission';
import { getDay } from '../../pay/days';
import { getLastShiftMinute, MINUTES_PER_HOUR, toShiftMinutes, toClockTime } from '../../times';

const INITIAL_START_TIME = '12:00';
const START_TIME_STEP_MINUTES = 15;
const FREQUENCY_SAMPLE_SIZE = 100;
const MAX_COMBINATION_COUNT = 3;

/** Reads whole months, latest first, until at least `minCount` treatments satisfy `isMatch`. */
function collectRecentTreatments(appData, { workplaceId, isMatch, minCount }) {
  const treatments = [];
  for (const period of listRecordMonths(appData, 'treatments').reverse()) {
    if (treatments.length >= minCount) break;
    treatments.push(
      ...selectRecords(appData, 'treatments', { period, workplaceId }).filter(isMatch),
    );
  }
  return treatments;
}

/**
 * Scans every month, since the last treatment logged may be a back-dated one. From the end, nearly
 * every treatment fails the first comparison.
 */
function findLastCreatedTreatment({ treatments }, workplaceId) {
  let lastTreatment;
  let lastCreatedAt = '';
  for (let index = treatments.length - 1; index >= 0; index -= 1) {
    const treatment = treatments[index];
    if (treatment.createdAt > lastCreatedAt && treatment.workplaceId === workplaceId) {
      lastTreatment = treatment;
      lastCreatedAt = treatment.createdAt;
    }
  }
  return lastTreatment;
}

/** Returns the last-used course and customer type. `courseId` is null when there is no course. */
export function suggestCourseAndCustomer(appData, workplaceId) {
  const courses = listActiveMenuItems(appData, 'courses', workplaceId);
  const lastTreatment = findLastCreatedTreatment(appData, workplaceId);
  const course = courses.find(({ id }) => id === lastTreatment?.courseId) ?? courses[0];
  return { courseId: course?.id ?? null, customerType: lastTreatment?.customerType ?? 'free' };
}

function findPreviousShiftStartTime(appData, { workplaceId, date }) {
  const isMatch = (treatment) => treatment.date < date;
  const earlierTreatments = collectRecentTreatments(appData, { workplaceId, isMatch, minCount: 1 });
  const lastWorkedDate = sortBy(earlierTreatments, (treatment) => treatment.date).at(-1)?.date;
  if (!lastWorkedDate) return undefined;
  return getDay(appData, { date: lastWorkedDate, workplaceId }).treatments[0].startTime;
}

/** Returns `now` rounded down if `date` is today at `workplace`, or else INITIAL_START_TIME. */
function getInitialStartTime(workplace, date, now) {
  if (date !== getBusinessDate(now, workplace)) return INITIAL_START_TIME;
  const minutes = now.getHours() * MINUTES_PER_HOUR + now.getMinutes();
  return toClockTime(minutes - (minutes % START_TIME_STEP_MINUTES));
}

/**
 * Returns the end of the day's last treatment, at most the last minute of the night. For the day's
 * first treatment, returns the start of the last worked day's first, if there is such a day.
 */
export function suggestStartTime(appData, workplace, date, now) {
  const dayScope = { workplaceId: workplace.id, date };
  const lastTreatment = getDay(appData, dayScope).treatments.at(-1);
  if (!lastTreatment) {
    return (
      findPreviousShiftStartTime(appData, dayScope) ?? getInitialStartTime(workplace, date, now)
    );
  }

  const endMinutes =
    toShiftMinutes(lastTreatment.startTime, workplace) + getTreatmentMinutes(lastTreatment);
  return toClockTime(Math.min(endMinutes, getLastShiftMinute(workplace)));
}

/** Returns one and two extension units in minutes, and three if they fit in an hour. */
export function suggestExtensionMinutes(unitMinutes) {
  const unitCounts = 3 * unitMinutes <= MINUTES_PER_HOUR ? [1, 2, 3] : [1, 2];
  return unitCounts.map((count) => count * unitMinutes).filter((minutes) => minutes <= MAX_MINUTES);
}

function getCombinationKey({ courseId, customerType, optionIds }) {
  return [courseId, customerType, ...[...optionIds].sort()].join(' ');
}

/**
 * Returns the most frequent recent `{ key, course, customerType, options }` that are still on the
 * menu. Treatments on `date` do not raise a rank, so the order holds while the user logs that day.
 */
export function listFrequentCombinations(appData, { workplaceId, date }) {
  const courses = listActiveMenuItems(appData, 'courses', workplaceId);
  const options = listActiveMenuItems(appData, 'options', workplaceId);
  const menuIds = new Set([...courses, ...options].map(({ id }) => id));
  const isOnMenu = ({ courseId, optionIds }) =>
    [courseId, ...optionIds].every((id) => menuIds.has(id));
  const isOnOtherDate = (treatment) => treatment.date !== date;

  const recentTreatments = collectRecentTreatments(appData, {
    workplaceId,
    isMatch: isOnOtherDate,
    minCount: FREQUENCY_SAMPLE_SIZE,
  });
  const dayTreatments = selectRecords(appData, 'treatments', { period: date, workplaceId });
  const treatments = sortByCreation([...recentTreatments, ...dayTreatments]);
  const groups = [...groupBy(treatments.filter(isOnMenu), getCombinationKey)];

  return sortBy(groups, ([, group]) => -group.filter(isOnOtherDate).length)
    .slice(0, MAX_COMBINATION_COUNT)
    .map(([key, [{ courseId, customerType, optionIds }]]) => ({
      key,
      course: courses.find(({ id }) => id === courseId),
      customerType,
      options: options.filter(({ id }) => optionIds.includes(id)),
    }));
}
