import {
  appendWorkplace,
  buildAppData,
  buildTreatmentDraft,
  listTreatmentValues,
} from '../builders';
import { addExpense, listExpenseAmounts, loadStoredAppData, startStore } from './support';

function addTreatment({ getState, actions }, fields) {
  return actions.saveTreatment(buildTreatmentDraft(getState().appData, fields));
}

test('the first workplace creates and stores the document', async () => {
  const { getState, actions, storage } = await startStore({ appData: null });
  actions.addWorkplace({ template: 'aroma', name: 'Kaori' });

  expect(getState().status).toBe('loaded');
  expect((await loadStoredAppData(storage)).workplaces).toMatchObject([{ name: 'Kaori' }]);
});

test('saveTreatment returns the treatment and the number of others that it recalculated', async () => {
  const appData = buildAppData({
    tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
    treatments: [{ customerType: 'nominated' }],
  });
  const result = addTreatment(await startStore({ appData }), { customerType: 'nominated' });

  expect(result).toMatchObject({ treatment: { commissionYen: 6500 }, recalculatedCount: 1 });
});

test('an edit reads the clock, not the time of the last refresh', async () => {
  const store = await startStore();
  store.services.clock.setNow(new Date('2026-10-25T03:00:00.000Z'));

  expect(addTreatment(store).treatment.createdAt).toBe('2026-10-25T03:00:00.000Z');
});

test('previewPaySettings compares take-home without changing the document', async () => {
  const appData = buildAppData({ treatments: [{}] });
  const { getState, actions } = await startStore({ appData });
  const request = { workplaceId: appData.meta.activeWorkplaceId, fields: { rateFreePct: 55 } };

  expect(actions.previewPaySettings(request).yes.monthChanges).toMatchObject([
    { beforeYen: 5000, afterYen: 5500 },
  ]);
  expect(getState().appData).toEqual(appData);
});

test('markBackedUp stores the current time', async () => {
  const { actions, storage } = await startStore({ now: new Date('2026-10-25T03:00:00.000Z') });
  actions.markBackedUp();

  expect((await loadStoredAppData(storage)).meta.lastBackupAt).toBe('2026-10-25T03:00:00.000Z');
});

describe('undoLastEdit', () => {
  test('stores a deleted treatment again', async () => {
    const appData = buildAppData({ treatments: [{}] });
    const { actions, storage } = await startStore({ appData });
    actions.deleteTreatment(appData.treatments[0].id);
    actions.undoLastEdit();

    expect(await loadStoredAppData(storage)).toEqual(appData);
  });

  test('reverts only the last edit, however often it is called', async () => {
    const store = await startStore();
    addTreatment(store, { note: 'first' });
    addTreatment(store, { note: 'second' });
    store.actions.undoLastEdit();
    store.actions.undoLastEdit();

    expect(listTreatmentValues(store.getState().appData, 'note')).toEqual(['first']);
  });

  test('does nothing after a later edit that cannot be undone', async () => {
    const store = await startStore();
    addTreatment(store);
    await addExpense(store, 100);
    store.actions.undoLastEdit();

    expect(store.getState().appData).toMatchObject({
      treatments: [{ commissionYen: 5000 }],
      expenses: [{ amountYen: 100 }],
    });
  });

  test('keeps a workplace that was selected since the edit', async () => {
    const appData = appendWorkplace(buildAppData());
    const otherWorkplaceId = appData.workplaces[1].id;
    const store = await startStore({ appData });
    addTreatment(store);
    store.actions.selectWorkplace(otherWorkplaceId);
    store.actions.undoLastEdit();

    expect(store.getState().appData).toMatchObject({
      meta: { activeWorkplaceId: otherWorkplaceId },
      treatments: [],
    });
  });

  test('does nothing after a restore', async () => {
    const store = await startStore();
    addTreatment(store);
    await store.actions.restoreAppData(buildAppData({ expenses: [{ amountYen: 900 }] }));
    store.actions.undoLastEdit();

    expect(listExpenseAmounts(store.getState().appData)).toEqual([900]);
  });
});
