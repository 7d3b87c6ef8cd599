import { randomUUID } from 'node:crypto';
import { pick, queuedMailing, Refusal, type Email, type Mailing } from '@vanclerk/core';
import * as z from 'zod';
import type { Where } from '../../database/store';
import { openBusiness, type BusinessContext, type MemberContext } from '../../records/context';
import { writeAsServer } from '../../records/write';
import { enqueue, type Task } from '../../services/tasks';
import { clients } from '../clients/model';
import { sendQueuedMail, spendMailAllowance } from '../mail/outgoing';
import { renderPdf } from '../pdf/render';
import { letterOf } from './letter';
import type { Sendable, SendableRow } from './sendable';

/** A quote can be edited while its email waits. Another client's or another price must not go out. */
const AS_SEEN = ['clientId', 'totalMinor'] as const;

interface Order extends Pick<SendableRow, 'id' | (typeof AS_SEEN)[number]> {
  mailingId: string;
  replyTo?: string;
}

/** SMTP's lasting no to a recipient, which another try wouldn't change. */
const rejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.number().min(500),
});

function stateAfter(error: unknown): Mailing['state'] {
  if (error instanceof Refusal) {
    return 'withheld';
  }
  return rejectionSchema.safeParse(error).success ? 'rejected' : 'failed';
}

/** The write that queues a quote's or an invoice's email, and the task that sends it. */
export function emailingOf<Row extends SendableRow>(kind: Sendable<Row>) {
  const { resource } = kind;

  async function send(context: BusinessContext, row: Row, mailing: Mailing, order: Order) {
    kind.check(row);
    if (AS_SEEN.some(name => row[name] !== order[name])) {
      throw new Refusal('conflict', 'errors.changedMeanwhile');
    }
    const paper = await kind.paperOf(context, { ...row, ...kind.whenSent(context, row) });
    const opening = paper.t(`delivery.mail.${kind.name}`, { number: paper.number });
    const letter = letterOf(paper, opening, mailing, await renderPdf(context, paper));
    await sendQueuedMail(context.services, { ...letter, id: mailing.id, replyTo: order.replyTo });
  }

  async function finish(
    context: BusinessContext,
    { id, mailingId }: Order,
    state: Mailing['state'],
  ) {
    const row = await context.store.findOne(resource, { id } as Where<Row>);
    if (row?.mailing?.id === mailingId) {
      const changes: Partial<Row> = state === 'sent' ? kind.whenSent(context, row) : {};
      const mailing = { ...row.mailing, state, at: context.now };
      await context.store.update(resource, id, { ...changes, mailing });
    }
  }

  const task: Task<Order> = {
    name: `email_${kind.name}`,
    // Few, because whoever sent it is waiting to hear, and can try again or share it instead.
    maxAttempts: 3,
    async run(services, order, { isLast }) {
      const row = await services.database.findOne(resource, { id: order.id } as Where<Row>);
      if (row?.mailing?.id !== order.mailingId || row.mailing.state !== 'queued') {
        return;
      }
      let state: Mailing['state'] = 'sent';
      try {
        await send(await openBusiness(services, row.businessId), row, row.mailing, order);
      } catch (error) {
        state = stateAfter(error);
        if (state === 'failed' && !isLast) {
          throw error;
        }
        services.log.warn({ id: row.id }, `An email wasn't sent: ${String(error)}`);
      }
      await writeAsServer(services, row.businessId, context => finish(context, order, state));
    },
  };

  async function queue(context: MemberContext, row: Row, email: Email) {
    const { store, business, member, now } = context;
    kind.check(row);
    const to = email.to ?? (await store.get(clients, row.clientId)).email ?? undefined;
    const mailing = queuedMailing(row.mailing, { ...email, to }, { id: randomUUID(), now });
    await spendMailAllowance(context);
    await kind.prepare?.(context, row);
    const replyTo = business.email ?? member.email ?? undefined;
    await enqueue(store, task, {
      ...pick(row, ['id', ...AS_SEEN]),
      mailingId: mailing.id,
      replyTo,
    });
    return store.update(resource, row.id, { mailing } as Partial<Row>);
  }

  return { task, queue };
}
