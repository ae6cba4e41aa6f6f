import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  getRadio,
  listLabels,
  openTab,
  openYearReport,
  pressButtons,
  renderApp,
} from '../support';

// October has ¥22,000 of commission in 210 minutes. September has ¥10,000, half of it by the 23rd.
const APP_DATA = buildAppData({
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
});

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
      'Treatments, 3, 2 nominations',
    );
  });

  test('compares take-home with the same days of the previous month', () => {
    expectLabels('Up 295% vs 1–23 Sep');
  });

  test('compares the ratio of regulars with the same days of the previous month', () => {
    expectLabels('Regulars, 33%, up 33 points vs 1–23 Sep');
  });

  test('shows commission per treatment hour when no day has shift hours', () => {
    expectLabels('Per hour, 6,285 yen, 3.5 h of treatment');
  });

  test('counts each customer type', () => {
    expectLabels('Regular, 1 · 33%', 'Nominated, 1 · 33%', 'Walk-in, 1 · 33%');
  });

  test('breaks commission down by course', () => {
    expect(listLabels(/ min · /)).toEqual([
      'Standard 60, 60 min · 2 treatments, 13,000 yen',
      'Long 90, 90 min · 1 treatment, 9,000 yen',
    ]);
  });

  test('shows the days worked and their average', () => {
    expectText('2 days worked · ¥8,877 a day');
  });

  test('shows the average of each worked weekday', () => {
    expectLabels('Mon, 5,388 yen over 1 day', 'Tue, not worked', 'Fri, 13,867 yen over 1 day');
  });

  test('breaks expenses down by category', async () => {
    await pressButtons('Expenses by category');

    expectLabels('Supplies, (1 expense), 1,500 yen', 'Transport, (1 expense), 500 yen');
  });

  test('has no line for a salon rule that is off', () => {
    expectNoLabel(/^(Extra pay|Minimum guarantee|Transport allowance|Salon fee)/);
  });

  test('has no note when nothing is dated ahead', () => {
    expectNoText(/dated after today/);
  });

  test('includes a treatment that was logged after it was opened', async () => {
    await openTab('Calendar');
    await pressButtons('Add treatment', 'Save', 'Back');

    await openTab('Reports');

    expectLabels('Commission, 31,000 yen', 'Treatments, 4, 2 nominations');
  });

  test('shows a message and zero totals for an empty month', async () => {
    await pressButtons('Next month');

    expectText('No records in this period.');
    expectLabels('Take-home, 0 yen', 'Treatments, 0, 0 nominations');
    expectNoLabel(/^(Take-home by day|Pay statement|Up|Down)/);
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
      'Treatments, 5, 2 nominations',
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

  test('offers the tax summary for a year without records', async () => {
    await pressButtons('Previous year');

    expectLabels('2025 take-home, 0 yen', 'Tax summary, 確定申告: the figures for your return');
  });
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
