import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectLabels,
  expectNoText,
  expectText,
  fillFields,
  listLabels,
  openSetting,
  openTab,
  pressButtons,
  renderApp,
  restartApp,
  startFreshInstall,
} from '../support';

describe('first run', () => {
  test('offers four templates and shows the disclaimer', async () => {
    await renderApp();

    expect(listLabels(/^(Men’s esthetic|Relaxation|Aroma|Custom), /)).toHaveLength(4);
    expectText(/Your salon’s own rules decide what you are actually paid/);
  });

  test.each([
    ['   ', 'Enter a name.'],
    ['\u200B', /only invisible characters/],
    ['\u3164', /only invisible characters/],
    ['店'.repeat(31), 'Use 30 characters or fewer.'],
  ])('refuses the name %j', async (name, expectedMessage) => {
    await renderApp();

    await fillFields({ 'Workplace name': name });
    await pressButtons('Start tracking');

    expectText(expectedMessage);
  });

  test('counts a trimmed name in code points', async () => {
    await renderApp();

    await fillFields({ 'Workplace name': ` ${'𠮷'.repeat(30)} ` });
    await pressButtons('Start tracking');

    expectLabels(`Workplace, ${'𠮷'.repeat(30)}`);
  });
});

describe('the card that asks to check a template’s rates', () => {
  const CARD_PATTERN = /^Check these rates against your salon’s/;
  let services;

  beforeEach(async () => {
    services = await startFreshInstall(/^Aroma/);
    await pressButtons(CARD_PATTERN);
  });

  test('stays after the rates were only opened', async () => {
    await pressButtons('Back');

    expectText(CARD_PATTERN);
  });

  test.each(['Confirm', 'Save changes'])('is gone for good after "%s"', async (buttonName) => {
    await pressButtons(buttonName);

    await restartApp(services);

    expectLabels('Workplace, Salon Hinoki');
    expectNoText(CARD_PATTERN);
  });
});

describe('a name', () => {
  const SECOND_NAME = 'ほぐし処 みどり';
  const DUPLICATE_MESSAGE = 'Another workplace has this name.';

  test.each(['Salon Hinoki', 'ｓａｌｏｎ　hinoki\u200B'])(
    '%j is refused for a second workplace',
    async (name) => {
      await renderApp({ appData: buildAppData() });
      await openTab('Settings');
      await pressButtons('Add workplace');

      await fillFields({ 'Workplace name': name });
      await pressButtons('Add workplace');

      expectText(DUPLICATE_MESSAGE);
    },
  );

  test('of another workplace is refused in a rename', async () => {
    await renderApp({ appData: appendWorkplace(buildAppData()) });
    await openSetting('Salon Hinoki');

    await fillFields({ 'Workplace name': SECOND_NAME });
    await pressButtons('Save changes');

    expectText(DUPLICATE_MESSAGE);
  });

  test.each([SECOND_NAME, '\u3164'])(
    '%j that is already stored blocks no other edit',
    async (name) => {
      await renderApp({ appData: appendWorkplace(buildAppData({ workplace: { name } })) });
      await openSetting(`${name}, Active`);

      await fillFields({ 'Walk-in': '55' });
      await pressButtons('Save changes');

      expectLabels(`${name}, Active, Share of sales · 55–70%`);
    },
  );
});
