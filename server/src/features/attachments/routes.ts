import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { assertCan } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { writeAsMember } from '../../records/write';
import { createAttachment, deleteAttachments } from './actions';
import { attachmentLinks, fileRoutes } from './links';
import { attachments, type AttachmentRow } from './model';
import { removeFiles } from './storage';
import { receiveUpload, UPLOAD_LIMITS } from './upload';

/** A technician sees a colleague's job photo, and may not delete it. */
function deleteAttachment(context: MemberContext, { id, jobId, createdBy }: AttachmentRow) {
  if (jobId && createdBy !== context.member.id) {
    assertCan(context.member.role, 'jobs.write');
  }
  return deleteAttachments(context, { id });
}

export const attachmentFeature: Feature = {
  openRoutes: fileRoutes,

  async memberRoutes(app) {
    const { database, files } = app.services;
    await app.register(multipart, { limits: UPLOAD_LIMITS });
    const routes = recordRoutes(app, attachments, attachmentLinks);
    routes.read();
    routes.remove('attachments.manage', deleteAttachment);

    const schema = {
      tags: ['attachments'],
      consumes: ['multipart/form-data'],
      description:
        '`kind`, and optionally `id`, `mime`, `jobId` or `expenseId`; then a `file` for each page.',
      response: { 201: routes.record },
    };
    app.post('/attachments', { schema }, async (request, reply) => {
      const { businessId } = request.member;
      const storageKey = `${businessId}/${randomUUID()}`;
      let id: string;
      try {
        const upload = await receiveUpload(request, storageKey);
        id = await writeAsMember(request, 'attachments.manage', context =>
          createAttachment(context, upload),
        );
      } finally {
        // A refused or repeated upload leaves files that no record names.
        if (!(await database.count(attachments, { storageKey }))) {
          await files.remove(storageKey);
        }
      }
      return routes.answer(reply, id, 201);
    });
  },

  tasks: [removeFiles],
};
