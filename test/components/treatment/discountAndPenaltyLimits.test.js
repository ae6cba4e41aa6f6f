import { createTreatmentFormSchema } from '../../../src/components/treatment/treatmentFormSchema';
import { parseBackup, serializeBackup } from '../../../src/domain/document/backup';
import { buildAppData } from '../../builders';
import { DEFAULT_NOW } from '../../fakes/createFakeClock';

test('a saved discount is at most the course price', () => {
  const appData = buildAppData({ treatments: [{ discountYen: 10001 }] });

  expect(appData.treatments[0].discountYen).toBe(10000);
});

test('a backup with a discount above the course price is refused', () => {
  const appData = buildAppData({ treatments: [{}] });
  const treatments = [{ ...appData.treatments[0], discountYen: 10001 }];

  expect(() => parseBackup(serializeBackup({ ...appData, treatments }))).toThrow(
    'excessive_discount at treatments.0.discountYen',
  );
});

test('a stored penalty above the commission does not block an edit of the note', () => {
  const appData = buildAppData({ treatments: [{ adjustmentYen: -5500 }] });
  const values = {
    ...appData.treatments[0],
    extensionMinutes: '',
    discountYen: '',
    adjustmentKind: 'penalty',
    adjustmentAmountYen: '5500',
    note: 'Late',
  };

  expect(createTreatmentFormSchema({ appData, now: DEFAULT_NOW }).parse(values).note).toBe('Late');
});
