import type { ChatChoice } from '@vanclerk/core';
import type { Span } from './scan/span';
import type { Talk } from './talk';

/** Thrown where something is missing or could mean two things. Nothing is proposed until it is answered. */
export class Question extends Error {
  constructor(
    readonly slot: string,
    text: string,
    readonly choices: ChatChoice[] = [],
    readonly takesText = false,
  ) {
    super(text);
  }
}

/** The slot, and the one answer, of the question whether to propose despite words that weren't placed. */
export const GO_ON = 'goOn';

// prettier-ignore
type Missing =
  | 'hours' | 'quantity' | 'when' | 'time' | 'day' | 'note' | 'title' | 'description' | 'address'
  | 'clientName' | 'partName' | 'phone' | 'email' | 'contact' | 'lines' | 'price' | 'amount'
  | 'method' | 'vendor' | 'value' | 'status' | 'partField';

export const slotOf = (name: string, { from, tokens }: Span) =>
  `${name}@${tokens.find(token => token.names?.clients || token.kind === 'code')?.from ?? from}`;

export const plainChoice = (label: string, value = label): ChatChoice => ({
  value,
  label,
  detail: null,
  entity: null,
});

/** Asks for what a command left out. Once there is an answer, `read` takes the value from it. */
export function askFor<Value>(
  talk: Talk,
  missing: Missing,
  span: Span,
  read: (answer: Span) => Value | undefined,
  { name = '', choices = [] as ChatChoice[], takesText = false } = {},
): Value {
  const slot = slotOf(missing, span);
  const answer = talk.answers[slot];
  const value = answer ? read(talk.scan(answer)) : undefined;
  if (value === undefined) {
    throw new Question(slot, talk.t(`replies.ask.${missing}`, { name }), choices, takesText);
  }
  return value;
}

export const askForText = (talk: Talk, missing: Missing, span: Span, name = '') =>
  askFor(talk, missing, span, () => talk.answers[slotOf(missing, span)], { name, takesText: true });
