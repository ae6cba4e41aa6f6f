import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  listTreatmentLabels,
  openDay,
  pickWorkplace,
  pressButtons,
  renderApp,
  renderDay,
} from '../support';

describe('the date', () => {
  test('steps to the previous day and its records', async () => {
    await renderDay({ treatments: [{ date: '2026-10-22', startTime: '19:00' }, {}] });

    await pressButtons('Previous day');

    expectHeading('Thursday, 22 October');
    expect(listTreatmentLabels()).toEqual(['19:00, Standard 60, Walk-in, 5,000 yen']);
  });

  test('steps into the next year, and names it', async () => {
    await renderApp({ appData: buildAppData(), now: new Date(2026, 11, 31, 12) });
    await openDay('31 December');

    await pressButtons('Next day');

    expectHeading('Friday, 1 January 2027');
  });

  test('is the one that a new record gets', async () => {
    await renderDay();

    await pressButtons('Next day', 'Add expense');

    expectLabels('Date, Sat, 24 Oct');
  });

  test('has the name of its public holiday', async () => {
    await renderApp({ appData: buildAppData() });

    await openDay('12 October');

    expectText(/スポーツの日$/);
  });
});

describe('the totals', () => {
  const RULES = { withholdingOn: true, dailyAllowanceYen: 500, salonFeePerDayYen: 1000 };

  test('have no line for a rule that is off', async () => {
    await renderDay({ treatments: [{}] });

    await pressButtons('How it adds up');

    expectNoText(/withheld|Costs|Expenses/i);
  });

  test('add up in the header, with several costs as one', async () => {
    await renderDay({ workplace: RULES, treatments: [{}], expenses: [{}] });

    expect(listLabels(/ yen$/).slice(0, 5)).toEqual([
      'Take-home, 2,939 yen',
      'Sales, 10,000 yen',
      'Commission, 5,000 yen',
      'Transport allowance, 500 yen',
      'Costs, minus 2,561 yen',
    ]);
  });

  test('are not itemised until "How it adds up" is opened', async () => {
    await renderDay({ workplace: RULES, treatments: [{}] });

    expectNoLabel(/^(Courses|Salon fee)/);
  });

  test('are itemised under "How it adds up"', async () => {
    await renderDay({ workplace: RULES, treatments: [{}], expenses: [{}] });

    await pressButtons('How it adds up');

    expect(listLabels(/ yen$/).slice(-6)).toEqual([
      'Courses, 1, 5,000 yen',
      'Transport allowance, 500 yen',
      'Tax withheld, 10.21%, minus 561 yen',
      'Salon fee, minus 1,000 yen',
      'Expenses, minus 1,000 yen',
      'Take-home, 2,939 yen',
    ]);
  });
});

describe('Add again', () => {
  test('has at most three chips', async () => {
    await renderDay({
      options: [{}],
      treatments: [
        {},
        { customerType: 'nominated' },
        { customerType: 'regular' },
        { optionNames: ['Hot stone'] },
      ],
    });

    expect(listLabels(/^Add .* · /)).toHaveLength(3);
  });

  test('moves the calendar to the month that it logged in', async () => {
    await renderApp({ appData: buildAppData({ treatments: [{}] }) });
    await openDay('1 October');

    await pressButtons('Previous day', 'Add Standard 60 · Walk-in', 'Back');

    expectLabels('September take-home, 5,000 yen');
  });
});

describe('expenses', () => {
  test('are in order of entry', async () => {
    await renderDay({ expenses: [300, 100, 200].map((amountYen) => ({ amountYen })) });

    expect(listLabels(/^Transport/)).toEqual([
      'Transport, minus 300 yen',
      'Transport, minus 100 yen',
      'Transport, minus 200 yen',
    ]);
  });

  test('show their payee and the part used for work', async () => {
    await renderDay({
      expenses: [
        { category: 'communication', amountYen: 8000, businessUsePct: 40, payee: 'ドコモ' },
      ],
    });

    expectLabels('Phone, ドコモ, 40% of ¥8,000 used for work, minus 3,200 yen');
  });
});

describe('a pay item', () => {
  test('is added to the day', async () => {
    await renderDay({ treatments: [{}] });

    await pressButtons('Add other pay or a salon charge');
    await fillFields({ Amount: '2000', Memo: 'Product sales' });
    await pressButtons('Save');

    expectLabels('Other pay, Product sales, 2,000 yen', 'Take-home, 7,000 yen');
  });

  test('changes the cash to settle', async () => {
    await renderDay({
      workplace: { payCycle: 'daily' },
      treatments: [{}],
      payItems: [{ kind: 'salonCharge', amountYen: 3000 }],
    });

    expectLabels('Salon charge, minus 3,000 yen', 'Hand to the salon, 8,000 yen');
  });
});

describe('under All', () => {
  async function renderAllWorkplaces(firstDescription, secondDescription) {
    const appData = appendWorkplace(buildAppData(firstDescription), secondDescription);
    await renderApp({ appData });
    await openDay();
  }

  test('each workplace has its own take-home, and the header their sum', async () => {
    await renderAllWorkplaces({ treatments: [{}] }, { treatments: [{ customerType: 'regular' }] });

    expectLabels(
      'Take-home, 12,000 yen',
      'Salon Hinoki, take-home 5,000 yen',
      'ほぐし処 みどり, take-home 7,000 yen',
    );
  });

  test('each workplace is settled on its own', async () => {
    const description = { workplace: { payCycle: 'daily' }, treatments: [{}] };
    const payouts = [{ period: '2026-10-23', receivedYen: 4000 }];
    await renderAllWorkplaces({ ...description, payouts }, description);

    await pressButtons('Settled');

    expectLabels(
      'Salon Hinoki, Underpaid, 1,000 yen',
      'ほぐし処 みどり, Handed to the salon, 5,000 yen',
    );
  });

  test.each([
    ['of that day', '2026-10-23'],
    ['of the last worked day', '2026-10-21'],
  ])('a new record goes to the workplace %s', async (_description, date) => {
    await renderAllWorkplaces({ treatments: [{ date: '2026-10-20' }] }, { treatments: [{ date }] });

    await pressButtons('Add treatment');

    expectLabels('Workplace, ほぐし処 みどり');
  });

  test('a workplace picked in the header can take shift hours', async () => {
    await renderAllWorkplaces({
      treatments: [{}],
      attendances: [{ startTime: '18:00', endTime: '23:00' }],
    });

    await pickWorkplace('ほぐし処 みどり');
    await pressButtons('Add shift hours', 'Save');

    expect(listLabels(/^Shift hours/)).toEqual([
      'Shift hours, 18:00–23:00 · ¥1,000 an hour',
      'Shift hours, 12:00–20:00 · ¥0 an hour',
    ]);
  });
});
