import type { Span } from '../scan/span';
import type { Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Facts } from './facts';

export interface Setting {
  talk: Talk;
  facts: Facts;
  /** The whole command, of which `clause` is a part. */
  span: Span;
  clause: Span;
  /** The clause only comments on an order: "…, the boiler is 20 years old". */
  isAside: boolean;
  /** A verb such as "add" or "log" asks for the change, which isn't merely inferred. */
  isOrdered: boolean;
}

/** Whether a piece of a message could alter the proposal, and yet is nowhere in it. */
export type Test = (token: Token, setting: Setting) => unknown;
