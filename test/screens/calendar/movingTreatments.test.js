import { appendWorkplace, buildAppData } from '../../builders';
import {
  expectNoText,
  expectText,
  getRadio,
  listTreatmentLabels,
  openDay,
  pickWorkplace,
  pressButtons,
  renderApp,
  selectRadio,
  toggleCheckbox,
} from '../support';

const MENU = {
  courses: [{}, { name: 'Long 120', priceYen: 20000 }],
  options: [{ name: 'Hot stone' }],
};

async function moveTreatmentTo(workplaceDescription) {
  const treatments = [{ courseName: 'Long 120', optionNames: ['Hot stone'] }];
  await renderApp({
    appData: appendWorkplace(buildAppData({ ...MENU, treatments }), workplaceDescription),
  });
  await openDay();
  await pressButtons(/^12:00, /);
  await pickWorkplace('ほぐし処 みどり');
}

test('keeps the course and options that the other workplace also has', async () => {
  await moveTreatmentTo({ ...MENU, workplace: { rateFreePct: 40 } });

  await pressButtons('Save');

  expect(listTreatmentLabels()).toEqual(['12:00, Long 120, Walk-in, Hot stone, 8,500 yen']);
});

test('asks for a course when the other workplace has none of that name', async () => {
  await moveTreatmentTo({ options: MENU.options });

  await pressButtons('Save');

  expectText('Choose a course.');
});

test('says so when an option is dropped', async () => {
  await moveTreatmentTo({ courses: MENU.courses });

  expectText('This workplace has another menu. Check the course and options.');
});

describe('a course whose name is unique on both menus, with other minutes', () => {
  beforeEach(() => moveTreatmentTo({ ...MENU, courses: [{}, { name: 'Long 120', minutes: 130 }] }));

  test('is kept', () => {
    expect(getRadio(/^Long 120/)).toBeChecked();
  });

  test('is pointed out', () => {
    expectText('This workplace has another menu. Check the course and options.');
  });
});

describe('a 90-minute アロマ', () => {
  const SHORT_AROMA = { name: 'アロマ', minutes: 60, priceYen: 10000 };
  const LONG_AROMA = { name: 'アロマ', minutes: 90, priceYen: 16000 };

  async function moveLongAromaTo(courses) {
    const appData = buildAppData({ courses: [LONG_AROMA, SHORT_AROMA], treatments: [{}] });
    await renderApp({ appData: appendWorkplace(appData, { courses }) });
    await openDay();
    await pressButtons(/^12:00, /);
    await pickWorkplace('ほぐし処 みどり');
  }

  test('stays 90 minutes where both lengths share the name', async () => {
    await moveLongAromaTo([SHORT_AROMA, LONG_AROMA]);

    await pressButtons('Save');

    expect(listTreatmentLabels()).toEqual(['12:00, アロマ, Walk-in, 8,000 yen']);
  });

  test('does not become a course of that name and another length', async () => {
    await moveLongAromaTo([SHORT_AROMA]);

    expectText('Choose a course.');
  });
});

test('an edited course and options survive picking the other workplace and the first again', async () => {
  await renderApp({ appData: appendWorkplace(buildAppData({ ...MENU, treatments: [{}] })) });
  await openDay();
  await pressButtons(/^12:00, /);
  await selectRadio(/^Long 120/);
  await toggleCheckbox('Hot stone');

  await pickWorkplace('ほぐし処 みどり');
  await pickWorkplace('Salon Hinoki');
  await pressButtons('Save');

  expect(listTreatmentLabels()).toEqual(['12:00, Long 120, Walk-in, Hot stone, 10,500 yen']);
});

test('a new, unedited treatment takes the other workplace’s usual course without a warning', async () => {
  const courses = [{ name: 'もみほぐし' }, { name: '足つぼ' }];
  const treatments = [{ date: '2026-10-20', courseName: '足つぼ' }];
  await renderApp({
    appData: appendWorkplace(buildAppData(), { courses, treatments }),
    preferences: { shouldShowAllWorkplaces: false },
  });
  await pressButtons('Add treatment');

  await pickWorkplace('ほぐし処 みどり');

  expect(getRadio(/^足つぼ/)).toBeChecked();
  expectNoText(/another menu/);
});
