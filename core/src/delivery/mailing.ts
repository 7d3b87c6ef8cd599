import * as z from 'zod';
import { shift, type Instant } from '../dates/zone';
import * as field from '../rules/fields';
import { invalid, Refusal } from '../rules/refusal';

/** Longer than all of the server's tries together. */
const STALLED_MINUTES = 5;

/** The latest email of a quote or an invoice. It is `sent` once the mail server has taken it. */
export const mailingSchema = z.strictObject({
  id: field.id,
  to: field.email,
  message: field.note,
  /**
   * `withheld`: the record changed while the email waited. `rejected` is the mail server's no to
   * the address, and `failed` any other failure.
   */
  state: z.enum(['queued', 'sent', 'withheld', 'rejected', 'failed']),
  /** Since when it has been in that state. */
  at: field.instant,
});

/** Without `to` it goes to the client's address. A `message` is added to the usual words. */
export const emailSchema = mailingSchema.pick({ to: true, message: true }).partial();

export type Mailing = z.output<typeof mailingSchema>;
export type Email = z.output<typeof emailSchema>;

export const isUnderWay = (mailing: Mailing | null, now: Instant) =>
  mailing?.state === 'queued' && now < shift(mailing.at, STALLED_MINUTES, 'minute');

/** One email at a time, so that each one's failure is seen. */
export function queuedMailing(
  previous: Mailing | null,
  { to, message = '' }: Email,
  { id, now }: { id: string; now: Instant },
): Mailing {
  if (!to) {
    throw invalid('to', 'delivery.rules.noAddress');
  }
  if (isUnderWay(previous, now)) {
    throw new Refusal('invalid', 'delivery.rules.underWay');
  }
  return { id, to, message, state: 'queued', at: now };
}
