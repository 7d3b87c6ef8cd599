import { randomUUID } from 'node:crypto';
import { nextJobStatus, sortBy } from '@vanclerk/core';
import { QUOTED } from '../../support/billing';
import { anyPhoto, EXPENSE } from '../../support/samples';

export const FIRST_STOCK = 100;

const ADMIN = ['admin'];
const OFFICE = ['admin', 'dispatcher'];
const ANYONE = ['admin', 'dispatcher', 'technician'];

class NothingToEdit extends Error {}

/** What a member can do with what their screens show. */
function handsOf(app, phone, dice) {
  const { writes } = app;
  /** Mostly recent ones, so that people get in each other's way. */
  async function one(collection, suits = _record => true) {
    const shown = (await app.shows(collection)).filter(suits);
    const recent = sortBy(shown, (record: any) => record.createdAt).slice(
      dice.chance(0.8) ? -6 : 0,
    );
    return dice.pick(recent) ?? Promise.reject(new NothingToEdit());
  }
  const add = (collection, input, { preview = {}, ...extras }: any = {}) =>
    writes.create(collection, input, { preview: { ...input, ...preview }, ...extras });

  return {
    ...dice,
    writes,
    one,
    add,
    idOf: async (collection, suits?) => (await one(collection, suits)).id,
    change: async (collection, values) => writes.update(collection, await one(collection), values),
    remove: async collection => writes.remove(collection, await one(collection)),
    team: async () =>
      (await app.shows('members')).filter(() => dice.chance(0.45)).map(({ id }) => id),
    /** A request or a job that brings a new client and site. */
    addWithPlace(collection, input) {
      const client = { id: randomUUID(), name: dice.words() };
      const site = { id: randomUUID(), address: dice.words() };
      const createdAt = new Date().toISOString();
      const also = Object.entries({ clients: client, sites: { ...site, clientId: client.id } }).map(
        ([name, values]) => ({
          collection: name,
          id: values.id,
          kind: 'create',
          values: { ...values, createdAt },
        }),
      );
      return add(
        collection,
        { ...input, client, site },
        { also, preview: { status: 'unscheduled' } },
      );
    },
    async upload(fields) {
      const { name, bytes } = await anyPhoto();
      const uri = dice.words();
      phone.temporaryFiles.set(uri, bytes);
      const files = [{ uri, name, mime: 'image/jpeg', size: bytes.length }];
      return add('attachments', fields, { files }).finally(() => phone.temporaryFiles.delete(uri));
    },
  };
}

/** Who makes each edit, how often, and how. */
// prettier-ignore
const EDITS: [string[], number, (hands: any) => Promise<unknown>][] = [
  [OFFICE, 4, async h => h.addWithPlace('jobs', { title: h.words(), assigneeIds: await h.team() })],
  [OFFICE, 2, async h => h.add('jobs', { title: h.words(), clientId: await h.idOf('clients'), assigneeIds: await h.team() })],
  [OFFICE, 2, async h => h.add('jobs', { requestId: await h.idOf('requests'), assigneeIds: await h.team() })],
  [OFFICE, 1, async h => h.add('jobs', { quoteId: await h.idOf('quotes') })],
  [OFFICE, 7, async h => h.change('jobs', { assigneeIds: await h.team() })],
  [OFFICE, 2, async h => h.change('jobs', { clientId: await h.idOf('clients') })],
  [OFFICE, 3, h => h.change('jobs', { [h.pick(['title', 'notes'])]: h.words() })],
  [OFFICE, 2, h => h.change('clients', { [h.pick(['name', 'notes'])]: h.words() })],
  [OFFICE, 1, async h => h.add('sites', { clientId: await h.idOf('clients'), address: h.words() })],
  [OFFICE, 1, h => h.change('sites', { access: h.words() })],
  [OFFICE, 1, async h => h.change('requests', { clientId: await h.idOf('clients') })],
  [OFFICE, 1, async h => h.add('quotes', { requestId: await h.idOf('requests'), lines: [QUOTED] })],
  [OFFICE, 2, async h => h.writes.act('parts', await h.one('parts'), 'stock', { body: { qty: 1 + h.below(9) } })],
  [OFFICE, 3, h => h.remove(h.pick(['jobs', 'jobs', 'clients', 'sites', 'requests', 'quotes', 'parts']))],

  [ADMIN, 3, async h => h.add('invoices', { jobId: await h.idOf('jobs'), lines: [QUOTED] })],
  [ADMIN, 5, async h => h.add('payments', { invoiceId: await h.idOf('invoices'), amountMinor: 3500, method: 'cash' })],
  [ADMIN, 1, async h => h.writes.act('payments', await h.one('payments'), 'reverse')],
  [ADMIN, 1, h => h.change('invoices', { status: h.pick(['sent', 'void']) })],

  [ANYONE, 5, async h => {
    const job = await h.one('jobs');
    return h.writes.update('jobs', job, { status: nextJobStatus(job) ?? 'in_progress' });
  }],
  [ANYONE, 4, async h => h.add('jobNotes', { jobId: await h.idOf('jobs'), text: h.words() })],
  [ANYONE, 4, async h => h.add('jobLines', { jobId: await h.idOf('jobs'), partId: await h.idOf('parts'), description: h.words() })],
  [ANYONE, 2, h => h.change('jobLines', { qty: 1 + h.below(9) })],
  [ANYONE, 2, h => h.add('parts', { name: h.words(), barcode: `BOX-${h.below(40)}`, stockQty: FIRST_STOCK })],
  [ANYONE, 2, h => h.addWithPlace('requests', { description: h.words() })],
  [ANYONE, 1, async h => h.add('requests', { description: h.words(), clientId: await h.idOf('clients') })],
  [ANYONE, 3, async h => h.add('expenses', { ...EXPENSE, vendor: h.words(), jobId: await h.idOf('jobs') })],
  [ANYONE, 3, h => h.change('expenses', { [h.pick(['vendor', 'notes'])]: h.words() })],
  [ANYONE, 2, async h => h.upload({ kind: 'photo', jobId: await h.idOf('jobs') })],
  [ANYONE, 1, async h => h.upload({ kind: 'receipt', expenseId: await h.idOf('expenses') })],
  [ANYONE, 1, async h => h.add('drafts', { sourceAttachmentId: await h.upload({ kind: 'capture' }), docType: 'receipt' })],
  [ANYONE, 2, async h => h.add('expenses', { ...EXPENSE, vendor: h.words(), draftId: await h.idOf('drafts') })],
  [ANYONE, 2, h => h.remove(h.pick(['jobLines', 'expenses', 'attachments']))],
];

/** Makes an edit that the member's role, as their device last heard it, allows. */
export async function makeAnEdit(app, phone, dice) {
  const self = (await app.shows('members')).find(({ id }) => id === app.memberId);
  const offered = EDITS.filter(([roles]) => roles.includes(self?.role ?? 'technician'));
  const edit = dice.pick(offered.flatMap(([_roles, weight, each]) => Array(weight).fill(each)));
  await edit(handsOf(app, phone, dice)).catch(error =>
    error instanceof NothingToEdit ? undefined : Promise.reject(error),
  );
}
