import * as z from 'zod';
import * as field from '../rules/fields';
import { lineSchema } from './line';

/** One of a job's parts used, or its labour. */
export const jobLineSchema = lineSchema.extend({
  ...field.authored,
  jobId: field.id,
  /** What the part cost when it was used. */
  unitCostMinor: field.amount.nullable(),
  /** `auto` counts against the quote, and what exceeds it is extra. The office can overrule that. */
  billing: z.enum(['auto', 'included', 'extra']),
});
