import { screen } from '@testing-library/react-native';

import {
  expectLabels,
  expectText,
  fillFields,
  listTreatmentLabels,
  openTab,
  openYearReport,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from './support';

async function openRule(title, description) {
  await renderWorkplaceEditor(description);
  await pressButtons(/^More salon rules/, new RegExp(`^${title}, `));
}

async function saveRuleAndOpenCalendar() {
  await pressButtons('Save', 'Back', 'Back');
  await openTab('Calendar');
}

/** Saves the open treatment form, and checks Day detail and then the month report. */
async function expectLabelsOfDayAndMonth(...labels) {
  await pressButtons('Save');
  expectLabels(...labels);
  await pressButtons('Back');
  await openTab('Reports');
  expectLabels(...labels);
}

describe.each([
  {
    title: 'Minimum guarantee',
    fields: { 'Guarantee a day': '20000' },
    example: 'A day with ¥5,000 of commission is topped up by ¥15,000.',
    value: '¥20,000 a day',
    previewLabel: 'Minimum guarantee, (whole day), 13,000 yen',
    ledgerLabels: ['Minimum guarantee, 13,000 yen', 'Take-home, 20,000 yen'],
  },
  {
    title: 'Transport allowance',
    fields: { 'Allowance a day': '500' },
    example: '20 days of work add ¥10,000.',
    value: '¥500 a day',
    previewLabel: 'Transport allowance, (whole day), 500 yen',
    ledgerLabels: ['Transport allowance, 500 yen', 'Take-home, 7,500 yen'],
  },
  {
    title: 'Salon fee',
    fields: {
      'Each day': '500',
      'Each treatment': '300',
      'Share of your commission': '10',
      'At most a day': '2000',
    },
    example: 'A day with 3 × Standard 60 costs you ¥2,000.',
    value: '¥500 a day + ¥300 a treatment + 10% of commission, up to ¥2,000',
    previewLabel: 'Salon fee, (whole day), minus 1,500 yen',
    ledgerLabels: ['Salon fee, minus 1,500 yen', 'Tax withheld, 0 yen', 'Take-home, 5,500 yen'],
  },
  {
    title: 'Fee for regulars',
    fields: { 'Regular fee': '2000', 'Your share': '80' },
    example: 'A regular’s fee adds ¥1,600 to your pay.',
    value: '¥2,000, you keep 80%',
    previewLabel: 'Regular fee, ¥2,000 × 80%, 1,600 yen',
    ledgerLabels: ['Regular fees, 1, 1,600 yen', 'Take-home, 8,600 yen'],
  },
  {
    title: 'Paid extension',
    fields: { 'Customer pays': '4000', 'Your fixed pay': '2500' },
    example: 'Standard 60 with 30 more minutes pays ¥7,500.',
    value: '¥4,000 for 30 min',
    treatmentFields: { Extension: '60' },
    previewLabel: 'Extension, 60 min, 5,000 yen',
    ledgerLabels: ['Extensions, 1, 5,000 yen', 'Gross sales, 18,000 yen', 'Take-home, 12,000 yen'],
  },
])(
  '$title',
  ({ title, fields, example, value, treatmentFields = {}, previewLabel, ledgerLabels }) => {
    beforeEach(async () => {
      await openRule(title);
      await fillFields(fields);
    });

    test('has a live example, and its row shows the saved value', async () => {
      expectText(example);

      await pressButtons('Save');

      expectLabels(`${title}, ${value}`);
    });

    test('has a line in a regular’s preview, in Day detail and in the report', async () => {
      await saveRuleAndOpenCalendar();

      await pressButtons('Add treatment');
      await selectRadio('Regular');
      await fillFields(treatmentFields);

      expectLabels(previewLabel);
      await expectLabelsOfDayAndMonth(...ledgerLabels);
    });
  },
);

test.each([
  ['Taken off before my rate', 'minus 1,200 yen', '4,800 yen'],
  ['The salon covers it', '0 yen', '6,000 yen'],
  ['Split in half', 'minus 1,000 yen', '5,000 yen'],
  ['I cover it', 'minus 2,000 yen', '4,000 yen'],
])(
  'under "%s", a ¥2,000 discount has a line of %s',
  async (policy, discountText, commissionText) => {
    await openRule('Discounts');
    await selectRadio(new RegExp(`^${policy}, `));
    await saveRuleAndOpenCalendar();

    await pressButtons('Add treatment', 'More');
    await selectRadio('Nominated');
    await fillFields({ Discount: '2000' });

    expectLabels(`Discount, ${policy}, ${discountText}`);
    await expectLabelsOfDayAndMonth(
      `Discounts, 1, ${discountText}`,
      `Commission, ${commissionText}`,
    );
  },
);

test('fixed pay, set in the course editor, replaces the rate', async () => {
  await renderWorkplaceEditor();
  await selectRadio('Courses');
  await pressButtons(/^Standard 60, /);
  await toggleSwitch(/^Fixed pay/);
  await fillFields({ 'Walk-in pay': '7800', 'Nominated pay': '8000', 'Regular pay': '9000' });
  await pressButtons('Save', 'Back');
  await openTab('Calendar');

  await pressButtons('Add treatment');

  expectLabels('Fixed pay, 7,800 yen');
  await expectLabelsOfDayAndMonth('Fixed-pay courses, 1, 7,800 yen', 'Take-home, 7,800 yen');
});

test('daily pay makes the treatment form ask for cash or card', async () => {
  await openRule('Payday');
  await selectRadio(/^Daily, /);
  await saveRuleAndOpenCalendar();

  await pressButtons('Add treatment');
  await selectRadio('Card');
  await pressButtons('Save');

  expect(listTreatmentLabels()).toEqual(['12:00, Standard 60, Walk-in, Card, 5,000 yen']);
});

test('tiers can count regulars only', async () => {
  await openRule('What counts for steps', { tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }] });

  await selectRadio(/^Regulars only/);
  await saveRuleAndOpenCalendar();

  expectText('3 more regulars to +5%');
});

test('the end of the day is saved without a question, since it changes no figure', async () => {
  await openRule('Shifts past midnight', { treatments: [{}] });

  await selectRadio('05:00');
  await pressButtons('Save');

  expectLabels('Shifts past midnight, The day ends at 05:00');
});

test('a rule that is applied to this month leaves a past month as it was', async () => {
  await openRule('Salon fee', { treatments: [{ date: '2026-09-10' }, {}] });
  await fillFields({ 'Each day': '1000' });

  await pressButtons('Save', 'Yes, apply', 'Back', 'Back');

  await openYearReport();
  expect(screen.getByRole('img')).toHaveAccessibleName(/Sep, 5,000 yen; Oct, 4,000 yen$/);
});

test('clearing its field turns a rule off', async () => {
  await openRule('Minimum guarantee', { workplace: { dailyGuaranteeYen: 20000 } });

  await fillFields({ 'Guarantee a day': '' });
  await pressButtons('Save');

  expectLabels('Minimum guarantee, Off');
});

test('saving the pay form afterwards does not overwrite a rule', async () => {
  await openRule('Minimum guarantee');
  await fillFields({ 'Guarantee a day': '20000' });

  await pressButtons('Save', 'Back', 'Save changes');

  await pressButtons(/^Salon Hinoki, /, /^More salon rules/);
  expectLabels('Minimum guarantee, ¥20,000 a day');
});

test('fixed extension pay needs an extension price', async () => {
  await renderWorkplaceEditor();
  await pressButtons(/^More salon rules/, /^Paid extension/);

  await fillFields({ 'Your fixed pay': '3000' });

  expectText('Enter what the customer pays, or clear this.');
});
