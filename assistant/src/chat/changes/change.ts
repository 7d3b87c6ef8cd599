import type {
  ClientPatch,
  JobPatch,
  NewClient,
  NewExpense,
  NewJob,
  NewJobLine,
  NewLine,
  NewPart,
  NewQuote,
  NewRequest,
  PartPatch,
  PaymentMethod,
  QuoteStatus,
} from '@vanclerk/core';
import type { Talk } from '../talk';
import type { Command } from '../understand/command';
import type { Known } from '../world/records';

type Job = Known['jobs'];

interface Kinds {
  note: { job: Job; text: string };
  line: { job: Job; values: Omit<NewJobLine, 'jobId'> };
  job: { record: Job; values: JobPatch };
  newJob: { values: NewJob };
  client: { record: Known['clients']; values: ClientPatch };
  newClient: { values: NewClient };
  newRequest: { values: NewRequest };
  quote: { record: Known['quotes']; values: { status: QuoteStatus } };
  newQuote: { values: NewQuote & { lines: NewLine[] } };
  newInvoice: { job: Job };
  payment: {
    invoice: Known['invoices'];
    values: { amountMinor: number; method: PaymentMethod; receivedAt?: string };
  };
  newExpense: { values: NewExpense };
  part: { record: Known['parts']; values: PartPatch };
  newPart: { values: NewPart };
}

export type ChangeKind = keyof Kinds;

/** What a command comes to once its records and values are known. No rule has checked it yet. */
export type Change<Kind extends ChangeKind = ChangeKind> = {
  [One in Kind]: { kind: One } & Kinds[One];
}[Kind];

export type Reader = (talk: Talk, command: Command) => Change[] | Promise<Change[]>;
