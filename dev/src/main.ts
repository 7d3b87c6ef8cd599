import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { realParts } from '@vanclerk/server/realParts';
import { runProcess } from '@vanclerk/server/runProcess';
import { readSettings } from '@vanclerk/server/settings';
import { startServer } from '@vanclerk/server/startServer';
import fastify from 'fastify';
import { watchBrowserApp } from './browserBuild';
import { DATABASE_URL, ensureDatabase } from './database';
import { seedIfEmpty } from './demo';
import { TEAM } from './demo/team';
import { localGateway } from './gateway';
import { openInbox } from './mail/inbox';
import { inboxPage } from './mail/inboxPage';

const DATA = path.resolve(import.meta.dirname, '../../.data');

const { host, metro } = parseArgs({
  options: { host: { type: 'string', default: '127.0.0.1' }, metro: { type: 'boolean' } },
}).values;

await runProcess(async () => {
  const port = Number(process.env.PORT || 3000);
  const inbox = await openInbox();
  const settings = readSettings({
    DATABASE_URL,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Vanclerk <hello@vanclerk.example>',
    APP_SECRET: 'a secret for local development only',
    PUBLIC_URL: `http://${host}:${port}`,
    CARD_GATEWAY_URL: `http://${host}:${port + 1}/gateway`,
    MEDIA_DIR: process.env.MEDIA_DIR || path.join(DATA, 'media'),
    HOST: host,
    PORT: String(port),
    LOG_LEVEL: 'warn',
  });
  await ensureDatabase(settings.databaseUrl);

  const appUrl = `${settings.publicUrl}/app`;
  const standIns = fastify()
    .register(inboxPage, { inbox, appUrl })
    .register(localGateway, { prefix: '/gateway' });
  const standInsUrl = await standIns.listen({ host, port: port + 1 });

  const appDir = path.join(DATA, 'app');
  const server = await startServer(realParts(settings, { appDir }));
  await Promise.all([seedIfEmpty(server.app.services), watchBrowserApp(appDir)]);

  const bundler = metro
    ? spawn('npm start --workspace app', { stdio: 'inherit', shell: true })
    : null;

  console.log(`
  Vanclerk       ${appUrl}
  Mail inbox     ${standInsUrl}

  Sign in as ${TEAM.dana.email}; the code shows in the inbox.
  Documents to try are in dev/samples.
`);

  return {
    async stop() {
      bundler?.kill();
      await server.stop();
      await Promise.all([standIns.close(), inbox.close()]);
    },
  };
});
