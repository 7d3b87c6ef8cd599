import { Refusal } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import { findSession, type Session } from '../features/accounts/sessions';
import { members, type MemberRow } from '../features/members/model';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
    member: MemberRow;
  }
}

export async function requireSession(request: FastifyRequest): Promise<void> {
  const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
  request.session = await findSession(request.server.services, token);
}

/** Membership and role are read on every request, so that a change takes hold at once. */
export async function requireMember(request: FastifyRequest): Promise<void> {
  const named = request.headers['x-business-id']?.toString().toLowerCase();
  const memberships = await request.server.services.database.findAll(members, {
    where: { userId: request.session.userId, active: true },
  });
  const [member, another] = memberships.filter(({ businessId }) => !named || businessId === named);
  if (!member) {
    throw new Refusal('not_a_member', 'errors.notAMember');
  }
  if (another) {
    throw new Refusal('bad_request', 'errors.chooseBusiness');
  }
  request.member = member;
}
