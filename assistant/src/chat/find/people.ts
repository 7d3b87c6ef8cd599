import type { Span } from '../scan/span';
import { is, isGlue, isMark, isUnknown, isUnlisted, names } from '../scan/token';
import type { Talk } from '../talk';
import { keyOf, keysOf } from '../words/spelling';
import { LIKENESS } from '../world/nameIndex';
import type { Known } from '../world/records';
import { isPlainly, likenessOf, mentionsIn, prefer, type Mention } from './mentions';
import { pickOne } from './pick';

type ClientMention = Mention<'clients'>;

/** "Sarah Jones" isn't Sarah Price. */
function isNamesake({ tokens: [word, second], records }: ClientMention, span: Span): boolean {
  const next = span.next(word);
  return (
    !second &&
    isUnknown(next) &&
    /^\p{Lu}\p{Ll}/u.test(next?.text ?? '') &&
    records.every(({ name }) => keysOf(name).length > 1 && keysOf(name)[0] === word.key)
  );
}

/** "Dubois, the one called Marc" is one mention. */
function joinAgreeing(mentions: ClientMention[]): ClientMention[] {
  const joined: ClientMention[] = [];
  for (const { tokens, records } of mentions) {
    const own = new Set(records);
    const earlier = joined.find(other => other.records.some(record => own.has(record)));
    if (earlier) {
      earlier.tokens.push(...tokens);
      earlier.records = earlier.records.filter(record => own.has(record));
    } else {
      joined.push({ tokens: [...tokens], records });
    }
  }
  return joined;
}

/** Among thousands of clients, almost any word is one letter off some name. */
function isChanceLikeness({ jobId }: Talk, { tokens }: ClientMention, span: Span): boolean {
  if (tokens.some(token => likenessOf(token, 'clients') >= LIKENESS.inflected)) {
    return false;
  }
  const isIntroduced =
    is(span.previous(tokens[0], ['the']), 'title', 'place', 'to', 'on', 'job') ||
    is(span.next(tokens[0]), 'job');
  return (
    tokens.every(token => names(token, 'parts', 'members')) ||
    (Boolean(jobId) && (span.has('this') || !isIntroduced))
  );
}

/** Every word that may be a client's name, without weighing one against another. */
export const possibleClients = (talk: Talk, span: Span) =>
  joinAgreeing(
    mentionsIn(talk.world, 'clients', span).filter(
      mention => !isNamesake(mention, span) && !isChanceLikeness(talk, mention, span),
    ),
  );

/** A name that is spelt right, and is nothing else, goes before a doubtful one. */
export function clientMentions(talk: Talk, span: Span): ClientMention[] {
  const unlisted = prefer(possibleClients(talk, span), ({ tokens }) =>
    tokens.some(token => !names(token, 'members', 'parts')),
  );
  const speltRight = prefer(unlisted, ({ tokens }) =>
    tokens.some(token => likenessOf(token, 'clients') >= LIKENESS.inflected),
  );
  return prefer(speltRight, ({ tokens }) => tokens.some(isUnlisted));
}

export const clientsNamed = (talk: Talk, span: Span) =>
  prefer(
    clientMentions(talk, span).flatMap(({ tokens, records }) => {
      // "H. Dubois"
      const before = span.previous(tokens[0], token => isMark(token, '.'));
      const initial = before?.key.length === 1 && !isGlue(before) && before.key;
      return prefer(records, ({ name }) => initial && keyOf(name).startsWith(initial));
    }),
    client => !client.archived,
  );

export function memberMentions(talk: Talk, span: Span): Mention<'members'>[] {
  const inClientNames = span.names('members')
    ? possibleClients(talk, span).flatMap(({ tokens }) => (tokens.length > 1 ? tokens : []))
    : [];
  return mentionsIn(talk.world, 'members', span)
    .map(({ tokens, records }) => ({ tokens, records: records.filter(({ active }) => active) }))
    .filter(({ tokens: [word], records }) => records.length > 0 && !inClientNames.includes(word))
    .filter(
      ({ tokens: [word] }) =>
        isPlainly(word, 'members') || !names(word, 'clients', 'parts', 'jobs'),
    );
}

/** The client of the job on screen, or the one just discussed. */
export const impliedClient = ({ world, newClient, subject, jobId, memory }: Talk) =>
  newClient?.client ??
  world.clients.get(subject.clients ?? world.jobs.get(jobId)?.clientId ?? memory?.subject?.clients);

export const pickClient = (talk: Talk, about: Span): Known['clients'] =>
  pickOne(talk, 'clients', about, {
    find: span => clientsNamed(talk, span),
    implied: impliedClient(talk),
  });
