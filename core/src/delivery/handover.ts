import type { Instant } from '../dates/zone';
import type { QuoteStatus } from '../records/quote';
import { isUnderWay, type Mailing } from './mailing';

/** A quote that is past its draft can be sent again, and stays as it is. */
export const quoteWhenSent = ({ status }: { status: QuoteStatus }, now: Instant) =>
  status === 'draft' ? ({ status: 'sent', sentAt: now } as const) : {};

/** Once the client has it some other way, an email that failed or stalled is dropped. */
export const mailingAfterHandover = (mailing: Mailing | null, now: Instant) =>
  mailing?.state === 'sent' || isUnderWay(mailing, now) ? mailing : null;
