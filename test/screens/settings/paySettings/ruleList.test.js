import {
  expectLabels,
  expectText,
  fillFields,
  listLabels,
  loadStoredAppData,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';
import { fillRule, listHeadings, openRule, renderRule, saveDraft } from './support';

describe('with two rules on', () => {
  beforeEach(() =>
    renderWorkplaceEditor({ workplace: { lateNightBonusYen: 800, dailyAllowanceYen: 500 } }),
  );

  test('the Pay section names them', () => {
    expectLabels('More salon rules, Transport allowance · Late-night bonus');
  });

  test('the list has them first, and the rest under "Add a rule"', async () => {
    await pressButtons(/^More salon rules/);

    expect(listHeadings(/^(Your|Add)/)).toEqual(['Your salon’s rules', 'Add a rule']);
    expect(listLabels(/, /).slice(0, 3)).toEqual([
      'Transport allowance, ¥500 a day',
      'Late-night bonus, ¥800 from 23:00',
      'Salon fee, 雑費: for the room, towels and oil',
    ]);
  });

  test('clearing its field turns one off', async () => {
    await fillRule('Transport allowance', { 'Allowance a day': '' });

    expectLabels('More salon rules, Late-night bonus');
  });

  test('its button turns one off', async () => {
    await openRule('Late-night bonus');

    await pressButtons('Turn this rule off', 'Back');

    expectLabels('More salon rules, Transport allowance');
  });
});

test('a salon fee cannot be limited to 0', async () => {
  await renderRule('Salon fee');

  await fillFields({ 'Each day': '500', 'At most a day': '0' });
  await pressButtons('Done');

  expectText('A limit of 0 cancels the fee. Leave it empty for no limit.');
});

test('fixed extension pay needs an extension price', async () => {
  await renderRule('Paid extension');

  await fillFields({ 'Your fixed pay': '3000' });

  expectText('Enter what the customer pays, or clear this.');
});

test('an extension that is turned off under hourly pay loses its hidden fixed pay', async () => {
  const services = await renderWorkplaceEditor({
    workplace: { extensionPriceYen: 4000, extensionFixedPayYen: 2500 },
  });
  await selectRadio('Hourly');
  await fillRule('Paid extension', { 'Customer pays': '' });

  await selectRadio('Share');
  await saveDraft();

  expect((await loadStoredAppData(services)).workplaces).toMatchObject([
    { extensionPriceYen: 0, extensionFixedPayYen: null },
  ]);
});

test('stored fixed extension pay without a price is listed as on', async () => {
  await renderWorkplaceEditor({ workplace: { extensionFixedPayYen: 2500 } });

  await pressButtons(/^More salon rules/);

  expectLabels('Paid extension, ¥0 for 30 min, you get ¥2,500');
});
