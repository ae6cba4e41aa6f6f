import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { lightTheme } from '../../../src/theme';
import { buildAppData } from '../../builders';
import {
  advanceTime,
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  getHostParent,
  getRadio,
  listLabels,
  loadStoredAppData,
  openDay,
  pressButtons,
  renderApp,
  resumeAppAt,
  selectRadio,
} from '../support';

const EMPTY_MESSAGE = 'No treatments yet — tap a day to add one.';

async function swipeCalendar(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe-pager'), [
      { state: State.BEGAN, translationX: 0, velocityX: 0 },
      { state: State.ACTIVE, translationX, velocityX: 0 },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
  await advanceTime();
}

describe('figures', () => {
  const appData = buildAppData({
    treatments: [{ date: '2026-09-10' }, { date: '2026-10-05', customerType: 'regular' }, {}, {}],
    expenses: [{ date: '2026-10-06', amountYen: 1500 }],
  });

  test('shows each day’s take-home', async () => {
    await renderApp({ appData });

    expect(listLabels(/October, take-home/)).toEqual([
      'Monday 5 October, take-home 7,000 yen',
      'Tuesday 6 October, take-home minus 1,500 yen',
      'Friday 23 October, take-home 10,000 yen',
    ]);
  });

  test('tints a day by the size of its take-home', async () => {
    await renderApp({
      appData: buildAppData({ treatments: [{ date: '2026-10-05' }, {}, {}, {}] }),
    });

    const getCell = (dayOfMonth) => getHostParent(screen.getByText(dayOfMonth));
    expect(getCell('5')).toHaveStyle({ backgroundColor: lightTheme.colors.tintLight });
    expect(getCell('23')).toHaveStyle({ backgroundColor: lightTheme.colors.tintStrong });
  });

  test('shows the totals of the month and of today', async () => {
    await renderApp({ appData });

    expectLabels(
      'October take-home, 15,500 yen',
      'Sales, 30,000 yen',
      'Today · 2 treatments, 10,000 yen',
    );
  });

  test('keeps today’s total while another month is shown', async () => {
    await renderApp({ appData });

    await pressButtons('Previous month');

    expectLabels('September take-home, 5,000 yen', 'Today · 2 treatments, 10,000 yen');
  });

  test('says how much of the month is dated ahead', async () => {
    await renderApp({ appData: buildAppData({ treatments: [{}, { date: '2026-10-30' }] }) });

    expectText('Includes ¥5,000 dated after today');
  });

  test('shows the empty state until a treatment is logged', async () => {
    await renderApp({ appData: buildAppData() });
    expectText(EMPTY_MESSAGE);

    await pressButtons('Add treatment', 'Save', 'Back');

    expectLabels('October take-home, 5,000 yen');
    expectNoText(EMPTY_MESSAGE);
  });
});

describe('a public holiday', () => {
  beforeEach(() => renderApp({ appData: buildAppData() }));

  test('is named in its label', () => {
    expectLabels('Monday 12 October, Health and Sports Day スポーツの日');
  });

  test('has the colour of a Sunday', () => {
    expect(screen.getByText('12')).toHaveStyle({ color: lightTheme.colors.holiday });
  });
});

describe('changing the month', () => {
  test.each([
    [-120, 'November 2026'],
    [120, 'September 2026'],
    [-30, 'October 2026'],
  ])('a swipe of %i points ends on %s', async (translationX, expectedTitle) => {
    await renderApp({ appData: buildAppData() });

    await swipeCalendar(translationX);

    expectText(expectedTitle);
  });

  test('the title opens a picker for any month', async () => {
    await renderApp({ appData: buildAppData() });

    await pressButtons('October 2026, choose a month', 'Previous year');
    await selectRadio('March 2025');

    expectLabels('March 2025, choose a month', 'Saturday 1 March');
  });

  test('the picker returns to today', async () => {
    await renderApp({ appData: buildAppData() });

    await pressButtons('Next month', 'November 2026, choose a month', 'Today');

    expectLabels('October 2026, choose a month');
  });

  test('31 January is followed by all of a leap February', async () => {
    await renderApp({ appData: buildAppData(), now: new Date(2028, 0, 31, 12) });

    await pressButtons('Next month');

    expect(listLabels(/\d February/)).toHaveLength(29);
  });

  test('31 December is followed by January of the next year', async () => {
    await renderApp({ appData: buildAppData(), now: new Date(2026, 11, 31, 12) });

    await pressButtons('Next month');

    expectLabels('January 2027, choose a month', 'Saturday 2 January');
  });
});

describe('today', () => {
  test.each([7, 23])('is the local date at %i:30', async (hour) => {
    await renderApp({ appData: buildAppData(), now: new Date(2026, 9, 23, hour, 30) });

    await pressButtons('Add treatment', 'Save');

    expectHeading('Friday, 23 October');
  });

  test('has moved when the app resumes the next morning', async () => {
    const services = await renderApp({ appData: buildAppData({ treatments: [{}] }) });

    await resumeAppAt(services, new Date(2026, 9, 24, 8));

    expect(screen.getByHintText('Today')).toHaveAccessibleName('Saturday 24 October');
    expectLabels('Today, 0 yen');
  });

  test('moves to a new month while the app stays open', async () => {
    const { clock } = await renderApp({
      appData: buildAppData(),
      now: new Date(2026, 9, 31, 23, 59),
    });

    clock.setNow(new Date(2026, 10, 1, 0, 0));
    await advanceTime(60_000);

    expect(screen.getByHintText('Today')).toHaveAccessibleName('Sunday 1 November');
  });
});

describe('the one-year limit', () => {
  const LIMIT_MESSAGE = 'Dates can be at most one year ahead.';

  async function openDayNextYear(dayAndMonth) {
    const services = await renderApp({ appData: buildAppData() });
    await pressButtons('October 2026, choose a month', 'Next year');
    await selectRadio('October 2027');
    await openDay(dayAndMonth);
    return services;
  }

  test('Day detail of a later date says why nothing can be added', async () => {
    await openDayNextYear('24 October');

    expectText(LIMIT_MESSAGE);
    expectNoLabel(/^Add /);
  });

  test('the date picker disables later dates and says why', async () => {
    await openDayNextYear('23 October');

    await pressButtons('Add treatment', 'Date, 23 Oct 2027');

    expect(getRadio('Saturday 23 October')).toBeEnabled();
    expect(getRadio('Sunday 24 October')).toBeDisabled();
    expectText(LIMIT_MESSAGE);
  });

  test('Save refuses a date that a clock change has put past the limit', async () => {
    const services = await openDayNextYear('23 October');
    await pressButtons('Add treatment');

    services.clock.setNow(new Date(2026, 9, 22, 12));
    await pressButtons('Save');

    expectText(LIMIT_MESSAGE);
    expect((await loadStoredAppData(services)).treatments).toEqual([]);
  });
});
