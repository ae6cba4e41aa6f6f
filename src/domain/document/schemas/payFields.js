import { z } from 'zod';

import { mapValues, pickBy } from '../../../utils/objects';
import {
  DISCOUNT_POLICIES,
  PAY_CYCLES,
  PAY_METHODS,
  RATE_BASES,
  ROUNDING_MODES,
  ROUNDING_UNITS_YEN,
  TIER_BASES,
} from '../enums';
import { minutesSchema, percentSchema, timeSchema, yenSchema } from './fieldSchemas';

/**
 * The fields that a Workplace and its PayTerms share. A field with a `defaultValue` is a salon rule:
 * it may be absent, and its default changes no figure.
 */
const PAY_FIELDS = {
  payMethod: { schema: z.enum(PAY_METHODS) },
  hourlyRateYen: { schema: yenSchema },
  rateFreePct: { schema: percentSchema },
  rateNominatedPct: { schema: percentSchema },
  rateRegularPct: { schema: percentSchema },
  nominationFeeYen: { schema: yenSchema },
  nominationFeeSharePct: { schema: percentSchema },
  withholdingOn: { schema: z.boolean() },
  withholdingPct: { schema: percentSchema },
  regularFeeYen: { schema: yenSchema.nullable(), defaultValue: null },
  regularFeeSharePct: { schema: percentSchema.nullable(), defaultValue: null },
  extensionUnitMinutes: { schema: minutesSchema, defaultValue: 30 },
  extensionPriceYen: { schema: yenSchema, defaultValue: 0 },
  extensionFixedPayYen: { schema: yenSchema.nullable(), defaultValue: null },
  discountPolicy: { schema: z.enum(DISCOUNT_POLICIES), defaultValue: 'beforeRate' },
  tierBasis: { schema: z.enum(TIER_BASES), defaultValue: 'allNominations' },
  dailyGuaranteeYen: { schema: yenSchema, defaultValue: 0 },
  dailyAllowanceYen: { schema: yenSchema, defaultValue: 0 },
  salonFeePerDayYen: { schema: yenSchema, defaultValue: 0 },
  salonFeePerTreatmentYen: { schema: yenSchema, defaultValue: 0 },
  salonFeePct: { schema: percentSchema, defaultValue: 0 },
  salonFeeDailyCapYen: { schema: yenSchema.nullable(), defaultValue: null },
  payCycle: { schema: z.enum(PAY_CYCLES), defaultValue: 'monthly' },
  rateBase: { schema: z.enum(RATE_BASES), defaultValue: 'price' },
  lateNightBonusYen: { schema: yenSchema, defaultValue: 0 },
  lateNightBonusStartTime: { schema: timeSchema, defaultValue: '23:00' },
  hourlyGuaranteeYen: { schema: yenSchema, defaultValue: 0 },
  roundingUnitYen: { schema: z.literal(ROUNDING_UNITS_YEN), defaultValue: 1 },
  roundingMode: { schema: z.enum(ROUNDING_MODES), defaultValue: 'down' },
};

const SALON_RULE_FIELDS = pickBy(PAY_FIELDS, (field) => 'defaultValue' in field);

export const PAY_FIELD_NAMES = Object.keys(PAY_FIELDS);

export const SALON_RULE_DEFAULTS = mapValues(SALON_RULE_FIELDS, (field) => field.defaultValue);

/** No schema has a default, so that parsing leaves an absent rule absent. */
export const PAY_FIELD_SCHEMAS = mapValues(PAY_FIELDS, ({ schema }, name) =>
  name in SALON_RULE_FIELDS ? schema.optional() : schema,
);
