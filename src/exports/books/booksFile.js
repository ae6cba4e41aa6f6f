import { listBookLines } from '../../presenters/tax/bookLines';
import { encodeBookCsv } from './bookCsv';
import { encodeFreeeCsv } from './freeeCsv';
import { encodeMoneyForwardCsv } from './moneyForwardCsv';
import { encodeYayoiCsv } from './yayoiCsv';

const ENCODERS = {
  book: encodeBookCsv,
  freee: encodeFreeeCsv,
  moneyForward: encodeMoneyForwardCsv,
  yayoi: encodeYayoiCsv,
};

export const BOOKS_FORMATS = Object.keys(ENCODERS);

/** Returns the books of `year` (YYYY), for every workplace, as the bytes of a CSV file in `format`. */
export function buildBooksFile(appData, { year, format }) {
  if (!BOOKS_FORMATS.includes(format)) {
    throw new RangeError(`format must be one of ${BOOKS_FORMATS.join(', ')}, received ${format}`);
  }
  return ENCODERS[format](listBookLines(appData, { year: String(year), format }));
}
