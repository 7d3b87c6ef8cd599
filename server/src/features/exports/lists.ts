import {
  assertCan,
  field,
  IMPORT_FIELDS,
  IMPORT_KINDS,
  IMPORT_PERMISSIONS,
  translator,
  type ImportField,
  type ImportKind,
} from '@vanclerk/core';
import { literal } from 'sequelize';
import * as z from 'zod';
import { contextOf, todayOf, type BusinessContext } from '../../records/context';
import type { Routes } from '../../records/feature';
import type { Owned, Resource } from '../../records/resource';
import { requireSignedLink, signedLink } from '../../services/signing';
import { clients, sites } from '../clients/model';
import { csvStream, moneyCell, type CsvCell } from './csv';
import { parts } from '../parts/model';
import { readAsLinkedMember } from './linkedMember';

type Listed = Partial<Record<ImportField, CsvCell>>;

const PAGE_ROWS = 1000;

/** By name, a page at a time, so that a long list is never in memory whole. */
async function* pagesOf<Row extends Owned & { name: string }>(
  { store }: BusinessContext,
  resource: Resource<Row>,
) {
  let after = { name: '', id: '00000000-0000-0000-0000-000000000000' };
  for (;;) {
    const page = await store.findAll(resource, {
      where: literal('(lower(name), id) > (lower(:name), :id)'),
      replacements: after,
      order: literal('lower(name), id'),
      limit: PAGE_ROWS,
    });
    yield page;
    const last = page[PAGE_ROWS - 1];
    if (!last) {
      return;
    }
    after = { name: last.name, id: last.id };
  }
}

async function* listedParts(context: BusinessContext): AsyncGenerator<Listed> {
  for await (const page of pagesOf(context, parts)) {
    yield* page.map(part => ({
      ...part,
      unitCostMinor: moneyCell(part.unitCostMinor),
      unitPriceMinor: moneyCell(part.unitPriceMinor),
    }));
  }
}

/** A row for each site, and one for a client who has none. */
async function* listedClients(context: BusinessContext): AsyncGenerator<Listed> {
  for await (const page of pagesOf(context, clients)) {
    const sitesOf = new Map(page.map(({ id }): [string, Listed[]] => [id, []]));
    const found = await context.store.findAll(sites, {
      where: { clientId: [...sitesOf.keys()] },
      order: ['address'],
    });
    found.forEach(site => sitesOf.get(site.clientId)?.push(site));
    for (const client of page) {
      const [first = {}, ...others] = sitesOf.get(client.id) ?? [];
      const archived = client.archived ? 'x' : null;
      yield* [first, ...others].map(site => Object.assign({}, client, site, { archived }));
    }
  }
}

const LISTS = {
  parts: { fields: IMPORT_FIELDS.parts, listed: listedParts },
  clients: {
    // prettier-ignore
    fields: [
      'name', 'email', 'phone', 'address', 'contactName', 'contactPhone', 'access',
      'billingAddress', 'taxNumber', 'language', 'notes', 'archived',
    ],
    listed: listedClients,
  },
} as const satisfies Record<ImportKind, { fields: readonly ImportField[]; listed: unknown }>;

const tags = ['exports'];

export const listLinkRoutes: Routes = async app => {
  const response = { 200: z.object({ url: z.string(), name: z.string(), mime: z.string() }) };
  for (const kind of IMPORT_KINDS) {
    app.get(`/exports/${kind}`, { schema: { tags, response } }, async request => {
      const { member } = request;
      assertCan(member.role, IMPORT_PERMISSIONS[kind]);
      const date = todayOf(contextOf(request));
      return {
        url: signedLink(app.services, `/exports/${kind}.csv`, { memberId: member.id }),
        name: translator(member.language)(`imports.${kind}.fileName`, { date }),
        mime: 'text/csv',
      };
    });
  }
};

export const listFileRoutes: Routes = async app => {
  const { services } = app;
  const schema = { tags, security: [], querystring: z.object({ memberId: field.id }) };
  for (const kind of IMPORT_KINDS) {
    const route = { onRequest: requireSignedLink, schema };
    app.get(`/exports/${kind}.csv`, route, async ({ query }, reply) => {
      const { t, format, ...context } = await readAsLinkedMember(services, query.memberId);
      assertCan(context.member.role, IMPORT_PERMISSIONS[kind]);
      const { fields, listed } = LISTS[kind];

      async function* rows() {
        yield fields.map(name => t(`imports.fields.${name}`));
        for await (const record of listed(context)) {
          yield fields.map(name => record[name]);
        }
      }
      const fileName = t(`imports.${kind}.fileName`, { date: todayOf(context) });
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(csvStream(format, rows()));
    });
  }
};
