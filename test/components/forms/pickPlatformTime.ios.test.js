import { fireEvent, render, screen } from '@testing-library/react-native';

import { pickPlatformTime } from '../../../src/components/forms/pickPlatformTime';

function openSpinner() {
  const onPick = jest.fn();
  const closeSheet = jest.fn();
  const openSheet = ({ renderContent }) => render(renderContent(closeSheet));
  pickPlatformTime({ time: '21:40', onPick, openSheet });
  return { onPick, closeSheet };
}

function selectTime(hour, minute) {
  const timestamp = new Date(2024, 0, 10, hour, minute).getTime();
  fireEvent(screen.getByTestId('time-spinner'), 'change', { nativeEvent: { timestamp } });
}

function pressDone() {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('Done passes the selected time as HH:mm', () => {
  const { onPick } = openSpinner();

  selectTime(0, 5);
  pressDone();

  expect(onPick).toHaveBeenCalledWith('00:05');
});

test('Done passes the initial time when the spinner is unchanged', () => {
  const { onPick } = openSpinner();

  pressDone();

  expect(onPick).toHaveBeenCalledWith('21:40');
});

test('Done closes the sheet', () => {
  const { closeSheet } = openSpinner();

  pressDone();

  expect(closeSheet).toHaveBeenCalledTimes(1);
});

test('does not call onPick before Done', () => {
  const { onPick } = openSpinner();

  selectTime(0, 5);

  expect(onPick).not.toHaveBeenCalled();
});
