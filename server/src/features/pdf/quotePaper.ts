import { dateIn, isOpenQuote } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { sites } from '../clients/model';
import { partiesAndTax } from '../invoices/issue';
import type { QuoteRow } from '../quotes/model';
import { wordsFor, type Paper } from './paper';

export async function quotePaper(context: BusinessContext, quote: QuoteRow): Promise<Paper> {
  const { store, business, now } = context;
  const siteAddress = quote.siteId && (await store.get(sites, quote.siteId)).address;
  const parties = await partiesAndTax(context, quote, siteAddress);
  const { t, format } = wordsFor({ ...business, language: parties.language });
  const isDraft = quote.status === 'draft';
  const date = dateIn(quote.sentAt ?? (isDraft ? now : quote.createdAt), business.timeZone);
  const validUntil = format.date(quote.validUntil);

  return {
    ...parties,
    // Dispatchers handle quotes, so these show no more of the business than how to reach it.
    business: { ...parties.business, taxNumber: null },
    t,
    format,
    kind: t('quotes.quote'),
    number: quote.number ?? '',
    date,
    stamp: isDraft ? 'draft' : null,
    warning: null,
    subject: null,
    siteAddress,
    facts: [
      [t('pdf.date'), format.date(date)],
      [t('quotes.fields.validUntil'), validUntil],
    ],
    priced: quote,
    settlement: [],
    summary: t('pdf.summary.quote', { amount: format.money(quote.totalMinor), date: validUntil }),
    closing: isOpenQuote(quote)
      ? { title: t('pdf.accept.title'), text: t('pdf.accept.text') }
      : null,
  };
}
