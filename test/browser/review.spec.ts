import { FENWICK_ORDER, workOrderPdf } from '@vanclerk/dev/samples/index';
import { anyPhoto, EXPENSE, readDraft } from '../support/samples';
import { DESKTOP, expect, test } from './support/fixtures';
import { button, field, itemsOf, pick, sample } from './support/page';

test('a corrected vendor and category survive a reload, and come back on the next receipt', async ({
  page,
  server,
  signIn,
  stubReader,
}) => {
  const { admin, technician } = await server.team();
  const misread = { ...EXPENSE, vendor: 'HRLW HDW 0042', category: 'fuel' };
  stubReader.reads(misread);
  await signIn(admin, `drafts/${(await readDraft(technician)).id}`);

  await field(page, 'Vendor').fill('Harlow Hardware');
  await button(page, 'Category, Fuel').click();
  await page.getByRole('radio', { name: 'Tools' }).click();
  await button(page, 'Full screen').click();
  await button(page, 'Back').click();
  await page.reload();
  await expect(field(page, 'Vendor')).toHaveValue('Harlow Hardware');
  await button(page, 'Confirm $105.30').click();

  stubReader.reads({ ...misread, amountMinor: 1999 });
  await button(page, 'Capture').click();
  await pick(page, 'Gallery', await anyPhoto());
  await expect(field(page, 'Total')).toHaveValue('$19.99');
  await expect(field(page, 'Vendor')).toHaveValue('Harlow Hardware');
  await expect(button(page, 'Category, Tools')).toBeVisible();
});

test('the same receipt from two members is flagged, and only the admin can compare them', async ({
  page,
  otherPage,
  server,
  signIn,
  stubReader: _,
}) => {
  const { admin, technician } = await server.team();
  const tess = await server.join(admin, 'technician', 'Tess Okafor');
  const hers: any = await tess.post('/expenses', {
    ...EXPENSE,
    draftId: (await readDraft(tess)).id,
  });
  const { id } = await readDraft(technician);

  const received = [];
  page.on('response', response => received.push(response.text().catch(() => '')));
  await signIn(technician, `drafts/${id}`);
  await expect(page.getByText('Someone on your team already has one like it.')).toBeVisible();
  await expect(button(page, 'Compare').or(page.getByText('Tess'))).toBeHidden();
  expect(
    (await Promise.all(received)).filter(
      body => body.includes(hers.id) || body.includes(hers.attachmentId),
    ),
  ).toEqual([]);

  await signIn(admin, `drafts/${id}`, otherPage);
  await expect(otherPage.getByText('Tess saved one like it')).toBeVisible();
  await button(otherPage, 'Compare').click();
  await expect(otherPage.getByRole('dialog').getByLabel('Page 1 of 1')).toHaveCount(2);
  await button(otherPage, 'Same one, discard draft').click();
  await expect.poll(() => admin.get(`/drafts/${id}`)).toMatchObject({ status: 'discarded' });
  await button(otherPage, 'Undo').click();
  await expect(otherPage.getByText('1 draft to review')).toBeVisible();
  await expect.poll(() => admin.get(`/drafts/${id}`)).toMatchObject({ status: 'ready' });
});

test('a supplier invoice that names J-0042 lands on that job, and updates its parts', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await admin.patch(`/businesses/${admin.member.businessId}`, { nextJobNumber: 42 });
  const place = { client: { name: 'Grace Lee' }, site: { address: '218 Alder Street' } };
  const job = await admin.post('/jobs', { ...place, title: 'Water heater swap' });
  await admin.post('/parts', { name: 'Flex hose', sku: 'FH-018', unitCostMinor: 950, stockQty: 2 });
  await signIn(admin, 'capture');

  await page.getByRole('radio', { name: 'Supplier invoice' }).click();
  await pick(page, 'PDF', await sample('supplier-invoice.pdf'));
  await expect(page.getByText('J-0042 is printed on the document')).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByText('Cost $9.50 → $11.00 · Stock 2 → 8')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Flex hose' }).click();
  await button(page, /^Confirm/).click();

  await expect
    .poll(() => itemsOf(admin, '/expenses'))
    .toMatchObject([{ jobId: job.id, number: 'CPS-77410', dueDate: '2026-11-12', isPaid: false }]);
  expect(await itemsOf(admin, '/parts')).toMatchObject([{ unitCostMinor: 1100, stockQty: 8 }]);
});

test('a work order becomes a job for a new client, and the next one for the known client', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  await signIn(admin, 'capture');

  await pick(page, 'PDF', await sample('work-order.pdf'));
  await button(page, 'Change type').click();
  await button(page, 'Read as a work order').click();
  await expect(page.getByText('New client', { exact: true })).toBeVisible({ timeout: 60_000 });
  await button(page, 'Confirm').click();

  const next = await workOrderPdf({ ...FENWICK_ORDER, number: 'WO-3319', title: 'Dripping tap' });
  await button(page, 'Capture').click();
  await page.getByRole('radio', { name: 'Work order' }).click();
  await pick(page, 'PDF', { name: 'next.pdf', bytes: next });
  await expect(page.getByText('Already known')).toBeVisible({ timeout: 60_000 });
  await button(page, 'Confirm').click();

  await expect.poll(() => itemsOf(admin, '/jobs')).toHaveLength(2);
  const clients = await itemsOf(admin, '/clients');
  expect(clients).toMatchObject([
    { name: 'Fenwick Lettings', sites: [{ address: FENWICK_ORDER.site }] },
  ]);
  const jobs = await itemsOf(admin, '/jobs');
  const first = jobs.find(job => job.orderReference === 'WO-3318');
  expect(first).toMatchObject({
    title: 'No hot water',
    preferredDate: '2026-10-19',
    clientId: clients[0].id,
  });
  const attachedTo = (await itemsOf(admin, '/attachments')).map(({ jobId }) => jobId);
  expect(attachedTo.sort()).toEqual(jobs.map(({ id }) => id).sort());
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('dropped and pasted files make a pile that is cleared by keyboard alone', async ({
    page,
    server,
    signIn,
    stubReader,
  }) => {
    const admin = await server.business();
    const doubt = { page: null, box: null, doubt: 'hard_to_read', alternatives: [] };
    stubReader.reads(EXPENSE, { evidence: { amountMinor: doubt } });
    await signIn(admin, 'drafts');
    await expect(page.getByText('Nothing to review')).toBeVisible();

    for (const [index, how] of ['drop', 'paste', 'drop'].entries()) {
      await page.evaluate(
        ([type, bytes]: any) => {
          const data = new DataTransfer();
          data.items.add(new File([new Uint8Array(bytes)], 'scan.jpg', { type: 'image/jpeg' }));
          dispatchEvent(
            type === 'drop'
              ? new DragEvent(type, { dataTransfer: data })
              : new ClipboardEvent(type, { clipboardData: data }),
          );
        },
        [how, [...(await anyPhoto()).bytes]],
      );
      await expect(page.getByText(`${index + 1} to review`, { exact: true })).toBeVisible();
    }

    await page.keyboard.press('Alt+ArrowDown');
    await expect(page.getByText('1 of 3')).toBeVisible();
    await page.keyboard.press('Alt+x');
    for (const [heading, total] of [
      ['1 of 2 · Becomes an expense', '12.50'],
      ['Becomes an expense', '7'],
    ]) {
      await expect(page.getByText(heading, { exact: true })).toBeVisible();
      await page.keyboard.press('ControlOrMeta+Enter');
      await expect(field(page, 'Total')).toBeFocused();
      await page.keyboard.type(total);
      await page.keyboard.press('ControlOrMeta+Enter');
    }

    await expect(page.getByText('Nothing to review')).toBeVisible();
    const totals = async () =>
      (await itemsOf(admin, '/expenses')).map(one => one.amountMinor).sort();
    await expect.poll(totals).toEqual([1250, 700]);
  });
});
