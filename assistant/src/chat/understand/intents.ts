import { jobStatusIn } from '../changes/work';
import type { Span } from '../scan/span';
import { is } from '../scan/token';
import type { Talk } from '../talk';
import type { Intent } from './command';
import { updateClient, updatePart } from './signs/details';
import { newInvoice, newPayment, setQuoteStatus, unsupported } from './signs/papers';
import { assign, reschedule } from './signs/planning';
import type { Test } from './signs/sign';
import { addLabour, addPart, setJobStatus } from './signs/work';

/** The first group with an intent that fits is taken. Those in one group can be asked for together. */
const GROUPS: Partial<Record<Intent, Test>>[] = [
  { unsupported },
  { setQuoteStatus },
  { updateClient },
  { newPayment },
  {
    newInvoice,
    setJobStatus: (clause, talk) =>
      newInvoice(clause, talk) && clause.has('mark') && jobStatusIn(clause),
  },
  { updatePart },
  { reschedule, assign },
  { addPart, addLabour, setJobStatus },
];

/** "It will take 2 more hours" and "need a thermostat" report nothing that was done. */
export const isForecast = (clause: Span, intents: Intent[]) =>
  (clause.has('yetToDo') ||
    clause.some(token => token.minutes && is(clause.previous(token), 'within'))) &&
  !clause.has('add', 'put', 'mark', 'jot', 'cancel', 'reopen', 'declined', 'enRoute', 'use') &&
  intents.some(intent => ['addPart', 'addLabour', 'setJobStatus'].includes(intent));

/** What a clause without free text asks for. */
export function intentsOf(talk: Talk, clause: Span): Intent[] {
  for (const group of GROUPS) {
    const fitting = Object.entries(group).filter(([, fits]) => fits(clause, talk));
    if (fitting.length > 0) {
      return fitting.map(([intent]) => intent as Intent);
    }
  }
  return [];
}
