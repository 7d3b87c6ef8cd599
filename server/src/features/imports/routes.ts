import multipart from '@fastify/multipart';
import {
  assertCan,
  IMPORT_PERMISSIONS,
  importPatchSchema,
  importPreviewSchema,
  importSchema,
} from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import { readAs } from '../../records/context';
import type { Feature } from '../../records/feature';
import { idParamsSchema as params } from '../../records/routes';
import { writeAsMember } from '../../records/write';
import { receiveFile, UPLOAD_LIMITS } from '../attachments/upload';
import { changeImport, confirmImport, createImport, getOwnImport } from './actions';
import { sheetKey } from './model';
import { previewOf } from './preview';
import { loadSheet, sheetOf } from './rows';
import { readSheet } from './sheet';
import { forgetImport, runImport } from './tasks';

const tags = ['imports'];

export const importFeature: Feature = {
  async memberRoutes(app) {
    const { services } = app;
    await app.register(multipart, { limits: UPLOAD_LIMITS });

    async function open(request: FastifyRequest, id: string) {
      const context = await readAs(services, request.member);
      return [context, await getOwnImport(context, id)] as const;
    }

    const uploading = {
      tags,
      consumes: ['multipart/form-data'],
      description: 'A CSV `file`. Nothing is imported until it is confirmed.',
      querystring: importSchema.pick({ kind: true }),
      response: { 201: importPreviewSchema },
    };
    app.post('/imports', { schema: uploading }, async (request, reply) => {
      const { kind } = request.query;
      assertCan(request.member.role, IMPORT_PERMISSIONS[kind]);
      const { rows, ...layout } = await readSheet(kind, await receiveFile(request));
      const id = await writeAsMember(request, IMPORT_PERMISSIONS[kind], context =>
        createImport(context, { kind, ...layout }),
      );
      const key = sheetKey({ businessId: request.member.businessId, id });
      await services.files.write(key, Buffer.from(JSON.stringify(rows)));
      const [context, upload] = await open(request, id);
      return reply.code(201).send(await previewOf(context, upload, sheetOf(upload, rows)));
    });

    const one = { tags, params, response: { 200: importSchema } };
    app.get('/imports/:id', { schema: one }, async request => {
      const [, { businessId, ...upload }] = await open(request, request.params.id);
      return upload;
    });

    const changing = { ...one, body: importPatchSchema, response: { 200: importPreviewSchema } };
    app.patch('/imports/:id', { schema: changing }, async request => {
      const [, { id, kind }] = await open(request, request.params.id);
      await writeAsMember(request, IMPORT_PERMISSIONS[kind], context =>
        changeImport(context, id, request.body),
      );
      const [context, upload] = await open(request, id);
      return previewOf(context, upload, await loadSheet(context, upload));
    });

    app.post('/imports/:id/confirm', { schema: one }, async request => {
      const [, { id, kind }] = await open(request, request.params.id);
      await writeAsMember(request, IMPORT_PERMISSIONS[kind], context => confirmImport(context, id));
      const [, { businessId, ...upload }] = await open(request, id);
      return upload;
    });
  },

  tasks: [runImport, forgetImport],
};
