import * as z from 'zod';
import * as field from '../rules/fields';
import { placeSchema } from './client';

export const REQUEST_STATUSES = ['new', 'quoted', 'converted', 'closed'] as const;

const editable = z.strictObject({
  description: field.note.min(1),
  preferredDate: field.date.nullable(),
  orderReference: field.orEmpty(field.name),
});

export const requestSchema = editable.extend({
  ...field.authored,
  clientId: field.id,
  siteId: field.id,
  /** The client and site as they were entered, for a technician who may no longer see those. */
  enteredName: field.name,
  enteredAddress: field.description,
  /** The work order that it was read from. */
  attachmentId: field.id.nullable(),
  status: z.enum(REQUEST_STATUSES),
});

const withPlace = editable.partial().extend(placeSchema.shape);

/** `closed` closes it, and `new` opens it again. */
export const requestPatchSchema = withPlace.extend({ status: z.enum(REQUEST_STATUSES).optional() });

export const newRequestSchema = withPlace.required({ description: true }).extend({
  id: field.id.optional(),
  status: z.literal('new').optional(),
  draftId: field.id.optional(),
});

export const REQUEST_DEFAULTS = {
  preferredDate: null,
  orderReference: null,
  attachmentId: null,
  status: 'new',
} satisfies Partial<z.output<typeof requestSchema>>;

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
export type NewRequest = z.output<typeof newRequestSchema>;
export type RequestPatch = z.output<typeof requestPatchSchema>;
