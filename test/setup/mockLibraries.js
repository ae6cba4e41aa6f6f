jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// The library's mock omits useReducedMotion.
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// The library's mock omits __esModule, without which its default export is not found.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// Testing Library recognises only iOS's native switch, whose state is in `value`.
jest.mock('react-native/Libraries/Components/Switch/AndroidSwitchNativeComponent', () => ({
  __esModule: true,
  default: ({ on, ...props }) =>
    require('react').createElement('RCTSwitch', { ...props, value: on }),
}));

// On Android, importing datetimepicker throws unless these native modules are registered.
const { NativeModules } = require('react-native');

for (const moduleName of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[moduleName] = { open: jest.fn(), dismiss: jest.fn() };
}
