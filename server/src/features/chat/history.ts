import {
  keyOfAction,
  LINKED_ENTITIES,
  notFound,
  pick,
  reachOf,
  type ChatMessage,
  type LinkedEntity,
} from '@vanclerk/core';
import { writes } from '../../records/changeLog';
import type { MemberContext } from '../../records/context';
import { findPage, type PageQuery } from '../../records/paging';
import { listVisible } from '../../records/visibility';
import { RESOURCES } from '../sync/resources';
import { exchanges, type ExchangeRow } from './model';

const PAGE_SIZE = 25;

const ID_IN_JSON = /(?<=")[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}(?=")/g;

const idsIn = ({ jobId, proposedActions, choices, links, memory }: ExchangeRow): string[] =>
  JSON.stringify([jobId, proposedActions, choices, links, memory]).match(ID_IN_JSON) ?? [];

/** Those of the ids that are, or were, of a record that the member can't see now. */
async function outOfSight(context: MemberContext, ids: string[]): Promise<Set<string>> {
  const named = await context.store.query<{ collection: LinkedEntity; ids: string[] }>(
    `SELECT collection, array_agg(record_id) AS ids FROM changes
     WHERE business_id = $businessId AND collection = ANY ($collections) AND record_id = ANY ($ids)
     GROUP BY collection`,
    { collections: LINKED_ENTITIES, ids },
  );
  const hidden = new Set(named.flatMap(group => group.ids));
  for (const group of named) {
    const search = { attributes: ['id'], where: { id: group.ids } };
    const visible = await listVisible(context, RESOURCES[group.collection], search);
    visible.forEach(({ id }) => hidden.delete(id));
  }
  return hidden;
}

/** Examples name a client without an id, so nothing tells whether that client is still in sight. */
const withoutExamples = (row: ExchangeRow): ExchangeRow =>
  row.memory.question || row.proposedActions.length > 0 ? row : { ...row, choices: [] };

async function stillVisible(context: MemberContext, rows: ExchangeRow[]) {
  const hidden = await outOfSight(context, rows.flatMap(idsIn));
  const visible = rows.filter(row => !idsIn(row).some(id => hidden.has(id)));
  const seesAllClients = reachOf(context.member.role, 'clients.read') === 'all';
  return seesAllClients ? visible : visible.map(withoutExamples);
}

const inPresentRole = ({ member }: MemberContext) => ({
  memberId: member.id,
  memberRole: member.role,
});

/** The member's own, newest first, less what they were told of records that are no longer theirs to see. */
export async function listExchanges(context: MemberContext, query: PageQuery, size = PAGE_SIZE) {
  const { rows, nextCursor } = await findPage<ExchangeRow>(
    search => context.store.findAll(exchanges, search),
    query,
    inPresentRole(context),
    size,
  );
  return { rows: await stillVisible(context, rows), nextCursor };
}

export async function getExchange(context: MemberContext, id: string): Promise<ExchangeRow> {
  const where = { ...inPresentRole(context), id };
  const [row] = await stillVisible(context, await context.store.findAll(exchanges, { where }));
  return row ?? Promise.reject(notFound());
}

async function appliedKeys({ store, member }: MemberContext, rows: ExchangeRow[]) {
  const keys = rows.flatMap(row => row.proposedActions.map((_, at) => keyOfAction(row.id, at)));
  const done = await store.findAll(writes, {
    where: { memberId: member.id, idempotencyKey: keys },
  });
  return new Set(done.map(write => write.idempotencyKey));
}

export const replyOf = (row: ExchangeRow, applied = new Set<unknown>()): ChatMessage => ({
  ...pick(row, ['id', 'memberId', 'text', 'closedAs', 'choices', 'chosen', 'links', 'createdAt']),
  role: 'assistant',
  proposedActions: row.proposedActions.map((action, at) => ({
    ...action,
    applied: applied.has(keyOfAction(row.id, at)),
  })),
});

const askedOf = ({ askedId, asked, memberId, createdAt }: ExchangeRow): ChatMessage => ({
  id: askedId,
  memberId,
  role: 'user',
  text: asked,
  proposedActions: [],
  closedAs: null,
  choices: [],
  chosen: null,
  links: [],
  createdAt,
});

export const presentReply = async (context: MemberContext, row: ExchangeRow) =>
  replyOf(row, await appliedKeys(context, [row]));

/** The reply to the message that was sent with that key, if one was. */
export async function findReplyTo(context: MemberContext, idempotencyKey: string | null) {
  const { store, member } = context;
  const sent =
    idempotencyKey && (await store.findOne(exchanges, { memberId: member.id, idempotencyKey }));
  return sent ? presentReply(context, await getExchange(context, sent.id)) : undefined;
}

export async function presentMessages(context: MemberContext, rows: ExchangeRow[]) {
  const applied = await appliedKeys(context, rows);
  return rows.flatMap(row => [replyOf(row, applied), askedOf(row)]);
}
