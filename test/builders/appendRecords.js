import { getBusinessDate } from '../../src/domain/dates';
import { saveAttendance } from '../../src/domain/edits/attendances';
import { saveExpense } from '../../src/domain/edits/expenses';
import { getSelectableMenu } from '../../src/domain/edits/menu';
import { savePayItem } from '../../src/domain/edits/payItems';
import { savePayout } from '../../src/domain/edits/payouts';
import { saveTreatment } from '../../src/domain/edits/treatments';
import { findById } from '../../src/utils/arrays';
import { DEFAULT_NOW } from '../fakes/createFakeClock';
import { createContext } from './createContext';
import { getByName } from './queries';

/** Unless it says otherwise, a record is of today at the active workplace. */
function applyRecordDefaults(appData, fields, now) {
  const { workplaceId = appData.meta.activeWorkplaceId } = fields;
  const date = getBusinessDate(now, findById(appData.workplaces, workplaceId));
  return { date, ...fields, workplaceId };
}

/**
 * Returns a draft for saveTreatment: a walk-in at 12:00 for the first course, unless `fields` differ.
 * `fields.courseName` and `fields.optionNames` select menu items by name.
 */
export function buildTreatmentDraft(appData, fields = {}, now = DEFAULT_NOW) {
  const { courseName, optionNames = [], ...draft } = applyRecordDefaults(appData, fields, now);
  const { courses, options } = getSelectableMenu(appData, draft.workplaceId);
  return {
    startTime: '12:00',
    customerType: 'free',
    courseId: (courseName ? getByName(courses, courseName) : courses[0]).id,
    optionIds: optionNames.map((name) => getByName(options, name).id),
    ...draft,
  };
}

function appendTreatment(appData, fields, context) {
  return saveTreatment(appData, buildTreatmentDraft(appData, fields), context).appData;
}

function appendExpense(appData, fields, context) {
  const draft = { category: 'transport', amountYen: 1000, memo: '', ...fields };
  return saveExpense(appData, draft, context);
}

function appendPayItem(appData, fields, context) {
  const draft = { kind: 'otherIncome', amountYen: 10000, withholdingYen: 0, memo: '', ...fields };
  return savePayItem(appData, draft, context);
}

const APPEND_FUNCTIONS = {
  treatments: appendTreatment,
  expenses: appendExpense,
  attendances: saveAttendance,
  payItems: appendPayItem,
  payouts: savePayout,
};

/**
 * Logs records at `workplaceId` as of `now`: `treatments` (see buildTreatmentDraft), `expenses`
 * (¥1,000 of transport by default), `payItems` (¥10,000 of other pay by default),
 * `attendances: [{ date, startTime, endTime }]` and `payouts: [{ period, receivedYen }]`.
 */
export function appendRecords(appData, { workplaceId, now = DEFAULT_NOW, ...collections }) {
  let nextAppData = appData;
  for (const [collectionName, appendRecord] of Object.entries(APPEND_FUNCTIONS)) {
    for (const fields of collections[collectionName] ?? []) {
      const record = applyRecordDefaults(appData, { workplaceId, ...fields }, now);
      nextAppData = appendRecord(nextAppData, record, createContext(now));
    }
  }
  return nextAppData;
}
