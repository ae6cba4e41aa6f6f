import { joinDescription } from '../../presenters/tax/bookLines';
import { formatCsv } from '../csv';
import { encodeUtf8 } from './encodings';

export const BOOK_COLUMNS = ['日付', '区分', '勘定科目', '取引先', '摘要', '収入', '経費'];

/** Returns a book line keyed by BOOK_COLUMNS. The amount column that it does not use is null. */
export function createBookRow(line) {
  return {
    日付: line.date,
    区分: line.isIncome ? '収入' : '経費',
    勘定科目: line.account,
    取引先: line.counterparty,
    摘要: joinDescription(line.subject, line.memo),
    収入: line.isIncome ? line.amountYen : null,
    経費: line.isIncome ? null : line.amountYen,
  };
}

export function encodeBookCsv(lines) {
  return encodeUtf8(formatCsv(BOOK_COLUMNS, lines.map(createBookRow)));
}
