import { Readable } from 'node:stream';
import type { Format } from '@vanclerk/core';
import { stringify } from 'csv-stringify/sync';

/** A string is text, a number a quantity, and `{ minor }` money. */
export type CsvCell = string | number | { minor: number; currency?: string } | null | undefined;

type Rows = Iterable<CsvCell[]> | AsyncIterable<CsvCell[]>;

const ROWS_A_CHUNK = 200;

/** What a spreadsheet would work out rather than show. */
const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

export const moneyCell = (minor: number | null | undefined, currency?: string): CsvCell =>
  minor === null || minor === undefined ? null : { minor, currency };

// csv-stringify's own guard can't tell text from numbers, and would turn -5.00 into text.
function textOf(cell: CsvCell, format: Format): string {
  if (typeof cell === 'string') {
    return FORMULA.test(cell) ? `'${cell}` : cell;
  }
  if (typeof cell === 'number') {
    return format.quantity(cell);
  }
  return cell ? format.plainAmount(cell.minor, cell.currency) : '';
}

async function* chunksOf(format: Format, rows: Rows): AsyncGenerator<string> {
  const options = {
    delimiter: format.decimalMark === ',' || format.country === 'CH' ? ';' : ',',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  };
  yield '\ufeff';
  const waiting: string[][] = [];
  for await (const row of rows) {
    waiting.push(row.map(cell => textOf(cell, format)));
    if (waiting.length === ROWS_A_CHUNK) {
      yield stringify(waiting.splice(0), options);
    }
  }
  yield stringify(waiting, options);
}

/**
 * A CSV file that Excel opens correctly in that locale: with a byte order mark, and the locale's
 * separator and decimal mark. The first row is the header. Rows are taken as the stream is read.
 */
export const csvStream = (format: Format, rows: Rows) =>
  Readable.from(chunksOf(format, rows), { objectMode: false });
