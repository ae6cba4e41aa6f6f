import { createEmptyAppData } from '../domain/document/appData';
import { deleteAttendance, removeShiftHours, saveAttendance } from '../domain/edits/attendances';
import { deleteExpense, saveExpense } from '../domain/edits/expenses';
import { saveGoal } from '../domain/edits/goals';
import { markBackedUp } from '../domain/edits/lastBackup';
import {
  addMenuItem,
  deleteMenuItem,
  reorderMenuItems,
  updateMenuItem,
} from '../domain/edits/menu';
import { saveMonthTotals, updateRemainders } from '../domain/edits/monthTotals';
import { deletePayItem, savePayItem } from '../domain/edits/payItems';
import { deletePayout, savePayout } from '../domain/edits/payouts';
import { previewPaySettings, savePaySettings } from '../domain/edits/paySettings';
import { previewRecalculation, recalculateFromDate } from '../domain/edits/recalculation';
import { deleteRecurrence, resolveOccurrences } from '../domain/edits/recurrences';
import { deleteTreatment, saveTreatment } from '../domain/edits/treatments';
import {
  activateWorkplace,
  addWorkplace,
  archiveWorkplace,
  deleteWorkplace,
  unarchiveWorkplace,
  updateWorkplace,
} from '../domain/edits/workplaces';
import { previewClosingDay } from '../domain/reports/payout/closingDayPreview';

const UNDOABLE = { isUndoable: true };

/** Binds each domain function `(appData, input, { now, createId })` to the store as `(input)`. */
export function createEditActions({ get, services, commitAppData }) {
  function createContext() {
    return { now: services.clock.getNow(), createId: services.createId };
  }

  function callDomain(domainFunction, input) {
    return domainFunction(get().appData ?? createEmptyAppData(), input, createContext());
  }

  function commitEdit(appData, options) {
    return commitAppData(updateRemainders(appData, createContext()), options);
  }

  function createAction(edit, options) {
    return (input) => commitEdit(callDomain(edit, input), options);
  }

  /** A treatment edit also returns what it recalculated, for the toast. */
  function createTreatmentAction(edit) {
    return (input) => {
      const { appData, ...result } = callDomain(edit, input);
      commitEdit(appData, UNDOABLE);
      return result;
    };
  }

  return {
    saveTreatment: createTreatmentAction(saveTreatment),
    deleteTreatment: createTreatmentAction(deleteTreatment),
    saveExpense: createAction(saveExpense),
    deleteExpense: createAction(deleteExpense, UNDOABLE),
    saveAttendance: createAction(saveAttendance),
    deleteAttendance: createAction(deleteAttendance, UNDOABLE),
    removeShiftHours: createAction(removeShiftHours, UNDOABLE),
    savePayItem: createAction(savePayItem, UNDOABLE),
    deletePayItem: createAction(deletePayItem, UNDOABLE),
    resolveOccurrences: createAction(resolveOccurrences, UNDOABLE),
    deleteRecurrence: createAction(deleteRecurrence, UNDOABLE),
    saveMonthTotals: createAction(saveMonthTotals, UNDOABLE),
    savePayout: createAction(savePayout, UNDOABLE),
    deletePayout: createAction(deletePayout, UNDOABLE),
    saveGoal: createAction(saveGoal, UNDOABLE),

    addWorkplace: createAction(addWorkplace),
    updateWorkplace: createAction(updateWorkplace),
    archiveWorkplace: createAction(archiveWorkplace),
    unarchiveWorkplace: createAction(unarchiveWorkplace),
    deleteWorkplace: createAction(deleteWorkplace),

    addMenuItem: createAction(addMenuItem),
    updateMenuItem: createAction(updateMenuItem),
    deleteMenuItem: createAction(deleteMenuItem, UNDOABLE),
    reorderMenuItems: createAction(reorderMenuItems),

    previewClosingDay: (request) => callDomain(previewClosingDay, request),
    previewPaySettings: (request) => callDomain(previewPaySettings, request),
    savePaySettings: createAction(savePaySettings, UNDOABLE),
    previewRecalculation: (request) => callDomain(previewRecalculation, request),
    recalculateFromDate: createAction(recalculateFromDate, UNDOABLE),

    markBackedUp: () => commitAppData(markBackedUp(get().appData, services.clock.getNow())),

    /** Selecting a workplace is no edit, so the selection stays. */
    undoLastEdit() {
      const { appData, undoAppData } = get();
      if (!undoAppData) return;
      commitAppData(activateWorkplace(undoAppData, appData.meta.activeWorkplaceId));
    },
  };
}
