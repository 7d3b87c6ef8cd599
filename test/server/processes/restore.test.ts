import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase, ensureDatabase, siblingUrl } from '@vanclerk/dev/database';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { booksOf, expectToHoldExactly } from '../../support/books';
import { startGateway } from '../../support/gateway';
import { phoneOf, vendorsIn } from '../../support/phoneForTest';
import { RECORD_KINDS, recordsOf } from '../../support/records';
import { anyPhoto, EXPENSE } from '../../support/samples';
import { serverForFile } from '../../support/serverForFile';
import { startProcess } from './serverProcess';

const run = promisify(execFile);
const gateway = await startGateway();
const server = await serverForFile({ environment: { CARD_GATEWAY_URL: gateway.url } });
const { databaseUrl, mediaDir } = server.services.settings;
afterAll(gateway.stop);

async function filesOf(caller) {
  const urls = (await caller.get('/attachments')).items.flatMap(({ pageUrls }) => pageUrls);
  const answers = await Promise.all<Response>(urls.map(url => fetch(url)));
  return Promise.all(answers.filter(({ ok }) => ok).map(answer => answer.arrayBuffer()));
}

test('fault 25: a restored backup has every record and receipt, and devices resync with their queues', async () => {
  const admin: any = await server.business();
  const records = recordsOf(server, admin);
  await records.resolve(RECORD_KINDS.map(kind => `$${kind}`));
  const expenseId = await records.idOf('expense');
  await admin.upload({ kind: 'receipt', expenseId }, await anyPhoto(), await anyPhoto());
  const [books, files] = [await booksOf(admin), await filesOf(admin)];

  const backup = await mkdtemp(path.join(tmpdir(), 'vanclerk-backup-'));
  const [dump, media] = [path.join(backup, 'vanclerk.dump'), path.join(backup, 'media')];
  onTestFinished(() => rm(backup, { recursive: true }));
  await run('pg_dump', ['--format=custom', `--file=${dump}`, databaseUrl]);
  await cp(mediaDir, media, { recursive: true });

  const seenByPhone = { ...server };
  const { phone, app } = await phoneOf(seenByPhone, admin);
  await app.addExpense({ vendor: 'After the backup' });
  await app.settle();
  phone.isOffline = true;
  await app.addExpense({ vendor: 'Queued' });
  phone.kill();

  const restoredUrl = siblingUrl(databaseUrl, `${new URL(databaseUrl).pathname}_restored`);
  await ensureDatabase(restoredUrl);
  onTestFinished(() => dropDatabase(restoredUrl));
  await run('pg_restore', ['--no-owner', `--dbname=${restoredUrl}`, dump]);
  const environment = { DATABASE_URL: restoredUrl, MEDIA_DIR: media };
  const restored = await startProcess(server, { environment });
  onTestFinished(() => restored.kill());
  const caller = restored.as(admin);

  expect(Object.values(books)).not.toContainEqual({});
  expect(await booksOf(caller)).toEqual(books);
  expect(files).toHaveLength(4);
  expect((await filesOf(caller)).map(bytes => Buffer.from(bytes))).toEqual(
    files.map(bytes => Buffer.from(bytes)),
  );

  // The office works on, so that the server's sequence is no longer behind the phone's.
  await caller.post('/expenses', { ...EXPENSE, vendor: 'Office' });
  await caller.post('/expenses', { ...EXPENSE, vendor: 'Office' });
  const identity = { ...admin.tokens, ...(await caller.get('/account')) };
  await phone.storage.launch().secrets.write(JSON.stringify(identity));
  seenByPhone.url = restored.url;
  phone.isOffline = false;
  const reopened = await phone.open();
  await reopened.settle();

  expect(vendorsIn(await reopened.shows('expenses'))).toEqual([
    EXPENSE.vendor,
    'Office',
    'Office',
    'Queued',
  ]);
  await expectToHoldExactly(reopened, await booksOf(caller));
}, 180_000);
