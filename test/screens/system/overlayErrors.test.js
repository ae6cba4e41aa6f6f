import Dialog from '../../../src/components/overlays/Dialog';
import LockScreen from '../../../src/screens/system/LockScreen';
import { buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  listLabels,
  pickBackupFile,
  pressButtons,
  renderApp,
} from '../support';

jest.mock('../../../src/components/overlays/Dialog', () => jest.fn());
jest.mock('../../../src/screens/system/LockScreen', () => jest.fn());

const RENDER_ERROR = new TypeError('Cannot read property');

function throwRenderError() {
  throw RENDER_ERROR;
}

let consoleErrorSpy;

beforeEach(() => {
  // React logs each error that a boundary catches.
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  Dialog.mockImplementation(throwRenderError);
  LockScreen.mockImplementation(throwRenderError);
});

afterEach(() => consoleErrorSpy.mockRestore());

describe('a rendering error in a dialog', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ appData: buildAppData() });
    await pickBackupFile(services, 'not a backup');
  });

  test('shows the error screen', () => {
    expectHeading('Something went wrong');
  });

  test('is reported once', () => {
    expect(services.errorReporter.reportedErrors).toEqual([RENDER_ERROR]);
  });

  test('"Try again" returns to the calendar without the dialog', async () => {
    await pressButtons('Try again');

    expectLabels('October take-home, 0 yen');
  });
});

test('a rendering error in the lock screen offers no way to the records', async () => {
  await renderApp({ appData: buildAppData(), preferences: { isAppLockEnabled: true } });

  expect(listLabels()).toEqual(['Try again']);
});
