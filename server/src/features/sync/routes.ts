import { COLLECTION_NAMES } from '@vanclerk/core';
import * as z from 'zod';
import { contextOf } from '../../records/context';
import { cursorSchema } from '../../records/cursor';
import type { Feature } from '../../records/feature';
import { readFeed } from './feed';
import { positionSchema } from './position';

const schema = {
  tags: ['sync'],
  querystring: z.object({ cursor: cursorSchema(positionSchema) }),
  response: {
    200: z.object({
      changes: z.partialRecord(
        z.enum(COLLECTION_NAMES),
        z.object({ records: z.array(z.unknown()), dropped: z.array(z.string()) }),
      ),
      cursor: z.string(),
      hasMore: z.boolean(),
      reset: z.boolean(),
    }),
  },
};

/** As strings, a first sync's pages pile up by the hundred before V8 collects them. */
const asBytes = async (_request: unknown, _reply: unknown, json: unknown) =>
  Buffer.from(String(json));

export const syncFeature: Feature = {
  async memberRoutes(app) {
    app.get('/sync', { schema, logLevel: 'warn', onSend: asBytes }, request =>
      readFeed(contextOf(request), request.query.cursor),
    );
  },
};
