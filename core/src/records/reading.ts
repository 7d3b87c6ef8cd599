import * as z from 'zod';
import * as field from '../rules/fields';
import { expenseLineSchema, taxAtRateSchema } from './expense';

export const DOC_TYPES = ['receipt', 'supplier_invoice', 'work_order'] as const;

/** Why the reader is unsure of a value. Each says only what the reader can know. */
export const DOUBTS = [
  /** Net and tax don't add up to the total. */
  'sums_disagree',
  /** The line items don't add up to the subtotal or the total. */
  'lines_disagree',
  /** Cash less change, or the card slip, shows another amount. */
  'payment_disagrees',
  /** The amount due is not the total: a deposit, or an old balance. */
  'amount_due_differs',
  /** The XML inside a PDF disagrees with its page. */
  'embedded_data_disagrees',
  /** Another value on the document fits about as well. */
  'several_candidates',
  /** Nothing on the document labels or confirms the value. */
  'unconfirmed',
  /** The characters were hard to make out. */
  'hard_to_read',
  /** Day and month could be the other way round. */
  'date_order',
  /** The date lies in the future. */
  'future_date',
] as const;

export const READING_FAILURES = [
  'no_text',
  'too_dark',
  'locked_pdf',
  'too_many_pages',
  'page_too_large',
  'damaged',
  'timed_out',
  'reader_error',
] as const;

/** Null where the document doesn't say. Amounts are positive, in minor units of `currency`. */
export const draftFieldsSchema = z.strictObject({
  vendor: z.string().nullable(),
  /** For a work order, the day wanted. */
  date: field.date.nullable(),
  amountMinor: field.amount.nullable(),
  netMinor: field.amount.nullable(),
  taxMinor: field.amount.nullable(),
  taxes: z.array(taxAtRateSchema),
  isRefund: z.boolean(),
  currency: field.currency.nullable(),
  number: z.string().nullable(),
  dueDate: field.date.nullable(),
  isPaid: z.boolean().nullable(),
  orderReference: z.string().nullable(),
  category: z.string().nullable(),
  jobId: field.id.nullable(),
  lines: z.array(expenseLineSchema),
  clientName: z.string().nullable(),
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  address: z.string().nullable(),
  title: z.string().nullable(),
  description: z.string().nullable(),
});

const point = z.strictObject({ x: z.number(), y: z.number() });

const place = {
  /** Counted from 1. Null, like the box, for a value that was worked out and isn't printed. */
  page: z.int().nullable(),
  /** Four corners, as fractions of the stored page's width and height. */
  box: z.array(point).nullable(),
};

export const alternativeSchema = z.strictObject({
  ...place,
  value: z.union([z.string(), z.number()]),
  /** Whether the document's own arithmetic supports this value. */
  addsUp: z.boolean(),
});

export const fieldEvidenceSchema = z.strictObject({
  ...place,
  doubt: z.enum(DOUBTS).nullable(),
  /** The other plausible readings, likeliest first. */
  alternatives: z.array(alternativeSchema),
});

export const evidenceSchema = z.partialRecord(draftFieldsSchema.keyof(), fieldEvidenceSchema);

/** All that the reader makes of a document. */
export const readingSchema = z.strictObject({
  fields: draftFieldsSchema,
  evidence: evidenceSchema,
  /** Net, tax and total were all read from the document, and agree. */
  addsUp: z.boolean(),
  /** Set when the document is plainly of another type than the one chosen. */
  suggestedDocType: z.enum(DOC_TYPES).nullable(),
  /** For each page, the clockwise quarter turns that make its text upright. */
  pageTurns: z.array(z.int().min(0).max(3)),
  /** The document's words, a row a line. */
  text: z.string(),
});

export type DocType = (typeof DOC_TYPES)[number];
export type Doubt = (typeof DOUBTS)[number];
export type ReadingFailure = (typeof READING_FAILURES)[number];
export type DraftFields = z.output<typeof draftFieldsSchema>;
export type Point = z.output<typeof point>;
export type FieldEvidence = z.output<typeof fieldEvidenceSchema>;
export type Evidence = z.output<typeof evidenceSchema>;
export type Reading = z.output<typeof readingSchema>;

export const EMPTY_DRAFT_FIELDS: DraftFields = {
  vendor: null,
  date: null,
  amountMinor: null,
  netMinor: null,
  taxMinor: null,
  taxes: [],
  isRefund: false,
  currency: null,
  number: null,
  dueDate: null,
  isPaid: null,
  orderReference: null,
  category: null,
  jobId: null,
  lines: [],
  clientName: null,
  contactName: null,
  phone: null,
  email: null,
  address: null,
  title: null,
  description: null,
};
