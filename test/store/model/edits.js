// The edits of the model-based test. `createPlan(values, { appData, workplace, now })` returns a falsy
// value when the app would not offer the edit, or else:
//   actionName, input  the call to make on the store
//   isUndoable         whether undoLastEdit reverts it
//   canChange(scope)   whether it may change that month at that workplace; by default it may not
//   isRemoved(record)  whether it removes that dated record; by default it does not
//   savedIn            the collection that must then hold a record with `savedFields`, by default `input`
import * as fc from 'fast-check';

import { getBusinessDate, getMonth } from '../../../src/domain/dates';
import { TEMPLATE_IDS } from '../../../src/domain/document/enums';
import { getSelectableMenu } from '../../../src/domain/edits/menu';
import { isLastUnarchivedWorkplace } from '../../../src/domain/edits/workplaces';
import { createArbitraries, priceArbitrary } from '../../domain/support/arbitraries';

const arbitraries = createArbitraries({ hasSalonRules: true });
const menuFields = {
  collectionName: fc.constantFrom('courses', 'options'),
  priceYen: priceArbitrary,
};
const NEW_MENU_ITEMS = {
  courses: { name: 'Foot 45', minutes: 45 },
  options: { name: 'Scrub', sharePct: 33.33 },
};

export function selectItem(items, index) {
  return items[index % items.length];
}

export function createMonthPredicate(...records) {
  return ({ period, workplaceId }) =>
    records.some((record) => record?.workplaceId === workplaceId && record.date.startsWith(period));
}

function planTreatment({ fields, index, isNew }, { appData, workplace }) {
  const stored = isNew ? undefined : selectItem(appData.treatments, index);
  const { courses, options } = getSelectableMenu(appData, workplace.id, stored);
  if (courses.length === 0) return null;
  const { courseName, optionNames, ...draft } = fields;
  const course = selectItem(courses, index);
  const input = {
    ...draft,
    ...(stored && { id: stored.id }),
    workplaceId: workplace.id,
    courseId: course.id,
    optionIds: options.slice(0, optionNames.length).map(({ id }) => id),
    discountYen: Math.min(draft.discountYen, course.priceYen),
  };
  return {
    actionName: 'saveTreatment',
    input,
    isUndoable: true,
    canChange: createMonthPredicate(stored, input),
    savedIn: 'treatments',
  };
}

function planAttendance({ date }, { workplace }) {
  const input = { workplaceId: workplace.id, date };
  return {
    actionName: 'saveAttendance',
    input,
    canChange: createMonthPredicate(input),
    savedIn: 'attendances',
  };
}

function planPayout({ date, receivedYen }, { workplace }) {
  const input = { workplaceId: workplace.id, period: date, receivedYen };
  return { actionName: 'savePayout', input, isUndoable: true, savedIn: 'payouts' };
}

const DELETION_PLANNERS = {
  treatments: ({ id }) => ({ actionName: 'deleteTreatment', input: id, isUndoable: true }),
  expenses: ({ id }) => ({ actionName: 'deleteExpense', input: id, isUndoable: true }),
  payItems: ({ id }) => ({ actionName: 'deletePayItem', input: id, isUndoable: true }),
  attendances: (input) => ({ actionName: 'deleteAttendance', input, isUndoable: true }),
  payouts: (input) => ({
    actionName: 'deletePayout',
    input,
    isUndoable: true,
    canChange: () => false,
  }),
};

function planDeletion({ collectionName, index }, { appData }) {
  const record = selectItem(appData[collectionName], index);
  if (!record) return null;
  return {
    canChange: createMonthPredicate(record),
    isRemoved: ({ id }) => id === record.id,
    ...DELETION_PLANNERS[collectionName](record),
  };
}

function planPaySettings({ fields, shouldApplyToMonth }, { workplace, now }) {
  const currentMonth = getMonth(getBusinessDate(now, workplace));
  return {
    actionName: 'savePaySettings',
    input: { workplaceId: workplace.id, fields, shouldApplyToMonth },
    isUndoable: true,
    canChange: ({ period, workplaceId }) => workplaceId === workplace.id && period >= currentMonth,
  };
}

function planRecalculation({ date, shouldUseCurrentRates, shouldUseCurrentPrices }, { workplace }) {
  const workplaceId = workplace.id;
  return {
    actionName: 'recalculateFromDate',
    input: { workplaceId, fromDate: date, shouldUseCurrentRates, shouldUseCurrentPrices },
    isUndoable: true,
    canChange: createMonthPredicate({ workplaceId, date }),
  };
}

function planWorkplaceEdit({ actionName, template }, { appData, workplace: { id } }) {
  if (actionName === 'addWorkplace') return { actionName, input: { template, name: 'Kaori' } };
  if (actionName === 'updateWorkplace') return { actionName, input: { id, name: '月あかり' } };
  if (isLastUnarchivedWorkplace(appData, id)) return null;
  const isDeleted = ({ workplaceId }) => actionName === 'deleteWorkplace' && workplaceId === id;
  return { actionName, input: id, canChange: isDeleted, isRemoved: isDeleted };
}

function planMenuEdit({ actionName, collectionName, priceYen, index }, { appData, workplace }) {
  const items = getSelectableMenu(appData, workplace.id)[collectionName];
  if (items.length === 0 && actionName !== 'addMenuItem') return null;
  const ids = items.map(({ id }) => id);
  const inputs = {
    addMenuItem: {
      workplaceId: workplace.id,
      fields: { ...NEW_MENU_ITEMS[collectionName], priceYen },
    },
    updateMenuItem: { id: selectItem(ids, index), fields: { priceYen } },
    deleteMenuItem: { id: selectItem(ids, index) },
    reorderMenuItems: { orderedIds: ids.toReversed() },
  };
  return {
    actionName,
    input: { collectionName, ...inputs[actionName] },
    isUndoable: actionName === 'deleteMenuItem',
  };
}

/** `fields` generates the `values` of createPlan, which also get a `date` and an `index`. */
export const EDITS = [
  {
    weight: 6,
    createPlan: planTreatment,
    fields: { fields: arbitraries.treatment, isNew: fc.boolean() },
  },
  { weight: 1, createPlan: planAttendance, fields: {} },
  { weight: 1, createPlan: planPayout, fields: { receivedYen: priceArbitrary } },
  {
    weight: 4,
    createPlan: planDeletion,
    fields: { collectionName: fc.constantFrom('treatments', ...Object.keys(DELETION_PLANNERS)) },
  },
  {
    weight: 3,
    createPlan: planPaySettings,
    fields: { fields: arbitraries.payFields, shouldApplyToMonth: fc.boolean() },
  },
  {
    weight: 2,
    createPlan: planRecalculation,
    fields: { shouldUseCurrentRates: fc.boolean(), shouldUseCurrentPrices: fc.boolean() },
  },
  {
    weight: 2,
    createPlan: planWorkplaceEdit,
    fields: {
      actionName: fc.constantFrom(
        'addWorkplace',
        'updateWorkplace',
        'archiveWorkplace',
        'unarchiveWorkplace',
        'deleteWorkplace',
      ),
      template: fc.constantFrom(...TEMPLATE_IDS),
    },
  },
  {
    weight: 2,
    createPlan: planMenuEdit,
    fields: {
      ...menuFields,
      actionName: fc.constantFrom(
        'addMenuItem',
        'updateMenuItem',
        'deleteMenuItem',
        'reorderMenuItems',
      ),
    },
  },
];
