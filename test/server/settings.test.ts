import { ensureDatabase } from '@vanclerk/dev/database';
import { readSettings } from '@vanclerk/server/settings';
import getPort from 'get-port';
import { expect, test } from 'vitest';

test('without its settings the server names each one that is missing', () => {
  expect(() => readSettings({ APP_SECRET: 'short', PORT: '' })).toThrow(
    /DATABASE_URL.*\n.*SMTP_URL.*\n.*MAIL_FROM.*\n.*APP_SECRET to at least 32.*\n.*PUBLIC_URL.*\n.*MEDIA_DIR[^\n]*$/,
  );
});

test('when PostgreSQL can’t be reached, one line says what to set', async () => {
  const closedPort = await getPort({ host: '127.0.0.1' });

  await expect(ensureDatabase(`postgres://me@127.0.0.1:${closedPort}/vanclerk`)).rejects.toThrow(
    /^[^\n]*ECONNREFUSED[^\n]*set DATABASE_URL[^\n]*$/,
  );
});
