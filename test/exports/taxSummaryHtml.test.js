import { migrateAppData } from '../../src/domain/document/migrations';
import { buildTaxSummaryHtml } from '../../src/exports/taxSummaryHtml';
import salonRulesBackup from '../fixtures/backup-salon-rules.json';
import { listTableRows } from './pdf/listTableRows';

const html = buildTaxSummaryHtml(migrateAppData(salonRulesBackup), '2026');

test('names the year', () => {
  expect(html).toContain('<title>Tax summary, 2026</title>');
});

test('leads with income less expenses', () => {
  // 271,328 − 19,443 − 14,935
  expect(html).toContain('<p class="amount">¥236,950</p>');
});

test('lists income and then tax withheld, for each workplace and in total', () => {
  expect(listTableRows(html).slice(0, 6)).toEqual([
    ['Salon Hinoki', '¥191,754'],
    ['ほぐし処 みどり', '¥79,574'],
    ['Total', '¥271,328'],
    ['Salon Hinoki', '¥19,574'],
    ['ほぐし処 みどり', '¥8,120'],
    ['Total', '¥27,694'],
  ]);
});

test('lists salon fees under their account, with the name that salons use', () => {
  expect(listTableRows(html)).toContainEqual(['Fees 支払手数料', '¥19,443']);
  expect(html).toContain('Salons call their fee 雑費.');
});

test('lists income by month', () => {
  expect(listTableRows(html).slice(-4)).toEqual([
    ['October', '¥89,238'],
    ['November', '¥81,208'],
    ['December', '¥100,882'],
    ['Total', '¥271,328'],
  ]);
});

test('says that it is no tax advice', () => {
  expect(html).toContain('calculates no tax and gives no tax advice');
});
