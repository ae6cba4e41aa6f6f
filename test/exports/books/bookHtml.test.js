import { buildBookHtml } from '../../../src/exports/books/bookHtml';
import { buildAppData } from '../../builders';
import { listTableRows } from '../pdf/listTableRows';

const appData = buildAppData({
  workplace: { withholdingOn: true },
  treatments: [{ date: '2026-03-02', note: 'Private' }, {}],
  expenses: [{ amountYen: 1200, payee: '<b>JR</b>', memo: '<script>"A&B"</script>' }],
});
const html = buildBookHtml(appData, '2026');
const rows = listTableRows(html);

test('is a Japanese document', () => {
  expect(html).toContain('<html lang="ja">');
});

test('has a sheet for the year, then one for each month with entries', () => {
  const titles = [...html.matchAll(/<h1><span lang="ja">(.*?)</g)].map(([, title]) => title);
  expect(titles).toEqual(['収支帳簿', '3月', '10月']);
});

test('totals the year', () => {
  expect(rows).toContainEqual(['合計', '10,000', '1,020', '1,200', '8,800']);
});

test('totals each account', () => {
  expect(rows).toContainEqual(['旅費交通費', '1,200']);
});

test('ends a month with its totals', () => {
  expect(rows.slice(-2).map((cells) => cells.slice(4))).toEqual([
    ['10月 合計', '5,000', '1,200'],
    ['うち源泉所得税', '510', ''],
  ]);
});

test('escapes markup in a payee and a memo', () => {
  expect(html).toContain(
    '<td>&lt;b&gt;JR&lt;/b&gt;</td><td>&lt;script&gt;&quot;A&amp;B&quot;&lt;/script&gt;</td>',
  );
});

test('has no treatment note', () => {
  expect(html).not.toContain('Private');
});
