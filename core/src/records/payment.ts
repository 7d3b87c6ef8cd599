import * as z from 'zod';
import * as field from '../rules/fields';

export const PAYMENT_METHODS = ['cash', 'cheque', 'transfer', 'card'] as const;

export const paymentSchema = z.strictObject({
  ...field.authored,
  invoiceId: field.id,
  amountMinor: field.positiveAmount,
  method: z.enum(PAYMENT_METHODS),
  externalRef: field.orEmpty(field.name),
  receivedAt: field.instant,
  /** A mistaken payment is reversed, and stays in the history. */
  reversedAt: field.instant.nullable(),
});

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
