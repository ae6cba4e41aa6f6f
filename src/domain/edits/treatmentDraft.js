// A draft is what the user chooses: { workplaceId, date, startTime, courseId, customerType } and any
// of DRAFT_DEFAULTS. It has an `id` when it edits a stored treatment, `cardSalesYen` when its
// paymentMethod is 'split', and `shouldUseCurrentTerms` to be paid by the workplace's current terms.
import { findById } from '../../utils/arrays';
import { getMonth } from '../dates';
import { calculateCommission } from '../pay/commission';
import { listTreatmentsWithTerms } from '../pay/monthCommissions';
import { getCourseFixedPay, getCurrentPayTerms, getRecordPayTerms } from '../pay/payTerms';
import { getPayTermsForDate } from '../pay/payTermsHistory';
import {
  applyCourseSnapshot,
  applyOptionSnapshot,
  clampToPrices,
  createCourseSnapshot,
  createOptionSnapshot,
} from '../pay/snapshots';
import { calculateTierMeasures } from '../pay/tiers';

export const DRAFT_DEFAULTS = {
  optionIds: [],
  extensionMinutes: 0,
  discountYen: 0,
  adjustmentYen: 0,
  paymentMethod: 'cash',
  note: '',
};

export function findStoredTreatment(appData, draft) {
  return draft.id ? findById(appData.treatments, draft.id) : undefined;
}

/** An edit keeps its terms, unless it moves the treatment to another date or workplace. */
export function getDraftPayTerms(appData, draft) {
  if (draft.shouldUseCurrentTerms) return getCurrentPayTerms(appData, draft.workplaceId);
  const stored = findStoredTreatment(appData, draft);
  const isUnmoved = stored?.workplaceId === draft.workplaceId && stored.date === draft.date;
  return isUnmoved ? getRecordPayTerms(appData, stored) : getPayTermsForDate(appData, draft);
}

/**
 * Terms from version 1 list no fixed pay, so a snapshot may be the only record of an earlier amount. It
 * stays while the treatment keeps its course, its terms and its month.
 */
function getDraftFixedPay(appData, { draft, stored, payTerms }) {
  const isSnapshotKept =
    stored?.courseId === draft.courseId &&
    stored.payTermsId === payTerms.id &&
    getMonth(stored.date) === getMonth(draft.date);
  return isSnapshotKept
    ? stored.courseFixedPaySnap
    : getCourseFixedPay(payTerms, findById(appData.courses, draft.courseId));
}

/** An item that stays selected keeps its price. */
function createSnapshots(appData, draft, payTerms) {
  const stored = findStoredTreatment(appData, draft);
  const course = applyCourseSnapshot(findById(appData.courses, draft.courseId), stored);
  const options = draft.optionIds.map((optionId) =>
    applyOptionSnapshot(findById(appData.options, optionId), stored),
  );
  const fixedPayYen = getDraftFixedPay(appData, { draft, stored, payTerms });
  return {
    ...createCourseSnapshot({ ...course, fixedPayYen }),
    optionSnap: options.map(createOptionSnapshot),
  };
}

/**
 * Returns `{ treatment, payTerms, commission }` for `draft` as if it were saved. The form's preview
 * and the saved record both come from here, so they cannot differ.
 */
export function calculateDraft(appData, draft) {
  const { shouldUseCurrentTerms, cardSalesYen = 0, ...fields } = { ...DRAFT_DEFAULTS, ...draft };
  const payTerms = getDraftPayTerms(appData, draft);
  const treatment = clampToPrices(
    {
      ...fields,
      ...(fields.paymentMethod === 'split' && { cardSalesYen }),
      ...createSnapshots(appData, fields, payTerms),
    },
    payTerms,
  );

  const monthScope = { period: getMonth(draft.date), workplaceId: draft.workplaceId };
  const otherEntries = listTreatmentsWithTerms(appData, monthScope).filter(
    (entry) => entry.treatment.id !== draft.id,
  );
  const tierMeasures = calculateTierMeasures([...otherEntries, { treatment, payTerms }]);
  const commission = calculateCommission(treatment, payTerms, tierMeasures[payTerms.tierBasis]);
  return { treatment, payTerms, commission };
}

/** Returns true when extension minutes change a figure under `terms`. */
export function isExtensionPaid(terms) {
  return (
    terms.payMethod === 'hourly' || terms.extensionPriceYen > 0 || terms.extensionFixedPayYen > 0
  );
}
