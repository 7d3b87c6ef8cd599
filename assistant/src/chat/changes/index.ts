import { assertCan, invalid, type Permission } from '@vanclerk/core';
import type { Talk } from '../talk';
import type { Command, Intent } from '../understand/command';
import { newInvoice, newPayment } from './billing';
import { newCaller } from './caller';
import type { Change, Reader } from './change';
import { newClient, updateClient } from './clients';
import { newExpense } from './expense';
import { newJob, newRequest, reschedule } from './jobs';
import { newPart, updatePart } from './parts';
import { newQuote, setQuoteStatus } from './quotes';
import { setJobStatus } from './status';
import { assign } from './team';
import { addLabour, addNote, addPart } from './work';

const unsupported: Reader = () => {
  throw invalid('text', 'replies.unsupported');
};

/** Each with the permission of the route that Apply will call. */
const READERS: Record<Intent, [Reader, Permission]> = {
  addNote: [addNote, 'jobs.work'],
  addLabour: [addLabour, 'jobs.work'],
  addPart: [addPart, 'jobs.work'],
  setJobStatus: [setJobStatus, 'jobs.work'],
  reschedule: [reschedule, 'jobs.write'],
  assign: [assign, 'jobs.write'],
  newJob: [newJob, 'jobs.write'],
  newClient: [newClient, 'clients.write'],
  newCaller: [newCaller, 'clients.write'],
  updateClient: [updateClient, 'clients.write'],
  newRequest: [newRequest, 'requests.add'],
  newQuote: [newQuote, 'quotes.manage'],
  setQuoteStatus: [setQuoteStatus, 'quotes.manage'],
  newInvoice: [newInvoice, 'invoices.manage'],
  newPayment: [newPayment, 'invoices.manage'],
  newExpense: [newExpense, 'expenses.manage'],
  newPart: [newPart, 'parts.add'],
  updatePart: [updatePart, 'parts.write'],
  unsupported: [unsupported, 'chat.use'],
};

/** What the commands would change. All that they say of one record becomes one change. */
export async function changesOf(talk: Talk, commands: readonly Command[]): Promise<Change[]> {
  commands.forEach(({ intent }) => assertCan(talk.member.role, READERS[intent][1]));
  const changes: Change[] = [];
  for (const command of commands) {
    for (const change of await READERS[command.intent][0](talk, command)) {
      const earlier = changes.find(
        other => 'record' in other && 'record' in change && other.record === change.record,
      );
      if (earlier && 'values' in earlier && 'values' in change) {
        Object.assign(earlier.values, change.values);
      } else {
        changes.push(change);
      }
    }
  }
  return changes;
}
