import { fireEvent, screen } from '@testing-library/react-native';

import { buildAppData } from '../builders';
import { expectNoText, openDay, pressButtons, renderApp } from './support';

beforeEach(async () => {
  await renderApp({ appData: buildAppData({ treatments: [{}] }) });
  await openDay();
  await pressButtons(/^Add Standard 60/);
});

test('a tap dismisses a toast', () => {
  fireEvent.press(screen.getByText(/^Standard 60 added/));

  expectNoText(/^Standard 60 added/);
});

test('opening a form withdraws the Undo that could remove its record', async () => {
  await pressButtons(/^13:00, /);

  expectNoText('Undo');
});
