import { sortBy } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';

/** A client's sites, in the order that they were added. */
export function useSitesOf(clientId: string | null) {
  const sites = useCollection('sites').where('clientId', clientId ?? undefined);
  return useMemo(() => sortBy(sites, site => site.createdAt + site.address), [sites]);
}
