import {
  accountSchema,
  codeRequestSchema,
  refreshRequestSchema,
  signedInSchema,
  tokensSchema,
  verificationSchema,
} from '@vanclerk/core';
import * as z from 'zod';
import { languageFor } from '../../plugins/errors';
import type { Feature } from '../../records/feature';
import { accountOf, userOf } from './account';
import { redeemCode, sendCode } from './codes';
import { deleteAccount } from './deletion';
import { endSession, refreshSession, startSession } from './sessions';

const tags = ['accounts'];
const open = { tags, security: [] };
const nothing = { 204: z.undefined() };
/** By client address. The limits on each e-mail address are in the database. */
const config = { rateLimit: { max: 100, timeWindow: '1 minute' } };

export const accountFeature: Feature = {
  async openRoutes(app) {
    const { services } = app;

    app.post(
      '/auth/code',
      { config, schema: { ...open, body: codeRequestSchema, response: nothing } },
      async (request, reply) => {
        await sendCode(services, request.body.email, languageFor(request));
        return reply.code(204).send();
      },
    );

    app.post(
      '/auth/verify',
      { config, schema: { ...open, body: verificationSchema, response: { 200: signedInSchema } } },
      async request => {
        const user = await redeemCode(services, request.body);
        return { ...(await startSession(services, user.id)), ...(await accountOf(services, user)) };
      },
    );

    app.post(
      '/auth/refresh',
      { schema: { ...open, body: refreshRequestSchema, response: { 200: tokensSchema } } },
      request => refreshSession(services, request.body.refreshToken),
    );
  },

  async userRoutes(app) {
    const { services } = app;

    app.get('/account', { schema: { tags, response: { 200: accountSchema } } }, async request =>
      accountOf(services, await userOf(services, request.session)),
    );

    app.delete('/account', { schema: { tags, response: nothing } }, async (request, reply) => {
      await deleteAccount(services, await userOf(services, request.session));
      return reply.code(204).send();
    });

    app.post('/auth/sign-out', { schema: { tags, response: nothing } }, async (request, reply) => {
      await endSession(services, request.session);
      return reply.code(204).send();
    });
  },
};
