import { joinDescription } from '../../presenters/tax/bookLines';
import { formatCsv } from '../csv';
import { formatSlashDate, removeLineBreaks } from './cells';
import { encodeUtf8 } from './encodings';

const COLUMNS = [
  '収支区分',
  '管理番号',
  '発生日',
  '決済期日',
  '取引先コード',
  '取引先',
  '勘定科目',
  '税区分',
  '金額',
  '税計算区分',
  '税額',
  '備考',
  '品目',
  '部門',
  'メモタグ（複数指定可、カンマ区切り）',
  '決済日',
  '決済口座',
  '決済金額',
];

function createRow(line) {
  const date = formatSlashDate(line.date);
  return {
    収支区分: line.isIncome ? '収入' : '支出',
    発生日: date,
    取引先: removeLineBreaks(line.counterparty),
    勘定科目: line.account,
    税区分: line.isIncome ? '課税売上10%' : '課対仕入10%',
    金額: line.amountYen,
    税計算区分: '内税',
    備考: removeLineBreaks(joinDescription(line.subject, line.memo)),
    // Without these three, freee leaves the deal unsettled.
    決済日: date,
    決済口座: '現金',
    決済金額: line.amountYen,
  };
}

export function encodeFreeeCsv(lines) {
  return encodeUtf8(formatCsv(COLUMNS, lines.map(createRow)));
}
