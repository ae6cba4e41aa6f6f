import { buildAppData } from '../builders';
import {
  expectFigure,
  fillFields,
  getControl,
  openTab,
  pressButtons,
  selectRadio,
  toggleCheckbox,
  toggleSwitch,
} from './support/actions';
import { openApp, reloadApp } from './support/openApp';
import {
  openFromTab,
  openMenuSection,
  openWorkplaceEditor,
  openYearReport,
  TODAY_CELL,
} from './support/routes';
import { expect, test } from './support/test';

const NOMINATED = { customerType: 'nominated' };

async function saveRatesAndOpenForm(page, textByLabel) {
  await fillFields(page, textByLabel);
  await pressButtons(page, 'Save changes');
  await openFromTab(page, 'Calendar', 'Add treatment');
}

test('the first workplace has its template courses after a reload', async ({ page }) => {
  await openApp(page);

  await selectRadio(page, /^Relaxation/);
  await fillFields(page, { 'Workplace name': 'ほぐし処 みどり' });
  await pressButtons(page, 'Start tracking');
  await expect(page.getByText('No treatments yet — tap a day to add one.')).toBeVisible();
  await reloadApp(page);
  await pressButtons(page, 'Add treatment');

  await expect(getControl(page, 'radiogroup', 'Course').getByRole('radio')).toContainText([
    'Body 30',
    'Body 60',
    'Body 90',
    'Body 120',
    'Foot 30',
  ]);
});

test('a walk-in at 50% of ¥10,000 pays ¥5,000', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ workplace: { rateFreePct: 40 }, courses: [] }) });
  await openMenuSection(page, 'Courses', 'Add course');
  await fillFields(page, { Name: 'Body 60', Length: '60', Price: '１０，０００' });
  await pressButtons(page, 'Save');
  await selectRadio(page, 'Pay');
  await saveRatesAndOpenForm(page, { 'Walk-in': '50' });

  await pressButtons(page, 'Save');

  await expect(getControl(page, 'button', /Body 60, Walk-in, 5,000 yen$/)).toBeVisible();
});

test('a nomination with a fee and an option pays ¥8,500', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ workplace: { rateNominatedPct: 40 } }) });
  await openMenuSection(page, 'Options', 'Add option');
  await fillFields(page, { Name: 'Head', Price: '1000', 'Your share': '50' });
  await pressButtons(page, 'Save');
  await selectRadio(page, 'Pay');
  await saveRatesAndOpenForm(page, { Nominated: '60', Fee: '2000', 'Your share': '100' });

  await selectRadio(page, 'Nominated');
  await toggleCheckbox(page, 'Head');
  await pressButtons(page, 'Save');

  await expect(
    getControl(page, 'button', /Standard 60, Nominated, Head, 8,500 yen$/),
  ).toBeVisible();
});

test('the third nomination raises all three to 65%', async ({ page }) => {
  await openApp(page, { appData: buildAppData({ treatments: [NOMINATED, NOMINATED] }) });
  await openWorkplaceEditor(page, 'Add a step');
  await fillFields(page, { 'Step 1 from': '3', 'Step 1 adds': '5' });
  await pressButtons(page, 'Save changes');

  await openFromTab(page, 'Calendar', 'Add treatment', 'Save');

  await expect(page.getByRole('button', { name: /Nominated, 6,500 yen$/ })).toHaveCount(3);
});

test('60 minutes with a 30-minute extension at ¥3,000 an hour pays ¥4,500', async ({ page }) => {
  await openApp(page, { appData: buildAppData() });
  await openWorkplaceEditor(page);
  await selectRadio(page, /^Hourly/);
  await saveRatesAndOpenForm(page, { 'Hourly rate': '3000' });

  await selectRadio(page, '30 min');
  await pressButtons(page, 'Save');

  await expect(getControl(page, 'button', /\+30 min, 4,500 yen$/)).toBeVisible();
});

test('a share, a fee, a step and hourly pay follow each other with every default answer', async ({
  page,
}) => {
  const expectRows = (pattern, rowCount) =>
    expect(page.getByRole('button', { name: pattern })).toHaveCount(rowCount);
  async function reopenEditor() {
    await pressButtons(page, 'Back');
    await openWorkplaceEditor(page);
  }
  await openApp(page, {
    appData: buildAppData({ workplace: { rateNominatedPct: 40 }, options: [{}] }),
  });

  await pressButtons(page, 'Add treatment', 'Save');
  await expectRows(/Walk-in, 5,000 yen$/, 1);

  await reopenEditor();
  await fillFields(page, { Nominated: '60', Fee: '2000' });
  await pressButtons(page, 'Save changes', 'Save');
  await openFromTab(page, 'Calendar', 'Add treatment');
  await selectRadio(page, 'Nominated');
  await toggleCheckbox(page, /^Hot stone/);
  await pressButtons(page, 'Save');
  await expectRows(/Hot stone, 8,500 yen$/, 1);

  await reopenEditor();
  await pressButtons(page, 'Add a step');
  await saveRatesAndOpenForm(page, { 'Step 1 from': '3', 'Step 1 adds': '5' });
  await pressButtons(page, 'Save', 'Add treatment', 'Save');
  await expectRows(/Nominated, (8,500|Hot stone, 9,000) yen$/, 3);

  await reopenEditor();
  await selectRadio(page, 'Hourly');
  await fillFields(page, { 'Hourly rate': '3000' });
  await pressButtons(page, 'Save changes', 'Save');
  await openFromTab(page, 'Calendar', 'Add treatment');
  await selectRadio(page, 'Walk-in');
  await selectRadio(page, '30 min');
  await pressButtons(page, 'Save');
  await expectRows(/\+30 min, 4,500 yen$/, 1);
});

test('the month report deducts withholding and an expense from commission', async ({ page }) => {
  await openApp(page, {
    appData: buildAppData({ courses: [{ priceYen: 200000 }], treatments: [{}] }),
  });
  await openWorkplaceEditor(page);
  await toggleSwitch(page, /^Tax withheld/);
  await pressButtons(page, 'Save changes', 'Save');
  await openFromTab(page, 'Calendar', TODAY_CELL, 'Add expense');
  await fillFields(page, { Amount: '2000' });
  await pressButtons(page, 'Save', 'Back');

  await openTab(page, 'Reports');

  await expectFigure(page, 'Take-home, 87,790 yen');
});

test('an edit to regular updates the day and the month, and survives a reload', async ({
  page,
}) => {
  await openApp(page, { appData: buildAppData({ treatments: [{}, { date: '2026-10-01' }] }) });

  await pressButtons(page, TODAY_CELL, /^12:00/);
  await selectRadio(page, 'Regular');
  await pressButtons(page, 'Save');

  await expectFigure(page, 'Take-home, 7,000 yen');
  await reloadApp(page);
  await expectFigure(page, 'October take-home, 12,000 yen');
});

test('the year view charts three months and totals them', async ({ page }) => {
  const treatments = [
    { date: '2026-03-05' },
    { date: '2026-06-05', customerType: 'nominated' },
    { date: '2026-10-05', customerType: 'regular' },
  ];
  await openApp(page, { appData: buildAppData({ treatments }) });

  await openYearReport(page);

  const chartLabel = await getControl(page, 'img', /^Take-home by month/).getAttribute(
    'aria-label',
  );
  expect(chartLabel.match(/\w+, [1-9][\d,]* yen/g)).toEqual([
    'Mar, 5,000 yen',
    'Jun, 6,000 yen',
    'Oct, 7,000 yen',
  ]);
  await expectFigure(page, '2026 take-home, 18,000 yen');
});
