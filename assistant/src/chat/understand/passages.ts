import { booksOtherWork } from '../changes/jobs';
import { namesSubject } from '../find/jobs';
import { partsUsedIn } from '../find/parts';
import type { Span } from '../scan/span';
import { is, isGlue, isUnknown } from '../scan/token';
import type { Talk } from '../talk';
import { clausesOf } from './clauses';
import { VERBS, type Intent, type OpenIntent, type Passage } from './command';
import { inLightOf } from './ellipses';
import { intentsOf, isForecast } from './intents';
import { isDenied, isOpeningDenied } from './mood';
import { introduced, openIntentOf } from './openIntents';
import { isRemark } from './remarks';
import { hasDuration } from './signs/sign';

/** What would be a command by itself, but only adds a detail to a new record. */
const DETAILS: Record<OpenIntent, Intent[]> = {
  newClient: ['updateClient'],
  newPart: ['updatePart', 'addPart', 'updateClient', 'newExpense', 'newPayment', 'newPart'],
  newJob: ['reschedule', 'assign', 'addLabour'],
  newRequest: ['reschedule', 'newRequest'],
  newQuote: ['addLabour', 'addPart', 'updatePart', 'newExpense', 'newPart'],
  newExpense: ['newPayment', 'reschedule', 'updatePart'],
};

export function passageOf(talk: Talk, span: Span): Passage {
  const { colon } = span;
  const opening = openIntentOf(talk, span.before(colon)) ?? (colon && openIntentOf(talk, span));
  if (opening) {
    const { intent, sign } = opening;
    return { span, intents: [intent], open: intent, isDenied: isOpeningDenied(span, sign) };
  }
  const intents = intentsOf(talk, span);
  return intents.includes('reschedule') && booksOtherWork(talk, span)
    ? { span, intents: ['newJob'], open: 'newJob', isDenied: isDenied(span) }
    : { span, intents, isDenied: isDenied(span) || isForecast(talk, span, intents) };
}

/** Beside free text, only a clear order counts as one. */
function standsApart({ span, intents, open }: Passage, from: Passage): boolean {
  if (open === 'newExpense' && from.open === open) {
    return Boolean(span.numbers[0] && from.span.numbers[0]);
  }
  if (intents.every(intent => from.open && DETAILS[from.open].includes(intent))) {
    return false;
  }
  if (open) {
    const isIntroduced = (['job', 'request', 'quote', 'client', 'part', 'expense'] as const).some(
      noun => introduced(span, noun),
    );
    return open === from.open
      ? isIntroduced && span.names('clients')
      : isIntroduced || span.has('spent', 'expense');
  }
  if (from.open === 'newQuote' && span.numbers[0] && !span.names('clients')) {
    return false;
  }
  const isPointed =
    span.has(...VERBS, 'this', 'it', 'job', 'bill') || span.names('clients', 'quotes', 'invoices');
  return (
    !span.some(isUnknown) &&
    (isPointed || (from.open === 'newExpense' && !intents.includes('addPart')))
  );
}

function belongTogether(talk: Talk, first: Passage, second: Passage): boolean {
  if (first.open || second.open) {
    return first.open ? !standsApart(second, first) : !standsApart(first, second);
  }
  if (!first.intents[0] || !second.intents[0]) {
    return true;
  }
  // "Used a pump, UP-25" names one part twice.
  if (first.intents[0] === 'addPart' && second.intents[0] === 'addPart') {
    const partsIn = (span: Span) => partsUsedIn(talk, span).length;
    const isSamePart =
      (partsIn(second.span) === 0 && !second.span.numbers[0]) ||
      partsIn(first.span.plus(second.span)) < partsIn(first.span) + partsIn(second.span);
    return isSamePart && !namesSubject(talk, second.span) && first.isDenied === second.isDenied;
  }
  // "Forgot 30 minutes, put it on my time" is one line, and "an hour here, two there" is two.
  const haveOwnHours = [first, second].every(({ span }) => hasDuration(span) || span.numbers[0]);
  const isRepeat = second.intents.every(
    intent =>
      first.intents.includes(intent) &&
      intent !== 'addPart' &&
      !(intent === 'addLabour' && haveOwnHours),
  );
  const haveOwnSubjects = [first, second].every(
    ({ span }) =>
      namesSubject(talk, span) || (span.names('parts') && first.intents.includes('updatePart')),
  );
  return isRepeat && !haveOwnSubjects && first.isDenied === second.isDenied;
}

/** In "it isn't billed yet, do it" the "not" says what is wrong, and the order follows. */
const putsRight = (order: Span, { span, intents }: Passage) =>
  intents.some(intent => ['newInvoice', 'updatePart', 'updateClient'].includes(intent)) &&
  !span.has('unsure', ...VERBS) &&
  order.has('create', 'change') &&
  !order.has('me', 'we', 'yetToDo') &&
  order.tokens.every(token => isGlue(token) || is(token, 'create', 'change'));

function join(talk: Talk, first: Passage, second: Passage): Passage {
  const span = first.span.plus(second.span);
  const lead =
    [first, second].find(({ open }) => open) ?? [first, second].find(({ intents }) => intents[0]);
  if (!lead) {
    const order = [second, first].find(passage => passage.span.has(...VERBS, 'declined'));
    return { ...passageOf(talk, span), ...(order && { isDenied: order.isDenied }) };
  }
  const intents = lead.open ? [] : intentsOf(talk, span);
  if (intents.includes('reschedule') && booksOtherWork(talk, span)) {
    return { ...lead, span, intents: ['newJob'], open: 'newJob' };
  }
  return {
    ...lead,
    span,
    isDenied: lead.isDenied && !putsRight(second.span, first),
    intents: lead.intents.every(intent => intents.includes(intent)) ? intents : lead.intents,
  };
}

export function passagesOf(talk: Talk, message: Span): Passage[] {
  const passages: Passage[] = [];
  for (const clause of clausesOf(message)) {
    const last = passages.at(-1);
    const next = inLightOf(talk, last, passageOf(talk, clause));
    if (last && isRemark(talk, next, last)) {
      continue;
    }
    if (last && belongTogether(talk, last, next)) {
      passages[passages.length - 1] = join(talk, last, next);
    } else {
      passages.push(next);
    }
  }
  return passages;
}
