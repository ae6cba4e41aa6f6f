import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  getHostParent,
  getRadio,
  openTab,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
} from '../support';

describe('the theme', () => {
  test('follows the system by default', async () => {
    await renderApp({ appData: buildAppData() });

    await openTab('Settings');

    expect(getRadio('System')).toBeChecked();
  });

  test.each([
    ['Dark', 'dark', '#F5F5F5'],
    ['Light', 'light', '#1A1A1A'],
  ])(
    '%s applies to the app and its native controls after a restart',
    async (label, expectedTheme, expectedColor) => {
      const services = await renderApp({ appData: buildAppData() });
      await openTab('Settings');

      await selectRadio(label);
      await restartApp(services);

      expect(screen.getByText('October 2026')).toHaveStyle({ color: expectedColor });
      expect(services.appearance.theme).toBe(expectedTheme);
    },
  );

  test('changes at once', async () => {
    await renderApp({ appData: buildAppData() });
    await openTab('Settings');

    await selectRadio('Dark');

    expect(screen.getByText('Workplaces')).toHaveStyle({ color: '#F5F5F5' });
  });
});

describe('the system font size', () => {
  test.each([
    [1, '50%'],
    [2, '100%'],
  ])('at a scale of %i, a course card takes %s of the width', async (fontScale, expectedWidth) => {
    await renderApp({ appData: buildAppData(), fontScale });

    await pressButtons('Add treatment');

    expect(getHostParent(getRadio(/^Standard 60/))).toHaveStyle({ width: expectedWidth });
  });
});
