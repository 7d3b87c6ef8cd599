import type { Client } from '@vanclerk/core';
import { useCallback } from 'react';
import { useCollection } from '../../../services/workspace';

/** What a search finds a client by, in the list and in the picker. */
export function useClientSearchWords() {
  const sites = useCollection('sites');
  return useCallback(
    ({ id, name, email, phone }: Client) => [
      name,
      email,
      phone,
      // A number is found however it was spaced.
      phone?.replace(/\D/g, ''),
      ...sites.where('clientId', id).flatMap(site => [site.address, site.contactName]),
    ],
    [sites],
  );
}
