import { fireEvent, screen } from '@testing-library/react-native';

import { createRange } from '../../../src/utils/arrays';
import { buildAppData } from '../../builders';
import {
  advanceTime,
  expectText,
  fillFields,
  getRadio,
  listLabels,
  listTreatmentLabels,
  openDay,
  openTab,
  pressButtons,
  renderApp,
  renderWorkplaceEditor,
  restartApp,
  selectRadio,
  toggleCheckbox,
} from '../support';

async function openMenu(sectionLabel, description) {
  const services = await renderWorkplaceEditor(description);
  await selectRadio(sectionLabel);
  return services;
}

async function returnToCalendar() {
  await pressButtons('Back');
  await openTab('Calendar');
}

function listItemNames() {
  return screen.queryAllByText(/^Item \d+$/).map(({ props }) => props.children);
}

function createItems(count) {
  return createRange(1, count).map((number) => ({ name: `Item ${number}` }));
}

describe.each([
  {
    sectionLabel: 'Courses',
    collectionName: 'courses',
    noun: 'course',
    treatment: { courseName: 'Item 1' },
    rowLabel: '12:00, Item 1, Walk-in, 5,000 yen',
  },
  {
    sectionLabel: 'Options',
    collectionName: 'options',
    noun: 'option',
    treatment: { optionNames: ['Item 1'] },
    rowLabel: '12:00, Standard 60, Walk-in, Item 1, 5,500 yen',
  },
])('$sectionLabel', ({ sectionLabel, collectionName, noun, treatment, rowLabel }) => {
  let services;

  beforeEach(async () => {
    services = await openMenu(sectionLabel, {
      [collectionName]: createItems(3),
      treatments: [{ date: '2026-09-10', ...treatment }],
    });
  });

  async function moveItem(name, actionName) {
    fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await advanceTime();
  }

  async function resaveLoggedTreatment() {
    await returnToCalendar();
    await pressButtons('Previous month');
    await openDay('10 September');
    await pressButtons(/^12:00, /, 'Save');
  }

  test('an edit leaves a logged treatment as it was, even when that is saved again', async () => {
    await pressButtons(/^Item 1, /);
    await fillFields({ Name: 'Item 9', Price: '20000' });
    await pressButtons('Save');
    expect(listItemNames()).toEqual(['Item 9', 'Item 2', 'Item 3']);

    await resaveLoggedTreatment();

    expect(listTreatmentLabels()).toEqual([rowLabel]);
  });

  test('an unused item is deleted', async () => {
    await pressButtons(/^Item 2, /, `Delete ${noun}`, 'Delete');

    expect(listItemNames()).toEqual(['Item 1', 'Item 3']);
  });

  test('a deletion can be undone', async () => {
    await pressButtons(/^Item 2, /, `Delete ${noun}`, 'Delete', 'Undo');

    expect(listItemNames()).toEqual(['Item 1', 'Item 2', 'Item 3']);
  });

  test('an item in use is archived, and is not offered for a new treatment', async () => {
    await pressButtons(/^Item 1, /, `Delete ${noun}`, 'Archive');

    await returnToCalendar();
    await pressButtons('Add treatment');
    expect(listItemNames()).toEqual(['Item 2', 'Item 3']);
  });

  test('an archived item stays on the treatment that uses it', async () => {
    await pressButtons(/^Item 1, /, `Delete ${noun}`, 'Archive');

    await resaveLoggedTreatment();

    expect(listTreatmentLabels()).toEqual([rowLabel]);
  });

  test('an archived item can be brought back', async () => {
    await pressButtons(/^Item 1, /, `Delete ${noun}`, 'Archive', 'Unarchive Item 1');

    await returnToCalendar();
    await pressButtons('Add treatment');
    expect(listItemNames()).toEqual(['Item 1', 'Item 2', 'Item 3']);
  });

  test('the move down action can be repeated', async () => {
    await moveItem('Item 1', 'moveDown');
    await moveItem('Item 1', 'moveDown');

    expect(listItemNames()).toEqual(['Item 2', 'Item 3', 'Item 1']);
  });

  test('no action moves an item past either end', () => {
    expect(screen.getByLabelText('Reorder Item 1')).toHaveProp('accessibilityActions', [
      { name: 'moveDown', label: 'Move down' },
    ]);
    expect(screen.getByLabelText('Reorder Item 3')).toHaveProp('accessibilityActions', [
      { name: 'moveUp', label: 'Move up' },
    ]);
  });

  test('the treatment form follows the new order after a restart', async () => {
    await moveItem('Item 3', 'moveUp');

    await restartApp(services);
    await pressButtons('Add treatment');

    expect(listItemNames()).toEqual(['Item 1', 'Item 3', 'Item 2']);
  });
});

describe('the course editor', () => {
  test('adds a course at the end of the list', async () => {
    await openMenu('Courses');

    await pressButtons('Add course');
    await fillFields({ Name: 'アロマ90', Length: '９０', Price: '15,000' });
    await pressButtons('Save');

    expect(listLabels(/ min · /)).toEqual([
      'Standard 60, 60 min · ¥10,000',
      'アロマ90, 90 min · ¥15,000',
    ]);
  });

  test('says that a course was added to a long menu', async () => {
    await openMenu('Courses', { courses: createItems(20) });

    await pressButtons('Add course');
    await fillFields({ Name: 'Body 45', Length: '45', Price: '4000' });
    await pressButtons('Save');

    expectText('Body 45 added');
  });

  test('saves a new price for a course whose stored name is invisible', async () => {
    await openMenu('Courses', { courses: [{ name: '\u3164' }] });

    await pressButtons(/ min · /);
    await fillFields({ Price: '4000' });
    await pressButtons('Save');

    expectText('60 min · ¥4,000');
  });

  test('gives the cause for each invalid field', async () => {
    await openMenu('Courses');

    await pressButtons('Add course');
    await fillFields({ Length: '601' });
    await pressButtons('Save');

    expectText('Enter a name.');
    expectText('Length: Enter minutes from 1 to 600.');
    expectText('Price: Enter an amount.');
  });
});

describe('the treatment form', () => {
  test('reaches the last of 20 courses and 20 options', async () => {
    await renderApp({
      appData: buildAppData({ courses: createItems(20), options: createItems(20) }),
    });

    await pressButtons('Add treatment', 'Show all 20 courses', 'Show all 20 options');
    await selectRadio(/^Item 20, /);
    await toggleCheckbox('Item 20');
    await pressButtons('Save');

    expect(listTreatmentLabels()).toEqual(['21:30, Item 20, Walk-in, Item 20, 5,500 yen']);
  });

  test('shows the last-used course while the list is collapsed', async () => {
    await renderApp({
      appData: buildAppData({ courses: createItems(20), treatments: [{ courseName: 'Item 15' }] }),
    });

    await pressButtons('Add treatment');

    expect(getRadio(/^Item 15, /)).toBeChecked();
  });

  test('cannot be saved when there is no course', async () => {
    await renderApp({ appData: buildAppData({ courses: [] }) });

    await pressButtons('Add treatment', 'Save');

    expectText('Choose a course.');
  });

  test('leads to the course editor when there is no course, and keeps its input', async () => {
    await renderApp({ appData: buildAppData({ courses: [] }) });
    await pressButtons('Add treatment');
    await selectRadio('Regular');

    await pressButtons(/^Add a course/);
    await fillFields({ Name: 'Body 45', Length: '45', Price: '4000' });
    await pressButtons('Save', 'Save');

    expect(listTreatmentLabels()).toEqual(['21:30, Body 45, Regular, 2,800 yen']);
  });
});
