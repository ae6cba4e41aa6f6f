import { deleteMenuItem } from '../../../../src/domain/edits/menu';
import { getActiveWorkplace } from '../../../../src/domain/edits/workplaces';
import {
  listFrequentCombinations,
  suggestCourseAndCustomer,
  suggestExtensionMinutes,
  suggestStartTime,
} from '../../../../src/domain/reports/suggestions/treatmentSuggestions';
import { appendRecords, appendWorkplace, buildAppData, getByName } from '../../../builders';
import { DEFAULT_NOW } from '../../../fakes/createFakeClock';

const MENU = {
  courses: [{ name: 'Standard 60' }, { name: 'Long 120', minutes: 120 }],
  options: [{ name: 'Head' }, { name: 'Hand' }],
};

function archiveItem(appData, collectionName, name) {
  const { id } = getByName(appData[collectionName], name);
  return deleteMenuItem(appData, { collectionName, id });
}

describe('suggestStartTime', () => {
  function suggestForToday(description, now = DEFAULT_NOW) {
    const appData = buildAppData(description);
    return suggestStartTime(appData, getActiveWorkplace(appData), '2026-10-23', now);
  }

  test('is the last quarter hour before any treatment is logged', () => {
    expect(suggestForToday({}, new Date(2026, 9, 23, 21, 44))).toBe('21:30');
  });

  test('is the last quarter hour until the dayCutoffHour', () => {
    const workplace = { dayCutoffHour: 6 };
    expect(suggestForToday({ workplace }, new Date(2026, 9, 24, 1, 20))).toBe('01:15');
  });

  test('is 12:00 on another date before any treatment is logged', () => {
    expect(suggestForToday({}, new Date(2026, 9, 25, 21, 44))).toBe('12:00');
  });

  test('is the end of the latest treatment of the day, with its extension', () => {
    const treatments = [{ startTime: '15:00', extensionMinutes: 30 }, { startTime: '10:00' }];
    expect(suggestForToday({ treatments })).toBe('16:30');
  });

  test('passes midnight at a workplace with a dayCutoffHour', () => {
    expect(
      suggestForToday({ workplace: { dayCutoffHour: 6 }, treatments: [{ startTime: '23:30' }] }),
    ).toBe('00:30');
  });

  test.each([
    [0, '04:30', '04:59'],
    [6, '05:30', '05:59'],
  ])(
    'stops at the end of the night for a dayCutoffHour of %i',
    (dayCutoffHour, startTime, expectedTime) => {
      expect(suggestForToday({ workplace: { dayCutoffHour }, treatments: [{ startTime }] })).toBe(
        expectedTime,
      );
    },
  );

  test('is the first start time of the previous worked day for the first treatment of a day', () => {
    const treatments = [
      { date: '2026-08-30', startTime: '18:00' },
      { date: '2026-08-30', startTime: '13:30' },
      { date: '2026-08-01', startTime: '09:00' },
      { date: '2026-10-24', startTime: '10:00' },
    ];
    expect(suggestForToday({ treatments })).toBe('13:30');
  });

  test('takes the evening start of a previous shift that passed midnight', () => {
    const treatments = ['01:00', '20:00'].map((startTime) => ({ date: '2026-10-22', startTime }));
    expect(suggestForToday({ workplace: { dayCutoffHour: 6 }, treatments })).toBe('20:00');
  });
});

test.each([
  [10, [10, 20, 30]],
  [30, [30, 60]],
  [600, [600]],
])('suggestExtensionMinutes for a unit of %i minutes is %j', (unitMinutes, expectedMinutes) => {
  expect(suggestExtensionMinutes(unitMinutes)).toEqual(expectedMinutes);
});

describe('suggestCourseAndCustomer', () => {
  const appData = buildAppData({
    ...MENU,
    treatments: [{ courseName: 'Long 120', customerType: 'regular' }],
  });
  const [standard, long] = appData.courses;

  function suggestForActiveWorkplace(nextAppData) {
    return suggestCourseAndCustomer(nextAppData, nextAppData.meta.activeWorkplaceId);
  }

  test('is a walk-in for the first course before any treatment is logged', () => {
    expect(suggestForActiveWorkplace({ ...appData, treatments: [] })).toEqual({
      courseId: standard.id,
      customerType: 'free',
    });
  });

  test('repeats the last treatment logged at the workplace', () => {
    expect(suggestForActiveWorkplace(appendWorkplace(appData, { treatments: [{}] }))).toEqual({
      courseId: long.id,
      customerType: 'regular',
    });
  });

  test('repeats a back-dated treatment that was logged last', () => {
    const nextAppData = appendRecords(appData, {
      treatments: [{ date: '2026-08-01', customerType: 'nominated' }],
      now: new Date(2026, 9, 23, 22),
    });
    expect(suggestForActiveWorkplace(nextAppData).customerType).toBe('nominated');
  });

  test('falls back to the first course when the last one is archived', () => {
    expect(suggestForActiveWorkplace(archiveItem(appData, 'courses', 'Long 120')).courseId).toBe(
      standard.id,
    );
  });

  test('has no courseId when the menu is empty', () => {
    expect(suggestForActiveWorkplace(buildAppData({ courses: [] })).courseId).toBeNull();
  });
});

describe('listFrequentCombinations', () => {
  const STANDARD = { date: '2026-09-10' };
  const LONG = { ...STANDARD, courseName: 'Long 120' };

  function describeCombinations(appData) {
    const day = { workplaceId: appData.meta.activeWorkplaceId, date: '2026-10-23' };
    return listFrequentCombinations(appData, day).map(({ course, customerType, options }) =>
      [course.name, customerType, ...options.map((option) => option.name)].join(', '),
    );
  }

  function buildHistory(treatments) {
    return buildAppData({ ...MENU, treatments });
  }

  test('lists the most frequent first', () => {
    expect(describeCombinations(buildHistory([STANDARD, LONG, LONG]))).toEqual([
      'Long 120, free',
      'Standard 60, free',
    ]);
  });

  test('ignores the order in which options were selected', () => {
    const appData = buildHistory([
      { ...STANDARD, optionNames: ['Hand', 'Head'] },
      { ...STANDARD, optionNames: ['Head', 'Hand'] },
    ]);
    expect(describeCombinations(appData)).toEqual(['Standard 60, free, Head, Hand']);
  });

  test('lists at most three', () => {
    const treatments = ['free', 'nominated', 'regular'].flatMap((customerType) => [
      { ...STANDARD, customerType },
      { ...LONG, customerType },
    ]);
    expect(describeCombinations(buildHistory(treatments))).toHaveLength(3);
  });

  test('adds the treatments of the open day without moving earlier combinations', () => {
    const longToday = { courseName: 'Long 120' };
    expect(describeCombinations(buildHistory([STANDARD, longToday, longToday]))).toEqual([
      'Standard 60, free',
      'Long 120, free',
    ]);
  });

  test.each([
    ['courses', 'Long 120'],
    ['options', 'Head'],
  ])('omits a combination with an archived item of %s', (collectionName, name) => {
    const appData = buildHistory([STANDARD, { ...LONG, optionNames: ['Head'] }]);
    expect(describeCombinations(archiveItem(appData, collectionName, name))).toEqual([
      'Standard 60, free',
    ]);
  });

  test('reads no earlier month once it has 100 treatments', () => {
    const appData = buildHistory([{ ...LONG, date: '2026-08-31' }, ...Array(100).fill(STANDARD)]);
    expect(describeCombinations(appData)).toEqual(['Standard 60, free']);
  });
});
