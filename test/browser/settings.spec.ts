import { newEmail } from '../support/testServer';
import { expect, test } from './support/fixtures';
import { button, tap } from './support/page';

test('acceptance check 11: after switching to German, all menus are in German', async ({
  page,
  server,
  signIn,
}) => {
  await signIn(await server.business(), 'settings');

  await tap(page, /^Language/);
  await page.getByRole('radio', { name: 'Deutsch' }).click();

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
  await expect(button(page, 'Abmelden')).toBeVisible();
  await tap(page, 'Zurück');
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
    /Heute/,
    /Planung/,
    /Ausgaben/,
    /Mehr/,
  ]);
  await page.getByRole('link', { name: 'Mehr' }).click();
  for (const name of ['Kunden', 'Anfragen', 'Angebote', 'Aufträge', 'Rechnungen', 'Entwürfe']) {
    await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
  }
});

test('an admin invites, withdraws, sets a role and removes a member', async ({
  page,
  server,
  signIn,
}) => {
  const { admin, technician } = await server.team();
  const email = newEmail();
  await signIn(admin, 'settings');

  await tap(page, 'Invite');
  await page.getByLabel('Name', { exact: true }).fill('Noor Aziz');
  await page.getByLabel('Email').fill(email);
  await tap(page, 'Send invitation');
  expect((await server.mailTo(email)).subject).toContain('Brightwell');
  await tap(page, new RegExp(email));
  await tap(page, 'Withdraw invitation');
  await expect(page.getByText(email)).toBeHidden();

  await tap(page, /Marco Ruiz/);
  await tap(page, 'Role, Technician');
  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await tap(page, 'Save');
  await expect
    .poll(() => admin.get(`/members/${technician.member.id}`))
    .toMatchObject({ role: 'dispatcher' });

  await tap(page, /Priya Raman/);
  await tap(page, 'Remove from team');
  await tap(page, 'Remove');
  await expect(page.getByText('2 members')).toBeVisible();
});

test('an admin adds a tax rate and an hourly rate, and is asked before losing a change', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await signIn(admin, 'settings/rates');

  await tap(page, 'Add rate');
  await page.getByLabel('Rate', { exact: true }).fill('14,975');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Hourly rate').fill('85');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await tap(page, 'Save');

  await expect
    .poll(async () => (await admin.get('/businesses')).items)
    .toMatchObject([{ defaultTaxRate: 0.14975, labourRateMinor: 8500 }]);
});

test('a person accepts a second business and switches between the two', async ({
  page,
  server,
  signIn,
}) => {
  const [own, other] = [
    await server.business(),
    await server.business({ name: 'Pike Electrical' }),
  ];
  await other.post('/invites', { email: own.email, name: 'Dana W.', role: 'technician' });
  await signIn(own, 'settings');

  await tap(page, /^Switch business/);
  await tap(page, 'Accept');
  await tap(page, /Switch business.*Pike Electrical/);
  await tap(page, /^Brightwell/);

  await expect(button(page, /Business details.*Brightwell/)).toBeVisible();
});

test('signing out with unsent work warns first', async ({ page, context, server, signIn }) => {
  await signIn(await server.business(), 'settings');
  await tap(page, /^Expense categories/);
  await context.setOffline(true);
  await page.getByLabel('New category').fill('Training');
  await page.keyboard.press('Enter');
  await expect(page.getByText('0 expenses')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Sign out');
  await expect(page.getByText('1 change hasn’t been sent yet')).toBeVisible();
  await tap(page, 'Sign out');

  await expect(button(page, 'Send code')).toBeVisible();
});
