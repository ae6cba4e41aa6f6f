import {
  expectLabels,
  expectText,
  fillFields,
  getRadio,
  listLabels,
  loadStoredAppData,
  logTreatment,
  openDay,
  openTab,
  openYearReport,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from '../../support';
import { createFixedPay, fillRule, listTreatmentPay, saveDraftAndAnswer } from './support';

const ANSWER_PATTERN = /^(No|Yes), /;

async function typeRaise(treatments = [{ date: '2026-09-10' }, {}, { date: '2026-11-02' }]) {
  const services = await renderWorkplaceEditor({ treatments });
  await fillFields({ 'Walk-in': '80' });
  return services;
}

describe('the question', () => {
  test('lists the edits of the Pay section and of the rules', async () => {
    await renderWorkplaceEditor({ workplace: { nominationFeeYen: 300 }, treatments: [{}] });
    await fillFields({ Fee: '500' });
    await fillRule('Transport allowance', { 'Allowance a day': '500' });

    await pressButtons('Save changes');

    expect(listLabels(/, from /)).toEqual([
      'Nomination fee, from ¥300 to ¥500',
      'Transport allowance, from Off to ¥500 a day',
    ]);
  });

  test('gives each answer’s start date and every month that changes', async () => {
    await typeRaise();

    await pressButtons('Save changes');

    expect(listLabels(ANSWER_PATTERN)).toEqual([
      'No, 5,000 yen, From today. The treatment you logged keeps its pay.',
      'Yes, 8,000 yen, From 1 October. October’s take-home rises by ¥3,000. November’s take-home rises by ¥3,000.',
    ]);
  });

  test('starts No after the last worked day, and says when Yes covers earlier dates', async () => {
    await typeRaise([{ date: '2026-10-02' }, { date: '2026-10-05' }]);

    await pressButtons('Save changes');

    expect(listLabels(ANSWER_PATTERN)).toEqual([
      'No, 10,000 yen, From 6 October. The 2 treatments you logged keep their pay.',
      'Yes, 16,000 yen, From 1 October, and for any earlier day that you add. October’s take-home rises by ¥6,000.',
    ]);
  });

  test('shows that withholding reaches the open payment under No', async () => {
    await renderWorkplaceEditor({ treatments: [{ date: '2026-09-10' }, {}] });
    await toggleSwitch(/^Tax withheld/);

    await pressButtons('Save changes');

    expectLabels(
      'No, 4,490 yen, From 1 October. The treatment you logged keeps its commission. October’s take-home falls by ¥510.',
    );
  });

  test('gives the earlier start of withholding beside that of a raise', async () => {
    await typeRaise();
    await toggleSwitch(/^Tax withheld/);

    await pressButtons('Save changes');

    expectText(/^From today\. Tax withheld changes from 1 October\./);
  });

  test('gives the earlier start of a new step beside that of a raise', async () => {
    await typeRaise();
    await pressButtons('Add a step');
    await fillFields({ 'Step 1 from': '10', 'Step 1 adds': '5' });

    await pressButtons('Save changes');

    expectText(/^From today\. Steps change from 1 October\./);
  });

  test('starts on No', async () => {
    await typeRaise();

    await pressButtons('Save changes');

    expect(getRadio(/^No, /)).toBeChecked();
  });

  test('is not asked when only past months have records', async () => {
    await typeRaise([{ date: '2026-09-10' }]);

    await pressButtons('Save changes');

    expectLabels('Salon Hinoki, Active, Share of sales · 60–80%');
  });

  test('saves what it previewed when the month ends while it is open', async () => {
    const services = await typeRaise([{}]);
    await pressButtons('Save changes');
    await selectRadio(/^Yes, /);
    services.clock.setNow(new Date(2026, 10, 1, 12));

    await pressButtons('Save');

    expect((await loadStoredAppData(services)).treatments).toMatchObject([{ commissionYen: 8000 }]);
  });
});

describe('with more edits than fit above the answers', () => {
  beforeEach(async () => {
    const courses = Array(9).fill({ fixedPayYen: createFixedPay(2000) });
    await renderWorkplaceEditor({ courses, treatments: [{}] });
    await selectRadio('Share');
    await pressButtons('Save changes');
  });

  test('the question lists the first ones', () => {
    expect(listLabels(/, from /)).toHaveLength(6);
  });

  test('a tap lists them all', async () => {
    await pressButtons('4 more changes');

    expect(listLabels(/, from /)).toHaveLength(10);
  });
});

describe('Cancel', () => {
  test('saves nothing', async () => {
    const services = await typeRaise();
    const appData = await loadStoredAppData(services);

    await pressButtons('Save changes', 'Cancel');

    expect(await loadStoredAppData(services)).toEqual(appData);
  });

  test('keeps a draft that can be edited and saved', async () => {
    await typeRaise();
    await pressButtons('Save changes', 'Cancel');

    await fillFields({ Nominated: '40' });
    await pressButtons('Save changes', 'Save');

    expectLabels('Salon Hinoki, Active, Share of sales · 40–80%');
  });
});

describe('No', () => {
  test('gives the new rate to new treatments only', async () => {
    await typeRaise();

    await saveDraftAndAnswer();

    await logTreatment();
    expect(listTreatmentPay()).toEqual([
      'Standard 60, Walk-in, 5,000 yen',
      'Standard 60, Walk-in, 8,000 yen',
    ]);
  });

  test('lets a tier that is reached later build on the old base rate', async () => {
    await renderWorkplaceEditor({
      tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
      treatments: [
        { customerType: 'nominated' },
        { customerType: 'nominated', startTime: '13:00' },
      ],
    });
    await fillFields({ Nominated: '70' });
    await saveDraftAndAnswer();

    await logTreatment('Nominated');

    expect(listTreatmentPay()).toEqual([
      'Standard 60, Nominated, 6,500 yen',
      'Standard 60, Nominated, 6,500 yen',
      'Standard 60, Nominated, 7,500 yen',
    ]);
  });
});

describe('Yes', () => {
  test('changes this month and later ones', async () => {
    await typeRaise();

    await saveDraftAndAnswer(/^Yes, /);

    await openYearReport();
    expect(listLabels(/^Take-home by month/)[0]).toContain(
      'Sep, 5,000 yen; Oct, 8,000 yen; Nov, 8,000 yen',
    );
  });

  test('can be undone', async () => {
    await typeRaise();
    await pressButtons('Save changes');
    await selectRadio(/^Yes, /);

    await pressButtons('Save', 'Undo');

    await openTab('Calendar');
    expectLabels('Friday 23 October, take-home 5,000 yen');
  });

  test('leaves a treatment that is added to a past month at that month’s rate', async () => {
    await typeRaise();
    await saveDraftAndAnswer(/^Yes, /);
    await pressButtons('Previous month');
    await openDay('11 September');

    await logTreatment();

    expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 5,000 yen']);
  });

  test.each([
    ['a rate', () => fillFields({ Nominated: '90' })],
    ['the nomination fee', () => fillFields({ Fee: '3000' })],
    ['a tier', () => fillFields({ 'Step 1 from': '1' })],
    ['withholding', () => toggleSwitch(/^Tax withheld/)],
    ['the pay method', () => selectRadio('Hourly')],
    ['a rule', () => fillRule('Salon fee', { 'Each day': '1000' })],
  ])('leaves a past month as it was after a change of %s', async (_description, editDraft) => {
    await renderWorkplaceEditor({
      tiers: [{ minMonthlyNominations: 3, bonusPct: 5 }],
      treatments: [
        { date: '2026-09-10', customerType: 'nominated' },
        { customerType: 'nominated' },
      ],
    });

    await editDraft();
    await saveDraftAndAnswer(/^Yes, /);

    await pressButtons('Previous month');
    expectLabels('September take-home, 6,000 yen', 'Sales, 10,000 yen');
  });
});
