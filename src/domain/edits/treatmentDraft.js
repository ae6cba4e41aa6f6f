// A draft is what the user chooses: { workplaceId, date, startTime, courseId, customerType } and any
// of DRAFT_DEFAULTS. It has an `id` when it edits a stored treatment.
import { findById } from '../../utils/arrays';
import { getMonth } from '../dates';
import { selectRecords } from '../document/datedRecords';
import { calculateCommission } from '../pay/commission';
import { getPayTermsForDate, getRecordPayTerms } from '../pay/payTerms';
import {
  applyCourseSnapshot,
  applyOptionSnapshot,
  createCourseSnapshot,
  createOptionSnapshot,
} from '../pay/snapshots';
import { countNominationsByBasis } from '../pay/tiers';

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

function createSnapshots(appData, { courseId, optionIds }, storedTreatment) {
  const course = applyCourseSnapshot(findById(appData.courses, courseId), storedTreatment);
  const options = optionIds.map((optionId) =>
    applyOptionSnapshot(findById(appData.options, optionId), storedTreatment),
  );
  return { ...createCourseSnapshot(course), optionSnap: options.map(createOptionSnapshot) };
}

/** An edit keeps its terms, unless it moves the treatment to another workplace. */
export function getDraftPayTerms(appData, draft, now) {
  const storedTreatment = findStoredTreatment(appData, draft);
  return storedTreatment?.workplaceId === draft.workplaceId
    ? getRecordPayTerms(appData, storedTreatment)
    : getPayTermsForDate(appData, draft, now);
}

/**
 * Returns `{ treatment, payTerms, commission }` for `draft` as if it were saved. The form's preview
 * and the saved record both come from here, so they cannot differ.
 */
export function calculateDraft(appData, draft, now) {
  const fields = { ...DRAFT_DEFAULTS, ...draft };
  const snapshots = createSnapshots(appData, fields, findStoredTreatment(appData, draft));
  const discountYen = Math.min(fields.discountYen, snapshots.coursePriceSnap);
  const treatment = { ...fields, ...snapshots, discountYen };
  const payTerms = getDraftPayTerms(appData, draft, now);

  const monthScope = { period: getMonth(draft.date), workplaceId: draft.workplaceId };
  const otherTreatments = selectRecords(appData, 'treatments', monthScope).filter(
    ({ id }) => id !== draft.id,
  );
  const nominationCounts = countNominationsByBasis([...otherTreatments, treatment]);
  const commission = calculateCommission(treatment, payTerms, nominationCounts[payTerms.tierBasis]);
  return { treatment, payTerms, commission };
}

/** Returns true when extension minutes change a figure under `terms`. */
export function isExtensionPaid(terms) {
  return terms.payMethod === 'hourly' || terms.extensionPriceYen > 0;
}
