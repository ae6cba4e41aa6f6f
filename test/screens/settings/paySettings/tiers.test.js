import { screen } from '@testing-library/react-native';

import {
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  loadStoredAppData,
  logTreatment,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';
import { createFixedPay, listTreatmentPay, pickTierBasis, saveDraft } from './support';

test('without a step, nothing asks what counts', async () => {
  await renderWorkplaceEditor();

  expectNoLabel(/^What /);
});

describe('a step of +7% from ¥800,000 of sales', () => {
  beforeEach(async () => {
    await renderWorkplaceEditor({
      workplace: { rateFreePct: 45 },
      courses: [{ priceYen: 880000 }],
    });
    await pressButtons('Add a step');
    await pickTierBasis('Sales');
    await fillFields({ 'Step 1 from': '800,000', 'Step 1 adds': '7' });
  });

  test('has a live example', () => {
    expectText(
      'In a month with ¥800,000 of sales, a nominated Standard 60 pays ¥589,600 instead of ¥528,000.',
    );
  });

  test('pays ¥457,600 for sales of ¥880,000 at 45%', async () => {
    await saveDraft();

    await logTreatment();

    expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 457,600 yen']);
  });
});

test('a step in yen, by treatments, adds to fixed pay', async () => {
  await renderWorkplaceEditor({ courses: [{ fixedPayYen: createFixedPay(7500) }] });
  await pressButtons('Add a step');
  await pickTierBasis('Treatments');
  await selectRadio('Yen');
  await fillFields({ 'Step 1 from': '1', 'Step 1 adds': '500' });
  await saveDraft();

  await logTreatment();

  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 8,000 yen']);
});

test('under hourly pay a step adds yen', async () => {
  await renderWorkplaceEditor({ workplace: { payMethod: 'hourly', hourlyRateYen: 3000 } });
  await pressButtons('Add a step');
  await fillFields({ 'Step 1 from': '1', 'Step 1 adds': '500' });
  await saveDraft();

  await logTreatment('Nominated');

  expect(listTreatmentPay()).toEqual(['Standard 60, Nominated, 3,500 yen']);
});

test.each(['Share', 'Hourly'])('saving under %s keeps both bonuses of a step', async (label) => {
  const tiers = [{ minMonthlyNominations: 3, bonusPct: 5, bonusYen: 200 }];
  const services = await renderWorkplaceEditor({ tiers });

  await selectRadio(label);
  await saveDraft();

  expect((await loadStoredAppData(services)).nominationTiers).toMatchObject(tiers);
});

describe('with two steps', () => {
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
    await pressButtons('Remove step 1');
    await saveDraft();

    expectText('10 more nominations to +8%');
  });

  test('counting regulars only keeps the minimums', async () => {
    await pickTierBasis('Regulars');
    await saveDraft();

    expectText('3 more regulars to +5%');
  });

  test('counting sales clears the minimums', async () => {
    await pickTierBasis('Sales');

    expect(screen.getByLabelText('Step 2 from')).toHaveDisplayValue('');
  });

  test('the same minimum twice is refused', async () => {
    await fillFields({ 'Step 2 from': '3' });
    await pressButtons('Save changes');

    expectText(DUPLICATE_MESSAGE);
  });

  test.each([
    ['changing the other row', () => fillFields({ 'Step 1 from': '2' })],
    ['removing the other row', () => pressButtons('Remove step 1')],
  ])('%s clears the error of a duplicate', async (_description, resolveDuplicate) => {
    await fillFields({ 'Step 2 from': '3' });
    expectText(DUPLICATE_MESSAGE);

    await resolveDuplicate();

    expectNoText(DUPLICATE_MESSAGE);
  });
});
