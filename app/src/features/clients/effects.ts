import { CLIENT_DEFAULTS, SITE_DEFAULTS, type InlineSite, type NewClient } from '@vanclerk/core';
import type { Effect } from '../../services/workspace';

type Made = { id: string; createdBy: string };

const createdAt = () => ({ createdAt: new Date().toISOString() });

/** The offline preview of a client that another record brings along. */
export const clientCreated = (client: NewClient & Made): Effect => ({
  collection: 'clients',
  id: client.id,
  kind: 'create',
  values: { ...CLIENT_DEFAULTS, ...createdAt(), ...client },
});

export const siteCreated = (site: InlineSite & Made & { clientId: string }): Effect => ({
  collection: 'sites',
  id: site.id,
  kind: 'create',
  values: { ...SITE_DEFAULTS, ...createdAt(), ...site },
});
