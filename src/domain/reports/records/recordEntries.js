// An entry is one row of the list of records: a `record` and its `type`, with
// - `amountYen`: what it adds to its total. A cost is negative.
// - `grossYen`: the sales or the price that amountYen is a share of, or else 0.
// - `dayOfMonth`: null for the payout of a whole month.
// - `shiftMinutes`: the start of a treatment, or else 0.
import { concatBy, findById } from '../../../utils/arrays';
import { getDayOfMonth, getPeriodUnit } from '../../dates';
import { DATED_COLLECTION_NAMES } from '../../document/collections';
import {
  getCreationKey,
  getMonthRecords,
  getRecordPeriod,
  selectRecords,
} from '../../document/datedRecords';
import { calculateBusinessAmount } from '../../pay/businessUse';
import { listDays } from '../../pay/days';
import { getRecordPayTerms } from '../../pay/payTerms';
import { calculateSales } from '../../pay/sales';
import { RULE_SUPPLEMENT_NAMES, sumDays } from '../../pay/totals';
import { toShiftMinutes } from '../../times';
import { isLargeExpense, isUnexplainedExpense } from '../tax/expenseChecks';
import { SALON_FEE_CATEGORY } from '../tax/taxFigures';

function selectPayItems(appData, scope, kind) {
  return selectRecords(appData, 'payItems', scope).filter((item) => item.kind === kind);
}

/** Returns a record for each of `totalNames` that is not 0 on a day. These are derived, not stored. */
function listDayRuleRecords(appData, scope, totalNames) {
  return concatBy(listDays(appData, scope), (day) => {
    const { date, workplaceId } = day;
    const totals = sumDays(appData, [day]);
    return totalNames
      .filter((totalName) => totals[totalName] !== 0)
      .map((totalName) => ({
        id: `${date} ${workplaceId} ${totalName}`,
        date,
        workplaceId,
        totalName,
        amountYen: totals[totalName],
      }));
  });
}

/** Where the records of each entry type come from, and what they amount to. */
const ENTRY_SOURCES = {
  treatment: {
    listRecords: (appData, scope) => selectRecords(appData, 'treatments', scope),
    getAmount: (treatment) => treatment.commissionYen,
    getGross: (treatment, appData) =>
      calculateSales(treatment, getRecordPayTerms(appData, treatment)),
    getShiftMinutes: ({ startTime, workplaceId }, appData) =>
      toShiftMinutes(startTime, findById(appData.workplaces, workplaceId)),
  },
  supplement: {
    listRecords: (appData, scope) => listDayRuleRecords(appData, scope, RULE_SUPPLEMENT_NAMES),
    getAmount: (record) => record.amountYen,
  },
  otherIncome: {
    listRecords: (appData, scope) => selectPayItems(appData, scope, 'otherIncome'),
    getAmount: (item) => item.amountYen,
  },
  expense: {
    listRecords: (appData, scope) => selectRecords(appData, 'expenses', scope),
    getAmount: (expense) => 0 - calculateBusinessAmount(expense),
    getGross: (expense) => expense.amountYen,
  },
  dayFee: {
    listRecords: (appData, scope) => listDayRuleRecords(appData, scope, ['dayFeeYen']),
    getAmount: (record) => -record.amountYen,
  },
  salonCharge: {
    listRecords: (appData, scope) => selectPayItems(appData, scope, 'salonCharge'),
    getAmount: (item) => -item.amountYen,
  },
  payout: {
    listRecords: (appData, scope) => selectRecords(appData, 'payouts', scope),
    getAmount: (payout) => payout.receivedYen,
  },
  shift: {
    listRecords: (appData, scope) => selectRecords(appData, 'attendances', scope),
    getAmount: () => 0,
  },
};

/** In the order of a day's rows. */
export const ENTRY_TYPES = Object.keys(ENTRY_SOURCES);

const STORED_TYPES = ['treatment', 'otherIncome', 'expense', 'salonCharge', 'payout', 'shift'];
const SALON_FEE_TYPES = ['dayFee', 'salonCharge'];
const AFTER_LAST_DAY = 32;

/** What each `kind` of a filter selects. */
const KIND_SELECTIONS = {
  income: { types: ['treatment', 'supplement', 'otherIncome'] },
  treatment: { types: ['treatment'] },
  otherIncome: { types: ['otherIncome'] },
  expense: { types: ['expense'] },
  unexplainedExpense: { types: ['expense'], isExpenseSelected: isUnexplainedExpense },
  largeExpense: { types: ['expense'], isExpenseSelected: isLargeExpense },
  salonFee: { types: SALON_FEE_TYPES },
  payout: { types: ['payout'] },
  shift: { types: ['shift'] },
};

function getSelection({ kind, category }) {
  if (!category) return kind ? KIND_SELECTIONS[kind] : { types: STORED_TYPES };
  return {
    types: !kind && category === SALON_FEE_CATEGORY ? ['expense', ...SALON_FEE_TYPES] : ['expense'],
    isExpenseSelected: (expense) => expense.category === category,
  };
}

function createEntry(appData, type, record) {
  const { getAmount, getGross, getShiftMinutes } = ENTRY_SOURCES[type];
  const period = getRecordPeriod(record);
  return {
    type,
    record,
    amountYen: getAmount(record),
    grossYen: getGross?.(record, appData) ?? 0,
    dayOfMonth: getPeriodUnit(period) === 'day' ? getDayOfMonth(period) : null,
    shiftMinutes: getShiftMinutes?.(record, appData) ?? 0,
  };
}

/** Sorts the entries of one month, newest first. The payout of the whole month is the newest. */
function compareEntries(first, second) {
  return (
    (second.dayOfMonth ?? AFTER_LAST_DAY) - (first.dayOfMonth ?? AFTER_LAST_DAY) ||
    second.shiftMinutes - first.shiftMinutes ||
    ENTRY_TYPES.indexOf(first.type) - ENTRY_TYPES.indexOf(second.type) ||
    (getCreationKey(first.record) > getCreationKey(second.record) ? -1 : 1)
  );
}

/**
 * Returns the entries of `month`, newest first. Every field of the filter is optional. A `category`
 * without a `kind` is a tax account, so SALON_FEE_CATEGORY then includes the salon's fees and charges.
 */
export function listMonthEntries(appData, month, { workplaceId, kind, category }) {
  const { types, isExpenseSelected = () => true } = getSelection({ kind, category });
  const entries = concatBy(types, (type) => {
    const records = ENTRY_SOURCES[type].listRecords(appData, { period: month, workplaceId });
    const selectedRecords = type === 'expense' ? records.filter(isExpenseSelected) : records;
    return selectedRecords.map((record) => createEntry(appData, type, record));
  });
  return entries.sort(compareEntries);
}

/** Returns the parts of `appData` whose change can change the entries of `month`. */
export function listMonthDependencies(appData, month) {
  return [
    appData.workplaces,
    appData.payTermsHistory,
    ...DATED_COLLECTION_NAMES.map((name) => getMonthRecords(appData, name, month)),
  ];
}
