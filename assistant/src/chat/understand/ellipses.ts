import { namesSubject } from '../find/jobs';
import { is, isGlue, names } from '../scan/token';
import type { Talk } from '../talk';
import { VERBS, type Passage } from './command';
import { minutesLike } from './rereadings';

/** A clause without a verb of its own may only carry on the one before it. */
export function inLightOf(talk: Talk, last: Passage | undefined, next: Passage): Passage {
  const { span } = next;
  if (
    !last?.intents[0] ||
    last.open ||
    span.has(...VERBS, 'use', 'expense', 'spent') ||
    span.some(token => token.category)
  ) {
    return next;
  }
  // "Lee paid by cheque, namely 60 euros"
  if (
    next.open === 'newExpense' &&
    last.intents[0] === 'newPayment' &&
    last.span.names('clients', 'invoices')
  ) {
    return { span, intents: [], isDenied: false };
  }
  // "2 hours at Lee and 1 at Price"
  const [first, second] = span.tokens.filter(token => !isGlue(token));
  const minutes = minutesLike(
    last.span.tokens.find(token => token.minutes),
    first,
  );
  if (
    minutes &&
    !first?.isMoney &&
    !next.intents[0] &&
    last.intents.includes('addLabour') &&
    names(second, 'clients')
  ) {
    const tokens = span.tokens.map(token =>
      token === first ? { ...token, value: undefined, minutes } : token,
    );
    return {
      span: span.of(tokens),
      intents: ['addLabour'],
      isDenied: last.isDenied || next.isDenied,
    };
  }
  // "Thursday at 9, about 3 hours" is the visit's length.
  if (
    next.intents[0] === 'addLabour' &&
    last.intents.includes('reschedule') &&
    last.span.some(token => token.clock) &&
    !span.has('labour') &&
    !namesSubject(talk, span)
  ) {
    return { span, intents: [], isDenied: false };
  }
  // "Ready to bill, go ahead" accepts no quote.
  if (next.intents[0] === 'setQuoteStatus' && !span.has('quote') && !namesSubject(talk, span)) {
    return { span, intents: [], isDenied: false };
  }
  // "Stock count: valves 6, traps 20"
  if (next.intents[0] === 'addPart' && last.intents[0] === 'updatePart' && !span.names('clients')) {
    const wording = last.span.only(token => is(token, 'stock', 'price', 'cost', 'restock'));
    return { ...next, span: span.trim().plus(wording), intents: ['updatePart'] };
  }
  return next;
}
