import { isDeepStrictEqual } from 'node:util';
import {
  assertCan,
  assertMaySet,
  COLLECTIONS,
  field,
  pathOf,
  Refusal,
  type Permission,
} from '@vanclerk/core';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Where } from '../database/store';
import type { Identified } from '../database/table';
import { assertKnownIds, wasDeleted } from './changeLog';
import { contextOf, type MemberContext } from './context';
import { listPage, pageQuerySchema } from './paging';
import type { Owned, Resource } from './resource';
import { findVisible, getVisible, present } from './visibility';
import { writeAsMember } from './write';

/** What a record has over its routes and not in the feed, such as a client's sites. */
export interface Details<Row> {
  schema: z.ZodObject;
  /** One object for each row, in the rows' order. */
  load(context: MemberContext, rows: Row[]): Promise<object[]> | object[];
}

type Change<Row, Body extends z.ZodObject> = (
  context: MemberContext,
  row: Row,
  input: z.output<Body>,
) => Promise<Identified>;

export const idParamsSchema = z.object({ id: field.id });

/** The values that the member was looking at. If one has changed since, the write is a 409. */
const shownSchema = z.object({ shown: z.record(z.string(), z.unknown()).optional() });

const idOf = (request: FastifyRequest) => (request.params as Identified).id;

/** The REST routes of one resource. Each feature says which it has, who may, and what they do. */
export function recordRoutes<Row extends Owned>(
  app: FastifyInstance,
  resource: Resource<Row>,
  details?: Details<Row>,
) {
  const { collection } = resource;
  const { schema, read } = COLLECTIONS[collection];
  const path = pathOf(collection);
  const tags = [collection];
  const record = z.object({ ...schema.shape, ...details?.schema.shape }).partial();

  async function presentAll(context: MemberContext, rows: Row[]) {
    const more = await details?.load(context, rows);
    return present(context, resource, rows).map((one, index) => ({ ...one, ...more?.[index] }));
  }

  /** The record as the member may see it now; 204 if it is gone, or no longer theirs. */
  async function answer(reply: FastifyReply, id: string, status = 200) {
    const context = contextOf(reply.request);
    const row = await findVisible(context, resource, id);
    const [presented] = row ? await presentAll(context, [row]) : [];
    return reply.code(row ? status : 204).send(presented);
  }

  function changeRoute<Body extends z.ZodObject>(
    route: { method: 'PATCH' | 'POST'; url: string },
    permission: Permission,
    body: Body,
    change: Change<Row, Body>,
  ) {
    app.route({
      ...route,
      schema: {
        tags,
        params: idParamsSchema,
        body: body.safeExtend(shownSchema.shape as never),
        response: { 200: record },
      },
      async handler(request, reply) {
        const { shown = {}, ...input } = request.body as z.output<typeof shownSchema>;
        const id = await writeAsMember(request, permission, async context => {
          const row = await getVisible(context, resource, idOf(request));
          assertMaySet(context.member.role, collection, input);
          const [current] = present(context, resource, [row]);
          if (!isDeepStrictEqual({ ...current, ...shown }, current)) {
            throw new Refusal('conflict', 'errors.changedMeanwhile');
          }
          return change(context, row, input as z.output<Body>);
        });
        return answer(reply, id);
      },
    });
  }

  return {
    record,
    answer,

    /** `GET path` and `GET path/:id`. */
    read<Query extends z.ZodObject>(filter?: {
      query: Query;
      where(query: z.output<Query>, context: MemberContext): Where<Row> | Promise<Where<Row>>;
    }) {
      const querystring = pageQuerySchema.extend(filter?.query.shape ?? {});
      const page = z.object({ items: z.array(record), nextCursor: z.string().nullable() });
      app.get(path, { schema: { tags, querystring, response: { 200: page } } }, async request => {
        assertCan(request.member.role, read);
        const query = request.query as z.output<Query> & z.output<typeof pageQuerySchema>;
        const context = contextOf(request);
        await assertKnownIds(context, query);
        const where = await filter?.where(query, context);
        const { rows, nextCursor } = await listPage(context, resource, query, where);
        return { items: await presentAll(context, rows), nextCursor };
      });

      const one = { tags, params: idParamsSchema, response: { 200: record } };
      app.get(`${path}/:id`, { schema: one }, async request => {
        assertCan(request.member.role, read);
        const context = contextOf(request);
        const [presented] = await presentAll(context, [
          await getVisible(context, resource, idOf(request)),
        ]);
        return presented;
      });
    },

    create<Body extends z.ZodObject>(
      permission: Permission,
      body: Body,
      create: (context: MemberContext, input: z.output<Body>) => Promise<Identified>,
    ) {
      app.post(
        path,
        { schema: { tags, body, response: { 201: record } } },
        async (request, reply) => {
          const input = request.body as z.output<Body>;
          const id = await writeAsMember(request, permission, async context => {
            assertMaySet(context.member.role, collection, input);
            const created = await create(context, input);
            await assertKnownIds(context, input);
            return created;
          });
          return answer(reply, id, 201);
        },
      );
    },

    update<Body extends z.ZodObject>(
      permission: Permission,
      body: Body,
      update: Change<Row, Body>,
    ) {
      changeRoute({ method: 'PATCH', url: `${path}/:id` }, permission, body, update);
    },

    /** `POST path/:id/name`, for a change that is more than new values. */
    action<Body extends z.ZodObject>(
      name: string,
      permission: Permission,
      body: Body,
      act: Change<Row, Body>,
    ) {
      changeRoute({ method: 'POST', url: `${path}/:id/${name}` }, permission, body, act);
    },

    remove(permission: Permission, remove: (context: MemberContext, row: Row) => Promise<unknown>) {
      const one = { tags, params: idParamsSchema, response: { 204: z.undefined() } };
      app.delete(`${path}/:id`, { schema: one }, async (request, reply) => {
        await writeAsMember(request, permission, async context => {
          // A device takes this for done, which a record that is only out of its sight is not.
          if (await wasDeleted(context, resource, idOf(request))) {
            throw new Refusal('already_deleted', 'errors.notFound');
          }
          const row = await getVisible(context, resource, idOf(request));
          await remove(context, row);
          return row;
        });
        return reply.code(204).send();
      });
    },
  };
}
