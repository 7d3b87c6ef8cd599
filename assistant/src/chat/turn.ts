import type {
  Business,
  ChatMessage,
  DateRange,
  Expense,
  ExpenseSum,
  Instant,
  JobBooks,
  JobLine,
  Line,
  Member,
  NewChatMessage,
} from '@vanclerk/core';
import type { WorldCollection } from './world/records';
import type { World } from './world/world';

export interface SpendingQuery extends DateRange {
  category?: string;
  /** Words that the vendor's name contains, whatever their case and accents. */
  vendor?: string;
  /** Counts only that job's share. */
  jobId?: string;
  /** Who entered it. */
  memberId?: string;
}

/** What is too bulky to keep in the world. The ids asked for are always of records in it. */
export interface LookUp {
  lines(of: 'quotes' | 'invoices', id: string): Promise<Line[]>;
  partsUsed(jobId: string): Promise<JobLine[]>;
  /** Only asked for a member who may invoice. */
  books(jobId: string): Promise<JobBooks>;
  /** Of the expenses that the member may see, less refunds. */
  spending(query: SpendingQuery): Promise<ExpenseSum>;
  /** Each vendor of those expenses, with its latest category. */
  vendors(): Promise<Pick<Expense, 'vendor' | 'category'>[]>;
}

/** A message that is read again once its question has an answer. */
export interface OpenQuestion {
  message: string;
  /** The answers so far, each by the slot that it fills. */
  answers: Record<string, string>;
  slot: string;
  /** Any words at all can answer it. */
  takesText: boolean;
  choices: string[];
}

/** Small, plain JSON that one reply hands to the next message. */
export type ChatMemory = {
  /** The records just discussed. */
  subject?: Partial<Record<WorldCollection, string>>;
  question?: OpenQuestion;
};

export interface ChatTurn extends NewChatMessage {
  member: Pick<Member, 'id' | 'role' | 'language'>;
  /** As this member sees it. */
  business: Business;
  now: Instant;
  memory?: ChatMemory | null;
  world: World;
  lookUp: LookUp;
  newId(): string;
}

export interface ChatReply extends Pick<
  ChatMessage,
  'text' | 'proposedActions' | 'choices' | 'links'
> {
  memory: ChatMemory;
}
