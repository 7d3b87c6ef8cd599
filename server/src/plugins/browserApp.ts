import path from 'node:path';
import serveStatic from '@fastify/static';
import { notFound } from '@vanclerk/core';
import type { FastifyPluginAsync } from 'fastify';

/** Serves the built app. Each screen has its own address, and all of them load the one page. */
export const browserApp: FastifyPluginAsync = async app => {
  await app.register(serveStatic, {
    root: app.services.appDir,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, file) {
      const isHashed = path.basename(path.dirname(file)) === 'assets';
      reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // The service worker covers only addresses under /app/.
  app.get('/', { prefixTrailingSlash: 'no-slash', schema: { hide: true } }, (_request, reply) =>
    reply.redirect('/app/'),
  );

  app.setNotFoundHandler(async (request, reply) => {
    const isScreen = request.method === 'GET' && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    return isScreen ? reply.sendFile('index.html') : Promise.reject(notFound());
  });
};
