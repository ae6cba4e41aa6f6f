import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { migrateAppData } from '../../../src/domain/document/migrations';
import { listPayTermsHistory } from '../../../src/domain/pay/payTermsHistory';
import basicBackup from '../../fixtures/backup-basic.json';
import salonRulesBackup from '../../fixtures/backup-salon-rules.json';
import frozenBackup from '../../fixtures/v1-backup.json';

const workplace = { ...basicBackup.workplaces[0], rateFreePct: 60 };
const workplaceId = workplace.id;

function createTreatment(date, ratePct, createdDate = date) {
  const createdAt = new Date(`${createdDate}T12:00`).toISOString();
  return { id: `${date}-${ratePct}`, workplaceId, date, payTermsId: `terms-${ratePct}`, createdAt };
}

/** The workplace's walk-in rate is now 60%. Its records refer to terms of 40% or 50%. */
function migrateRecords(collections) {
  return migrateAppData({
    ...basicBackup,
    workplaces: [workplace],
    payTerms: [40, 50].map((rateFreePct) => ({
      ...workplace,
      id: `terms-${rateFreePct}`,
      workplaceId,
      rateFreePct,
      tiers: [],
    })),
    treatments: [],
    ...collections,
  });
}

function listMigratedRates(collections) {
  const entries = listPayTermsHistory(migrateRecords(collections), workplaceId);
  return entries.map(({ startDate, payTerms }) => [startDate, payTerms.rateFreePct]);
}

describe('the migrated history', () => {
  test('has only the current terms without a worked day', () => {
    expect(listMigratedRates({})).toEqual([[expect.any(String), 60]]);
  });

  test('has an entry for each change between worked days, then the current terms', () => {
    const treatments = [
      createTreatment('2026-09-20', 50),
      createTreatment('2026-09-01', 40),
      createTreatment('2026-09-10', 40),
    ];
    expect(listMigratedRates({ treatments })).toEqual([
      ['2026-09-01', 40],
      ['2026-09-20', 50],
      ['2026-09-21', 60],
    ]);
  });

  test('gives a day the terms of its first-created treatment', () => {
    const treatments = [
      createTreatment('2026-09-01', 40, '2026-09-09'),
      createTreatment('2026-09-01', 50),
    ];
    expect(listMigratedRates({ treatments })[0]).toEqual(['2026-09-01', 50]);
  });

  test('keeps old terms only on the date of a treatment that was logged ahead', () => {
    const treatments = [
      createTreatment('2026-09-01', 40),
      createTreatment('2026-12-24', 40, '2026-09-01'),
    ];
    expect(listMigratedRates({ treatments })).toEqual([
      ['2026-09-01', 40],
      ['2026-09-02', 60],
      ['2026-12-24', 40],
      ['2026-12-25', 60],
    ]);
  });

  test('keeps old terms only on the date of an attendance when there is no treatment', () => {
    const attendances = [
      { id: 'attendance', workplaceId, date: '2026-09-05', payTermsId: 'terms-40' },
    ];
    expect(listMigratedRates({ attendances })).toEqual([
      ['2026-09-04', 60],
      ['2026-09-05', 40],
      ['2026-09-06', 60],
    ]);
  });
});

test('the payouts of days are subtracted from that of their month', () => {
  const amountsByPeriod = {
    '2026-09': 20000,
    '2026-09-01': 6000,
    '2026-09-02': 5000,
    '2026-10-01': 3000,
  };
  const payouts = Object.entries(amountsByPeriod).map(([period, receivedYen]) => ({
    id: period,
    workplaceId,
    period,
    expectedYen: 0,
    receivedYen,
  }));
  expect(migrateRecords({ payouts }).payouts.map((payout) => payout.receivedYen)).toEqual([
    9000, 6000, 5000, 3000,
  ]);
});

test.each([
  ['basic', basicBackup],
  ['salon rules', salonRulesBackup],
  ['frozen', frozenBackup],
])('the migrated %s backup is a valid version 2 document', (_, backup) => {
  const appData = migrateAppData(backup);
  expect(parseBackup(serializeBackup(appData))).toEqual({
    ...appData,
    meta: { ...backup.meta, schemaVersion: 2 },
  });
});
