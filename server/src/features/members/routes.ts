import { memberPatchSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { removeMember, updateMember } from './actions';
import { members } from './model';

export const memberFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, members);
    routes.read();
    routes.update('team.profile', memberPatchSchema, updateMember);
    routes.remove('team.manage', removeMember);
  },
};
