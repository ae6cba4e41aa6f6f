import { buildAppData, changePaySettings } from '../../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  listLabels,
  listTreatmentLabels,
  openDay,
  pickDate,
  pressButtons,
  renderApp,
  selectRadio,
  toggleCheckbox,
} from '../support';

async function openTreatmentForm(description) {
  const services = await renderApp({ appData: buildAppData(description) });
  await pressButtons('Add treatment');
  return services;
}

async function listBreakdownLabels() {
  await pressButtons(/^Customer pays/);
  return listLabels(/ yen$/);
}

describe('a nomination with an option', () => {
  beforeEach(async () => {
    await openTreatmentForm({ workplace: { nominationFeeYen: 2000 }, options: [{}] });
    await selectRadio('Nominated');
    await toggleCheckbox('Hot stone');
  });

  test('shows the bill and the commission', () => {
    expect(listLabels(/ yen$/)).toEqual(['Customer pays, 13,000 yen', 'Commission, 8,500 yen']);
  });

  test('sums up the parts on one line', () => {
    expectText('Course ¥6,000 · Option ¥500 · 1 more');
  });

  test('lists each part on a tap', async () => {
    expect(await listBreakdownLabels()).toEqual([
      'Customer pays, 13,000 yen',
      'Course, ¥10,000 × 60%, 6,000 yen',
      'Hot stone, ¥1,000 × 50%, 500 yen',
      'Nomination fee, ¥2,000 × 100%, 2,000 yen',
      'Commission, 8,500 yen',
    ]);
  });
});

test('the rate base, a step in yen and the late-night bonus add up to the commission', async () => {
  const { pickTime } = await openTreatmentForm({
    workplace: { rateBase: 'beforeTax', tierBasis: 'treatments', lateNightBonusYen: 800 },
    tiers: [{ minMonthlyTreatments: 1, bonusPct: 0, bonusYen: 500 }],
    courses: [{ priceYen: 11000 }],
  });

  pickTime.setPickedTime('23:00');
  await pressButtons(/^Start time, /);

  expect(await listBreakdownLabels()).toEqual([
    'Customer pays, 11,000 yen',
    'Course, ¥10,000 before tax × 50%, 5,000 yen',
    'Step bonus, 500 yen',
    'Late-night bonus, 800 yen',
    'Commission, 6,300 yen',
  ]);
});

test('the breakdown has no line for a day rule', async () => {
  await openTreatmentForm({ workplace: { dailyGuaranteeYen: 12000, salonFeePerDayYen: 1000 } });

  expect(await listBreakdownLabels()).toEqual([
    'Customer pays, 10,000 yen',
    'Course, ¥10,000 × 50%, 5,000 yen',
    'Commission, 5,000 yen',
  ]);
});

describe('a forgotten treatment from before a raise', () => {
  beforeEach(async () => {
    const appData = buildAppData({
      workplace: { rateFreePct: 45 },
      treatments: [{ date: '2026-10-01' }, { date: '2026-10-05' }],
    });
    await renderApp({ appData: changePaySettings(appData, { rateFreePct: 50 }) });
    await openDay('3 October');
    await pressButtons('Add treatment');
  });

  test('says that the current rates pay it differently', () => {
    expectText('Earlier rates apply. The current ones pay ¥5,000.');
  });

  test('is paid by the rates of its date', async () => {
    await pressButtons('Save');

    expect(listTreatmentLabels()).toEqual(['12:00, Standard 60, Walk-in, 4,500 yen']);
  });

  test('takes the current rates in one tap', async () => {
    await pressButtons('Use current', 'Save');

    expect(listTreatmentLabels()).toEqual(['12:00, Standard 60, Walk-in, 5,000 yen']);
  });

  test('can return to the rates of its date', async () => {
    await pressButtons('Use current', 'Use earlier');

    expectLabels('Commission, 4,500 yen');
  });

  test('keeps the current rates when it is opened again', async () => {
    await pressButtons('Use current', 'Save', /^12:00, /);

    expectLabels('Commission, 5,000 yen');
  });

  test('has no notice for a customer type whose rate did not change', async () => {
    await selectRadio('Regular');

    expectNoText(/rates apply/);
  });

  test('has no notice on a date after the raise', async () => {
    await pickDate('Tuesday 20 October');

    expectNoText(/rates apply/);
  });
});

test('a September treatment that is corrected to October takes October’s rate', async () => {
  const appData = buildAppData({ treatments: [{ date: '2026-09-15' }] });
  await renderApp({ appData: changePaySettings(appData, { rateFreePct: 60 }) });
  await pressButtons(
    'Previous month',
    /^Tuesday 15 September/,
    /^12:00, /,
    /^Date, /,
    'Next month',
  );

  await selectRadio('Friday 23 October');
  await pressButtons('Save');

  expect(listTreatmentLabels()).toEqual(['12:00, Standard 60, Walk-in, 6,000 yen']);
});
