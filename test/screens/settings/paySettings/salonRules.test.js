import {
  expectLabels,
  expectText,
  fillFields,
  loadStoredAppData,
  logTreatment,
  openTab,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';
import { listTreatmentPay, renderRule, saveDraft, saveDraftAndAnswer } from './support';

async function saveRule() {
  await pressButtons('Done');
  await saveDraft();
}

describe.each([
  {
    label: 'Minimum guarantee',
    fields: { 'Guarantee a day': '20000' },
    example: 'A day with ¥5,000 of commission is topped up by ¥15,000.',
    value: '¥20,000 a day',
    ledgerLabels: ['Minimum guarantee, 15,000 yen', 'Take-home, 20,000 yen'],
  },
  {
    label: 'Transport allowance',
    fields: { 'Allowance a day': '500' },
    example: '20 days of work add ¥10,000.',
    value: '¥500 a day',
    ledgerLabels: ['Transport allowance, 500 yen', 'Take-home, 5,500 yen'],
  },
  {
    label: 'Salon fee',
    fields: {
      'Each day': '500',
      'Each treatment': '300',
      'Share of your commission': '10',
      'At most a day': '2000',
    },
    example: 'A day with 3 × Standard 60 costs you ¥2,000.',
    value: '¥500 a day + ¥300 a treatment + 10% of commission, up to ¥2,000 a day',
    ledgerLabels: ['Salon fee, minus 1,300 yen', 'Take-home, 3,700 yen'],
  },
  {
    label: 'Paid extension',
    fields: { 'Customer pays': '4000', 'Your fixed pay': '2500' },
    example: 'Standard 60 with 30 more minutes pays ¥7,500.',
    value: '¥4,000 for 30 min, you get ¥2,500',
    extensionLabel: '60 min',
    ledgerLabels: ['Commission, 10,000 yen', 'Take-home, 10,000 yen'],
  },
])('$label', ({ label, fields, example, value, extensionLabel, ledgerLabels }) => {
  beforeEach(async () => {
    await renderRule(label);
    await fillFields(fields);
  });

  test('has a live example', () => {
    expectText(example);
  });

  test('shows its value in the list, as not saved', async () => {
    await pressButtons('Done');

    expectLabels(`${label}, Not saved, ${value}`);
  });

  test('shows in Day detail and in the report after one walk-in', async () => {
    await saveRule();

    await pressButtons('Add treatment');
    if (extensionLabel) await selectRadio(extensionLabel);
    await pressButtons('Save');

    expectLabels(...ledgerLabels);
    await pressButtons('Back');
    await openTab('Reports');
    expectLabels(...ledgerLabels);
  });
});

test.each([
  ['Taken off before my rate', '4,800'],
  ['The salon covers it', '6,000'],
  ['Split in half', '5,000'],
  ['I cover it', '4,000'],
])('under "%s", a nomination with ¥2,000 off pays ¥%s', async (policy, expectedText) => {
  await renderRule('Discounts');
  await selectRadio(new RegExp(`^${policy}, `));
  await pressButtons('Done', 'Back');
  await saveDraft();

  await pressButtons('Add treatment', /^More/);
  await selectRadio('Nominated');
  await fillFields({ Discount: '2000' });
  await pressButtons('Save');

  expectLabels(`Take-home, ${expectedText} yen`);
});

test.each([
  ['The price before tax', '10,000', '6,000'],
  ['The price less 10%', '9,900', '5,940'],
])('under "%s", ¥11,000 counts as ¥%s and pays ¥%s at 60%%', async (title, baseText, payText) => {
  await renderRule('What the rate applies to', {
    workplace: { rateFreePct: 60 },
    courses: [{ priceYen: 11000 }],
  });
  await selectRadio(new RegExp(`^${title}, `));
  expectText(`A walk-in Standard 60 at ¥11,000 counts as ¥${baseText}, and pays ¥${payText}.`);
  await saveRule();

  await logTreatment();

  expect(listTreatmentPay()).toEqual([`Standard 60, Walk-in, ${payText} yen`]);
});

test.each([
  ['21:59', '5,000'],
  ['22:00', '5,800'],
  ['04:59', '5,800'],
])('with a late-night bonus from 22:00, a walk-in at %s pays ¥%s', async (startTime, payText) => {
  const { pickTime } = await renderRule('Late-night bonus');
  await fillFields({ 'Bonus a treatment': '800' });
  pickTime.setPickedTime('22:00');
  await pressButtons('From, 23:00');
  expectText('A walk-in Standard 60 at 22:00 pays ¥5,800.');
  await saveRule();

  pickTime.setPickedTime(startTime);
  await pressButtons('Add treatment', /^Start time, /, 'Save');

  expect(listTreatmentPay()).toEqual([`Standard 60, Walk-in, ${payText} yen`]);
});

test('an unset hourly guarantee does not show the minimum guarantee as its example', async () => {
  await renderRule('Hourly guarantee', { workplace: { dailyGuaranteeYen: 10000 } });

  expectText('Set an amount to see what a shift pays.');
});

test('an hourly guarantee of ¥1,000 tops a shift of 8 hours up from ¥6,000', async () => {
  await renderRule('Hourly guarantee', {
    treatments: [{ customerType: 'nominated' }],
    attendances: [{ startTime: '18:00', endTime: '02:00' }],
  });
  await fillFields({ 'Guarantee an hour': '1000' });
  expectText('A shift from 18:00 to 02:00 with ¥5,000 of commission is topped up by ¥3,000.');

  await pressButtons('Done');
  await saveDraftAndAnswer();

  expectLabels('October take-home, 8,000 yen');
});

describe('rounding up to ¥100', () => {
  async function selectRounding(description) {
    await renderRule('Rounding of daily pay', description);
    await selectRadio(/^Hundreds, /);
    await selectRadio(/^Up, /);
  }

  test('pays a day of ¥21,750 as ¥21,800', async () => {
    await selectRounding({ workplace: { payCycle: 'daily' }, courses: [{ priceYen: 43500 }] });
    await saveRule();

    await logTreatment();

    expectLabels('Take-home, 21,800 yen');
  });

  test('says under monthly pay that it needs daily pay', async () => {
    await selectRounding();

    expectText('Once your Payday is Daily, a day that comes to ¥21,755 is paid as ¥21,800.');
  });
});

test('a regular pays the fee that is set beside the nomination fee', async () => {
  await renderWorkplaceEditor();
  await fillFields({ 'Regular fee': '2000', 'Your share of it': '80' });
  await saveDraft();

  await logTreatment('Regular');

  expect(listTreatmentPay()).toEqual(['Standard 60, Regular, 8,600 yen']);
});

test('the end of the day is saved without a question, since it changes no figure', async () => {
  const services = await renderRule('Shifts past midnight', { treatments: [{}] });

  await selectRadio('05:00');
  await saveRule();

  expect((await loadStoredAppData(services)).workplaces[0].dayCutoffHour).toBe(5);
});

test('under daily pay, a bill paid partly by card leaves the salon owing ¥10,000', async () => {
  await renderWorkplaceEditor({ courses: [{ priceYen: 20000 }] });
  await fillFields({ Fee: '1000' });
  await selectRadio('Daily');
  await saveDraft();

  await pressButtons('Add treatment');
  await selectRadio('Nominated');
  await selectRadio('Both');
  await fillFields({ 'Paid by card or QR': '18000' });
  await pressButtons('Save');

  expectLabels('The salon owes you, 10,000 yen');
});
