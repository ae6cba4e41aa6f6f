import { saveMonthTotals } from '../../../src/domain/edits/monthTotals';
import { listBookLines } from '../../../src/presenters/tax/bookLines';
import { buildAppData, createContext } from '../../builders';

function listLines(description, format = 'book') {
  return listBookLines(buildAppData(description), { year: '2026', format });
}

test('income and its tax withheld are both sales to the workplace', () => {
  const sales = { debitAccount: '事業主貸', creditAccount: '売上高', counterparty: 'Salon Hinoki' };
  expect(listLines({ workplace: { withholdingOn: true }, treatments: [{}] })).toMatchObject([
    { ...sales, subject: '施術報酬', amountYen: 4490 },
    { ...sales, subject: '源泉所得税', amountYen: 510 },
  ]);
});

test('a day with other pay has its memo', () => {
  expect(listLines({ treatments: [{}], payItems: [{ memo: '皆勤手当' }] })).toMatchObject([
    { subject: '施術報酬 その他の報酬', memo: '皆勤手当' },
  ]);
});

test('the remainder of a month total says what it is', () => {
  const appData = buildAppData();
  const request = {
    workplaceId: appData.meta.activeWorkplaceId,
    months: [{ period: '2026-01', incomeYen: 1000, withholdingYen: 0 }],
  };
  const nextAppData = saveMonthTotals(appData, request, createContext());
  expect(listBookLines(nextAppData, { year: '2026', format: 'book' })).toMatchObject([
    { subject: '報酬の月間合計（個別記帳分を除く）', memo: '' },
  ]);
});

test('a salon charge is a fee paid to the workplace', () => {
  expect(listLines({ payItems: [{ kind: 'salonCharge', memo: 'ルーム代' }] })).toMatchObject([
    {
      debitAccount: '支払手数料',
      creditAccount: '事業主借',
      counterparty: 'Salon Hinoki',
      memo: 'ルーム代',
    },
  ]);
});

test('a partly private expense shows its share and its whole price', () => {
  const expense = { amountYen: 8000, businessUsePct: 40, payee: 'ドコモ', memo: '携帯料金' };
  expect(listLines({ expenses: [expense] })).toMatchObject([
    {
      amountYen: 3200,
      counterparty: 'ドコモ',
      subject: '事業割合40%（支払額8,000円）',
      memo: '携帯料金',
    },
  ]);
});

test('an expense without a memo is described by its account', () => {
  expect(listLines({ expenses: [{}] })).toMatchObject([{ subject: '旅費交通費' }]);
});

test.each([
  ['rent', ['地代家賃', '地代家賃', '地代家賃', '地代家賃']],
  ['gifts', ['接待交際費', '交際費', '接待交際費', '接待交際費']],
  ['clothing', ['衣装費', '消耗品費', '消耗品費', '消耗品費']],
  ['beauty', ['美容費', '雑費', '雑費', '雑費']],
  ['training', ['研修費', '研修費', '研修採用費', '雑費']],
])('%s has an account that each format knows', (category, expectedAccounts) => {
  const accounts = ['book', 'freee', 'moneyForward', 'yayoi'].map(
    (format) => listLines({ expenses: [{ category }] }, format)[0].account,
  );
  expect(accounts).toEqual(expectedAccounts);
});

test('a category that is folded into another account starts with its own', () => {
  expect(listLines({ expenses: [{ category: 'beauty', memo: 'ネイル' }] }, 'freee')).toMatchObject([
    { account: '雑費', subject: '美容費', memo: 'ネイル' },
  ]);
});
