import { canMoveJob, isOpenJob, JOB_STEPS, type JobStatus } from '@vanclerk/core';
import { isUnderway, pickJobs } from '../find/jobs';
import { askFor, plainChoice } from '../question';
import type { Span } from '../scan/span';
import { is, isGlue, isUnknown, type Token } from '../scan/token';
import type { Sense } from '../words/senses';
import type { Reader } from './change';

/** Of two that are named, the first here is meant: "arrived and finished". */
const STATUSES: [Sense, JobStatus][] = [
  ['cancel', 'cancelled'],
  ['reopen', 'in_progress'],
  ['done', 'completed'],
  ['started', 'in_progress'],
  ['enRoute', 'en_route'],
  ['scheduled', 'scheduled'],
];

/** Where a status's word doesn't say how the job stands. */
const OTHER_USES: ((word: Token, span: Span) => unknown)[] = [
  // "Done 2 hours at Lee's"
  (word, span) => word === span.trim().tokens[0] && span.next(word)?.minutes,
  // "On site from 8 to 11"
  (word, span) => span.next(word, isGlue)?.untilClock && !span.has('labour'),
  // "Starting in 20 minutes"
  (word, span) =>
    is(word, 'started') && span.some(other => other.minutes && is(span.previous(other), 'in')),
  // "Finish on Friday at 3"
  (word, span) =>
    is(word, 'done') &&
    (span.has('tomorrow', 'inTwoDays') ||
      (span.some(other => other.weekday !== undefined) && span.some(other => other.clock))),
  // "From started to done"
  (word, span) => is(span.previous(word), 'from') && span.has('to'),
  // "Jonas fällt aus"
  (word, span) => is(word, 'away') && span.names('members'),
  // It only resembles the word.
  (word, span) =>
    word.isGuess && (span.some(isUnknown) || is(span.previous(word), 'the', 'a', 'of')),
];

export function jobStatusIn(span: Span): JobStatus | undefined {
  const stated = span.only(token => !OTHER_USES.some(isMeant => isMeant(token, span)));
  if (span.has('declined') && span.has('job') && !span.has('quote', 'done')) {
    return 'cancelled';
  }
  const latest = stated.tokens.findLast(token => is(token, 'started', 'enRoute'));
  return STATUSES.find(([sense]) =>
    sense === 'started' ? is(latest, sense) : stated.has(sense),
  )?.[1];
}

export const setJobStatus: Reader = (talk, { span, about }) => {
  const stated = jobStatusIn(span);
  const jobs = span.has('reopen')
    ? pickJobs(talk, about, ({ status }) => status === 'completed')
    : pickJobs(talk, about, isOpenJob, stated === 'completed' ? isUnderway : undefined);
  return jobs.map(record => {
    const choices = JOB_STEPS.filter(step => canMoveJob(record, step, talk.member.role)).map(step =>
      plainChoice(talk.t(`jobs.status.${step}`)),
    );
    const status = stated ?? askFor(talk, 'status', span, jobStatusIn, { choices });
    return { kind: 'job', record, values: { status } };
  });
};
