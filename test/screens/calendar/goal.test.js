import { appendWorkplace, buildAppData } from '../../builders';
import { setGoal } from '../../builders/setGoal';
import {
  expectLabels,
  expectNoLabel,
  expectNoText,
  expectText,
  fillFields,
  pickWorkplace,
  pressButtons,
  renderApp,
  restartApp,
} from '../support';

// September's take-home is ¥5,000. October's is ¥15,000, from two days.
const APP_DATA = buildAppData({
  treatments: [{ date: '2026-09-10' }, { date: '2026-10-01' }, {}, {}],
});
const GOAL_APP_DATA = setGoal(APP_DATA, 50000, '2026-09');
const GOAL_BUTTON = /of your .* goal/;

async function saveGoal(text) {
  await fillFields({ 'Take-home a month': text });
  await pressButtons('Save');
}

describe('without a goal', () => {
  test('the calendar only offers to set one', async () => {
    await renderApp({ appData: APP_DATA });

    expectLabels('Set a goal');
    expectNoText(/of your|No goal/);
  });

  test('the form lists the take-home of recent months', async () => {
    await renderApp({ appData: APP_DATA });

    await pressButtons('Set a goal');

    expectLabels('September, 5,000 yen');
  });

  test('the form refuses 0', async () => {
    await renderApp({ appData: APP_DATA });
    await pressButtons('Set a goal');

    await saveGoal('0');

    expectText('Enter an amount from 1 to 9,999,999.');
  });

  test('a saved goal survives a restart', async () => {
    const services = await renderApp({ appData: APP_DATA });
    await pressButtons('Set a goal');
    await saveGoal('50,000');

    await restartApp(services);

    expectText('30% of your ¥50,000 goal');
  });
});

test.each([
  [50000, '30% of your 50,000 yen goal, About 5 more days, behind today’s pace'],
  [20000, '75% of your 20,000 yen goal, About 1 more day, on pace'],
  [15000, '100% of your 15,000 yen goal, Goal reached'],
])('a goal of %i reads "%s"', async (goalYen, expectedLabel) => {
  await renderApp({ appData: setGoal(APP_DATA, goalYen) });

  expectLabels(expectedLabel);
});

test('before any worked day, the goal shows the amount to go', async () => {
  await renderApp({ appData: setGoal(buildAppData(), 50000) });

  expectText('¥50,000 to go');
});

test('the goal counts every workplace while the calendar shows one', async () => {
  await renderApp({ appData: appendWorkplace(GOAL_APP_DATA, { treatments: [{}] }) });

  await pickWorkplace('Salon Hinoki');

  expectText('All workplaces: 40% of ¥50,000');
});

describe('with a goal since September', () => {
  beforeEach(() => renderApp({ appData: GOAL_APP_DATA }));

  test('a change shows on the calendar', async () => {
    await pressButtons(GOAL_BUTTON);

    await saveGoal('30000');

    expectText('50% of your ¥30,000 goal');
  });

  test('a change leaves September’s goal', async () => {
    await pressButtons(GOAL_BUTTON);
    await saveGoal('30000');

    await pressButtons('Previous month');

    expectLabels('10% of your 50,000 yen goal, 45,000 yen short');
  });

  test('August has none', async () => {
    await pressButtons('Previous month', 'Previous month');

    expectText('No goal for August');
  });

  test('it can be removed', async () => {
    await pressButtons(GOAL_BUTTON, 'Remove goal');

    expectNoLabel(GOAL_BUTTON);
  });

  test('its removal can be undone', async () => {
    await pressButtons(GOAL_BUTTON, 'Remove goal', 'Undo');

    expectText('30% of your ¥50,000 goal');
  });

  test('hiding amounts hides it', async () => {
    await pressButtons('Hide amounts');

    expectNoText(/goal|more days/);
  });
});
