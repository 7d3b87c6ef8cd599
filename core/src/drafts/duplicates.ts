import type { Draft, Expense } from '../records/collections';
import type { Duplicate } from '../records/draft';
import { isSameName } from './names';

/** What tells one document from another. */
export interface DocumentFacts {
  /** The vendor, or a work order's client. */
  party: string | null;
  number: string | null;
  date: string | null;
  /** As printed, in `currency`, which is null for the business's own. */
  amountMinor: number | null;
  currency: string | null;
  isRefund: boolean;
}

export const factsOfDraft = ({
  fields,
  docType,
}: Pick<Draft, 'fields' | 'docType'>): DocumentFacts => ({
  ...fields,
  party: docType === 'work_order' ? fields.clientName : fields.vendor,
});

export const factsOfExpense = (expense: Expense): DocumentFacts => ({
  ...expense,
  party: expense.vendor,
  amountMinor: expense.originalAmountMinor ?? expense.amountMinor,
  currency: expense.originalCurrency,
});

/** The same for "#INV-204" and "inv 204". The index on expenses' numbers says this in SQL. */
export const numberKeyOf = (number: string | null) =>
  (number ?? '').toLowerCase().replace(/[^a-z0-9]/g, '');

/** Why two documents are likely one. A return often repeats its purchase's number and amount, and isn't. */
export function likenessOf(one: DocumentFacts, other: DocumentFacts): Duplicate['reason'] | null {
  const number = numberKeyOf(one.number);
  const hasSameNumber = number !== '' && number === numberKeyOf(other.number);
  const hasSameAmount =
    Boolean(one.date && one.amountMinor) &&
    one.date === other.date &&
    one.amountMinor === other.amountMinor;
  const isLikely =
    (hasSameNumber || hasSameAmount) &&
    one.isRefund === other.isRefund &&
    isSameName(one.party, other.party);
  if (!isLikely) {
    return null;
  }
  return hasSameNumber ? 'same_number' : 'same_amount';
}
