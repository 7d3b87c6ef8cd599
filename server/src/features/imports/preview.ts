import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  identifiesRows,
  joinFacts,
  sortBy,
  translator,
  type BadImportRow,
  type ImportField,
  type ImportPreview,
  type ImportSample,
  type Translate,
} from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { NOTHING_YET, type ImportRow } from './model';
import { BATCH_ROWS, planRows, readRows, type BadRow, type Sheet } from './rows';

const SAMPLES_AN_OUTCOME = 50;
const EXCERPT_LENGTH = 60;

const shortened = (text: string) =>
  text.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ') + (text.length > EXCERPT_LENGTH ? '…' : '');

function headingsOf({ headings, rows }: Sheet): ImportPreview['headings'] {
  const opening = rows.slice(0, SAMPLES_AN_OUTCOME);
  const first = headings ?? opening.shift()?.cells ?? [];
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), first.length);
  return Array.from({ length: width }, (_, index) => ({
    title: shortened(first[index] ?? ''),
    examples: opening
      .flatMap(row => row.cells[index] || [])
      .slice(0, 3)
      .map(shortened),
  }));
}

function describe({ source, cells, refusal }: BadRow, t: Translate): BadImportRow {
  const { problem, details } = refusal;
  const causes = Object.entries(details.fields ?? {}).map(([name, { key, values }]) => {
    const field = t(`imports.fields.${name as ImportField}`);
    const cell = cells[name as ImportField];
    if (key === 'validation.required') {
      return t('imports.problems.missing', { field });
    }
    const cause = t(key, values);
    return cell
      ? t('imports.problems.inCell', { field, cell: shortened(cell), cause })
      : t('imports.problems.inField', { field, cause });
  });
  return {
    row: source.number,
    excerpt: shortened(joinFacts(source.cells)),
    message: causes.reverse().join(' ') || t(problem.key, problem.values),
  };
}

/** What confirming would do. It takes no lock, and writes nothing. */
export async function previewOf(
  context: MemberContext,
  upload: ImportRow,
  sheet: Sheet,
): Promise<ImportPreview> {
  const { good, bad } = identifiesRows(upload.columns)
    ? await readRows(context, upload, sheet)
    : { good: [], bad: [] as BadRow[] };

  const counts = { ...NOTHING_YET };
  const samples: ImportSample[] = [];
  for (let start = 0; start < good.length; start += BATCH_ROWS) {
    const plan = await planRows(context, upload, good.slice(start, start + BATCH_ROWS));
    bad.push(...plan.bad);
    samples.push(...plan.steps.filter(step => ++counts[step.outcome] <= SAMPLES_AN_OUTCOME));
  }

  const t = translator(context.member.language);
  const badRows: BadImportRow[] = [];
  for (const row of sortBy(bad, ({ source }) => source.number)) {
    if (badRows.push(describe(row, t)) % BATCH_ROWS === 0) {
      await letOthersRun();
    }
  }

  const { businessId, ...shown } = upload;
  const headings = headingsOf(sheet);
  const columns = headings.map((_, index) => upload.columns[index] ?? null);
  return { ...shown, counts: { ...counts, bad: bad.length }, headings, columns, samples, badRows };
}
