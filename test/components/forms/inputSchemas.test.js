import {
  extensionMinutesInput,
  minutesInput,
  nameInput,
  noteInput,
  optionalPercentInput,
  optionalYenInput,
  percentInput,
  positiveYenInput,
  tierMinimumInput,
  yenInput,
} from '../../../src/components/forms/inputSchemas';

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

describe('yenInput', () => {
  test.each([
    '12000',
    '１２，０００',
    '12,000',
    '¥12,000',
    '￥１２０００',
    '12000円',
    ' 12000 ',
    '\u300012000',
  ])('parses %j as 12000', (text) => {
    expect(yenInput.parse(text)).toBe(12000);
  });

  test.each([
    ['0', 0],
    ['-0', 0],
    ['9,999,999', 9999999],
  ])('accepts the limit %j', (text, expected) => {
    expect(yenInput.parse(text)).toBe(expected);
  });

  test.each([
    ['', 'Enter an amount.'],
    ['¥', 'Enter an amount.'],
    ['12.5', 'Yen amounts have no decimals.'],
    ['12.000', 'Yen amounts have no decimals.'],
    ['1e3', 'Use digits only, like 12000.'],
    ['0x10', 'Use digits only, like 12000.'],
    ['abc', 'Use digits only, like 12000.'],
    ['12 000', 'Use digits only, like 12000.'],
    ['1,2', 'Check the commas, or leave them out.'],
    ['12,00', 'Check the commas, or leave them out.'],
    ['0,120', 'Check the commas, or leave them out.'],
    ['-5', 'Enter an amount from 0 to 9,999,999.'],
    ['10000000', 'Enter an amount from 0 to 9,999,999.'],
    ['99999999999999999999', 'Enter an amount from 0 to 9,999,999.'],
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(getErrorMessage(yenInput, text)).toBe(expectedMessage);
  });
});

describe('positiveYenInput', () => {
  test('accepts 1', () => {
    expect(positiveYenInput.parse('1')).toBe(1);
  });

  test('rejects 0', () => {
    expect(getErrorMessage(positiveYenInput, '0')).toBe('Enter an amount from 1 to 9,999,999.');
  });
});

describe('percentInput', () => {
  test.each(['52.5', '５２．５', '52.5%', '５２．５％', '52.50', '+52.5'])(
    'parses %j as 52.5',
    (text) => {
      expect(percentInput.parse(text)).toBe(52.5);
    },
  );

  test('accepts every two-decimal rate from 0 to 100', () => {
    const texts = Array.from({ length: 10001 }, (_, basisPoints) => (basisPoints / 100).toFixed(2));

    expect(texts.filter((text) => !percentInput.safeParse(text).success)).toEqual([]);
  });

  test.each([
    ['', 'Enter a rate.'],
    ['52,5', 'Use a point for decimals, like 52.5.'],
    ['52.555', 'Use at most 2 decimal places.'],
    ['101', 'Enter a rate from 0 to 100.'],
    ['-1', 'Enter a rate from 0 to 100.'],
    ['5.2.5', 'Use digits only, like 52.5.'],
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(getErrorMessage(percentInput, text)).toBe(expectedMessage);
  });
});

describe.each([
  ['optionalYenInput', optionalYenInput, 'Enter an amount from 0 to 9,999,999.'],
  ['optionalPercentInput', optionalPercentInput, 'Enter a rate from 0 to 100.'],
])('%s', (_, schema, rangeMessage) => {
  test('parses blank text as null', () => {
    expect(schema.parse(' ')).toBeNull();
  });

  test('parses "0" as 0', () => {
    expect(schema.parse('0')).toBe(0);
  });

  test('rejects a value out of range', () => {
    expect(getErrorMessage(schema, '-1')).toBe(rangeMessage);
  });
});

describe('minutesInput', () => {
  test.each(['90', '９０分', '90 min'])('parses %j as 90', (text) => {
    expect(minutesInput.parse(text)).toBe(90);
  });

  test.each([
    ['', 'Enter the minutes.'],
    ['0', 'Enter minutes from 1 to 600.'],
    ['601', 'Enter minutes from 1 to 600.'],
    ['1.5', 'Enter whole minutes.'],
  ])('rejects %j with %j', (text, expectedMessage) => {
    expect(getErrorMessage(minutesInput, text)).toBe(expectedMessage);
  });
});

describe('extensionMinutesInput', () => {
  test.each([
    ['', 0],
    ['0', 0],
    ['600', 600],
  ])('parses %j as %d', (text, expected) => {
    expect(extensionMinutesInput.parse(text)).toBe(expected);
  });

  test('rejects 601', () => {
    expect(getErrorMessage(extensionMinutesInput, '601')).toBe('Enter minutes from 0 to 600.');
  });
});

describe('tierMinimumInput', () => {
  test.each([
    ['1', 1],
    ['１０本', 10],
    ['999', 999],
  ])('parses %j as %d', (text, expected) => {
    expect(tierMinimumInput.parse(text)).toBe(expected);
  });

  test.each(['0', '1000'])('rejects %j', (text) => {
    expect(getErrorMessage(tierMinimumInput, text)).toBe('Enter a number from 1 to 999.');
  });
});

describe('nameInput', () => {
  test('trims the name and keeps its full-width characters', () => {
    expect(nameInput.parse('\u3000アロマ６０分 ')).toBe('アロマ６０分');
  });

  test('rejects a blank name', () => {
    expect(getErrorMessage(nameInput, ' \u3000')).toBe('Enter a name.');
  });

  test.each(['\u200B', '\u3164', '\uFFA0', '\u2800', '\u200B \u2060', '\u0007', '\uFE0F'])(
    'rejects the invisible name %j with its cause',
    (name) => {
      expect(getErrorMessage(nameInput, name)).toBe(
        'This name has only invisible characters. Enter one that shows.',
      );
    },
  );

  test('accepts an emoji sequence that holds a zero-width joiner', () => {
    expect(nameInput.parse('💆\u200D♀\uFE0F')).toBe('💆\u200D♀\uFE0F');
  });

  test('counts a surrogate pair as one character', () => {
    expect(nameInput.parse('𠮷'.repeat(30))).toBe('𠮷'.repeat(30));
  });

  test('rejects 31 characters', () => {
    expect(getErrorMessage(nameInput, 'あ'.repeat(31))).toBe('Use 30 characters or fewer.');
  });
});

describe('noteInput', () => {
  test('accepts an empty note', () => {
    expect(noteInput.parse('')).toBe('');
  });

  test('counts a surrogate pair as one character', () => {
    expect(noteInput.parse('🌿'.repeat(200))).toBe('🌿'.repeat(200));
  });

  test('rejects 201 characters', () => {
    expect(getErrorMessage(noteInput, 'a'.repeat(201))).toBe('Use 200 characters or fewer.');
  });
});
