import { deletePayItem } from '../../../src/domain/edits/payItems';
import { deleteWorkplace } from '../../../src/domain/edits/workplaces';
import { appendWorkplace, buildAppData, getTotals } from '../../builders';

const BONUS = { kind: 'otherIncome', amountYen: 10000, withholdingYen: 1021 };
const ROOM_FEE = { kind: 'salonCharge', amountYen: 3000 };

test('other pay adds to income and to withholding', () => {
  expect(getTotals(buildAppData({ payItems: [BONUS] }), '2026-10')).toMatchObject({
    otherIncomeYen: 10000,
    incomeYen: 10000,
    withholdingYen: 1021,
    takeHomeYen: 8979,
  });
});

test('a salon charge adds to the salon fee', () => {
  const appData = buildAppData({
    workplace: { salonFeePerDayYen: 500 },
    treatments: [{}],
    payItems: [ROOM_FEE],
  });
  expect(getTotals(appData, '2026-10')).toMatchObject({
    dayFeeYen: 500,
    salonChargeYen: 3000,
    salonFeeYen: 3500,
  });
});

test('a salon charge has no withholding', () => {
  const appData = buildAppData({ payItems: [{ ...ROOM_FEE, withholdingYen: 306 }] });
  expect(appData.payItems[0].withholdingYen).toBe(0);
});

test('a pay item makes no day worked', () => {
  const appData = buildAppData({ workplace: { dailyAllowanceYen: 500 }, payItems: [BONUS] });
  expect(getTotals(appData, '2026-10')).toMatchObject({ workedDayCount: 0, allowanceYen: 0 });
});

test('other pay does not lower a guarantee', () => {
  const appData = buildAppData({
    workplace: { dailyGuaranteeYen: 8000 },
    treatments: [{}],
    payItems: [BONUS],
  });
  expect(getTotals(appData, '2026-10').guaranteeYen).toBe(3000);
});

test('deletePayItem removes one item', () => {
  const appData = buildAppData({ payItems: [BONUS, ROOM_FEE] });
  expect(deletePayItem(appData, appData.payItems[0].id).payItems).toMatchObject([ROOM_FEE]);
});

test('deleting a workplace deletes its pay items', () => {
  const appData = appendWorkplace(buildAppData(), { payItems: [BONUS] });
  expect(deleteWorkplace(appData, appData.workplaces[1].id).payItems).toEqual([]);
});
