import { assertCan, COLLECTIONS, field, pathOf, PDF } from '@vanclerk/core';
import * as z from 'zod';
import { contextOf, type BusinessContext, type MemberContext } from '../../records/context';
import type { Feature } from '../../records/feature';
import type { Owned, Resource } from '../../records/resource';
import { idParamsSchema } from '../../records/routes';
import { getVisible } from '../../records/visibility';
import { requireSignedLink, signedLink } from '../../services/signing';
import { readAsLinkedMember } from '../exports/linkedMember';
import { invoices } from '../invoices/model';
import { quotes } from '../quotes/model';
import { invoicePaper } from './invoicePaper';
import { pdfNameOf, type Paper } from './paper';
import { quotePaper } from './quotePaper';
import { renderPdf } from './render';

const printable = <Row extends Owned>(
  resource: Resource<Row>,
  paperOf: (context: BusinessContext, row: Row) => Promise<Paper>,
) => ({
  collection: resource.collection,
  path: pathOf(resource.collection),
  readPaper: async (context: MemberContext, id: string) =>
    paperOf(context, await getVisible(context, resource, id)),
});

const PRINTABLES = [printable(quotes, quotePaper), printable(invoices, invoicePaper)];

export const pdfFeature: Feature = {
  async memberRoutes(app) {
    const { services } = app;
    for (const { collection, path, readPaper } of PRINTABLES) {
      const schema = {
        tags: [collection],
        description: 'A short-lived link to the PDF, and a name for the file.',
        params: idParamsSchema,
        response: { 200: z.object({ url: z.string(), name: z.string() }) },
      };
      app.get(`${path}/:id/pdf`, { schema }, async request => {
        const {
          member,
          params: { id },
        } = request;
        assertCan(member.role, COLLECTIONS[collection].read);
        const paper = await readPaper(contextOf(request), id);
        const url = signedLink(services, `/pdfs${path}/${id}`, { memberId: member.id });
        return { url, name: pdfNameOf(paper) };
      });
    }
  },

  async openRoutes(app) {
    const { services } = app;
    const querystring = z.object({ memberId: field.id });
    for (const { collection, path, readPaper } of PRINTABLES) {
      const schema = { tags: [collection], security: [], params: idParamsSchema, querystring };
      app.get(
        `/pdfs${path}/:id`,
        { onRequest: requireSignedLink, schema },
        async ({ params, query }, reply) => {
          const context = await readAsLinkedMember(services, query.memberId);
          const paper = await readPaper(context, params.id);
          const pdf = await renderPdf(context, paper);
          const name = encodeURIComponent(pdfNameOf(paper));
          return reply
            .type(PDF)
            .header('Content-Disposition', `inline; filename*=UTF-8''${name}`)
            .send(pdf);
        },
      );
    }
  },
};
