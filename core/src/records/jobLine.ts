import * as z from 'zod';
import * as field from '../rules/fields';
import { lineSchema } from './line';

/** `auto` counts against the quote, and what exceeds it is extra. The office can overrule that. */
export const LINE_BILLINGS = ['auto', 'included', 'extra'] as const;

/** One of a job's parts used, or its labour. */
export const jobLineSchema = lineSchema.extend({
  ...field.authored,
  jobId: field.id,
  /** What the part cost when it was used. */
  unitCostMinor: field.amount.nullable(),
  billing: z.enum(LINE_BILLINGS),
});

export const jobLinePatchSchema = jobLineSchema
  .pick({ description: true, qty: true, unitPriceMinor: true, unitCostMinor: true, billing: true })
  .partial();

/** What is left out comes from the part, or from the business's labour rate. */
export const newJobLineSchema = jobLineSchema
  .omit({ createdBy: true, createdAt: true })
  .partial()
  .required({ jobId: true });

export type NewJobLine = z.output<typeof newJobLineSchema>;
export type JobLinePatch = z.output<typeof jobLinePatchSchema>;
