import * as z from 'zod';
import * as field from '../rules/fields';
import { IMPORT_FIELDS, IMPORT_KINDS } from './fields';

export const MAX_IMPORT_COLUMNS = 200;

const fieldName = z.enum([...IMPORT_FIELDS.clients, ...IMPORT_FIELDS.parts]);
const columns = z.array(fieldName.nullable()).max(MAX_IMPORT_COLUMNS);
const values = z.partialRecord(fieldName, z.union([z.string(), z.number(), z.boolean(), z.null()]));
const outcome = z.enum(['new', 'changed', 'same']);

/** Clients or parts by what becomes of them, and the rows that are left out. */
export const IMPORT_TALLIES = [...outcome.options, 'bad'] as const;

export const importSchema = z.strictObject({
  ...field.authored,
  kind: z.enum(IMPORT_KINDS),
  status: z.enum(['preview', 'running', 'done', 'failed']),
  hasHeadings: z.boolean(),
  columns,
  /** From 0 to 1. */
  progress: z.number(),
  /** In a preview, what would happen. After that, what has. */
  counts: z.record(z.enum(IMPORT_TALLIES), z.int()),
});

const sampleSchema = z.strictObject({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  outcome,
  values,
  /** What the fields that change hold now. */
  before: values,
});

const badRowSchema = z.strictObject({
  row: z.int(),
  /** The row's first words, to find it by. */
  excerpt: z.string(),
  message: z.string(),
});

export const importPreviewSchema = importSchema.extend({
  /** For each column, what the table's first row holds, heading or not, and the values that follow. */
  headings: z.array(z.strictObject({ title: z.string(), examples: z.array(z.string()) })),
  /** The first few of each outcome. */
  samples: z.array(sampleSchema),
  badRows: z.array(badRowSchema),
});

export const importPatchSchema = importSchema.pick({ hasHeadings: true, columns: true }).partial();

export type Import = z.output<typeof importSchema>;
export type ImportPreview = z.output<typeof importPreviewSchema>;
export type ImportPatch = z.output<typeof importPatchSchema>;
export type ImportOutcome = z.output<typeof outcome>;
export type ImportValues = z.output<typeof values>;
export type ImportSample = z.output<typeof sampleSchema>;
export type BadImportRow = z.output<typeof badRowSchema>;
