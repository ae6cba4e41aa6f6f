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

test.each([
  ['hourly', 0, true],
  ['salesShare', 0, false],
  ['salesShare', 6000, true],
])(
  'isExtensionPaid under %s with a price of %i is %s',
  (payMethod, extensionPriceYen, expected) => {
    expect(isExtensionPaid({ payMethod, extensionPriceYen })).toBe(expected);
  },
);
