import {
  mayChangeJobLine,
  Refusal,
  translator,
  addQuantities,
  valuesOfJobLine,
  type JobLinePatch,
  type NewJobLine,
} from '@vanclerk/core';
import type { BusinessContext, MemberContext } from '../../records/context';
import { changeStock, findNamedParts } from '../parts/actions';
import { parts } from '../parts/model';
import { getJobToAddTo } from './access';
import { jobLines, type JobLineRow } from './model';

/** A negative quantity puts stock back. */
export async function takeFromStock(context: BusinessContext, partId: string | null, qty: number) {
  const part = partId ? await context.store.findOne(parts, { id: partId }) : undefined;
  if (part) {
    await changeStock(context, part, -qty);
  }
}

export async function createJobLine(context: MemberContext, input: NewJobLine) {
  const { store, business, member } = context;
  const job = await getJobToAddTo(context, input.jobId);
  // A part that was deleted while the device was offline leaves its line, without a price.
  const [part] = await findNamedParts(context, [input.partId], () => 'partId');
  const values = valuesOfJobLine(input, {
    part,
    labour: {
      name: translator(business.locale)('jobs.labour'),
      rateMinor: business.labourRateMinor,
    },
    lineCount: await store.count(jobLines, { jobId: job.id }),
  });
  await takeFromStock(context, values.partId, values.qty);
  return store.create(jobLines, { ...values, id: input.id, createdBy: member.id });
}

function assertMayChange({ member }: MemberContext, line: JobLineRow): void {
  if (!mayChangeJobLine(member, line)) {
    throw new Refusal('forbidden', 'jobs.rules.othersLine');
  }
}

export async function updateJobLine(context: MemberContext, line: JobLineRow, patch: JobLinePatch) {
  assertMayChange(context, line);
  await takeFromStock(context, line.partId, addQuantities(patch.qty ?? line.qty, -line.qty));
  return context.store.update(jobLines, line.id, patch);
}

export async function deleteJobLine(context: MemberContext, line: JobLineRow) {
  assertMayChange(context, line);
  await takeFromStock(context, line.partId, -line.qty);
  await context.store.remove(jobLines, line.id);
}
