import * as fc from 'fast-check';

import { serializeBackup } from '../../../src/domain/document/backup';
import { CUSTOMER_TYPES } from '../../../src/domain/document/enums';
import { appendWorkplace, buildAppData } from '../../builders';
import { createFakeServices } from '../../fakes/createFakeServices';
import { createIdSequence } from '../../fakes/createIdSequence';
import { createSeededStorage } from '../../fakes/createSeededStorage';
import { launchStore } from '../support';
import { commandArbitrary } from './commands';
import { createInterruptibleStorage } from './createInterruptibleStorage';
import { selectItem } from './edits';

// A page holds 200 records, so a few edits take all but the first of these across a page boundary.
const TREATMENT_COUNTS = [5, 199, 200, 399, 400];
const DATES = ['2025-12-31', '2026-08-15', '2026-09-30', '2026-10-01', '2026-11-01'];
const TIMEOUT_MS = 600_000;

function buildBackupText(treatmentCount) {
  const appData = buildAppData({
    workplace: { withholdingOn: true },
    tiers: [{ minMonthlyNominations: 2, bonusPct: 5 }],
    options: [{}],
    treatments: Array.from({ length: treatmentCount - 1 }, (_, index) => ({
      date: selectItem(DATES, index),
      customerType: selectItem(CUSTOMER_TYPES, index),
    })),
    expenses: [{ date: '2026-09-30' }],
    payItems: [{ date: '2026-08-15', isRecurring: true }],
  });
  return serializeBackup(
    appendWorkplace(appData, {
      workplace: { payCycle: 'daily', dailyGuaranteeYen: 8000 },
      treatments: [{ date: '2026-09-30' }],
      attendances: [{ date: '2026-09-01' }],
      payouts: [{ period: '2026-09-30', receivedYen: 8000 }],
    }),
  );
}

const backupTextsByCount = new Map(
  TREATMENT_COUNTS.map((count) => [count, buildBackupText(count)]),
);

async function createInitialState(treatmentCount) {
  const current = { text: backupTextsByCount.get(treatmentCount), replaced: null };
  const backupTexts = [...backupTextsByCount.values()];
  const memoryStorage = await createSeededStorage({ appData: JSON.parse(current.text) });
  const storage = createInterruptibleStorage(memoryStorage);
  const store = await launchStore(createFakeServices({ storage, createId: createIdSequence() }));
  return {
    model: { current, storableVersions: [current], undoText: null, backupTexts },
    real: { store, memoryStorage },
  };
}

test(
  'no command sequence loses an acknowledged edit or an intact record, changes another month or stores invalid data',
  async () => {
    const property = fc.asyncProperty(
      fc.constantFrom(...TREATMENT_COUNTS),
      fc.commands([commandArbitrary], { maxCommands: 40, size: 'max' }),
      (treatmentCount, commands) =>
        fc.asyncModelRun(() => createInitialState(treatmentCount), commands),
    );

    await fc.assert(property, { seed: 20261023, numRuns: 20 });
  },
  TIMEOUT_MS,
);
