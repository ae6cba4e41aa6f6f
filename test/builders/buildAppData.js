import { createEmptyAppData } from '../../src/domain/document/appData';
import { addMenuItem, deleteMenuItem, listActiveMenuItems } from '../../src/domain/edits/menu';
import { activateWorkplace, addWorkplace } from '../../src/domain/edits/workplaces';
import { appendRecords } from './appendRecords';
import { createContext } from './createContext';
import { changePaySettings } from './edits';

const WORKPLACE_DEFAULTS = {
  rateFreePct: 50,
  rateNominatedPct: 60,
  rateRegularPct: 70,
  hasReviewedRates: true,
};

const MENU_ITEM_DEFAULTS = {
  courses: { name: 'Standard 60', minutes: 60, priceYen: 10000 },
  options: { name: 'Hot stone', priceYen: 1000, sharePct: 50 },
};

function replaceMenuItems(appData, collectionName, items) {
  const workplaceId = appData.meta.activeWorkplaceId;
  let nextAppData = appData;
  for (const { id } of listActiveMenuItems(appData, collectionName, workplaceId)) {
    nextAppData = deleteMenuItem(nextAppData, { collectionName, id });
  }
  for (const item of items) {
    const fields = { ...MENU_ITEM_DEFAULTS[collectionName], ...item };
    const request = { collectionName, workplaceId, fields };
    nextAppData = addMenuItem(nextAppData, request, createContext());
  }
  return nextAppData;
}

function addActiveWorkplace(appData, defaultName, description) {
  const { workplace, tiers = [], courses = [{}], options = [], now, ...collections } = description;
  const request = { template: 'custom', name: defaultName };
  let nextAppData = addWorkplace(appData, request, createContext(now));
  nextAppData = changePaySettings(nextAppData, { ...WORKPLACE_DEFAULTS, tiers, ...workplace });
  nextAppData = replaceMenuItems(nextAppData, 'courses', courses);
  nextAppData = replaceMenuItems(nextAppData, 'options', options);
  return appendRecords(nextAppData, { now, ...collections });
}

/**
 * Returns a valid document, made by the domain's own edits. By default "Salon Hinoki" pays 50, 60 and
 * 70% of one ¥10,000 "Standard 60" course, with no fee and no withholding. `description` may hold
 * `workplace` (any of its fields), `tiers`, `courses`, `options`, and the arguments of appendRecords.
 */
export function buildAppData(description = {}) {
  return addActiveWorkplace(createEmptyAppData(), 'Salon Hinoki', description);
}

/** Adds "ほぐし処 みどり", described as for buildAppData. The active workplace stays the same. */
export function appendWorkplace(appData, description = {}) {
  const nextAppData = addActiveWorkplace(appData, 'ほぐし処 みどり', description);
  return activateWorkplace(nextAppData, appData.meta.activeWorkplaceId);
}
