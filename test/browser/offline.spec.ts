import { expect, installed, test } from './support/fixtures';

async function addExpense(page, vendor) {
  await page.goto('expenses/form');
  await page.getByLabel('Vendor', { exact: true }).fill(vendor);
  await page.getByLabel('Total', { exact: true }).pressSequentially('12.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
}

const expensesOf = async caller =>
  (await caller.get('/expenses')).items
    .map(({ vendor, amountMinor }) => `${vendor} ${amountMinor}`)
    .sort();

test.use({ serviceWorkers: 'allow' });

test('an expense saved offline outlives its tab, and arrives on reconnect', async ({
  page,
  context,
  server,
  signIn,
  watch,
}) => {
  const admin = await server.business();
  await installed(await signIn(admin));
  await context.setOffline(true);
  await expect(page.getByText('Offline.')).toBeVisible();
  await addExpense(page, 'Redfern Fuel');
  await page.close();

  const reopened = watch(await context.newPage());
  await reopened.goto('expenses');
  await expect(reopened.getByText('Redfern Fuel')).toBeVisible();
  expect(await expensesOf(admin)).toEqual([]);
  await context.setOffline(false);

  await expect(reopened.getByText('Offline.')).toBeHidden();
  await expect.poll(() => expensesOf(admin)).toEqual(['Redfern Fuel 1250']);
});

test('two tabs share one queue: nothing is lost or doubled', async ({
  page,
  context,
  server,
  signIn,
  watch,
}) => {
  const admin = await server.business();
  await installed(await signIn(admin));
  const second = watch(await context.newPage());
  await context.setOffline(true);
  await addExpense(page, 'First tab');
  await page.goto('expenses');
  await addExpense(second, 'Second tab');
  await expect(page.getByText('Second tab')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => expensesOf(admin)).toEqual(['First tab 1250', 'Second tab 1250']);
  await expect(page.getByText(/(First|Second) tab/)).toHaveCount(2);
});
