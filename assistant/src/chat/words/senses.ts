import type { ExpenseCategory } from '@vanclerk/core';

/** Words that hold a sentence together, and say nothing by themselves. */
// prettier-ignore
export const GLUE = [
  'filler', 'the', 'a', 'and', 'at', 'place', 'to', 'from', 'of', 'for', 'with', 'on', 'by', 'in',
  'that', 'this', 'it', 'me', 'we', 'title', 'polite', 'isIt', 'also', 'as', 'now',
] as const;

// prettier-ignore
type Mood =
  | 'not' | 'unsure' | 'neverMind' | 'greeting' | 'thanks' | 'help' | 'wants' | 'yetToDo' | 'called'
  | 'correction' | 'contrast' | 'except' | 'ought'
  | 'what' | 'whatFirst' | 'who' | 'when' | 'where' | 'howMuch' | 'howMany' | 'show';

// prettier-ignore
type Measure =
  | 'hour' | 'minute' | 'half' | 'quarter' | 'quarterHour' | 'threeQuarterHour'
  | 'currency' | 'cent' | 'percent' | 'size' | 'unit' | 'times' | 'each' | 'some' | 'more' | 'point'
  | 'both' | 'just';

// prettier-ignore
type Time =
  | 'today' | 'tomorrow' | 'inTwoDays' | 'yesterday' | 'twoDaysAgo' | 'day' | 'week' | 'month'
  | 'year' | 'next' | 'last' | 'ago' | 'nth' | 'onDay' | 'oClock' | 'morning' | 'afternoon' | 'noon'
  | 'halfPast' | 'halfTo' | 'quarterPast' | 'quarterTo' | 'minus' | 'until' | 'between' | 'later'
  | 'earlier' | 'longer' | 'ends' | 'sameTime' | 'first' | 'since' | 'date' | 'within' | 'pause'
  | 'toGo' | 'lasts' | 'waited' | 'every' | 'repeats';

// prettier-ignore
type Thing =
  | 'job' | 'client' | 'request' | 'quote' | 'invoice' | 'payment' | 'expense' | 'part' | 'note'
  | 'labour' | 'team' | 'schedule' | 'phone' | 'email' | 'name' | 'address' | 'street' | 'number'
  | 'price' | 'cost' | 'stock' | 'sku' | 'barcode' | 'tax' | 'noTax' | 'rate' | 'status' | 'total'
  | 'shop' | 'cash' | 'cheque' | 'transfer' | 'card' | 'discount' | 'ownMoney';

// prettier-ignore
type Verb =
  | 'new' | 'create' | 'add' | 'put' | 'mark' | 'change' | 'rename' | 'remove' | 'delete' | 'jot'
  | 'use' | 'move' | 'book' | 'convert' | 'assign' | 'joins' | 'swap' | 'only' | 'away' | 'send'
  | 'stays' | 'bill' | 'paid' | 'received' | 'spent' | 'raise' | 'lower' | 'restock' | 'refund' | 'inform';

// prettier-ignore
type State =
  | 'scheduled' | 'enRoute' | 'started' | 'done' | 'cancel' | 'reopen' | 'draft' | 'sent'
  | 'accepted' | 'declined' | 'yes' | 'full' | 'partly' | 'owed' | 'overdue' | 'open'
  | 'unanswered' | 'unscheduled' | 'unassigned' | 'unbilled' | 'low' | 'free' | 'lacks';

/** What a word or phrase can mean, in any of the languages. */
export type Sense = (typeof GLUE)[number] | Mood | Measure | Time | Thing | Verb | State;

/**
 * Entries are set off by commas. `(a|b)` stands for either, `(a|)` makes it optional, and a final
 * `*` for any ending. `a … b` is a verb whose particle ends the clause.
 * Accents, case, hyphens and apostrophes don't count. The longest entry wins.
 */
type Entries = string;

export interface Vocabulary {
  senses: Partial<Record<Sense, Entries>>;
  /** How people write a word, and the word: "ki qui, dat das". */
  spellings?: string;
  /** Rewrites that make words which sound alike equal, for those who spell by ear. */
  sounds?: [RegExp, string][];
  /** Small words that get written on to the start of another ("jveux"), or its end ("ponle"). */
  prefixes?: string;
  suffixes?: string;
  /** Words that give their sense to any compound that ends in them. */
  heads?: string;
  /** Such as "two 2, dozen 12". */
  numbers?: string;
  /** In order, each with its spellings set off by spaces. */
  weekdays?: string;
  months?: string;
  ordinals?: string;
  categories?: Partial<Record<ExpenseCategory, Entries>>;
}
