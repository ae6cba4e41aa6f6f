import { joinDescription } from '../../presenters/tax/bookLines';
import { escapeFormula, formatCsv } from '../csv';
import { formatSlashDate, removeLineBreaks } from './cells';
import { encodeUtf8 } from './encodings';

const COLUMNS = [
  '取引No',
  '取引日',
  '借方勘定科目',
  '借方補助科目',
  '借方部門',
  '借方取引先',
  '借方税区分',
  '借方インボイス',
  '借方金額(円)',
  '借方税額',
  '貸方勘定科目',
  '貸方補助科目',
  '貸方部門',
  '貸方取引先',
  '貸方税区分',
  '貸方インボイス',
  '貸方金額(円)',
  '貸方税額',
  '摘要',
  '仕訳メモ',
  'タグ',
  'MF仕訳タイプ',
  '決算整理仕訳',
  '作成日時',
  '作成者',
  '最終更新日時',
  '最終更新者',
];

const MAX_DESCRIPTION_LENGTH = 200;
const SPLIT_SURROGATE_PAIR_PATTERN = /[\ud800-\udbff]$/;

/** 摘要 takes no double quote or line break. The memo comes last, so only the memo can be cut. */
function formatDescription({ subject, memo }) {
  const text = removeLineBreaks(joinDescription(subject, memo)).replaceAll('"', '”');
  return escapeFormula(text)
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .replace(SPLIT_SURROGATE_PAIR_PATTERN, '');
}

function createRow(line, index) {
  return {
    取引No: index + 1,
    取引日: formatSlashDate(line.date),
    借方勘定科目: line.debitAccount,
    '借方金額(円)': line.amountYen,
    貸方勘定科目: line.creditAccount,
    '貸方金額(円)': line.amountYen,
    [line.isIncome ? '貸方取引先' : '借方取引先']: removeLineBreaks(line.counterparty),
    摘要: formatDescription(line),
  };
}

export function encodeMoneyForwardCsv(lines) {
  return encodeUtf8(formatCsv(COLUMNS, lines.map(createRow)));
}
