import plugin from 'fastify-plugin';

const SWEEP_MS = 100;

/** A connection that is busy at shutdown would be kept alive after its answer, and the process too. */
export const closing = plugin(async app => {
  let sweep: NodeJS.Timeout | undefined;
  app.addHook('preClose', async () => {
    sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(sweep));
});
