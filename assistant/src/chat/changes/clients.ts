import { invalid, type ClientPatch } from '@vanclerk/core';
import { clientMentions, pickClient } from '../find/people';
import { askFor, askForText } from '../question';
import type { Span } from '../scan/span';
import { is, isCapitalised, isMark, isUnknown, isUnlisted, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { isSeparator } from '../understand/clauses';
import type { Reader } from './change';
import { asName, fromNameOn, isWording } from './freeText';

const STREET_ENDING = /(strasse|str|weg|platz|gasse|allee)$/;

export function contactIn(span: Span): ClientPatch {
  const [phone, email] = (['digits', 'email'] as const).map(
    kind => span.tokens.findLast(token => token.kind === kind)?.text,
  );
  return { ...(phone && { phone }), ...(email && { email }) };
}

/** A capital shows that "La" or "Will" belongs to the name. */
const trimName = (span: Span) =>
  span.trim(
    token =>
      (isWording(token) || is(token, 'new', 'name', 'rename', 'change', 'called')) &&
      !(token.from > 0 && isCapitalised(token) && !is(token, 'name', 'title', 'polite')),
  );

const beginsAddress = (token: Token) =>
  /^\d/.test(token.text) || is(token, 'address', 'street') || STREET_ENDING.test(token.key);

function clientIn(span: Span) {
  const noun = span.find('client');
  const runs = fromNameOn(span, noun).between(
    token =>
      token === noun ||
      token.kind === 'digits' ||
      token.kind === 'email' ||
      (is(token, 'phone', 'email', 'number', 'polite') && !token.isGuess),
  );
  const [first = span.of([]), ...others] = runs.map(trimName).filter(run => !run.isEmpty);
  // Without a house number, the "Street" of "Maple Street Daycare" is part of the name.
  const end = first.tokens.find(
    (token, at) =>
      isMark(token, ',;:(\n-–') ||
      (isMark(token, '.') && isSeparator(token, span)) ||
      (at > (span.numbers[0] ? 0 : 1) && beginsAddress(token)),
  );
  const name = asName(trimName(first.before(end)).text);
  const address = [first.startingAt(end), ...others]
    .map(run => run.after(run.find('address')).trim(isWording))
    .find(run => run.some(beginsAddress) || (run.some(isUnlisted) && span.has('address')))?.text;
  return { name, ...contactIn(span), ...(address && { address }) };
}

/** The rest of the message may be about this client. */
export function addClient(talk: Talk, details: ClientPatch & { name: string }, address?: string) {
  const id = talk.newId();
  const sites = address ? [{ id: talk.newId(), address }] : [];
  talk.newClient = {
    client: { id, phone: null, email: null, archived: false, ...details },
    sites: sites.map(site => ({ ...site, clientId: id })),
  };
  return { kind: 'newClient' as const, values: { id, ...details, ...(address && { sites }) } };
}

export const newClient: Reader = (talk, { span }) => {
  const named = (words: Span) => (clientIn(words).name ? clientIn(words) : undefined);
  const { address, ...details } = {
    ...clientIn(span),
    ...(named(span) ?? askFor(talk, 'clientName', span, named, { takesText: true })),
  };
  return [addClient(talk, details, address)];
};

/** What follows "to" or "is now called", or else has capitals. */
function newNameIn(span: Span, oldName: Token | undefined): Span {
  const rest = span.after(oldName);
  const link =
    rest.tokens.findLast(token => is(token, 'rename') && rest.after(token).some(isUnlisted)) ??
    rest.tokens.find(
      token =>
        is(token, 'to', 'as', 'in', 'rename', 'now', 'by', 'for', 'isIt', 'change') ||
        isMark(token, ':=>'),
    );
  const linked = link
    ? rest
        .after(link)
        .between(token => isMark(token, ',;'))
        .map(trimName)
    : [];
  const capitalised = rest
    .between(token => !isCapitalised(token))
    .filter(run => run.some(isUnknown));
  return [...linked, ...capitalised].find(run => !run.isEmpty) ?? span.of([]);
}

export const updateClient: Reader = (talk, { span, about }) => {
  const contact = contactIn(span);
  const isRenamed = span.has('rename', 'name') && !contact.phone && !contact.email;
  const newName = isRenamed
    ? newNameIn(span, clientMentions(talk, span)[0]?.tokens[0])
    : span.of([]);
  const record = pickClient(talk, about.without(newName.tokens));
  if (isRenamed) {
    const name = asName(newName.text || askForText(talk, 'clientName', span));
    return [{ kind: 'client', record, values: { name } }];
  }
  if (span.has('address') && span.some(beginsAddress) && span.numbers[0]) {
    throw invalid('site', 'replies.unsupported');
  }
  const ifAny = (values: ClientPatch) => (Object.keys(values).length > 0 ? values : undefined);
  const missing = span.has('email') ? 'email' : span.has('phone', 'number') ? 'phone' : 'contact';
  const values =
    ifAny(contact) ?? askFor(talk, missing, span, answer => ifAny(contactIn(answer)), record);
  return [{ kind: 'client', record, values }];
};
