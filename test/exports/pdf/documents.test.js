import { buildStatementHtml } from '../../../src/exports/statementHtml';
import { buildTaxSummaryHtml } from '../../../src/exports/taxSummaryHtml';
import { buildAppData, getScope } from '../../builders';

describe.each([
  ['the pay statement', (appData) => buildStatementHtml(appData, getScope(appData, '2026-10'))],
  ['the tax summary', (appData) => buildTaxSummaryHtml(appData, '2026')],
])('%s', (_, buildDocumentHtml) => {
  function buildHtml(description) {
    return buildDocumentHtml(buildAppData({ treatments: [{}], ...description }));
  }

  test('declares A4 pages with margins', () => {
    expect(buildHtml()).toContain('@page { size: A4; margin: 40pt; }');
  });

  test('keeps a Japanese name intact and marks its language', () => {
    const html = buildHtml({ workplace: { name: 'ほぐし処 𠮷田🌿' } });
    expect(html).toContain('<meta charset="utf-8">');
    expect(html).toMatch(/<span lang="ja">[^<]*ほぐし処 𠮷田🌿<\/span>/);
  });

  test('escapes markup in a name', () => {
    const html = buildHtml({ workplace: { name: '<b>Oil & "Spa"</b>' } });
    expect(html).toContain('&lt;b&gt;Oil &amp; &quot;Spa&quot;&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  test('keeps a name that starts with = as typed', () => {
    expect(buildHtml({ workplace: { name: '=1+1' } })).toContain('>=1+1<');
  });

  test('has no treatment note or expense memo', () => {
    const html = buildHtml({ treatments: [{ note: 'Private' }], expenses: [{ memo: 'Private' }] });
    expect(html).not.toContain('Private');
  });

  test('loads no resource and runs no script', () => {
    expect(buildHtml()).not.toMatch(/https?:|url\(|@import|src=|href=|<script/);
  });

  test('reads only colours that the theme defines', () => {
    expect(buildHtml()).not.toContain('undefined');
  });

  test('says whose records it was made from', () => {
    expect(buildHtml()).toContain('own records');
  });
});
