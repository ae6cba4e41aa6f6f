import { z } from 'zod';

import {
  CUSTOMER_PAYMENT_METHODS,
  CUSTOMER_TYPES,
  EXPENSE_CATEGORIES,
  PAY_ITEM_KINDS,
  TEMPLATE_IDS,
} from '../enums';
import { MAX_NESTED_ENTRY_COUNT, MAX_OPTIONS_PER_TREATMENT } from '../limits';
import {
  closingDaySchema,
  dateSchema,
  dayCutoffHourSchema,
  extensionMinutesSchema,
  idSchema,
  minutesSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  optionIdsSchema,
  payeeSchema,
  percentSchema,
  positiveYenSchema,
  signedYenSchema,
  tierMinimumSchema,
  timeSchema,
  timestampSchema,
  yenSchema,
} from './fieldSchemas';
import { PAY_FIELD_SCHEMAS } from './payFields';

const workplaceRecordFields = { id: idSchema, workplaceId: idSchema };
const listItemFields = { name: nameSchema, sortOrder: z.int(), archived: z.boolean() };
const optionPriceFields = { priceYen: yenSchema, sharePct: percentSchema };
const fixedPaySchema = z.object({ free: yenSchema, nominated: yenSchema, regular: yenSchema });

// A tier has the one minimum that its tierBasis names. integrity.js checks that.
const tierFields = {
  minMonthlyNominations: tierMinimumSchema.optional(),
  minMonthlyTreatments: tierMinimumSchema.optional(),
  minMonthlySalesYen: positiveYenSchema.optional(),
  bonusPct: percentSchema,
  bonusYen: yenSchema.optional(),
};

export const workplaceSchema = z.object({
  id: idSchema,
  ...listItemFields,
  template: z.enum(TEMPLATE_IDS),
  ...PAY_FIELD_SCHEMAS,
  hasReviewedRates: z.boolean().optional(),
  dayCutoffHour: dayCutoffHourSchema.optional(),
  closingDay: closingDaySchema.nullish(),
  createdAt: timestampSchema,
});

export const nominationTierSchema = z.object({ ...workplaceRecordFields, ...tierFields });

export const courseSchema = z.object({
  ...workplaceRecordFields,
  ...listItemFields,
  minutes: minutesSchema,
  priceYen: yenSchema,
  fixedPayYen: fixedPaySchema.nullish(),
});

export const optionSchema = z.object({
  ...workplaceRecordFields,
  ...listItemFields,
  ...optionPriceFields,
});

export const payTermsSchema = z.object({
  ...workplaceRecordFields,
  ...PAY_FIELD_SCHEMAS,
  tiers: z.array(z.object(tierFields)).max(MAX_NESTED_ENTRY_COUNT),
  fixedPayByCourseId: z
    .custom((value) => Object.keys(value ?? {}).length <= MAX_NESTED_ENTRY_COUNT)
    .pipe(z.record(idSchema, fixedPaySchema.nullable()))
    .optional(),
});

export const payTermsHistoryEntrySchema = z.object({
  ...workplaceRecordFields,
  startDate: dateSchema,
  payTermsId: idSchema,
});

export const treatmentSchema = z.object({
  ...workplaceRecordFields,
  date: dateSchema,
  startTime: timeSchema,
  courseId: idSchema,
  courseNameSnap: nameSchema,
  coursePriceSnap: yenSchema,
  courseMinutesSnap: minutesSchema,
  courseFixedPaySnap: fixedPaySchema.nullish(),
  customerType: z.enum(CUSTOMER_TYPES),
  optionIds: optionIdsSchema,
  optionSnap: z
    .array(z.object({ name: nameSchema, ...optionPriceFields }))
    .max(MAX_OPTIONS_PER_TREATMENT),
  extensionMinutes: extensionMinutesSchema,
  discountYen: yenSchema.optional(),
  adjustmentYen: signedYenSchema.optional(),
  paymentMethod: z.enum(CUSTOMER_PAYMENT_METHODS).optional(),
  cardSalesYen: yenSchema.optional(),
  payTermsId: idSchema,
  appliedRatePct: percentSchema,
  // A sum of typed amounts, so it may exceed MAX_YEN.
  commissionYen: z.int().nonnegative(),
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const expenseSchema = z.object({
  ...workplaceRecordFields,
  date: dateSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  amountYen: positiveYenSchema,
  memo: noteSchema,
  payee: payeeSchema.optional(),
  businessUsePct: percentSchema.optional(),
  // It outlives its recurrence, so it is not one of the collection's references.
  recurrenceId: idSchema.optional(),
  createdAt: timestampSchema.optional(),
});

export const attendanceSchema = z.object({
  ...workplaceRecordFields,
  date: dateSchema,
  startTime: timeSchema.nullish(),
  endTime: timeSchema.nullish(),
});

export const payItemSchema = z.object({
  ...workplaceRecordFields,
  date: dateSchema,
  kind: z.enum(PAY_ITEM_KINDS),
  amountYen: positiveYenSchema,
  withholdingYen: yenSchema,
  memo: noteSchema,
  isMonthTotal: z.boolean().optional(),
  recurrenceId: idSchema.optional(),
  createdAt: timestampSchema,
});

export const payoutSchema = z.object({
  ...workplaceRecordFields,
  period: z.union([dateSchema, monthSchema]),
  // May exceed MAX_YEN, and is negative when it was paid to the salon.
  receivedYen: z.int(),
});

export const goalSchema = z.object({
  id: idSchema,
  startMonth: monthSchema,
  // null ends the previous goal.
  takeHomeYen: positiveYenSchema.nullable(),
});
