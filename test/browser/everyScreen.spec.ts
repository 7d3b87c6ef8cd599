import { readdir, readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import { signInDirectly } from '@vanclerk/dev/caller';
import { seedIfEmpty } from '@vanclerk/dev/demo/index';
import { TEAM } from '@vanclerk/dev/demo/team';
import { DESKTOP, expect, PHONE, test as base } from './support/fixtures';

/** A screen's registered path, words that show once it has loaded, and what to open on it. */
type Visit = [path: string, words: string, more?: { record?; query?: string; sheet?: RegExp }];

const having = (name: string, value: unknown) => record => record[name] === value;
const jobUnderWay = having('status', 'in_progress');
const harlow = draft => /harlow/i.test(draft.fields?.vendor);

const AS_ADMIN: Visit[] = [
  ['', 'Today’s jobs'],
  ['schedule', 'Unscheduled', { query: 'view=week', sheet: /^Sump pump check/ }],
  ['more', 'Dana Whitfield'],
  ['expenses', 'By category', { sheet: /^Export$/ }],
  ['expenses/list', 'Materials', { sheet: /^Filter/ }],
  ['expenses/:id', 'History'],
  ['expenses/form', 'Vendor', { sheet: /^Category/ }],
  ['clients', 'Birchwood Dental'],
  ['clients/:id', 'Sites', { record: having('name', 'Grace Lee'), sheet: /^Add site/ }],
  ['clients/form', 'Site address'],
  ['requests', 'Noisy boiler'],
  ['requests/:id', 'Preferred date'],
  ['requests/form', 'Description', { sheet: /^Client,/ }],
  ['quotes', 'Accepted'],
  ['quotes/:id', 'Line items', { record: having('status', 'draft'), sheet: /^Send quote/ }],
  ['quotes/form', 'Line items'],
  ['jobs/:id', 'Scan part', { record: jobUnderWay, query: 'tab=parts', sheet: /^From list/ }],
  ['jobs', 'In progress'],
  ['jobs/form', 'Time and team'],
  ['invoices', 'Owed to you'],
  ['invoices/:id', 'Payments', { record: having('status', 'sent'), sheet: /^Record payment/ }],
  ['invoices/form', 'Line items', { record: having('status', 'draft'), query: 'id=:id' }],
  ['parts', 'Low stock'],
  ['parts/:id', 'Used on jobs', { record: having('sku', 'BV-075') }],
  ['parts/scan', 'Type code', { sheet: /^Type code/ }],
  ['parts/form', 'Barcode'],
  ['capture', 'Work order'],
  ['drafts', 'Net + tax = total'],
  ['drafts/:id', 'Possible duplicate', { record: draft => draft.duplicate, sheet: /^Compare/ }],
  ['files/:id', 'Photo by', { record: having('kind', 'photo') }],
  ['assistant', 'What needs doing?'],
  ['clients/import', 'Choose a file'],
  ['parts/import', 'Choose a file'],
  ['settings', 'Priya Raman', { sheet: /^Invite$/ }],
  ['settings/business', 'Getting paid'],
  ['settings/rates', 'Hourly rate', { sheet: /^Add rate/ }],
  ['settings/cards', 'How it works'],
  ['settings/categories', 'Built in'],
  ['needs-attention', 'Nothing needs attention'],
];

const AS_TECHNICIAN: Visit[] = [
  ['schedule', 'Marco Ruiz'],
  ['', 'Today’s jobs'],
  ['expenses', 'Expenses'],
  ['jobs/:id', 'Take photo', { record: jobUnderWay, sheet: /^Complete job/ }],
  ['drafts/:id', 'Net + tax = total', { record: harlow }],
];

// A worker fixture of its own gives this file a server with an empty database.
const test = base.extend<object, { demo: unknown }>({
  demo: [
    async ({ server }, use) => use(await seedIfEmpty(server.services)),
    { scope: 'worker', auto: true, timeout: 240_000 },
  ],
});
test.describe.configure({ mode: 'default', timeout: 300_000 });

async function addressOf([path, , { record = Boolean, query } = {}]: Visit, caller) {
  const address = [path, query].filter(Boolean).join('?');
  if (!address.includes(':id')) {
    return address;
  }
  const collection = path.split('/')[0].replace('files', 'attachments');
  const find = async () => (await caller.get(`/${collection}`)).items.find(record);
  await expect.poll(find).toBeDefined();
  return address.replace(':id', (await find()).id);
}

async function expectAccessible(page, what: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes: [node] }) => `${id}: ${node.failureSummary} ${node.html}`);
  expect.soft(serious, what).toEqual([]);
}

/** Alternates between a phone and a desktop. */
async function walk(page, caller, visits: Visit[]) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  for (const [index, visit] of visits.entries()) {
    const [path, words, { sheet } = {}] = visit;
    await test.step(`/${path}`, async () => {
      await page.setViewportSize((index % 2 ? DESKTOP : PHONE).viewport);
      await page.goto(await addressOf(visit, caller));
      const loaded = page.getByRole('main').getByText(words).filter({ visible: true });
      await expect.soft(loaded.first()).toBeVisible();
      await expectAccessible(page, `/${path}`);
      if (sheet) {
        await page.getByRole('button', { name: sheet }).first().click();
        await expect(page.getByRole('dialog')).toBeVisible();
        await expectAccessible(page, `/${path} with its sheet`);
      }
    });
  }
}

/** Read from the source, since the registry's components don't load outside the app. */
async function registeredPaths() {
  const features = new URL('../../app/src/features/', import.meta.url);
  const files = await readdir(features, { recursive: true });
  const sources = await Promise.all(
    files
      .filter(file => /screens[\\/]index\.ts$/.test(file))
      .map(file => readFile(new URL(file, features), 'utf8')),
  );
  return [...sources.join().matchAll(/path: '(.*?)'/g)].map(([, path]) => path);
}

test('every screen opens for an admin, with no error and nothing serious for axe', async ({
  server,
  signIn,
}) => {
  expect(AS_ADMIN.map(([path]) => path).sort()).toEqual((await registeredPaths()).sort());
  await walk(await signIn(TEAM.dana), await signInDirectly(server.app, TEAM.dana.email), AS_ADMIN);
});

test('so do a technician’s main screens', async ({ server, signIn }) => {
  const marco = await signInDirectly(server.app, TEAM.marco.email);
  await walk(await signIn(TEAM.marco), marco, AS_TECHNICIAN);
});
