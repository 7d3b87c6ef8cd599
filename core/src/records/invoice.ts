import * as z from 'zod';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';
import { lineSchema } from './line';

export const INVOICE_STATUSES = ['draft', 'sent', 'partly_paid', 'paid', 'void'] as const;

export const invoiceSchema = z.strictObject({
  ...field.authored,
  /** INV-0001. Null until the server has the invoice. */
  number: z.string().nullable(),
  jobId: field.id,
  clientId: field.id,
  lines: z.array(lineSchema).max(LIMITS.lines),
  taxRate: field.rate,
  subtotalMinor: field.amount,
  taxMinor: field.amount,
  totalMinor: field.amount,
  paidMinor: field.amount,
  status: z.enum(INVOICE_STATUSES),
  issueDate: field.date.nullable(),
  dueDate: field.date,
});

export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];
