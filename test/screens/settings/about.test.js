import { buildAppData } from '../../builders';
import { expectHeading, expectText, openSetting, renderApp } from '../support';

test('About shows the version, the disclaimer, and what can leave the phone', async () => {
  await renderApp({ appData: buildAppData() });

  await openSetting('About Tedori');

  expectText(/^Version \d+\.\d+\.\d+$/);
  expectText(/Your salon’s own rules decide what you are actually paid/);
  expectHeading('Stays on this phone');
  expectHeading('Can leave this phone');
});
