import { screen } from '@testing-library/react-native';

import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  openTab,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from './support';

describe('the pay form', () => {
  test('shows only the fields of the pay method', async () => {
    const methodFieldPattern = /^(Walk-in|Nominated|Regular|Add a step|Hourly rate)$/;
    await renderWorkplaceEditor();
    expect(listLabels(methodFieldPattern)).toEqual([
      'Walk-in',
      'Nominated',
      'Regular',
      'Add a step',
    ]);

    await selectRadio(/^Hourly/);

    expect(listLabels(methodFieldPattern)).toEqual(['Hourly rate']);
  });

  test('shows the withholding rate once withholding is on', async () => {
    await renderWorkplaceEditor();
    expectNoLabel('Withholding rate');

    await toggleSwitch(/^Tax withheld/);

    expect(screen.getByLabelText('Withholding rate')).toHaveDisplayValue('10.21');
  });

  test.each(['５２．５', '52.5%'])(
    'reads the rate %s as 52.5 in its live example',
    async (text) => {
      await renderWorkplaceEditor();

      await fillFields({ Nominated: text });

      expectText('A nominated Standard 60 pays ¥5,250');
    },
  );

  test.each([
    ['52,5', 'Walk-in: Use a point for decimals, like 52.5.'],
    ['52.555', 'Walk-in: Use at most 2 decimal places.'],
    ['101', 'Walk-in: Enter a rate from 0 to 100.'],
  ])('refuses the rate %s with its cause', async (text, expectedMessage) => {
    await renderWorkplaceEditor();

    await fillFields({ 'Walk-in': text });
    await pressButtons('Save changes');

    expectText(expectedMessage);
  });

  test('lets a field that holds 0 be cleared', async () => {
    await renderWorkplaceEditor();
    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('0');

    await fillFields({ Fee: '' });

    expect(screen.getByLabelText('Fee')).toHaveDisplayValue('');
  });

  test('is not blocked by an invalid field that is hidden', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': 'abc' });

    await selectRadio(/^Hourly/);
    await pressButtons('Save changes');

    expectLabels('Salon Hinoki, Active, Hourly · ¥2,400');
  });

  test('keeps its edits during a visit to the courses', async () => {
    await renderWorkplaceEditor();
    await pressButtons('Add a step');
    await fillFields({ 'Walk-in': '55', 'Step 1 from': '10', 'Step 1 adds': '5' });

    await selectRadio('Courses');
    await selectRadio('Pay');

    expect(screen.getByLabelText('Walk-in')).toHaveDisplayValue('55');
    expect(screen.getByLabelText('Step 1 from')).toHaveDisplayValue('10');
  });

  test('asks before its edits are discarded from another section', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': '55' });
    await selectRadio('Courses');

    await pressButtons('Back');

    expectHeading('Discard your changes?');
  });
});

describe('tiers', () => {
  const DUPLICATE_MESSAGE = /Another step starts at this number/;

  beforeEach(() =>
    renderWorkplaceEditor({
      tiers: [
        { minMonthlyNominations: 3, bonusPct: 5 },
        { minMonthlyNominations: 10, bonusPct: 8 },
      ],
    }),
  );

  test('removing one leaves the other in force', async () => {
    await pressButtons('Remove step 1', 'Save changes');

    await openTab('Calendar');
    expectText('10 more nominations to +8%');
  });

  test('two with the same minimum are refused', async () => {
    await fillFields({ 'Step 2 from': '3' });
    await pressButtons('Save changes');

    expectText(DUPLICATE_MESSAGE);
  });

  test('removing one of two with the same minimum clears the error', async () => {
    await fillFields({ 'Step 2 from': '3' });

    await pressButtons('Remove step 1');

    expectNoText(DUPLICATE_MESSAGE);
  });
});
