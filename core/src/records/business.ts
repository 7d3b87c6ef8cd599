import * as z from 'zod';
import * as field from '../rules/fields';

export const taxRateSchema = z.strictObject({
  id: field.id,
  name: field.name,
  rate: field.rate,
  /** Printed on quotes and invoices that use this rate. */
  wording: field.orEmpty(field.description),
  isDefault: z.boolean(),
});

const nextNumber = z.int().min(1).max(999_999_999);

export const businessSchema = z.strictObject({
  id: field.id,
  name: field.name,
  currency: field.currency,
  locale: field.language,
  country: field.country,
  timeZone: field.timeZone,
  reclaimsTax: z.boolean(),
  /** The business's own, beside the built-in ones. */
  expenseCategories: z.array(field.name).max(100),
  defaultTaxRate: field.rate,
  taxRates: z.array(taxRateSchema).max(50),
  labourRateMinor: field.amount,
  defaultMarkup: field.markup,
  address: field.orEmpty(field.description),
  phone: field.orEmpty(field.phone),
  email: field.orEmpty(field.email),
  taxNumber: field.orEmpty(field.name),
  logoAttachmentId: field.id.nullable(),
  paymentInstructions: field.orEmpty(field.description),
  paymentTermsDays: z.int().min(0).max(365),
  nextQuoteNumber: nextNumber,
  nextJobNumber: nextNumber,
  nextInvoiceNumber: nextNumber,
  takesCards: z.boolean(),
  createdAt: field.instant,
});

export const newBusinessSchema = z.strictObject({
  id: field.id.optional(),
  name: field.name,
  ownerName: field.name,
  currency: field.currency,
  locale: field.language,
  country: field.country,
  timeZone: field.timeZone,
});

export const businessPatchSchema = businessSchema
  .omit({ id: true, takesCards: true, createdAt: true })
  .partial();

export type BusinessPatch = z.output<typeof businessPatchSchema>;
export type TaxRate = z.output<typeof taxRateSchema>;
export type NewBusiness = z.output<typeof newBusinessSchema>;
