import { randomUUID } from 'node:crypto';
import { businesses } from '@vanclerk/server/features/businesses/model';
import { expect, test } from 'vitest';
import { anyPhoto, EXPENSE, readDraft } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

const pathFor = ({ member }) => `/businesses/${member.businessId}`;
const refusedFields = async (caller, patch) =>
  (await refusal(422, caller.request('PATCH', pathFor(caller), patch))).fields;
const taxRate = (name, rate, isDefault = false) => ({
  id: randomUUID(),
  name,
  rate,
  isDefault,
  wording: null,
});

test('only an admin changes the business, and a logo has to be one', async () => {
  const { admin, dispatcher } = await server.team();
  const [logo, capture] = [
    await admin.upload({ kind: 'logo' }, await anyPhoto()),
    await admin.upload({}, await anyPhoto()),
  ];

  await refusal(403, dispatcher.request('PATCH', pathFor(admin), { name: 'Mine' }));
  expect(await refusedFields(admin, { logoAttachmentId: capture.id })).toHaveProperty(
    'logoAttachmentId',
  );
  expect(await admin.patch(pathFor(admin), { logoAttachmentId: logo.id })).toMatchObject({
    logoAttachmentId: logo.id,
  });
});

test('the named rates and the default rate stay in step', async () => {
  const admin = await server.business();

  expect(
    await admin.patch(pathFor(admin), {
      taxRates: [taxRate('Exempt', 0), taxRate('State', 0.08, true)],
    }),
  ).toMatchObject({ defaultTaxRate: 0.08 });
  expect((await admin.patch(pathFor(admin), { defaultTaxRate: 0.1 })).taxRates).toMatchObject([
    { isDefault: false },
    { isDefault: false },
    { name: 'Standard', rate: 0.1, isDefault: true },
  ]);
});

test('the currency changes only until a record holds money', async () => {
  const admin = await server.business();
  await admin.patch(pathFor(admin), { currency: 'cad' });
  await admin.post('/expenses', EXPENSE);

  expect((await refusedFields(admin, { currency: 'USD' })).currency).toMatch(/can’t change/);
});

test('a next number can be raised and not lowered', async () => {
  const admin = await server.business();
  await admin.patch(pathFor(admin), { nextInvoiceNumber: 250 });

  expect((await refusedFields(admin, { nextInvoiceNumber: 249 })).nextInvoiceNumber).toContain(
    '250 or more',
  );
});

test('an own category repeats no other, and stays while an expense uses it', async () => {
  const admin = await server.business();
  await admin.patch(pathFor(admin), { expenseCategories: ['Training'] });
  await admin.post('/expenses', { ...EXPENSE, category: 'Training' });

  expect(
    (await refusedFields(admin, { expenseCategories: ['Training', 'vehicule'] })).expenseCategories,
  ).toMatch(/already/);
  expect((await refusedFields(admin, { expenseCategories: [] })).expenseCategories).toMatch(
    /still use/,
  );
});

test('a deleted account leaves its name on its records, and nothing else', async () => {
  const { admin, technician } = await server.team();
  await technician.post('/expenses', EXPENSE);

  await technician.delete('/account');

  await refusal(401, technician.request('GET', '/account'));
  expect(await admin.get(`/members/${technician.member.id}`)).toMatchObject({
    name: 'Marco Ruiz',
    email: null,
    userId: null,
    active: false,
  });
  expect((await admin.get('/expenses')).items).toHaveLength(1);
  expect((await refusal(422, admin.request('DELETE', '/account'))).message).toMatch(/only admin/);
});

test('someone who works alone takes their business and its files with them', async () => {
  const admin = await server.business();
  const { attachmentId } = await admin.post('/expenses', {
    ...EXPENSE,
    draftId: (await readDraft(admin)).id,
  });
  const file = `${(await admin.get(`/attachments/${attachmentId}`)).storageKey}/1.jpg`;
  expect(await server.services.files.read(file)).not.toBeNull();

  await admin.delete('/account');

  expect(await server.services.database.count(businesses, { id: admin.member.businessId })).toBe(0);
  await expect.poll(() => server.services.files.read(file), { timeout: 10_000 }).toBeNull();
});
