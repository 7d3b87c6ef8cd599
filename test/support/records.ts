import { DEMO_KEY } from '@vanclerk/dev/gateway/ledger';
import { cash, QUOTED } from './billing';
import { preview } from './imports';
import { addJob, addPipe } from './jobs';
import { anyPhoto, EXPENSE, readDraft } from './samples';
import { newEmail } from './testServer';

const CLIENT = { name: 'Grace Lee', email: 'grace@example.com' };

async function sentInvoice({ admin }, total = QUOTED) {
  const { id: jobId } = await addJob(admin, { client: CLIENT });
  return admin.post('/invoices', { jobId, lines: [total], status: 'sent' });
}

const MAKERS = {
  business: ({ owner }) => ({ id: owner.member.businessId }),
  member: ({ owner }) => owner.member,
  newcomer: async ({ server, admin }) => (await server.join(admin, 'technician')).member,
  invite: ({ admin }) =>
    admin.post('/invites', { email: newEmail(), name: 'Noor Aziz', role: 'technician' }),
  job: ({ admin, owner }) => addJob(admin, { client: CLIENT, assigneeIds: [owner.member.id] }),
  client: async ({ get }) => ({ id: (await get('job')).clientId }),
  site: async ({ admin, idOf }) =>
    admin.post('/sites', { clientId: await idOf('client'), address: '77 Quarry Lane' }),
  request: ({ owner }) =>
    owner.post('/requests', { client: CLIENT, site: { address: '1 Elm St' }, description: 'Leak' }),
  quote: async ({ admin, idOf }) =>
    admin.post('/quotes', { clientId: await idOf('client'), lines: [QUOTED] }),
  part: ({ admin }) => addPipe(admin),
  jobLine: async ({ owner, idOf }) =>
    owner.post('/job-lines', { jobId: await idOf('job'), partId: await idOf('part') }),
  jobNote: async ({ owner, idOf }) =>
    owner.post('/job-notes', { jobId: await idOf('job'), text: 'Valve seized' }),
  expense: ({ owner }) => owner.post('/expenses', { ...EXPENSE, paidBy: 'member' }),
  attachment: async ({ owner }) => owner.upload({ kind: 'capture' }, await anyPhoto()),
  chat: ({ owner }) => owner.post('/chat', { text: 'Hello' }),
  draft: ({ owner }) => readDraft(owner),
  import: ({ admin, owner }) =>
    preview(owner.member.role === 'technician' ? admin : owner, 'parts', 'Name;Price\nPipe;12,50'),
  invoice: async ({ admin, idOf }) =>
    admin.post('/invoices', { jobId: await idOf('job'), lines: [QUOTED] }),
  payment: async given => given.admin.post('/payments', cash(await sentInvoice(given), 100)),
  async overpaidInvoice({ admin }) {
    const paid = await sentInvoice({ admin });
    await admin.post('/payments', cash(paid, paid.totalMinor));
    const lines = [{ ...QUOTED, qty: 1 }];
    return admin.post('/invoices', { jobId: paid.jobId, replacesId: paid.id, lines });
  },
  async cardInvoice({ admin }) {
    await admin.put('/card-setup', { key: DEMO_KEY });
    return sentInvoice({ admin });
  },
};

export const RECORD_KINDS = Object.keys(MAKERS);

/** One record of each kind, made when first asked for, and as much the owner's own as it can be. */
export function recordsOf(server, admin, owner = admin) {
  const made = new Map();
  const get = kind =>
    made.get(kind) ?? made.set(kind, MAKERS[kind]({ server, admin, owner, get, idOf })).get(kind);
  const idOf = async kind => (await get(kind)).id;

  /** The value with each "$job" or "$part" in it replaced by that record's id. */
  async function resolve(value) {
    let text = JSON.stringify(value);
    for (const kind of RECORD_KINDS.filter(each => text.includes(`"$${each}"`))) {
      text = text.replaceAll(`"$${kind}"`, `"${await idOf(kind)}"`);
    }
    return JSON.parse(text);
  }

  return { admin, idOf, resolve };
}
