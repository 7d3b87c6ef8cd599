import * as z from 'zod';
import * as field from '../rules/fields';

/** An invoice's latest card checkout, until a payment or a void changes what is owed. */
export const checkoutSchema = z.strictObject({
  id: field.id,
  amountMinor: field.positiveAmount,
  /** `unconfirmed`: its time is up, and the gateway hasn't said yet how it ended. */
  state: z.enum(['open', 'unconfirmed', 'paid', 'declined', 'expired', 'cancelled']),
});

export const cardSessionSchema = z.object({ url: z.string() });

export const cardKeySchema = z.strictObject({
  key: field.name.regex(/^[!-~]+$/, field.says('cards.rules.notAKey')),
});

/** Whether the server has a card gateway, and the business a key for it. */
export const cardSetupSchema = z.object({ hasGateway: z.boolean(), hasKey: z.boolean() });

export type Checkout = z.output<typeof checkoutSchema>;
export type CardSession = z.output<typeof cardSessionSchema>;
export type CardSetup = z.output<typeof cardSetupSchema>;
