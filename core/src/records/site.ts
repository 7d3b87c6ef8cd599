import * as z from 'zod';
import * as field from '../rules/fields';

const editable = z.strictObject({
  address: field.description,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  contactName: field.orEmpty(field.name),
  contactPhone: field.orEmpty(field.phone),
  /** How to get in, such as "Side gate". */
  access: field.orEmpty(field.description),
});

export const siteSchema = editable.extend({
  ...field.authored,
  clientId: field.id,
  /** Null while it is as it was first entered. */
  editedAt: field.instant.nullable(),
});

export const sitePatchSchema = editable.partial();

/** A site inside a client, request or job, which says whose it is. */
export const inlineSiteSchema = sitePatchSchema
  .required({ address: true })
  .extend({ id: field.id.optional() });

export const newSiteSchema = inlineSiteSchema.extend({ clientId: field.id });

export const SITE_DEFAULTS = {
  lat: null,
  lng: null,
  contactName: null,
  contactPhone: null,
  access: null,
  editedAt: null,
} satisfies Partial<z.output<typeof siteSchema>>;

export type InlineSite = z.output<typeof inlineSiteSchema>;
export type NewSite = z.output<typeof newSiteSchema>;
export type SitePatch = z.output<typeof sitePatchSchema>;
