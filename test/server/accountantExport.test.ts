import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { dateIn, EXPENSE_DEFAULTS } from '@vanclerk/core';
import { expenses } from '@vanclerk/server/features/expenses/model';
import { zipStream } from '@vanclerk/server/features/exports/zip';
import { expect, test } from 'vitest';
import { addJobFor, IN_COLOGNE, openExport } from '../support/expenses';
import { anyPhoto, EXPENSE } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';
import { eventually } from '../support/testServer';

const server = await serverForFile();

const OCTOBER = '/exports/accountant?from=2026-10-01&to=2026-10-31';

async function download(caller, { path = OCTOBER, delimiter = ',' } = {}) {
  const response = await fetch((await caller.get(path)).url);
  return openExport(new Uint8Array(await response.arrayBuffer()), delimiter);
}

async function add(caller, values = {}, pages = 1) {
  const photos = await Promise.all(Array.from({ length: pages }, () => anyPhoto()));
  const receipt = pages ? await caller.upload({ kind: 'receipt' }, ...photos) : undefined;
  return {
    ...(await caller.post('/expenses', { ...EXPENSE, attachmentId: receipt?.id, ...values })),
    receipt,
  };
}

test('in German, Excel gets its mark, semicolons and commas, with net and tax by rate', async () => {
  const admin = await server.business(IN_COLOGNE);
  const taxes = [
    { rate: 0.19, netMinor: 10000, taxMinor: 1900 },
    { rate: 0.07, netMinor: 2000, taxMinor: 140 },
  ];
  const { receipt } = await add(admin, {
    vendor: 'Müller',
    amountMinor: 1250,
    date: '2026-10-01',
    category: 'tools',
  });
  await add(admin, { amountMinor: 14040, taxes, isRefund: true, date: '2026-10-31' }, 0);
  await add(admin, { date: '2026-11-01' });

  const { text, rows, files, receipts } = await download(admin, { delimiter: ';' });

  expect(text).toMatch(/^\ufeffDatum;Lieferant;.*\r\n01\.10\.2026;Müller;.*;12,50;/);
  expect(rows).toMatchObject([
    { Gesamt: '12,50', Belegdatei: '2026-10-01_Müller_12,50.jpg' },
    {
      Gesamt: '-140,40',
      Steuer: '-20,40',
      'Netto 19\u00a0%': '-100,00',
      'Steuer 7\u00a0%': '-1,40',
      Belegdatei: '',
    },
  ]);
  expect(receipts).toEqual(['receipts/2026-10-01_Müller_12,50.jpg']);
  expect(files[receipts[0]]).toEqual(
    new Uint8Array(await (await fetch(receipt.url)).arrayBuffer()),
  );
});

test("a vendor's name stays text in the CSV and harmless in a file name", async () => {
  const admin = await server.business();
  const vendors = [
    '=1+1',
    '<b>x</b>',
    'Two\nlines, "quoted"',
    '../../etc/passwd',
    '-2+3',
    '工具店',
  ];
  for (const [index, vendor] of vendors.entries()) {
    await add(admin, { vendor, date: `2026-10-0${index + 1}` });
  }

  const { rows, receipts } = await download(admin);

  expect(rows.map(row => row.Vendor)).toEqual(["'=1+1", ...vendors.slice(1, 4), "'-2+3", '工具店']);
  expect(receipts).toEqual(
    ['1-1', 'b-x-b', 'Two-lines-quoted', 'etc-passwd', '2-3', '工具店'].map(
      (name, index) => `receipts/2026-10-0${index + 1}_${name}_105.30.jpg`,
    ),
  );
});

test('every page of every receipt has a name of its own, and a lost file is named', async () => {
  const admin = await server.business();
  await add(admin, {}, 2);
  await add(admin);
  await add(admin, { vendor: 'HARLOW HARDWARE' });
  await server.services.files.remove((await add(admin, { vendor: 'Lost' })).receipt.storageKey);

  const { files, receipts } = await download(admin);

  expect(new Set(receipts.map(name => name.toLowerCase())).size).toBe(4);
  expect(Buffer.from(files['missing-receipts.txt']).toString()).toContain(
    '2026-10-15_Lost_105.30.jpg',
  );
});

test('by the day entered, a late receipt is in the export', async () => {
  const admin = await server.business({ timeZone: 'Pacific/Auckland' });
  const day = dateIn((await add(admin, { date: '2020-03-01' }, 0)).createdAt, 'Pacific/Auckland');
  const path = `/exports/accountant?from=${day}&to=${day}`;

  expect((await download(admin, { path })).rows).toEqual([]);
  expect((await download(admin, { path: `${path}&by=entered` })).rows).toMatchObject([
    { Date: '03/01/2020' },
  ]);
});

test("a technician's export has their own expenses, and nothing of others' jobs", async () => {
  const { admin, technician } = await server.team();
  const [others, own] = [
    await addJobFor(admin),
    await addJobFor(admin, 'Leak', [technician.member.id]),
  ];
  await add(admin, { vendor: 'Office' });
  const { id } = await add(technician, { jobId: own.id });
  await admin.patch(`/expenses/${id}`, { splits: [{ jobId: others.id, amountMinor: 530 }] });

  const { rows, files } = await download(technician);

  expect(rows).toMatchObject([{ Vendor: 'Harlow Hardware', Job: 'J-0002 (100.00)' }]);
  expect(Object.keys(files)).toEqual([
    'expenses.csv',
    'receipts/2026-10-15_Harlow-Hardware_105.30.jpg',
  ]);
  expect((await download(admin)).text).toContain('J-0002 (100.00) / J-0001 (5.30)');
});

test('a link works only as it was made, and only while its member belongs', async () => {
  const { admin, technician } = await server.team();
  const { url } = await technician.get(OCTOBER);

  await refusal(401, server.anonymous.request('GET', OCTOBER));
  await refusal(422, admin.request('GET', '/exports/accountant?from=2026-10-02&to=2026-10-01'));
  expect((await fetch(url.replace(technician.member.id, admin.member.id))).status).toBe(404);
  await admin.delete(`/members/${technician.member.id}`);
  expect((await fetch(url)).status).toBe(404);
});

test('more expenses on one day than a batch holds are each there once', async () => {
  const admin = await server.business();
  const { id: createdBy, businessId, createdAt } = admin.member;
  const many = Array.from({ length: 1100 }, (_, index): any => ({
    ...EXPENSE_DEFAULTS,
    ...EXPENSE,
    id: randomUUID(),
    businessId,
    createdBy,
    createdAt,
    number: String(index),
  }));
  await server.services.database.insert(expenses, many);

  const { rows } = await download(admin);

  expect(rows.map(row => row.Number).sort()).toEqual(many.map(({ number }) => number).sort());
});

test('a ZIP opens no more files than its reader takes, and stops when the reader leaves', async () => {
  let [opened, isStopped] = [0, false];
  async function* entries() {
    try {
      while (opened < 500) {
        yield {
          name: `${++opened}.jpg`,
          content: Readable.from(Buffer.alloc(200_000)),
          compress: false,
        };
      }
    } finally {
      isStopped = true;
    }
  }
  const zip = zipStream(entries());
  await once(zip, 'readable');
  await sleep(100);
  zip.destroy();

  await eventually(() => isStopped);
  expect(opened).toBeLessThan(4);
});

test('a ZIP lets go of the files that it has sent', async () => {
  setFlagsFromString('--expose-gc');
  const sent: WeakRef<Buffer>[] = [];
  let held;
  async function* entries() {
    while (sent.length < 50) {
      const bytes = Buffer.alloc(20_000);
      sent.push(new WeakRef(bytes));
      yield { name: `${sent.length}.jpg`, content: Readable.from(bytes), compress: false };
    }
    await sleep(0);
    runInNewContext('gc')();
    held = sent.filter(file => file.deref()).length;
  }

  await finished(zipStream(entries()).resume());

  expect(held).toBeLessThan(4);
});
