// Edits of a workplace's pay fields and tiers. `fields` holds any Workplace fields, and optionally
// `tiers: [{ minMonthlyNominations, bonusPct }]`, which replaces all of its tiers.
import { findById } from '../../utils/arrays';
import { getBusinessDate, getFirstDate, getMonth } from '../dates';
import { listRecordMonths, selectRecords } from '../document/datedRecords';
import { arePayTermsEqual, getCurrentPayTerms } from '../pay/payTerms';
import { compareTakeHome } from '../pay/totals';
import { recalculateFromDate } from './recalculation';
import { updateWorkplace } from './workplaces';

function updatePayFields(appData, { workplaceId, fields: { tiers, ...fields } }, { createId }) {
  const nextAppData = updateWorkplace(appData, { id: workplaceId, ...fields });
  if (!tiers) return nextAppData;
  const nominationTiers = [
    ...appData.nominationTiers.filter((tier) => tier.workplaceId !== workplaceId),
    ...tiers.map((tier) => ({ id: createId(), workplaceId, ...tier })),
  ];
  return { ...nextAppData, nominationTiers };
}

function getCurrentMonth(appData, workplaceId, now) {
  return getMonth(getBusinessDate(now, findById(appData.workplaces, workplaceId)));
}

/** Returns the current and later months in which the workplace has a record with pay terms. */
function listOpenMonths(appData, workplaceId, now) {
  const currentMonth = getCurrentMonth(appData, workplaceId, now);
  const months = ['treatments', 'attendances'].flatMap((collectionName) =>
    listRecordMonths(appData, collectionName)
      .filter((month) => month >= currentMonth)
      .filter(
        (period) => selectRecords(appData, collectionName, { period, workplaceId }).length > 0,
      ),
  );
  return [...new Set(months)];
}

/** With `shouldApplyToMonth`, this month's and later records move to the new terms. */
export function savePaySettings(appData, { workplaceId, fields, shouldApplyToMonth }, context) {
  let nextAppData = updatePayFields(appData, { workplaceId, fields }, context);
  if (!shouldApplyToMonth) return nextAppData;

  // The months are read before the edit, because a new dayCutoffHour can change the current month.
  for (const month of listOpenMonths(appData, workplaceId, context.now)) {
    const request = { workplaceId, fromDate: getFirstDate(month), shouldUseCurrentRates: true };
    nextAppData = recalculateFromDate(nextAppData, request, context);
  }
  return nextAppData;
}

/**
 * Returns this month's take-home without and with `shouldApplyToMonth`, as compareTakeHome does.
 * Returns null when there is nothing to ask: the terms are unchanged, or no open month has a record.
 */
export function previewPaySettings(appData, { workplaceId, fields }, context) {
  if (listOpenMonths(appData, workplaceId, context.now).length === 0) return null;

  const request = { workplaceId, fields, shouldApplyToMonth: true };
  const nextAppData = savePaySettings(appData, request, context);
  const currentTerms = getCurrentPayTerms(appData, workplaceId);
  if (arePayTermsEqual(currentTerms, getCurrentPayTerms(nextAppData, workplaceId))) return null;

  const period = getCurrentMonth(appData, workplaceId, context.now);
  return compareTakeHome(appData, nextAppData, { period, workplaceId });
}
