import { serializeBackup } from '../../../src/domain/document/backup';
import { archiveWorkplace } from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getTotals } from '../../builders';
import {
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  loadStoredAppData,
  openDay,
  openSetting,
  openTab,
  pickBackupFile,
  pressButtons,
  pressButtonTwice,
  renderApp,
  restartApp,
  resumeAppAt,
  selectRadio,
  toggleSwitch,
} from '../support';

const PHONE_BILL = { category: 'communication', amountYen: 8000 };
const SINCE_AUGUST = { expenses: [{ ...PHONE_BILL, date: '2026-08-05', isRecurring: true }] };
const SEPTEMBER_LABEL = 'Phone, 5 Sep 2026, minus 8,000 yen';
const OCTOBER_LABEL = 'Phone, 5 Oct 2026, minus 8,000 yen';

function listDueLabels() {
  return listLabels(/^(Phone|Other pay), \d+ \w+ 20/);
}

async function listStoredAmounts(services) {
  return (await loadStoredAppData(services)).expenses.map((expense) => expense.amountYen);
}

test('last year’s phone bills take 14 taps in February', async () => {
  const services = await renderApp({ appData: buildAppData(), now: new Date(2027, 1, 16, 20) });
  const taps = [
    () => pressButtons(/choose a month/),
    () => pressButtons('Previous year'),
    () => selectRadio('January 2026'),
    () => openDay('26 January'),
    () => pressButtons('Add expense'),
    () => fillFields({ Amount: '8000' }),
    () => pressButtons('More categories'),
    () => selectRadio('Phone'),
    () => pressButtons('More: used for work, every month'),
    () => fillFields({ 'Used for work': '40' }),
    () => toggleSwitch(/^Every month/),
    () => pressButtons('Save'),
    () => pressButtons('Back'),
    () => pressButtons('Add 12 records'),
  ];

  for (const performTap of taps) await performTap();

  expect(taps).toHaveLength(14);
  expect(getTotals(await loadStoredAppData(services), '2026').expensesYen).toBe(38400);
});

test('other pay repeats with its tax withheld', async () => {
  const services = await renderApp({
    appData: buildAppData({ workplace: { withholdingOn: true } }),
  });
  await openDay();
  await pressButtons('Add other pay or a salon charge');
  await fillFields({ Amount: '10000' });
  await toggleSwitch(/^Every month/);
  await pressButtons('Save', 'Back');

  await resumeAppAt(services, new Date(2026, 10, 23, 12));

  expect(listDueLabels()).toEqual(['Other pay, 23 Nov 2026, ¥1,021 withheld, 10,000 yen']);
});

describe('with two months due', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: buildAppData(SINCE_AUGUST) });
  });

  test('the calendar lists them, and has added neither', async () => {
    expect(listDueLabels()).toEqual([SEPTEMBER_LABEL, OCTOBER_LABEL]);
    expect(await listStoredAmounts(services)).toEqual([8000]);
  });

  test('Settings says since when the repeat is due', async () => {
    await openSetting('Every month');

    expectText('Due since 5 Sep 2026');
  });

  test('a double tap adds each once', async () => {
    await pressButtonTwice('Add 2 records');

    expect(await listStoredAmounts(services)).toEqual([8000, 8000, 8000]);
  });

  test('adding again after Undo adds each once', async () => {
    await pressButtons('Add 2 records', 'Undo', 'Add 2 records');

    expect(await listStoredAmounts(services)).toEqual([8000, 8000, 8000]);
  });

  test('adding again after restoring an earlier backup adds each once', async () => {
    const backupText = serializeBackup(await loadStoredAppData(services));
    await pressButtons('Add 2 records');
    await pickBackupFile(services, backupText);
    await pressButtons('Restore');
    await openTab('Calendar');

    await pressButtons('Add 2 records');

    expect(await listStoredAmounts(services)).toEqual([8000, 8000, 8000]);
  });

  test('they are not due again after a restart', async () => {
    await pressButtons('Add 2 records');

    await restartApp(services);

    expect(listDueLabels()).toEqual([]);
  });

  test('they are not due again after the clock is set back', async () => {
    await pressButtons('Add 2 records');

    await resumeAppAt(services, new Date(2026, 8, 10, 12));

    expect(listDueLabels()).toEqual([]);
  });

  test('a corrected amount is for its month only', async () => {
    await pressButtons(SEPTEMBER_LABEL);
    await fillFields({ Amount: '9100' });

    await pressButtons('Add', 'Add 1 record');

    expect(await listStoredAmounts(services)).toEqual([8000, 9100, 8000]);
  });

  test('a corrected amount can be used from then on', async () => {
    await pressButtons(SEPTEMBER_LABEL);
    await fillFields({ Amount: '9100' });
    await toggleSwitch('Use this amount from now on');

    await pressButtons('Add');

    expect(listDueLabels()).toEqual(['Phone, 5 Oct 2026, minus 9,100 yen']);
  });

  test('skipping a month leaves the other', async () => {
    await pressButtons(SEPTEMBER_LABEL, 'Skip September');

    expect(listDueLabels()).toEqual([OCTOBER_LABEL]);
  });

  test('stopping leaves nothing due', async () => {
    await pressButtons(SEPTEMBER_LABEL, 'Stop repeating');

    expect(listDueLabels()).toEqual([]);
  });

  test('stopping can be undone', async () => {
    await pressButtons(SEPTEMBER_LABEL, 'Stop repeating', 'Undo');

    expect(listDueLabels()).toEqual([SEPTEMBER_LABEL, OCTOBER_LABEL]);
  });

  test('hiding amounts hides theirs', async () => {
    await pressButtons('Hide amounts');

    expectNoText(/8,000/);
    expectNoLabel(/8,000/);
  });
});

describe('a month that was also logged by hand', () => {
  const expenses = [...SINCE_AUGUST.expenses, { ...PHONE_BILL, date: '2026-09-28' }];
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: buildAppData({ expenses }) });
  });

  test('is pointed out', () => {
    expectText('Will be skipped: looks like the one on 28 September');
  });

  test('is not added with the others', async () => {
    await pressButtons('Add 1 record');

    expect(getTotals(await loadStoredAppData(services), '2026-09').expensesYen).toBe(8000);
  });

  test('can still be added from its row', async () => {
    await pressButtons(/^Phone, 5 Sep 2026/, 'Add');

    expect(getTotals(await loadStoredAppData(services), '2026-09').expensesYen).toBe(16000);
  });
});

describe('with nothing due', () => {
  const appData = buildAppData({ expenses: [{ ...PHONE_BILL, isRecurring: true }] });

  test('Settings shows when each repeat is next due', async () => {
    await renderApp({ appData });

    await openSetting('Every month');

    expectText('Next on 23 Nov 2026');
  });

  test('Settings stops a repeat', async () => {
    await renderApp({ appData });
    await openSetting('Every month');

    await pressButtons('Stop Phone');

    expectText('Nothing repeats.');
  });

  test('Settings says that an archived workplace’s repeat is paused', async () => {
    const workplaceId = appData.meta.activeWorkplaceId;
    await renderApp({ appData: archiveWorkplace(appendWorkplace(appData), workplaceId) });

    await openSetting('Every month');

    expectText('Paused while its workplace is archived');
  });

  test('the expense’s own switch stops its repeat', async () => {
    const services = await renderApp({ appData });
    await openDay();
    await pressButtons(/^Phone, /);

    await toggleSwitch(/^Every month/);
    await pressButtons('Save');

    expect((await loadStoredAppData(services)).recurrences).toEqual([]);
  });
});

test('Settings has no row for repeats until there is one', async () => {
  await renderApp({ appData: buildAppData() });

  await openTab('Settings');

  expectNoText('Every month');
});
