import * as z from 'zod';
import * as field from '../rules/fields';

export const REQUEST_STATUSES = ['new', 'quoted', 'converted', 'closed'] as const;

export const requestSchema = z.strictObject({
  ...field.authored,
  clientId: field.id,
  siteId: field.id,
  description: field.note.min(1),
  preferredDate: field.date.nullable(),
  orderReference: field.orEmpty(field.name),
  /** The work order that it was read from. */
  attachmentId: field.id.nullable(),
  status: z.enum(REQUEST_STATUSES),
});

export type RequestStatus = (typeof REQUEST_STATUSES)[number];
