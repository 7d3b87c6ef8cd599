import * as z from 'zod';
import * as field from '../rules/fields';
import { inlineSiteSchema } from './site';

const MAX_SITES_AT_ONCE = 500;

const editable = z.strictObject({
  name: field.name,
  email: field.orEmpty(field.email),
  phone: field.orEmpty(field.phone),
  billingAddress: field.orEmpty(field.description),
  taxNumber: field.orEmpty(field.name),
  /** Of their mail and PDFs. Null follows the business. */
  language: field.language.nullable(),
  notes: field.note,
  archived: z.boolean(),
});

export const clientSchema = editable.extend({
  ...field.authored,
  /** Null while it is as it was first entered. */
  editedAt: field.instant.nullable(),
});

export const clientPatchSchema = editable.partial();

export const newClientSchema = clientPatchSchema.required({ name: true }).extend({
  id: field.id.optional(),
  sites: z.array(inlineSiteSchema).max(MAX_SITES_AT_ONCE).optional(),
});

/**
 * Whom a request, quote or job is for, and where. It names its client and site, or brings new ones.
 * A client with one site needs no `siteId`.
 */
export const placeSchema = z.strictObject({
  clientId: field.id.optional(),
  client: newClientSchema.nullish(),
  siteId: field.id.optional(),
  site: inlineSiteSchema.nullish(),
});

export const CLIENT_DEFAULTS = {
  email: null,
  phone: null,
  billingAddress: null,
  taxNumber: null,
  language: null,
  notes: '',
  archived: false,
  editedAt: null,
} satisfies Partial<z.output<typeof clientSchema>>;

export type NewClient = z.output<typeof newClientSchema>;
export type ClientPatch = z.output<typeof clientPatchSchema>;
export type Place = z.output<typeof placeSchema>;
