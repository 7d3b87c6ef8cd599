import { describe, expect, test } from 'vitest';
import { anyPhoto, EXPENSE, readDraft, whenRead } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';

const server = await serverForFile();

/** A draft that the reader has read as these fields and this text. */
function draftOf(caller, fields = {}, { text = '', ...options }: any = {}) {
  server.reader.reads({ ...EXPENSE, ...fields }, { text });
  return readDraft(caller, options);
}

const confirm = (caller, draft, values = {}) =>
  caller.post('/expenses', { ...EXPENSE, ...values, draftId: draft.id });

const reloaded = (caller, draft) => caller.get(`/drafts/${draft.id}`);
const duplicateOf = async (caller, draft) => (await reloaded(caller, draft)).duplicate;

describe('duplicates', () => {
  test('are found by file, by vendor and number, and by vendor, date and amount', async () => {
    const admin = await server.business();
    const file = await anyPhoto();
    const { id: expenseId } = await confirm(admin, await draftOf(admin, {}, { file }), {
      number: 'A-77',
    });
    const flagOn = async (fields, options = {}) => {
      const draft = await draftOf(admin, fields, options);
      await admin.delete(`/drafts/${draft.id}`);
      return draft.duplicate;
    };

    expect(await flagOn({ vendor: 'Misread' }, { file })).toEqual({
      reason: 'same_file',
      expenseId,
      draftId: null,
    });
    expect(await flagOn({ number: '#a77', amountMinor: 5 })).toMatchObject({
      reason: 'same_number',
      expenseId,
    });
    expect(await flagOn({ vendor: 'HARLOW HARDWARE INC' })).toMatchObject({
      reason: 'same_amount',
      expenseId,
    });
    expect(await flagOn({ number: 'A-77', isRefund: true })).toBeNull();
    expect(await flagOn({ number: 'A-77', vendor: 'Redfern Fuel' })).toBeNull();
    expect((await draftOf(await server.business(), {}, { file })).duplicate).toBeNull();
  });

  test('follow the other record when it is discarded, restored, confirmed, changed or deleted', async () => {
    const admin = await server.business();
    const first = await draftOf(admin);
    const second = await draftOf(admin);
    expect(await duplicateOf(admin, first)).toBeNull();
    expect(second.duplicate).toMatchObject({ draftId: first.id });

    await admin.patch(`/drafts/${first.id}`, { status: 'discarded' });
    expect(await duplicateOf(admin, second)).toBeNull();
    await admin.patch(`/drafts/${first.id}`, { status: 'ready' });
    expect(await duplicateOf(admin, second)).toMatchObject({ draftId: first.id });

    const { id } = await confirm(admin, first);
    expect(await duplicateOf(admin, second)).toMatchObject({ draftId: null, expenseId: id });
    await admin.patch(`/expenses/${id}`, { amountMinor: 999 });
    expect(await duplicateOf(admin, second)).toBeNull();

    const typed = await admin.post('/expenses', EXPENSE);
    expect(await duplicateOf(admin, second)).toMatchObject({ expenseId: typed.id });
    await admin.delete(`/expenses/${typed.id}`);
    expect(await duplicateOf(admin, second)).toBeNull();
  });

  test('tell a member who may not see the other only that it exists, also in the feed', async () => {
    const { admin, dispatcher, technician } = await server.team();
    const theirs = await dispatcher.post('/expenses', EXPENSE);
    const draft = await draftOf(technician);

    expect(draft.duplicate).toEqual({ reason: 'same_amount', expenseId: null, draftId: null });
    for (const path of ['/drafts', '/sync']) {
      const seen = JSON.stringify(await technician.get(path));
      expect(seen).toContain('same_amount');
      expect(seen).not.toContain(theirs.id);
    }
    expect(await duplicateOf(admin, draft)).toMatchObject({ expenseId: theirs.id });
    expect((await draftOf(dispatcher)).duplicate).toMatchObject({ expenseId: theirs.id });
  });

  test('include a work order that has already become a job', async () => {
    const admin = await server.business();
    const order = () =>
      draftOf(
        admin,
        { clientName: 'Fenwick Lettings', number: 'WO-3318', amountMinor: null },
        { docType: 'work_order' },
      );
    const { id: draftId } = await order();
    await admin.post('/jobs', {
      draftId,
      title: 'No hot water',
      client: { name: 'Fenwick' },
      site: { address: '27 Alder Court' },
    });

    expect((await order()).duplicate).toEqual({ reason: 'same_number', expenseId: null, draftId });
  });
});

describe('vendor memory', () => {
  const text = 'HRLW HDW\n1420 Foundry Road, Millbrook';
  const corrected = { vendor: 'Harlow Hardware', category: 'tools' };

  test('a correction made once holds for every member, and for the rest of the pile', async () => {
    const { admin, technician } = await server.team();
    const first = await draftOf(technician, { vendor: 'HRLW HDW' }, { text });
    const waiting = await draftOf(technician, { vendor: 'HRLW HDW' }, { text });
    await confirm(technician, first, corrected);

    const next = await draftOf(admin, { vendor: 'Hrlw Hdw Inc.' }, { text });
    expect(next).toMatchObject({ fields: corrected, vendorAsRead: 'Hrlw Hdw Inc.' });
    expect(next.doubts).toEqual({});
    expect((await reloaded(technician, waiting)).fields).toMatchObject(corrected);
    const elsewhere = await draftOf(await server.business(), { vendor: 'HRLW HDW' }, { text });
    expect(elsewhere.fields.vendor).toBe('HRLW HDW');
  });

  test('a correction to the saved expense holds too', async () => {
    const admin = await server.business();
    const { id } = await confirm(admin, await draftOf(admin), { category: 'fuel' });
    await admin.patch(`/expenses/${id}`, { vendor: 'Harlow’s', category: 'rental' });

    expect((await draftOf(admin)).fields).toMatchObject({ vendor: 'Harlow’s', category: 'rental' });
  });

  test('it is in doubt where only the name, or only the letterhead, is the same', async () => {
    const admin = await server.business();
    await confirm(admin, await draftOf(admin, { vendor: 'Welcome' }, { text }), corrected);

    const otherShop = await draftOf(
      admin,
      { vendor: 'Welcome' },
      { text: 'Welcome\n9 Quarry Lane' },
    );
    const unreadLogo = await draftOf(admin, { vendor: null }, { text });

    expect(otherShop.evidence.vendor).toMatchObject({
      doubt: 'unconfirmed',
      alternatives: [{ value: 'Welcome' }],
    });
    expect(unreadLogo).toMatchObject({ fields: corrected, doubts: { vendor: 'unconfirmed' } });
  });
});

describe('the suggested job', () => {
  const addJob = (admin, address, assigneeIds = []) =>
    admin.post('/jobs', {
      title: 'Repair',
      client: { name: 'Grace Lee' },
      site: { address },
      assigneeIds,
    });
  const suggestion = ({ fields, jobReason }) => [fields.jobId, jobReason];

  test('comes from its number or its site, among the jobs that the capturer may see', async () => {
    const { admin, technician } = await server.team();
    const own = await addJob(admin, '218 Alder Street, Millbrook', [technician.member.id]);
    const other = await addJob(admin, '40 Mill Road');
    const suggestedBy = async (caller, text) => suggestion(await draftOf(caller, {}, { text }));

    expect(await suggestedBy(technician, `PO ${own.number}`)).toEqual([own.id, 'job_number']);
    expect(await suggestedBy(technician, 'Ship to 218 ALDER ST')).toEqual([own.id, 'site_address']);
    expect(await suggestedBy(technician, `${other.number} 40 Mill Road`)).toEqual([null, null]);
    expect(await suggestedBy(admin, other.number)).toEqual([other.id, 'job_number']);
    expect(await suggestedBy(admin, `${own.number} and ${other.number}`)).toEqual([null, null]);

    await admin.patch(`/businesses/${admin.member.businessId}`, {
      address: '40 Mill Road, Millbrook',
    });
    expect(await suggestedBy(admin, 'Bill to 40 Mill Road')).toEqual([null, null]);
  });

  test('is the one that the camera was opened from, also after a change of type', async () => {
    const { admin, technician } = await server.team();
    const { id: jobId } = await addJob(admin, '40 Mill Road');
    const body = async caller => ({
      sourceAttachmentId: (await caller.upload({}, await anyPhoto())).id,
      docType: 'receipt',
      jobId,
    });

    const { id } = await admin.post('/drafts', await body(admin));
    await admin.patch(`/drafts/${id}`, { docType: 'supplier_invoice' });

    expect(suggestion(await whenRead(admin, id))).toEqual([jobId, 'captured_for']);
    await refusal(422, technician.request('POST', '/drafts', await body(technician)));
  });
});

test('a document in another currency is booked only with its own amount, or as misread', async () => {
  const admin = await server.business();
  const draft = await draftOf(admin, { currency: 'EUR' });
  const original = { originalCurrency: 'EUR', originalAmountMinor: 10530, amountMinor: 11400 };

  const error = await refusal(
    422,
    admin.request('POST', '/expenses', { ...EXPENSE, draftId: draft.id }),
  );
  expect(error.fields.originalAmountMinor).toContain('This document is in EUR');
  expect(await confirm(admin, draft, original)).toMatchObject(original);

  const again = await draftOf(admin, { currency: 'EUR' });
  expect(again.duplicate).toMatchObject({ reason: 'same_amount' });
  expect(await confirm(admin, again, { originalCurrency: null })).toMatchObject(EXPENSE);
});

test('Confirm updates the chosen parts once, for those who may, or changes nothing', async () => {
  const { admin, technician } = await server.team();
  const stocked = { unitCostMinor: 1000, stockQty: 4 };
  const valve = await admin.post('/parts', { name: 'Ball valve', sku: 'BV-075', ...stocked });
  const hose = await admin.post('/parts', { name: 'Flex hose', sku: 'FH-018', ...stocked });
  const lines = ['BV075', 'FH018'].map(sku => ({
    sku,
    description: sku,
    qty: 3,
    totalMinor: 4170,
  }));
  const { id: draftId } = await draftOf(technician, {}, { docType: 'supplier_invoice' });
  const body = { ...EXPENSE, draftId, lines, updatePartIds: [valve.id] };

  await refusal(403, technician.request('POST', '/expenses', body));
  expect((await admin.get('/expenses')).items).toEqual([]);
  await Promise.all([admin.post('/expenses', body), admin.post('/expenses', body)]);

  expect(await admin.get(`/parts/${valve.id}`)).toMatchObject({ unitCostMinor: 1390, stockQty: 7 });
  expect(await admin.get(`/parts/${hose.id}`)).toMatchObject(stocked);
});

test('a Confirm that names no tax rates keeps those that were read', async () => {
  const admin = await server.business();
  const taxes = [{ rate: 0.08, netMinor: 9750, taxMinor: 780 }];

  const expense = await confirm(admin, await draftOf(admin, { taxes }), { taxMinor: 780 });

  expect(expense.taxes).toEqual(taxes);
});

test('an expense passes over a part that was deleted, and refuses another business’s', async () => {
  const [admin, stranger] = [await server.business(), await server.business()];
  const gone = await admin.post('/parts', { name: 'Ball valve' });
  const foreign = await stranger.post('/parts', { name: 'Ball valve' });
  const updating = ({ id }) =>
    admin.request('POST', '/expenses', { ...EXPENSE, updatePartIds: [id] });
  await admin.delete(`/parts/${gone.id}`);

  await refusal(422, updating(foreign));
  expect((await updating(gone)).statusCode).toBe(201);
});
