import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';
import { placeSchema } from './client';
import { newJobLineSchema } from './jobLine';

/** In the order in which a job may pass through them. */
export const JOB_STATUSES = [
  'unscheduled',
  'scheduled',
  'en_route',
  'in_progress',
  'completed',
  'cancelled',
] as const;

const editable = z.strictObject({
  clientId: field.id,
  siteId: field.id,
  title: field.name,
  assigneeIds: z
    .array(field.id)
    .max(50)
    .overwrite(ids => [...new Set(ids)]),
  /** Both are null while the job waits in the schedule's tray. */
  start: field.instant.nullable(),
  end: field.instant.nullable(),
  /** The day wanted and the expected length, for whoever books it. */
  preferredDate: field.date.nullable(),
  plannedMinutes: field.quantity.int().nullable(),
  status: z.enum(JOB_STATUSES),
  /** The instructions. Dated entries are job notes. */
  notes: field.note,
  orderReference: field.orEmpty(field.name),
});

export const jobSchema = editable.extend({
  ...field.authored,
  /** J-0001. Null until the server has the job. */
  number: z.string().nullable(),
  requestId: field.id.nullable(),
  quoteId: field.id.nullable(),
  completedAt: field.instant.nullable(),
  /** It has an invoice that isn't void. */
  isInvoiced: z.boolean(),
});

export const jobPatchSchema = editable.partial().extend({
  ...placeSchema.shape,
  /** Beside `status: 'completed'`, for a job that was completed offline. */
  completedAt: field.instant.optional(),
});

/** What is left out comes from the request or quote, where one is named. */
export const newJobSchema = jobPatchSchema.extend({
  id: field.id.optional(),
  requestId: field.id.nullish(),
  quoteId: field.id.nullish(),
  /** The work order that it is confirmed from. */
  draftId: field.id.optional(),
  partsUsed: z
    .array(newJobLineSchema.omit({ jobId: true }))
    .max(LIMITS.lines)
    .optional(),
});

/** What a new job has where its maker says nothing, on the server and in the offline preview. */
export const JOB_DEFAULTS = {
  number: null,
  requestId: null,
  quoteId: null,
  assigneeIds: [],
  start: null,
  end: null,
  preferredDate: null,
  plannedMinutes: null,
  status: 'unscheduled',
  notes: '',
  orderReference: null,
  completedAt: null,
  isInvoiced: false,
} satisfies Partial<z.output<typeof jobSchema>>;

export type JobStatus = (typeof JOB_STATUSES)[number];
export type NewJob = z.output<typeof newJobSchema>;
export type JobPatch = z.output<typeof jobPatchSchema>;
