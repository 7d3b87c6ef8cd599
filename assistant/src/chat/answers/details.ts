import { assertCan, stockStateOf } from '@vanclerk/core';
import { dotted } from '../captions';
import { isPlainly, likenessOf } from '../find/mentions';
import { partMentions } from '../find/parts';
import { impliedClient, pickClient } from '../find/people';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { listing, type Topic } from './answer';

const MOST_DESCRIBED = 5;

function describePart({ t, format }: Talk, part: Known['parts']): string {
  const { name, stockQty, unitPriceMinor, unitCostMinor } = part;
  const facts = dotted(
    stockQty === null
      ? t('replies.part.untracked')
      : t('replies.part.stock', { qty: format.quantity(stockQty) }),
    unitPriceMinor !== null && t('replies.part.price', { amount: format.money(unitPriceMinor) }),
    typeof unitCostMinor === 'number' &&
      t('replies.part.cost', { amount: format.money(unitCostMinor) }),
  );
  return t('replies.fact', { name, facts });
}

export const parts: Topic = (talk, question) => {
  const mentions = partMentions(talk, question);
  const mayBeJob = mentions.every(({ tokens }) =>
    tokens.every(
      token =>
        likenessOf(token, 'jobs') >= likenessOf(token, 'parts') ||
        (token.names?.jobs && question.has('who', 'when', 'where', 'job')),
    ),
  );
  const isAboutParts =
    question.has('stock', 'cost', 'howMany', 'howMuch', 'sku', 'barcode') ||
    (question.has('price') && !question.has('when', 'who', 'where', 'job', 'status'));
  if (
    question.some(token => isPlainly(token, 'clients')) ||
    question.has('quote', 'invoice', 'spent', 'hour')
  ) {
    return undefined;
  }
  const discussed =
    question.has('it', 'stock') &&
    !question.has('low', 'job') &&
    talk.world.parts.get(talk.memory?.subject?.parts);
  const named = mentions[0]
    ? mentions.flatMap(({ records }) => records)
    : discussed
      ? [discussed]
      : [];
  if (named[0] && (isAboutParts || !mayBeJob)) {
    return listing(
      talk,
      'parts',
      named,
      named
        .slice(0, MOST_DESCRIBED)
        .map(part => describePart(talk, part))
        .join('\n'),
    );
  }
  if (!question.has('low') || question.has('owed')) {
    return undefined;
  }
  const low = talk.world.parts.all().filter(part => ['low', 'out'].includes(stockStateOf(part)));
  return listing(
    talk,
    'parts',
    low,
    talk.t(low[0] ? 'replies.lowStock' : 'replies.noLowStock', { count: low.length }),
  );
};

export const contact: Topic = (talk, question) => {
  const { t, world, member } = talk;
  const isAsked =
    question.has('phone', 'email', 'number', 'address') ||
    (question.has('where', 'client') && !question.has('job', 'when'));
  if (
    !isAsked ||
    !(question.names('clients') || (impliedClient(talk) && !question.names('members')))
  ) {
    return undefined;
  }
  assertCan(member.role, 'clients.read');
  const client = pickClient(talk, question);
  const addresses = world.sites
    .ofClients([client])
    .slice(0, MOST_DESCRIBED)
    .map(site => site.address);
  const facts = dotted(client.phone, client.email, ...addresses) || t('replies.noContact');
  return listing(talk, 'clients', [client], t('replies.fact', { name: client.name, facts }));
};
