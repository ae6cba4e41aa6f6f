import { previewTreatment } from '../../../src/domain/reports/treatmentPreview';
import { listDayRuleLines } from '../../../src/presenters/ledger';
import { buildAppData, buildTreatmentDraft } from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

function previewNewTreatment(description, fields) {
  const appData = buildAppData(description);
  return previewTreatment(appData, buildTreatmentDraft(appData, fields), DEFAULT_NOW);
}

test('lists the parts of the commission', () => {
  const { parts } = previewNewTreatment({ options: [{ name: 'Head' }] }, { optionNames: ['Head'] });
  expect(parts).toMatchObject([
    { kind: 'course', amountYen: 5000 },
    { kind: 'option', amountYen: 500, option: { name: 'Head' } },
  ]);
});

test('has no line for a per-day rule that is off', () => {
  expect(listDayRuleLines(previewNewTreatment().dayTotals)).toEqual([]);
});

test('gives the per-day rules as they will be with the draft saved', () => {
  const workplace = { dailyGuaranteeYen: 12000, salonFeePerTreatmentYen: 500 };
  expect(
    listDayRuleLines(previewNewTreatment({ workplace, treatments: [{}] }).dayTotals),
  ).toMatchObject([
    { label: 'Minimum guarantee', amountYen: 2000 },
    { label: 'Salon fee', amountYen: -1000 },
  ]);
});
