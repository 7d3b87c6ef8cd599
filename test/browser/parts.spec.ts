import { readFile } from 'node:fs/promises';
import { drawBarcode } from '../support/barcodes';
import { listOf } from '../support/imports';
import { expect, test } from './support/fixtures';
import { tap, textbox } from './support/page';

const CODE = '4006381333931';

async function typeCode(page, code) {
  await tap(page, 'Type code');
  await textbox(page, 'Barcode or SKU').fill(code);
  await tap(page, 'Find part');
}

async function choose(page, button, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  await chooser.setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
}

test('acceptance check 5: an unknown barcode opens the form, and then its part', async ({
  server,
  signIn,
  pageWithCamera,
}) => {
  const admin = await server.business();
  const page = await signIn(admin, 'parts', await pageWithCamera(await drawBarcode(CODE)));
  await expect(page.getByText('No parts yet')).toBeVisible();

  await tap(page, 'Scan barcode');
  await expect(textbox(page, 'Barcode')).toHaveValue(CODE);
  await textbox(page, 'Name').fill('Ball valve');
  await tap(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Ball valve' })).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Scan barcode');
  const [part, ...others] = await listOf(admin, 'parts');
  await expect(page).toHaveURL(new RegExp(`parts/${part.id}$`));
  expect([part.barcode, others]).toEqual([CODE, []]);
});

test('from a job, one scan after another becomes its parts used', async ({
  server,
  signIn,
  pageWithCamera,
}) => {
  const { admin, technician } = await server.team();
  const tape = await admin.post('/parts', { name: 'Tape', barcode: '050000463916', stockQty: 9 });
  const job = await admin.post('/jobs', {
    title: 'Leak',
    client: { name: 'Grace Lee' },
    site: { address: '218 Alder Street' },
    assigneeIds: [technician.member.id],
  });
  const used = async () =>
    (await admin.get(`/jobs/${job.id}`)).partsUsed.map(l => `${l.qty} ${l.description}`).sort();
  const page = await pageWithCamera(await drawBarcode(CODE));
  await signIn(technician, `parts/scan?jobId=${job.id}`, page);

  await textbox(page, 'Name').fill('Coupling');
  await expect(textbox(page, 'Price')).toHaveCount(0);
  await tap(page, 'Save and add to job');
  await typeCode(page, '0 50000 46391 6');
  await choose(page, 'From a photo', 'label.png', await drawBarcode('0050000463916'));
  await expect.poll(used).toEqual(['1 Coupling', '2 Tape']);

  await tap(page, 'One fewer Coupling');
  await tap(page, 'One more Tape');
  await expect.poll(used).toEqual(['3 Tape']);
  expect((await admin.get(`/parts/${tape.id}`)).stockQty).toBe(6);
});

test('a price list is corrected, previewed, imported and exported', async ({ server, signIn }) => {
  const admin = await server.business();
  const page = await signIn(admin, 'parts');
  await tap(page, 'Import a price list');
  await choose(page, 'Choose a file', 'prices.xlsx', 'PK\x03\x04\x14\0\0\0');
  await expect(page.getByText('This is a workbook')).toBeVisible();

  await choose(page, 'Choose a file', 'prices.csv', 'Bezeichnung;Unser\nRohr;12,50\nHahn;offen');
  await tap(page, 'Import as, Leave out');
  await page.getByRole('radio', { name: 'Selling price' }).click();
  await expect(page.getByText('2 of 2 used')).toBeVisible();
  await tap(page, 'Continue');
  await expect(page.getByText('$12.50')).toBeVisible();
  await tap(page, 'Show');
  await expect(page.getByText('Selling price “offen”')).toBeVisible();
  expect(await listOf(admin, 'parts')).toEqual([]);

  await tap(page, 'Import 1 part');
  await expect(page.getByText('Import finished')).toBeVisible();
  await tap(page, 'Show parts');
  await expect(page.getByRole('button', { name: /Rohr.*\$12\.50/ })).toBeVisible();

  await tap(page, 'More actions');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByText('Export CSV').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('Rohr,,,,12.50,,');
});
