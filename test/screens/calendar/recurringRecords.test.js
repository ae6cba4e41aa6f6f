import { buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoLabel,
  expectText,
  fillFields,
  openDay,
  pressButtons,
  renderApp,
  resumeAppAt,
  toggleSwitch,
} from '../support';

let services;

async function renderPhoneBillSince(date) {
  const expenses = [{ category: 'communication', amountYen: 8000, date, isRecurring: true }];
  services = await renderApp({ appData: buildAppData({ expenses }) });
}

async function openOctoberBill() {
  await openDay('5 October');
  await pressButtons(/^Phone, /);
}

async function openCalendarInNovember() {
  await pressButtons('Back');
  await resumeAppAt(services, new Date(2026, 10, 5, 12));
}

describe('a bill that a repeat added', () => {
  beforeEach(async () => {
    await renderPhoneBillSince('2026-09-05');
    await pressButtons('Add 1 record');
    await openOctoberBill();
  });

  test('is corrected for its month only', async () => {
    await fillFields({ Amount: '9100' });
    await pressButtons('Save');

    await openCalendarInNovember();

    expectLabels('Phone, 5 Nov 2026, minus 8,000 yen');
  });

  test('passes a correction to later months on request', async () => {
    await fillFields({ Amount: '9100' });
    await toggleSwitch(/^Use these details from now on/);
    await pressButtons('Save');

    await openCalendarInNovember();

    expectLabels('Phone, 5 Nov 2026, minus 9,100 yen');
  });

  test('says that the repeat continues after its deletion', async () => {
    await pressButtons('Delete expense');

    expectText('Phone on Monday, 5 October. It still repeats every month.');
  });
});

describe('deleting the only bill of a repeat', () => {
  beforeEach(async () => {
    await renderPhoneBillSince('2026-10-05');
    await openOctoberBill();
    await pressButtons('Delete expense');
  });

  test('says that the repeat stops', () => {
    expectText('Phone on Monday, 5 October. Its monthly repeat stops too.');
  });

  test('leaves nothing due in the next month', async () => {
    await pressButtons('Delete');

    await openCalendarInNovember();

    expectNoLabel(/^Phone, /);
  });

  test('can be undone, which restores the repeat', async () => {
    await pressButtons('Delete', 'Undo');

    await openCalendarInNovember();

    expectLabels('Phone, 5 Nov 2026, minus 8,000 yen');
  });
});
