import { addWorkplace, archiveWorkplace } from '../../../../src/domain/edits/workplaces';
import {
  listDayWorkplaces,
  suggestWorkplace,
} from '../../../../src/domain/reports/suggestions/dayWorkplaces';
import { appendWorkplace, buildAppData, createContext } from '../../../builders';

const DATE = '2026-10-23';

function buildTwoWorkplaces(firstDescription, secondDescription) {
  return appendWorkplace(buildAppData(firstDescription), {
    workplace: { name: 'Midori' },
    ...secondDescription,
  });
}

test('listDayWorkplaces includes a workplace with only a payout', () => {
  const appData = buildTwoWorkplaces({}, { payouts: [{ period: DATE, receivedYen: 500 }] });
  expect(listDayWorkplaces(appData, DATE)).toMatchObject([{ name: 'Midori' }]);
});

describe('suggestWorkplace', () => {
  test.each([
    ['the date’s last logged treatment', { treatments: [{}] }, { treatments: [{}] }, 'Midori'],
    ['an attendance before an expense', { attendances: [{}] }, { expenses: [{}] }, 'Salon Hinoki'],
    [
      'the last earlier treatment, not a later one',
      { treatments: [{ date: '2026-10-30' }] },
      { treatments: [{ date: '2026-08-02' }] },
      'Midori',
    ],
    [
      'the same weekday before a later day',
      { treatments: [{ date: '2026-10-22' }] },
      { treatments: [{ date: '2026-10-16' }] },
      'Midori',
    ],
    ['the active workplace without any record', {}, {}, 'Salon Hinoki'],
  ])('follows %s', (_description, firstDescription, secondDescription, expectedName) => {
    const appData = buildTwoWorkplaces(firstDescription, secondDescription);
    expect(suggestWorkplace(appData, DATE).name).toBe(expectedName);
  });

  test('prefers a workplace that was added after the last treatment', () => {
    const request = { template: 'aroma', name: 'Kaori' };
    const context = createContext(new Date(2026, 9, 23, 23, 30));
    const appData = addWorkplace(buildAppData({ treatments: [{}] }), request, context);
    expect(suggestWorkplace(appData, DATE).name).toBe('Kaori');
  });

  test('skips an archived workplace', () => {
    const appData = buildTwoWorkplaces({}, { treatments: [{}] });
    const archivedAppData = archiveWorkplace(appData, appData.workplaces[1].id);
    expect(suggestWorkplace(archivedAppData, DATE).name).toBe('Salon Hinoki');
  });
});
