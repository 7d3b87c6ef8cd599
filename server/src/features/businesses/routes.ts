import { businessPatchSchema, businessSchema, newBusinessSchema, type Whole } from '@vanclerk/core';
import { readAs } from '../../records/context';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { present } from '../../records/visibility';
import { userOf } from '../accounts/account';
import { updateBusiness } from './actions';
import { foundBusiness } from './founding';
import { businesses } from './model';

export const businessFeature: Feature = {
  async userRoutes(app) {
    const { services } = app;
    app.post(
      '/businesses',
      {
        schema: {
          tags: ['businesses'],
          body: newBusinessSchema,
          response: { 201: businessSchema },
        },
      },
      async (request, reply) => {
        const user = await userOf(services, request.session);
        const context = await readAs(services, await foundBusiness(services, user, request.body));
        const [business] = present(context, businesses, [context.business]);
        return reply.code(201).send(business as Whole<'businesses'>);
      },
    );
  },

  async memberRoutes(app) {
    const routes = recordRoutes(app, businesses);
    routes.read();
    routes.update('business.manage', businessPatchSchema, updateBusiness);
  },
};
