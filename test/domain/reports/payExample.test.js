import { getCurrentPayTerms } from '../../../src/domain/pay/payTerms';
import { calculateExample, getExampleCourse } from '../../../src/domain/reports/payExample';
import { buildAppData } from '../../builders';

const FIXED_PAY_COURSE = { name: 'Fixed', fixedPayYen: { free: 1, nominated: 1, regular: 1 } };

test.each([
  ['the first course paid by rate', [FIXED_PAY_COURSE, { name: 'By rate' }], 'By rate'],
  ['a fixed-pay course when there is no other', [FIXED_PAY_COURSE], 'Fixed'],
  ['a generic course when the menu is empty', [], '60-minute course'],
])('getExampleCourse gives %s', (_, courses, expectedName) => {
  const appData = buildAppData({ courses });
  const payTerms = getCurrentPayTerms(appData, appData.meta.activeWorkplaceId);
  expect(getExampleCourse(appData, payTerms).name).toBe(expectedName);
});

test('calculateExample applies no tier', () => {
  const appData = buildAppData({ tiers: [{ minMonthlyNominations: 1, bonusPct: 5 }] });
  const payTerms = getCurrentPayTerms(appData, appData.meta.activeWorkplaceId);
  const example = calculateExample(appData.courses[0], payTerms, { customerType: 'nominated' });
  expect(example.commissionYen).toBe(6000);
});
