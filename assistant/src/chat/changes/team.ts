import { invalid, isOpenJob } from '@vanclerk/core';
import { pickJobs } from '../find/jobs';
import type { Mention } from '../find/mentions';
import { memberMentions } from '../find/people';
import { pickOne } from '../find/pick';
import type { Span } from '../scan/span';
import { is, isGlue, isUnknown, isWhen, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { clauseWith } from '../understand/clauses';
import { VERBS } from '../understand/command';
import type { Sense } from '../words/senses';
import type { Known } from '../world/records';
import type { Reader } from './change';
import { formerTimes } from './times';

function pickMember(talk: Talk, span: Span, mention?: Mention<'members'>): string {
  const about = mention ? span.of(mention.tokens) : span.only(isGlue);
  return pickOne(talk, 'members', about, {
    find: words => (words === about ? mention : memberMentions(talk, words)[0])?.records ?? [],
    likely: () => talk.world.members.all().filter(({ active }) => active),
  }).id;
}

/** The members that a command names, each with the word for them. "To me" names the writer. */
export function membersIn(talk: Talk, span: Span) {
  const named = memberMentions(talk, span).map(mention => ({
    id: pickMember(talk, span, mention),
    word: mention.tokens[0],
  }));
  const me = span.tokens.find(
    token =>
      is(token, 'me') &&
      (is(span.previous(token), 'to', 'with', 'swap', 'remove') ||
        (!named[0] && span.has('assign'))),
  );
  return me ? [...named, { id: talk.member.id, word: me }] : named;
}

/** In "Tom is on a course, send Inés" Tom is named only as the reason. */
function isExcused(span: Span, word: Token): boolean {
  const clause = clauseWith(word, span);
  return (
    span.without(clause.tokens).names('members') &&
    !span.has('add', 'joins', 'also', 'stays') &&
    !clause.some(token => is(token, ...VERBS) && !token.isGuess) &&
    clause.after(word).some(token => isUnknown(token) || is(token, 'isIt', 'away', 'not'))
  );
}

function teamAfter(talk: Talk, span: Span, current: readonly string[]): string[] {
  const named = membersIn(talk, span);
  const idsOf = (members: typeof named) => members.map(({ id }) => id);
  const isMarked = ({ word }: (typeof named)[number], sense: Sense) =>
    is(span.previous(word, isGlue), sense) || is(span.next(word, isGlue), sense);
  const staying = named.filter(({ id }) => current.includes(id));
  const joining = idsOf(
    named.filter(
      member => !staying.includes(member) && !is(span.next(member.word, isGlue), 'away'),
    ),
  );
  if (!named[0]) {
    return [...(span.has('add', 'joins', 'also') ? current : []), pickMember(talk, span)];
  }
  const alone = named.filter(member => isMarked(member, 'only'));
  if (span.has('only') && (alone[0] || !span.has('remove'))) {
    return idsOf(alone[0] ? alone : named);
  }
  const excused = idsOf(staying.filter(({ word }) => isExcused(span, word)));
  if (excused[0] && joining[0]) {
    return [...current.filter(id => !excused.includes(id)), ...joining];
  }
  const isSwap =
    span.has('swap', 'remove', 'away', 'not') ||
    ((span.has('from', 'change') || staying.some(({ word }) => is(span.previous(word), 'for'))) &&
      joining[0] &&
      !span.has('add', 'joins', 'also', 'with'));
  if (isSwap && (staying[0] || span.has('remove'))) {
    const marked = staying.filter(member => isMarked(member, 'remove') || isMarked(member, 'away'));
    const isOneOfThem =
      marked[0] && !(staying[1] && is(span.previous(staying[1].word, ['to']), 'and'));
    const leaving = idsOf(
      isOneOfThem ? marked : staying.filter(member => !isMarked(member, 'stays')),
    );
    return [...current.filter(id => !leaving.includes(id)), ...(staying[0] ? joining : [])];
  }
  const isWithOthers =
    span.has('add', 'joins', 'also') || (span.has('with') && staying[0] && joining[0]);
  return [...new Set([...(isWithOthers ? current : []), ...idsOf(named)])];
}

/** A finished job's time and team are history, which a sentence is unlikely to mean. */
export function refuseClosed(talk: Talk, job: Known['jobs']): void {
  if (!isOpenJob(job) && !talk.scan(talk.text).has('reopen')) {
    throw invalid(
      'status',
      job.status === 'cancelled' ? 'jobs.rules.cancelled' : 'replies.jobIsDone',
    );
  }
}

export const assign: Reader = (talk, { span, about }) => {
  const hasNewTime = about.some(token => token.clock) || about.has('move', 'book');
  const former = formerTimes(about);
  const naming = about.only(token => !hasNewTime || !isWhen(token) || former.includes(token));
  const isLeaving =
    span.has('swap', 'remove', 'away', 'from', 'with', 'joins') ||
    memberMentions(talk, span).length > 1;
  const jobs = pickJobs(
    talk,
    naming.only(token => isLeaving || !token.names?.members || Boolean(token.names.clients)),
    isOpenJob,
  );
  return jobs.map(record => {
    refuseClosed(talk, record);
    return {
      kind: 'job',
      record,
      values: { assigneeIds: teamAfter(talk, span, record.assigneeIds) },
    };
  });
};
