import {
  blankQuote,
  checkQuoteDeletion,
  invalid,
  reviseQuote,
  type NewQuote,
  type QuotePatch,
} from '@vanclerk/core';
import { todayOf, type MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { takeNumber } from '../businesses/numbering';
import { withClient } from '../clients/place';
import { joinRequestsJob } from '../jobs/converted';
import { jobs } from '../jobs/model';
import { requests } from '../requests/model';
import { settleRequest } from '../requests/status';
import { resolveLines } from './lines';
import { quotes, type QuoteRow } from './model';

const forAnotherClient = () => invalid('clientId', 'quotes.rules.requestsClient');

export async function createQuote(context: MemberContext, { lines = [], ...input }: NewQuote) {
  const { store, business, member, now } = context;
  const request = input.requestId
    ? await getReferenced(context, requests, input.requestId, 'requestId')
    : undefined;
  const placed = await withClient(context, input, request);
  if (request && request.clientId !== placed.clientId) {
    throw forAnotherClient();
  }
  const blank = blankQuote(business, todayOf(context));
  const quote = await store.create(quotes, {
    ...blank,
    ...reviseQuote(blank, { ...placed, lines: await resolveLines(context, lines) }, now),
    number: await takeNumber(context, 'quote'),
    createdBy: member.id,
  });
  await settleRequest(context, quote.requestId);
  if (quote.status === 'accepted') {
    await joinRequestsJob(context, quote);
  }
  return quote;
}

export async function updateQuote(
  context: MemberContext,
  quote: QuoteRow,
  { lines, status, taxRate, validUntil, ...place }: QuotePatch,
) {
  const moved = Object.keys(place).length > 0 ? await withClient(context, place, quote) : undefined;
  if (quote.requestId && moved && moved.clientId !== quote.clientId) {
    throw forAnotherClient();
  }
  const changes = {
    ...moved,
    status,
    taxRate,
    validUntil,
    lines: lines && (await resolveLines(context, lines)),
  };
  if (status === 'accepted' && quote.status !== status) {
    await joinRequestsJob(context, quote);
  }
  return context.store.update(quotes, quote.id, reviseQuote(quote, changes, context.now));
}

export async function deleteQuote(context: MemberContext, { id, requestId }: QuoteRow) {
  checkQuoteDeletion({ hasJob: (await context.store.count(jobs, { quoteId: id })) > 0 });
  await context.store.remove(quotes, id);
  await settleRequest(context, requestId);
}
