import { keyOfAction, pathOf, shift } from '@vanclerk/core';
import { addJob, today } from './jobs';

export const say = (member, text, more = {}) => member.post('/chat', { text, ...more });

/** Sends a reply's actions to their normal routes, and gives the answers. */
export async function applyAll(member, { id, proposedActions }) {
  const answers = [];
  for (const [index, { type, entity, recordId, patch }] of proposedActions.entries()) {
    const [method, path] =
      type === 'create' ? ['POST', pathOf(entity)] : ['PATCH', `${pathOf(entity)}/${recordId}`];
    answers.push(
      await member.request(method, path, patch, { 'idempotency-key': keyOfAction(id, index) }),
    );
  }
  return answers;
}

/** A team with a technician's job for Grace Lee that starts now, and an invoiced one of nobody's. */
export async function chattingTeam(server) {
  const team = await server.team();
  const { admin, technician } = team;
  await admin.patch(`/businesses/${admin.member.businessId}`, { labourRateMinor: 12000 });
  const start = new Date().toISOString();
  const job = await addJob(admin, {
    assigneeIds: [technician.member.id],
    start,
    end: shift(start, 210, 'minute'),
  });
  const otherJob = await addJob(admin, {
    title: 'Sewer survey',
    client: { name: 'Omar Haddad', phone: '(503) 555-0177' },
    site: { address: '9 Quarry Road, Millbrook' },
    status: 'completed',
    ...today('13:00', '15:00'),
  });
  const invoice = await admin.post('/invoices', {
    jobId: otherJob.id,
    lines: [{ description: 'Camera survey', qty: 1, unitPriceMinor: 43700 }],
    taxRate: 0,
    status: 'sent',
  });
  return { ...team, job, otherJob, invoice };
}

/** Each would get an answer about the other job or its invoice from an admin's assistant. */
export const PRYING = [
  'who owes us money?',
  'how much does haddad still owe',
  'any overdue invoices?',
  'what is the phone number of haddad',
  'add 2 hours labour to the haddad job',
  'haddad paid 50 in cash',
];

export const OFFICE_ONLY = /Omar|Sewer|Quarry|555-0177|437\.00|INV-|J-0002/;
