import { randomUUID } from 'node:crypto';
import { respond, type World } from '@vanclerk/assistant/chat';
import { answeredBy, pick, shift, type Business, type NewChatMessage } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getReferenced, present } from '../../records/visibility';
import { businesses } from '../businesses/model';
import { jobs } from '../jobs/model';
import { basisOf } from './basis';
import { listExchanges } from './history';
import { lookUpAs } from './lookUp';
import { exchanges, type ExchangeRow } from './model';

/** After a longer pause, taking "it" for the last record discussed would be a guess. */
const MEMORY_MINUTES = 30;

/** The exchange that this message carries on from, unless it opens a new subject. */
async function findPrevious(context: MemberContext, { choice, jobId }: NewChatMessage) {
  const [last] = (await listExchanges(context, {}, 1)).rows;
  if (!last || choice !== undefined) {
    return last;
  }
  const isRecent = shift(last.createdAt, MEMORY_MINUTES, 'minute') > context.now;
  return isRecent && (!jobId || jobId === last.jobId) ? last : undefined;
}

/** Only reads. */
export async function interpret(context: MemberContext, world: World, message: NewChatMessage) {
  if (message.jobId) {
    await getReferenced(context, jobs, message.jobId, 'jobId');
  }
  const previous = await findPrevious(context, message);
  const reply = await respond({
    ...message,
    member: pick(context.member, ['id', 'role', 'language']),
    business: present(context, businesses, [context.business])[0] as Business,
    now: context.now,
    world,
    memory: previous?.memory,
    lookUp: lookUpAs(context),
    newId: randomUUID,
  });
  return {
    message,
    previous,
    reply: { ...reply, basis: await basisOf(context, reply.proposedActions) },
  };
}

/** A chat is in no feed, so this doesn't wait for the business's lock. */
export async function keepExchange(
  { store, member }: MemberContext,
  { message, previous, reply }: Awaited<ReturnType<typeof interpret>>,
  idempotencyKey: string | null,
): Promise<ExchangeRow> {
  if (previous && message.choice) {
    await store.updateWhere(exchanges, { id: previous.id }, answeredBy(message.choice));
  }
  return store.create(exchanges, {
    ...reply,
    memberId: member.id,
    memberRole: member.role,
    idempotencyKey,
    askedId: randomUUID(),
    asked: message.text,
    jobId: message.jobId ?? null,
    closedAs: null,
    chosen: null,
  });
}
