// The journal in Japanese, since the tax office and Japanese accounting services read the books.
import { DEFAULT_BUSINESS_USE_PCT } from '../../domain/pay/businessUse';
import { buildJournal } from '../../domain/reports/tax/journal';
import { findById } from '../../utils/arrays';
import { formatInteger } from '../../utils/formatText';
import { EXPENSE_CATEGORY_DETAILS } from '../expenseCategories';

const SALES_ACCOUNT = '売上高';

// Tedori tracks no cash or bank balance, so the owner's own accounts take the other side.
const OWNER_DRAWINGS_ACCOUNT = '事業主貸';
const OWNER_CONTRIBUTIONS_ACCOUNT = '事業主借';

/** Joins the truthy parts of a description (摘要). */
export function joinDescription(...parts) {
  return parts.filter(Boolean).join(' ');
}

/** An entry without a `category` is income. */
function getAccounts({ category }, format) {
  if (!category) {
    const account = SALES_ACCOUNT;
    return {
      isIncome: true,
      account,
      debitAccount: OWNER_DRAWINGS_ACCOUNT,
      creditAccount: account,
    };
  }
  const details = EXPENSE_CATEGORY_DETAILS[category];
  const account = details.serviceAccounts?.[format] ?? details.account;
  return {
    isIncome: false,
    account,
    debitAccount: account,
    creditAccount: OWNER_CONTRIBUTIONS_ACCOUNT,
  };
}

function describeIncome({ isWorkedDay, payItems }) {
  const otherPayItems = payItems.filter((item) => !item.isMonthTotal);
  return {
    subject: joinDescription(
      isWorkedDay && '施術報酬',
      payItems.some((item) => item.isMonthTotal) && '報酬の月間合計（個別記帳分を除く）',
      otherPayItems.length > 0 && 'その他の報酬',
    ),
    memo: joinDescription(...otherPayItems.map((item) => item.memo)),
  };
}

/** The category's own account is named when `account` is another one, or when there is no memo. */
function describeExpense(expense, account) {
  const {
    category,
    amountYen,
    memo,
    payee = '',
    businessUsePct = DEFAULT_BUSINESS_USE_PCT,
  } = expense;
  const ownAccount = EXPENSE_CATEGORY_DETAILS[category].account;
  const isPartlyPrivate = businessUsePct < DEFAULT_BUSINESS_USE_PCT;
  return {
    counterparty: payee,
    subject: joinDescription(
      (account !== ownAccount || memo === '') && ownAccount,
      isPartlyPrivate && `事業割合${businessUsePct}%（支払額${formatInteger(amountYen)}円）`,
    ),
    memo,
  };
}

function describeEntry(appData, entry, account) {
  if (entry.kind === 'expense') return describeExpense(entry.expense, account);

  const counterparty = findById(appData.workplaces, entry.workplaceId).name;
  if (entry.kind === 'income') return { counterparty, ...describeIncome(entry) };
  if (entry.kind === 'withholding') return { counterparty, subject: '源泉所得税', memo: '' };
  return { counterparty, subject: '店舗手数料', memo: entry.memo };
}

/**
 * Returns a line for each journal entry of `year`, with the account names of a books `format`:
 * `{ date, amountYen, isIncome, account, debitAccount, creditAccount, counterparty, subject, memo }`.
 * `subject` and the user's `memo` make up the description; one of them may be empty.
 */
export function listBookLines(appData, { year, format }) {
  return buildJournal(appData, year).map((entry) => {
    const accounts = getAccounts(entry, format);
    return {
      date: entry.date,
      amountYen: entry.amountYen,
      ...accounts,
      ...describeEntry(appData, entry, accounts.account),
    };
  });
}
