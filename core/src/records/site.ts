import * as z from 'zod';
import * as field from '../rules/fields';

export const siteSchema = z.strictObject({
  ...field.authored,
  clientId: field.id,
  address: field.description,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  contactName: field.orEmpty(field.name),
  contactPhone: field.orEmpty(field.phone),
  /** How to get in, such as "Side gate". */
  access: field.orEmpty(field.description),
});
