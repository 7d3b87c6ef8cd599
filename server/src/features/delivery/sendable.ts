import { checkOfferable, checkSendable, quoteWhenSent, type Quote } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import type { Owned, Resource } from '../../records/resource';
import { issueInvoice } from '../invoices/issue';
import { invoices, type InvoiceRow } from '../invoices/model';
import { invoicePaper } from '../pdf/invoicePaper';
import type { Paper } from '../pdf/paper';
import { quotePaper } from '../pdf/quotePaper';
import { quotes, type QuoteRow } from '../quotes/model';

export type SendableRow = Owned & Pick<Quote, 'clientId' | 'totalMinor' | 'mailing'>;

/** What differs between sending a quote and sending an invoice. */
export interface Sendable<Row extends SendableRow> {
  name: 'quote' | 'invoice';
  resource: Resource<Row>;
  /** Refuses one that no client should get. */
  check(row: Row): void;
  /** Runs before it goes out, by any way. */
  prepare?(context: BusinessContext, row: Row): Promise<unknown>;
  /** What changes once it has gone out. */
  whenSent(context: BusinessContext, row: Row): Partial<Row>;
  paperOf(context: BusinessContext, row: Row): Promise<Paper>;
}

export const sendableQuote: Sendable<QuoteRow> = {
  name: 'quote',
  resource: quotes,
  check: ({ lines }) => checkOfferable(lines),
  whenSent: ({ now }, quote) => quoteWhenSent(quote, now),
  paperOf: quotePaper,
};

export const sendableInvoice: Sendable<InvoiceRow> = {
  name: 'invoice',
  resource: invoices,
  check: checkSendable,
  prepare: issueInvoice,
  whenSent: ({ now }, { sentAt }) => ({ sentAt: sentAt ?? now }),
  paperOf: invoicePaper,
};
