import { SALON_RULE_DEFAULTS } from '../../../src/domain/document/schemas/payFields';
import { calculateDraft, isExtensionPaid } from '../../../src/domain/edits/treatmentDraft';
import { saveTreatment } from '../../../src/domain/edits/treatments';
import { buildAppData, buildTreatmentDraft, createContext } from '../../builders';

const appData = buildAppData({
  tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
  treatments: [{ customerType: 'nominated' }],
});

describe('calculateDraft', () => {
  const draft = buildTreatmentDraft(appData, { customerType: 'nominated' });

  test('counts a new treatment towards its own tier', () => {
    expect(calculateDraft(appData, draft).commission.appliedRatePct).toBe(65);
  });

  test('counts an edited treatment once', () => {
    const { commission } = calculateDraft(appData, appData.treatments[0]);
    expect(commission.appliedRatePct).toBe(60);
  });

  test('previews the figures that saving stores', () => {
    const { appliedRatePct, commissionYen } = saveTreatment(
      appData,
      draft,
      createContext(),
    ).treatment;
    const { commission } = calculateDraft(appData, draft);
    expect(commission).toMatchObject({ appliedRatePct, commissionYen });
  });
});

describe('a snapshot of ¥7,000 under terms that list no fixed pay, at a course that now pays ¥8,000', () => {
  const createFixedPay = (amountYen) => ({ free: amountYen, nominated: 0, regular: 0 });
  const loggedAppData = buildAppData({
    courses: [{ fixedPayYen: createFixedPay(7000) }],
    treatments: [{ date: '2026-09-15' }],
  });
  const courses = [{ ...loggedAppData.courses[0], fixedPayYen: createFixedPay(8000) }];

  test.each([
    ['2026-09-16', 7000],
    ['2026-10-23', 8000],
  ])('moved to %s pays %i', (date, expectedYen) => {
    const draft = { ...loggedAppData.treatments[0], date };
    const { commission } = calculateDraft({ ...loggedAppData, courses }, draft);
    expect(commission.commissionYen).toBe(expectedYen);
  });
});

test.each([
  [{}, false],
  [{ payMethod: 'hourly' }, true],
  [{ extensionPriceYen: 6000 }, true],
  [{ extensionFixedPayYen: 1500 }, true],
])('isExtensionPaid under the terms %j is %s', (fields, expected) => {
  expect(isExtensionPaid({ payMethod: 'salesShare', ...SALON_RULE_DEFAULTS, ...fields })).toBe(
    expected,
  );
});
