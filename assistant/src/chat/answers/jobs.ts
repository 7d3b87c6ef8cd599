import {
  addQuantities,
  assertCan,
  awaitsBooking,
  fromWallClock,
  instantsOfPeriod,
  isOpenJob,
  isOpenRequest,
  jobsBetween,
  lineTotal,
  shift,
  sortBy,
  sumOf,
} from '@vanclerk/core';
import { dotted, hoursOf, teamOf, timesOf, titleOf } from '../captions';
import { jobStatusIn } from '../changes/status';
import { impliedJob, isUnderway, jobsNamed, namesJob, pickJob } from '../find/jobs';
import { prefer } from '../find/mentions';
import { clientsNamed, memberMentions } from '../find/people';
import { namesStranger } from '../find/pick';
import type { Span } from '../scan/span';
import { timeOf } from '../scan/times';
import { isWhen } from '../scan/token';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { listing, periodIn, periodLabel, type Topic } from './answer';

type Job = Known['jobs'];

/** The time asked about, down to "tomorrow afternoon" or "at 3". */
function windowIn({ business: { timeZone }, today }: Talk, question: Span) {
  const period = periodIn(question, question.has('done', 'last') ? 'behind' : 'ahead') ?? {
    from: today,
    to: today,
  };
  const { start, end } = instantsOfPeriod(period, timeZone);
  const at = (minutes: number) =>
    fromWallClock({ date: period.from, time: timeOf(minutes) }, timeZone);
  const { clock, untilClock } = question.tokens.find(token => token.clock) ?? {};
  if (clock) {
    return {
      period,
      start: at(clock),
      end: untilClock ? at(untilClock) : shift(at(clock), 1, 'minute'),
    };
  }
  const midday = at(12.5 * 60);
  return {
    period,
    start: question.has('afternoon') ? midday : start,
    end: question.has('morning') ? midday : end,
  };
}

function jobList(talk: Talk, jobs: Job[], about: string) {
  const count = jobs.length;
  return listing(
    talk,
    'jobs',
    jobs,
    talk.t(count ? 'replies.jobs' : 'replies.noJobs', { count, about }),
  );
}

export const freeMembers: Topic = (talk, question) => {
  if (!question.has('free') || question.names('members', 'parts') || question.has('me')) {
    return undefined;
  }
  assertCan(talk.member.role, 'jobs.write');
  const { start, end, period } = windowIn(talk, question);
  const busy = new Set(
    jobsBetween(talk.world.jobs.all(), start, end).flatMap(job => job.assigneeIds),
  );
  const working = new Set(talk.world.jobs.all().flatMap(job => job.assigneeIds));
  const free = talk.world.members
    .all()
    .filter(({ id, active }) => active && working.has(id) && !busy.has(id));
  const values = {
    about: periodLabel(talk, period),
    names: free.map(({ name }) => name).join(', '),
  };
  return { text: talk.t(free[0] ? 'replies.free' : 'replies.nobodyFree', values) };
};

export const requests: Topic = (talk, question) => {
  if (!question.has('request')) {
    return undefined;
  }
  const clients = clientsNamed(talk, question);
  const all = clients[0] ? talk.world.requests.ofClients(clients) : talk.world.requests.all();
  const isUntouched = question.has('new', 'not', 'open', 'unanswered') && !clients[0];
  const found = all.filter(request =>
    isUntouched ? request.status === 'new' : isOpenRequest(request),
  );
  return listing(
    talk,
    'requests',
    found,
    talk.t(found[0] ? 'replies.requests' : 'replies.noRequests', { count: found.length }),
  );
};

export const waitingJobs: Topic = (talk, question) => {
  const { t, world, member } = talk;
  const isLacking = question.has('not', 'open', 'unanswered', 'lacks');
  const isOfJobs = question.has('job', 'done') || (isLacking && !question.has('invoice', 'paid'));
  if (
    question.has('unbilled') ||
    (question.has('bill', 'invoice') && isOfJobs && !question.names('clients'))
  ) {
    assertCan(member.role, 'invoices.manage');
    return jobList(
      talk,
      world.jobs.all().filter(job => job.status === 'completed' && !job.isInvoiced),
      t('replies.notInvoiced'),
    );
  }
  if (question.has('unassigned') || (isLacking && question.has('assign', 'team'))) {
    return jobList(
      talk,
      world.jobs.all().filter(job => isOpenJob(job) && !job.assigneeIds[0]),
      t('jobs.unassigned'),
    );
  }
  return question.has('unscheduled') ||
    (isLacking && question.has('book', 'scheduled', 'schedule', 'date') && !question.some(isWhen))
    ? jobList(talk, world.jobs.all().filter(awaitsBooking), t('jobs.notBooked'))
    : undefined;
};

async function usedOn(talk: Talk, job: Job): Promise<string> {
  const { t, format, lookUp } = talk;
  const lines = await lookUp.partsUsed(job.id);
  const hours = addQuantities(...lines.flatMap(line => (line.kind === 'labour' ? line.qty : [])));
  const parts = lines.flatMap(line =>
    line.kind === 'labour' ? [] : `${format.quantity(line.qty)} × ${line.description}`,
  );
  const used = [`${t('jobs.labour')} ${hoursOf(talk, hours)}`, ...parts].join(', ');
  return t('replies.used', {
    job: titleOf(job),
    used,
    amount: format.money(sumOf(lines, lineTotal)),
  });
}

export const oneJob: Topic = async (talk, question) => {
  const { t, world } = talk;
  const isImplied =
    impliedJob(talk, question) &&
    !question.some(isWhen) &&
    !question.has('next') &&
    question.has('this', 'it', 'who', 'when', 'status', 'labour', 'hour');
  if (!namesJob(talk, question) && !isImplied) {
    return undefined;
  }
  const isOfClient =
    question.has('job') &&
    question.has('what', 'whatFirst', 'show', 'howMany', 'isIt') &&
    !question.has('status', 'hour', 'labour', 'part');
  const named = jobsNamed(
    talk,
    question,
    isOfClient && !question.has('open', 'schedule', 'scheduled', 'next') ? () => true : isOpenJob,
  );
  if (question.has('hour', 'labour', 'part', 'use', 'howMuch', 'total')) {
    const job = pickJob(talk, question);
    return listing(talk, 'jobs', [job], await usedOn(talk, job));
  }
  const isOneClient = named[0] && named.every(job => job.clientId === named[0]?.clientId);
  const found = sortBy(isOneClient ? named : [pickJob(talk, question)], job => job.start ?? '~');
  const jobs = question.has('next') ? found.slice(0, 1) : found;
  const describe = (job: Job) => {
    const facts =
      question.has('who', 'team') || question.names('members')
        ? teamOf(talk, job.assigneeIds)
        : dotted(
            t(`jobs.status.${job.status}`),
            timesOf(talk, job),
            world.sites.get(job.siteId)?.address,
          );
    return t('replies.fact', { name: titleOf(job), facts });
  };
  return listing(talk, 'jobs', jobs, jobs.slice(0, 3).map(describe).join('\n'));
};

export const schedule: Topic = (talk, question) => {
  const { t, world, member, now } = talk;
  const named = memberMentions(talk, question).flatMap(({ records }) =>
    records.map(({ id }) => id),
  );
  const status = jobStatusIn(question);
  const hasTime = question.some(isWhen) || question.has('morning', 'afternoon');
  if (!(hasTime || named[0] || status || question.has('job', 'schedule', 'next'))) {
    return undefined;
  }
  if (namesStranger(question) && !hasTime && !status) {
    return { text: t('replies.noMatch') };
  }
  const isMine =
    question.has('me') && world.jobs.all().some(job => job.assigneeIds.includes(member.id));
  const ids = named[0] || !isMine ? named : [member.id];
  const theirs = world.jobs
    .all()
    .filter(job => !ids[0] || job.assigneeIds.some(id => ids.includes(id)));
  const whose = named[0] && teamOf(talk, named);
  if (question.has('next') && !hasTime) {
    const coming = theirs.filter(job => job.start && job.start > now && isOpenJob(job));
    return jobList(
      talk,
      sortBy(coming, job => job.start ?? '').slice(0, 1),
      dotted(whose, t('replies.next')),
    );
  }
  const wanted = status && status !== 'scheduled' ? status : undefined;
  const label = wanted && t(`jobs.status.${wanted}`);
  if (wanted && !hasTime) {
    return jobList(
      talk,
      theirs.filter(job => job.status === wanted).reverse(),
      dotted(whose, label),
    );
  }
  const { start, end, period } = windowIn(talk, question);
  const booked = jobsBetween(theirs, start, end).filter(job => !wanted || job.status === wanted);
  const isNow = !hasTime && question.has('now', 'where');
  const current = isNow ? prefer(booked, isUnderway) : booked;
  const jobs = question.has('first') ? current.slice(0, 1) : current;
  const team =
    question.has('who') &&
    jobs[0] &&
    teamOf(talk, [...new Set(jobs.flatMap(job => job.assigneeIds))]);
  return jobList(talk, jobs, dotted(team || whose, label, periodLabel(talk, period)));
};
