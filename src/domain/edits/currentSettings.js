// Writes a workplace's current settings. It changes the terms of no date and of no treatment.
import { findById } from '../../utils/arrays';
import { mapValues } from '../../utils/objects';
import { updateWorkplace } from './workplaces';

function replaceTiers(appData, { workplaceId, tiers }, { createId }) {
  const nominationTiers = [
    ...appData.nominationTiers.filter((tier) => tier.workplaceId !== workplaceId),
    ...tiers.map((tier) => ({ ...tier, id: createId(), workplaceId })),
  ];
  return { ...appData, nominationTiers };
}

/** Stored terms that do not list a course use its own fixed pay, so they first record the old amount. */
function updateFixedPay(appData, { workplaceId, fixedPayByCourseId }) {
  const previousFixedPay = mapValues(
    fixedPayByCourseId,
    (_, courseId) => findById(appData.courses, courseId).fixedPayYen ?? null,
  );
  const payTerms = appData.payTerms.map((terms) =>
    terms.workplaceId === workplaceId
      ? { ...terms, fixedPayByCourseId: { ...previousFixedPay, ...terms.fixedPayByCourseId } }
      : terms,
  );
  const courses = appData.courses.map((course) =>
    course.id in fixedPayByCourseId
      ? { ...course, fixedPayYen: fixedPayByCourseId[course.id] }
      : course,
  );
  return { ...appData, payTerms, courses };
}

/** `fields` is as for savePaySettings. */
export function updateCurrentSettings(appData, { workplaceId, fields }, context) {
  const { tiers, fixedPayByCourseId, ...workplaceFields } = fields;
  let nextAppData = updateWorkplace(appData, { ...workplaceFields, id: workplaceId });
  if (tiers) nextAppData = replaceTiers(nextAppData, { workplaceId, tiers }, context);
  if (fixedPayByCourseId) {
    nextAppData = updateFixedPay(nextAppData, { workplaceId, fixedPayByCourseId });
  }
  return nextAppData;
}
