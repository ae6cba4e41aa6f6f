import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildAppData } from '../builders';
import {
  expectLabels,
  expectText,
  fillFields,
  logTreatment,
  openDay,
  openSetting,
  openTab,
  openYearReport,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
} from './support';

// Matches ¥500, 5,000, "500 yen" and the 5k of a chart axis.
const AMOUNT_PATTERN = /¥\s?\d|\d,\d{3}|\d yen|\d[kM]\b/;

const APP_DATA = buildAppData({
  workplace: {
    nominationFeeYen: 1000,
    withholdingOn: true,
    payCycle: 'daily',
    dailyAllowanceYen: 500,
    salonFeePerDayYen: 1000,
  },
  tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
  options: [{}],
  treatments: [
    { date: '2026-09-10' },
    { customerType: 'nominated', optionNames: ['Hot stone'], discountYen: 1000 },
  ],
  expenses: [{}],
  payouts: [{ period: '2026-10-23', receivedYen: 3000 }],
});

/** Lists the amounts in every mounted text, chart label, accessibility label and input. */
function listShownAmounts() {
  const hostProps = screen.root
    .findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => props);
  const texts = hostProps
    .flatMap((props) =>
      [props.children, props.content, props['aria-label'], props.accessibilityLabel].flat(),
    )
    .filter((text) => typeof text === 'string' && AMOUNT_PATTERN.test(text));
  const inputValues = hostProps
    .map(({ value }) => value)
    .filter((value) => /^[\d,]{4,}$/.test(value));
  return [...texts, ...inputValues];
}

describe('the eye button', () => {
  test.each([
    ['the calendar', () => openTab('Calendar')],
    ['Day detail', () => openDay()],
    ['the month report', () => openTab('Reports')],
    ['the year report', () => openYearReport()],
  ])('hides every amount on %s', async (_description, openScreen) => {
    await renderApp({ appData: APP_DATA });
    await openScreen();
    expect(listShownAmounts()).not.toEqual([]);

    await pressButtons('Hide amounts');

    expect(listShownAmounts()).toEqual([]);
  });

  test('hides the labels of a chart’s axis', async () => {
    await renderApp({ appData: APP_DATA });
    await openYearReport();
    expect(listShownAmounts()).toContain('2k');

    await pressButtons('Hide amounts');

    expect(listShownAmounts()).not.toContain('2k');
  });

  test('hides the amount of a toast that is showing', async () => {
    await renderApp({ appData: APP_DATA });
    await logTreatment();

    await pressButtons('Hide amounts');

    expectText('Standard 60 saved · ¥••••');
  });

  test('is remembered after a restart', async () => {
    const services = await renderApp({ appData: APP_DATA });
    await pressButtons('Hide amounts');

    await restartApp(services);

    expectLabels('October take-home, hidden');
  });

  test('shows the amounts again', async () => {
    await renderApp({ appData: buildAppData({ treatments: [{}] }) });

    await pressButtons('Hide amounts', 'Show amounts');

    expectLabels('October take-home, 5,000 yen');
  });
});

describe('with amounts hidden', () => {
  const TODAY = /^Friday 23 October/;
  const WORKPLACE = /^Salon Hinoki, /;

  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: APP_DATA, preferences: { areAmountsHidden: true } });
  });

  // The screens under the last one stay mounted, so each case checks its whole path.
  test.each([
    ['a new treatment', 'Calendar', ['Add treatment']],
    ['a treatment and its delete dialog', 'Calendar', [TODAY, /^12:00, /, 'Delete treatment']],
    ['an expense and its delete dialog', 'Calendar', [TODAY, /^Transport, /, 'Delete expense']],
    ['the toast after a chip', 'Calendar', [TODAY, 'Add Standard 60 · Walk-in']],
    ['the payout form', 'Calendar', [TODAY, 'Edit amount received']],
    ['a new workplace', 'Calendar', [/^Workplace, /, 'Add workplace']],
    ['the pay statement', 'Reports', [/^Pay statement/]],
    ['the recalculation dialog', 'Reports', [/^Recalculate, /, 'Preview']],
    ['the backup screen', 'Settings', [/^Back up, /]],
    ['the CSV screen', 'Settings', [/^Export CSV/]],
    ['About', 'Settings', [/^About Tedori/]],
  ])('no amount is in %s', async (_description, tabName, buttonNames) => {
    await openTab(tabName);

    await pressButtons(...buttonNames);

    expect(listShownAmounts()).toEqual([]);
  });

  test('no amount is in the tax summary', async () => {
    await openYearReport();

    await pressButtons(/^Tax summary/);

    expect(listShownAmounts()).toEqual([]);
  });

  test.each([
    ['Courses', /^Standard 60, /],
    ['Options', /^Hot stone, /],
  ])('no amount is in %s or their editor', async (sectionLabel, itemPattern) => {
    await openSetting('Salon Hinoki');
    await selectRadio(sectionLabel);

    await pressButtons(itemPattern);

    expect(listShownAmounts()).toEqual([]);
  });

  test.each([
    'Salon fee',
    'Minimum guarantee',
    'Transport allowance',
    'Hourly guarantee',
    'Rounding of daily pay',
    'Late-night bonus',
    'What the rate applies to',
    'Paid extension',
    'Discounts',
  ])('no amount is in the rule "%s"', async (title) => {
    await openTab('Settings');

    await pressButtons(WORKPLACE, /^More salon rules/, new RegExp(`^${title}, `));

    expect(listShownAmounts()).toEqual([]);
  });

  test('no amount is in the question about new rates', async () => {
    await openSetting('Salon Hinoki');
    await fillFields({ Nominated: '80' });

    await pressButtons('Save changes');

    expectText('From 1 October. October’s take-home rises by ¥••••.');
    expect(listShownAmounts()).toEqual([]);
  });

  test('a toast is announced without its amount', async () => {
    await logTreatment();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.not.stringMatching(AMOUNT_PATTERN),
    );
  });

  test('a form saves the amount behind its mask', async () => {
    await pressButtons(TODAY, /^Transport, /);

    await fillFields({ Memo: '電車' });
    await pressButtons('Save', 'Show amounts');

    expectLabels('Transport, 電車, minus 1,000 yen');
  });

  test('a CSV keeps its figures', async () => {
    await openSetting('Export CSV');

    await pressButtons('Export');

    expect(services.files.sharedFiles[0].content).toContain('Hot stone,11000,6900,');
  });

  test('a PDF keeps its figures', async () => {
    await openTab('Reports');

    await pressButtons(/^Pay statement/, 'Share as PDF');

    expect(services.pdf.sharedPdfs[0].html).toContain('¥5,645');
  });
});
