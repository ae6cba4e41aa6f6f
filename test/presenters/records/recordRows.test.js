import { listMonthEntries } from '../../../src/domain/reports/records/recordEntries';
import { parseQuery } from '../../../src/domain/reports/records/recordSearch';
import { describeEntry } from '../../../src/presenters/records/recordRows';
import { formatYen } from '../../../src/utils/formatYen';
import { buildAppData } from '../../builders';

const LONG_TEXT = 'abcdefghijklmnopqrstuvwxyz';

/** Describes the first entry of buildAppData(description). */
function describeRow(description, { query = '', kind } = {}) {
  const [entry] = listMonthEntries(buildAppData(description), '2026-10', { kind });
  return describeEntry(entry, { terms: parseQuery(query), formatYen });
}

/** Returns the caption as shown, with each match in brackets. */
function markCaption(description, query) {
  return describeRow(description, { query })
    .captionSegments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');
}

describe('title and caption', () => {
  test.each([
    [
      'Standard 60',
      '肩こり · Hot stone',
      { options: [{}], treatments: [{ note: '肩こり', optionNames: ['Hot stone'] }] },
    ],
    ['Transport', 'Taxi · みどり交通', { expenses: [{ memo: 'Taxi', payee: 'みどり交通' }] }],
    ['Transport', '40% of ¥8,000', { expenses: [{ amountYen: 8000, businessUsePct: 40 }] }],
    ['Other pay', '皆勤手当', { payItems: [{ memo: '皆勤手当' }] }],
    ['Salon charge', '', { payItems: [{ kind: 'salonCharge' }] }],
    ['Payout', 'Received', { payouts: [{ period: '2026-10', receivedYen: 1000 }] }],
    ['Payout', 'Paid to the salon', { payouts: [{ period: '2026-10', receivedYen: -1000 }] }],
    ['Shift', '18:00–02:00', { attendances: [{ startTime: '18:00', endTime: '02:00' }] }],
    ['Shift', 'Worked', { attendances: [{}] }],
  ])('describes %s with "%s"', (title, caption, description) => {
    expect(describeRow(description)).toMatchObject({ title, caption });
  });

  test('names a day rule as the ledger does', () => {
    const description = { workplace: { dailyGuaranteeYen: 5000 }, attendances: [{}] };

    expect(describeRow(description, { kind: 'income' }).title).toBe('Minimum guarantee');
  });

  test('replaces the line breaks of a note', () => {
    expect(describeRow({ treatments: [{ note: '肩\n\n腰' }] }).caption).toBe('肩 腰');
  });
});

describe('matches', () => {
  test('marks a match in the title', () => {
    expect(describeRow({ treatments: [{}] }, { query: '60' }).titleSegments).toEqual([
      { text: 'Standard ', isMatch: false },
      { text: '60', isMatch: true },
    ]);
  });

  test('keeps a short note whole', () => {
    expect(markCaption({ treatments: [{ note: '右の肩コリと腰' }] }, 'こり')).toBe(
      '右の肩[コリ]と腰',
    );
  });

  test('shortens a long note on both sides of its match', () => {
    const note = `${LONG_TEXT}肩${LONG_TEXT}`;

    expect(markCaption({ treatments: [{ note }] }, '肩')).toBe('…qrstuvwxyz[肩]abcdefghij…');
  });

  test('shortens a long note between two matches', () => {
    const note = `肩${LONG_TEXT}腰`;

    expect(markCaption({ treatments: [{ note }] }, '腰 肩')).toBe('[肩]abcdefghij…qrstuvwxyz[腰]');
  });

  test('ends an excerpt after the first match of a word that repeats', () => {
    const note = `肩と肩${LONG_TEXT}肩`;

    expect(markCaption({ treatments: [{ note }] }, '肩')).toBe('[肩]と[肩]abcdefgh…');
  });

  test('marks a matched amount', () => {
    expect(describeRow({ expenses: [{}] }, { query: '1000' }).isAmountMatch).toBe(true);
  });

  test('shows the sales of a treatment that was found by them', () => {
    expect(markCaption({ treatments: [{}] }, '10000')).toBe('Sales [¥10,000]');
  });
});
