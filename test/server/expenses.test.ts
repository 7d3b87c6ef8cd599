import { readReceiptWords } from '@vanclerk/server/features/expenses/search';
import { expect, test } from 'vitest';
import { addJobFor } from '../support/expenses';
import { anyPhoto, EXPENSE, readDraft } from '../support/samples';
import { refusal, serverForFile } from '../support/serverForFile';
import { STUBBED_FIELDS } from '../support/stubReader';
import { eventually } from '../support/testServer';

const server = await serverForFile();

const add = (caller, values = {}) => caller.post('/expenses', { ...EXPENSE, ...values });
const refusedFields = async (caller, method, path, body, status = 422) =>
  Object.keys((await refusal(status, caller.request(method, path, body))).fields ?? {});
const search = async (caller, words) =>
  (await caller.get(`/expenses?search=${encodeURIComponent(words)}`)).items.map(
    ({ vendor }) => vendor,
  );

test('bad input is a 422 on its field, new or changed, and nothing is saved', async () => {
  const admin = await server.business();
  const job = await addJobFor(admin);
  const kept = await add(admin, { taxMinor: 780 });
  const cases: [string, object][] = [
    ['amountMinor', { amountMinor: -500 }],
    ['amountMinor', { amountMinor: 0 }],
    ['amountMinor', { amountMinor: 10 ** 11 }],
    ['taxMinor', { taxMinor: 10531 }],
    ['date', { date: '2026-02-30' }],
    ['splits', { splits: [{ jobId: job.id, amountMinor: 10531 }] }],
    ['splits.0.jobId', { jobId: job.id, splits: [{ jobId: job.id, amountMinor: 100 }] }],
    ['category', { category: 'yachts' }],
    ['taxes', { taxMinor: 780, taxes: [{ rate: 0.08, netMinor: 9750, taxMinor: 700 }] }],
    ['originalAmountMinor', { originalCurrency: 'CAD' }],
    ['repaidAt', { repaidAt: '2026-10-16T10:00:00Z' }],
  ];
  for (const [name, bad] of cases) {
    expect(await refusedFields(admin, 'POST', '/expenses', { ...EXPENSE, ...bad })).toEqual([name]);
    expect(await refusedFields(admin, 'PATCH', `/expenses/${kept.id}`, bad)).toEqual([name]);
  }
  expect((await admin.get('/expenses')).items).toEqual([kept]);
});

test("a business's own category is known in any spelling, and only there", async () => {
  const admin = await server.business();
  await admin.patch(`/businesses/${admin.member.businessId}`, { expenseCategories: ['Training'] });

  expect(await add(admin, { category: 'training' })).toMatchObject({ category: 'Training' });
  await expect(add(await server.business(), { category: 'Training' })).rejects.toThrow('422');
});

test('members have their own expenses, and neither see a markup nor mark a repayment', async () => {
  const { admin, dispatcher, technician } = await server.team();
  const { id } = await add(technician, { paidBy: 'member' });
  const path = `/expenses/${id}`;
  await admin.patch(path, { markup: 0.35 });

  const seen = await technician.get(path);
  expect(seen).not.toHaveProperty('markup');
  expect(seen.history).toEqual([]);
  await refusal(401, server.anonymous.request('GET', '/expenses'));
  await refusal(404, dispatcher.request('GET', path));
  await refusal(404, dispatcher.request('DELETE', path));
  await refusal(403, technician.request('PATCH', path, { markup: 0 }));
  await refusal(403, technician.request('PATCH', path, { repaidAt: '2026-10-16T10:00:00Z' }));
  await refusal(
    403,
    technician.request('POST', `/members/${technician.member.id}/repay`, { expenseIds: [id] }),
  );
});

test("a technician edits an expense that the office put on others' jobs, and can't choose those", async () => {
  const { admin, technician } = await server.team();
  const [first, second] = [await addJobFor(admin), await addJobFor(admin)];
  const own = await addJobFor(admin, 'Leak', [technician.member.id]);
  const path = `/expenses/${(await add(technician)).id}`;
  const { jobId, splits } = await admin.patch(path, {
    jobId: first.id,
    splits: [{ jobId: second.id, amountMinor: 500 }],
  });

  const edited = await technician.patch(path, {
    vendor: 'Harlow',
    jobId,
    splits: [...splits, { jobId: own.id, amountMinor: 300 }],
  });

  expect(edited).toMatchObject({
    vendor: 'Harlow',
    jobId,
    splits: [{ jobId: second.id }, { jobId: own.id }],
  });
  expect(await refusedFields(technician, 'POST', '/expenses', { ...EXPENSE, jobId })).toEqual([
    'jobId',
  ]);
});

test('an expense that names a deleted job is kept, and the other job keeps only its share', async () => {
  const admin = await server.business();
  const [gone, other] = [await addJobFor(admin), await addJobFor(admin)];
  await admin.delete(`/jobs/${gone.id}`);

  expect(await add(admin, { jobId: gone.id, billing: 'billable' })).toMatchObject({
    amountMinor: 10530,
    jobId: null,
    billing: 'cost',
    splits: [],
  });
  expect(
    await add(admin, {
      jobId: other.id,
      billing: 'billable',
      splits: [{ jobId: gone.id, amountMinor: 530 }],
    }),
  ).toMatchObject({
    jobId: null,
    splits: [{ jobId: other.id, amountMinor: 10000, billing: 'billable' }],
  });
  expect((await admin.get(`/expenses?jobId=${other.id}`)).items).toHaveLength(1);
});

test('a billed expense keeps its amount and job until its invoice is void', async () => {
  const admin = await server.business();
  const [job, other] = [await addJobFor(admin), await addJobFor(admin)];
  const split = { jobId: other.id, amountMinor: 530 };
  const path = `/expenses/${(await add(admin, { jobId: job.id, billing: 'billable', splits: [split] })).id}`;
  const invoice = await admin.post('/invoices', { jobId: job.id });

  for (const change of [
    { amountMinor: 9000 },
    { isRefund: true },
    { jobId: null },
    { billing: 'cost' },
    { splits: [] },
  ]) {
    expect(await refusedFields(admin, 'PATCH', path, change)).toEqual(Object.keys(change));
  }
  await refusal(422, admin.request('DELETE', path));
  await admin.patch(path, {
    vendor: 'Harlow',
    amountMinor: 10530,
    splits: [{ ...split, billing: 'billable' }],
  });

  await admin.patch(`/invoices/${invoice.id}`, { status: 'void' });
  await admin.delete(path);
});

test('a repayment settles what the admin saw, once, and can be undone', async () => {
  const { admin, technician } = await server.team();
  const bought = await add(technician, { paidBy: 'member' });
  const returned = await add(technician, { paidBy: 'member', amountMinor: 530, isRefund: true });
  const admins = await add(admin, { paidBy: 'member' });
  const [repay, path] = [`/members/${technician.member.id}/repay`, `/expenses/${bought.id}`];
  const expenseIds = [bought.id, returned.id];

  await refusal(409, admin.request('POST', repay, { expenseIds, totalMinor: 11060 }));
  await refusal(422, admin.request('POST', repay, { expenseIds: [bought.id, admins.id] }));
  await admin.post(repay, { expenseIds, totalMinor: 10000 });
  await refusal(409, admin.request('POST', repay, { expenseIds }));

  for (const change of [{ amountMinor: 20000 }, { paidBy: 'business' }]) {
    expect(await refusedFields(technician, 'PATCH', path, change)).toEqual(Object.keys(change));
  }
  await refusal(422, technician.request('DELETE', path));

  await admin.patch(path, { repaidAt: null });
  expect(
    (await technician.patch(path, { amountMinor: 20000, category: 'tools' })).history,
  ).toMatchObject([
    { kind: 'repaid', memberId: admin.member.id },
    { kind: 'owedAgain', memberId: admin.member.id },
    { kind: 'edited', memberId: technician.member.id, aspects: ['total', 'category'] },
  ]);
});

test('a confirmed draft keeps its rates while they fit', async () => {
  const admin = await server.business();
  const taxes = [{ rate: 0.08, netMinor: 9750, taxMinor: 780 }];
  server.reader.reads({ ...STUBBED_FIELDS, taxes });
  const local = await add(admin, { taxMinor: 780, draftId: (await readDraft(admin)).id });

  expect(local.taxes).toEqual(taxes);
  expect((await admin.patch(`/expenses/${local.id}`, { taxMinor: 100 })).taxes).toEqual([]);
});

test("search finds an expense's own words and its receipt's, for those who may see it", async () => {
  const { admin, technician } = await server.team();
  server.reader.reads(STUBBED_FIELDS, { text: 'MESSING-KUGELHAHN 3/4\nRückschlagventil' });
  const { id } = await add(admin, { vendor: 'Müller', draftId: (await readDraft(admin)).id });
  await add(technician, { vendor: "O'Neil 100% \\ :memberId $1" });

  expect(await search(admin, 'hahn MULLER rückschlag')).toEqual(['Müller']);
  expect(await search(admin, 'hahn neil')).toEqual([]);
  expect(await search(admin, '_')).toEqual([]);
  for (const words of ['%', "o'neil \\ :memberId $1"]) {
    expect(await search(technician, words)).toHaveLength(1);
    expect(await search(admin, words)).toHaveLength(1);
  }
  expect(await admin.get('/expenses/matches?search=kugelhahn')).toEqual({ ids: [id] });
  expect(await technician.get('/expenses/matches?search=kugelhahn')).toEqual({ ids: [] });
});

test('a receipt that replaces another is read for search, and the old one is gone', async () => {
  const admin = await server.business();
  server.reader.reads(STUBBED_FIELDS, { text: 'wrong slip' });
  const { id, attachmentId } = await add(admin, { draftId: (await readDraft(admin)).id });
  server.reader.reads(STUBBED_FIELDS, { text: 'Expansion tank' });

  await admin.upload({ kind: 'receipt', expenseId: id }, await anyPhoto());
  await readReceiptWords.run(server.services, {}, { isLast: true });

  await eventually(async () => (await search(admin, 'expansion')).length === 1);
  expect(await search(admin, 'wrong')).toEqual([]);
  await refusal(404, admin.request('GET', `/attachments/${attachmentId}`));
});
