import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { Refusal } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { writeAsMember } from '../../records/write';
import { assertMayRemove, createAttachment, deleteAttachments } from './actions';
import { attachmentLinks, fileRoutes } from './links';
import { attachments, type AttachmentRow } from './model';
import { removeFiles } from './storage';
import { receiveUpload, UPLOAD_LIMITS } from './upload';

function deleteAttachment(context: MemberContext, attachment: AttachmentRow) {
  assertMayRemove(context, attachment);
  return deleteAttachments(context, { id: attachment.id });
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
      const discard = (error: unknown) =>
        files.remove(storageKey).then(() => Promise.reject(error));
      const upload = await receiveUpload(request, storageKey).catch(discard);
      // After any failure but a refusal the write may have committed, so housekeeping decides.
      const id = await writeAsMember(request, 'attachments.manage', context =>
        createAttachment(context, upload),
      ).catch(error => (error instanceof Refusal ? discard(error) : Promise.reject(error)));
      const isRepeat = (await database.count(attachments, { storageKey })) === 0;
      if (isRepeat) {
        await files.remove(storageKey);
      }
      return routes.answer(reply, id, 201);
    });
  },

  tasks: [removeFiles],
};
