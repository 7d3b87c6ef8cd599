import compress from '@fastify/compress';
import fastify, { type FastifyInstance } from 'fastify';
import * as z from 'zod';
import { connect } from './database/connect';
import { Store } from './database/store';
import { features } from './features';
import { requireMember, requireSession } from './plugins/authentication';
import { browserApp } from './plugins/browserApp';
import { closing } from './plugins/closing';
import { BODY_MEGABYTES, errors } from './plugins/errors';
import { protection } from './plugins/protection';
import { schemas } from './plugins/schemas';
import type { ServerParts } from './services';

const GUARDS = [
  ['openRoutes', []],
  ['userRoutes', [requireSession]],
  ['memberRoutes', [requireMember]],
] as const;

export async function buildServer(parts: ServerParts): Promise<FastifyInstance> {
  const app = fastify({
    bodyLimit: BODY_MEGABYTES * 1024 * 1024,
    trustProxy: parts.settings.trustProxy,
    logger: {
      level: parts.settings.logLevel,
      // Without the query, which can hold a signature or the words of a search.
      serializers: { req: ({ method, url, ip }) => ({ method, url: url.split('?')[0], ip }) },
    },
  });
  const sequelize = connect(parts.settings.databaseUrl);
  app.decorate('services', { ...parts, database: new Store(sequelize), log: app.log });
  app.addHook('onClose', () => sequelize.close());

  await app.register(errors).register(protection).register(schemas).register(closing);
  await app.register(browserApp, { prefix: '/app' });
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  app.get(
    '/health',
    { schema: { security: [], response: { 204: z.undefined() } }, logLevel: 'warn' },
    (_request, reply) => reply.code(204).send(),
  );

  // The app's files, above, were compressed when they were built.
  await app.register(compress, {
    encodings: ['gzip'],
    // Most syncs are a few packets, and aren't worth a compressor of their own.
    threshold: 4096,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  for (const [audience, guards] of GUARDS) {
    await app.register(async scope => {
      guards.forEach(guard => scope.addHook('onRequest', guard));
      for (const routes of features.flatMap(feature => feature[audience] ?? [])) {
        await scope.register(routes);
      }
    });
  }
  return app;
}
