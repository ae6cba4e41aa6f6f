import { previewTreatment } from '../../../src/domain/reports/treatmentPreview';
import { buildAppData, buildTreatmentDraft, changePaySettings } from '../../builders';

function previewNewTreatment(appData, fields) {
  return previewTreatment(appData, buildTreatmentDraft(appData, fields));
}

test('lists the parts of the commission', () => {
  const appData = buildAppData({ options: [{ name: 'Head' }] });

  expect(previewNewTreatment(appData, { optionNames: ['Head'] }).parts).toMatchObject([
    { kind: 'course', amountYen: 5000 },
    { kind: 'option', amountYen: 500, option: { name: 'Head' } },
  ]);
});

test('gives the cash part of a split bill', () => {
  const fields = { paymentMethod: 'split', cardSalesYen: 7000 };

  expect(previewNewTreatment(buildAppData(), fields).cashSalesYen).toBe(3000);
});

describe('termsDifference', () => {
  function findDifference(payFields, draftFields) {
    const appData = buildAppData({ treatments: [{ date: '2026-09-05' }, { date: '2026-10-05' }] });
    return previewNewTreatment(changePaySettings(appData, payFields), {
      date: '2026-10-03',
      ...draftFields,
    }).termsDifference;
  }

  test('has the commission under the current terms', () => {
    expect(findDifference({ rateFreePct: 55 })).toMatchObject({
      figureName: 'commission',
      alternativeCommission: { commissionYen: 5500 },
    });
  });

  test('has the commission under the date’s terms once the current ones are chosen', () => {
    const difference = findDifference({ rateFreePct: 55 }, { shouldUseCurrentTerms: true });

    expect(difference.alternativeCommission.commissionYen).toBe(5000);
  });

  test('is null on a date that has the current terms', () => {
    expect(findDifference({ rateFreePct: 55 }, { date: '2026-10-23' })).toBeNull();
  });

  test('is null when the changed field does not apply to the treatment', () => {
    expect(findDifference({ rateRegularPct: 75 })).toBeNull();
  });

  test('names the sales when the commission is equal', () => {
    const payFields = { nominationFeeYen: 1000, nominationFeeSharePct: 0 };

    expect(findDifference(payFields, { customerType: 'nominated' }).figureName).toBe('sales');
  });

  test('names the withholding when nothing else differs', () => {
    expect(findDifference({ withholdingOn: true }, { date: '2026-09-15' }).figureName).toBe(
      'withholding',
    );
  });
});
