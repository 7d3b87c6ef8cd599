import { jobStatusIn } from '../changes/status';
import { jobsNamed, namesSubject } from '../find/jobs';
import { isPlainly } from '../find/mentions';
import type { Span } from '../scan/span';
import { is, isGlue, isUnknown, isUnlisted, isWhen, names } from '../scan/token';
import type { Talk } from '../talk';
import { isSentence } from './clauses';
import { METHODS, VERBS, type Intent, type Passage } from './command';
import { namesClient } from './signs/sign';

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
  const mayBeTeammate = names(order.span.tokens.at(-1), 'members') && !span.trim().tokens[1];
  return (
    !intents[0] &&
    !givesValue &&
    !mayBeTeammate &&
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
  !namesClient(span);

/** It has a day or a time, but no order and no client of its own. */
const onlyMentionsTime = (span: Span) =>
  span.some(isWhen) && !span.has(...VERBS, 'joins', 'swap', 'wants') && !namesClient(span);

/** "Cancel it, he is away until the 20th" */
const explainsCancellation = ({ span, intents }: Passage, order: Passage) =>
  jobStatusIn(order.span) === 'cancelled' &&
  intents.every(intent => intent === 'reschedule') &&
  isSentence(span) &&
  onlyMentionsTime(span);

/** "Move it to Friday, Tom has the dentist at 3" */
function excusesMember({ span, intents }: Passage, order: Passage): boolean {
  const [member, verb] = span.trim().tokens;
  const isElsewhere =
    isUnknown(verb) ||
    span.has('away') ||
    (isGlue(verb) && (span.after(verb).some(isUnlisted) || span.has('job')));
  const wouldMove = order.intents.includes('reschedule')
    ? order.span.some(isWhen)
    : order.intents.includes('assign') && intents.includes('reschedule');
  return names(member, 'members') && isElsewhere && wouldMove && onlyMentionsTime(span);
}

/** "On my way, 20 minutes" */
const givesArrival = (talk: Talk, { span, intents }: Passage, order: Passage) =>
  jobStatusIn(order.span) === 'en_route' &&
  intents.length === 1 &&
  (intents[0] === 'addLabour' || intents[0] === 'reschedule') &&
  !span.has(...VERBS, 'labour') &&
  !namesSubject(talk, span);

/** "…and tell Tom" puts nobody on the job. */
const asksToInform = ({ span, open }: Passage, order: Passage) =>
  !open &&
  order.intents.some(intent => ON_A_JOB.includes(intent) || intent === 'newJob') &&
  span.has('inform') &&
  span.names('members') &&
  !span.some(token => is(token, ...VERBS) && !is(token, 'inform'));

/** "Paid 100, still owes 74.60" */
const statesBalance = ({ span }: Passage, order: Passage) =>
  order.intents.includes('newPayment') &&
  order.span.numbers.length > 0 &&
  span.has('owed', 'stock', 'full', 'lacks', 'open') &&
  !span.has(...METHODS) &&
  !span.names('clients', 'invoices');

/** A clause that only comments on the order before it, whose values it mustn't replace. */
export const isRemark = (talk: Talk, clause: Passage, order: Passage) =>
  addsNothing(talk, clause, order) ||
  givesArrival(talk, clause, order) ||
  [explainsMove, explainsCancellation, excusesMember, asksToInform, statesBalance].some(test =>
    test(clause, order),
  );
