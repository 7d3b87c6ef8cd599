import { drawBarcode } from '../support/barcodes';
import { sentInvoice } from '../support/billing';
import { anyPhoto, EXPENSE } from '../support/samples';
import { expect, installed, test } from './support/fixtures';

const CODE = '4006381333931';

test.use({ serviceWorkers: 'allow' });

test('the app, its scanner and its service worker contact nothing but their own server', async ({
  server,
  signIn,
  pageWithCamera,
}) => {
  const admin = await server.business();
  const { id, jobId } = await sentInvoice(admin);
  const receipt = await admin.upload({}, await anyPhoto());
  const expense = await admin.post('/expenses', { ...EXPENSE, attachmentId: receipt.id });
  const page = await pageWithCamera(await drawBarcode(CODE));
  const urls: string[] = [];
  page.context().on('request', request => urls.push(request.url()));

  await signIn(admin, 'parts', page);
  await page.getByRole('button', { name: 'Scan barcode', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Barcode', exact: true })).toHaveValue(CODE);
  await installed(page);
  for (const [path, text] of [
    [`jobs/${jobId}`, '218 Alder Street'],
    [`invoices/${id}`, 'INV-0001'],
    [`expenses/${expense.id}`, EXPENSE.vendor],
  ]) {
    await page.goto(`${server.url}/app/${path}`);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  const origins = urls.filter(url => !url.startsWith('data:')).map(url => new URL(url).origin);
  expect(new Set(origins)).toEqual(new Set([server.url]));
});
