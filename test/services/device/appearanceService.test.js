import { Appearance } from 'react-native';

import { appearanceService } from '../../../src/services/device/appearanceService';

test.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])('sets the native colour scheme for theme %s to %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearanceService.setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
