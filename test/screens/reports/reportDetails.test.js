import { appendRecords, buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  listLabels,
  openTab,
  pressButtons,
  renderApp,
} from '../support';

async function renderReport(description) {
  await renderApp({ appData: buildAppData(description) });
  await openTab('Reports');
}

describe('the ledger', () => {
  const WITH_OPTION = { options: [{}], treatments: [{}, { optionNames: ['Hot stone'] }] };

  test('starts with the parts of commission closed', async () => {
    await renderReport(WITH_OPTION);

    expectNoLabel(/^(Courses|Options), /);
  });

  test('opens the parts of commission on a tap', async () => {
    await renderReport(WITH_OPTION);

    await pressButtons('Commission, 10,500 yen');

    expectLabels('Courses, (2), 10,000 yen', 'Options, (1), 500 yen');
  });

  test('names a single kind of extra pay', async () => {
    await renderReport({ workplace: { dailyAllowanceYen: 500 }, treatments: [{}] });

    expectLabels('Transport allowance, 500 yen');
  });

  describe('with several kinds of extra pay and of charge', () => {
    beforeEach(() =>
      renderReport({
        workplace: { dailyAllowanceYen: 500, salonFeePerDayYen: 1000 },
        treatments: [{}],
        payItems: [{}, { kind: 'salonCharge', amountYen: 3000 }],
      }),
    );

    test('starts with their sums', () => {
      expectLabels('Extra pay, 10,500 yen', 'Salon fee and charges, minus 4,000 yen');
    });

    test('lists each in the detail', async () => {
      await pressButtons('Commission, 5,000 yen');

      expectLabels(
        'Transport allowance, 500 yen',
        'Other pay, 10,000 yen',
        'Salon fee, minus 1,000 yen',
        'Salon charges, minus 3,000 yen',
      );
    });
  });

  test('opens the month’s expenses in Records', async () => {
    await renderReport({ expenses: [{ memo: 'Taxi' }, { memo: 'Bus', date: '2026-09-10' }] });

    await pressButtons('Expenses, minus 1,000 yen');

    expectText(/Taxi/);
    expectNoText(/Bus/);
  });
});

test('take-home per shift hour covers only the days with hours', async () => {
  await renderReport({
    treatments: [{ date: '2026-10-01' }, {}, {}],
    attendances: [{ startTime: '18:00', endTime: '02:00' }],
  });

  expectLabels('Per shift hour, 1,250 yen, 1 day · 8 h');
});

test('the ratio of regulars shows its counts when the previous month has no treatment', async () => {
  await renderReport({ treatments: [{ customerType: 'regular' }, {}, {}, {}] });

  expectLabels('Regulars, 25%, 1 of 4');
});

test('a pay item has no part in a weekday’s average', async () => {
  await renderReport({ treatments: [{ date: '2026-10-16' }, {}, {}], payItems: [{}] });

  expectLabels('Fri, 7,500 yen over 2 days');
});

test('two courses of one name and different minutes are two rows', async () => {
  const appData = buildAppData({
    courses: [{ name: 'アロマ' }, { name: 'アロマ', minutes: 90, priceYen: 16000 }],
  });
  const treatments = appData.courses.map((course) => ({ courseId: course.id }));
  await renderApp({ appData: appendRecords(appData, { treatments }) });

  await openTab('Reports');

  expect(listLabels(/^アロマ/)).toEqual([
    'アロマ, 90 min · 1 treatment, 8,000 yen',
    'アロマ, 60 min · 1 treatment, 5,000 yen',
  ]);
});

describe('with four courses', () => {
  beforeEach(() =>
    renderReport({
      courses: [30, 60, 90, 120].map((minutes) => ({
        name: `Body ${minutes}`,
        minutes,
        priceYen: minutes * 100,
      })),
      treatments: [30, 60, 90, 120].map((minutes) => ({ courseName: `Body ${minutes}` })),
    }),
  );

  test('the three that paid the most are listed', () => {
    expect(listLabels(/^Body/)).toEqual([
      'Body 120, 120 min · 1 treatment, 6,000 yen',
      'Body 90, 90 min · 1 treatment, 4,500 yen',
      'Body 60, 60 min · 1 treatment, 3,000 yen',
    ]);
  });

  test('a tap lists the rest', async () => {
    await pressButtons('Show all 4 courses');

    expectLabels('Body 30, 30 min · 1 treatment, 1,500 yen');
  });
});

test('the courses follow a change of month', async () => {
  await renderReport({ treatments: [{ date: '2026-09-10' }, {}, {}] });

  await pressButtons('Previous month');

  expectLabels('Standard 60, 60 min · 1 treatment, 5,000 yen');
});

test('says how much of the month is dated ahead', async () => {
  await renderReport({ treatments: [{}, { date: '2026-10-30' }] });

  expectText('Includes ¥5,000 dated after today');
});

test.each(['Pay statement', 'Payout check'])('%s opens in one tap', async (title) => {
  await renderReport({ treatments: [{}] });

  await pressButtons(new RegExp(`^${title}, `));

  expectHeading(title);
});

test('a month whose pay period holds only the previous month’s days has a statement', async () => {
  await renderReport({ workplace: { closingDay: 15 }, treatments: [{ date: '2026-09-20' }] });

  expectLabels('Pay statement, What the salon owes');
});
