import {
  clientPatchSchema,
  newClientSchema,
  newSiteSchema,
  sitePatchSchema,
  siteSchema,
} from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes, type Details } from '../../records/routes';
import { listVisible, present } from '../../records/visibility';
import { createClient, createSite, updateClient, updateSite } from './actions';
import { deleteClient, deleteSite } from './deletion';
import { clients, sites, type ClientRow } from './model';

const theirSites: Details<ClientRow> = {
  schema: z.object({ sites: z.array(siteSchema) }),
  async load(context, rows) {
    const found = await listVisible(context, sites, {
      where: { clientId: rows.map(({ id }) => id) },
      order: ['createdAt', 'address'],
    });
    const shown = present(context, sites, found);
    return rows.map(({ id }) => ({ sites: shown.filter(site => site.clientId === id) }));
  },
};

export const clientFeature: Feature = {
  async memberRoutes(app) {
    const clientRoutes = recordRoutes(app, clients, theirSites);
    clientRoutes.read();
    clientRoutes.create('clients.write', newClientSchema, createClient);
    clientRoutes.update('clients.write', clientPatchSchema, updateClient);
    clientRoutes.remove('clients.write', deleteClient);

    const siteRoutes = recordRoutes(app, sites);
    siteRoutes.read(filterBy(siteSchema, 'clientId'));
    siteRoutes.create('clients.write', newSiteSchema, createSite);
    siteRoutes.update('clients.write', sitePatchSchema, updateSite);
    siteRoutes.remove('clients.write', deleteSite);
  },
};
