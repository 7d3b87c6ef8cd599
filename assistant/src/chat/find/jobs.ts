import { dayWindow, isOpenJob, jobsOnDay, sortBy, toWallClock } from '@vanclerk/core';
import type { Span } from '../scan/span';
import { timeOf } from '../scan/times';
import { is, isGlue, isUnknown, isUnlisted, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { LIKENESS } from '../world/nameIndex';
import type { Known } from '../world/records';
import { bestNamed, isPlainly, likenessOf, prefer, preferNamed } from './mentions';
import { partsUsedIn } from './parts';
import { clientsNamed, memberMentions } from './people';
import { namesStranger, pickOne } from './pick';

type Job = Known['jobs'];
type JobTest = (job: Job) => boolean;

export const isUnderway = ({ status }: Job) => status === 'in_progress' || status === 'en_route';

/** The words that may be from a job's title. */
function titleWords(talk: Talk, span: Span): Token[] {
  const ofParts = partsUsedIn(talk, span).flatMap(({ tokens }) => tokens);
  return span
    .without(ofParts)
    .tokens.filter(token => token.names?.jobs && !isPlainly(token, 'clients'));
}

const isClearTitle = (token: Token) =>
  isUnlisted(token) && likenessOf(token, 'jobs') >= LIKENESS.partial;

/** It says itself whom or what it is about. */
export const namesSubject = (talk: Talk, span: Span) =>
  span.names('quotes', 'invoices') ||
  clientsNamed(talk, span).length > 0 ||
  titleWords(talk, span).some(token => token.kind === 'code' || isClearTitle(token));

/** "The leak" names a job even if its title says so in another language. */
export const namesJob = (talk: Talk, span: Span) =>
  namesSubject(talk, span) ||
  span.some(token => token.names?.jobs && isUnlisted(token) && is(span.previous(token), 'the'));

function jobsByNumber({ world }: Talk, span: Span): Job[] | undefined {
  const codes = span.tokens.filter(({ kind, names }) => kind === 'code' && names && !names.parts);
  return (
    codes[0] && [
      ...bestNamed(world, 'jobs', codes),
      ...bestNamed(world, 'invoices', codes).flatMap(({ jobId }) => world.jobs.get(jobId) ?? []),
      ...world.jobs.ofClients(bestNamed(world, 'quotes', codes)),
    ]
  );
}

/** "the wallbox", "rue des Lilas", "my job this afternoon" */
function jobsWithoutClient(talk: Talk, span: Span, suits: JobTest): Job[] {
  const { world, member, today } = talk;
  const onScreen = world.jobs.get(talk.jobId);
  if (
    (namesStranger(span) &&
      !span.some(
        token =>
          isClearTitle(token) &&
          is(span.previous(token), 'the') &&
          !isUnknown(span.next(token, isGlue)),
      )) ||
    (onScreen && span.has('this'))
  ) {
    return [];
  }
  const words = titleWords(talk, span).filter(onScreen ? isClearTitle : isUnlisted);
  const tests: JobTest[] = onScreen ? [job => job === onScreen, suits] : [suits, () => true];
  const titled = tests
    .map(test => bestNamed(world, 'jobs', prefer(words, isClearTitle), test))
    .find(jobs => jobs[0]);
  const sites = bestNamed(
    world,
    'sites',
    span.tokens.filter(token => isPlainly(token, 'sites')),
  );
  if (titled || sites[0]) {
    return (
      titled ??
      sites.flatMap(site =>
        world.jobs.ofClients([{ id: site.clientId }]).filter(job => job.siteId === site.id),
      )
    );
  }
  const owner = memberMentions(talk, span)[0]?.records[0] ?? (span.has('me') ? member : undefined);
  const day = span.day?.ahead;
  const isNext = span.has('next');
  if (!span.has('job') || !(day || isNext || span.some(token => token.clock))) {
    return [];
  }
  const jobs = prefer(
    jobsOnDay(world.jobs.all(), day ?? today, talk.business.timeZone),
    job => owner && job.assigneeIds.includes(owner.id),
  );
  return isNext ? jobs.filter(job => job.status === 'scheduled').slice(0, 1) : jobs;
}

function narrowByCircumstance(talk: Talk, jobs: Job[], span: Span): Job[] {
  const { timeZone } = talk.business;
  const members = memberMentions(talk, span).flatMap(({ records }) => records);
  const days = span.tokens.flatMap(({ day }) => (day ? [day.ahead, day.behind] : [])).slice(0, 2);
  const windows = days.map(day => dayWindow(day, timeZone));
  const clock = span.tokens.find(token => token.clock)?.clock;
  const tests: ((job: Job) => unknown)[] = [
    ({ start }) => start && windows.some(window => start >= window.start && start < window.end),
    ({ start }) => start && clock && toWallClock(start, timeZone).time === timeOf(clock),
    ({ assigneeIds }) => members.some(({ id }) => assigneeIds.includes(id)),
  ];
  return tests.reduce(prefer, jobs);
}

/** The jobs that some words fit best. Where several do, those that suit the purpose. */
export function jobsNamed(
  talk: Talk,
  span: Span,
  suits: JobTest = isOpenJob,
  among?: Job[],
): Job[] {
  const { world } = talk;
  const clients = clientsNamed(talk, span);
  const theirs = new Set(world.jobs.ofClients(clients));
  const pool =
    jobsByNumber(talk, span) ??
    (clients[0] ? prefer([...theirs], job => among?.includes(job)) : among) ??
    jobsWithoutClient(talk, span, suits);
  const titled = preferNamed(world, 'jobs', pool, titleWords(talk, span));
  const sites = titled.flatMap(job => world.sites.get(job.siteId) ?? []);
  const siteIds = new Set(preferNamed(world, 'sites', sites, span.tokens).map(({ id }) => id));
  const located = prefer(titled, job => siteIds.has(job.siteId));
  const standing = prefer(located, job => job.status !== 'cancelled');
  const isAboutPast = span.has('yesterday', 'twoDaysAgo', 'last');
  return prefer(
    narrowByCircumstance(talk, isAboutPast ? standing : prefer(standing, suits), span),
    suits,
  );
}

/** "This job" is the one on screen. "It" is the one just discussed, if there is one. */
export function impliedJob({ world, jobId, memory }: Talk, span: Span): Job | undefined {
  const [onScreen, discussed] = [jobId, memory?.subject?.jobs].map(id => world.jobs.get(id));
  return span.has('it') && !span.has('this') ? (discussed ?? onScreen) : (onScreen ?? discussed);
}

const nearestFirst = ({ now }: Talk, jobs: Job[]) =>
  sortBy(jobs, job =>
    job.start ? Math.abs(Date.parse(job.start) - Date.parse(now)) : Number.MAX_VALUE,
  );

/** "Both Müller jobs" are two. Anything else has to be one. */
export function pickJobs(...[talk, about, ...tests]: Parameters<typeof pickJob>): Job[] {
  const pair = about.has('both') ? jobsNamed(talk, about, tests[0]) : [];
  return pair.length === 2 ? pair : [pickJob(talk, about, ...tests)];
}

/** `isAtHand` settles it between jobs of one client, such as today's and one next month. */
export function pickJob(
  talk: Talk,
  about: Span,
  suits: JobTest = isOpenJob,
  isAtHand?: JobTest,
): Job {
  return pickOne(talk, 'jobs', about, {
    implied: impliedJob(talk, about),
    likely: () => nearestFirst(talk, talk.world.jobs.all().filter(suits)),
    find(span, among) {
      const jobs = jobsNamed(talk, span, suits, among);
      const isOneClient = jobs.every(job => job.clientId === jobs[0]?.clientId);
      return nearestFirst(talk, isAtHand && isOneClient ? prefer(jobs, isAtHand) : jobs);
    },
  });
}
