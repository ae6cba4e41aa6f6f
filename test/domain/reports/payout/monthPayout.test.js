import {
  findCoveringMonthCheck,
  listDayMismatches,
} from '../../../../src/domain/reports/payout/monthPayout';
import { buildAppData, getScope } from '../../../builders';

/** ¥5,000 is due for each of 21 and 22 October. ¥4,000 was received on the 21st. */
function buildMonth(monthReceivedYen) {
  return buildAppData({
    workplace: { payCycle: 'daily' },
    treatments: [{ date: '2026-10-21' }, { date: '2026-10-22' }],
    payouts: [
      { period: '2026-10-21', receivedYen: 4000 },
      { period: '2026-10', receivedYen: monthReceivedYen },
    ],
  });
}

test.each([
  [1000, false],
  [1500, false],
  [5500, true],
  [6000, true],
  [7000, true],
])(
  'with %i of the 6,000 owed paid for the month, the unchecked day is covered: %s',
  (receivedYen, expected) => {
    const appData = buildMonth(receivedYen);

    expect(findCoveringMonthCheck(appData, getScope(appData, '2026-10-22')) !== null).toBe(
      expected,
    );
  },
);

test.each([
  [5500, false],
  [6000, true],
])(
  'with %i of the 6,000 owed paid for the month, isOffsetByMonth is %s',
  (receivedYen, isOffsetByMonth) => {
    const appData = buildMonth(receivedYen);

    expect(listDayMismatches(appData, getScope(appData, '2026-10'))).toMatchObject([
      { date: '2026-10-21', differenceYen: -1000, isOffsetByMonth },
    ]);
  },
);
