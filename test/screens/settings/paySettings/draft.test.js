import { screen } from '@testing-library/react-native';

import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  loadStoredAppData,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from '../../support';
import { fillRule, openRule, QUESTION_TITLE } from './support';

describe('the Pay section', () => {
  test('shows only the fields of the pay method', async () => {
    const methodFieldPattern = /^(Walk-in|Nominated|Regular|Hourly rate)$/;
    await renderWorkplaceEditor();
    expect(listLabels(methodFieldPattern)).toEqual(['Walk-in', 'Nominated', 'Regular']);

    await selectRadio('Hourly');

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

    await selectRadio('Hourly');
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
});

describe('a rule screen', () => {
  test('uses the typed rates in its example', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': '80' });

    await openRule('Minimum guarantee');
    await fillFields({ 'Guarantee a day': '20000' });

    expectText('A day with ¥8,000 of commission is topped up by ¥12,000.');
  });

  test('uses the stored rates in its example while a typed one is invalid', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': 'abc' });

    await openRule('Minimum guarantee');

    expectText('A day with ¥5,000 of commission is topped up by ¥0.');
  });

  test('discards only its own edits when it is closed', async () => {
    await renderWorkplaceEditor();
    await fillFields({ Nominated: '80' });
    await openRule('Transport allowance');
    await fillFields({ 'Allowance a day': '500' });

    await pressButtons('Close', 'Discard', 'Back');

    expectText('A nominated Standard 60 pays ¥8,000');
    expectLabels('More salon rules, Add a salon fee, a guarantee or a bonus');
  });

  test('stores nothing, and does not say that it saved', async () => {
    const services = await renderWorkplaceEditor();
    const appData = await loadStoredAppData(services);

    await fillRule('Transport allowance', { 'Allowance a day': '500' });

    expectNoText(/saved/);
    expect(await loadStoredAppData(services)).toEqual(appData);
  });
});

describe('Save in the list of rules', () => {
  async function saveRuleWithRate(rateText) {
    const services = await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': rateText });
    await openRule('Transport allowance');
    await fillFields({ 'Allowance a day': '500' });
    await pressButtons('Done', 'Save changes');
    return services;
  }

  test('stores the rates with the rule', async () => {
    const services = await saveRuleWithRate('55');

    expect((await loadStoredAppData(services)).workplaces).toMatchObject([
      { rateFreePct: 55, dailyAllowanceYen: 500 },
    ]);
  });

  test('returns to an invalid rate', async () => {
    await saveRuleWithRate('101');

    expectText('Walk-in: Enter a rate from 0 to 100.');
  });
});

test('leaving without edits asks nothing', async () => {
  await renderWorkplaceEditor({ tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }] });
  await fillRule('Salon fee', {});

  await pressButtons('Back');

  expectHeading('Settings');
});

test('leaving with only a rule edited offers to save', async () => {
  await renderWorkplaceEditor();
  await fillRule('Transport allowance', { 'Allowance a day': '500' });

  await pressButtons('Back');

  expectHeading('Save your changes?');
});

describe('leaving another section with a rate edited', () => {
  async function leaveWithRate(rateText, description) {
    await renderWorkplaceEditor(description);
    await fillFields({ 'Walk-in': rateText });
    await selectRadio('Courses');
    await pressButtons('Back');
  }

  test.each([
    ['Save', 'Salon Hinoki, Active, Share of sales · 55–70%'],
    ['Discard', 'Salon Hinoki, Active, Share of sales · 50–70%'],
    ['Keep editing', 'Add course'],
  ])('%s leads to "%s"', async (buttonName, expectedLabel) => {
    await leaveWithRate('55');

    await pressButtons(buttonName);

    expectLabels(expectedLabel);
  });

  test('Save asks about this month’s treatments', async () => {
    await leaveWithRate('55', { treatments: [{}] });

    await pressButtons('Save');

    expectHeading(QUESTION_TITLE);
  });

  test('Save shows an invalid rate', async () => {
    await leaveWithRate('101');

    await pressButtons('Save');

    expectText('Walk-in: Enter a rate from 0 to 100.');
  });
});
