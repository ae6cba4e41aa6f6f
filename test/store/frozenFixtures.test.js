import { readFileSync } from 'node:fs';

import { parseBackup } from '../../src/domain/document/backup';
import { calculateMonthCommissions } from '../../src/domain/pay/monthCommissions';
import { calculateTotals } from '../../src/domain/pay/totals';
import { checkPayout } from '../../src/domain/reports/payout/payoutCheck';
import { buildAppData, getScope, getTotals } from '../builders';
import storedValues from '../fixtures/v1-storage.json';
import { addExpense, loadStoredAppData, startStore } from './support';

const YEAR_SCOPE = { period: '2026', workplaceId: null };

describe('the schemaVersion 1 backup', () => {
  const backupText = readFileSync(require.resolve('../fixtures/v1-backup.json'), 'utf8');

  test('has the same totals for a month with every salon rule', () => {
    expect(getTotals(parseBackup(backupText), '2026-09')).toMatchObject({
      salesYen: 35000,
      commissionYen: 22300,
      guaranteeYen: 10000,
      allowanceYen: 1000,
      withholdingYen: 3399,
      salonFeeYen: 1500,
      expensesYen: 1200,
      takeHomeYen: 27201,
    });
  });

  test('has the same totals for the year at every workplace', () => {
    expect(calculateTotals(parseBackup(backupText), YEAR_SCOPE)).toMatchObject({
      treatmentCount: 4,
      incomeYen: 46658,
      takeHomeYen: 37736,
    });
  });

  test('gives the same commissions when they are calculated again', () => {
    const appData = parseBackup(backupText);
    const scope = { period: '2026-09', workplaceId: appData.meta.activeWorkplaceId };
    const entries = calculateMonthCommissions(appData, scope);

    expect(entries.map(({ commission }) => commission.commissionYen)).toEqual([13200, 9100]);
  });

  test('has the same short payout', () => {
    const appData = parseBackup(backupText);

    expect(checkPayout(appData, getScope(appData, '2026-09-30')).differenceYen).toBe(-973);
  });
});

describe('the schemaVersion 1 storage dump', () => {
  let store;

  beforeEach(async () => {
    store = await startStore({ appData: null, storedValues, now: new Date('2026-10-25T00:00Z') });
  });

  test('loads the records of the root and of the page', () => {
    const { appData } = store.getState();

    expect(appData.expenses).toHaveLength(202);
    expect(calculateTotals(appData, YEAR_SCOPE)).toMatchObject({
      expensesYen: 4500,
      takeHomeYen: 35236,
    });
  });

  test('loads the preferences', () => {
    expect(store.getState().preferences).toMatchObject({
      theme: 'dark',
      areAmountsHidden: true,
      isAppLockEnabled: true,
      backupReminderDismissedDate: '2026-10-20',
    });
  });

  test('loads the data that the last restore replaced', async () => {
    const [{ key, replacedAt }] = store.getState().earlierCopies;
    const { appData } = await store.actions.recoverEarlierCopy(key);

    expect(replacedAt).toBe('2026-10-23T12:40:00.000Z');
    expect(calculateTotals(appData, YEAR_SCOPE).takeHomeYen).toBe(5000);
  });

  test('lists that data with its counts', () => {
    expect(store.getState().earlierCopies).toMatchObject([{ summary: { treatmentCount: 1 } }]);
  });

  test('keeps that data as the oldest copy through another restore', async () => {
    await store.actions.restoreAppData(buildAppData());

    expect(store.getState().earlierCopies.map(({ summary }) => summary.expenseCount)).toEqual([
      202, 0,
    ]);
  });

  test('stores a new edit with the existing records', async () => {
    await addExpense(store, 236);
    const appData = await loadStoredAppData(store.storage);

    expect(calculateTotals(appData, YEAR_SCOPE).takeHomeYen).toBe(35000);
  });
});

describe('the schemaVersion 1 storage dump, as a "copy of the damaged data"', () => {
  async function recoverDump(damagedValues) {
    const { actions } = await startStore({ appData: null });
    return actions.recoverStorageDump(JSON.stringify({ ...storedValues, ...damagedValues }));
  }

  test('gives the same totals when every value is intact', async () => {
    const { appData, damage } = await recoverDump({});

    expect(damage).toBeNull();
    expect(calculateTotals(appData, YEAR_SCOPE).takeHomeYen).toBe(35236);
  });

  test('counts the records of a missing page', async () => {
    const { appData, damage } = await recoverDump({ 'tedori/appData/expenses/0/b': undefined });

    expect(appData.expenses).toHaveLength(2);
    expect(damage.lostCounts).toEqual({ expenses: 200 });
  });

  test('gives the data that a restore replaced when nothing else is left', async () => {
    const { appData } = await recoverDump({ 'tedori/appData': '{' });

    expect(calculateTotals(appData, YEAR_SCOPE).takeHomeYen).toBe(5000);
  });
});
