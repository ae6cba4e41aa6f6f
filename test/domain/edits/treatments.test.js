import { deleteMenuItem, updateMenuItem } from '../../../src/domain/edits/menu';
import { deleteTreatment, saveTreatment } from '../../../src/domain/edits/treatments';
import {
  appendRecords,
  appendWorkplace,
  buildAppData,
  buildTreatmentDraft,
  changePaySettings,
  createContext,
  editTreatment,
  getTotals,
  listTreatmentValues,
} from '../../builders';

const tiers = [{ minMonthlyNominations: 3, bonusPct: 5 }];
const NOMINATED = { customerType: 'nominated' };
const REGULAR = { customerType: 'regular' };

function addTreatment(appData, fields) {
  return saveTreatment(appData, buildTreatmentDraft(appData, fields), createContext());
}

function listRates(appData) {
  return listTreatmentValues(appData, 'appliedRatePct');
}

describe('adding a treatment', () => {
  test('stores snapshots of its course and options', () => {
    const appData = buildAppData({ options: [{ name: 'Head', priceYen: 1200, sharePct: 40 }] });
    expect(addTreatment(appData, { optionNames: ['Head'] }).treatment).toMatchObject({
      courseNameSnap: 'Standard 60',
      coursePriceSnap: 10000,
      courseMinutesSnap: 60,
      optionSnap: [{ name: 'Head', priceYen: 1200, sharePct: 40 }],
    });
  });

  test('stores two equal treatments as two records', () => {
    const appData = buildAppData({ treatments: [{}, {}] });
    expect(new Set(listTreatmentValues(appData, 'id')).size).toBe(2);
  });

  test('raises every treatment of the month when it reaches a tier', () => {
    const appData = buildAppData({
      tiers,
      treatments: [{ date: '2026-10-01' }, NOMINATED, NOMINATED],
    });
    expect(listRates(addTreatment(appData, NOMINATED).appData)).toEqual([55, 65, 65, 65]);
  });

  test.each([
    ['nominated', 2],
    ['free', 0],
  ])('reports that a third, %s treatment changed %i others', (customerType, expectedCount) => {
    const appData = buildAppData({ tiers, treatments: [NOMINATED, NOMINATED] });
    expect(addTreatment(appData, { customerType }).recalculatedCount).toBe(expectedCount);
  });

  test('counts no nomination of another month', () => {
    const treatments = [{ ...NOMINATED, date: '2026-09-30' }, NOMINATED, NOMINATED];
    expect(listRates(buildAppData({ tiers, treatments }))).toEqual([60, 60, 60]);
  });

  test('counts no nomination of another workplace', () => {
    const description = { tiers, treatments: [NOMINATED, NOMINATED] };
    expect(listRates(appendWorkplace(buildAppData(description), description))).toEqual([
      60, 60, 60, 60,
    ]);
  });

  test.each([
    ['nominated', [70, 70, 60]],
    ['regular', [75, 75, 75]],
  ])(
    'counts only regulars under regularOnly: a third, %s treatment gives %j',
    (customerType, expectedRates) => {
      const treatments = [REGULAR, REGULAR, { customerType }];
      const appData = buildAppData({ workplace: { tierBasis: 'regularOnly' }, tiers, treatments });
      expect(listRates(appData)).toEqual(expectedRates);
    },
  );

  test('recalculates earlier treatments at the prices they were logged with', () => {
    let appData = buildAppData({ tiers, treatments: [NOMINATED, NOMINATED] });
    const { id } = appData.courses[0];
    appData = updateMenuItem(appData, {
      collectionName: 'courses',
      id,
      fields: { priceYen: 20000 },
    });
    appData = appendRecords(appData, { treatments: [NOMINATED] });
    expect(listTreatmentValues(appData, 'commissionYen')).toEqual([6500, 6500, 13000]);
  });
});

describe('deleting a treatment', () => {
  const appData = buildAppData({ tiers, treatments: [NOMINATED, NOMINATED, NOMINATED] });

  test('lowers the others when the month falls below a tier', () => {
    expect(listRates(deleteTreatment(appData, appData.treatments[2].id).appData)).toEqual([60, 60]);
  });

  test('reports how many others changed', () => {
    expect(deleteTreatment(appData, appData.treatments[2].id).recalculatedCount).toBe(2);
  });
});

describe('editing a treatment', () => {
  test('updates the totals of its day', () => {
    const appData = buildAppData({ treatments: [{}] });
    const result = editTreatment(appData, appData.treatments[0], REGULAR);
    expect(getTotals(result.appData, '2026-10-23')).toMatchObject({
      treatmentCount: 1,
      commissionYen: 7000,
    });
  });

  test('keeps createdAt and sets updatedAt', () => {
    const appData = buildAppData({ treatments: [{}], now: new Date('2026-10-01T03:00:00Z') });
    const context = createContext(new Date('2026-10-02T04:00:00Z'));
    expect(saveTreatment(appData, appData.treatments[0], context).treatment).toMatchObject({
      createdAt: '2026-10-01T03:00:00.000Z',
      updatedAt: '2026-10-02T04:00:00.000Z',
    });
  });

  test('recalculates the month it leaves and the month it enters', () => {
    const september = { ...NOMINATED, date: '2026-09-10' };
    const treatments = [september, september, NOMINATED, NOMINATED, NOMINATED];
    const appData = buildAppData({ tiers, treatments });
    const result = editTreatment(appData, appData.treatments[4], { date: '2026-09-30' });
    expect(listRates(result.appData)).toEqual([65, 65, 60, 60, 65]);
  });

  test('keeps its pay terms after the rates changed', () => {
    const appData = changePaySettings(buildAppData({ treatments: [{}] }), { rateRegularPct: 90 });
    expect(editTreatment(appData, appData.treatments[0], REGULAR).treatment.appliedRatePct).toBe(
      70,
    );
  });

  test('takes the terms of the workplace it moves to, and recalculates the one it leaves', () => {
    const appData = appendWorkplace(
      buildAppData({ tiers, treatments: [NOMINATED, NOMINATED, NOMINATED] }),
      { workplace: { rateNominatedPct: 40 } },
    );
    const fields = { workplaceId: appData.workplaces[1].id, courseId: appData.courses[1].id };
    const result = editTreatment(appData, appData.treatments[2], fields);
    expect(listRates(result.appData)).toEqual([60, 60, 40]);
  });
});

describe('editing a treatment after the menu changed', () => {
  const loggedAppData = buildAppData({
    courses: [{}, { name: 'Long 120', priceYen: 20000 }],
    options: [{ name: 'Head' }, { name: 'Hand' }],
    treatments: [{ optionNames: ['Hand'] }],
  });
  const [treatment] = loggedAppData.treatments;
  const [standard, long] = loggedAppData.courses.map(({ id }) => ({
    collectionName: 'courses',
    id,
  }));
  const [head, hand] = loggedAppData.options.map(({ id }) => ({ collectionName: 'options', id }));
  const repricedAppData = [standard, long, head, hand].reduce(
    (appData, item) => updateMenuItem(appData, { ...item, fields: { priceYen: 30000 } }),
    loggedAppData,
  );

  test.each([
    ['repriced', repricedAppData],
    ['repriced and archived', [standard, hand].reduce(deleteMenuItem, repricedAppData)],
  ])('keeps the snapshots of a %s course and option that stay selected', (_, appData) => {
    expect(editTreatment(appData, treatment, REGULAR).treatment).toMatchObject({
      coursePriceSnap: 10000,
      optionSnap: [{ name: 'Hand', priceYen: 1000 }],
    });
  });

  test('takes the current price of a newly selected course', () => {
    const result = editTreatment(repricedAppData, treatment, { courseId: long.id });
    expect(result.treatment.coursePriceSnap).toBe(30000);
  });

  test('takes the current price of a newly selected option only', () => {
    const result = editTreatment(repricedAppData, treatment, { optionIds: [head.id, hand.id] });
    expect(result.treatment.optionSnap).toMatchObject([
      { name: 'Head', priceYen: 30000 },
      { name: 'Hand', priceYen: 1000 },
    ]);
  });
});
