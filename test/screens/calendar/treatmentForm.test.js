import { screen } from '@testing-library/react-native';

import { buildAppData } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectText,
  fillFields,
  getRadio,
  listLabels,
  listTreatmentLabels,
  logTreatment,
  openDay,
  pickDate,
  pressButtonTwice,
  pressButtons,
  renderApp,
  restartApp,
  selectRadio,
  toggleCheckbox,
} from '../support';

describe('adding', () => {
  test('a second tap takes an option off', async () => {
    await renderApp({ appData: buildAppData({ options: [{}] }) });
    await pressButtons('Add treatment');

    await toggleCheckbox('Hot stone');
    await toggleCheckbox('Hot stone');

    expectLabels('Commission, 5,000 yen');
  });

  test('has no field for a rule that is off', async () => {
    await renderApp({ appData: buildAppData() });

    await pressButtons('Add treatment');

    expectNoLabel(/^(Extension|Discount|Adjustment|Customer paid by|Workplace)/);
  });

  test('Save opens Day detail of the saved date, with the calendar behind it', async () => {
    await renderApp({ appData: buildAppData() });
    await openDay();
    await pressButtons('Add treatment');

    await pickDate('Tuesday 20 October');
    await pressButtons('Save');

    expectHeading('Tuesday, 20 October');
    await pressButtons('Back');
    expectLabels('Tuesday 20 October, take-home 5,000 yen');
  });

  test('Save gives a toast and a haptic', async () => {
    const { haptics } = await renderApp({ appData: buildAppData() });

    await logTreatment();

    expectText('Standard 60 saved · ¥5,000');
    expect(haptics.saveFeedbackCount).toBe(1);
  });

  test('the treatment survives a restart', async () => {
    const services = await renderApp({ appData: buildAppData() });
    await logTreatment('Regular');

    await restartApp(services);

    expectLabels('Friday 23 October, take-home 7,000 yen');
  });

  test('Save tapped twice stores one treatment', async () => {
    await renderApp({ appData: buildAppData() });
    await pressButtons('Add treatment');

    await pressButtonTwice('Save');

    expect(listTreatmentLabels()).toHaveLength(1);
  });

  test('two equal treatments are both kept', async () => {
    const { pickTime } = await renderApp({ appData: buildAppData() });
    await logTreatment();

    pickTime.setPickedTime('21:30');
    await pressButtons('Add treatment', /^Start time, /, 'Save');

    expect(listTreatmentLabels()).toEqual([
      '21:30, Standard 60, Walk-in, 5,000 yen',
      '21:30, Standard 60, Walk-in, 5,000 yen',
    ]);
  });

  test('shows the trade’s word under each customer type', async () => {
    await renderApp({ appData: buildAppData() });

    await pressButtons('Add treatment');

    expect(getRadio('Walk-in')).toHaveTextContent(/フリー$/);
    expect(getRadio('Nominated')).toHaveTextContent(/指名$/);
    expect(getRadio('Regular')).toHaveTextContent(/本指名$/);
  });
});

describe('a logged treatment', () => {
  const ROW_LABEL = '12:00, Standard 60, Nominated, Hot stone, 6,500 yen';

  beforeEach(async () => {
    const appData = buildAppData({
      courses: [{}, { name: 'Long 90', minutes: 90, priceYen: 15000 }],
      options: [{}, { name: 'Head spa', priceYen: 3000 }],
      treatments: [{ customerType: 'nominated', optionNames: ['Hot stone'], note: '肩こり' }],
    });
    await renderApp({ appData });
    await openDay();
    await pressButtons(ROW_LABEL);
  });

  test('opens with its stored values', () => {
    expect(getRadio('Nominated')).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Hot stone' })).toBeChecked();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('肩こり');
  });

  test('takes another course and other options', async () => {
    await selectRadio(/^Long 90/);
    await toggleCheckbox('Hot stone');
    await toggleCheckbox('Head spa');
    await pressButtons('Save');

    expect(listTreatmentLabels()).toEqual(['12:00, Long 90, Nominated, Head spa, 10,500 yen']);
  });

  test('leaves its day when it gets another date', async () => {
    await pickDate('Tuesday 20 October');
    await pressButtons('Save', 'Back');

    expect(listLabels(/October, take-home/)).toEqual(['Tuesday 20 October, take-home 6,500 yen']);
  });

  test('is deleted after confirmation', async () => {
    await pressButtons('Delete treatment');
    expectText('Standard 60 at 12:00 on Friday, 23 October.');

    await pressButtons('Delete');

    expectText('No treatments on this day.');
  });

  test('stays when the deletion is cancelled', async () => {
    await pressButtons('Delete treatment', 'Cancel', 'Close');

    expect(listTreatmentLabels()).toEqual([ROW_LABEL]);
  });

  test('returns when the deletion is undone', async () => {
    await pressButtons('Delete treatment', 'Delete', 'Undo');

    expect(listTreatmentLabels()).toEqual([ROW_LABEL]);
  });

  test('is deleted without a question about unsaved edits', async () => {
    await selectRadio('Regular');

    await pressButtons('Delete treatment', 'Delete');

    expectText('No treatments on this day.');
  });

  test('keeps its edits after "Keep editing"', async () => {
    await fillFields({ Note: '腰痛' });

    await pressButtons('Close', 'Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('腰痛');
  });

  test('is unchanged after "Discard"', async () => {
    await selectRadio('Regular');

    await pressButtons('Close', 'Discard');

    expect(listTreatmentLabels()).toEqual([ROW_LABEL]);
  });
});
