import {
  CLIENT_DEFAULTS,
  SITE_DEFAULTS,
  siteChanges,
  type ClientPatch,
  type InlineSite,
  type NewClient,
  type NewSite,
  type SitePatch,
} from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { clients, sites, type ClientRow, type SiteRow } from './model';

export const newSiteRow = ({ member }: MemberContext, clientId: string, site: InlineSite) => ({
  ...SITE_DEFAULTS,
  ...site,
  clientId,
  createdBy: member.id,
});

export async function createClient(
  context: MemberContext,
  { sites: brought = [], ...input }: NewClient,
) {
  const { store, member } = context;
  const client = await store.create(clients, {
    ...CLIENT_DEFAULTS,
    ...input,
    createdBy: member.id,
  });
  await store.createMany(
    sites,
    brought.map(site => newSiteRow(context, client.id, site)),
  );
  return client;
}

export const updateClient = (
  { store, now }: MemberContext,
  { id }: ClientRow,
  patch: ClientPatch,
) => store.update(clients, id, { ...patch, editedAt: now });

export async function createSite(context: MemberContext, { clientId, ...site }: NewSite) {
  await getReferenced(context, clients, clientId, 'clientId');
  return context.store.create(sites, newSiteRow(context, clientId, site));
}

export const updateSite = ({ store, now }: MemberContext, site: SiteRow, patch: SitePatch) =>
  store.update(sites, site.id, { ...siteChanges(site, patch), editedAt: now });
