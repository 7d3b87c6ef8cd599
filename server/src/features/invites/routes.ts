import { acceptInviteSchema, memberSchema, newInviteSchema } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { userOf } from '../accounts/account';
import { sendMail } from '../mail/outgoing';
import { acceptInvite, createInvite, resendInvite } from './actions';
import { invites } from './model';

export const inviteFeature: Feature = {
  async userRoutes(app) {
    const { services } = app;
    app.post(
      '/invites/accept',
      { schema: { tags: ['invites'], body: acceptInviteSchema, response: { 200: memberSchema } } },
      async request =>
        acceptInvite(services, await userOf(services, request.session), request.body),
    );
  },

  async memberRoutes(app) {
    const routes = recordRoutes(app, invites);
    routes.read();
    routes.create('team.manage', newInviteSchema, createInvite);
    routes.action('resend', 'team.manage', z.strictObject({}), resendInvite);
    routes.remove('team.manage', ({ store }, invite) => store.remove(invites, invite.id));
  },

  tasks: [sendMail],
};
