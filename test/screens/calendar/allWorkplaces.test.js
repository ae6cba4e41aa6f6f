import { activateWorkplace, archiveWorkplace } from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getByName } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  listLabels,
  loadStoredAppData,
  openSetting,
  openTab,
  openYearReport,
  pickWorkplace,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
} from '../support';

const MIDORI = 'ほぐし処 みどり';

function buildTwoWorkplaces(hinokiDescription, midoriDescription) {
  return appendWorkplace(buildAppData(hinokiDescription), midoriDescription);
}

const APP_DATA = buildTwoWorkplaces(
  { treatments: [{ date: '2026-10-21' }, { date: '2026-10-22' }] },
  { treatments: [{ date: '2026-10-22' }, { customerType: 'regular' }] },
);
const MIDORI_ID = getByName(APP_DATA.workplaces, MIDORI).id;

describe('the calendar', () => {
  test('starts with the earnings of every workplace', async () => {
    await renderApp({ appData: APP_DATA });

    expectLabels(
      'Workplace, All workplaces',
      'October take-home, 22,000 yen',
      'Today · 1 treatment, 7,000 yen',
    );
  });

  test('says where each day was worked', async () => {
    await renderApp({ appData: APP_DATA });

    expect(listLabels(/October, take-home/)).toEqual([
      'Wednesday 21 October, take-home 5,000 yen, at Salon Hinoki',
      `Thursday 22 October, take-home 10,000 yen, at Salon Hinoki and ${MIDORI}`,
      `Friday 23 October, take-home 7,000 yen, at ${MIDORI}`,
    ]);
  });

  test('logs the usual treatment in two taps, at today’s workplace', async () => {
    const services = await renderApp({ appData: APP_DATA });

    await pressButtons('Add treatment', 'Save');

    const { treatments } = await loadStoredAppData(services);
    expect(treatments.at(-1)).toMatchObject({ workplaceId: MIDORI_ID, commissionYen: 7000 });
  });

  test('offers no All beside a sole workplace', async () => {
    await renderApp({ appData: buildAppData() });

    await pressButtons('Workplace, Salon Hinoki');

    expectNoLabel(/^All workplaces/);
  });
});

describe('after midnight, when the day has ended at only one workplace', () => {
  const appData = buildTwoWorkplaces(
    { treatments: [{ date: '2026-10-24' }] },
    { workplace: { dayCutoffHour: 5 }, treatments: [{ date: '2026-10-23' }] },
  );

  beforeEach(() => renderApp({ appData, now: new Date(2026, 9, 24, 2) }));

  test('today counts the business date of each workplace', () => {
    expectLabels('Today · 2 treatments, 10,000 yen');
  });

  test.each(['Calendar', 'Reports'])('%s calls neither treatment dated ahead', async (tabName) => {
    await openTab(tabName);

    expectNoText(/dated after today/);
  });
});

describe('the choice of a workplace', () => {
  test('survives a restart', async () => {
    const services = await renderApp({ appData: APP_DATA });
    await pickWorkplace(MIDORI);

    await restartApp(services);

    expectLabels(`Workplace, ${MIDORI}`, 'October take-home, 12,000 yen');
  });

  test('carries from the calendar to Reports', async () => {
    await renderApp({ appData: APP_DATA });
    await pickWorkplace(MIDORI);

    await openTab('Reports');

    expectLabels(`Workplace, ${MIDORI}`, 'Take-home, 12,000 yen');
  });

  test('carries from Reports to the calendar', async () => {
    await renderApp({ appData: APP_DATA, preferences: { shouldShowAllWorkplaces: false } });
    await openTab('Reports');
    await pickWorkplace('All workplaces');

    await openTab('Calendar');

    expectLabels('Workplace, All workplaces');
  });

  test('ends in Reports too when that workplace is archived', async () => {
    await renderApp({ appData: APP_DATA });
    await openTab('Reports');
    await pickWorkplace(MIDORI);
    await openSetting(MIDORI);
    await pressButtons(/^Archive workplace/, 'Back');

    await openTab('Reports');

    expectLabels('Workplace, Salon Hinoki');
  });

  test('leaves the tax summary in a year that the workplace has no record in', async () => {
    const appData = buildTwoWorkplaces({ treatments: [{ date: '2025-05-01' }] });
    await renderApp({
      appData: activateWorkplace(appData, getByName(appData.workplaces, MIDORI).id),
      preferences: { shouldShowAllWorkplaces: false },
    });
    await openYearReport();

    await pressButtons('Previous year');

    expect(listLabels(/^Tax summary/)).toHaveLength(1);
  });
});

describe('a short payout on a day worked at both', () => {
  const createPaidDay = (receivedYen) => ({
    workplace: { payCycle: 'daily' },
    treatments: [{}],
    payouts: [{ period: '2026-10-23', receivedYen }],
  });

  beforeEach(() =>
    renderApp({ appData: buildTwoWorkplaces(createPaidDay(5000), createPaidDay(4000)) }),
  );

  test('is marked on its day', () => {
    expectLabels(
      `Friday 23 October, take-home 10,000 yen, at Salon Hinoki and ${MIDORI}, Paid 1,000 yen less than your records`,
    );
  });

  test('has a notice that opens the statement of its workplace', async () => {
    await pressButtons(`Paid ¥1,000 less than your records, ${MIDORI}`);

    expectLabels('Difference, minus 1,000 yen');
  });

  test('shows on the payout tile of its workplace in Reports', async () => {
    await openTab('Reports');

    expect(listLabels(/^Payout check/)).toEqual([
      'Payout check, Salon Hinoki, Matches',
      `Payout check, ${MIDORI}, Paid ¥1,000 less`,
    ]);
  });
});

describe('Reports', () => {
  beforeEach(async () => {
    await renderApp({ appData: APP_DATA });
    await openTab('Reports');
  });

  test('opens take-home by workplace', async () => {
    await pressButtons('Take-home by workplace');

    expectLabels(
      `${MIDORI}, (2 treatments), 12,000 yen`,
      'Salon Hinoki, (2 treatments), 10,000 yen',
    );
  });

  test.each(['Pay statement', 'Payout check'])(
    'opens a workplace’s %s in one tap',
    async (title) => {
      await pressButtons(new RegExp(`^${title}, ${MIDORI}`));

      expectHeading(title);
      expectText(new RegExp(MIDORI));
    },
  );

  test('asks which workplace to recalculate', async () => {
    await pressButtons(/^Recalculate, /);
    await selectRadio(new RegExp(`^${MIDORI}, `));

    expectText(new RegExp(`October 2026 · ${MIDORI}`));
  });
});

describe('an archived workplace', () => {
  beforeEach(async () => {
    await renderApp({ appData: archiveWorkplace(APP_DATA, MIDORI_ID) });
    await openTab('Reports');
  });

  test.each([
    [MIDORI, 'Take-home, 12,000 yen'],
    ['All workplaces', 'Take-home, 22,000 yen'],
  ])('is in the report of %s', async (name, expectedLabel) => {
    await pickWorkplace(name);

    expectLabels(expectedLabel);
  });

  test('stays off the calendar while Reports shows it', async () => {
    await pickWorkplace(MIDORI);

    await openTab('Calendar');

    expectLabels('Workplace, Salon Hinoki', 'October take-home, 10,000 yen');
  });
});
