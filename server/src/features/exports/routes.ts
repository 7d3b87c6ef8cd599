import { can, checkDateRange, exportPeriodSchema, field, type ExportPeriod } from '@vanclerk/core';
import * as z from 'zod';
import type { Feature } from '../../records/feature';
import { requireSignedLink, signedLink } from '../../services/signing';
import { expensesPart } from './expenses';
import { invoicesPart } from './invoices';
import { readAsLinkedMember } from './linkedMember';
import { listFileRoutes, listLinkRoutes } from './lists';
import type { ExportContext, ExportPart } from './part';
import { paymentsPart } from './payments';
import { zipStream } from './zip';

const PARTS: ExportPart[] = [expensesPart, invoicesPart, paymentsPart];

const ZIP_PATH = '/exports/accountant.zip';
const tags = ['exports'];

const nameOf = ({ from, to }: ExportPeriod) => `vanclerk_${from}_${to}.zip`;

async function* entriesOf(context: ExportContext) {
  for (const part of PARTS.filter(({ permission }) => can(context.member.role, permission))) {
    yield* part.entries(context);
  }
}

export const exportFeature: Feature = {
  async memberRoutes(app) {
    await app.register(listLinkRoutes);

    const schema = {
      tags,
      description: 'A short-lived link to the ZIP of all that the member may see in the period.',
      querystring: exportPeriodSchema,
      response: { 200: z.object({ url: z.string(), name: z.string() }) },
    };
    app.get('/exports/accountant', { schema }, async ({ member, query: period }) => {
      checkDateRange(period);
      const url = signedLink(app.services, ZIP_PATH, { ...period, memberId: member.id });
      return { url, name: nameOf(period) };
    });
  },

  async openRoutes(app) {
    await app.register(listFileRoutes);

    const { services } = app;
    const querystring = exportPeriodSchema.extend({ memberId: field.id });
    app.get(
      ZIP_PATH,
      {
        onRequest: requireSignedLink,
        exposeHeadRoute: false,
        schema: { tags, security: [], querystring },
      },
      async ({ query: { memberId, ...period } }, reply) => {
        const context = await readAsLinkedMember(services, memberId);
        return reply
          .type('application/zip')
          .header('Content-Disposition', `attachment; filename="${nameOf(period)}"`)
          .send(zipStream(entriesOf({ ...context, period })));
      },
    );
  },
};
