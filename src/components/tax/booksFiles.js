/**
 * The files that the books can be exported as. `subject` and `extension` go to buildFileName. Each
 * CSV file has the `format` of buildBooksFile.
 */
export const BOOKS_FILES = [
  {
    title: 'Book 帳簿 as PDF',
    caption: 'To print or keep',
    icon: 'book-outline',
    subject: 'book',
    extension: 'pdf',
    stepsTitle: 'How to use it',
    steps: [
      'Print it, or save it somewhere other than this phone.',
      'A book is kept for seven years, and receipts for five.',
    ],
  },
  {
    title: 'Book 帳簿 as CSV',
    caption: 'For a spreadsheet or an accountant',
    icon: 'grid-outline',
    subject: 'book',
    extension: 'csv',
    format: 'book',
    stepsTitle: 'How to use it',
    steps: [
      'Send it to your computer, or to your accountant 税理士.',
      'Open it in Excel, Numbers or Google Sheets.',
    ],
  },
  {
    title: 'freee',
    caption: 'freee会計',
    icon: 'cloud-upload-outline',
    subject: 'freee',
    extension: 'csv',
    format: 'freee',
    stepsTitle: 'How to import it',
    steps: [
      'On freee’s website, open 取引の一覧・登録 and import the file as 取引データ.',
      'Every entry is settled in cash 現金, so 現金 then includes the tax withheld.',
    ],
  },
  {
    title: 'Money Forward',
    caption: 'クラウド確定申告',
    icon: 'cloud-upload-outline',
    subject: 'money-forward',
    extension: 'csv',
    format: 'moneyForward',
    stepsTitle: 'How to import it',
    steps: [
      'On its website, switch to the file’s year and open 会計帳簿 › 仕訳帳 › インポート › 仕訳帳.',
      'Choose the file, and その他（UTF-8） as its encoding.',
    ],
  },
  {
    title: 'やよい',
    caption: 'やよいの青色申告',
    icon: 'cloud-upload-outline',
    subject: 'yayoi',
    extension: 'csv',
    format: 'yayoi',
    stepsTitle: 'How to import it',
    steps: [
      'Online, open 弥生データのインポート. On Windows, open 仕訳日記帳, then インポート.',
      'Choose the file. Import it only once, or every entry is doubled.',
    ],
  },
];
