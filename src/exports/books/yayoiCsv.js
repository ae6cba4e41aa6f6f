import { joinDescription } from '../../presenters/tax/bookLines';
import { formatCsvLine } from '../csv';
import { formatSlashDate, removeLineBreaks } from './cells';
import { encodeCp932 } from './encodings';

const COLUMNS = [
  '識別フラグ',
  '伝票No.',
  '決算',
  '取引日付',
  '借方勘定科目',
  '借方補助科目',
  '借方部門',
  '借方税区分',
  '借方金額',
  '借方税金額',
  '貸方勘定科目',
  '貸方補助科目',
  '貸方部門',
  '貸方税区分',
  '貸方金額',
  '貸方税金額',
  '摘要',
  '番号',
  '期日',
  'タイプ',
  '生成元',
  '仕訳メモ',
  '付箋1',
  '付箋2',
  '調整',
];

const SINGLE_ROW_ENTRY_FLAG = 2000;

function createRow(line) {
  return {
    識別フラグ: SINGLE_ROW_ENTRY_FLAG,
    取引日付: formatSlashDate(line.date),
    借方勘定科目: line.debitAccount,
    借方税区分: '対象外',
    借方金額: line.amountYen,
    貸方勘定科目: line.creditAccount,
    貸方税区分: '対象外',
    貸方金額: line.amountYen,
    // There is no counterparty column. やよい cuts a long 摘要 on import, so the memo comes last.
    摘要: removeLineBreaks(joinDescription(line.subject, line.counterparty, line.memo)),
    タイプ: 0,
    調整: 'no',
  };
}

/** The file has no header row. */
export function encodeYayoiCsv(lines) {
  return encodeCp932(lines.map((line) => formatCsvLine(COLUMNS, createRow(line))).join(''));
}
