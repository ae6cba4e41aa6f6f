import { screen } from '@testing-library/react-native';

import { lightTheme } from '../../src/theme';
import {
  expectHeading,
  expectLabels,
  fillFields,
  listLabels,
  listTreatmentLabels,
  logTreatment,
  openDay,
  openTab,
  openYearReport,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from './support';

describe('changing a rate', () => {
  const treatments = [{ date: '2026-09-10' }, {}, { date: '2026-11-02' }];

  async function saveRaise(description = { treatments }) {
    await renderWorkplaceEditor(description);
    await fillFields({ 'Walk-in': '80' });
    await pressButtons('Save changes');
  }

  test('asks with the take-home before and after', async () => {
    await saveRaise();

    expectHeading("Apply to this month's treatments?");
    expectLabels('October take-home, 5,000 yen', 'With new rates, 8,000 yen');
  });

  test('makes No the primary button', async () => {
    await saveRaise();

    expect(screen.getByRole('button', { name: 'No' })).toHaveStyle({
      backgroundColor: lightTheme.colors.primary,
    });
  });

  test('does not ask when only past months have records', async () => {
    await saveRaise({ treatments: [{ date: '2026-09-10' }] });

    expectLabels('Salon Hinoki, Active, Share of sales · 60–80%');
  });

  test('No gives the new rate to new treatments only', async () => {
    await saveRaise();

    await pressButtons('No');

    await openTab('Calendar');
    await logTreatment();
    expect(listTreatmentLabels()).toEqual([
      '12:00, Standard 60, Walk-in, 5,000 yen',
      '13:00, Standard 60, Walk-in, 8,000 yen',
    ]);
  });

  test('Yes changes this month and later ones', async () => {
    await saveRaise();

    await pressButtons('Yes, apply');

    await openYearReport();
    expect(listLabels(/^Take-home by month/)[0]).toContain(
      'Sep, 5,000 yen; Oct, 8,000 yen; Nov, 8,000 yen',
    );
  });

  test('a treatment added to a past month takes that month’s rate', async () => {
    await saveRaise();
    await pressButtons('Yes, apply');
    await openTab('Calendar');
    await pressButtons('Previous month');
    await openDay('11 September');

    await logTreatment();

    expectLabels('Commission, 5,000 yen');
  });

  test('after No, a tier that is reached later builds on the old base rate', async () => {
    await renderWorkplaceEditor({
      tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
      treatments: [
        { customerType: 'nominated' },
        { customerType: 'nominated', startTime: '13:00' },
      ],
    });
    await fillFields({ Nominated: '70' });
    await pressButtons('Save changes', 'No');
    await openTab('Calendar');

    await logTreatment('Nominated');

    expect(listTreatmentLabels()).toEqual([
      '12:00, Standard 60, Nominated, 6,500 yen',
      '13:00, Standard 60, Nominated, 6,500 yen',
      '14:00, Standard 60, Nominated, 7,500 yen',
    ]);
  });
});

test.each([
  ['a rate', () => fillFields({ Nominated: '90' })],
  ['the nomination fee', () => fillFields({ Fee: '3000' })],
  ['a tier', () => fillFields({ 'Step 1 from': '1' })],
  ['withholding', () => toggleSwitch(/^Tax withheld/)],
  ['the pay method', () => selectRadio(/^Hourly/)],
])('applying a change of %s leaves a past month as it was', async (_description, editForm) => {
  await renderWorkplaceEditor({
    tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
    treatments: [{ date: '2026-09-10', customerType: 'nominated' }, {}],
  });

  await editForm();
  await pressButtons('Save changes', 'Yes, apply');

  await openTab('Calendar');
  await pressButtons('Previous month');
  expectLabels('September take-home, 6,000 yen', 'Sales, 10,000 yen');
});
