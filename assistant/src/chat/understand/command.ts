import type { Span } from '../scan/span';
import type { Sense } from '../words/senses';

/** These take free text, so they run on over commas and "and". */
export type OpenIntent =
  'newClient' | 'newPart' | 'newJob' | 'newRequest' | 'newQuote' | 'newExpense';

// prettier-ignore
export type Intent =
  | OpenIntent | 'addNote' | 'addLabour' | 'addPart' | 'setJobStatus' | 'reschedule' | 'assign'
  | 'updateClient' | 'setQuoteStatus' | 'newInvoice' | 'newPayment' | 'updatePart' | 'newCaller'
  | 'unsupported';

/** One or more clauses that belong together. */
export interface Passage {
  span: Span;
  intents: Intent[];
  open?: OpenIntent;
  isDenied: boolean;
}

/** One thing that a message asks for. */
export interface Command {
  intent: Intent;
  /** The words that ask for it. For a note, its text. */
  span: Span;
  /** The words that say which record. They may be another command's. */
  about: Span;
}

// prettier-ignore
export const VERBS: Sense[] = [
  'create', 'add', 'put', 'mark', 'change', 'move', 'book', 'assign', 'cancel', 'jot', 'remove',
  'convert', 'reopen',
];

export const METHODS = ['cash', 'cheque', 'transfer', 'card'] as const;
