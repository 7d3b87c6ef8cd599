import * as z from 'zod';
import { mailingSchema } from '../delivery/mailing';
import { LIMITS } from '../limits';
import * as field from '../rules/fields';
import { placeSchema } from './client';
import { lineSchema, newLineSchema } from './line';

export const QUOTE_STATUSES = ['draft', 'sent', 'accepted', 'declined'] as const;

export const quoteSchema = z.strictObject({
  ...field.authored,
  /** Q-0001. Null until the server has the quote. */
  number: z.string().nullable(),
  requestId: field.id.nullable(),
  clientId: field.id,
  siteId: field.id.nullable(),
  lines: z.array(lineSchema).max(LIMITS.lines),
  taxRate: field.rate,
  subtotalMinor: field.amount,
  taxMinor: field.amount,
  totalMinor: field.amount,
  status: z.enum(QUOTE_STATUSES),
  validUntil: field.date,
  sentAt: field.instant.nullable(),
  mailing: mailingSchema.nullable(),
});

export const quotePatchSchema = placeSchema
  .extend(quoteSchema.pick({ siteId: true, taxRate: true, status: true, validUntil: true }).shape)
  .extend({ lines: z.array(newLineSchema).max(LIMITS.lines) })
  .partial();

/** With a `requestId` it takes that request's client and site. */
export const newQuoteSchema = quotePatchSchema.extend({
  id: field.id.optional(),
  requestId: field.id.nullish(),
});

export type QuoteStatus = (typeof QUOTE_STATUSES)[number];
export type NewQuote = z.output<typeof newQuoteSchema>;
export type QuotePatch = z.output<typeof quotePatchSchema>;
