import { fireEvent, screen } from '@testing-library/react-native';

import { archiveWorkplace } from '../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getByName } from '../builders';
import {
  expectLabels,
  expectNoLabel,
  expectText,
  getRadio,
  openTab,
  openYearReport,
  pickWorkplace,
  pressButtons,
  renderApp,
} from './support';

const SECOND_NAME = 'ほぐし処 みどり';

// October has ¥22,000 of commission in 210 minutes. September has ¥10,000, half of it by the 23rd.
const APP_DATA = appendWorkplace(
  buildAppData({
    workplace: { withholdingOn: true },
    courses: [{}, { name: 'Long 90', minutes: 90, priceYen: 18000 }],
    treatments: [
      { date: '2026-09-10' },
      { date: '2026-09-28' },
      { date: '2026-10-05', customerType: 'nominated' },
      { date: '2026-10-23', customerType: 'regular' },
      { date: '2026-10-23', courseName: 'Long 90' },
    ],
    expenses: [
      { date: '2026-10-06', category: 'supplies', amountYen: 1500 },
      { date: '2026-10-23', category: 'transport', amountYen: 500 },
    ],
  }),
  { treatments: [{}] },
);

describe('the month report', () => {
  beforeEach(async () => {
    await renderApp({ appData: APP_DATA });
    await openTab('Reports');
  });

  test('shows every total', () => {
    expectLabels(
      'Gross sales, 38,000 yen',
      'Commission, 22,000 yen',
      'Tax withheld, 10.21%, minus 2,246 yen',
      'Expenses, minus 2,000 yen',
      'Take-home, 17,754 yen',
      'Treatments, 3',
      'Nominations, 2',
    );
  });

  test('shows the days worked and the averages', () => {
    expectLabels('Days worked, 2', 'Take-home a day, 8,877 yen', 'Commission an hour, 6,285 yen');
  });

  test('compares with the same days of the previous month', () => {
    expectLabels('Up 295% vs 1–23 Sep');
  });

  test('breaks commission down by customer type', () => {
    expectLabels('Walk-in, 1, 9,000 yen', 'Nominated, 1, 6,000 yen', 'Regular, 1, 7,000 yen');
  });

  test('breaks commission down by course', () => {
    expectLabels('Standard 60, 2, 13,000 yen', 'Long 90, 1, 9,000 yen');
  });

  test('breaks expenses down by category', () => {
    expectLabels('Supplies, 1, 1,500 yen', 'Transport, 1, 500 yen');
  });

  test('has no line for a salon rule that is off', () => {
    expectNoLabel(/^(Minimum guarantee|Transport allowance|Salon fee|Extensions|Discounts)/);
  });

  test('sums every workplace under All', async () => {
    await pickWorkplace('All');

    expectLabels('Take-home, 22,754 yen');
  });

  test('breaks All down by workplace', async () => {
    await pickWorkplace('All');

    expectLabels('Salon Hinoki, 3, 17,754 yen', `${SECOND_NAME}, 1, 5,000 yen`);
  });

  test('says under All that a statement needs one workplace', async () => {
    await pickWorkplace('All');

    expectText(/^Choose one workplace/);
    expectNoLabel(/^(Pay statement|Recalculate|Same as expected)/);
  });

  test('does not switch the calendar when it shows another workplace', async () => {
    await pickWorkplace(SECOND_NAME);

    await openTab('Calendar');

    expectLabels('Workplace, Salon Hinoki');
  });

  test('includes a treatment that was logged after it was opened', async () => {
    await openTab('Calendar');
    await pressButtons('Add treatment', 'Save', 'Back');

    await openTab('Reports');

    expectLabels('Commission, 31,000 yen', 'Treatments, 4');
  });

  test('shows a message and zero totals for an empty month', async () => {
    await pressButtons('Next month');

    expectText('No records in this period.');
    expectLabels('Take-home, 0 yen', 'Treatments, 0');
    expectNoLabel(/^(Take-home by day|Take-home a day|Up|Down)/);
  });

  test('gives its chart a text alternative, negative days included', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(
      'Take-home by day: Mon 5, 5,388 yen; Tue 6, minus 1,500 yen; Fri 23, 13,867 yen',
    );
  });

  test('shows the value of the bar nearest to a touch', () => {
    expectText('Fri 23 · ¥13,867');

    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 0 } });

    expectText('Mon 5 · ¥5,388');
  });
});

describe('the year report', () => {
  beforeEach(async () => {
    await renderApp({ appData: APP_DATA });
    await openYearReport();
  });

  test('shows every total as the sum of its months', () => {
    expectLabels(
      'Gross sales, 58,000 yen',
      'Commission, 32,000 yen',
      'Tax withheld, 10.21%, minus 3,267 yen',
      'Expenses, minus 2,000 yen',
      'Take-home, 26,733 yen',
      'Treatments, 5',
      'Nominations, 2',
    );
  });

  test('lists each month in a table', () => {
    expectLabels(
      'September, Withheld 1,021 yen, Expenses 0 yen, Take-home 8,979 yen',
      'October, Withheld 2,246 yen, Expenses 2,000 yen, Take-home 17,754 yen',
      'December, no records',
    );
  });

  test('opens a month from its table row', async () => {
    await pressButtons(/^September, /);

    expect(getRadio('Month')).toBeChecked();
    expectLabels('September take-home, 8,979 yen');
  });

  test('leaves the months still to come out of the chart', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(/Sep, 8,979 yen; Oct, 17,754 yen$/);
  });

  test('shows the value of the month under a moving touch', () => {
    fireEvent(screen.getByRole('img'), 'responderMove', { nativeEvent: { locationX: 250 } });

    expectText('Sep · ¥8,979');
  });

  test('has no tax summary for an empty year', async () => {
    await pressButtons('Previous year');

    expectLabels('2025 take-home, 0 yen');
    expectNoLabel(/^Tax summary/);
  });
});

test.each([
  [SECOND_NAME, 'Take-home, 5,000 yen'],
  ['All', 'Take-home, 22,754 yen'],
])('the report of %s includes an archived workplace', async (name, expectedLabel) => {
  await renderApp({
    appData: archiveWorkplace(APP_DATA, getByName(APP_DATA.workplaces, SECOND_NAME).id),
  });
  await openTab('Reports');

  await pickWorkplace(name);

  expectLabels(expectedLabel);
});

test('a single expense in January is charted as a negative month', async () => {
  const now = new Date(2027, 0, 9, 12);
  await renderApp({ appData: buildAppData({ expenses: [{}], now }), now });

  await openYearReport();

  expectLabels('Take-home by month: Jan, minus 1,000 yen');
});

test('a year in progress is compared with the previous year up to the same date', async () => {
  const treatments = ['2025-03-10', '2025-10-23', '2025-10-24', '2026-10-05'].map((date) => ({
    date,
  }));
  await renderApp({ appData: buildAppData({ treatments }) });

  await openYearReport();

  expectLabels('Down 50% vs 2025 to 23 Oct');
});
