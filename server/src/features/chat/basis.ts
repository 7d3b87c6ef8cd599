import { createHash } from 'node:crypto';
import type { ChatAction } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import type { Owned } from '../../records/resource';
import { jobLines } from '../jobs/model';
import { payments } from '../payments/model';
import { listExchanges } from './history';
import { exchanges, type ExchangeRow } from './model';

/** The rows behind the figures on an addition's card. An update carries its own, as `shown`. */
async function rowsBehind({ store }: MemberContext, actions: ChatAction[]) {
  const rows: Owned[] = [];
  for (const { entity, patch } of actions.filter(action => action.type === 'create')) {
    if (entity === 'jobLines' || entity === 'invoices') {
      const where = { jobId: String(patch.jobId) };
      rows.push(...(await store.findAll(jobLines, { where, order: ['id'] })));
    } else if (entity === 'payments') {
      const where = { invoiceId: String(patch.invoiceId) };
      rows.push(...(await store.findAll(payments, { where, order: ['id'] })));
    }
  }
  return rows;
}

const digestOf = (rows: Owned[]) => createHash('sha256').update(JSON.stringify(rows)).digest('hex');

export const basisOf = async (context: MemberContext, actions: ChatAction[]) =>
  digestOf(await rowsBehind(context, actions));

/**
 * Closes a card whose job has other lines by now, or whose invoice other payments: someone may have
 * entered the very same. What the member's own cards added doesn't count, so that they can write
 * several messages and then apply them all.
 */
export async function closeIfOutdated(context: MemberContext, exchange: ExchangeRow) {
  const cards = [exchange, ...(await listExchanges(context, {})).rows];
  const ownIds = new Set(cards.flatMap(card => card.proposedActions.map(({ patch }) => patch.id)));
  const rows = (await rowsBehind(context, exchange.proposedActions)).filter(
    ({ id, createdAt }) => createdAt < exchange.createdAt || !ownIds.has(id),
  );
  return exchange.closedAs || digestOf(rows) === exchange.basis
    ? exchange
    : context.store.update(exchanges, exchange.id, { closedAs: 'outdated' });
}
