// The model's edits of expenses, pay items, their recurrences and goals. edits.js describes a plan.
import * as fc from 'fast-check';

import { getLocalDate, getMonth } from '../../../src/domain/dates';
import { PAY_ITEM_KINDS } from '../../../src/domain/document/enums';
import { listRecurrences } from '../../../src/domain/edits/recurrences';
import { findDueOccurrences } from '../../../src/domain/reports/calendar/dueOccurrences';
import { priceArbitrary } from '../../domain/support/arbitraries';
import { createMonthPredicate, selectItem } from './edits';

const ENTRY_FIELDS = {
  amountYen: priceArbitrary,
  isNew: fc.boolean(),
  isRecurring: fc.boolean(),
  shouldUpdateRecurrence: fc.boolean(),
};

function planEntry({ collectionName, ownFields }, values, { appData, workplace }) {
  const { date, amountYen, index, isNew, isRecurring, shouldUpdateRecurrence } = values;
  const stored = isNew ? undefined : selectItem(appData[collectionName], index);
  const savedFields = {
    memo: '',
    ...stored,
    ...ownFields,
    workplaceId: workplace.id,
    date,
    amountYen,
  };
  return {
    input: { ...savedFields, isRecurring, shouldUpdateRecurrence },
    canChange: createMonthPredicate(stored, savedFields),
    savedIn: collectionName,
    savedFields,
  };
}

function planExpense(values, state) {
  const target = { collectionName: 'expenses', ownFields: { category: 'other' } };
  return { actionName: 'saveExpense', ...planEntry(target, values, state) };
}

function planPayItem({ kind, ...values }, state) {
  const target = { collectionName: 'payItems', ownFields: { kind, withholdingYen: 0 } };
  return { actionName: 'savePayItem', isUndoable: true, ...planEntry(target, values, state) };
}

function planOccurrences({ shouldSkip }, { appData, now }) {
  const { occurrences } = findDueOccurrences(appData, getLocalDate(now));
  if (occurrences.length === 0) return null;
  return {
    actionName: 'resolveOccurrences',
    input: occurrences.map(({ recurrenceId, month }) => ({ recurrenceId, month, shouldSkip })),
    isUndoable: true,
    ...(!shouldSkip && { canChange: createMonthPredicate(...occurrences) }),
  };
}

function planRecurrenceDeletion({ index }, { appData }) {
  const recurrence = selectItem(listRecurrences(appData), index);
  return recurrence && { actionName: 'deleteRecurrence', input: recurrence.id, isUndoable: true };
}

function planGoal({ date, takeHomeYen }) {
  return {
    actionName: 'saveGoal',
    input: { startMonth: getMonth(date), takeHomeYen },
    isUndoable: true,
  };
}

export const ENTRY_EDITS = [
  { weight: 2, createPlan: planExpense, fields: ENTRY_FIELDS },
  {
    weight: 2,
    createPlan: planPayItem,
    fields: { ...ENTRY_FIELDS, kind: fc.constantFrom(...PAY_ITEM_KINDS) },
  },
  { weight: 2, createPlan: planOccurrences, fields: { shouldSkip: fc.boolean() } },
  { weight: 1, createPlan: planRecurrenceDeletion, fields: {} },
  { weight: 1, createPlan: planGoal, fields: { takeHomeYen: fc.option(priceArbitrary) } },
];
