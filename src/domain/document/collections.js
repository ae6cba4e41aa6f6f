import { TIER_MINIMUM_FIELD_NAMES } from './enums';
import { monthTotalSchema } from './schemas/monthTotalSchema';
import {
  attendanceSchema,
  courseSchema,
  expenseSchema,
  goalSchema,
  nominationTierSchema,
  optionSchema,
  payItemSchema,
  payoutSchema,
  payTermsHistoryEntrySchema,
  payTermsSchema,
  treatmentSchema,
  workplaceSchema,
} from './schemas/recordSchemas';
import { recurrenceSchema } from './schemas/recurrenceSchema';

/**
 * Every collection of the document. Storage, backups, validation and the deletion of a workplace are
 * derived from this table.
 *
 * - `schema` validates one record.
 * - `isDated`: it grows with every day worked, so it is paged in storage and indexed by month.
 * - `isOptional`: a document may omit it, which means that it is empty.
 * - `uniqueFieldNames`: a value of such a field occurs at most once in a workplace.
 * - `references` maps a field to the collection whose ids it holds, within the same workplace.
 */
export const COLLECTIONS = {
  workplaces: { schema: workplaceSchema },
  nominationTiers: {
    schema: nominationTierSchema,
    uniqueFieldNames: [...new Set(Object.values(TIER_MINIMUM_FIELD_NAMES))],
  },
  courses: { schema: courseSchema },
  options: { schema: optionSchema },
  payTerms: { schema: payTermsSchema },
  payTermsHistory: {
    schema: payTermsHistoryEntrySchema,
    isOptional: true,
    uniqueFieldNames: ['startDate'],
    references: { payTermsId: 'payTerms' },
  },
  treatments: {
    schema: treatmentSchema,
    isDated: true,
    references: { courseId: 'courses', optionIds: 'options', payTermsId: 'payTerms' },
  },
  expenses: { schema: expenseSchema, isDated: true },
  attendances: {
    schema: attendanceSchema,
    isDated: true,
    isOptional: true,
    uniqueFieldNames: ['date'],
  },
  payouts: { schema: payoutSchema, isDated: true, isOptional: true, uniqueFieldNames: ['period'] },
  payItems: { schema: payItemSchema, isDated: true, isOptional: true },
  monthTotals: { schema: monthTotalSchema, isOptional: true, uniqueFieldNames: ['period'] },
  recurrences: { schema: recurrenceSchema, isOptional: true },
  goals: { schema: goalSchema, isOptional: true, uniqueFieldNames: ['startMonth'] },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS);

export const DATED_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].isDated);
