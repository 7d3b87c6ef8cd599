import * as z from 'zod';
import * as field from '../rules/fields';

export const JOB_STATUSES = [
  'unscheduled',
  'scheduled',
  'en_route',
  'in_progress',
  'completed',
  'cancelled',
] as const;

export const jobSchema = z.strictObject({
  ...field.authored,
  /** J-0001. Null until the server has the job. */
  number: z.string().nullable(),
  clientId: field.id,
  siteId: field.id,
  requestId: field.id.nullable(),
  quoteId: field.id.nullable(),
  title: field.name,
  assigneeIds: z.array(field.id).max(50),
  start: field.instant.nullable(),
  end: field.instant.nullable(),
  status: z.enum(JOB_STATUSES),
  /** The instructions. Dated entries are job notes. */
  notes: field.note,
  orderReference: field.orEmpty(field.name),
  completedAt: field.instant.nullable(),
  /** It has an invoice that isn't void. */
  isInvoiced: z.boolean(),
});

export type JobStatus = (typeof JOB_STATUSES)[number];
