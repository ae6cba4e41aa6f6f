import { deleteMenuItem } from '../../../src/domain/edits/menu';
import { buildAppData, changePaySettings } from '../../builders';
import {
  expectHeading,
  expectLabels,
  expectNoLabel,
  expectText,
  getRadio,
  listLabels,
  openTab,
  pressButtons,
  renderApp,
  selectRadio,
} from '../support';

const LOGGED_APP_DATA = buildAppData({
  treatments: [{ date: '2026-09-05' }, { date: '2026-09-20' }, { date: '2026-10-05' }],
});

// Each treatment was logged at 50% of ¥10,000. The rate is now 60% and the price ¥20,000.
const CHANGED_APP_DATA = changePaySettings(
  { ...LOGGED_APP_DATA, courses: [{ ...LOGGED_APP_DATA.courses[0], priceYen: 20000 }] },
  { rateFreePct: 60 },
);

async function openSeptember(appData) {
  await renderApp({ appData });
  await openTab('Reports');
  await pressButtons('Previous month', /^Recalculate/);
}

test('says when nothing would change, and offers no recalculation', async () => {
  await openSeptember(LOGGED_APP_DATA);

  await pressButtons('Preview');

  expectHeading('Nothing would change');
  expectNoLabel('Recalculate');
});

test('says that an archived course keeps its price', async () => {
  const course = { collectionName: 'courses', id: CHANGED_APP_DATA.courses[0].id };
  await openSeptember(deleteMenuItem(CHANGED_APP_DATA, course));

  await pressButtons('Preview');

  expectText(/Standard 60 is archived, so it keeps its price\.$/);
});

describe('after the rate and the price changed', () => {
  beforeEach(() => openSeptember(CHANGED_APP_DATA));

  test('uses the current rates and the menu by default', () => {
    expect(getRadio(/^Current rates and menu, /)).toBeChecked();
  });

  test.each([
    ['Rates only', 'Recalculated, 12,000 yen'],
    ['Menu only', 'Recalculated, 20,000 yen'],
    ['Current rates and menu', 'Recalculated, 24,000 yen'],
  ])('"%s" confirms with the take-home before and after', async (sourceTitle, expectedLabel) => {
    await selectRadio(new RegExp(`^${sourceTitle}, `));

    await pressButtons('Preview');

    expectLabels('September take-home, 10,000 yen', expectedLabel);
  });

  test('changes only the records from the chosen day', async () => {
    await pressButtons(/^From, /);
    await selectRadio('Sunday 20 September');

    await pressButtons('Preview', 'Recalculate');

    expectLabels('September take-home, 17,000 yen');
  });

  test('offers only the days of the month', async () => {
    await pressButtons(/^From, /);

    expect(listLabels(/\d September$/)).toHaveLength(30);
    expectNoLabel(/^(Previous|Next) month/);
  });

  test('leaves later months as they were', async () => {
    await pressButtons('Preview', 'Recalculate', 'Next month');

    expectLabels('October take-home, 5,000 yen');
  });

  test('changes nothing when it is cancelled', async () => {
    await pressButtons('Preview', 'Cancel', 'Close');

    expectLabels('September take-home, 10,000 yen');
  });

  test('can be undone', async () => {
    await pressButtons('Preview', 'Recalculate');
    expectLabels('September take-home, 24,000 yen');

    await pressButtons('Undo');

    expectLabels('September take-home, 10,000 yen');
  });
});
