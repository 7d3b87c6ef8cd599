import { GO_ON } from './question';
import type { Span } from './scan/span';
import { is, isGlue } from './scan/token';
import type { Talk } from './talk';
import type { OpenQuestion } from './turn';
import { VERBS } from './understand/command';
import { isQuestion } from './understand/mood';

/** "the second one", or "2" */
function choiceByPosition({ choices }: OpenQuestion, reply: Span): string | undefined {
  const [word, another] = reply.tokens.filter(
    (token, at) => !isGlue(token) && !(at > 0 && token.text === 'one'),
  );
  const isOfRecords = choices.every(choice => /^[\da-f-]{36}$/.test(choice));
  if (!word || another || !isOfRecords) {
    return undefined;
  }
  return is(word, 'last') ? choices.at(-1) : choices[(word.ordinal ?? word.value ?? 0) - 1];
}

/** A new order or question, rather than the answer that was waited for. */
function changesSubject(reply: Span): boolean {
  const isPointed =
    reply.names('clients', 'quotes', 'invoices') || reply.has('new', 'note', 'spent', 'expense');
  const hasVerb = reply.has(
    ...VERBS,
    'new',
    'note',
    'spent',
    'paid',
    'done',
    'bill',
    'enRoute',
    'started',
  );
  return isQuestion(reply) || (isPointed && (hasVerb || reply.some(token => token.minutes)));
}

const isAgreement = (reply: Span) =>
  reply.has('yes', 'accepted') &&
  reply.tokens.every(token => is(token, 'yes', 'accepted') || isGlue(token));

/** What a message gives as the answer to the open question, if it is one. */
export function answerTo(talk: Talk, question: OpenQuestion, reply: Span): string | undefined {
  if (talk.choice) {
    return question.choices.includes(talk.choice) ? talk.choice : undefined;
  }
  if (question.slot === GO_ON) {
    return isAgreement(reply) ? GO_ON : undefined;
  }
  if (isWithdrawal(reply) || (!question.takesText && changesSubject(reply))) {
    return undefined;
  }
  return choiceByPosition(question, reply) ?? talk.text;
}

export const isWithdrawal = (reply: Span) =>
  reply.has('neverMind', 'not', 'cancel') &&
  reply.tokens.every(
    token => is(token, 'neverMind', 'not', 'cancel', 'polite', 'that') || token.kind === 'mark',
  );
