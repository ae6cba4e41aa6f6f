import { readFileSync } from 'node:fs';

import { parseBackup } from '../../src/domain/document/backup';
import { calculateMonthCommissions } from '../../src/domain/pay/monthCommissions';
import { calculateTotals } from '../../src/domain/pay/totals';
import { checkPayout } from '../../src/domain/reports/payoutCheck';
import { getScope, getTotals } from '../builders';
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
    const replacedAppData = await store.actions.loadReplacedAppData();

    expect(store.getState().replacedAt).toBe('2026-10-23T12:40:00.000Z');
    expect(calculateTotals(replacedAppData, YEAR_SCOPE).takeHomeYen).toBe(5000);
  });

  test('stores a new edit with the existing records', async () => {
    await addExpense(store, 236);
    const appData = await loadStoredAppData(store.storage);

    expect(calculateTotals(appData, YEAR_SCOPE).takeHomeYen).toBe(35000);
  });
});
