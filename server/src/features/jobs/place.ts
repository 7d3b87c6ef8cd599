import { invalid } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { clients, sites } from '../clients/model';

export async function resolvePlace(
  context: MemberContext,
  { clientId, siteId }: { clientId?: string; siteId?: string },
) {
  if (!clientId || !siteId) {
    throw invalid(clientId ? 'siteId' : 'clientId', 'validation.required');
  }
  await getReferenced(context, clients, clientId, 'clientId');
  if ((await getReferenced(context, sites, siteId, 'siteId')).clientId !== clientId) {
    throw invalid('siteId', 'validation.unknownRecord');
  }
  return { clientId, siteId };
}
