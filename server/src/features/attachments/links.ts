import { attachmentLinksSchema, field, notFound, PDF, type AttachmentLinks } from '@vanclerk/core';
import * as z from 'zod';
import type { Routes } from '../../records/feature';
import type { Details } from '../../records/routes';
import type { Services } from '../../services';
import { requireSignedLink, signedLink } from '../../services/signing';
import { attachments, type AttachmentRow } from './model';
import { readFile, readRendition } from './storage';

const params = z.object({
  id: field.id,
  form: z.enum(['original', 'page', 'thumbnail']),
  number: z.coerce.number().int().min(1),
});

function linksOf(services: Services, { id, mime, pages }: AttachmentRow): AttachmentLinks {
  const link = (form: z.output<typeof params>['form'], number: number) =>
    signedLink(services, `/files/${id}/${form}/${number}`);
  return {
    url: link('original', 1),
    thumbnailUrl: pages.length > 0 ? link('thumbnail', 1) : null,
    pageUrls: pages.map((_size, index) => link(mime === PDF ? 'page' : 'original', index + 1)),
  };
}

export const attachmentLinks: Details<AttachmentRow> = {
  schema: attachmentLinksSchema,
  load: ({ services }, rows) => rows.map(row => linksOf(services, row)),
};

export const fileRoutes: Routes = async app => {
  const { services } = app;
  app.get(
    '/files/:id/:form/:number',
    { onRequest: requireSignedLink, schema: { tags: ['attachments'], security: [], params } },
    async (request, reply) => {
      const { id, form, number } = request.params;
      const attachment = await services.database.findOne(attachments, { id });
      if (!attachment) {
        throw notFound();
      }
      const { mime, bytes } =
        form === 'original'
          ? await readFile(services, attachment, number)
          : { mime: 'image/jpeg', bytes: await readRendition(services, attachment, number, form) };
      return reply.type(mime).send(bytes);
    },
  );
};
