import { z } from 'zod';

import { COLLECTION_NAMES, OPTIONAL_COLLECTION_NAMES, SCHEMA_VERSION } from './appData';
import {
  CUSTOMER_TYPES,
  DISCOUNT_POLICIES,
  EXPENSE_CATEGORIES,
  PAY_CYCLES,
  PAY_METHODS,
  CUSTOMER_PAYMENT_METHODS,
  TEMPLATE_IDS,
  TIER_BASES,
} from './enums';
import {
  dateSchema,
  dayCutoffHourSchema,
  extensionMinutesSchema,
  idSchema,
  minutesSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  optionIdsSchema,
  percentSchema,
  positiveYenSchema,
  signedYenSchema,
  tierMinimumSchema,
  timeSchema,
  timestampSchema,
  yenSchema,
} from './schemas/fieldSchemas';

const workplaceRecordFields = { id: idSchema, workplaceId: idSchema };
const listItemFields = { name: nameSchema, sortOrder: z.int(), archived: z.boolean() };
const tierFields = { minMonthlyNominations: tierMinimumSchema, bonusPct: percentSchema };
const optionPriceFields = { priceYen: yenSchema, sharePct: percentSchema };

// No schema here has a default: the pay calculation reads an absent rule as its default.
const salonRulesSchema = z
  .object({
    regularFeeYen: yenSchema.nullable(),
    regularFeeSharePct: percentSchema.nullable(),
    extensionUnitMinutes: minutesSchema,
    extensionPriceYen: yenSchema,
    extensionFixedPayYen: yenSchema.nullable(),
    discountPolicy: z.enum(DISCOUNT_POLICIES),
    tierBasis: z.enum(TIER_BASES),
    dailyGuaranteeYen: yenSchema,
    dailyAllowanceYen: yenSchema,
    salonFeePerDayYen: yenSchema,
    salonFeePerTreatmentYen: yenSchema,
    salonFeePct: percentSchema,
    salonFeeDailyCapYen: yenSchema.nullable(),
    payCycle: z.enum(PAY_CYCLES),
  })
  .partial();

const payFields = {
  payMethod: z.enum(PAY_METHODS),
  hourlyRateYen: yenSchema,
  rateFreePct: percentSchema,
  rateNominatedPct: percentSchema,
  rateRegularPct: percentSchema,
  nominationFeeYen: yenSchema,
  nominationFeeSharePct: percentSchema,
  withholdingOn: z.boolean(),
  withholdingPct: percentSchema,
  ...salonRulesSchema.shape,
};

const fixedPaySchema = z.object({ free: yenSchema, nominated: yenSchema, regular: yenSchema });

const RECORD_SCHEMAS = {
  workplaces: z.object({
    id: idSchema,
    ...listItemFields,
    template: z.enum(TEMPLATE_IDS),
    ...payFields,
    hasReviewedRates: z.boolean().optional(),
    dayCutoffHour: dayCutoffHourSchema.optional(),
    createdAt: timestampSchema,
  }),
  nominationTiers: z.object({ ...workplaceRecordFields, ...tierFields }),
  courses: z.object({
    ...workplaceRecordFields,
    ...listItemFields,
    minutes: minutesSchema,
    priceYen: yenSchema,
    fixedPayYen: fixedPaySchema.nullish(),
  }),
  options: z.object({ ...workplaceRecordFields, ...listItemFields, ...optionPriceFields }),
  payTerms: z.object({
    ...workplaceRecordFields,
    ...payFields,
    tiers: z.array(z.object(tierFields)),
  }),
  treatments: z.object({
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
    optionSnap: z.array(z.object({ name: nameSchema, ...optionPriceFields })),
    extensionMinutes: extensionMinutesSchema,
    discountYen: yenSchema.optional(),
    adjustmentYen: signedYenSchema.optional(),
    paymentMethod: z.enum(CUSTOMER_PAYMENT_METHODS).optional(),
    payTermsId: idSchema,
    appliedRatePct: percentSchema,
    // A sum of typed amounts, so it may exceed MAX_YEN.
    commissionYen: z.int().nonnegative(),
    note: noteSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  expenses: z.object({
    ...workplaceRecordFields,
    date: dateSchema,
    category: z.enum(EXPENSE_CATEGORIES),
    amountYen: positiveYenSchema,
    memo: noteSchema,
  }),
  attendances: z.object({ ...workplaceRecordFields, date: dateSchema, payTermsId: idSchema }),
  payouts: z.object({
    ...workplaceRecordFields,
    period: z.union([dateSchema, monthSchema]),
    // Totals may exceed MAX_YEN, and are negative when salon fees exceed income.
    expectedYen: z.int(),
    receivedYen: z.int(),
  }),
};

function createCollectionSchema(collectionName) {
  const schema = z.array(RECORD_SCHEMAS[collectionName]);
  return OPTIONAL_COLLECTION_NAMES.includes(collectionName) ? schema.optional() : schema;
}

/** Validates each record by itself. findIntegrityIssue checks the records against each other. */
export const appDataSchema = z.object({
  meta: z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    activeWorkplaceId: idSchema.nullable(),
    lastBackupAt: timestampSchema.nullable(),
  }),
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, createCollectionSchema(name)])),
});
