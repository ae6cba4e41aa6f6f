import {
  describeLargeExpenses,
  describeMonthsWithoutIncome,
  describeUnexplainedExpenses,
} from '../../../src/presenters/tax/filingChecks';
import { formatYen } from '../../../src/utils/formatYen';

test.each([
  [['2026-05'], 'No income in May'],
  [['2026-01', '2026-02'], 'No income in January or February'],
  [['2026-01', '2026-02', '2026-03'], 'No income from January to March'],
  [['2026-01', '2026-02', '2026-08'], 'No income in 3 months'],
])('%j reads "%s"', (months, expectedTitle) => {
  expect(describeMonthsWithoutIncome(months).title).toBe(expectedTitle);
});

test.each([
  [1, '1 “Other” expense has no memo'],
  [3, '3 “Other” expenses have no memo'],
])('%i unexplained reads "%s"', (count, expectedTitle) => {
  expect(describeUnexplainedExpenses(count).title).toBe(expectedTitle);
});

test('large expenses name the threshold', () => {
  expect(describeLargeExpenses(2, formatYen).title).toBe('2 items of ¥100,000 or more');
});
