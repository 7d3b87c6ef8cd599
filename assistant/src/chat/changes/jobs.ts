import { isOpenJob, isOpenRequest, JOB_DEFAULTS, summaryOf } from '@vanclerk/core';
import { jobsNamed, pickJob } from '../find/jobs';
import { bestNamed, prefer, preferNamed } from '../find/mentions';
import { clientsNamed } from '../find/people';
import { pickOne } from '../find/pick';
import { askForText } from '../question';
import type { Span } from '../scan/span';
import { is, isGlue, isUnknown, isUnlisted, isWhen, names, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Reader } from './change';
import { clientOf, placeOf } from './place';
import { membersIn } from './team';
import { formerTimes, refuseImpossibleTime, visitIn } from './times';
import { freeText } from './values';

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

function bookingIn(talk: Talk, span: Span) {
  refuseImpossibleTime(span);
  const assigneeIds = membersIn(talk, span).map(({ id }) => id);
  const preferredDate = span.tokens.find(token => token.day)?.day?.ahead;
  return {
    ...(span.some(token => token.clock)
      ? visitIn(talk, span, JOB_DEFAULTS)
      : preferredDate && { preferredDate }),
    ...(assigneeIds[0] && { assigneeIds }),
  };
}

export const newJob: Reader = (talk, command) => {
  const { span } = command;
  if (span.has('request')) {
    const request = pickRequest(talk, span);
    const { id: requestId, clientId, siteId } = request;
    const values = {
      requestId,
      clientId,
      siteId,
      title: summaryOf(request),
      ...bookingIn(talk, span),
    };
    return [{ kind: 'newJob', values, isSiteAssumed: false }];
  }
  const { client, words } = clientOf(talk, command);
  const noun = span.find('job');
  const isBesideMember = (token: Token) =>
    [span.previous(token, isGlue), span.next(token, isGlue)].some(other => names(other, 'members'));
  const isTaken = (token: Token) =>
    token === noun ||
    words.includes(token) ||
    isWhen(token) ||
    token.minutes !== undefined ||
    names(token, 'members') ||
    is(token, 'morning', 'afternoon', 'next', 'until', 'between', 'unscheduled', 'polite') ||
    (is(token, 'new') && [span.previous(token), span.next(token)].includes(noun)) ||
    (is(token, 'assign') && isBesideMember(token));
  const title = freeText(span, isTaken) || askForText(talk, 'title', span);
  const { place, isSiteAssumed } = placeOf(talk, client, span);
  return [{ kind: 'newJob', values: { ...place, title, ...bookingIn(talk, span) }, isSiteAssumed }];
};

/** "Book Lee in for a blocked drain" is a new job, unless Lee has an open one of that name. */
export function booksOtherWork(talk: Talk, span: Span): boolean {
  if (!span.has('book', 'put') || span.has('move') || !clientsNamed(talk, span)[0]) {
    return false;
  }
  const open = jobsNamed(talk, span).filter(isOpenJob);
  const described = span.tokens.filter(
    token => isUnlisted(token) && !token.isGuess && !names(token, 'clients', 'members'),
  );
  const isKnown = bestNamed(talk.world, 'jobs', described, job => open.includes(job)).length > 0;
  return !open[0]
    ? (described.length > 0 &&
        !bestNamed(talk.world, 'jobs', described, job => jobsNamed(talk, span).includes(job))[0]) ||
        described.some(isUnknown)
    : described.length > 1 && !isKnown;
}

export const reschedule: Reader = (talk, { span, about }) => {
  const former = formerTimes(span);
  const wanted = span.without(former);
  const job = pickJob(talk, about.without(wanted.tokens.filter(isWhen)));
  return [{ kind: 'job', record: job, values: visitIn(talk, wanted, job) }];
};

export const newRequest: Reader = (talk, command) => {
  const { span } = command;
  refuseImpossibleTime(span);
  const { client, words } = clientOf(talk, command);
  const days = span.tokens.filter(
    token => token.day && token.day.ahead >= talk.today && !is(span.previous(token), 'since'),
  );
  const wanted = prefer(days, token => span.before(token).has('wants')).at(-1);
  const noun = span.find('request');
  const isTaken = (token: Token) =>
    token === noun ||
    token === wanted ||
    words.includes(token) ||
    (is(token, 'new') && [span.previous(token), span.next(token)].includes(noun)) ||
    (is(token, 'wants', 'next') &&
      span.next(token, other => isGlue(other) || is(other, 'next')) === wanted);
  const description = freeText(span, isTaken) || askForText(talk, 'description', span);
  const { place, isSiteAssumed } = placeOf(talk, client, span);
  const values = { ...place, description, ...(wanted && { preferredDate: wanted.day?.ahead }) };
  return [{ kind: 'newRequest', values, isSiteAssumed }];
};
