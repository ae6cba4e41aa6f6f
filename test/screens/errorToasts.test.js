import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppData } from '../builders';
import {
  expectNoText,
  expectText,
  getHostParent,
  openSetting,
  pressButtons,
  renderApp,
} from './support';

// As KeyboardStickyView behaves while a keyboard of 300 points is open.
jest.mock('react-native-keyboard-controller', () => {
  const { View } = require('react-native');
  return {
    ...require('react-native-keyboard-controller/jest'),
    KeyboardStickyView: ({ enabled = true, offset, style, ...props }) => (
      <View
        style={[style, { transform: [{ translateY: enabled ? offset.opened - 300 : 0 }] }]}
        {...props}
      />
    ),
  };
});

const ERROR_MESSAGE = 'Could not create the file, try again';

beforeEach(async () => {
  const { files } = await renderApp({ appData: buildAppData({ treatments: [{}] }) });
  jest.spyOn(files, 'shareFile').mockRejectedValueOnce(new Error('No space left'));
  await openSetting('Back up');
  await pressButtons('Create backup file');
});

test('an error toast goes when the same action succeeds', async () => {
  expectText(ERROR_MESSAGE);

  await pressButtons('Create backup file');

  expectNoText(ERROR_MESSAGE);
});

test('a toast rises with the keyboard', () => {
  fireEvent(screen.getByTestId('screen-body'), 'layout', {
    nativeEvent: { layout: { y: 60, height: 500 } },
  });

  const toast = screen.UNSAFE_getByProps({ role: 'status' });
  expect(getHostParent(toast)).toHaveStyle({ transform: [{ translateY: -300 }] });
});
