import { COLLECTIONS } from '../../domain/document/collections';
import { MAX_BACKUP_MEGABYTES } from '../../domain/document/limits';

const FILE_ISSUE_MESSAGES = {
  file_too_large: `It is larger than ${MAX_BACKUP_MEGABYTES} MB.`,
  empty_file: 'It is empty.',
  malformed_json: 'It is incomplete or damaged.',
  not_json: 'It is another kind of file, or it was not saved as UTF-8 text.',
  newer_version: 'It was made by a newer version of Tedori, so update the app first.',
  unknown_version: 'It has no Tedori backup version that this app knows.',
};

export const RECORD_LABELS = {
  workplaces: 'Workplace',
  nominationTiers: 'Step',
  courses: 'Course',
  options: 'Option',
  payTerms: 'Rate record',
  payTermsHistory: 'Rate change',
  treatments: 'Treatment',
  expenses: 'Expense',
  attendances: 'Worked day',
  payouts: 'Payout',
  payItems: 'Pay item',
  monthTotals: 'Monthly total',
  recurrences: 'Monthly repeat',
  goals: 'Goal',
};

/** The first pattern that matches a field name gives its label. */
const FIELD_LABELS = [
  [/^id$/, 'ID'],
  [/^workplaceId$/, 'workplace'],
  [/^courseId$/, 'course'],
  [/^option(Ids|Snap)$/, 'option'],
  [/^payTermsId$/, 'rate record'],
  [/^customerType$/, 'customer type'],
  [/^category$/, 'category'],
  [/^tiers$/, 'step'],
  [/^minMonthlyNominations$/, 'number of nominations'],
  [/^startTime$/, 'start time'],
  [/^startMonth$/, 'month'],
  [/^(note|memo)$/, 'note'],
  [/^(date|period)$/, 'date'],
  [/At$/, 'time of entry'],
  [/^paymentMethod$/, 'payment method'],
  [/Method$/, 'pay method'],
  [/^(name|courseNameSnap)$/, 'name'],
  [/price/i, 'price'],
  [/minutes/i, 'number of minutes'],
  [/Yen$|PaySnap$/, 'amount'],
  [/Pct$/, 'rate'],
];

function getFieldLabel(fieldName) {
  return FIELD_LABELS.find(([pattern]) => pattern.test(fieldName))?.[1] ?? 'setting';
}

/** Returns the predicate of a sentence whose subject is the record. */
function describeFieldIssue(code, collectionName, fieldName) {
  const fieldLabel = getFieldLabel(fieldName);
  switch (code) {
    case 'other_date_format':
      return 'has a date that is not written as YYYY-MM-DD';
    case 'duplicate_id':
      return 'has the same ID as an earlier one';
    case 'duplicate_value':
      return 'workplaceId' in COLLECTIONS[collectionName].schema.shape
        ? `has the same ${fieldLabel} as an earlier one at its workplace`
        : `has the same ${fieldLabel} as an earlier one`;
    case 'duplicate_tier':
      return 'has two steps with the same number of nominations';
    case 'dangling_workplace':
      return 'belongs to a workplace that is not in the file';
    case 'dangling_reference':
      return `has no matching ${fieldLabel} at its workplace`;
    case 'snapshot_mismatch':
      return 'has options that do not match their saved prices';
    case 'excessive_discount':
      return 'has a discount above its course price';
    case 'tier_basis_mismatch':
      return 'has a minimum that does not match what counts for steps';
    case 'excessive_card_sales':
      return 'has a card payment above its bill';
    case 'incomplete_shift':
      return 'has only one of its start and end times';
    case 'excessive_withholding':
      return 'has more tax withheld than it pays';
    default:
      return code === 'invalid_format' && fieldLabel === 'date'
        ? 'has a date that does not exist'
        : `has a missing or invalid ${fieldLabel}`;
  }
}

/** Returns one sentence for the user about the `issue` of an InvalidBackupError. */
export function describeIssue({ code, path }) {
  if (code in FILE_ISSUE_MESSAGES) return FILE_ISSUE_MESSAGES[code];

  const [collectionName, recordIndex, fieldName] = path;
  if (code === 'no_workplace') {
    return 'It has no workplace.';
  }
  if (collectionName === 'meta') {
    return path.includes('lastBackupAt')
      ? 'The date of its last backup is missing or invalid.'
      : 'Its current workplace is missing or archived.';
  }

  const recordLabel = RECORD_LABELS[collectionName];
  if (recordIndex === undefined) {
    return `Its list of ${recordLabel.toLowerCase()}s is missing or damaged.`;
  }
  const predicate =
    fieldName === undefined ? 'is damaged' : describeFieldIssue(code, collectionName, fieldName);
  return `${recordLabel} ${recordIndex + 1} ${predicate}.`;
}
