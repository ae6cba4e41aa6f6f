import { screen } from '@testing-library/react-native';

import {
  expectHeading,
  expectText,
  fillFields,
  getRadio,
  logTreatment,
  openTab,
  pressButtons,
  renderWorkplaceEditor,
  selectRadio,
  toggleSwitch,
} from '../../support';
import { renderFixedPayEditor, listTreatmentPay, typeNewCourse } from './support';

test('a new course at a fixed-pay workplace asks for its amount', async () => {
  await renderFixedPayEditor();
  await typeNewCourse();

  await pressButtons('Save');

  expectText('Enter an amount.');
});

test('an edit of the menu leaves nothing to save in the draft', async () => {
  await renderFixedPayEditor();
  await typeNewCourse();
  await fillFields({ 'Your pay': '3350' });

  await pressButtons('Save', 'Back');

  expectHeading('Settings');
});

describe('with amounts typed in the table', () => {
  beforeEach(async () => {
    await renderWorkplaceEditor({
      courses: [{ name: 'Body 30' }, { name: 'Body 60' }],
      treatments: [{ date: '2026-09-10' }],
    });
    await selectRadio('Fixed');
    await fillFields({ 'Body 30': '1120', 'Body 60': '2230' });
    await selectRadio('Courses');
  });

  function listAmounts() {
    return screen.getAllByLabelText(/^Body \d+$/).map(({ props }) => props.value);
  }

  test('a course that is added gets an empty row', async () => {
    await typeNewCourse();
    await pressButtons('Save');

    await selectRadio('Pay');

    expect(getRadio('Fixed')).toBeChecked();
    expect(listAmounts()).toEqual(['1,120', '2,230', '']);
  });

  test('a course that is archived leaves the others their amounts', async () => {
    await pressButtons(/^Body 30, /, 'Delete course', 'Archive');

    await pressButtons('Back', 'Save');

    await openTab('Calendar');
    await logTreatment();
    expect(listTreatmentPay()).toEqual(['Body 60, Walk-in, 2,230 yen']);
  });

  test('fixed pay that is saved in the course editor replaces the typed amount', async () => {
    await pressButtons(/^Body 30, /);
    await toggleSwitch(/^Fixed pay/);
    await fillFields({ 'Your pay': '1300' });
    await pressButtons('Save');

    await selectRadio('Pay');

    expect(listAmounts()).toEqual(['1,300', '2,230']);
  });
});
