import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { addDays, dateIn } from '@vanclerk/core';
import { addJobFor, IN_COLOGNE, openExport } from '../support/expenses';
import { anyPhoto, EXPENSE, readDraft } from '../support/samples';
import { STUBBED_FIELDS } from '../support/stubReader';
import { DESKTOP, expect, test } from './support/fixtures';
import { textbox, shown } from './support/page';

const button = (page, name) => page.getByRole('button', { name });
const text = (page, words) => shown(page, words).first();

async function choose(page, field, option) {
  await button(page, new RegExp(`^${field},`)).click();
  await page.getByRole('radio', { name: option }).click();
}

async function pickSample(page, opener, name) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, opener).click();
  await page.getByText('Choose a PDF or file').click();
  await (
    await choosing
  ).setFiles(fileURLToPath(new URL(`../../dev/samples/${name}`, import.meta.url)));
}

test('an expense is entered with its receipt and a split, corrected, and deleted', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const [heater, leak] = [await addJobFor(admin), await addJobFor(admin, 'Leak repair')];
  const saved = async () => (await admin.get('/expenses')).items;
  async function isRefused(field, typed, message, corrected) {
    await textbox(page, field).fill(typed);
    await button(page, 'Save').click();
    await expect(textbox(page, field)).toHaveAccessibleDescription(message);
    await textbox(page, field).fill(corrected);
  }
  await signIn(admin, 'expenses');
  await button(page, 'New expense').click();
  await pickSample(page, 'Add receipt', 'receipt.jpg');
  await textbox(page, 'Vendor').fill('<b>x</b> =1+1');
  await isRefused('Total', '-5', 'Enter more than zero.', '107.25');
  await isRefused('Tax', '200', 'Tax can’t be more than the total.', '7.25');
  await choose(page, 'Job', 'Water heater swap');
  await page.getByRole('switch', { name: 'Bill to client' }).click();
  await textbox(page, 'Markup').fill('20');
  await expect(text(page, '$107.25 + 20% = $128.70')).toBeVisible();
  await button(page, 'Split over jobs').click();
  await choose(page, 'Also for', 'Leak repair');
  await isRefused('Its share', '110', 'The splits are $2.75 more than the total.', '7.25');
  await button(page, 'Add item').click();
  await textbox(page, 'Item').fill('Ball valve');
  await textbox(page, 'Quantity').fill('4');
  await textbox(page, 'Unit price').fill('25');
  await button(page, 'Done').click();
  await button(page, /^Rates/).click();
  await textbox(page, 'Rate').fill('7.25');
  await textbox(page, 'Net').fill('100');
  await button(page, 'Done').click();
  expect(await saved()).toEqual([]);

  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: '<b>x</b> =1+1' })).toBeVisible();
  await expect.poll(saved).toMatchObject([
    {
      amountMinor: 10725,
      taxes: [{ rate: 0.0725, netMinor: 10000, taxMinor: 725 }],
      lines: [{ description: 'Ball valve', totalMinor: 10000 }],
      jobId: heater.id,
      markup: 0.2,
      splits: [{ jobId: leak.id, amountMinor: 725 }],
      attachmentId: expect.any(String),
    },
  ]);

  await pickSample(page, 'Replace receipt', 'supplier-invoice.pdf');
  await expect(text(page, 'Dana added the PDF')).toBeVisible();
  await button(page, 'Edit expense').click();
  await textbox(page, 'Vendor').fill('Harlow Hardware');
  await button(page, 'Remove this split').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Dana changed the vendor, job')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page, 'Delete expense').click();
  await expect(text(page, 'No expenses yet')).toBeVisible();
  await expect.poll(saved).toEqual([]);
  expect((await admin.get('/attachments')).items).toEqual([]);
});

test('the owner pays what is due, repays a member, and finds a word on a receipt', async ({
  page,
  server,
  signIn,
  stubReader,
}) => {
  const admin = await server.business();
  const marco = await server.join(admin, 'technician');
  const today = dateIn(Date.now(), 'America/New_York');
  const invoice = { ...EXPENSE, docType: 'supplier_invoice', isPaid: false };
  await admin.post('/expenses', { ...invoice, vendor: 'Late Supply', dueDate: addDays(today, -3) });
  await admin.post('/expenses', {
    ...invoice,
    vendor: 'Later Supply',
    dueDate: addDays(today, 20),
  });
  stubReader.reads(STUBBED_FIELDS, { text: '1 EXPANSION TANK 42.90' });
  await marco.post('/expenses', {
    ...EXPENSE,
    paidBy: 'member',
    draftId: (await readDraft(marco)).id,
  });
  await marco.post('/expenses', { ...EXPENSE, paidBy: 'member', amountMinor: 530, isRefund: true });
  await signIn(admin, 'expenses');

  await button(page, /Unpaid.*2 expenses/).click();
  await expect(button(page, 'Supply')).toHaveText([/Late Supply.*Overdue/, /Later Supply.*Due/]);
  await button(page, 'Late Supply').click();
  await button(page, 'Mark paid').click();
  await button(page, 'Back').click();
  await expect(button(page, 'Supply')).toHaveText([/Later Supply/]);

  await button(page, 'Filter').click();
  await page.getByRole('radio', { name: 'To repay' }).click();
  await button(page, 'Show 2 expenses').click();
  await expect(text(page, 'Is owed $100.00')).toBeVisible();
  await button(page, 'Mark repaid').click();
  await expect(text(page, 'Has Marco Ruiz been repaid $100.00?')).toBeVisible();
  await button(page, 'Mark repaid').last().click();
  await expect(text(page, 'Nothing to repay')).toBeVisible();
  await expect
    .poll(async () => (await marco.get('/expenses')).items.filter(one => one.repaidAt))
    .toHaveLength(2);

  await page.getByRole('searchbox').fill('expansion');
  await button(page, 'Show 1 more from all expenses').click();
  await button(page, 'Harlow Hardware').click();
  await expect(text(page, 'Dana marked it repaid')).toBeVisible();
  await expect(button(page, 'Delete')).toBeHidden();
});

test("a failed draft is entered by hand while offline, with no date made up and the member's last way to pay", async ({
  page,
  context,
  server,
  signIn,
  stubReader,
}) => {
  const marco = await server.join(await server.business(), 'technician');
  await marco.post('/expenses', { ...EXPENSE, category: 'tools', paidBy: 'member' });
  stubReader.fails();
  const draft = await readDraft(marco);
  await signIn(marco, `drafts/${draft.id}?enter=manually`);
  await textbox(page, 'Vendor').fill('harl');
  await context.setOffline(true);
  await button(page, 'Harlow Hardware').click();
  await textbox(page, 'Total').fill('12.50');
  await button(page, /^Confirm/).click();
  await expect(text(page, 'Fill this in.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2026-10-16');
  await button(page, /^Confirm/).click();
  await expect(text(page, 'Expense saved')).toBeVisible();

  await context.setOffline(false);

  await expect
    .poll(async () => (await marco.get('/expenses')).items[0])
    .toMatchObject({
      draftId: draft.id,
      attachmentId: draft.sourceAttachmentId,
      amountMinor: 1250,
      category: 'tools',
      paidBy: 'member',
    });
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`seen in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('an expense of the 1st is in that month, and a full return leaves a month at zero', async ({
      page,
      server,
      signIn,
    }) => {
      const admin = await server.business();
      await admin.post('/expenses', { ...EXPENSE, date: '2026-10-01' });
      await admin.post('/expenses', { ...EXPENSE, date: '2026-09-30' });
      await admin.post('/expenses', { ...EXPENSE, date: '2026-09-30', isRefund: true });
      await signIn(admin, 'expenses?month=2026-10');

      await expect(button(page, 'Harlow Hardware')).toHaveText([/Oct 1\b/]);
      await button(page, 'Oct 2026').click();
      await expect(
        page.getByRole('dialog').getByRole('radio', { name: 'October 2026' }),
      ).toContainText('$105.30');
      await expect(
        page.getByRole('dialog').getByRole('radio', { name: 'September 2026' }),
      ).toContainText('$0.00');
    });
  });
}

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test("a German export's sums equal the screen's, and every receipt is in it", async ({
    page,
    server,
    signIn,
  }) => {
    const admin = await server.business(IN_COLOGNE);
    for (const values of [
      { vendor: 'Müller', amountMinor: 1250, taxMinor: 200 },
      { vendor: 'Müller', amountMinor: 1250, taxMinor: 200 },
      { vendor: 'Rohr; Brandt', amountMinor: 238000, taxMinor: 38000, date: '2026-10-01' },
      { vendor: 'Rohr; Brandt', amountMinor: 11900, taxMinor: 1900, isRefund: true },
      { vendor: 'September', date: '2026-09-30' },
    ]) {
      const { id } = await admin.post('/expenses', { ...EXPENSE, ...values });
      await admin.upload({ kind: 'receipt', expenseId: id }, await anyPhoto());
    }
    await signIn(admin, 'expenses?month=2026-10');

    await button(page, 'Exportieren').click();
    const downloading = page.waitForEvent('download');
    await button(page, 'ZIP exportieren').click();
    const { rows, receipts } = openExport(await readFile(await (await downloading).path()), ';');

    const sumOf = column =>
      rows.reduce((sum, row) => sum + Number(row[column].replace(',', '')), 0);
    expect([sumOf('Gesamt'), sumOf('Steuer')]).toEqual([228600, 36500]);
    await expect(text(page, '2.286,00 €')).toBeVisible();
    await expect(text(page, '365,00 €')).toBeVisible();
    await expect(text(page, '4 Ausgaben, alle mit Beleg')).toBeVisible();
    expect(receipts).toEqual(rows.map(row => `receipts/${row.Belegdatei}`));
    expect(receipts).toHaveLength(4);
  });
});
