import { newRequestSchema, requestPatchSchema, requestSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { createRequest, deleteRequest, updateRequest } from './actions';
import { requests } from './model';

const filterSchema = z.object(requestSchema.shape).pick({ clientId: true, status: true }).partial();

export const requestFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, requests);
    routes.read({ query: filterSchema, where: query => filterSchema.parse(query) });
    routes.create('requests.add', newRequestSchema, createRequest);
    routes.update('requests.write', requestPatchSchema, updateRequest);
    routes.remove('requests.write', deleteRequest);
  },
};
