import { createEmptyAppData } from '../../src/domain/document/appData';
import { listActiveMenuItems, updateMenuItem } from '../../src/domain/edits/menu';
import { savePaySettings } from '../../src/domain/edits/paySettings';
import { activateWorkplace, addWorkplace } from '../../src/domain/edits/workplaces';

export function getWorkplaceId(appData, profile) {
  return appData.workplaces.find((workplace) => workplace.name === profile.name).id;
}

function addSampleWorkplace(appData, profile, context) {
  let nextAppData = addWorkplace(appData, profile, context);
  const workplaceId = getWorkplaceId(nextAppData, profile);
  for (const { id, name } of listActiveMenuItems(nextAppData, 'courses', workplaceId)) {
    const fields = { fixedPayYen: profile.fixedPayByCourseName[name] ?? null };
    nextAppData = updateMenuItem(nextAppData, { collectionName: 'courses', id, fields }, context);
  }
  return nextAppData;
}

/** Returns a document with each profile's workplace and menu. The first is active and has `tiers`. */
export function createSampleWorkplaces({ profiles, tiers }, context) {
  const appData = profiles.reduce(
    (nextAppData, profile) => addSampleWorkplace(nextAppData, profile, context),
    createEmptyAppData(),
  );
  const workplaceId = getWorkplaceId(appData, profiles[0]);
  const request = { workplaceId, fields: { tiers } };
  return activateWorkplace(savePaySettings(appData, request, context), workplaceId);
}

/** From `today` on, gives each workplace its pay fields of `yearsAgo` years before the present. */
export function applyYearlyRates(appData, { profiles, yearsAgo, today }, context) {
  return profiles.reduce((nextAppData, profile) => {
    const workplaceId = getWorkplaceId(appData, profile);
    const fields = { ...profile.getPayFields(yearsAgo), hasReviewedRates: true };
    return savePaySettings(nextAppData, { workplaceId, fields, today }, context);
  }, appData);
}
