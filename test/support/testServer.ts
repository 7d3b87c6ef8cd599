import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMember, createCaller, startBusiness } from '@vanclerk/dev/caller';
import { DATABASE_URL, dropDatabase, ensureDatabase, siblingUrl } from '@vanclerk/dev/database';
import { codeIn, openInbox } from '@vanclerk/dev/mail/inbox';
import { realParts } from '@vanclerk/server/realParts';
import { readSettings } from '@vanclerk/server/settings';
import { startServer } from '@vanclerk/server/startServer';
import getPort from 'get-port';

export const newEmail = (name = 'someone') => `${name}.${randomUUID().slice(0, 8)}@example.com`;

/** Polls until `probe` gives something, for work that the server does in the background. */
export async function eventually<Result>(probe: () => Result | Promise<Result>, seconds = 40) {
  for (const deadline = Date.now() + seconds * 1000; Date.now() < deadline; await sleep(20)) {
    const result = await probe();
    if (result) {
      return result;
    }
  }
  throw new Error(`Still waiting for ${probe}`);
}

/** The real server on a free port, with a database, a media folder and an SMTP inbox of its own. */
export async function startTestServer({ environment = {}, ...parts }: any = {}) {
  const databaseUrl = siblingUrl(DATABASE_URL, `vanclerk_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(databaseUrl);
  const inbox = await openInbox();
  const port = await getPort({ host: '127.0.0.1' });
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Vanclerk <hello@vanclerk.example>',
    APP_SECRET: randomBytes(32).toString('hex'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'vanclerk-media-')),
    HOST: '127.0.0.1',
    PORT: String(port),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  let aheadMs = 0;
  const clock = () => new Date(Date.now() + aheadMs).toISOString();
  const { app, stop } = await startServer(realParts(settings, { clock, ...parts }));

  /** A new business, as its admin. */
  const business = (details = {}) =>
    startBusiness(app, newEmail('dana'), {
      name: 'Brightwell Home Services',
      ownerName: 'Dana Whitfield',
      currency: 'USD',
      locale: 'en',
      country: 'US',
      timeZone: 'America/New_York',
      ...details,
    });
  const join = (admin, role, name = 'Marco Ruiz') =>
    addMember(admin, { role, name, email: newEmail(role) });

  return {
    app,
    url: settings.publicUrl,
    services: app.services,
    inbox,
    anonymous: createCaller(app),
    business,
    join,
    /** A new business with one member of each role. */
    async team(details = {}) {
      const admin = await business(details);
      const dispatcher = await join(admin, 'dispatcher', 'Priya Raman');
      return { admin, dispatcher, technician: await join(admin, 'technician') };
    },
    codeFor: email =>
      codeIn(inbox.mails.findLast(mail => mail.recipient === email && codeIn(mail))),
    mailTo: email => eventually(() => inbox.mails.findLast(mail => mail.recipient === email)),
    /** Moves the server's clock on. A token lasts an hour. */
    advance({ minutes = 0, days = 0 }) {
      aheadMs += (days * 24 * 60 + minutes) * 60_000;
    },
    async stop() {
      await stop();
      await Promise.all([
        inbox.close(),
        dropDatabase(databaseUrl),
        rm(settings.mediaDir, { recursive: true, force: true }),
      ]);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
