import { NativeModules } from 'react-native';

import { pickPlatformTime } from '../../../src/components/forms/pickPlatformTime';

const openDialog = NativeModules.RNCTimePicker.open;

async function pickWithResult(dialogResult) {
  const onPick = jest.fn();
  openDialog.mockResolvedValue(dialogResult);
  pickPlatformTime({ time: '21:40', onPick });
  await new Promise(setImmediate);
  return onPick;
}

test('opens a 24-hour dialog at the given time', async () => {
  await pickWithResult({ action: 'dismissedAction' });

  expect(openDialog).toHaveBeenLastCalledWith(
    expect.objectContaining({ is24Hour: true, value: new Date(2024, 0, 10, 21, 40).getTime() }),
  );
});

test('passes the confirmed time as HH:mm', async () => {
  const onPick = await pickWithResult({
    action: 'timeSetAction',
    timestamp: new Date(2024, 0, 10, 0, 5).getTime(),
  });

  expect(onPick).toHaveBeenCalledWith('00:05');
});

test('does not call onPick when the dialog is dismissed', async () => {
  const onPick = await pickWithResult({ action: 'dismissedAction' });

  expect(onPick).not.toHaveBeenCalled();
});
