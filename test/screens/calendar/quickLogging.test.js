import { createRange } from '../../../src/utils/arrays';
import { buildAppData } from '../../builders';
import {
  advanceTime,
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  listLabels,
  listTreatmentLabels,
  logTreatment,
  openDay,
  pickDate,
  pressButtons,
  renderApp,
} from '../support';

const COURSES = [{}, { name: 'Long 90', minutes: 90, priceYen: 15000 }];
const USUAL_TREATMENT = {
  date: '2026-10-22',
  startTime: '14:00',
  courseName: 'Long 90',
  customerType: 'regular',
};

test.each([
  ['no salon rules', {}],
  ['salon rules', { payCycle: 'daily', extensionPriceYen: 3000, salonFeePerDayYen: 1000 }],
])('the usual treatment takes two taps under %s', async (_description, workplace) => {
  await renderApp({
    appData: buildAppData({ workplace, courses: COURSES, treatments: [USUAL_TREATMENT] }),
  });

  await pressButtons('Add treatment', 'Save');

  expect(listTreatmentLabels()).toEqual(['14:00, Long 90, Regular, 10,500 yen']);
});

describe('the start time', () => {
  async function openFormAfter(treatments) {
    const services = await renderApp({ appData: buildAppData({ courses: COURSES, treatments }) });
    await pressButtons('Add treatment');
    return services;
  }

  test('is the end of the day’s last treatment', async () => {
    await openFormAfter([{ startTime: '18:00', courseName: 'Long 90' }, { startTime: '13:00' }]);

    expectLabels('Start time, 19:30');
  });

  test('passes midnight', async () => {
    await openFormAfter([{ startTime: '23:30' }]);

    expectLabels('Start time, 00:30');
  });

  test('of a day’s first treatment is that of the last worked day', async () => {
    await openFormAfter([
      { date: '2026-10-10', startTime: '09:00' },
      { date: '2026-10-20', startTime: '17:00' },
      { date: '2026-10-20', startTime: '15:15' },
    ]);

    expectLabels('Start time, 15:15');
  });

  test('is near the present time without any history', async () => {
    await openFormAfter([]);

    expectLabels('Start time, 21:30');
  });

  test('follows the date', async () => {
    await openFormAfter([USUAL_TREATMENT]);

    await pickDate('Thursday 22 October');

    expectLabels('Start time, 15:30');
  });

  test('stops following the date once it has been picked', async () => {
    const { pickTime } = await openFormAfter([USUAL_TREATMENT]);
    pickTime.setPickedTime('20:45');
    await pressButtons('Start time, 14:00');

    await pickDate('Thursday 22 October');

    expectLabels('Start time, 20:45');
  });
});

describe('Yesterday', () => {
  const BEFORE_FIVE = new Date(2026, 9, 24, 4, 59);

  test('moves a treatment to the previous date until 05:00', async () => {
    await renderApp({ appData: buildAppData(), now: BEFORE_FIVE });

    await pressButtons('Add treatment', 'Yesterday', 'Save');

    expectHeading('Friday, 23 October');
  });

  test('continues last night’s shift past midnight', async () => {
    const treatments = ['00:15', '19:00', '22:30'].map((startTime) => ({ startTime }));
    await renderApp({ appData: buildAppData({ treatments }), now: BEFORE_FIVE });

    await pressButtons('Add treatment', 'Yesterday', 'Save');

    const startTimes = listTreatmentLabels().map((label) => label.slice(0, 5));
    expect(startTimes).toEqual(['19:00', '22:30', '00:15', '01:15']);
  });

  test('moves an expense too', async () => {
    await renderApp({ appData: buildAppData(), now: BEFORE_FIVE });
    await openDay('24 October');

    await pressButtons('Add expense', 'Yesterday');

    expectLabels('Date, Fri, 23 Oct');
  });

  test('is not offered from 05:00', async () => {
    await renderApp({ appData: buildAppData(), now: new Date(2026, 9, 24, 5, 0) });

    await pressButtons('Add treatment');

    expectNoText('Yesterday');
  });

  test('is not offered when the business date is already the previous one', async () => {
    await renderApp({
      appData: buildAppData({ workplace: { dayCutoffHour: 6 } }),
      now: BEFORE_FIVE,
    });

    await pressButtons('Add treatment');

    expectLabels('Date, Fri, 23 Oct');
    expectNoText('Yesterday');
  });
});

describe('Add again', () => {
  const CHIP_LABEL = 'Add Long 90 · Regular';

  beforeEach(async () => {
    const treatments = [
      { date: '2026-10-20', optionNames: ['Hot stone'] },
      USUAL_TREATMENT,
      USUAL_TREATMENT,
    ];
    await renderApp({ appData: buildAppData({ courses: COURSES, options: [{}], treatments }) });
    await openDay();
  });

  test('lists the most frequent combination first', () => {
    expect(listLabels(/^Add .* · /)).toEqual([CHIP_LABEL, 'Add Standard 60 · Walk-in · Hot stone']);
  });

  test('logs a combination with its options in one tap', async () => {
    await pressButtons('Add Standard 60 · Walk-in · Hot stone');

    expect(listTreatmentLabels()).toEqual(['14:00, Standard 60, Walk-in, Hot stone, 5,500 yen']);
    expectText('Standard 60 added · ¥5,500');
  });

  test('starts each treatment where the last one ended', async () => {
    await pressButtons(CHIP_LABEL, CHIP_LABEL);

    expect(listTreatmentLabels()).toEqual([
      '14:00, Long 90, Regular, 10,500 yen',
      '15:30, Long 90, Regular, 10,500 yen',
    ]);
  });

  test('Undo removes only the last treatment', async () => {
    await pressButtons(CHIP_LABEL, CHIP_LABEL, 'Undo');

    expect(listTreatmentLabels()).toEqual(['14:00, Long 90, Regular, 10,500 yen']);
  });

  test('the toast hides after its timeout', async () => {
    await pressButtons(CHIP_LABEL);

    await advanceTime(7000);

    expectNoText('Undo');
  });
});

describe('nomination tiers', () => {
  function renderNominations(count, workplace) {
    const tiers = [{ minMonthlyNominations: 3, bonusPct: 5 }];
    const treatments = createRange(12, count).map((hour) => ({
      startTime: `${hour}:00`,
      customerType: 'nominated',
    }));
    return renderApp({ appData: buildAppData({ workplace, tiers, treatments }) });
  }

  test('the calendar shows what is left to the next tier and what it adds', async () => {
    await renderNominations(2);

    expectText('1 more nomination to +5%');
    expectText('+¥1,000');
  });

  test('the calendar shows no progress after the last tier', async () => {
    await renderNominations(3);

    expectNoText(/more nomination/);
  });

  test('the calendar shows no progress under hourly pay', async () => {
    await renderNominations(2, { payMethod: 'hourly' });

    expectNoText(/more nomination/);
  });

  test('the preview counts the treatment that is being added', async () => {
    await renderNominations(2);

    await pressButtons('Add treatment', /^Customer pays/);

    expectLabels('Course, ¥10,000 × 65%, 6,500 yen');
  });

  test('a toast counts the treatments that a new tier changed', async () => {
    await renderNominations(2);

    await logTreatment('Nominated');

    expectText('Nomination step changed: 2 other treatments recalculated.');
  });

  test('a deletion that loses the tier lowers the other treatments', async () => {
    await renderNominations(3);
    await openDay();

    await pressButtons(/^14:00, /, 'Delete treatment', 'Delete');

    expectLabels('Commission, 12,000 yen');
    expectText('Nomination step changed: 2 other treatments recalculated.');
  });
});
