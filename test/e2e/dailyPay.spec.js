import { buildAppData } from '../builders';
import {
  dragByTouch,
  expectFigure,
  fillFields,
  getControl,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from './support/actions';
import { openApp } from './support/openApp';
import { TODAY_CELL } from './support/routes';
import { expect, test } from './support/test';

async function addRule(page, ruleName, textByLabel) {
  await pressButtons(page, ruleName);
  await fillFields(page, textByLabel);
  await pressButtons(page, 'Done');
}

async function setUpDailyPaidSalon(page) {
  await fillFields(page, { 'Workplace name': 'Salon Hinoki' });
  await pressButtons(page, 'Start tracking', /^Check these rates/);
  await toggleSwitch(page, /^Tax withheld/);
  await selectRadio(page, 'Daily');
  await pressButtons(page, /^More salon rules/);
  await addRule(page, /^Salon fee/, { 'Each treatment': '1000', 'At most a day': '2000' });
  await addRule(page, /^Transport allowance/, { 'Allowance a day': '500' });
  await pressButtons(page, 'Save changes');
}

async function logTreatment(page, { startTime, course, paymentMethod }) {
  await pressButtons(page, 'Add treatment', /^Start time/);
  await page.getByLabel('Time', { exact: true }).fill(startTime);
  await pressButtons(page, 'Done');
  await selectRadio(page, course);
  await selectRadio(page, paymentMethod);
  await pressButtons(page, 'Save', 'Back');
}

test('finds a ¥1,000 short payout for a shift from 20:00 to 03:00 across a month’s end', async ({
  page,
}) => {
  await openApp(page, { now: new Date('2026-10-31T21:30:00+09:00') });
  await setUpDailyPaidSalon(page);

  await logTreatment(page, { startTime: '20:00', course: /^Standard 90/, paymentMethod: 'Cash' });
  await page.clock.fastForward('05:30:00');
  await logTreatment(page, { startTime: '01:00', course: /^Long 120/, paymentMethod: 'Cash' });
  await logTreatment(page, {
    startTime: '23:00',
    course: /^Standard 60/,
    paymentMethod: 'Card or QR',
  });
  await pressButtons(page, /^Saturday 31 October/);

  await expect(page.getByRole('button', { name: /^\d\d:\d\d/ })).toContainText([
    '20:00',
    '23:00',
    '01:00',
  ]);
  // 24,000 commission + 500 allowance − 2,501 withheld − 2,000 salon fee.
  await expectFigure(page, 'You keep, 19,999 yen');
  await expectFigure(page, 'Hand to the salon, 16,001 yen');

  await pressButtons(page, 'Another amount');
  await fillFields(page, { 'Amount received': '18,999' });
  await pressButtons(page, 'Save', 'Back');

  const cellLabel =
    'Saturday 31 October, take-home 19,999 yen, Paid 1,000 yen less than your records';
  await expect(getControl(page, 'button', cellLabel)).toBeVisible();
});

test('a night of four treatments is settled after one scroll', async ({ page }) => {
  const appData = buildAppData({
    workplace: { payCycle: 'daily', withholdingOn: true, dailyAllowanceYen: 500 },
    treatments: ['18:00', '20:00', '22:00', '00:00'].map((startTime) => ({ startTime })),
    expenses: [{}],
  });
  await openApp(page, { appData });
  await pressButtons(page, TODAY_CELL);

  await dragByTouch(page, getControl(page, 'button', /^00:00/), { y: -300 });

  await expect(getControl(page, 'button', 'Settled')).toBeInViewport({ ratio: 1 });
});
