import { Refusal } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import { findMemberships, findSession, type Session } from '../features/accounts/sessions';
import type { BusinessRow } from '../features/businesses/model';
import type { MemberRow } from '../features/members/model';

declare module 'fastify' {
  interface FastifyRequest {
    session: Session;
    member: MemberRow;
    business: BusinessRow;
  }
}

const tokenOf = ({ headers }: FastifyRequest) =>
  /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';

export async function requireSession(request: FastifyRequest): Promise<void> {
  request.session = await findSession(request.server.services, tokenOf(request));
}

/** Membership and role are read on every request, so that a change takes hold at once. */
export async function requireMember(request: FastifyRequest): Promise<void> {
  const named = request.headers['x-business-id']?.toString().toLowerCase();
  const memberships = await findMemberships(request.server.services, tokenOf(request));
  const [chosen, another] = memberships.filter(({ business }) => !named || business.id === named);
  if (!chosen) {
    throw new Refusal('not_a_member', 'errors.notAMember');
  }
  if (another) {
    throw new Refusal('bad_request', 'errors.chooseBusiness');
  }
  request.member = chosen.member;
  request.business = chosen.business;
}
