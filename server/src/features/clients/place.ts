import { invalid, type Place } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getReferenced, listVisible } from '../../records/visibility';
import { createClient, newSiteRow } from './actions';
import { clients, sites } from './model';

/** A null `siteId` asks for no site. */
type GivenPlace = Omit<Place, 'siteId'> & { siteId?: string | null };

/** Where the work is so far, or where the record that it comes from is. */
interface KnownPlace {
  clientId: string;
  siteId: string | null;
}

async function resolveClientId(context: MemberContext, { client, clientId }: GivenPlace) {
  if (client) {
    return (await createClient(context, { id: clientId, ...client })).id;
  }
  if (!clientId) {
    throw invalid('clientId', 'validation.required');
  }
  return (await getReferenced(context, clients, clientId, 'clientId')).id;
}

async function resolveSiteId(context: MemberContext, clientId: string, given: GivenPlace) {
  const { site, siteId } = given;
  if (site) {
    const row = newSiteRow(context, clientId, { id: siteId ?? undefined, ...site });
    return (await context.store.create(sites, row)).id;
  }
  if (siteId === null) {
    return null;
  }
  const search = { where: { clientId, ...(siteId && { id: siteId }) }, limit: 2 };
  // A technician sees a new client's sites only once the request exists.
  const [found, another] = await (given.client
    ? context.store.findAll(sites, search)
    : listVisible(context, sites, search));
  if (siteId && !found) {
    throw invalid('siteId', 'clients.rules.notTheirSite');
  }
  return found && !another ? found.id : null;
}

/** As `withPlace`, for a record that can do without a site. */
export async function withClient<Input extends GivenPlace>(
  context: MemberContext,
  input: Input,
  known?: KnownPlace,
) {
  const { client, clientId: named, site, siteId: namedSite, ...rest } = input;
  const kept = !client && (!named || named === known?.clientId) ? known : undefined;
  const clientId = kept?.clientId ?? (await resolveClientId(context, input));
  const siteId = await resolveSiteId(context, clientId, {
    client,
    site,
    siteId: namedSite === undefined ? (kept?.siteId ?? undefined) : namedSite,
  });
  return { ...rest, clientId, siteId };
}

/** The input with the ids of its client and site, which are checked, or made if it brought them. */
export async function withPlace<Input extends GivenPlace>(
  context: MemberContext,
  input: Input,
  known?: KnownPlace,
) {
  const placed = await withClient(context, input, known);
  if (!placed.siteId) {
    throw invalid('siteId', 'clients.rules.whichSite');
  }
  return { ...placed, siteId: placed.siteId };
}
