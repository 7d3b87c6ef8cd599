import * as z from 'zod';
import { checkoutSchema } from '../cards/schemas';
import { mailingSchema } from '../delivery/mailing';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';
import { lineSchema, newLineSchema } from './line';

export const INVOICE_STATUSES = ['draft', 'sent', 'partly_paid', 'paid', 'void'] as const;

export const LINE_SOURCE_KINDS = ['quote', 'extra', 'expense'] as const;

/** What a line bills: a line of the quote, a line of the job's parts used, or an expense. */
export const lineSourceSchema = z.strictObject({
  kind: z.enum(LINE_SOURCE_KINDS),
  id: field.id,
  /** How much of it the line settles, even if the line is then edited to charge for less. */
  qty: field.quantity,
});

export const invoiceLineSchema = lineSchema.extend({ source: lineSourceSchema.nullable() });

/** Without a `source`, a line is recognised by its id or its words. */
export const newInvoiceLineSchema = newLineSchema.extend({ source: lineSourceSchema.nullish() });

export const invoiceSchema = z.strictObject({
  ...field.authored,
  /** INV-0001. Null until the server has the invoice. */
  number: z.string().nullable(),
  jobId: field.id,
  clientId: field.id,
  lines: z.array(invoiceLineSchema).max(LIMITS.lines),
  taxRate: field.rate,
  subtotalMinor: field.amount,
  taxMinor: field.amount,
  totalMinor: field.amount,
  /** Never above the total. What was received beyond it is the refund due. */
  paidMinor: field.amount,
  refundDueMinor: field.amount,
  status: z.enum(INVOICE_STATUSES),
  /** The day that it was frozen, by sending or by a first payment. */
  issueDate: field.date.nullable(),
  /** Null in a draft follows the job. */
  serviceDate: field.date.nullable(),
  dueDate: field.date,
  /** Otherwise the payment terms count from the day that the draft is issued. */
  isDueDateChosen: z.boolean(),
  sentAt: field.instant.nullable(),
  mailing: mailingSchema.nullable(),
  checkout: checkoutSchema.nullable(),
  voidedAt: field.instant.nullable(),
  /** The two ends of a correction. */
  replacesId: field.id.nullable(),
  replacedById: field.id.nullable(),
});

export const invoiceTermsSchema = invoiceSchema
  .pick({ taxRate: true, serviceDate: true, dueDate: true })
  .extend({ lines: z.array(newInvoiceLineSchema).max(LIMITS.lines) })
  .partial();

export const invoicePatchSchema = invoiceTermsSchema.extend({
  status: z.enum(INVOICE_STATUSES).optional(),
});

/** Without `lines` it takes what the job hasn't billed yet, or those of the invoice that it replaces. */
export const newInvoiceSchema = invoiceTermsSchema.extend({
  id: field.id.optional(),
  jobId: field.id,
  /** Always the job's. */
  clientId: field.id.optional(),
  status: z.enum(['draft', 'sent']).optional(),
  replacesId: field.id.nullish(),
});

const text = z.string().nullable();
const partySchema = z.object({
  name: z.string(),
  address: text,
  phone: text,
  email: text,
  taxNumber: text,
});

/** What an invoice's PDF says of other records. It is kept as it was when the invoice was issued. */
export const particularsSchema = z.object({
  business: partySchema,
  client: partySchema,
  logoAttachmentId: text,
  siteAddress: z.string(),
  jobNumber: text,
  jobTitle: z.string(),
  orderReference: text,
  replacesNumber: text,
  language: field.language,
  country: z.string(),
  currency: z.string(),
  taxWording: text,
  paymentInstructions: text,
});

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
export type LineSource = z.output<typeof lineSourceSchema>;
export type InvoiceLine = z.output<typeof invoiceLineSchema>;
export type NewInvoiceLine = z.output<typeof newInvoiceLineSchema>;
export type InvoiceTerms = z.output<typeof invoiceTermsSchema>;
export type InvoicePatch = z.output<typeof invoicePatchSchema>;
export type NewInvoice = z.output<typeof newInvoiceSchema>;
export type Particulars = z.output<typeof particularsSchema>;
