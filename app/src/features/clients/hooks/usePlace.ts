import type { InlineSite, NewClient, Place } from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import { useCollection, useMember } from '../../../services/workspace';
import { clientCreated, siteCreated } from '../effects';

/** What `PlaceFields` edits. A new client or site has its id from the start. */
export interface PlaceValues {
  clientId: string | null;
  client: NewClient | null;
  siteId: string | null;
  site: InlineSite | null;
}

type Nullable<Name extends string> = Partial<Record<Name, string | null>>;
type PlaceInput = Omit<Place, 'siteId'> & Nullable<'siteId'>;

export const newSiteValues = (address = '') => ({ siteId: newId(), site: { address } });

/** The client and site of a request, quote or job: in its form, and in its offline preview. */
export function usePlace() {
  const sites = useCollection('sites');
  const { id: createdBy } = useMember();

  return {
    /** A client's only site is chosen, and one who has none gets a new one. */
    initial({ clientId = null, siteId = null }: Nullable<'clientId' | 'siteId'> = {}): PlaceValues {
      const [first, second] = sites.where('clientId', clientId ?? undefined);
      if (clientId && !first) {
        return { clientId, client: null, ...newSiteValues() };
      }
      const only = first && !second ? first.id : null;
      return { clientId, client: null, siteId: siteId ?? only, site: null };
    },

    initialNew: ({ name, address }: Nullable<'name' | 'address'> = {}): PlaceValues => ({
      clientId: newId(),
      client: { name: name ?? '', phone: '', email: '' },
      ...newSiteValues(address ?? ''),
    }),

    /** A form's checked input as the request's `body`, the record's `values`, and the other effects. */
    preview<Input extends PlaceInput>({ client, site, ...input }: Input) {
      const { clientId = '', siteId } = input;
      const also = [
        ...(client ? [clientCreated({ ...client, id: clientId, createdBy })] : []),
        ...(site && siteId ? [siteCreated({ ...site, id: siteId, clientId, createdBy })] : []),
      ];
      return {
        body: { ...input, ...(client && { client }), ...(site && { site }) },
        values: { ...input, clientId, siteId: siteId as Exclude<Input['siteId'], undefined> },
        also,
      };
    },
  };
}
