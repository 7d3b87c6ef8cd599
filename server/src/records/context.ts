import { dateIn, notFound, type Instant } from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import type { Search, Store } from '../database/store';
import { businesses, type BusinessRow } from '../features/businesses/model';
import type { MemberRow } from '../features/members/model';
import type { Services } from '../services';
import { BusinessStore } from './businessStore';

export interface BusinessContext {
  services: Services;
  store: BusinessStore;
  /** As it was when the work began. */
  business: BusinessRow;
  now: Instant;
}

export interface MemberContext extends BusinessContext {
  member: MemberRow;
}

function workingIn(services: Services, business: BusinessRow, database = services.database) {
  const now = services.clock();
  return { services, business, now, store: new BusinessStore(database, business.id, now) };
}

export async function openBusiness(
  services: Services,
  businessId: string,
  { database = services.database, lock }: { database?: Store; lock?: Search<never>['lock'] } = {},
): Promise<BusinessContext> {
  const [business] = await database.findAll(businesses, { where: { id: businessId }, lock });
  if (!business) {
    throw notFound();
  }
  return workingIn(services, business, database);
}

/** For reading, with the member and the business as the request found them. */
export const contextOf = ({ server, business, member }: FastifyRequest): MemberContext => ({
  ...workingIn(server.services, business),
  member,
});

/** For reading outside a member's own request, or in a snapshot. */
export async function readAs(
  services: Services,
  member: MemberRow,
  database?: Store,
): Promise<MemberContext> {
  return { ...(await openBusiness(services, member.businessId, { database })), member };
}

export const todayOf = ({ now, business }: BusinessContext) => dateIn(now, business.timeZone);
