import { LINKED_ENTITIES, type ChatChoice } from '@vanclerk/core';
import { captionOf } from '../captions';
import { Question, slotOf } from '../question';
import type { Span } from '../scan/span';
import {
  is,
  isCapitalised,
  isNumber,
  isUnknown,
  isUnlisted,
  names,
  type Token,
} from '../scan/token';
import type { Talk } from '../talk';
import type { Known, WorldCollection } from '../world/records';

const MOST_CHOICES = 6;

interface Search<Item> {
  /** The records that some words name. `among` is given when they answer a question about those. */
  find(span: Span, among?: Item[]): Item[];
  /** What is meant where nothing is named. */
  implied?: Item;
  /** What to offer where nothing is named or implied. */
  likely?(): Item[];
}

/** It names someone or something that the member has no record of, so "this one" isn't meant. */
export const namesStranger = (span: Span) =>
  span.some(token => {
    if (token.kind === 'code' || (isUnlisted(token) && token.names?.clients?.[0]?.likeness === 1)) {
      return token.names && !token.names.parts;
    }
    const [before, after] = [span.previous(token), span.next(token)];
    const isIntroduced =
      before &&
      (is(before, 'of')
        ? is(span.previous(before), 'job', 'the')
        : is(before, 'title', 'job', 'place', 'to', 'on'));
    const isSubject = is(after, 'job') || (!before && is(after, 'done', 'cancel'));
    return isUnknown(token) && !span.has('this') && (isIntroduced || isSubject);
  });

/** "Omar Haddad", "haddad's", "haddad has rung", where no record has that name. */
export function isUnknownPerson(token: Token, span: Span): boolean {
  const [before, after] = [span.previous(token), span.next(token)];
  const isNameWord = (word?: Token) =>
    isUnlisted(word) && isCapitalised(word) && !names(word, 'parts');
  const verb = span.next(token, ['filler', 'isIt', 'at', 'we', 'it']);
  const acts = after?.key === 's' || is(verb, 'called', 'wants', 'paid', 'accepted', 'declined');
  return (
    isUnknown(token) &&
    !is(before, 'the', 'a') &&
    (acts || (isNameWord(token) && [before, after].some(isNameWord)))
  );
}

/** Any unknown word may be a name, unless it is counted or has an article. */
function mayBeName(token: Token, span: Span): boolean {
  const lead = span.previous(token, isUnlisted);
  return isUnknown(token) && !isNumber(lead) && !is(lead, 'the', 'a', 'some', 'unit');
}

/**
 * Whether a message may be about someone other than the record at hand. Less will do to drop the one
 * just discussed than the one on screen.
 */
export const meansAnother = ({ jobId, newClient }: Talk, span: Span) =>
  namesStranger(span) ||
  (!newClient &&
    !span.has('this') &&
    span.some(
      token =>
        isUnknownPerson(token, span) || (!jobId && !span.has('it') && mayBeName(token, span)),
    ));

const choicesOf = <Name extends WorldCollection>(talk: Talk, name: Name, records: Known[Name][]) =>
  records.slice(0, MOST_CHOICES).map((record): ChatChoice => ({
    value: record.id,
    entity: LINKED_ENTITIES.find(entity => entity === name) ?? null,
    ...captionOf(talk, name, record),
  }));

/** Makes a record what "it" means from here on. */
export function discuss(
  talk: Talk,
  name: WorldCollection,
  record: { id: string; clientId?: string },
) {
  Object.assign(
    talk.subject,
    { [name]: record.id },
    record.clientId && { clients: record.clientId },
  );
}

/** The one record that is meant, or else a question. */
export function pickOne<Name extends WorldCollection>(
  talk: Talk,
  name: Name,
  about: Span,
  { find, implied, likely }: Search<Known[Name]>,
): Known[Name] {
  const slot = slotOf(name, about);
  const answer = talk.answers[slot];
  const chosen = talk.world[name].get(answer);
  const named = chosen ? [chosen] : find(about);
  const answered = answer && !chosen ? find(talk.scan(answer), named[0] && named) : [];
  const found = answered.length > 0 ? answered : named;
  const isStranger =
    found.length === 0 && (implied ? meansAnother(talk, about) : namesStranger(about));
  const [record = isStranger ? undefined : implied, another] = found;
  if (record && !another) {
    talk.answers[slot] = record.id;
    discuss(talk, name, record);
    return record;
  }
  const typed = about.tokens
    .filter(token => names(token, name, 'clients'))
    .map(({ text }) => text)
    .join(' ');
  const reason = another
    ? typed && talk.t('replies.severalMatch', { count: found.length, typed })
    : isStranger && talk.t('replies.noMatch');
  const text = [reason, talk.t(`replies.which.${name as WorldCollection}`)]
    .filter(Boolean)
    .join(' ');
  const offered = another
    ? found
    : [...new Set([...(implied ? [implied] : []), ...(likely?.() ?? [])])];
  throw new Question(slot, text, choicesOf(talk, name, offered));
}
