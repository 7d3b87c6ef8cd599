import { randomUUID } from 'node:crypto';
import { Refusal } from '@vanclerk/core';
import { todayOf, type BusinessContext } from '../../records/context';
import type { Services } from '../../services';
import type { Mail } from '../../services/mailer';
import { enqueue, type Task } from '../../services/tasks';

const MAILS_PER_DAY = 500;

type QueuedMail = Mail & { id: string };

/** A task can run twice. Both copies then have one Message-ID, by which a mailbox can drop the second. */
export function sendQueuedMail({ mailer, settings }: Services, { id, ...mail }: QueuedMail) {
  const identified = { ...mail, messageId: `<${id}@${new URL(settings.publicUrl).hostname}>` };
  return mailer.send(identified);
}

export const sendMail: Task<QueuedMail> = { name: 'send_mail', run: sendQueuedMail };

/** Counts one mail against the business's day, and refuses the write once the day is used up. */
export async function spendMailAllowance(context: BusinessContext): Promise<void> {
  const [spent] = await context.store.query<{ count: number }>(
    `INSERT INTO mail_counts AS counts VALUES ($businessId, $day, 1)
     ON CONFLICT (business_id) DO UPDATE
     SET count = CASE WHEN counts.day = excluded.day THEN counts.count + 1 ELSE 1 END, day = excluded.day
     RETURNING count`,
    { day: todayOf(context) },
  );
  if (spent && spent.count > MAILS_PER_DAY) {
    // Not a 429, which a device would retry all day with the rest of its queue waiting behind.
    throw new Refusal('invalid', { key: 'errors.mailCap', values: { max: MAILS_PER_DAY } });
  }
}

export async function queueMail(context: BusinessContext, mail: Mail): Promise<void> {
  await spendMailAllowance(context);
  await enqueue(context.store, sendMail, { ...mail, id: randomUUID() });
}
