import {
  addDays,
  dateIn,
  minutesBetween,
  shift,
  weekdayOf,
  type CalendarDate,
  type Job,
  type Part,
  type Quote,
  type TimeWindow,
} from '@vanclerk/core';
import { FENWICK_ORDER, workOrderPdf } from '../samples';
import { clientsByName } from './clients';
import type { Demo } from './demo';
import { waterHeaterPhotos } from './jobPhotos';
import { JOB_PLANS, type JobPlan } from './jobPlans';
import { partsBySku, type DemoSku } from './parts';
import { BUSINESS } from './team';

const QUOTED_JOB = 'Water heater swap';

type Parts = Record<DemoSku, Part>;

/** So many working days from today, in days. Today always counts as one, so that it has jobs. */
function calendarDays(today: CalendarDate, workingDays: number): number {
  let days = 0;
  for (let left = Math.abs(workingDays); left > 0;) {
    days += Math.sign(workingDays);
    left -= weekdayOf(addDays(today, days)) < 5 ? 1 : 0;
  }
  return days;
}

function visitOf({ today, at }: Demo, [workingDays, from, until]: NonNullable<JobPlan['when']>) {
  const days = calendarDays(today, workingDays);
  return { start: at(days, from), end: at(days, until) };
}

async function workOn(demo: Demo, plan: JobPlan, jobId: string, visit: TimeWindow, parts: Parts) {
  const { team, at, setClock } = demo;
  const worker = team[plan.crew[0] ?? 'dana'];
  const { status = visit.end < at(0, '00:00') ? 'completed' : 'scheduled' } = plan;
  for (const [index, [sku, qty]] of Object.entries(plan.parts ?? {}).entries()) {
    setClock(shift(visit.start, 20 + index, 'minute'));
    await worker.post('/job-lines', { jobId, partId: parts[sku as DemoSku].id, qty });
  }
  if (plan.note) {
    setClock(shift(visit.start, 45, 'minute'));
    await worker.post('/job-notes', { jobId, text: plan.note });
  }
  setClock(visit.end);
  if (status === 'completed') {
    const qty = minutesBetween(visit.start, visit.end) / 60;
    await worker.post('/job-lines', { jobId, kind: 'labour', qty });
  }
  await team.priya.patch(`/jobs/${jobId}`, { status });
}

/** The job with a bit of everything. */
async function detailQuotedJob({ team, at, setClock }: Demo, jobId: string) {
  for (const [index, photo] of (await waterHeaterPhotos()).entries()) {
    setClock(shift(at(0, '08:05'), index * 40, 'minute'));
    await team.marco.upload({ kind: 'photo', jobId }, photo);
  }
  await team.priya.post('/job-lines', {
    jobId,
    kind: 'labour',
    description: 'Extra labour',
    qty: 2,
    billing: 'extra',
  });
  await team.priya.post('/job-notes', {
    jobId,
    text: 'Added the two hours. Grace is home until noon.',
  });
}

export async function seedJobs(demo: Demo): Promise<void> {
  const { team, at, setClock } = demo;
  const parts = await partsBySku(demo);
  const clients = await clientsByName(demo);
  const { items: quotes } = await team.dana.get<{ items: Quote[] }>('/quotes');

  for (const plan of JOB_PLANS) {
    const client = clients.get(plan.client);
    const site = client?.sites[plan.site ?? 0];
    const visit = plan.when && visitOf(demo, plan.when);
    const isQuoted = plan.title === QUOTED_JOB;
    const quote = quotes.find(
      ({ clientId, status }) => isQuoted && clientId === client?.id && status === 'accepted',
    );
    setClock(
      visit && visit.start < at(0, '00:00') ? shift(visit.start, -3, 'day') : at(-1, '15:00'),
    );
    const { id } = await team.priya.post('/jobs', {
      ...visit,
      clientId: client?.id,
      siteId: site?.id,
      quoteId: quote?.id,
      title: plan.title,
      assigneeIds: plan.crew.map(name => team[name].member.id),
      plannedMinutes: plan.plannedMinutes,
      notes: plan.instructions,
      orderReference: plan.reference,
    });
    if (visit) {
      await workOn(demo, plan, id, visit, parts);
    }
    if (visit && site && plan.reference && plan.client === FENWICK_ORDER.client) {
      const wanted = dateIn(visit.start, BUSINESS.timeZone);
      const bytes = await workOrderPdf({
        ...FENWICK_ORDER,
        number: plan.reference,
        issued: addDays(wanted, -5),
        wanted,
        site: site.address,
        title: plan.title,
        description: 'Please call the tenant ahead for access.',
      });
      await team.priya.upload(
        { kind: 'document', jobId: id },
        { name: `Work order ${plan.reference}.pdf`, bytes },
      );
    }
    if (isQuoted) {
      await detailQuotedJob(demo, id);
    }
  }

  // The shelves were refilled over the months: only the job in progress has taken from them since.
  const taken = JOB_PLANS.find(plan => plan.title === QUOTED_JOB)?.parts;
  for (const { id, sku, stockQty } of Object.values(parts)) {
    if (stockQty !== null) {
      await team.dana.patch(`/parts/${id}`, {
        stockQty: stockQty - (taken?.[sku as DemoSku] ?? 0),
      });
    }
  }
}

/** For the seeds that follow. */
export async function jobsByNumber({ team }: Demo): Promise<Record<string, Job>> {
  const { items } = await team.dana.get<{ items: Job[] }>('/jobs');
  return Object.fromEntries(items.map(job => [job.number, job]));
}
