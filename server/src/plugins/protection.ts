import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { Refusal } from '@vanclerk/core';
import plugin from 'fastify-plugin';

/** Well above a whole office behind one address, or a phone emptying a week's queue. */
const REQUESTS_PER_MINUTE = 60_000;

export const protection = plugin(async app => {
  const isHttps = app.services.settings.publicUrl.startsWith('https:');

  await app.register(helmet, {
    hsts: isHttps,
    contentSecurityPolicy: {
      directives: {
        // The barcode scanner is WebAssembly, and kept files are shown from the device's storage.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });

  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: '1 minute',
    errorResponseBuilder: () => new Refusal('rate_limited', 'errors.rateLimited'),
  });

  // No shared browser or proxy may keep one member's answers for the next.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
});
