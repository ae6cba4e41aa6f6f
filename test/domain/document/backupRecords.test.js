import * as fc from 'fast-check';

import { InvalidBackupError, parseBackup } from '../../../src/domain/document/backup';
import { migrateAppData } from '../../../src/domain/document/migrations';
import { describeIssue } from '../../../src/presenters/backup/describeIssue';
import salonRulesBackup from '../../fixtures/backup-salon-rules.json';

const backup = migrateAppData(salonRulesBackup);
const [workplace, otherWorkplace] = backup.workplaces;
const payout = {
  id: 'payout-1',
  workplaceId: workplace.id,
  period: '2026-10',
  receivedYen: 1000,
};

/** Returns the fixture's text with value at the dotted path. An undefined value removes the key. */
function buildBackupText(path, value) {
  const appData = JSON.parse(JSON.stringify({ ...backup, payouts: [payout] }));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], appData);
  parent[keys.at(-1)] = value;
  return JSON.stringify(appData);
}

function getParseError(text) {
  try {
    parseBackup(text);
    return null;
  } catch (error) {
    return error;
  }
}

function findForeignId(records) {
  return records.find((record) => record.workplaceId === otherWorkplace.id).id;
}

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    key,
    ...listPaths(child).map((path) => `${key}.${path}`),
  ]);
}

describe('parseBackup record validation', () => {
  test.each([
    ['treatments.0.commissionYen', 25000000],
    ['treatments.0.adjustmentYen', -9999999],
    ['treatments.0.date', '2099-01-01'],
    ['payouts.0.receivedYen', -500],
    ['payouts.0.receivedYen', 25000000],
    ['payouts.0.period', '2026-10-01'],
    ['workplaces.0.dayCutoffHour', 11],
    ['workplaces.0.hasReviewedRates', false],
    ['workplaces.1.archived', true],
    ['payTerms.0.payCycle', undefined],
    ['attendances', undefined],
  ])('keeps %s = %j as written', (path, value) => {
    const text = buildBackupText(path, value);

    expect(parseBackup(text)).toEqual(JSON.parse(text));
  });

  test.each([
    ['treatments.11.date', '2026-02-30', 'Treatment 12 has a date that does not exist.'],
    [
      'treatments.0.date',
      '2026/10/01',
      'Treatment 1 has a date that is not written as YYYY-MM-DD.',
    ],
    ['treatments.0.paymentMethod', 'Card', 'Treatment 1 has a missing or invalid payment method.'],
    ['courses.0.priceYen', -1, 'Course 1 has a missing or invalid price.'],
    ['options.1.priceYen', 10.5, 'Option 2 has a missing or invalid price.'],
    ['treatments.0.coursePriceSnap', 10000000, 'Treatment 1 has a missing or invalid price.'],
    ['treatments.0.commissionYen', -1, 'Treatment 1 has a missing or invalid amount.'],
    ['treatments.0.startTime', '25:00', 'Treatment 1 has a missing or invalid start time.'],
    ['treatments.0.customerType', 'vip', 'Treatment 1 has a missing or invalid customer type.'],
    ['treatments.0.optionSnap.0.sharePct', 101, 'Treatment 1 has a missing or invalid option.'],
    ['treatments.2', null, 'Treatment 3 is damaged.'],
    ['expenses.0.amountYen', 0, 'Expense 1 has a missing or invalid amount.'],
    ['expenses', undefined, 'Its list of expenses is missing or damaged.'],
    ['workplaces.0.name', ' ', 'Workplace 1 has a missing or invalid name.'],
    ['workplaces.0.dayCutoffHour', 12, 'Workplace 1 has a missing or invalid setting.'],
    ['payTerms.0.rateFreePct', 52.555, 'Rate record 1 has a missing or invalid rate.'],
    ['payouts.0.period', '2026', 'Payout 1 has a missing or invalid date.'],
    ['meta.lastBackupAt', 'yesterday', 'The date of its last backup is missing or invalid.'],
  ])('rejects %s = %j', (path, value, expectedReason) => {
    expect(describeIssue(getParseError(buildBackupText(path, value)).issue)).toBe(expectedReason);
  });

  test('names the field path and not the value in the error message', () => {
    const error = getParseError(buildBackupText('treatments.11.date', '2026-02-30'));

    expect(error.message).toBe('invalid_format at treatments.11.date');
  });

  test('throws nothing but InvalidBackupError for any single mutation', () => {
    const paths = fc.constantFrom(...listPaths(backup));
    const values = fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined });

    fc.assert(
      fc.property(paths, values, (path, value) => {
        const error = getParseError(buildBackupText(path, value));

        expect(error === null || error instanceof InvalidBackupError).toBe(true);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('parseBackup integrity checks', () => {
  test.each([
    ['treatments.1.id', backup.treatments[0].id, 'Treatment 2 has the same ID as an earlier one.'],
    [
      'nominationTiers.1.minMonthlyNominations',
      4,
      'Step 2 has the same number of nominations as an earlier one at its workplace.',
    ],
    [
      'payTerms.0.tiers.1.minMonthlyNominations',
      4,
      'Rate record 1 has two steps with the same number of nominations.',
    ],
    [
      'attendances.1',
      { ...backup.attendances[0], id: 'attendance-2' },
      'Worked day 2 has the same date as an earlier one at its workplace.',
    ],
    [
      'payouts.1',
      { ...payout, id: 'payout-2' },
      'Payout 2 has the same date as an earlier one at its workplace.',
    ],
    [
      'goals',
      ['goal-1', 'goal-2'].map((id) => ({ id, startMonth: '2026-10', takeHomeYen: 300000 })),
      'Goal 2 has the same month as an earlier one.',
    ],
  ])('rejects a duplicate at %s', (path, value, expectedReason) => {
    expect(describeIssue(getParseError(buildBackupText(path, value)).issue)).toBe(expectedReason);
  });

  test('accepts payouts for the same period at two workplaces', () => {
    const otherPayout = { ...payout, id: 'payout-2', workplaceId: otherWorkplace.id };

    expect(parseBackup(buildBackupText('payouts.1', otherPayout)).payouts).toHaveLength(2);
  });

  test.each([
    ['expenses.0.workplaceId', 'Expense 1 belongs to a workplace that is not in the file.'],
    ['treatments.0.courseId', 'Treatment 1 has no matching course at its workplace.'],
    ['treatments.0.optionIds.0', 'Treatment 1 has no matching option at its workplace.'],
    ['treatments.0.payTermsId', 'Treatment 1 has no matching rate record at its workplace.'],
    ['payTermsHistory.0.payTermsId', 'Rate change 1 has no matching rate record at its workplace.'],
    ['meta.activeWorkplaceId', 'Its current workplace is missing or archived.'],
  ])('rejects a dangling %s', (path, expectedReason) => {
    expect(describeIssue(getParseError(buildBackupText(path, 'unknown-id')).issue)).toBe(
      expectedReason,
    );
  });

  test.each([
    ['treatments.0.courseId', findForeignId(backup.courses)],
    ['treatments.0.optionIds', [findForeignId(backup.options)]],
    ['treatments.0.payTermsId', findForeignId(backup.payTerms)],
    ['payTermsHistory.0.payTermsId', findForeignId(backup.payTerms)],
  ])('rejects a %s that refers to another workplace', (path, value) => {
    expect(getParseError(buildBackupText(path, value)).message).toBe(
      `dangling_reference at ${path}`,
    );
  });

  test('rejects optionSnap and optionIds of different lengths', () => {
    expect(describeIssue(getParseError(buildBackupText('treatments.0.optionSnap', [])).issue)).toBe(
      'Treatment 1 has options that do not match their saved prices.',
    );
  });

  test('rejects an archived active workplace', () => {
    expect(describeIssue(getParseError(buildBackupText('workplaces.0.archived', true)).issue)).toBe(
      'Its current workplace is missing or archived.',
    );
  });
});
