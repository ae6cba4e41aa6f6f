import * as fc from 'fast-check';

import { listMonths } from '../../../src/domain/dates';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { DATED_COLLECTION_NAMES } from '../../../src/domain/document/collections';
import { listRecordMonths, selectRecords } from '../../../src/domain/document/datedRecords';
import { deleteTreatment, saveTreatment } from '../../../src/domain/edits/treatments';
import { listCommissionChanges } from '../../../src/domain/pay/monthCommissions';
import { calculateTotals } from '../../../src/domain/pay/totals';
import { checkPayout } from '../../../src/domain/reports/payout/payoutCheck';
import { buildReport } from '../../../src/domain/reports/report';
import { buildRecordsCsv } from '../../../src/exports/recordsCsv';
import { sortBy, sumBy } from '../../../src/utils/arrays';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  buildTreatmentDraft,
  createContext,
  getLedger,
  getScope,
  getTotals,
} from '../../builders';
import { createArbitraries, DATES } from '../support/arbitraries';
import { applyEdit, createEditArbitraries } from '../support/editArbitraries';

fc.configureGlobal({ seed: 1, numRuns: 50 });

const PAST_MONTHS = ['2025-12', '2026-09'];
const MONTHS = [...PAST_MONTHS, '2026-10', '2026-11'];

function listTotals(appData) {
  return ['2026', ...MONTHS, ...DATES].map((period) => getTotals(appData, period));
}

function sumTotals(totalsList) {
  const names = Object.keys(totalsList[0]);
  return Object.fromEntries(
    names.map((name) => [name, sumBy(totalsList, (totals) => totals[name])]),
  );
}

function listPastFigures(appData) {
  return PAST_MONTHS.map((month) => getScope(appData, month)).map((scope) => ({
    ledger: getLedger(appData, scope),
    dayTotals: buildReport(appData, scope, '2026-10-23').subperiods,
    treatments: selectRecords(appData, 'treatments', scope),
    payoutCheck: checkPayout(appData, scope),
  }));
}

function readMonthIndexes(appData) {
  return DATED_COLLECTION_NAMES.map((collectionName) =>
    listRecordMonths(appData, collectionName).map((period) =>
      sortBy(selectRecords(appData, collectionName, { period, workplaceId: null }), ({ id }) => id),
    ),
  );
}

/** The copy shares no array with `appData`, so none of its month indexes is cached. */
function copyAppData(appData) {
  return JSON.parse(JSON.stringify(appData));
}

describe.each([
  ['off', false],
  ['on', true],
])('with the salon rules %s', (_, hasSalonRules) => {
  const arbitraries = createArbitraries({ hasSalonRules });
  const { workplace, treatment } = arbitraries;
  const { edits, settingsEdits } = createEditArbitraries(arbitraries);

  /** Runs `check` on a workplace after random edits, followed by a value of each extra arbitrary. */
  function assertAfterEdits(extraArbitraries, check) {
    fc.assert(
      fc.property(workplace, edits, ...extraArbitraries, (description, editList, ...values) => {
        check(editList.reduce(applyEdit, buildAppData(description)), ...values);
      }),
    );
  }

  test('the order of entry changes no figure under one history', () => {
    const treatmentOrders = fc
      .array(treatment, { minLength: 2 })
      .chain((treatments) =>
        fc.tuple(
          fc.constant(treatments),
          fc.shuffledSubarray(treatments, { minLength: treatments.length }),
        ),
      );
    assertAfterEdits([treatmentOrders], (appData, orders) => {
      const [first, second] = orders.map((treatments) => appendRecords(appData, { treatments }));
      expect(listTotals(second)).toEqual(listTotals(first));
    });
  });

  test('adding and then deleting a treatment restores every figure', () => {
    assertAfterEdits([treatment], (appData, fields) => {
      const added = saveTreatment(appData, buildTreatmentDraft(appData, fields), createContext());
      const deleted = deleteTreatment(added.appData, added.treatment.id);
      expect(deleted.appData.treatments).toEqual(appData.treatments);
      expect(listTotals(deleted.appData)).toEqual(listTotals(appData));
    });
  });

  test('a year is the sum of its months', () => {
    assertAfterEdits([], (appData) => {
      const monthTotals = listMonths('2026').map((month) => getTotals(appData, month));
      expect(getTotals(appData, '2026')).toEqual(sumTotals(monthTotals));
    });
  });

  test('the total of all workplaces is their sum, apart from shared worked days', () => {
    assertAfterEdits([workplace], (firstAppData, description) => {
      const appData = appendWorkplace(firstAppData, description);
      const getYearTotals = (workplaceId) =>
        calculateTotals(appData, { period: '2026', workplaceId });
      expect(getYearTotals(null)).toEqual({
        ...sumTotals(appData.workplaces.map(({ id }) => getYearTotals(id))),
        workedDayCount: expect.any(Number),
      });
    });
  });

  test('no edit of the pay settings or the menu changes a past month', () => {
    assertAfterEdits([settingsEdits], (appData, editList) => {
      const nextAppData = editList.reduce(applyEdit, appData);
      expect(listPastFigures(nextAppData)).toEqual(listPastFigures(appData));
    });
  });

  test('stored commissions are up to date after any edits', () => {
    assertAfterEdits([], (appData) => {
      const workplaceId = appData.meta.activeWorkplaceId;
      expect(
        MONTHS.flatMap((month) => listCommissionChanges(appData, { period: month, workplaceId })),
      ).toEqual([]);
    });
  });

  test('a backup restores the same document after any edits', () => {
    assertAfterEdits([], (appData) => {
      expect(parseBackup(serializeBackup(appData))).toEqual(appData);
    });
  });

  test('the month index equals a fresh one after any edits', () => {
    assertAfterEdits([], (appData) => {
      expect(readMonthIndexes(appData)).toEqual(readMonthIndexes(copyAppData(appData)));
    });
  });

  test('the CSV is the same after a restart', () => {
    assertAfterEdits([], (appData) => {
      const scope = getScope(appData, '2026');
      expect(buildRecordsCsv(copyAppData(appData), scope)).toBe(buildRecordsCsv(appData, scope));
    });
  });
});
