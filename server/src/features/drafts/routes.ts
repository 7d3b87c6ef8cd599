import { draftEvidenceSchema, draftPatchSchema, newDraftSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { createDraft, updateDraft } from './actions';
import { drafts } from './model';
import { failLostReadings, readDraft } from './reading';

export const draftFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, drafts, {
      schema: draftEvidenceSchema,
      load: (_context, rows) => rows.map(({ evidence }) => ({ evidence })),
    });
    routes.read();
    routes.create('drafts.manage', newDraftSchema, createDraft);
    routes.update('drafts.manage', draftPatchSchema, updateDraft);
    routes.remove('drafts.manage', (context, draft) =>
      updateDraft(context, draft, { status: 'discarded' }),
    );
  },

  tasks: [readDraft, failLostReadings],
};
