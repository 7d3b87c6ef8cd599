import { jobStatusIn } from '../changes/status';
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
const foretellsWork = (clause: Span, intents: Intent[]) =>
  (clause.has('yetToDo') ||
    clause.some(token => token.minutes && is(clause.previous(token), 'within'))) &&
  !clause.has('add', 'put', 'mark', 'jot', 'cancel', 'reopen', 'declined', 'enRoute', 'use') &&
  !clause.numbers.some(
    number => number.isMoney || (is(clause.previous(number), 'at') && !number.clock),
  ) &&
  intents.some(intent => ['addPart', 'addLabour', 'setJobStatus'].includes(intent));

/** "She'll wire it next week" */
const promisesPayment = (clause: Span, { today }: Talk) =>
  (clause.has('yetToDo', 'tomorrow', 'inTwoDays') ||
    clause.some(({ period }) => period && period.from > today)) &&
  !clause.has('add', 'put', 'mark', 'jot', 'received', 'partly');

export const isForecast = (talk: Talk, clause: Span, intents: Intent[]) =>
  intents.includes('newPayment') ? promisesPayment(clause, talk) : foretellsWork(clause, intents);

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
