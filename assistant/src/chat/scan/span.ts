import type { Sense } from '../words/senses';
import type { WorldCollection } from '../world/records';
import { is, isGlue, isMark, isNumber, names, type Token } from './token';

type Test = (token: Token) => boolean;
type Skip = Test | Sense[];

/** Some of a message's tokens, in their order. */
export class Span {
  constructor(
    private readonly message: string,
    readonly tokens: readonly Token[],
  ) {}

  get isEmpty(): boolean {
    return this.tokens.length === 0;
  }

  /** Where it starts in the message. */
  get from(): number {
    return this.tokens[0]?.from ?? 0;
  }

  /** As it was typed. */
  get text(): string {
    return this.message.slice(this.from, this.tokens.at(-1)?.to ?? 0);
  }

  get numbers() {
    return this.tokens.filter(isNumber);
  }

  /** The first day that it names. */
  get day() {
    return this.tokens.find(token => token.day)?.day;
  }

  get colon() {
    return this.tokens.find(token => isMark(token, ':'));
  }

  /** It has a number, or a length of time. */
  get hasFigure(): boolean {
    return this.some(token => isNumber(token) || token.minutes);
  }

  has(...senses: Sense[]): boolean {
    return this.find(...senses) !== undefined;
  }

  find(...senses: Sense[]): Token | undefined {
    return this.tokens.find(token => is(token, ...senses));
  }

  some(test: (token: Token) => unknown): boolean {
    return this.tokens.some(test);
  }

  ofKind(kind: Token['kind']): Token | undefined {
    return this.tokens.find(token => token.kind === kind);
  }

  names(...collections: WorldCollection[]): boolean {
    return this.some(token => names(token, ...collections));
  }

  /** How many of its tokens start before that place in the message. */
  private countBefore(place: number): number {
    let [low, high] = [0, this.tokens.length];
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      [low, high] =
        (this.tokens[middle]?.from ?? place) < place ? [middle + 1, high] : [low, middle];
    }
    return low;
  }

  private walk(start: number, step: 1 | -1, skip: Skip = []): Token | undefined {
    const token = this.tokens[start];
    return token && (Array.isArray(skip) ? is(token, ...skip) : skip(token))
      ? this.walk(start + step, step, skip)
      : token;
  }

  /** The token before that one, leaving out those to `skip`. */
  previous(token: Token, skip: Skip = []): Token | undefined {
    return this.walk(this.countBefore(token.from) - 1, -1, skip);
  }

  next(token: Token, skip: Skip = []): Token | undefined {
    return this.walk(this.countBefore(token.to), 1, skip);
  }

  before(token: Token | undefined): Span {
    return token ? this.of(this.tokens.slice(0, this.countBefore(token.from))) : this;
  }

  after(token: Token | undefined): Span {
    return token ? this.of(this.tokens.slice(this.countBefore(token.to))) : this;
  }

  startingAt(token: Token | undefined): Span {
    return this.of(token ? this.tokens.slice(this.countBefore(token.from)) : []);
  }

  only(test: Test): Span {
    return this.of(this.tokens.filter(test));
  }

  without(tokens: readonly (Token | undefined)[]): Span {
    return this.only(token => !tokens.includes(token));
  }

  plus(other: Span): Span {
    return this.of([...new Set([...this.tokens, ...other.tokens])].sort((a, b) => a.from - b.from));
  }

  trim(isSpare: Test = isGlue): Span {
    const first = this.tokens.findIndex(token => !isSpare(token));
    const last = this.tokens.findLastIndex(token => !isSpare(token));
    return this.of(first < 0 ? [] : this.tokens.slice(first, last + 1));
  }

  /** Cuts before each token that passes the test. */
  cutAt(test: Test): Span[] {
    const runs: Token[][] = [];
    for (const token of this.tokens) {
      if (test(token) || runs.length === 0) {
        runs.push([]);
      }
      runs.at(-1)?.push(token);
    }
    return runs.map(run => this.of(run));
  }

  /** The runs of tokens between those that pass the test. */
  between(test: Test): Span[] {
    return this.cutAt(test)
      .map(run => run.only(token => !test(token)))
      .filter(run => !run.isEmpty);
  }

  of(tokens: readonly Token[]): Span {
    return new Span(this.message, tokens);
  }
}
