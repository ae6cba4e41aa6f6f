import * as fc from 'fast-check';
import Papa from 'papaparse';

import { listDates, listMonths } from '../../../src/domain/dates';
import { EXPENSE_CATEGORIES } from '../../../src/domain/document/enums';
import { createSearchIndexBuilder } from '../../../src/domain/reports/records/recordSearch';
import { calculateTaxFigures } from '../../../src/domain/reports/tax/taxFigures';
import { buildBookHtml } from '../../../src/exports/books/bookHtml';
import { buildRecordsCsv } from '../../../src/exports/recordsCsv';
import { buildTaxSummary } from '../../../src/presenters/tax/taxSummary';
import { sumBy } from '../../../src/utils/arrays';
import { appendRecords, appendWorkplace, buildAppData } from '../../builders';
import { createArbitraries } from '../../domain/support/arbitraries';
import { listTableRows } from '../pdf/listTableRows';
import { readBooksRows } from './readBooksFile';

const { workplace, treatment } = createArbitraries({ hasSalonRules: true });
const date = fc.constantFrom(...listMonths('2026').flatMap(listDates));
const text = fc.string({ unit: fc.constantFrom(...'=-@",\r\n\t\\<& aソ表髙①¥−🌿'), maxLength: 30 });
const yearRecords = fc.record({
  treatments: fc.array(
    fc
      .tuple(treatment, date)
      .map(([fields, treatmentDate]) => ({ ...fields, date: treatmentDate })),
    { minLength: 30, maxLength: 60 },
  ),
  expenses: fc.array(
    fc.record({
      date,
      category: fc.constantFrom(...EXPENSE_CATEGORIES),
      amountYen: fc.integer({ min: 1, max: 200000 }),
      businessUsePct: fc.constantFrom(0, 33.33, 100),
      payee: text,
      memo: text,
    }),
    { minLength: 5 },
  ),
});

const YEARS = fc
  .sample(fc.tuple(workplace, workplace, yearRecords), { seed: 1, numRuns: 50 })
  .map(([first, second, records]) =>
    appendRecords(appendWorkplace(buildAppData(first), second), records),
  )
  .map((appData) => ({ appData, figures: calculateTaxFigures(appData, '2026') }));

/**
 * Each `parseRow` takes a row's cells, and returns `[date, account, description, ...amounts]`. In a
 * double-entry format, `account` is the credit account.
 */
const FILES = [
  { name: 'book', columnCount: 7, parseRow: parseBookRow },
  { name: 'pdf', columnCount: 7, parseRow: parseBookRow },
  { name: 'freee', columnCount: 18, parseRow: (cells) => pickCells(cells, [2, 6, 11, 8, 17]) },
  {
    name: 'moneyForward',
    columnCount: 27,
    parseRow: (cells) => pickCells(cells, [1, 10, 18, 8, 16]),
  },
  { name: 'yayoi', columnCount: 25, parseRow: (cells) => pickCells(cells, [3, 10, 16, 8, 14]) },
];

function pickCells(cells, indexes) {
  return indexes.map((index) => cells[index]);
}

function parseBookRow(cells) {
  return [...pickCells(cells, [0, 2, 4]), cells[cells[1] === '収入' ? 5 : 6].replaceAll(',', '')];
}

function readRows(appData, name) {
  if (name !== 'pdf') return readBooksRows(appData, name);
  return listTableRows(buildBookHtml(appData, '2026')).filter(([cell]) => cell.startsWith('2026-'));
}

function getFigureName([, account, description]) {
  if (account !== '売上高') return 'accountsYen';
  return description.startsWith('源泉所得税') ? 'withholdingYen' : 'paidYen';
}

function sumMonth(parsedRows, month) {
  const sums = { paidYen: 0, withholdingYen: 0, accountsYen: 0 };
  for (const row of parsedRows) {
    const [rowDate, , , amount] = row;
    if (rowDate.replaceAll('/', '-').startsWith(month)) sums[getFigureName(row)] += Number(amount);
  }
  const { paidYen, withholdingYen, accountsYen } = sums;
  return { incomeYen: paidYen + withholdingYen, withholdingYen, accountsYen };
}

describe.each(FILES)('$name', ({ name, columnCount, parseRow }) => {
  const years = YEARS.map(({ appData, figures }) => ({ figures, rows: readRows(appData, name) }));
  const allRows = years.flatMap((year) => year.rows);

  test(`has ${columnCount} cells in every row`, () => {
    expect(new Set(allRows.map((cells) => cells.length))).toEqual(new Set([columnCount]));
  });

  test('has one positive integer amount in every row, the same on both sides', () => {
    for (const [, , , ...amounts] of allRows.map(parseRow)) {
      expect([...new Set(amounts)]).toEqual([expect.stringMatching(/^[1-9]\d*$/)]);
    }
  });

  test('has the income, withholding and expenses of the tax summary in every month', () => {
    for (const { figures, rows } of years) {
      const parsedRows = rows.map(parseRow);
      expect(figures.months).toMatchObject(
        listMonths('2026').map((month) => sumMonth(parsedRows, month)),
      );
    }
  });
});

test('the accounts of the tax summary add up to its expenses', () => {
  for (const { figures } of YEARS) {
    expect(sumBy(figures.accounts, (account) => account.amountYen)).toBe(figures.accountsYen);
  }
});

test('each line of the tax summary equals the total of the records that it opens', () => {
  const buildSearchIndex = createSearchIndexBuilder(() => '');
  for (const { appData } of YEARS) {
    const lines = buildTaxSummary(appData, '2026').sections.flatMap((section) => section.lines);
    for (const { recordFilter, amountYen } of lines.filter((line) => line.recordFilter)) {
      const entries = buildSearchIndex(appData, recordFilter).flatMap((month) => month.entries);
      expect(Math.abs(sumBy(entries, (entry) => entry.amountYen))).toBe(amountYen);
    }
  }
});

test('the records CSV has the income and expenses of the tax summary', () => {
  for (const { appData, figures } of YEARS) {
    const csv = buildRecordsCsv(appData, { period: '2026', workplaceId: null });
    const rows = Papa.parse(csv, { header: true }).data;
    expect(figures).toMatchObject({
      incomeYen: sumBy(rows, (row) => Number(row.commission)),
      accountsYen: sumBy(rows, (row) => Number(row.expense)),
    });
  }
});
