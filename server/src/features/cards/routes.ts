import { assertCan, cardKeySchema, cardSessionSchema, cardSetupSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { idParamsSchema } from '../../records/routes';
import { writeAsMember } from '../../records/write';
import { startCheckout } from './checkout';
import { returnPage } from './returnPage';
import { askGateway, storeKey } from './setup';
import { checkCheckout, checkUnfinishedCheckouts } from './watch';

const SETUP_PATH = '/card-setup';
const tags = ['cards'];
const noContent = { 204: z.undefined() };

export const cardFeature: Feature = {
  openRoutes: returnPage,

  async memberRoutes(app) {
    const { services } = app;

    app.post(
      '/invoices/:id/card-session',
      { schema: { tags, params: idParamsSchema, response: { 200: cardSessionSchema } } },
      async request => {
        const { url } = await startCheckout(request, request.params.id);
        return { url };
      },
    );

    app.get(SETUP_PATH, { schema: { tags, response: { 200: cardSetupSchema } } }, async request => {
      assertCan(request.member.role, 'business.manage');
      return { hasGateway: services.cardGateway !== null, hasKey: request.business.takesCards };
    });

    app.put(
      SETUP_PATH,
      { schema: { tags, body: cardKeySchema, response: noContent } },
      async (request, reply) => {
        const { key } = request.body;
        assertCan(request.member.role, 'business.manage');
        await askGateway(services, gateway => gateway.checkKey(key));
        await writeAsMember(request, 'business.manage', context => storeKey(context, key));
        return reply.code(204).send();
      },
    );

    app.delete(SETUP_PATH, { schema: { tags, response: noContent } }, async (request, reply) => {
      await writeAsMember(request, 'business.manage', context => storeKey(context, null));
      return reply.code(204).send();
    });
  },

  tasks: [checkCheckout, checkUnfinishedCheckouts],
};
