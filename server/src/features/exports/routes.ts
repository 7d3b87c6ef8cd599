import {
  can,
  checkDateRange,
  createFormat,
  exportPeriodSchema,
  field,
  notFound,
  translator,
  type ExportPeriod,
} from '@vanclerk/core';
import * as z from 'zod';
import { readAs } from '../../records/context';
import type { Feature } from '../../records/feature';
import { requireSignedLink, signedLink } from '../../services/signing';
import { members } from '../members/model';
import { expensesPart } from './expenses';
import { invoicesPart } from './invoices';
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
        // Judged now, since the member may have been demoted or removed since the link was made.
        const member = await services.database.findOne(members, { id: memberId, active: true });
        if (!member) {
          throw notFound();
        }
        const context = await readAs(services, member);
        const format = createFormat({ ...context.business, language: member.language });
        return reply
          .type('application/zip')
          .header('Content-Disposition', `attachment; filename="${nameOf(period)}"`)
          .send(
            zipStream(entriesOf({ ...context, period, format, t: translator(member.language) })),
          );
      },
    );
  },
};
