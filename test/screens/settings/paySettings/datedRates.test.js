import { appendRecords, buildAppData, changePaySettings } from '../../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectText,
  fillFields,
  listLabels,
  logTreatment,
  openDay,
  openSetting,
  pressButtons,
  renderApp,
  renderWorkplaceEditor,
  selectRadio,
} from '../../support';
import { fillRule, listHeadings, listTreatmentPay, saveDraft, saveDraftAndAnswer } from './support';

describe('after a raise from 45% to 50% on the 10th, with the default answer', () => {
  beforeEach(async () => {
    const now = new Date(2026, 9, 10, 12);
    const treatments = [{ date: '2026-10-01' }, { date: '2026-10-05' }];
    const appData = buildAppData({ now, workplace: { rateFreePct: 45 }, treatments });
    await renderApp({ appData, now });
    await openSetting('Salon Hinoki');
    await fillFields({ 'Walk-in': '50' });
    await saveDraftAndAnswer();
    await openDay('3 October');
    await logTreatment();
  });

  test('a forgotten treatment of the 3rd has the old rate', () => {
    expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 4,500 yen']);
  });

  test('Yes to an allowance does not backdate the raise', async () => {
    await pressButtons('Back');
    await openSetting('Salon Hinoki');
    await fillRule('Transport allowance', { 'Allowance a day': '500' });

    await saveDraftAndAnswer(/^Yes, /);

    expectLabels('October take-home, 15,000 yen');
  });
});

test('a treatment that is corrected from September to October takes October’s rate', async () => {
  await renderWorkplaceEditor({ treatments: [{ date: '2026-09-15' }] });
  await fillFields({ 'Walk-in': '60' });
  await saveDraft();
  await pressButtons('Previous month');
  await openDay('15 September');

  await pressButtons(/^12:00, /, /^Date, /, 'Next month');
  await selectRadio('Friday 23 October');
  await pressButtons('Save');

  expect(listTreatmentPay()).toEqual(['Standard 60, Walk-in, 6,000 yen']);
});

test('a step that is added mid-month raises no question, and counts earlier nominations', async () => {
  const nomination = { date: '2026-10-05', customerType: 'nominated' };
  await renderWorkplaceEditor({ treatments: [nomination, nomination] });
  await pressButtons('Add a step');
  await fillFields({ 'Step 1 from': '3', 'Step 1 adds': '5' });
  await saveDraft();

  await logTreatment('Nominated');

  await pressButtons('Back');
  expectLabels('October take-home, 19,500 yen');
});

describe('after a fee and daily pay are set in the middle of a shift, with the default answer', () => {
  beforeEach(async () => {
    await renderWorkplaceEditor({ treatments: [{ date: '2026-10-05' }, {}] });
    await selectRadio('Daily');
    await fillRule('Salon fee', { 'Each treatment': '1000' });
    await saveDraftAndAnswer();
    await logTreatment();
    await logTreatment();
  });

  test('the fee covers all three treatments of the day', () => {
    expectLabels('Take-home, 12,000 yen');
  });

  test('the day can be settled', () => {
    expectLabels('Hand to the salon, 18,000 yen');
  });
});

describe('the rate history', () => {
  async function renderChangedWorkplace() {
    let appData = buildAppData({ treatments: [{ date: '2025-06-10' }] });
    appData = changePaySettings(appData, { rateFreePct: 55 }, { now: new Date(2025, 6, 3) });
    appData = appendRecords(appData, { treatments: [{ date: '2026-06-10' }] });
    const fields = { nominationFeeYen: 500, dailyAllowanceYen: 300 };
    await renderApp({ appData: changePaySettings(appData, fields, { now: new Date(2026, 6, 3) }) });
    await openSetting('Salon Hinoki');
  }

  test('has a row that gives the date of the last change', async () => {
    await renderChangedWorkplace();

    expectLabels('Rate history, Last changed on 1 July');
  });

  test('has a section for each date, newest first', async () => {
    await renderChangedWorkplace();

    await pressButtons(/^Rate history/);

    expect(listHeadings(/^From /)).toEqual(['From 1 July', 'From 1 July 2025', 'From the start']);
  });

  test('lists only what changed on a date', async () => {
    await renderChangedWorkplace();

    await pressButtons(/^Rate history/);

    expect(listLabels(/, from /)).toEqual([
      'Nomination fee, from ¥0 to ¥500',
      'Transport allowance, from Off to ¥300 a day',
      'Walk-in rate, from 50% to 55%',
    ]);
  });

  test('starts with the rates that were set before any work', async () => {
    await renderWorkplaceEditor();
    await fillFields({ 'Walk-in': '45' });
    await saveDraft();
    await openSetting('Salon Hinoki');
    expectText('No changes yet');

    await pressButtons(/^Rate history/);

    expectLabels('Walk-in rate, 45%');
    expectNoLabel(/, from /);
  });
});
