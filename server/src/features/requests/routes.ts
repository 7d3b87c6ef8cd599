import { newRequestSchema, requestPatchSchema, requestSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { filterBy } from '../../records/filter';
import { recordRoutes } from '../../records/routes';
import { createRequest, deleteRequest, updateRequest } from './actions';
import { requests } from './model';

export const requestFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, requests);
    routes.read(filterBy(requestSchema, 'clientId', 'status'));
    routes.create('requests.add', newRequestSchema, createRequest);
    routes.update('requests.write', requestPatchSchema, updateRequest);
    routes.remove('requests.write', deleteRequest);
  },
};
