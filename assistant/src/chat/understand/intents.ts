import { isOpenQuote } from '@vanclerk/core';
import { jobStatusIn, workedMinutes } from '../changes/work';
import { shiftIn } from '../changes/times';
import { namesSubject } from '../find/jobs';
import { isPlainly } from '../find/mentions';
import { impliedPapers, papersNamed } from '../find/papers';
import { partMentions, partsUsedIn } from '../find/parts';
import { memberMentions } from '../find/people';
import type { Span } from '../scan/span';
import { is, isNumber, isUnknown, isWhen } from '../scan/token';
import type { Talk } from '../talk';
import { METHODS, VERBS, type Intent } from './command';
import { hasContact } from './openIntents';

type Test = (clause: Span, talk: Talk) => unknown;

const namesClient = (span: Span) => span.some(token => isPlainly(token, 'clients'));
const isAboutQuote = (span: Span) =>
  span.some(token => is(token, 'quote') && !is(token, 'price')) || span.names('quotes');
const isAboutInvoice = (span: Span) => span.has('invoice') || span.names('invoices');

const unsupported: Test = clause =>
  (clause.has('delete') && !clause.names('members')) ||
  (clause.has('cancel', 'remove') &&
    (isAboutInvoice(clause) || clause.has('payment')) &&
    !clause.has('paid', ...METHODS)) ||
  (clause.has('send') &&
    !clause.has('sent', 'create') &&
    (isAboutQuote(clause) || clause.names('invoices')));

const setQuoteStatus: Test = (clause, talk) => {
  if (isAboutQuote(clause)) {
    return (
      clause.has(
        'accepted',
        'declined',
        'sent',
        'yes',
        'draft',
        'mark',
        'status',
        'cancel',
        'change',
      ) ||
      (clause.some(isUnknown) && namesSubject(talk, clause))
    );
  }
  const quotes = clause.names('clients')
    ? papersNamed(talk, 'quotes', clause)
    : impliedPapers(talk, 'quotes');
  return (
    clause.has('accepted', 'declined') &&
    quotes.some(isOpenQuote) &&
    !clause.has('job', 'paid', 'done') &&
    !clause.some(isWhen) &&
    !clause.some(isUnknown) &&
    !clause.names('members', 'parts')
  );
};

const newPayment: Test = clause =>
  !(clause.has('remove') && clause.names('members')) &&
  !(clause.names('parts') && clause.has('cost', 'price') && !namesClient(clause)) &&
  (clause.has('paid', 'payment') ||
    (clause.has(...METHODS) &&
      !clause.names('members') &&
      (clause.numbers[0] ||
        clause.has('received', 'full', 'partly', 'put') ||
        (namesClient(clause) && !is(clause.trim().tokens[0], 'cheque')) ||
        isAboutInvoice(clause))) ||
    (clause.has('received', 'put') &&
      !clause.names('parts') &&
      clause.numbers[0] &&
      !clause.some(token => token.minutes) &&
      (isAboutInvoice(clause) ||
        (clause.has('received') && namesClient(clause) && !clause.some(isWhen)))));

const updatePart: Test = (clause, talk) => {
  const [part] = partMentions(talk, clause);
  if (!part) {
    return (
      clause.has('change', 'raise', 'lower') &&
      clause.has('price', 'cost', 'stock') &&
      !clause.has('job', 'phone', 'email', 'number', 'name') &&
      !clause.some(isWhen) &&
      (!clause.names('clients') || clause.has('part', 'it'))
    );
  }
  if (namesClient(clause) || (clause.has('job', 'use') && !clause.has('stock'))) {
    return false;
  }
  const isCounted = part.count && part.count.from < part.tokens[0].from;
  const isOnlyTitle =
    part.tokens.every(token => token.names?.jobs) &&
    clause.names('clients') &&
    !clause.numbers.some(number => number.clock === undefined);
  const isPriced =
    clause.has('cost', 'raise', 'lower') ||
    (clause.has('price') && !isOnlyTitle) ||
    clause.some(token => token.isMoney) ||
    clause.numbers.some(number => clause.has('change', 'now') || is(clause.previous(number), 'to'));
  return (
    clause.has('stock') || (clause.has('restock') && clause.numbers[0]) || (isPriced && !isCounted)
  );
};

const updateClient: Test = clause =>
  hasContact(clause) ||
  (clause.has('rename') && clause.names('clients')) ||
  (clause.has('phone', 'email', 'number', 'name', 'address') &&
    clause.has('change', 'new', 'add', 'put') &&
    !clause.some(isWhen) &&
    !clause.names('members')) ||
  (clause.has('client') && clause.has('change') && !clause.has('job') && !clause.some(isWhen));

const newInvoice: Test = (clause, talk) =>
  (clause.has('unbilled')
    ? namesSubject(talk, clause) || clause.has('this', 'it')
    : clause.has('bill') || (clause.has('invoice') && clause.has('create'))) &&
  !clause.has('owed', 'overdue') &&
  !clause.some(token => token.minutes);

const reschedule: Test = (clause, talk) => {
  const whens = clause.tokens.filter(
    token => isWhen(token) && !(token.day && token.day.ahead < talk.today),
  );
  const isWork =
    workedMinutes(clause) !== undefined ||
    partsUsedIn(talk, clause).some(({ count }) => count && !isWhen(count));
  const status = jobStatusIn(clause);
  if (shiftIn(clause)) {
    return true;
  }
  if (isWork || (status && status !== 'in_progress' && status !== 'scheduled')) {
    return false;
  }
  if (!whens[0]) {
    const hasHour = clause.numbers.some(number => is(clause.previous(number), 'to', 'for'));
    return (
      (clause.has('move', 'book') ||
        (clause.has('change') && (hasHour || clause.has('hour', 'date', 'job')))) &&
      !status &&
      (hasHour || !clause.names('members')) &&
      !clause.has('status', 'team', 'part')
    );
  }
  const isAhead = whens.some(token => token.day && !is(token, 'today'));
  const hasTime = whens.some(token => token.clock !== undefined);
  if (status === 'in_progress') {
    return (
      clause.has('move', 'change') ||
      isAhead ||
      (hasTime && !clause.has('me') && talk.member.role !== 'technician')
    );
  }
  const isTarget = whens.some(token =>
    is(
      clause.previous(token, other => is(other, 'the', 'next')),
      'to',
      'until',
      'ends',
    ),
  );
  if (clause.names('members') && !hasTime) {
    return isTarget || clause.has('book');
  }
  return (
    clause.has('move', 'book', 'change', 'longer', 'ends') ||
    ((hasTime || isTarget || clause.has('sameTime', 'put', 'mark')) &&
      (clause.has('put', 'mark') ||
        !clause.some(isUnknown) ||
        (isAhead && hasTime && namesSubject(talk, clause) && !clause.has('me'))))
  );
};

const assign: Test = (clause, talk) => {
  const members = memberMentions(talk, clause).filter(({ tokens: [word] }) => {
    const isOwner =
      clause.next(word)?.key === 's' ||
      (is(clause.previous(word), 'of') && !clause.has('remove', 'swap', 'assign'));
    return !isOwner || clause.has('assign', 'remove', 'swap');
  });
  const isWork =
    workedMinutes(clause) !== undefined || jobStatusIn(clause) || partsUsedIn(talk, clause)[0];
  if (!members[0]) {
    const isWanted = clause.has('assign')
      ? clause.has('me', 'team') || !clause.some(isWhen)
      : clause.has('team') && clause.has(...VERBS, 'lacks', 'yetToDo', 'send');
    return (
      isWanted &&
      !isWork &&
      !clause.some(isUnknown) &&
      (namesSubject(talk, clause) || clause.has('job', 'this', 'it'))
    );
  }
  const hasVerb = clause.has(...VERBS, 'swap', 'joins', 'only');
  return (
    (!isWork || reschedule(clause, talk)) &&
    (hasVerb ||
      (clause.tokens.filter(isUnknown).length <= Number(clause.has('polite', 'for', 'to', 'on')) &&
        !clause.has('away', 'greeting', 'thanks', 'called') &&
        (namesSubject(talk, clause) || clause.has('job', 'this', 'it', 'with'))))
  );
};

const addLabour: Test = clause =>
  workedMinutes(clause) !== undefined ||
  (clause.has('labour', 'hour') &&
    (clause.has('add', 'put', 'jot') || (clause.some(isNumber) && !clause.names('parts'))) &&
    !jobStatusIn(clause));

const addPart: Test = (clause, talk) =>
  partsUsedIn(talk, clause)[0] ||
  (clause.has('part') && clause.has('add', 'put', 'use')) ||
  (clause.has('use', 'add') &&
    clause.numbers.some(number => !number.isMoney && isUnknown(clause.next(number))));

const setJobStatus: Test = clause =>
  jobStatusIn(clause) || (clause.has('status') && clause.has('change', 'mark'));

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
  !clause.has(...VERBS, 'enRoute', 'use') &&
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
