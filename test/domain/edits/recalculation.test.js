import { deleteMenuItem, updateMenuItem } from '../../../src/domain/edits/menu';
import { previewRecalculation, recalculateFromDate } from '../../../src/domain/edits/recalculation';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  changePaySettings,
  createContext,
  getTotals,
  listTreatmentValues,
} from '../../builders';

const RATES = { shouldUseCurrentRates: true };
const PRICES = { shouldUseCurrentPrices: true };

function updateFirstItem(appData, collectionName, fields) {
  return updateMenuItem(
    appData,
    { collectionName, id: appData[collectionName][0].id, fields },
    createContext(),
  );
}

function archiveFirstCourse(appData) {
  return deleteMenuItem(appData, { collectionName: 'courses', id: appData.courses[0].id });
}

function createRequest(appData, choice) {
  return { workplaceId: appData.meta.activeWorkplaceId, fromDate: '2026-09-15', ...choice };
}

function recalculateSeptember(appData, choice) {
  return recalculateFromDate(appData, createRequest(appData, choice), createContext());
}

/** Each treatment earned 5,500. Since then the rate, the course and the option have all gone up. */
function buildOutdatedRecords(dates) {
  let appData = buildAppData({
    options: [{ name: 'Head', priceYen: 1000, sharePct: 50 }],
    treatments: dates.map((date) => ({ date, optionNames: ['Head'] })),
  });
  appData = changePaySettings(appData, { rateFreePct: 60 });
  appData = updateFirstItem(appData, 'courses', { priceYen: 12000 });
  return updateFirstItem(appData, 'options', { priceYen: 2000 });
}

describe('recalculateFromDate', () => {
  test.each([
    ['rates', RATES, 6500],
    ['prices', PRICES, 7000],
    ['rates and prices', { ...RATES, ...PRICES }, 8200],
  ])('applies the current %s', (_, choice, expectedYen) => {
    const appData = recalculateSeptember(buildOutdatedRecords(['2026-09-20']), choice);
    expect(appData.treatments[0].commissionYen).toBe(expectedYen);
  });

  test('covers fromDate to the end of its month', () => {
    const dates = ['2026-09-14', '2026-09-15', '2026-09-30', '2026-10-01'];
    const appData = recalculateSeptember(buildOutdatedRecords(dates), RATES);
    expect(listTreatmentValues(appData, 'commissionYen')).toEqual([5500, 6500, 6500, 5500]);
  });

  test('gives forgotten treatments of the same days the current rates, and no others', () => {
    const appData = recalculateSeptember(buildOutdatedRecords(['2026-10-05']), RATES);
    const treatments = ['2026-09-14', '2026-09-15', '2026-10-01'].map((date) => ({ date }));
    const commissions = listTreatmentValues(
      appendRecords(appData, { treatments }),
      'commissionYen',
    );
    expect(commissions.slice(1)).toEqual([6000, 7200, 6000]);
  });

  test('keeps the price of an archived course', () => {
    const appData = archiveFirstCourse(buildOutdatedRecords(['2026-09-20']));
    expect(recalculateSeptember(appData, PRICES).treatments[0].coursePriceSnap).toBe(10000);
  });

  test('leaves other workplaces unchanged', () => {
    const appData = appendWorkplace(buildOutdatedRecords(['2026-09-20']), {
      treatments: [{ date: '2026-09-20' }],
    });
    expect(recalculateSeptember(appData, RATES).treatments[1]).toBe(appData.treatments[1]);
  });

  test('applies the current rates to a day with no customers', () => {
    let appData = buildAppData({ attendances: [{ date: '2026-09-20' }] });
    appData = changePaySettings(appData, { dailyAllowanceYen: 700 });
    expect(getTotals(recalculateSeptember(appData, RATES), '2026-09').allowanceYen).toBe(700);
  });

  test('applies the fixed pay of a course with the current prices', () => {
    const fixedPayYen = { free: 4200, nominated: 4200, regular: 4200 };
    let appData = buildAppData({ treatments: [{ date: '2026-09-20' }] });
    appData = updateFirstItem(appData, 'courses', { fixedPayYen });
    expect(recalculateSeptember(appData, PRICES).treatments[0].commissionYen).toBe(4200);
  });

  test('lowers a discount that exceeds the current course price', () => {
    let appData = buildAppData({ treatments: [{ date: '2026-09-20', discountYen: 5000 }] });
    appData = updateFirstItem(appData, 'courses', { priceYen: 3000 });
    expect(recalculateSeptember(appData, PRICES).treatments[0].discountYen).toBe(3000);
  });
});

describe('previewRecalculation', () => {
  function previewSeptember(appData, choice) {
    return previewRecalculation(appData, createRequest(appData, choice), createContext());
  }

  test('gives the take-home of the whole month before and after', () => {
    expect(
      previewSeptember(buildOutdatedRecords(['2026-09-01', '2026-09-20']), RATES),
    ).toMatchObject({ period: '2026-09', beforeYen: 11000, afterYen: 12000, hasChanges: true });
  });

  test('has no changes when the records are up to date', () => {
    const appData = buildAppData({ treatments: [{ date: '2026-09-20' }] });
    expect(previewSeptember(appData, { ...RATES, ...PRICES }).hasChanges).toBe(false);
  });

  test('lists the archived items that keep their price', () => {
    const appData = archiveFirstCourse(buildOutdatedRecords(['2026-09-20']));
    expect(previewSeptember(appData, PRICES).archivedItems).toMatchObject([
      { name: 'Standard 60' },
    ]);
  });
});
