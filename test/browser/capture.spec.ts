import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { anyPhoto } from '../support/samples';
import { expect, test } from './support/fixtures';
import { button, field, itemsOf, pick, sample, shown } from './support/page';

const HARLOW = { vendor: 'Harlow Hardware', date: '2026-10-15', amountMinor: 10530, taxMinor: 780 };
const receipt = await sample('receipt.jpg');

/** Resolves with a function that tells how many taps there have been since. */
async function countTaps(page) {
  const count = await page.evaluateHandle(() => {
    const counter = { taps: 0 };
    addEventListener('pointerdown', () => counter.taps++, true);
    return counter;
  });
  return () => count.evaluate(({ taps }) => taps);
}

test('acceptance check 6: three taps lead from Today to a saved expense with its receipt', async ({
  server,
  signIn,
  pageWithCamera,
}) => {
  const { technician } = await server.team();
  const page = await signIn(technician, '', await pageWithCamera(receipt.bytes));
  const taps = await countTaps(page);

  await button(page, 'Capture').click();
  await button(page, 'Take photo').click();
  await expect(field(page, 'Vendor')).toHaveValue('Harlow Hardware', { timeout: 60_000 });
  await expect(page.getByText('$97.50 + $7.80 = $105.30')).toBeVisible();
  await expect(field(page, 'Where this was read')).toBeVisible();
  const [draft] = await itemsOf(technician, '/drafts');
  expect(draft).toMatchObject({ status: 'ready', fields: HARLOW });
  expect(await itemsOf(technician, '/expenses')).toEqual([]);
  await button(page, 'Confirm $105.30').click();

  await expect(page.getByText('No jobs today')).toBeVisible();
  expect(await taps()).toBe(3);
  await button(page, 'View').click();
  await expect
    .poll(() => itemsOf(technician, '/expenses'))
    .toMatchObject([{ ...HARLOW, attachmentId: draft.sourceAttachmentId }]);
  await expect(page).toHaveURL(/\/expenses\/[0-9a-f-]{36}$/);
});

test('a pile of five takes thirteen taps', async ({
  server,
  signIn,
  pageWithCamera,
  stubReader: _,
}) => {
  const admin = await server.business();
  const page = await signIn(admin, '', await pageWithCamera(receipt.bytes));
  const taps = await countTaps(page);

  await button(page, 'Capture').click();
  await page.getByRole('radio', { name: 'Several' }).click();
  for (let shot = 1; shot <= 5; shot++) {
    await button(page, 'Take photo').click();
    await expect(button(page, `Remove document ${shot}?`)).toBeAttached();
  }
  await button(page, 'Done').click();
  for (let position = 1; position <= 5; position++) {
    await expect(page.getByText(`${position} of 5`)).toBeVisible();
    await button(page, 'Confirm $105.30').click();
  }
  await expect(page.getByText('No jobs today')).toBeVisible();
  expect(await taps()).toBe(2 * 5 + 3);
  await expect.poll(() => itemsOf(admin, '/expenses')).toHaveLength(5);
});

test('two pages make one document, also if the app is closed before Done', async ({
  server,
  signIn,
  pageWithCamera,
  stubReader,
}) => {
  stubReader.reads({});
  const page = await signIn(
    await server.business(),
    'capture',
    await pageWithCamera((await anyPhoto()).bytes),
  );

  await page.getByRole('radio', { name: 'Multi-page' }).click();
  await button(page, 'Take photo').click();
  await button(page, 'Take photo').click();
  await expect(shown(page, '2 pages')).toBeVisible();

  await page.goto(`${server.url}/app/`);
  await button(page, /^Unfinished document.*2 pages/).click();
  await button(page, 'Done').click();
  await button(page, 'Next page').click();
  await expect(field(page, 'Page 2 of 2')).toBeVisible();
});

test('acceptance check 7: a failed reading is entered manually, and keeps its image', async ({
  page,
  server,
  signIn,
  stubReader,
}) => {
  const admin = await server.business();
  stubReader.fails();
  await signIn(admin, 'capture');

  await pick(page, 'Gallery', receipt);
  await expect(page.getByText('Couldn’t be read')).toBeVisible();
  const [draft] = await itemsOf(admin, '/drafts');
  expect(draft.status).toBe('failed');
  await page.goto('drafts');
  await button(page, 'Enter manually').click();

  await expect(field(page, 'Page 1 of 1')).toBeVisible();
  await expect(field(page, 'Date')).toHaveValue('');
  await field(page, 'Vendor').fill('Harlow Hardware');
  await field(page, 'Date').fill('2026-10-15');
  await field(page, 'Total').fill('105.30');
  await button(page, 'Confirm $105.30').click();
  await expect
    .poll(() => itemsOf(admin, '/expenses'))
    .toMatchObject([{ amountMinor: 10530, attachmentId: draft.sourceAttachmentId }]);
});

test('receipts taken offline outlive the app: one becomes a draft, and one entered by hand an expense', async ({
  page,
  context,
  server,
  signIn,
  watch,
  stubReader: _,
}) => {
  const admin = await server.business();
  await signIn(admin, 'capture');
  await expect(button(page, 'Gallery')).toBeVisible();
  await context.setOffline(true);

  await pick(page, 'Gallery', receipt);
  await button(page, 'Review later').click();
  await button(page, 'Capture').click();
  await pick(page, 'Gallery', await anyPhoto());
  await button(page, 'Enter manually').click();
  await field(page, 'Vendor').fill('Redfern Fuel');
  await field(page, 'Date').fill('2026-10-14');
  await field(page, 'Total').fill('68.40');
  await button(page, 'Confirm $68.40').click();
  await expect(page.getByText('2 photos waiting')).toBeVisible();
  await page.close();
  expect(await itemsOf(admin, '/attachments')).toEqual([]);

  await context.setOffline(false);
  const reopened = watch(await context.newPage());
  await reopened.clock.install({ time: Date.now() + 72 * 3600_000 });
  await reopened.goto('drafts');
  await expect(button(reopened, /\$105\.30.*Ready/)).toBeVisible();
  await expect
    .poll(() => itemsOf(admin, '/expenses'))
    .toMatchObject([{ vendor: 'Redfern Fuel', attachmentId: expect.any(String) }]);
});

test('a turned photo and a HEIC named .jpg are read and shown upright, and an SVG named so is refused', async ({
  page,
  server,
  signIn,
}) => {
  const admin = await server.business();
  const turned = await sharp(receipt.bytes).rotate(270).withMetadata({ orientation: 6 }).toBuffer();
  const heic = await readFile(new URL('../support/documents/receipt.heic', import.meta.url));
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="90" height="90"/>';
  await signIn(admin, 'capture');
  await pick(page, 'Gallery', ...[turned, heic, svg].map(bytes => ({ name: 'photo.jpg', bytes })));

  const shownShape = () =>
    field(page, 'Page 1 of 1')
      .locator('img')
      .evaluate((image: HTMLImageElement) => image.naturalHeight / image.naturalWidth);
  async function showsUpright(original) {
    const { width, height } = await sharp(original).metadata();
    await expect.poll(shownShape).toBeCloseTo(height / width);
  }

  await expect(field(page, 'Total')).toHaveValue('$105.30', { timeout: 60_000 });
  await expect(field(page, 'Vendor')).toHaveValue(HARLOW.vendor);
  await showsUpright(receipt.bytes);
  await button(page, 'Skip').click();

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(field(page, 'Total')).toHaveValue('$42.90', { timeout: 60_000 });
  await showsUpright(heic);
  await button(page, 'Skip').click();

  await expect(page.getByText('This file is neither a photo nor a PDF.')).toBeVisible();
  await button(page, 'Discard').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('1 of 3')).toBeVisible();
  expect(await itemsOf(admin, '/attachments')).toHaveLength(2);
});
