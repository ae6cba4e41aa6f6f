// An edit is plain data with a `type`, so that fast-check can print and shrink a failing sequence.
import * as fc from 'fast-check';

import { deleteAttendance } from '../../../src/domain/edits/attendances';
import { deleteExpense } from '../../../src/domain/edits/expenses';
import { deleteMenuItem, updateMenuItem } from '../../../src/domain/edits/menu';
import { deletePayout } from '../../../src/domain/edits/payouts';
import { recalculateFromDate } from '../../../src/domain/edits/recalculation';
import { deleteTreatment } from '../../../src/domain/edits/treatments';
import { appendRecords, changePaySettings, createContext, editTreatment } from '../../builders';
import { dateArbitrary, priceArbitrary } from './arbitraries';

/** `record` is the one that the edit's `collectionName` and `index` select, if it has them. */
const EDIT_FUNCTIONS = {
  changePay: (appData, { fields, shouldApplyToMonth }) =>
    changePaySettings(appData, fields, { shouldApplyToMonth }),
  changePrice: (appData, { collectionName, priceYen }, { id }) =>
    updateMenuItem(appData, { collectionName, id, fields: { priceYen } }),
  deleteMenuItem: (appData, { collectionName }, { id }) =>
    deleteMenuItem(appData, { collectionName, id }),
  addRecords: (appData, { records }) => appendRecords(appData, records),
  moveTreatment: (appData, { date }, record) => editTreatment(appData, record, { date }).appData,
  deleteTreatment: (appData, _, { id }) => deleteTreatment(appData, id).appData,
  deleteExpense: (appData, _, { id }) => deleteExpense(appData, id),
  deleteAttendance: (appData, _, record) => deleteAttendance(appData, record),
  deletePayout: (appData, _, record) => deletePayout(appData, record),
  recalculate: (appData, edit) =>
    recalculateFromDate(
      appData,
      { ...edit, workplaceId: appData.meta.activeWorkplaceId },
      createContext(),
    ),
};

export function applyEdit(appData, edit) {
  const records = appData[edit.collectionName];
  if (records?.length === 0) return appData;
  return EDIT_FUNCTIONS[edit.type](appData, edit, records?.[edit.index % records.length]);
}

function createEditArbitrary(type, fields) {
  return fc.record({ type: fc.constant(type), ...fields });
}

function createRecordSelector(...collectionNames) {
  return { collectionName: fc.constantFrom(...collectionNames), index: fc.nat() };
}

/** `arbitraries` is the result of createArbitraries. */
export function createEditArbitraries({ payFields, records }) {
  const menuItem = createRecordSelector('courses', 'options');
  const changePay = createEditArbitrary('changePay', {
    fields: payFields,
    shouldApplyToMonth: fc.boolean(),
  });
  const changePrice = createEditArbitrary('changePrice', { ...menuItem, priceYen: priceArbitrary });
  const settingsEdit = fc.oneof(
    changePay,
    changePrice,
    createEditArbitrary('deleteMenuItem', menuItem),
  );

  // No menu item is deleted here, because later treatments select theirs by name.
  const anyEdit = fc.oneof(
    changePay,
    changePrice,
    createEditArbitrary('addRecords', { records }),
    createEditArbitrary('moveTreatment', {
      ...createRecordSelector('treatments'),
      date: dateArbitrary,
    }),
    createEditArbitrary('deleteTreatment', createRecordSelector('treatments')),
    createEditArbitrary('deleteExpense', createRecordSelector('expenses')),
    createEditArbitrary('deleteAttendance', createRecordSelector('attendances')),
    createEditArbitrary('deletePayout', createRecordSelector('payouts')),
    createEditArbitrary('recalculate', {
      fromDate: dateArbitrary,
      shouldUseCurrentRates: fc.boolean(),
      shouldUseCurrentPrices: fc.boolean(),
    }),
  );
  return {
    settingsEdits: fc.array(settingsEdit, { minLength: 1 }),
    edits: fc.array(anyEdit, { minLength: 3 }),
  };
}
