import { isPlainly } from '../../find/mentions';
import type { Span } from '../../scan/span';
import type { Talk } from '../../talk';

/** Whether a clause asks for one intent. */
export type Test = (clause: Span, talk: Talk) => unknown;

export const namesClient = (span: Span) => span.some(token => isPlainly(token, 'clients'));

export const hasDuration = (span: Span) => span.some(token => token.minutes);

export const hasContact = (span: Span) =>
  !span.has('barcode') &&
  span.some(({ kind, names }) => kind === 'email' || (kind === 'digits' && !names));
