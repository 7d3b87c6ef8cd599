import { jobsNamed } from '../find/jobs';
import { isPlainly } from '../find/mentions';
import { is, isUnknown, isWhen, names } from '../scan/token';
import type { Talk } from '../talk';
import { isSentence } from './clauses';
import { METHODS, type Intent, type Passage } from './command';

const ON_A_JOB: Intent[] = ['addLabour', 'addPart', 'setJobStatus', 'reschedule', 'assign'];

/** "…, had to drain it first" gives no value, and the order before it knows its job already. */
function addsNothing(talk: Talk, { span, intents }: Passage, order: Passage): boolean {
  const givesValue = span.some(
    token =>
      !(token.kind === 'word' || token.kind === 'mark') ||
      isWhen(token) ||
      names(token, 'members') ||
      isPlainly(token, 'parts'),
  );
  return (
    !intents[0] &&
    !givesValue &&
    span.some(isUnknown) &&
    !span.has('joins', 'also', 'morning', 'afternoon') &&
    order.intents.some(intent => ON_A_JOB.includes(intent)) &&
    !order.span.has('book') &&
    jobsNamed(talk, order.span).length === 1
  );
}

/** "Move it to 10, he has a delivery at 2" */
const explainsMove = ({ span }: Passage, order: Passage) =>
  order.intents.includes('reschedule') &&
  order.span.has('move', 'to') &&
  order.span.some(token => token.clock ?? (token.value && is(order.span.previous(token), 'to'))) &&
  span.some(token => token.clock) &&
  (isSentence(span) || span.has('isIt')) &&
  !span.has('move', 'book', 'put', 'change', 'until', 'ends', 'longer', 'done', 'now') &&
  !span.some(token => isPlainly(token, 'clients'));

/** "Paid 100, still owes 74.60" */
const statesBalance = ({ span }: Passage, order: Passage) =>
  order.intents.includes('newPayment') &&
  order.span.numbers.length > 0 &&
  span.has('owed', 'stock', 'full', 'lacks', 'open') &&
  !span.has(...METHODS) &&
  !span.names('clients', 'invoices');

/** A clause that only comments on the order before it, whose values it mustn't replace. */
export const isRemark = (talk: Talk, clause: Passage, order: Passage) =>
  addsNothing(talk, clause, order) || explainsMove(clause, order) || statesBalance(clause, order);
