import {
  awaitsBooking,
  isOpenJob,
  isOpenRequest,
  JOB_DEFAULTS,
  quoteToConvert,
  summaryOf,
} from '@vanclerk/core';
import { isUnderway, pickJob } from '../find/jobs';
import { bestAmong, bestNamed, prefer, preferNamed } from '../find/mentions';
import { clientsNamed } from '../find/people';
import { pickOne } from '../find/pick';
import { askForText } from '../question';
import type { Span } from '../scan/span';
import { is, isGlue, isUnlisted, isWhen, names, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import type { Change, Reader } from './change';
import { freeText, fromOrderOn } from './freeText';
import { clientOf, placeOf } from './place';
import { membersIn, refuseClosed } from './team';
import { formerTimes, refuseImpossibleTime, saysItRepeats, visitIn } from './times';

const describedIn = (span: Span) =>
  span.tokens.filter(
    token => isUnlisted(token) && !token.isGuess && !names(token, 'clients', 'members'),
  );

function pickRequest(talk: Talk, about: Span) {
  const { world } = talk;
  return pickOne(talk, 'requests', about, {
    implied: world.requests.get(talk.memory?.subject?.requests),
    likely: () => world.requests.all().filter(isOpenRequest).reverse(),
    find(span) {
      const theirs = world.requests.ofClients(clientsNamed(talk, span)).filter(isOpenRequest);
      return span.names('clients')
        ? preferNamed(world, 'requests', theirs, span.tokens)
        : bestNamed(world, 'requests', span.tokens, isOpenRequest);
    },
  });
}

/** "Book the Northgate intercom", where Northgate has asked about one and nothing else is described. */
function namesRequest(talk: Talk, span: Span): boolean {
  const open = talk.world.requests.ofClients(clientsNamed(talk, span)).filter(isOpenRequest);
  const words = describedIn(span);
  return (
    words.length > 0 &&
    !span.has('new') &&
    words.every(word => bestAmong(talk.world, 'requests', open, [word])[0])
  );
}

function bookingIn(talk: Talk, span: Span) {
  refuseImpossibleTime(span);
  const assigneeIds = membersIn(talk, span).map(({ id }) => id);
  const preferredDate = span.day?.ahead;
  return {
    ...(span.some(token => token.clock)
      ? visitIn(talk, span, JOB_DEFAULTS)
      : preferredDate && { preferredDate }),
    ...(assigneeIds[0] && { assigneeIds }),
  };
}

export const newJob: Reader = (talk, command) => {
  const { span } = command;
  if (span.has('request') || namesRequest(talk, span)) {
    const request = pickRequest(talk, span);
    const { id: requestId, clientId, siteId } = request;
    const quotes = talk.world.quotes.ofClients([{ id: clientId }]);
    const quote = quoteToConvert(quotes.filter(one => one.requestId === requestId));
    const values = {
      requestId,
      ...(quote && { quoteId: quote.id }),
      clientId,
      siteId,
      title: summaryOf(request),
      ...bookingIn(talk, span),
    };
    return [{ kind: 'newJob', values }];
  }
  const { client, words } = clientOf(talk, command);
  // "Lee needs an appointment" books the job that waits for one.
  if (
    !describedIn(span)[0] &&
    !span.has('new') &&
    talk.world.jobs.ofClients([client]).some(awaitsBooking)
  ) {
    return reschedule(talk, command);
  }
  const noun = span.find('job');
  const isBesideMember = (token: Token) =>
    [span.previous(token, isGlue), span.next(token, isGlue)].some(other => names(other, 'members'));
  const isTaken = (token: Token) =>
    token === noun ||
    words.includes(token) ||
    isWhen(token) ||
    token.minutes !== undefined ||
    saysItRepeats(token, span) ||
    names(token, 'members') ||
    is(token, 'morning', 'afternoon', 'next', 'until', 'between', 'unscheduled', 'polite') ||
    (is(token, 'new') && [span.previous(token), span.next(token)].includes(noun)) ||
    (is(token, 'assign') && isBesideMember(token));
  const title = freeText(fromOrderOn(span, noun), isTaken) || askForText(talk, 'title', span);
  const place = placeOf(talk, client.id, span);
  return [{ kind: 'newJob', values: { ...place, title, ...bookingIn(talk, span) } }];
};

/** "Book Lee in for a blocked drain" is a new job, unless Lee has an open one of that name. */
export function booksOtherWork(talk: Talk, span: Span): boolean {
  const jobs = talk.world.jobs.ofClients(clientsNamed(talk, span));
  if (span.has('move', 'change', 'later', 'earlier', 'longer') || !clientsNamed(talk, span)[0]) {
    return false;
  }
  const open = jobs.filter(isOpenJob);
  const described = describedIn(span);
  const isKnown = bestAmong(talk.world, 'jobs', open, described).length > 0;
  const isDefinite = span.some(
    token => is(token, 'job') && is(span.previous(token, isUnlisted), 'the'),
  );
  const isAnother =
    described.some(token => is(span.previous(token), 'a')) &&
    span.has('book') &&
    open.every(isUnderway);
  return isAnother || (described.length > (open[0] ? 1 : 0) && !isKnown && !isDefinite);
}

async function jobFromQuote(talk: Talk, quote: Known['quotes'], span: Span): Promise<Change[]> {
  const [line] = await talk.lookUp.lines('quotes', quote.id);
  const title = line ? summaryOf(line) : askForText(talk, 'title', span);
  const { id: quoteId, clientId, siteId } = quote;
  const place = siteId ? { clientId, siteId } : placeOf(talk, clientId, span);
  return [{ kind: 'newJob', values: { ...place, quoteId, title, ...bookingIn(talk, span) } }];
}

/** The quote that was just discussed, if booking its client can only mean that work. */
function quoteToBook({ world, subject, memory }: Talk, clients: Known['clients'][]) {
  const quote = world.quotes.get(subject.quotes ?? memory?.subject?.quotes);
  const isMeant =
    quote && quote.status !== 'declined' && clients.every(({ id }) => id === quote.clientId);
  return isMeant && !world.jobs.ofClients([{ id: quote.clientId }]).some(isOpenJob)
    ? quote
    : undefined;
}

export const reschedule: Reader = (talk, { span, about }) => {
  const quote =
    span.has('book') &&
    !span.has('this') &&
    !span.names('jobs') &&
    quoteToBook(talk, clientsNamed(talk, about));
  if (quote) {
    return jobFromQuote(talk, quote, span);
  }
  const former = formerTimes(span);
  const wanted = span.without(former);
  const job = pickJob(talk, about.without(wanted.tokens.filter(isWhen)));
  refuseClosed(talk, job);
  return [{ kind: 'job', record: job, values: visitIn(talk, wanted, job) }];
};

/** `words` say whose it is, and stay out of its description. */
export function requestFor(
  talk: Talk,
  clientId: string,
  span: Span,
  words: (Token | undefined)[],
): Change {
  refuseImpossibleTime(span);
  const days = span
    .without(words)
    .tokens.filter(
      token => token.day && token.day.ahead >= talk.today && !is(span.previous(token), 'since'),
    );
  const wanted = prefer(days, token => span.before(token).has('wants')).at(-1);
  const noun = span.find('request');
  const isTaken = (token: Token) =>
    token === noun ||
    token === wanted ||
    (is(token, 'called') && words.some(word => word && span.next(word, isGlue) === token)) ||
    words.includes(token) ||
    (is(token, 'new') && [span.previous(token), span.next(token)].includes(noun)) ||
    (is(token, 'wants', 'next') &&
      span.next(token, other => isGlue(other) || is(other, 'next')) === wanted);
  const description =
    freeText(fromOrderOn(span, noun), isTaken) || askForText(talk, 'description', span);
  const place = placeOf(talk, clientId, span);
  const values = { ...place, description, ...(wanted && { preferredDate: wanted.day?.ahead }) };
  return { kind: 'newRequest', values };
}

export const newRequest: Reader = (talk, command) => {
  const { client, words } = clientOf(talk, command);
  return [requestFor(talk, client.id, command.span, words)];
};
