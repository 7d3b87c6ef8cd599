import { billableReceipt, cash, quotedJob, sentInvoice } from '../support/billing';
import { expect, test } from './support/fixtures';
import { tap } from './support/page';

const balanceOn = page => page.getByRole('group', { name: 'Balance' });

async function enterPayment(page, amount) {
  await tap(page, 'Record payment');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByLabel('Amount', { exact: true }).fill(amount);
}

test('acceptance check 3 and acceptance check 4: a part payment leaves 50.00, and 70.00 more is refused', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await signIn(admin, `jobs/${(await quotedJob(admin)).id}`);

  await tap(page, 'Create invoice');
  await expect(balanceOn(page)).toContainText('$110.00');
  await enterPayment(page, '60.00');
  await tap(page, 'Save payment');
  await expect(balanceOn(page)).toContainText(/\$50\.00.*Partly paid/);

  await enterPayment(page, '70.00');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That is $20.00 over the balance.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save payment' })).toBeDisabled();
  await expect
    .poll(() => admin.get('/invoices'))
    .toMatchObject({ items: [{ status: 'partly_paid', paidMinor: 6000 }] });
  expect((await admin.get('/payments')).items).toHaveLength(1);
});

test('a draft points out a receipt that repeats its parts and what the job has gained, and is edited offline', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const { id: jobId } = await quotedJob(admin);
  const lines = [{ description: 'COPPER PIPE 3/4', qty: 2, totalMinor: 10000 }];
  const receipt = await billableReceipt(admin, jobId, { lines });
  const { id } = await admin.post('/invoices', { jobId });
  await admin.post('/job-lines', { jobId, description: 'Copper pipe', qty: 2 });
  await signIn(admin, `invoices/${id}`);
  await expect(page.getByText('This may be billed twice')).toBeVisible();
  await context.setOffline(true);

  await tap(page, 'Don’t bill the receipt');
  await expect(balanceOn(page)).toContainText('$110.00');
  await expect(page.getByText('The job has 1 item that isn’t billed')).toBeVisible();
  await tap(page, 'Add');
  await tap(page, 'Send invoice');
  await expect(page.getByText('Give “Copper pipe” a price, or mark it free.')).toBeVisible();
  await tap(page, 'Set price');
  await page.getByRole('group', { name: 'Line 2' }).getByLabel('Unit price').fill('24');
  await tap(page, 'Save draft');
  await expect(balanceOn(page)).toContainText('$162.80');
  await context.setOffline(false);

  await expect
    .poll(() => admin.get(`/invoices/${id}`))
    .toMatchObject({ totalMinor: 16280, isDueDateChosen: false });
  expect(await admin.get(`/expenses/${receipt.id}`)).toMatchObject({
    billing: 'in_parts',
    billedJobIds: [],
  });
});

test('an overdue invoice is corrected downwards, refunded, and the refund reversed', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await admin.post('/payments', cash(await sentInvoice(admin, { dueDate: '2026-01-01' }), 6000));
  await sentInvoice(admin);
  await quotedJob(admin);
  await signIn(admin, 'invoices');
  await expect(page.getByRole('group', { name: 'Owed to you' })).toContainText(
    /\$160\.00.*overdue\$50\.00/,
  );
  await expect(page.getByRole('button', { name: '1 job to invoice' })).toContainText('$100.00');

  await page.getByRole('radio', { name: 'Overdue' }).click();
  await expect(page.getByText('INV-0002')).toBeHidden();
  await tap(page, /INV-0001/);
  await tap(page, 'More actions');
  await tap(page, /Correct invoice/);
  await page.getByLabel('Qty').fill('1');
  await tap(page, 'Issue corrected invoice');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(page.getByText('Replaces INV-0001')).toBeVisible();
  await expect(page.getByText('Refund due $5.00')).toBeVisible();

  await tap(page, 'Mark refunded');
  await tap(page, 'Save refund');
  await expect(page.getByText('Refund due').filter({ visible: true })).toHaveCount(0);
  await tap(page, /Refund · Cash/);
  await tap(page, 'Reverse refund');
  await expect(page.getByText('Reverse this refund?')).toBeVisible();
  await tap(page, 'Reverse refund');

  await expect(page.getByText('Reversed by Dana')).toBeVisible();
  await expect
    .poll(() => admin.get('/invoices?status=paid'))
    .toMatchObject({ items: [{ paidMinor: 5500, refundDueMinor: 500 }] });
});
