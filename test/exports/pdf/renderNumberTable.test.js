import { renderNumberTable } from '../../../src/exports/pdf/renderNumberTable';

function renderTenColumns(value) {
  const row = { label: 'Total', values: Array(10).fill(value) };
  return renderNumberTable({ headings: Array(11).fill('Due'), rows: [row], totalRow: row });
}

test('uses the full font size when the numbers fit', () => {
  expect(renderTenColumns(9999)).toContain('font-size: 10.0pt');
});

test('shrinks the font until the numbers fit the page', () => {
  // 471 pt for 5 + 10 × 9 characters of 0.56 em, and 11 paddings of 0.7 em
  expect(renderTenColumns(9999999)).toContain('font-size: 7.7pt');
});
