import { setImmediate as letOthersRun } from 'node:timers/promises';
import { createFormat, fold, notFound, Refusal, type ImportKind } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { members } from '../members/model';
import { clientImporter } from './clients';
import { isEmpty, type Cells, type Importer, type Step } from './importer';
import type { SheetRow } from './layout';
import { Lookup } from './lookup';
import { sheetKey, type ImportRow } from './model';
import { partImporter } from './parts';

/** So many rows hold the business's lock, or the event loop, for a few hundredths of a second. */
export const BATCH_ROWS = 250;

const IMPORTERS: Record<ImportKind, Importer<object>> = {
  clients: clientImporter,
  parts: partImporter,
};

/** What people and programs put into a cell that has no value. */
const PLACEHOLDER = /^(?:[-–—]+|#?n\/a|#nv|null)$/i;
const TOTAL = /^(?:(?:grand |sub-?|sous-)?total(?:s|es)?|(?:gesamt|zwischen)?summe|gesamt) ?:?$/;

export interface ListedRow {
  source: SheetRow;
  cells: Cells;
}
export type GoodRow = ListedRow & { item: object };
export type BadRow = ListedRow & { refusal: Refusal };

export const sheetOf = ({ hasHeadings }: ImportRow, all: SheetRow[]) => ({
  headings: hasHeadings ? all[0]?.cells : undefined,
  rows: all.slice(hasHeadings ? 1 : 0),
});

export type Sheet = ReturnType<typeof sheetOf>;

export async function loadSheet({ services }: BusinessContext, upload: ImportRow) {
  const stored = await services.files.read(sheetKey(upload));
  if (!stored) {
    throw notFound();
  }
  return sheetOf(upload, JSON.parse(stored.toString()) as SheetRow[]);
}

/** Runs a rule for one row, and notes the row as bad if the rule refuses it. */
function tryRow({ source, cells }: ListedRow, bad: BadRow[], rule: () => void): void {
  try {
    rule();
  } catch (error) {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    bad.push({ source, cells, refusal: error });
  }
}

function cellsOf(source: SheetRow, { columns }: ImportRow): Cells {
  const cells: Cells = {};
  source.cells.forEach((cell, index) => {
    const name = columns[index];
    if (name && cell && !PLACEHOLDER.test(cell)) {
      cells[name] = cell;
    }
  });
  return cells;
}

/** Reads each row by itself and against the rows above it. What the business has plays no part yet. */
export async function readRows(context: BusinessContext, upload: ImportRow, sheet: Sheet) {
  const { headings, rows } = sheet;
  const importer = IMPORTERS[upload.kind];
  const { language } = await context.store.get(members, upload.createdBy);
  const read = importer.reader(createFormat({ ...context.business, language }), name => {
    const index = upload.columns.indexOf(name);
    return index < 0 ? [] : rows.map(row => row.cells[index] ?? '');
  });
  const width = Math.max(headings?.length ?? Infinity, upload.columns.findLastIndex(Boolean) + 1);
  const above = new Lookup<object, GoodRow>(importer.identity);
  const good: GoodRow[] = [];
  const bad: BadRow[] = [];

  function take({ source, cells }: ListedRow) {
    if (source.cells.length > width) {
      throw new Refusal('invalid', 'imports.problems.extraCells');
    }
    // A client can be called Total, and then has more than a name.
    const hasWords = source.cells.filter(cell => /\p{L}{4}|\d{7}/u.test(cell)).length > 1;
    if (source === rows.at(-1) && !hasWords && TOTAL.test(fold(source.cells.find(Boolean) ?? ''))) {
      throw new Refusal('invalid', 'imports.problems.total');
    }
    const row = { source, cells, item: read(cells) };
    const [earlier] = above.find(row.item);
    if (!earlier) {
      above.add(row.item, row);
      good.push(row);
    } else if (importer.join) {
      importer.join(earlier.item, row.item);
    } else {
      const values = { row: earlier.source.number };
      throw new Refusal('invalid', { key: 'imports.problems.repeated', values });
    }
  }

  for (const [index, source] of rows.entries()) {
    const row = { source, cells: cellsOf(source, upload) };
    // A printed list repeats its headings on every page.
    const isHeadings = headings?.every((heading, at) => heading === source.cells[at]);
    if (!isHeadings && !isEmpty(row.cells)) {
      tryRow(row, bad, () => take(row));
    }
    if (index % BATCH_ROWS === 0) {
      await letOthersRun();
    }
  }
  return { good, bad };
}

/** Holds some rows against what the business has now. Nothing is written until `save`. */
export async function planRows(context: BusinessContext, upload: ImportRow, rows: GoodRow[]) {
  const plan = await IMPORTERS[upload.kind].plan(
    context,
    rows.map(row => row.item),
  );
  const steps: (Step & { row: number })[] = [];
  const bad: BadRow[] = [];
  for (const row of rows) {
    tryRow(row, bad, () => steps.push({ row: row.source.number, ...plan.add(row.item) }));
  }
  return { steps, bad, save: () => plan.save(upload.createdBy) };
}
