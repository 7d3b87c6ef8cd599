import { checkClientDeletion, checkSiteDeletion } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { invoices } from '../invoices/model';
import { jobs } from '../jobs/model';
import { deleteJob } from '../jobs/remove';
import { quotes } from '../quotes/model';
import { deleteRequest } from '../requests/actions';
import { requests } from '../requests/model';
import { clients, sites, type ClientRow, type SiteRow } from './model';

/** Takes the client's sites and all their work with it. */
export async function deleteClient(context: MemberContext, { id: clientId }: ClientRow) {
  const { store, member } = context;
  const where = { clientId };
  checkClientDeletion(member.role, { hasInvoices: (await store.count(invoices, where)) > 0 });
  for (const job of await store.findAll(jobs, { where })) {
    await deleteJob(context, job);
  }
  await store.removeWhere(quotes, where);
  for (const request of await store.findAll(requests, { where })) {
    await deleteRequest(context, request);
  }
  await store.removeWhere(sites, where);
  await store.remove(clients, clientId);
}

export async function deleteSite({ store }: MemberContext, { id: siteId }: SiteRow) {
  const uses =
    (await store.count(requests, { siteId })) +
    (await store.count(quotes, { siteId })) +
    (await store.count(jobs, { siteId }));
  checkSiteDeletion({ hasWork: uses > 0 });
  await store.remove(sites, siteId);
}
