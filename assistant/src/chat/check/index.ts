import type { Change } from '../changes/change';
import { saysItRepeats } from '../changes/times';
import { GO_ON, plainChoice, Question } from '../question';
import type { Span } from '../scan/span';
import { is, isUnknown, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { clausesOf, isSentence } from '../understand/clauses';
import type { Command } from '../understand/command';
import { passageOf } from '../understand/passages';
import { keysOf } from '../words/spelling';
import { factsOf, type Facts } from './facts';
import { isAtOdds } from './meanings';
import { isSpareValue } from './values';

const MOST_QUOTED = 3;

const isComment = (clause: Span) =>
  !clause.has('except') &&
  !is(clause.trim(token => token.kind === 'mark' || is(token, 'and')).tokens[0], 'only') &&
  (isSentence(clause.only(token => !is(token, 'and'))) ||
    clause.has('isIt', 'away') ||
    clause.some(isUnknown));

function leftoversIn(talk: Talk, span: Span, facts: Facts): Span[] {
  const isInText = ({ text }: Token) => keysOf(text).every(key => facts.words.has(key));
  const isOrdered = span.has('add', 'put', 'jot');
  const clauses = clausesOf(span);
  const orders = clauses[1]
    ? clauses.filter(clause => passageOf(talk, clause).intents[0])
    : clauses;
  return clauses.flatMap(clause => {
    const isAside = orders.length > 0 && !orders.includes(clause) && isComment(clause);
    const setting = { talk, facts, span, clause, isAside, isOrdered };
    const isExplained = (token: Token) =>
      isInText(token) || !(isSpareValue(token, setting) || isAtOdds(token, setting));
    const leftover = clause.trim(isExplained);
    return leftover.isEmpty ? [] : leftover;
  });
}

/**
 * Reads the message back against its changes. Where a figure, a day, a name or a meaning has no
 * place in them, it was probably misread, so this asks instead of proposing.
 */
export function askAboutLeftovers(
  talk: Talk,
  commands: readonly Command[],
  changes: readonly Change[],
): void {
  if (talk.answers[GO_ON]) {
    return;
  }
  const facts = factsOf(talk, changes);
  const spans = new Set(commands.flatMap(({ intent, span }) => (intent === 'addNote' ? [] : span)));
  const leftovers = new Set(
    [...spans].flatMap(span => leftoversIn(talk, span, facts)).map(({ text }) => text),
  );
  const text = [...leftovers].slice(0, MOST_QUOTED).join(' … ');
  const repeats =
    facts.has('newJob', 'start') &&
    [...spans].some(span => span.some(token => saysItRepeats(token, span)));
  const doubts = [
    repeats && talk.t('replies.noRepeats'),
    text && talk.t('replies.leftOver', { text }),
  ].filter(Boolean);
  if (doubts.length > 0) {
    throw new Question(GO_ON, doubts.join(' '), [plainChoice(talk.t('replies.goOn'), GO_ON)]);
  }
}
