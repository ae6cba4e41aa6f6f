import { APP_DATA_KEY, getPageKey } from '../../../src/services/storage/storageKeys';
import { createRange } from '../../../src/utils/arrays';
import { buildAppData } from '../../builders';
import {
  advanceTime,
  emitAppState,
  expectHeading,
  expectLabels,
  expectText,
  fillFields,
  loadStoredAppData,
  pickBackupFile,
  pressButtons,
  renderApp,
  restartApp,
} from '../support';

const RECOVERY_TITLE = 'We couldn’t open your records';
const APP_DATA = buildAppData({ treatments: [{}] });

async function startOver() {
  await pressButtons('Start over');
  await fillFields({ 'Type “erase” to confirm': 'erase' });
  await pressButtons('Erase');
}

describe('damaged storage', () => {
  const PAGED_APP_DATA = buildAppData({
    expenses: createRange(1, 201).map((amountYen) => ({ amountYen })),
  });
  const PAGE_KEY = getPageKey(APP_DATA_KEY, {
    collectionName: 'expenses',
    pageIndex: 0,
    slot: 'a',
  });

  async function restartWithDamage(damageStorage) {
    const services = await renderApp({ appData: PAGED_APP_DATA });
    damageStorage(services.storage);
    const damagedValues = new Map(services.storage.values);
    await restartApp(services);
    return { ...services, damagedValues };
  }

  function corruptRoot(storage) {
    storage.values.set(APP_DATA_KEY, '{"meta":');
  }

  function raiseSchemaVersion(storage) {
    storage.values.set(APP_DATA_KEY, '{"meta":{"schemaVersion":999}}');
  }

  test.each([
    ['a failed read', (storage) => storage.setReadFailure(true)],
    ['a corrupt root', corruptRoot],
    ['a missing root', (storage) => storage.values.delete(APP_DATA_KEY)],
    ['a corrupt page', (storage) => storage.values.set(PAGE_KEY, '[{')],
    ['a missing page', (storage) => storage.values.delete(PAGE_KEY)],
    ['a newer schemaVersion', raiseSchemaVersion],
  ])(
    '%s opens the recovery screen and changes no stored byte',
    async (_description, damageStorage) => {
      const { storage, damagedValues } = await restartWithDamage(damageStorage);
      expectHeading(RECOVERY_TITLE);

      await pressButtons('Try again');
      await emitAppState('background');

      expect(storage.values).toEqual(damagedValues);
    },
  );

  test('a newer schemaVersion asks for an update', async () => {
    await restartWithDamage(raiseSchemaVersion);

    expectText(/Update the app/);
  });

  test('"Try again" says when the records are still unreadable', async () => {
    await restartWithDamage(corruptRoot);

    await pressButtons('Try again');

    expectText('Your records still cannot be opened.');
  });

  test('"Try again" opens the calendar once reads succeed', async () => {
    const services = await restartWithDamage((storage) => storage.setReadFailure(true));
    services.storage.setReadFailure(false);

    await pressButtons('Try again');

    expectLabels('October take-home, minus 20,301 yen');
  });

  test('a backup file replaces the damaged data', async () => {
    const services = await restartWithDamage(corruptRoot);
    services.files.setPickedFile({ text: JSON.stringify(APP_DATA) });

    await pressButtons('Restore from a backup', 'Restore');

    expectLabels('October take-home, 5,000 yen');
    expect(await loadStoredAppData(services)).toEqual(APP_DATA);
  });

  test('the damaged data is exported with its pages', async () => {
    const { files, damagedValues } = await restartWithDamage(corruptRoot);

    await pressButtons('Save a copy of the damaged data');

    expect(JSON.parse(files.sharedFiles[0].content)).toEqual({
      [APP_DATA_KEY]: '{"meta":',
      [PAGE_KEY]: damagedValues.get(PAGE_KEY),
    });
  });

  test('recovery says what is missing, then opens the rest', async () => {
    await restartWithDamage((storage) => storage.values.delete(PAGE_KEY));

    await pressButtons('Recover what can be read');
    expectText('200 expenses');
    await pressButtons('Recover');

    expectLabels('October take-home, minus 201 yen');
  });

  test('recovery without a root says which records the daily copy still has', async () => {
    const services = await renderApp({ appData: PAGED_APP_DATA });
    await emitAppState('background');
    services.storage.values.delete(APP_DATA_KEY);
    await restartApp(services);

    await pressButtons('Recover what can be read');

    expectText('1 expense. You can cancel and restore that copy instead.');
  });

  test('the copy of the damaged data restores on an empty install', async () => {
    const services = await restartWithDamage((storage) => storage.values.delete(PAGE_KEY));
    await pressButtons('Save a copy of the damaged data');
    await startOver();
    services.files.setPickedFile({ text: services.files.sharedFiles[0].content });

    await pressButtons('Restore from a backup', 'Recover');

    expectLabels('October take-home, minus 201 yen');
  });

  test('a read that never finishes opens the recovery screen', async () => {
    await restartWithDamage((storage) =>
      jest.spyOn(storage, 'get').mockReturnValue(new Promise(() => {})),
    );

    await advanceTime(5000);
    await advanceTime();

    expectHeading(RECOVERY_TITLE);
  });

  test('starting over erases nothing without the typed confirmation', async () => {
    const { storage, damagedValues } = await restartWithDamage(corruptRoot);

    await pressButtons('Start over', 'Erase');

    expectText('That does not match.');
    expect(storage.values).toEqual(damagedValues);
  });

  test('starting over erases the storage and opens first run', async () => {
    const { storage } = await restartWithDamage(corruptRoot);

    await startOver();

    expectLabels('Start tracking');
    expect(storage.values.size).toBe(0);
  });
});

describe('when the storage is lost beside a daily copy', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: APP_DATA });
    await emitAppState('background');
    services.storage.values.clear();
    await restartApp(services);
  });

  test('the recovery screen opens instead of first run', () => {
    expectHeading(RECOVERY_TITLE);
  });

  test('the copy restores the records', async () => {
    await pressButtons(/^23 Oct 2026, 21:40, Daily copy, 1 treatment · /, 'Restore');

    expectLabels('October take-home, 5,000 yen');
  });

  test('starting over removes the copy too', async () => {
    await startOver();

    await restartApp(services);

    expectLabels('Start tracking');
  });
});

test('a copy from before a restore is offered when the root is damaged', async () => {
  const services = await renderApp({ appData: APP_DATA });
  await pickBackupFile(services, JSON.stringify(buildAppData()));
  await pressButtons('Restore');
  services.storage.values.set(APP_DATA_KEY, '{');
  await restartApp(services);

  await pressButtons(/^23 Oct 2026, 21:40, 1 treatment · /, 'Restore');

  expectLabels('October take-home, 5,000 yen');
});
