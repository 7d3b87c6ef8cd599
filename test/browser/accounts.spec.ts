import { newEmail } from '../support/testServer';
import { enterCode, expect, test } from './support/fixtures';

test('a newcomer signs in with a mailed code and creates a business', async ({ page, server }) => {
  const email = newEmail();
  await page.goto(server.url);
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Check your email')).toBeVisible();

  const code = server.codeFor(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await page.keyboard.type(code);

  await page.getByLabel('Business name').fill('Okafor Plumbing');
  await page.getByLabel('Your name').fill('Tess Okafor');
  await expect(page.getByRole('button', { name: 'Currency, USD' })).toBeVisible();
  await page.getByRole('button', { name: 'Create business' }).click();

  await expect(page.getByRole('link', { name: 'Expenses' })).toBeVisible();
});

test('an invited person signs in, sees the invitation and accepts it', async ({ page, server }) => {
  const admin = await server.business();
  const email = newEmail();
  await admin.post('/invites', { email, name: 'Noor Aziz', role: 'technician' });

  await page.goto('');
  await enterCode(page, server, email);
  await expect(page.getByText('Brightwell Home Services')).toBeVisible();
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('link', { name: 'Expenses' })).toBeVisible();
  expect((await admin.get('/members')).items[0]).toMatchObject({
    name: 'Noor Aziz',
    role: 'technician',
  });
});
