import {
  assertCan,
  chatMessagePatchSchema,
  chatMessageSchema,
  field,
  newChatMessageSchema,
} from '@vanclerk/core';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { contextOf } from '../../records/context';
import type { Feature } from '../../records/feature';
import { pageQuerySchema } from '../../records/paging';
import { idParamsSchema } from '../../records/routes';
import { idempotencyKeyOf } from '../../records/write';
import { interpret, keepExchange } from './actions';
import { closeIfOutdated } from './basis';
import { findExamples } from './examples';
import {
  findReplyTo,
  getExchange,
  listExchanges,
  presentMessages,
  presentReply,
  replyOf,
} from './history';
import { exchanges } from './model';
import { createWorlds } from './worlds';

const tags = ['chat'];

const one = { tags, params: idParamsSchema, response: { 200: chatMessageSchema } };

const SCHEMAS = {
  ask: {
    tags,
    description:
      'Changes no record. To apply an action, send its `patch` to the entity’s own route with ' +
      '`Idempotency-Key: chat:<message id>:<index>`, which also marks it applied.',
    body: newChatMessageSchema,
    response: { 201: chatMessageSchema },
  },
  history: {
    tags,
    description: 'The member’s own messages and the replies, newest first.',
    querystring: pageQuerySchema,
    response: {
      200: z.object({ items: z.array(chatMessageSchema), nextCursor: z.string().nullable() }),
    },
  },
  examples: {
    tags,
    querystring: z.object({ jobId: field.id.optional() }),
    response: { 200: z.object({ examples: z.array(z.string()) }) },
  },
  check: {
    ...one,
    description: 'Call before applying: closes the card if what it adds to has changed.',
  },
  close: { ...one, body: chatMessagePatchSchema },
  clear: { tags, response: { 204: z.undefined() } },
};

export const chatFeature: Feature = {
  async memberRoutes(app) {
    const { services } = app;
    const withWorld = createWorlds(services);
    app.addHook('preHandler', async ({ member }) => assertCan(member.role, 'chat.use'));

    /** It is built while the member types. */
    function prepareWorld({ member, log }: FastifyRequest): void {
      withWorld(member, async () => {}).catch(error => log.warn(error.message));
    }

    app.post('/chat', { schema: SCHEMAS.ask }, async (request, reply) => {
      const { member, body } = request;
      const idempotencyKey = idempotencyKeyOf(request);
      const context = contextOf(request);
      const earlier = await findReplyTo(context, idempotencyKey);
      reply.code(201);
      if (earlier) {
        return earlier;
      }
      const turn = await withWorld(member, (snapshot, world) => interpret(snapshot, world, body));
      // A retry that was sent before the first try had its reply finds the key taken by now.
      return keepExchange(context, turn, idempotencyKey).then(
        exchange => replyOf(exchange),
        async (error: Error) =>
          (await findReplyTo(context, idempotencyKey)) ?? Promise.reject(error),
      );
    });

    app.get('/chat', { schema: SCHEMAS.history }, async request => {
      const context = contextOf(request);
      const { rows, nextCursor } = await listExchanges(context, request.query);
      const items = await presentMessages(context, rows);
      // An empty chat asks for its examples next, which the building would slow down.
      if (items.length > 0) {
        prepareWorld(request);
      }
      return { items, nextCursor };
    });

    app.get('/chat/examples', { schema: SCHEMAS.examples }, async request => {
      const examples = await findExamples(contextOf(request), request.query.jobId);
      prepareWorld(request);
      return { examples };
    });

    app.post('/chat/:id/check', { schema: SCHEMAS.check }, async request => {
      const context = contextOf(request);
      const exchange = await getExchange(context, request.params.id);
      return presentReply(context, await closeIfOutdated(context, exchange));
    });

    app.patch('/chat/:id', { schema: SCHEMAS.close }, async request => {
      const context = contextOf(request);
      const { id } = await getExchange(context, request.params.id);
      return presentReply(context, await context.store.update(exchanges, id, request.body));
    });

    app.delete('/chat', { schema: SCHEMAS.clear }, async (request, reply) => {
      const { store, member } = contextOf(request);
      await store.removeWhere(exchanges, { memberId: member.id });
      return reply.code(204).send();
    });
  },
};
