import * as z from 'zod';
import * as field from '../rules/fields';

export const clientSchema = z.strictObject({
  ...field.authored,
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
