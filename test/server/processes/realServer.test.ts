import { spawnSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import path from 'node:path';
import { uploadForm } from '@vanclerk/dev/caller';
import { DEMO_KEY } from '@vanclerk/dev/gateway/ledger';
import { lockBusiness } from '@vanclerk/server/records/write';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { drawBarcode } from '../../support/barcodes';
import { sentInvoice } from '../../support/billing';
import { startGateway } from '../../support/gateway';
import { importFile } from '../../support/imports';
import { EXPENSE, readDraft, startDraft } from '../../support/samples';
import { serverForFile } from '../../support/serverForFile';
import { eventually } from '../../support/testServer';
import { REAL_ENTRY, startProcess } from './serverProcess';

const gateway = await startGateway();
const server = await serverForFile({
  environment: { PROCESS_ROLE: 'api', CARD_GATEWAY_URL: gateway.url },
});
const { database, settings } = server.services;
const admin: any = await server.business();

// Only the system calls show what native libraries and the reader's own processes do.
const TRACE = ['-f', '--seccomp-bpf', '-qq', '-e', 'trace=connect,sendto,sendmsg,sendmmsg'];
const traceFile = path.join(settings.mediaDir, 'trace');
const canTrace = spawnSync('strace', [...TRACE, 'true']).status === 0;
const running = await startProcess(server, {
  entry: REAL_ENTRY,
  node: [...(canTrace ? ['strace', ...TRACE, '-o', traceFile] : []), process.execPath],
});
afterAll(() => Promise.all([running.kill(), gateway.stop()]));

const sample = async name => ({ file: { name: path.basename(name), bytes: await readFile(name) } });
const secrets = [settings.appSecret, DEMO_KEY];
let shutdown;

async function useEverything() {
  const { email } = admin;
  await running.as().post('/auth/code', { email });
  const code = server.codeFor(email);
  const first: any = await running.as().post('/auth/verify', { email, code });
  const tokens: any = await running
    .as()
    .post('/auth/refresh', { refreshToken: first.refreshToken });
  const caller: any = running.as({ tokens });

  const { id: draftId, fields } = await readDraft(
    caller,
    await sample('dev/samples/supplier-invoice.pdf'),
  );
  await caller.post('/expenses', { ...EXPENSE, vendor: fields.vendor, draftId });
  const [word] = fields.vendor.split(' ');
  await caller.get(`/expenses?search=${word}`);
  const { url } = await caller.upload(
    {},
    (await sample('test/support/documents/receipt.heic')).file,
  );
  await caller.request('GET', url);
  const barcode = { name: 'label.png', bytes: await drawBarcode('4006381333931') };
  await caller.post('/barcodes/read', uploadForm({}, [barcode]));
  await importFile(caller, 'parts', 'Name;Price\nPipe;12,50');

  const { id } = await sentInvoice(caller);
  await caller.post(`/invoices/${id}/email`, { to: 'grace@example.com' });
  await server.mailTo('grace@example.com');
  await caller.put('/card-setup', { key: DEMO_KEY });
  await caller.post(`/invoices/${id}/card-session`);

  const signature = new URL(url).searchParams.get('signature');
  secrets.push(
    code,
    first.token,
    first.refreshToken,
    tokens.token,
    tokens.refreshToken,
    signature,
    word,
  );
}

/** Sends SIGTERM while a photo is being read, and a write waits for its turn. */
async function stopInMidWork() {
  const draft = await startDraft(admin, await sample('dev/samples/receipt-de.jpg'));
  const isFound = async sql => (await database.query(sql)).length > 0;
  await eventually(() =>
    isFound(
      `SELECT 1 FROM graphile_worker.jobs WHERE task_identifier = 'read_draft' AND attempts > 0`,
    ),
  );
  const other = await server.business();
  const { saving, ending } = await database.inTransaction(async transaction => {
    await lockBusiness(server.services, other.member.businessId, transaction);
    const write = running.as(other).request('POST', '/expenses', EXPENSE);
    await eventually(() =>
      isFound(
        `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
      ),
    );
    const exit = running.kill('SIGTERM');
    await eventually(() =>
      running
        .as()
        .get('/health')
        .then(() => false, Boolean),
    );
    return { saving: write, ending: exit };
  });
  return { draft, saved: await saving, exitCode: await ending };
}

beforeAll(async () => {
  await useEverything();
  shutdown = await stopInMidWork();
}, 240_000);

test('on SIGTERM the server finishes the write and the reading under way, and exits cleanly', async () => {
  expect(shutdown.saved.statusCode).toBe(201);
  expect(await admin.get(`/drafts/${shutdown.draft.id}`)).toMatchObject({ status: 'ready' });
  expect(shutdown.exitCode, running.log().slice(-500)).toBe(0);
});

test('its log is JSON, without codes, tokens, keys or the words of a document', () => {
  const lines = running.log().trim().split('\n');
  // Without the numbers, in whose digits a code could appear by chance.
  const texts = JSON.stringify(
    lines.map(line => JSON.parse(line)),
    (_key, value) => (typeof value === 'number' ? 0 : value),
  );

  expect(texts).toContain('/auth/verify');
  expect(secrets.filter(secret => texts.toLowerCase().includes(secret.toLowerCase()))).toEqual([]);
});

// A host name would bring the name server into it.
test.runIf(canTrace && isIP(new URL(settings.databaseUrl).hostname))(
  'it and its readers contact only the addresses in its settings',
  async () => {
    const trace = await readFile(traceFile, 'utf8');
    const contacts = [...trace.matchAll(/sin6?_port=htons\((\d+)\)[^}]*?"([^"]+)"/g)];
    const allowed = [settings.databaseUrl, settings.smtpUrl, settings.cardGatewayUrl];

    expect(new Set(contacts.map(([, port, host]) => `${host}:${port}`))).toEqual(
      new Set(allowed.map(address => new URL(address).host)),
    );
  },
);
