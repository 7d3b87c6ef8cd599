import { addressesIn } from '../../documents/interpret/candidates/addresses';
import { mentionsIn } from '../find/mentions';
import type { Span } from '../scan/span';
import { is, isCapitalised, isGlue, isMark, isUnlisted, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { hasContact, namesClient } from '../understand/signs/sign';
import type { Reader } from './change';
import { addClient, contactIn } from './clients';
import { asName } from './freeText';
import { requestFor } from './jobs';

const isContact = ({ kind }: Token) => kind === 'digits' || kind === 'email';

/** The name beside "called". Only capitals or a title tell it from "old lady". */
function callerIn(span: Span): Span {
  const verb = span.find('called');
  const beside = verb ? [span.previous(verb, isGlue), span.next(verb, isGlue)] : [];
  const name = span
    .between(token => !isUnlisted(token))
    .find(
      ({ tokens }) =>
        tokens.some(token => beside.includes(token)) &&
        (tokens[1]
          ? tokens.every(isCapitalised)
          : tokens.some(token => is(span.previous(token), 'title'))),
    );
  return name ?? span.of([]);
}

function addressIn(span: Span): Span {
  const [{ start, end } = { start: 0, end: 0 }] = addressesIn(span.text);
  const address = span.only(({ from, to }) => from >= span.from + start && to <= span.from + end);
  // In "Birkenweg 3, Heizung kalt" a sentence follows the comma, and no town.
  const [last, comma] = [
    address.tokens.at(-1),
    address.tokens.findLast(token => isMark(token, ',')),
  ];
  const next = last && span.next(last);
  return last?.kind === 'word' && next?.kind === 'word' ? address.before(comma) : address;
}

/** "Omar Haddad called, 503 555 0177, pump is dead", where he is no client yet. */
export function reportsNewCaller({ world }: Talk, message: Span): boolean {
  const [name, address] = [callerIn(message), addressIn(message)];
  const rest = message.without(name.plus(address).tokens);
  const isKnown = (['clients', 'members'] as const).some(collection =>
    mentionsIn(world, collection, name).some(({ tokens }) => tokens.length === name.tokens.length),
  );
  const isAboutRecord =
    rest.has('client', 'job', 'quote', 'invoice', 'paid', 'cancel', 'move', 'change') ||
    (rest.has('new') && rest.has('phone', 'number', 'email')) ||
    namesClient(rest.only(isCapitalised));
  const hasDetails = hasContact(message) || !address.isEmpty || rest.has('wants');
  return !name.isEmpty && hasDetails && !isKnown && !isAboutRecord;
}

export const newCaller: Reader = (talk, { span }) => {
  const [name, address] = [callerIn(span), addressIn(span)];
  const contacts = span.only(
    token =>
      isContact(token) ||
      (is(token, 'phone', 'email', 'number') && isContact(span.next(token, isGlue) ?? token)),
  );
  const client = addClient(talk, { name: asName(name.text), ...contactIn(span) }, address.text);
  const taken = [span.find('called'), ...name.plus(address).plus(contacts).tokens];
  return [client, requestFor(talk, client.values.id, span, taken)];
};
