import { buildServer } from './buildServer';
import { migrate } from './database/migrate';
import type { ServerParts } from './services';
import { startWorker } from './worker';

/** Migrates, then serves and works until `stop` is called. */
export async function startServer(parts: ServerParts) {
  const { databaseUrl, host, port, servesApi, runsTasks } = parts.settings;
  await migrate(databaseUrl);
  const app = await buildServer(parts);
  await (servesApi ? app.listen({ host, port }) : app.ready());
  const stopWorker = runsTasks ? await startWorker(app.services) : undefined;

  return {
    app,
    async stop() {
      await stopWorker?.();
      await app.close();
      await Promise.all([parts.reader.close(), parts.imaging.close()]);
    },
  };
}
