import { awaitsPayment, can, isOpenJob, sortBy, translator } from '@vanclerk/core';
import type { ChatTurn } from './turn';

const MOST_EXAMPLES = 5;

interface Situation extends Pick<ChatTurn, 'member' | 'now' | 'jobId'> {
  world: Pick<ChatTurn['world'], 'jobs' | 'clients' | 'invoices' | 'parts'>;
}

/** Things to write that fit the member's role, and name their own records. */
export function examplesFor({ member, world, jobId, now }: Situation): string[] {
  const t = translator(member.language);
  const nameOf = (record: { clientId: string } | undefined) =>
    world.clients.get(record?.clientId)?.name;
  const open = world.jobs.all().filter(job => isOpenJob(job) && job.end && job.end > now);
  const name = nameOf(sortBy(open, job => job.start ?? '')[0]);
  const debtor = nameOf(world.invoices.all().find(awaitsPayment));
  const part = world.parts.all().find(({ stockQty }) => stockQty !== null)?.name;
  const isOffice = can(member.role, 'jobs.write');
  const examples = world.jobs.get(jobId)
    ? [
        t('replies.examples.labourHere'),
        t('replies.examples.noteHere'),
        t(isOffice ? 'replies.examples.moveHere' : 'replies.examples.doneHere'),
        t('replies.examples.usedHere'),
      ]
    : [
        t('replies.examples.tomorrow'),
        name && t('replies.examples.labour', { name }),
        name && t(isOffice ? 'replies.examples.move' : 'replies.examples.note', { name }),
        can(member.role, 'invoices.manage') && t('replies.examples.owed'),
        debtor && t('replies.examples.paid', { name: debtor }),
        part && t('replies.examples.stock', { name: part }),
        t('replies.examples.fuel'),
        isOffice && t('replies.examples.client'),
      ];
  return examples.flatMap(example => example || []).slice(0, MOST_EXAMPLES);
}
