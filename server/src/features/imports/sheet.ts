import { pipeline } from 'node:stream/promises';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  invalid,
  LIMITS,
  MAX_IMPORT_COLUMNS,
  MAX_UPLOAD_BYTES,
  type ImportKind,
} from '@vanclerk/core';
import { CsvError, parse } from 'csv-parse';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { bestLayout, layoutOf, type Layout, type SheetRow } from './layout';

/** Of two that fit equally well the earlier is taken, so that "Rohr;12,50" has two columns. */
const DELIMITERS = ['\t', ';', '|', ','];
/** What spreadsheets write in our languages. Given a free choice, a detector takes "Größe" for Greek. */
const ENCODINGS = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const WORKBOOKS = /^(?:xl[st][xm]|ods|cfb|numbers|zip)$/;
const CHUNK_BYTES = 16_384;
const LONGEST_ROW = 100_000;

type Cause = 'workbook' | 'not_text' | 'empty' | 'open_quote' | 'too_many_rows';

const unreadable = (cause: Cause, values = {}) =>
  invalid('file', { key: `imports.unreadable.${cause}`, values: { ...LIMITS, ...values } });

async function textOf(bytes: Buffer): Promise<string> {
  // A damaged archive makes the library throw, and is still no CSV file.
  const type = await fileTypeFromBuffer(bytes).catch(() => ({ ext: 'zip' }));
  if (WORKBOOKS.test(type?.ext ?? '')) {
    throw unreadable('workbook');
  }
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_UPLOAD_BYTES,
  });
  if (!encoding || type?.ext === 'pdf') {
    throw unreadable('not_text');
  }
  return iconv.decode(bytes, encoding);
}

async function* chunksOf(bytes: Buffer) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    await letOthersRun();
  }
}

/** Undoes the two ways of making a spreadsheet take a value as text: ="007" and '+49. */
const unwrap = (cell: string) =>
  cell
    .trim()
    .replace(/^="(.*)"$/, '$1')
    .replace(/^'(?=[=+\-@＝＋－＠]|\d+$)/, '');

/** Hands over each row that is neither empty nor a mere rule, such as "-----". */
function eachRow(utf8: Buffer, delimiter: string, take: (row: SheetRow) => void) {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    // Sizes in inches put quotation marks into cells that aren't quoted.
    relax_quotes: true,
    ltrim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: LONGEST_ROW,
    on_record(record: string[], { records, empty_lines }) {
      const cells = record.slice(0, MAX_IMPORT_COLUMNS).map(unwrap);
      cells.length = cells.findLastIndex(Boolean) + 1;
      if (cells.some(cell => /[\p{L}\p{N}]/u.test(cell))) {
        take({ number: records + empty_lines, cells });
      }
      return [];
    },
  });
  return pipeline(chunksOf(utf8), parser.resume());
}

async function layoutWith(kind: ImportKind, utf8: Buffer, delimiter: string) {
  const rows: SheetRow[] = [];
  // The opening may end inside a quoted cell. The rows before that are enough.
  await eachRow(utf8.subarray(0, CHUNK_BYTES), delimiter, row => rows.push(row)).catch(() => {});
  return { ...layoutOf(kind, rows), delimiter };
}

/** The file's table, from its headings on, and what its columns seem to hold. */
export async function readSheet(
  kind: ImportKind,
  bytes: Buffer,
): Promise<Pick<Layout, 'hasHeadings' | 'columns'> & { rows: SheetRow[] }> {
  const utf8 = Buffer.from(await textOf(bytes));
  const { delimiter, firstRow, hasHeadings, columns } = bestLayout(
    await Promise.all(DELIMITERS.map(candidate => layoutWith(kind, utf8, candidate))),
  );
  const rows: SheetRow[] = [];
  const headingRows = hasHeadings ? 1 : 0;
  try {
    await eachRow(utf8, delimiter, row => {
      if (row.number >= firstRow && rows.push(row) > LIMITS.importRows + headingRows) {
        throw unreadable('too_many_rows');
      }
    });
  } catch (error) {
    const row = (rows.at(-1)?.number ?? 0) + 1;
    throw error instanceof CsvError ? unreadable('open_quote', { row }) : error;
  }
  if (rows.length <= headingRows) {
    throw unreadable('empty');
  }
  return { rows, hasHeadings, columns };
}
