import { assertCan, field, Refusal, validate, type Permission } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import { Transaction } from 'sequelize';
import * as z from 'zod';
import type { Store } from '../database/store';
import type { Identified } from '../database/table';
import { refreshDuplicates } from '../features/drafts/duplicates';
import { members } from '../features/members/model';
import type { Services } from '../services';
import { logWrite, writes, type WriteOrigin } from './changeLog';
import { openBusiness, type BusinessContext, type MemberContext } from './context';

const headersSchema = z.object({ 'idempotency-key': field.name.optional() });

export const idempotencyKeyOf = (request: FastifyRequest) =>
  validate(headersSchema, request.headers)['idempotency-key'] ?? null;

/**
 * Holding the business's row puts its writes in order, which makes numbering, balances and the
 * feed right by construction. Nothing slow may happen while it is held.
 */
export const lockBusiness = (services: Services, businessId: string, database: Store) =>
  openBusiness(services, businessId, { database, lock: Transaction.LOCK.NO_KEY_UPDATE });

/** What follows from any write, in its transaction. */
async function close(context: BusinessContext, origin?: WriteOrigin) {
  await refreshDuplicates(context);
  await logWrite(context, origin);
}

/** A write that no member asked for, such as a task's result. */
export function writeAsServer<Result>(
  services: Services,
  businessId: string,
  act: (context: BusinessContext) => Promise<Result>,
): Promise<Result> {
  return services.database.inTransaction(async database => {
    const context = await lockBusiness(services, businessId, database);
    const result = await act(context);
    await close(context);
    return result;
  });
}

/**
 * The path of every member's write, once the request is authenticated and validated.
 * Returns the id of the record that it wrote, now or when the same key first came.
 */
export function writeAsMember(
  request: FastifyRequest,
  permission: Permission,
  act: (context: MemberContext) => Promise<Identified>,
): Promise<string> {
  const { services } = request.server;
  const idempotencyKey = idempotencyKeyOf(request);
  const route = `${request.method} ${request.url}`;

  return services.database.inTransaction(async database => {
    const context = await lockBusiness(services, request.member.businessId, database);
    const origin = { memberId: request.member.id, idempotencyKey };
    // The role may have changed while this write waited for its turn.
    const [[member], [earlier]] = await context.store.findTogether(
      [
        { table: members, where: 'id = :memberId AND active' },
        { table: writes, where: 'member_id = :memberId AND idempotency_key = :idempotencyKey' },
      ],
      origin,
    );
    if (!member) {
      throw new Refusal('not_a_member', 'errors.notAMember');
    }
    if (earlier?.recordId) {
      if (earlier.route !== route) {
        throw new Refusal('invalid', 'errors.keyReused');
      }
      return earlier.recordId;
    }

    assertCan(member.role, permission);
    const { id } = await act({ ...context, member });
    await close(context, { ...origin, route, recordId: id });
    return id;
  });
}
