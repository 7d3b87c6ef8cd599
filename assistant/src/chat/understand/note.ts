import { namesSubject } from '../find/jobs';
import { bestAmong, isPlainly } from '../find/mentions';
import { clientsNamed } from '../find/people';
import type { Span } from '../scan/span';
import {
  is,
  isGlue,
  isMark,
  isNumber,
  isUnknown,
  isUnlisted,
  isWhen,
  names,
  touches,
  type Token,
} from '../scan/token';
import type { Talk } from '../talk';
import type { Sense } from '../words/senses';
import { METHODS, type Command } from './command';

const LONGEST_HEAD = 16;
const OPENERS = ':"“«„–—\n';
const OTHER_RECORDS: Sense[] = ['request', 'expense', 'payment', 'spent', 'new', ...METHODS];

const isFrame = (token: Token) =>
  isGlue(token) || is(token, 'note', 'jot', 'add', 'put', 'create', 'job', 'greeting');

const opensText = (token: Token, span: Span) =>
  (is(token, 'that') && !is(span.next(token), 'job')) ||
  isMark(token, OPENERS) ||
  (isMark(token, "-'‘") && !touches(span.previous(token), token));

/** Where the words that name the job end and the note begins, when no sign or "that" shows it. */
function firstWordOfText(talk: Talk, head: Span, rest: Span): Token | undefined {
  const { world } = talk;
  let named = head;
  let start: Token | undefined;
  for (const [at, token] of rest.tokens.entries()) {
    const clients = clientsNamed(talk, named);
    const isIntroduced = rest.before(token).has('on', 'to', 'for', 'place', 'in', 'job');
    const isName = clients[0]
      ? (bestAmong(world, 'clients', clients, [token])[0] ??
        bestAmong(world, 'jobs', world.jobs.ofClients(clients), [token])[0])
      : names(token, 'clients') ||
        (names(token, 'jobs') && (isIntroduced || token.kind === 'code' || !talk.jobId));
    if ((!isName && !isFrame(token)) || at === LONGEST_HEAD) {
      return start ?? token;
    }
    named = isName ? named.plus(rest.of([token])) : named;
    // A word of the title may as well begin the note, which must lose nothing.
    const mayBegin = isName
      ? clients[0] && !names(token, 'clients')
      : is(token, 'the', 'a', 'me', 'we', 'it', 'filler');
    start = mayBegin
      ? (start ?? token)
      : start && !isName && !is(token, 'job', 'note') && token.kind !== 'mark'
        ? start
        : undefined;
  }
  return undefined;
}

/** "apunta 2 horas" and "note un paiement" record something other than a note. */
function recordsSomethingElse(trigger: Token, head: Span, text: Span, opener?: Token): boolean {
  const isNoun =
    is(trigger, 'note') &&
    (!is(trigger, 'jot') || is(head.previous(trigger), 'a', 'in', 'add', 'put', 'the', 'new'));
  if (isNoun) {
    return (
      !opener &&
      is(head.next(trigger) ?? text.tokens[0], 'of') &&
      is(text.trim().tokens[0], ...OTHER_RECORDS)
    );
  }
  // "Record that Lee paid" names no job for a note to go on.
  const reportsChange =
    !head.names('clients', 'jobs') &&
    !head.has('this', 'job') &&
    text.names('clients', 'quotes', 'invoices') &&
    text.has('paid', 'accepted', 'declined', 'sent', 'done', 'cancel', 'use');
  if (reportsChange || head.has(...OTHER_RECORDS) || head.some(token => token.minutes)) {
    return true;
  }
  if (!is(trigger, 'jot')) {
    return (
      !(is(opener, 'that') || isMark(opener, '"“«„')) ||
      !text.some(isUnlisted) ||
      text.names('members') ||
      head.names('members') ||
      head.some(isWhen)
    );
  }
  const [first] = text.trim().tokens;
  const isCounted = isNumber(first) || Boolean(first?.minutes) || is(first, ...OTHER_RECORDS);
  if (opener) {
    return (
      !is(opener, 'that') &&
      !is(trigger, 'note') &&
      isCounted &&
      text.tokens.every(
        token =>
          token.kind !== 'word' ||
          isGlue(token) ||
          names(token, 'parts') ||
          is(token, 'labour', 'unit', 'more', 'done', ...OTHER_RECORDS),
      )
    );
  }
  return (
    isCounted ||
    (!is(trigger, 'note') &&
      (text.tokens.filter(isUnknown).length < 2 || text.has('done', 'quote', 'part', 'client')))
  );
}

/** "dog in the garden at Lee's, put that in the notes" */
function noteBefore(talk: Talk, earlier: Span, order: Span): Command {
  const { colon } = earlier;
  const text = earlier.after(colon).trim(token => token.kind === 'mark' || is(token, 'and'));
  return {
    intent: 'addNote',
    span: text,
    about: namesSubject(talk, order) ? order : earlier.before(colon),
  };
}

/**
 * Cuts a note out before anything else is read, since its text is text whatever it says.
 * `earlier` is what the message says before it.
 */
export function findNote(talk: Talk, message: Span): { note: Command; earlier: Span } | undefined {
  const trigger = message.find('note') ?? message.find('jot') ?? message.find('put', 'add');
  if (!trigger) {
    return undefined;
  }
  const boundary = message
    .before(trigger)
    .tokens.findLast(token => isMark(token, ',.;\n') || is(token, 'and'));
  const earlier = boundary ? message.before(boundary) : message.of([]);
  const clause = message.after(boundary);
  const rest = clause.after(trigger);
  const plainStart = firstWordOfText(talk, clause.before(trigger), rest);
  const opener = rest.tokens.slice(0, LONGEST_HEAD).find(token => {
    const skipped = rest
      .startingAt(plainStart)
      .before(token)
      .tokens.filter(word => !isFrame(word));
    const isNear = isMark(token, ':')
      ? skipped.length <= 2
      : skipped.every(word => names(word, 'jobs'));
    const isBeforeName =
      !namesSubject(talk, clause.before(token)) &&
      rest
        .after(token)
        .before(plainStart)
        .tokens.some(other => opensText(other, rest));
    return opensText(token, rest) && isNear && !isBeforeName;
  });
  const head = clause.before(opener ?? plainStart);
  const body = opener ? rest.after(opener) : rest.startingAt(plainStart);
  if (recordsSomethingElse(trigger, head, body, opener)) {
    return undefined;
  }
  const closer = isMark(opener, '"“«„')
    ? body.tokens.find(token => isMark(token, '"”»“'))
    : undefined;
  const text = body.before(closer).trim(token => isMark(token, `${OPENERS}”»,'-`));
  if (text.trim().isEmpty) {
    const said = boundary ? earlier : message.before(trigger).trim(isFrame);
    if (
      said.some(isUnknown) &&
      said.only(token => !isFrame(token)).tokens.length > 2 &&
      (is(trigger, 'note') || clause.has('it', 'that', 'the'))
    ) {
      return { note: noteBefore(talk, said, boundary ? clause : rest), earlier: message.of([]) };
    }
    if (!is(trigger, 'note')) {
      return undefined;
    }
  }
  const order = closer ? head.plus(body.after(closer)) : head;
  const named =
    talk.jobId || order.has('this', 'it')
      ? []
      : [
          text.only(token => isPlainly(token, 'clients')),
          text.only(token => names(token, 'clients')),
        ];
  const about = [order, earlier, ...named].find(span => namesSubject(talk, span)) ?? order;
  return {
    note: { intent: 'addNote', span: text.trim().isEmpty ? message.of([]) : text, about },
    earlier,
  };
}
