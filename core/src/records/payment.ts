import * as z from 'zod';
import * as field from '../rules/fields';

/** What a member can record. A card payment comes only from the card gateway. */
export const RECORDED_METHODS = ['cash', 'cheque', 'transfer'] as const;

export const PAYMENT_METHODS = [...RECORDED_METHODS, 'card'] as const;

const entered = z.strictObject({
  id: field.id,
  amountMinor: field.positiveAmount,
  method: z.enum(PAYMENT_METHODS),
  externalRef: field.orEmpty(field.name),
  receivedAt: field.instant,
});

export const paymentSchema = entered.extend({
  ...field.authored,
  invoiceId: field.id,
  /** Money that went back to the client. Its amount is positive too. */
  isRefund: z.boolean(),
  /** A mistaken payment is reversed, and stays in the history. */
  reversedAt: field.instant.nullable(),
  reversedBy: field.id.nullable(),
});

export const enteredPaymentSchema = entered.partial({
  id: true,
  externalRef: true,
  receivedAt: true,
});

export const newPaymentSchema = enteredPaymentSchema.extend({
  invoiceId: field.id,
  method: z.enum(RECORDED_METHODS, field.says('payments.rules.method')),
});

/** Anything else is put right by reversing the payment and recording it again. */
export const paymentPatchSchema = entered.pick({ externalRef: true }).partial();

export const PAYMENT_DEFAULTS = {
  externalRef: null,
  isRefund: false,
  reversedAt: null,
  reversedBy: null,
} satisfies Partial<z.output<typeof paymentSchema>>;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type NewPayment = z.output<typeof newPaymentSchema>;
export type EnteredPayment = z.output<typeof enteredPaymentSchema>;
export type PaymentPatch = z.output<typeof paymentPatchSchema>;
