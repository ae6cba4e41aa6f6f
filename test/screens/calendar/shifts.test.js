import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectText,
  loadStoredAppData,
  pressButtons,
  renderDay,
  toggleSwitch,
} from '../support';

const NIGHT_SHIFT = { startTime: '18:00', endTime: '02:00' };
const SWITCH_PATTERN = /^I worked, no customers/;

describe('shift hours', () => {
  test('are suggested from the last shift, and give take-home an hour', async () => {
    await renderDay({ treatments: [{}], attendances: [{ date: '2026-10-20', ...NIGHT_SHIFT }] });

    await pressButtons('Add shift hours', 'Save');

    expectLabels('Shift hours, 18:00–02:00 · ¥625 an hour');
  });

  test('of 18:00–02:00 at ¥1,000 an hour add ¥2,000 to ¥6,000', async () => {
    const { pickTime } = await renderDay({
      workplace: { hourlyGuaranteeYen: 1000 },
      treatments: [{ startTime: '18:00', customerType: 'nominated' }],
    });
    pickTime.setPickedTime('02:00');

    await pressButtons('Add hours for your guarantee', /^End, /, 'Save');

    expectLabels('Minimum guarantee, 2,000 yen', 'Take-home, 8,000 yen');
  });

  test('make a day without customers worked, also with no guarantee', async () => {
    await renderDay();

    await pressButtons('Add shift hours', 'Save');

    expectText('Counts as a day worked');
  });

  describe('that are stored', () => {
    let services;

    beforeEach(async () => {
      services = await renderDay({ treatments: [{}], attendances: [NIGHT_SHIFT] });
      await pressButtons(/^Shift hours/);
    });

    test('show their length in the form', () => {
      expectText('8 h, ending the next day');
    });

    test('cannot be given equal times', async () => {
      services.pickTime.setPickedTime('18:00');

      await pressButtons(/^End, /, 'Save');

      expectHeading('Shift hours');
      expectText('The start and the end must be different times.');
    });

    test('can be removed', async () => {
      await pressButtons('Remove shift hours');

      expect((await loadStoredAppData(services)).attendances).toEqual([]);
    });

    test('return with Undo', async () => {
      await pressButtons('Remove shift hours', 'Undo');

      expectLabels('Shift hours, 18:00–02:00 · ¥625 an hour');
    });
  });
});

describe('"I worked, no customers"', () => {
  const workplace = { dailyGuaranteeYen: 8000, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };

  test('earns the guarantee and the allowance, with no salon fee', async () => {
    await renderDay({ workplace });

    await toggleSwitch(SWITCH_PATTERN);

    expectLabels('Take-home, 8,500 yen');
  });

  test('can be turned off again', async () => {
    await renderDay({ workplace, attendances: [{}] });

    await toggleSwitch(SWITCH_PATTERN);

    expectLabels('Take-home, 0 yen');
  });

  test('offers Undo when turning it off removes shift hours', async () => {
    await renderDay({ workplace, attendances: [NIGHT_SHIFT] });

    await toggleSwitch(SWITCH_PATTERN);
    await pressButtons('Undo');

    expectLabels('Shift hours, 18:00–02:00 · ¥1,062 an hour');
  });

  test('stays on when only the hours are removed', async () => {
    await renderDay({ workplace, attendances: [NIGHT_SHIFT] });

    await pressButtons(/^Shift hours/, 'Remove shift hours');

    expectLabels('Take-home, 8,500 yen');
  });

  test.each([
    ['without a guarantee or an allowance', {}],
    ['on a day with a treatment', { workplace, treatments: [{}] }],
  ])('is not offered %s', async (_description, description) => {
    await renderDay(description);

    expectNoLabel(SWITCH_PATTERN);
  });
});
