import { findById, sortBy, updateById } from '../../utils/arrays';
import { COLLECTION_NAMES } from '../document/collections';
import { storeInitialHistory } from './payTermsChanges';
import { getNextSortOrder } from './sortOrder';
import { TEMPLATES } from './templates';

export function listWorkplaces(appData) {
  return sortBy(appData.workplaces, (workplace) => workplace.sortOrder);
}

export function listUnarchivedWorkplaces(appData) {
  return listWorkplaces(appData).filter((workplace) => !workplace.archived);
}

export function getActiveWorkplace(appData) {
  return findById(appData.workplaces, appData.meta.activeWorkplaceId);
}

/** The last unarchived workplace can be neither archived nor deleted. */
export function isLastUnarchivedWorkplace(appData, workplaceId) {
  return listUnarchivedWorkplaces(appData).every((workplace) => workplace.id === workplaceId);
}

export function countWorkplaceRecords(appData, workplaceId) {
  const isAtWorkplace = (record) => record.workplaceId === workplaceId;
  return {
    treatmentCount: appData.treatments.filter(isAtWorkplace).length,
    expenseCount: appData.expenses.filter(isAtWorkplace).length,
    payItemCount: (appData.payItems ?? []).filter(isAtWorkplace).length,
  };
}

/** Activates `workplaceId`, or the first unarchived workplace when that one is archived or gone. */
export function activateWorkplace(appData, workplaceId) {
  const workplaces = listUnarchivedWorkplaces(appData);
  const workplace = findById(workplaces, workplaceId) ?? workplaces[0];
  return { ...appData, meta: { ...appData.meta, activeWorkplaceId: workplace.id } };
}

/** Adds a workplace with the template's rates and menu, and activates it. */
export function addWorkplace(appData, { template, name }, { now, createId }) {
  const { payFields, dayCutoffHour, courses, options } = TEMPLATES[template];
  const workplace = {
    id: createId(),
    name,
    template,
    ...payFields,
    dayCutoffHour,
    hasReviewedRates: false,
    archived: false,
    sortOrder: getNextSortOrder(appData.workplaces),
    createdAt: now.toISOString(),
  };
  const createMenuItem = (fields, sortOrder) => ({
    id: createId(),
    workplaceId: workplace.id,
    ...fields,
    sortOrder,
    archived: false,
  });
  const nextAppData = {
    ...appData,
    workplaces: [...appData.workplaces, workplace],
    courses: [...appData.courses, ...courses.map(createMenuItem)],
    options: [...appData.options, ...options.map(createMenuItem)],
  };
  return activateWorkplace(
    storeInitialHistory(nextAppData, workplace.id, { createId }),
    workplace.id,
  );
}

/** Merges `fields` into the workplace with `id`. A pay field needs savePaySettings instead. */
export function updateWorkplace(appData, { id, ...fields }) {
  return { ...appData, workplaces: updateById(appData.workplaces, id, fields) };
}

function assertWorkplaceRemovable(appData, workplaceId) {
  if (isLastUnarchivedWorkplace(appData, workplaceId)) {
    throw new RangeError('workplaceId must not be the last unarchived workplace');
  }
}

export function archiveWorkplace(appData, workplaceId) {
  assertWorkplaceRemovable(appData, workplaceId);
  const nextAppData = updateWorkplace(appData, { id: workplaceId, archived: true });
  return activateWorkplace(nextAppData, appData.meta.activeWorkplaceId);
}

export function unarchiveWorkplace(appData, workplaceId) {
  return updateWorkplace(appData, { id: workplaceId, archived: false });
}

/** Deletes a workplace with every record that belongs to it. */
export function deleteWorkplace(appData, workplaceId) {
  assertWorkplaceRemovable(appData, workplaceId);
  const isKept = (record) => record.workplaceId !== workplaceId;
  const collections = COLLECTION_NAMES.map((name) => [name, (appData[name] ?? []).filter(isKept)]);
  const nextAppData = {
    ...appData,
    ...Object.fromEntries(collections),
    workplaces: appData.workplaces.filter(({ id }) => id !== workplaceId),
  };
  return activateWorkplace(nextAppData, appData.meta.activeWorkplaceId);
}
