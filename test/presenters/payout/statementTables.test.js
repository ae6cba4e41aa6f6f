import { getPeriodUnit } from '../../../src/domain/dates';
import { buildStatementDays } from '../../../src/domain/reports/payout/statementDays';
import { buildStatement } from '../../../src/presenters/payout/statement';
import { buildDayTable } from '../../../src/presenters/payout/statementTables';
import { sumBy } from '../../../src/utils/arrays';
import { REFERENCE_FIXTURES } from '../../fixtures/referenceFixtures';

describe.each(REFERENCE_FIXTURES)('the table by day of $name', ({ appData, cases }) => {
  const monthCases = cases.filter(
    ({ period, workplaceId }) => workplaceId && getPeriodUnit(period) === 'month',
  );

  describe.each(monthCases)('for $period at workplace $workplaceId', (scope) => {
    const { rows, totalRow } = buildDayTable(
      buildStatement(appData, scope),
      buildStatementDays(appData, scope),
    );

    test('adds up across, from commission to what is due', () => {
      const rowSums = rows.map(({ values }) => sumBy(values.slice(2, -1), Number));
      expect(rowSums).toEqual(rows.map(({ values }) => values.at(-1)));
    });

    test('adds up down', () => {
      const columnSums = totalRow.values.map((_, index) =>
        sumBy(rows, ({ values }) => Number(values[index])),
      );
      expect(columnSums).toEqual(totalRow.values);
    });
  });
});
