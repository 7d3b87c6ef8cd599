import { can } from '@vanclerk/core';
import { jobStatusIn } from '../../changes/status';
import { shiftIn } from '../../changes/times';
import { workedMinutes } from '../../changes/work';
import { namesJob, namesSubject } from '../../find/jobs';
import { partsUsedIn } from '../../find/parts';
import { memberMentions } from '../../find/people';
import type { Span } from '../../scan/span';
import { is, isUnknown, isWhen, names, type Token } from '../../scan/token';
import type { Talk } from '../../talk';
import { VERBS } from '../command';
import type { Test } from './sign';

/** "Move Lee", "change Lee to 3" */
function movesWithoutTime(clause: Span): boolean {
  const hasHour = clause.numbers.some(number => is(clause.previous(number), 'to', 'for'));
  const changesTime = clause.has('change') && (hasHour || clause.has('hour', 'date', 'job'));
  const isAboutOther =
    clause.has('status', 'team', 'part') || (clause.names('members') && !hasHour);
  return (clause.has('move', 'book') || changesTime) && !isAboutOther;
}

function movesTo(whens: Token[], clause: Span, talk: Talk): boolean {
  const isAhead = whens.some(token => token.day && !is(token, 'today'));
  const hasTime = whens.some(token => token.clock !== undefined);
  const isTarget = whens.some(token =>
    is(clause.previous(token, ['the', 'next']), 'to', 'until', 'ends'),
  );
  // "Start Lee at 3" is a plan from the office, and a report from whoever is there.
  const plans = can(talk.member.role, 'jobs.write');
  if (jobStatusIn(clause) === 'in_progress') {
    const isReport = clause.has('me') || !plans;
    return clause.has('move', 'change') || isAhead || (hasTime && !isReport);
  }
  if (clause.names('members') && !hasTime) {
    return isTarget || clause.has('book');
  }
  const isOnlyTime =
    (plans || isAhead) &&
    (hasTime || isTarget || clause.has('sameTime')) &&
    !clause.some(isUnknown);
  const isWholeBooking = isAhead && hasTime && namesJob(talk, clause) && !clause.has('me');
  return (
    clause.has('move', 'book', 'change', 'longer', 'ends', 'put', 'mark') ||
    isOnlyTime ||
    isWholeBooking
  );
}

export const reschedule: Test = (clause, talk) => {
  if (shiftIn(clause)) {
    return true;
  }
  const status = jobStatusIn(clause);
  const usesParts = partsUsedIn(talk, clause).some(({ count }) => count && !isWhen(count));
  if (
    usesParts ||
    (clause.has('stock') &&
      !clause.has('move', 'book') &&
      !clause.some(token => token.day) &&
      !namesSubject(talk, clause)) ||
    workedMinutes(clause) !== undefined ||
    (status && status !== 'in_progress' && status !== 'scheduled')
  ) {
    return false;
  }
  const whens = clause.tokens.filter(
    token => isWhen(token) && !(token.day && token.day.ahead < talk.today),
  );
  return whens[0] ? movesTo(whens, clause, talk) : !status && movesWithoutTime(clause);
};

export const assign: Test = (clause, talk) => {
  // "Tom's job" only says which.
  const isOwner = (word: Token) =>
    clause.next(word)?.key === 's' || is(clause.previous(word), 'of');
  const namesMember = memberMentions(talk, clause).some(
    ({ tokens }) => !isOwner(tokens[0]) || clause.has('assign', 'remove', 'swap'),
  );
  const isWork =
    workedMinutes(clause) !== undefined || jobStatusIn(clause) || partsUsedIn(talk, clause)[0];
  const hasJob = namesJob(talk, clause) || clause.has('job', 'this', 'it');
  const unknownWords = clause.tokens.filter(isUnknown).length;
  if (!namesMember) {
    const isWanted = clause.has('assign')
      ? clause.has('me', 'team') || !clause.some(isWhen)
      : clause.has('team') && clause.has(...VERBS, 'lacks', 'yetToDo', 'send');
    return isWanted && hasJob && !isWork && unknownWords === 0;
  }
  const endsBooking = clause.some(token => token.clock) && names(clause.tokens.at(-1), 'members');
  // "Tom on Lee" needs no verb, so one that isn't known does no harm.
  const isPairing =
    (hasJob || clause.has('with')) &&
    unknownWords <= (clause.has('polite', 'for', 'to', 'on') || endsBooking ? 1 : 0) &&
    !clause.has('away', 'stays', 'greeting', 'thanks', 'called');
  return (
    (!isWork || reschedule(clause, talk)) &&
    (clause.has(...VERBS, 'swap', 'joins', 'only') || isPairing)
  );
};
