import { screen } from '@testing-library/react-native';

import { TEMPLATES } from '../../../../src/domain/edits/templates';
import {
  expectHeading,
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  logTreatment,
  openDay,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from '../../support';
import {
  renderFixedPayEditor,
  listTreatmentPay,
  saveDraft,
  saveDraftAndAnswer,
  typeNewCourse,
} from './support';

test('five courses get fixed pay in eight taps', async () => {
  await renderWorkplaceEditor({ courses: TEMPLATES.relaxation.courses, treatments: [{}] });
  const taps = [
    () => selectRadio('Fixed'),
    () => fillFields({ 'Body 30': '1120' }),
    () => fillFields({ 'Body 60': '2230' }),
    () => fillFields({ 'Body 90': '3350' }),
    () => fillFields({ 'Body 120': '4460' }),
    () => fillFields({ 'Foot 30': '1300' }),
    () => pressButtons('Save changes'),
    () => pressButtons('Save'),
  ];

  for (const performTap of taps) await performTap();

  expect(taps).toHaveLength(8);
  expectLabels('Salon Hinoki, Active, Fixed pay · ¥1,120–¥4,460');
});

describe('the table', () => {
  test('needs an amount for every course', async () => {
    await renderWorkplaceEditor();

    await selectRadio('Fixed');
    await pressButtons('Save changes');

    expectText('Standard 60: Enter an amount.');
  });

  test('feeds the live example', async () => {
    await renderFixedPayEditor({ workplace: { nominationFeeYen: 300 } });

    await fillFields({ 'Body 30': '1200' });

    expectText('A nominated Body 30 pays ¥1,500');
  });

  test('puts only the edited course into the question', async () => {
    await renderFixedPayEditor({ treatments: [{}] });

    await fillFields({ 'Body 30': '1200' });
    await pressButtons('Save changes');

    expect(listLabels(/, from /)).toEqual(['Body 30, from ¥1,120 to ¥1,200']);
  });

  test('takes amounts by customer type on request, starting from the typed one', async () => {
    await renderFixedPayEditor();
    await fillFields({ 'Body 30': '1200' });

    await pressButtons('Pay differs by customer type');
    await fillFields({ 'Body 30, Regular': '1500' });
    await saveDraft();

    await logTreatment('Nominated');
    await logTreatment('Regular');
    expect(listTreatmentPay()).toEqual([
      'Body 30, Nominated, 1,200 yen',
      'Body 30, Regular, 1,500 yen',
    ]);
  });
});

test('the list of courses gives each one’s fixed pay', async () => {
  await renderFixedPayEditor();

  await selectRadio('Courses');

  expectLabels('Body 60, 60 min · ¥10,000 · fixed pay ¥2,230');
});

test('Share ends the fixed pay of every course', async () => {
  await renderFixedPayEditor();

  await selectRadio('Share');
  await saveDraft();

  await logTreatment();
  expect(listTreatmentPay()).toEqual(['Body 30, Walk-in, 5,000 yen']);
});

test('Share ends the fixed pay of a course that was archived meanwhile', async () => {
  await renderFixedPayEditor({ treatments: [{}] });
  await selectRadio('Share');
  await selectRadio('Courses');
  await pressButtons(/^Body 30, /, 'Delete course', 'Archive');
  await selectRadio('Pay');

  await saveDraftAndAnswer(/^Yes, /);

  await openDay();
  expect(listTreatmentPay()).toEqual(['Body 30, Walk-in, 5,000 yen']);
});

test('fixed pay is as it was after a time on hourly pay', async () => {
  await renderFixedPayEditor();
  await selectRadio('Hourly');
  await pressButtons('Save changes', /^Salon Hinoki, /);

  await selectRadio('Fixed');
  await pressButtons('Save changes');

  expectLabels('Salon Hinoki, Active, Fixed pay · ¥1,120–¥2,230');
});

test('a switch to Share and back leaves nothing to save', async () => {
  await renderFixedPayEditor();
  await selectRadio('Share');
  await selectRadio('Fixed');

  await pressButtons('Back');

  expectHeading('Settings');
});

test('one course keeps the fixed pay of its editor when Share is saved', async () => {
  await renderWorkplaceEditor({ courses: [{}, { name: 'Body 90' }] });
  await selectRadio('Courses');
  await pressButtons(/^Standard 60, /);
  await toggleSwitch(/^Fixed pay/);
  await fillFields({ 'Your pay': '7800' });
  await pressButtons('Save');

  await selectRadio('Pay');
  await saveDraft();

  await logTreatment();
  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 7,800 yen']);
});

describe('a rate beside fixed pay', () => {
  test.each([
    [{}, 'discounts'],
    [{ extensionPriceYen: 3000 }, 'extensions and discounts'],
    [{ extensionPriceYen: 3000, discountPolicy: 'salon' }, 'extensions'],
  ])('is shown under the rules %j for %s', async (workplace, expectedUses) => {
    await renderFixedPayEditor({ workplace });

    expectText(`Your rate of 50–70% still applies to ${expectedUses}.`);
  });

  test('is not shown when it affects nothing', async () => {
    await renderFixedPayEditor({ workplace: { discountPolicy: 'salon' } });

    expectNoText(/Your rate of/);
  });

  test('can be changed', async () => {
    await renderFixedPayEditor();

    await pressButtons('Change your rate');
    await fillFields({ 'Walk-in': '40' });

    expectText('Your rate of 40–70% still applies to discounts.');
  });

  test('shows its error after a switch to Fixed', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': '101' });

    await selectRadio('Fixed');

    expectText('Walk-in: Enter a rate from 0 to 100.');
  });

  test('is shown once a course without fixed pay is added', async () => {
    await renderFixedPayEditor({ workplace: { discountPolicy: 'salon' } });
    await typeNewCourse();
    await toggleSwitch(/^Fixed pay/);
    await pressButtons('Save');

    await selectRadio('Pay');

    expect(screen.getByLabelText('Walk-in')).toHaveDisplayValue('50');
    expectText('2 courses have fixed pay instead. Change that under Courses.');
  });
});
