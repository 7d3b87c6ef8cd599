import { dateIn, notFound, type Instant } from '@vanclerk/core';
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

export async function openBusiness(
  services: Services,
  businessId: string,
  { database = services.database, lock }: { database?: Store; lock?: Search<never>['lock'] } = {},
): Promise<BusinessContext> {
  const [business] = await database.findAll(businesses, { where: { id: businessId }, lock });
  if (!business) {
    throw notFound();
  }
  const now = services.clock();
  return { services, business, now, store: new BusinessStore(database, businessId, now) };
}

/** For a request that only reads. */
export async function readAs(
  services: Services,
  member: MemberRow,
  database?: Store,
): Promise<MemberContext> {
  return { ...(await openBusiness(services, member.businessId, { database })), member };
}

export const todayOf = ({ now, business }: BusinessContext) => dateIn(now, business.timeZone);
