import { buildAppData } from '../../builders';
import { expectHeading, expectLabels, pressButtons, renderApp } from '../support';

const VALID_APP_DATA = buildAppData({ treatments: [{ date: '2026-09-10' }] });

// Start-up checks only the document's shape, so this throws when September is first rendered.
const FAULTY_APP_DATA = {
  ...VALID_APP_DATA,
  treatments: [{ ...VALID_APP_DATA.treatments[0], optionSnap: null }],
};

let services;
let consoleErrorSpy;

beforeEach(async () => {
  // React logs each error that a boundary catches.
  consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  services = await renderApp({ appData: FAULTY_APP_DATA });
  await pressButtons('Previous month');
});

afterEach(() => consoleErrorSpy.mockRestore());

test('a rendering error shows the error screen', () => {
  expectHeading('Something went wrong');
});

test('the error is reported once', () => {
  expect(services.errorReporter.reportedErrors).toEqual([expect.any(TypeError)]);
});

test('"Try again" returns to the calendar', async () => {
  await pressButtons('Try again');

  expectLabels('October take-home, 0 yen');
});

test('"Save a backup" writes no file of damaged records, and leads to recovery', async () => {
  await pressButtons('Save a backup', 'See what can be recovered');

  expectHeading('Recover what can be read?');
  expect(services.files.sharedFiles).toEqual([]);
});

test('recovery leaves out the faulty record and returns to the calendar', async () => {
  await pressButtons('Check and recover records', 'Recover', 'Previous month');

  expectLabels('September take-home, 0 yen');
});

test('a restore replaces the faulty records and returns to the calendar', async () => {
  services.files.setPickedFile({ text: JSON.stringify(VALID_APP_DATA) });

  await pressButtons('Restore from a backup', 'Restore', 'Previous month');

  expectLabels('September take-home, 5,000 yen');
});
