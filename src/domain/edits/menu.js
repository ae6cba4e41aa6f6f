// A workplace's menu. `collectionName` is 'courses' or 'options'; both behave the same way.
import { findById, sortBy, updateById } from '../../utils/arrays';
import { applyCourseSnapshot, applyOptionSnapshot } from '../pay/snapshots';
import { savePaySettings } from './paySettings';
import { getNextSortOrder } from './sortOrder';

function listMenuItems(appData, collectionName, workplaceId) {
  const items = appData[collectionName].filter((item) => item.workplaceId === workplaceId);
  return sortBy(items, (item) => item.sortOrder);
}

export function listActiveMenuItems(appData, collectionName, workplaceId) {
  return listMenuItems(appData, collectionName, workplaceId).filter((item) => !item.archived);
}

export function listArchivedMenuItems(appData, collectionName, workplaceId) {
  return listMenuItems(appData, collectionName, workplaceId).filter((item) => item.archived);
}

/**
 * Returns the courses and options that a treatment form offers. Those of `storedTreatment`, if any,
 * are included even when archived, at the prices that it was logged with.
 */
export function getSelectableMenu(appData, workplaceId, storedTreatment) {
  const usedIds = storedTreatment ? [storedTreatment.courseId, ...storedTreatment.optionIds] : [];
  const isSelectable = (item) => !item.archived || usedIds.includes(item.id);
  return {
    courses: listMenuItems(appData, 'courses', workplaceId)
      .filter(isSelectable)
      .map((course) => applyCourseSnapshot(course, storedTreatment)),
    options: listMenuItems(appData, 'options', workplaceId)
      .filter(isSelectable)
      .map((option) => applyOptionSnapshot(option, storedTreatment)),
  };
}

export function isMenuItemInUse(appData, { collectionName, id }) {
  return appData.treatments.some((treatment) =>
    collectionName === 'courses' ? treatment.courseId === id : treatment.optionIds.includes(id),
  );
}

export function addMenuItem(appData, { collectionName, workplaceId, fields }, { createId }) {
  const sortOrder = getNextSortOrder(listMenuItems(appData, collectionName, workplaceId));
  const item = { id: createId(), workplaceId, ...fields, sortOrder, archived: false };
  return { ...appData, [collectionName]: [...appData[collectionName], item] };
}

/** Fixed pay is a rate, so its edit has a date: that of answering No to a change of pay settings. */
export function updateMenuItem(appData, { collectionName, id, fields }, context) {
  const { fixedPayYen, ...menuFields } = fields;
  const nextAppData = {
    ...appData,
    [collectionName]: updateById(appData[collectionName], id, menuFields),
  };
  if (fixedPayYen === undefined) return nextAppData;

  const { workplaceId } = findById(appData.courses, id);
  const request = {
    workplaceId,
    fields: { fixedPayByCourseId: { [id]: fixedPayYen } },
    shouldApplyToMonth: false,
  };
  return savePaySettings(nextAppData, request, context);
}

/** Deletes an item, or archives it when a treatment refers to it. */
export function deleteMenuItem(appData, { collectionName, id }) {
  if (isMenuItemInUse(appData, { collectionName, id })) {
    return updateMenuItem(appData, { collectionName, id, fields: { archived: true } });
  }
  return { ...appData, [collectionName]: appData[collectionName].filter((item) => item.id !== id) };
}

/** Gives each item in `orderedIds` its index there as its sortOrder. */
export function reorderMenuItems(appData, { collectionName, orderedIds }) {
  const items = appData[collectionName].map((item) =>
    orderedIds.includes(item.id) ? { ...item, sortOrder: orderedIds.indexOf(item.id) } : item,
  );
  return { ...appData, [collectionName]: items };
}
