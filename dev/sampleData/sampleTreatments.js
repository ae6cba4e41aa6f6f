// saveTreatment copies the collection and recalculates the month on every call, which is quadratic
// over a long history. Here a month's treatments are added together and calculated once.
import dayjs from 'dayjs';

import { changeRecords } from '../../src/domain/document/datedRecords';
import { getSelectableMenu } from '../../src/domain/edits/menu';
import { listCommissionChanges } from '../../src/domain/pay/monthCommissions';
import { getPayTermsForDate } from '../../src/domain/pay/payTermsHistory';
import { createCourseSnapshot, createOptionSnapshot } from '../../src/domain/pay/snapshots';
import { toShiftMinutes } from '../../src/domain/times';
import { findById } from '../../src/utils/arrays';

const MS_PER_MINUTE = 60_000;

/** Returns a day's treatment records, which still lack appliedRatePct and commissionYen. */
function createDayTreatments(appData, dayPlan, { now, createId }) {
  const { date, workplaceId } = dayPlan;
  const workplace = findById(appData.workplaces, workplaceId);
  const menu = getSelectableMenu(appData, workplaceId);
  const payTermsId = getPayTermsForDate(appData, dayPlan).id;
  const midnightMs = dayjs(date).valueOf();

  return dayPlan.treatments.map(({ courseName, optionNames, ...fields }) => {
    const course = menu.courses.find(({ name }) => name === courseName);
    const options = menu.options.filter(({ name }) => optionNames.includes(name));
    const startMs = midnightMs + toShiftMinutes(fields.startTime, workplace) * MS_PER_MINUTE;
    // Earlier than `now`, so that a treatment which the user adds is the last one created.
    const createdAt = new Date(Math.min(startMs, now.getTime() - MS_PER_MINUTE)).toISOString();
    return {
      id: createId(),
      workplaceId,
      date,
      ...fields,
      courseId: course.id,
      ...createCourseSnapshot(course),
      optionIds: options.map((option) => option.id),
      optionSnap: options.map(createOptionSnapshot),
      payTermsId,
      createdAt,
      updatedAt: createdAt,
    };
  });
}

/** Adds the treatments of `dayPlans`, which are all in `month`. */
export function addMonthTreatments(appData, { month, dayPlans }, context) {
  const additions = dayPlans
    .flatMap((dayPlan) => createDayTreatments(appData, dayPlan, context))
    .map((after) => ({ after }));
  let nextAppData = changeRecords(appData, 'treatments', additions);

  for (const { id: workplaceId } of appData.workplaces) {
    const changes = listCommissionChanges(nextAppData, { period: month, workplaceId });
    nextAppData = changeRecords(nextAppData, 'treatments', changes);
  }
  return nextAppData;
}
