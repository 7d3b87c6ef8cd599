import { readFile } from 'node:fs/promises';
import { DEMO_KEY } from '@vanclerk/dev/gateway/ledger';
import { createHyperswitch } from '@vanclerk/server/features/cards/hyperswitch';
import { QUOTED, quotedJob, sentInvoice } from '../support/billing';
import { startGateway } from '../support/gateway';
import { readPdf } from '../support/pdfText';
import { newEmail } from '../support/testServer';
import { test as base, expect } from './support/fixtures';
import { button, field, sample, tap } from './support/page';

const test = base.extend<{ gateway: Awaited<ReturnType<typeof startGateway>> }>({
  async gateway({ server: { services } }, use) {
    const gateway = await startGateway();
    services.cardGateway = createHyperswitch(gateway.url);
    await use(gateway);
    services.cardGateway = null;
    await gateway.stop();
  },
});

const balanceOn = page => page.getByRole('group', { name: 'Balance' });

async function openCheckout(page) {
  const tab = page.context().waitForEvent('page');
  await tap(page, 'Take card payment');
  return tab;
}

test('a photographed receipt goes onto its job, its invoice and the mailed PDF, and is paid by card', async ({
  server,
  signIn,
  pageWithCamera,
  gateway: _,
}) => {
  const admin = await server.business();
  await admin.put('/card-setup', { key: DEMO_KEY });
  // The receipt names J-0042 as its order reference.
  await admin.patch(`/businesses/${admin.member.businessId}`, {
    nextJobNumber: 42,
    defaultMarkup: 0.2,
  });
  const job = await quotedJob(admin);
  const email = newEmail('grace');
  await admin.patch(`/clients/${job.clientId}`, { email });
  const page = await signIn(admin, '', await pageWithCamera((await sample('receipt.jpg')).bytes));

  await tap(page, 'Capture');
  await tap(page, 'Take photo');
  await expect(field(page, 'Vendor')).toHaveValue('Harlow Hardware', { timeout: 60_000 });
  await page.getByRole('switch', { name: 'Bill to client' }).click();
  await expect(page.getByText('$105.30 + 20% = $126.36')).toBeVisible();
  await tap(page, 'Confirm $105.30');
  await expect(button(page, 'View')).toBeVisible();

  await page.goto(`${server.url}/app/jobs/${job.id}`);
  await tap(page, 'Create invoice');
  await expect(balanceOn(page)).toContainText('$249.00');
  await tap(page, 'Send invoice');
  await expect(field(page, 'To')).toHaveValue(email);
  await tap(page, 'Send email');
  await expect(page.getByText(`Emailed to ${email}`)).toBeVisible();
  const { text } = await readPdf((await server.mailTo(email)).attachments[0].content);
  expect(text).toMatch(/Materials, Oct 15 1 \$126\.36.*Total \$249\.00/);
  expect(text).not.toMatch(/Harlow|105\.30/);

  const checkout = await openCheckout(page);
  await tap(checkout, 'Pay $249.00');
  await expect(checkout.getByRole('heading')).toHaveText('Payment received');
  await checkout.close();
  await expect(balanceOn(page)).toContainText('Paid');
  expect((await admin.get('/payments')).items).toMatchObject([
    { method: 'card', amountMinor: 24_900 },
  ]);
});

test('card payments explain their set-up, show a refusal and a decline, and are off while offline', async ({
  page,
  context,
  server,
  signIn,
  gateway,
}) => {
  const admin = await server.business();
  await signIn(admin, `invoices/${(await sentInvoice(admin)).id}`);

  await tap(page, 'Take card payment');
  await tap(page, 'Set up');
  await field(page, 'API key').fill('mistyped');
  await tap(page, 'Check and save key');
  await expect(page.getByText('doesn’t accept your key')).toBeVisible();
  await field(page, 'API key').fill(DEMO_KEY);
  await tap(page, 'Check and save key');
  await expect(page.getByText('You take card payments')).toBeVisible();
  await tap(page, 'Back');

  gateway.ledger.fault = 'refuses';
  await tap(page, 'Take card payment');
  await expect(page.getByText('The card gateway refused this.')).toBeVisible();
  gateway.ledger.fault = null;
  const checkout = await openCheckout(page);
  await tap(checkout, 'Decline the card');
  await expect(checkout.getByRole('heading')).toHaveText('Your card was declined');
  await checkout.close();
  await expect(page.getByText('The card was declined')).toBeVisible();
  expect((await admin.get('/payments')).items).toEqual([]);

  await context.setOffline(true);
  await expect(button(page, 'Take card payment')).toBeDisabled();
});

test('a quote’s email waits for a connection, shows its failure, and gives way to a download', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const client = { name: 'Grace Lee', email: 'grace@nowhere.invalid' };
  const { id } = await admin.post('/quotes', { client, lines: [QUOTED] });
  await signIn(admin, `quotes/${id}`);

  await tap(page, 'Send quote');
  await context.setOffline(true);
  await page.getByLabel('Personal note').fill('As we discussed.');
  await tap(page, 'Send email');
  await expect(page.getByText('waits for a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByText('The mail server refused the address')).toBeVisible();
  expect((await admin.get(`/quotes/${id}`)).status).toBe('draft');

  await tap(page, 'Try again');
  await expect(page.getByLabel('Personal note')).toHaveValue('As we discussed.');
  await page.getByRole('radio', { name: 'Download' }).click();
  const download = page.waitForEvent('download');
  await tap(page, 'Download PDF');

  const { text } = await readPdf(await readFile(await (await download).path()));
  expect(text).toContain('Quote Q-0001');
  expect(text).not.toContain('DRAFT');
  await expect(page.getByText('The email wasn’t sent')).toBeHidden();
  expect(await admin.get(`/quotes/${id}`)).toMatchObject({ status: 'sent', mailing: null });
});
