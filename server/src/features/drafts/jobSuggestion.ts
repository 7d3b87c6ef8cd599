import {
  addressFinder,
  dateIn,
  daysBetween,
  jobNumbersIn,
  shift,
  sortBy,
  type Draft,
  type Reading,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import { todayOf, type BusinessContext, type MemberContext } from '../../records/context';
import { listVisible } from '../../records/visibility';
import { members } from '../members/model';
import { jobs, type JobRow } from '../jobs/model';
import type { DraftRow } from './model';

/** A supplier's invoice can come this long after the work was done. */
const LATE_INVOICE_DAYS = 60;

/** A document that names several jobs is for a person to split. */
async function jobByNumber(context: MemberContext, number: string[]) {
  const where = { number, status: { [Op.ne]: 'cancelled' } };
  const [job, another] = number.length > 0 ? await listVisible(context, jobs, { where }) : [];
  return another ? undefined : job;
}

async function jobByAddress(context: MemberContext, { text, fields }: Reading) {
  const { store, business, now } = context;
  const current = await store.query<{ id: string; address: string }>(
    `SELECT jobs.id, address FROM jobs JOIN sites ON sites.id = site_id
     WHERE jobs.business_id = $businessId AND status <> 'cancelled'
       AND (completed_at IS NULL OR completed_at > $since)`,
    { since: shift(now, -LATE_INVOICE_DAYS, 'day') },
  );
  const isNamed = addressFinder(text);
  // Every invoice carries the business's own address.
  const isOwn = addressFinder(business.address ?? '');
  const id = current
    .filter(({ address }) => isNamed(address) && !isOwn(address))
    .map(job => job.id);
  const named = id.length > 0 ? await listVisible(context, jobs, { where: { id } }) : [];

  const date = fields.date ?? todayOf(context);
  const daysAway = ({ start, createdAt }: JobRow) =>
    Math.abs(daysBetween(date, dateIn(start ?? createdAt, business.timeZone)));
  const isOneSite = new Set(named.map(job => job.siteId)).size === 1;
  return isOneSite ? sortBy(named, daysAway)[0] : undefined;
}

/** The job that a document names, among those that its capturer may see. */
export async function suggestJob(
  context: BusinessContext,
  draft: DraftRow,
  reading: Reading,
): Promise<{ jobId: string | null; jobReason: Draft['jobReason'] }> {
  if (draft.jobReason === 'captured_for' || draft.docType === 'work_order') {
    return { jobId: draft.fields.jobId, jobReason: draft.jobReason };
  }
  const asCapturer = { ...context, member: await context.store.get(members, draft.createdBy) };
  const { orderReference } = reading.fields;
  const numbered =
    (await jobByNumber(asCapturer, jobNumbersIn(orderReference ?? '', { needsDash: false }))) ??
    (await jobByNumber(asCapturer, jobNumbersIn(reading.text)));
  if (numbered) {
    return { jobId: numbered.id, jobReason: 'job_number' };
  }
  const atSite = await jobByAddress(asCapturer, reading);
  return { jobId: atSite?.id ?? null, jobReason: atSite ? 'site_address' : null };
}
