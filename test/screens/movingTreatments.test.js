import { appendWorkplace, buildAppData } from '../builders';
import {
  expectText,
  listTreatmentLabels,
  openDay,
  pickWorkplace,
  pressButtons,
  renderApp,
} from './support';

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
