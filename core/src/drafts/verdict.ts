import type { Draft } from '../records/collections';
import type { NewExpense } from '../records/expense';
import type { DocType, DraftFields, Reading } from '../records/reading';
import { invalid } from '../rules/refusal';

const EXPENSE_FIELDS = ['amountMinor', 'date', 'vendor', 'taxMinor'] as const;

/** The fields whose doubts Review asks about, the weightiest first. */
const REVIEWED = {
  receipt: EXPENSE_FIELDS,
  supplier_invoice: [...EXPENSE_FIELDS, 'number', 'dueDate'],
  work_order: ['clientName', 'address', 'title', 'date', 'number'],
} as const satisfies Record<DocType, readonly (keyof DraftFields)[]>;

export type ReviewedField = (typeof REVIEWED)[DocType][number];

const needed = (docType: DocType): readonly ReviewedField[] =>
  docType === 'work_order' ? ['clientName', 'address', 'title'] : ['amountMinor', 'date', 'vendor'];

export interface Concern {
  field: ReviewedField;
  kind: 'doubted' | 'missing' | 'foreign';
}

type Read = Pick<Draft, 'docType' | 'fields' | 'doubts'>;

export const doubtsOf = ({ evidence }: Pick<Reading, 'evidence'>): Draft['doubts'] =>
  Object.fromEntries(
    Object.entries(evidence).flatMap(([name, { doubt }]) => (doubt ? [[name, doubt]] : [])),
  );

/** The document's currency, where that isn't the business's. */
export const foreignCurrencyOf = ({ docType, fields }: Omit<Read, 'doubts'>, currency: string) =>
  docType !== 'work_order' && fields.currency !== currency ? fields.currency : null;

/** A foreign document is never booked as it stands. A null `originalCurrency` says that it was misread. */
export function checkOriginalAmount(draft: Read, input: NewExpense, ownCurrency: string): void {
  const currency = foreignCurrencyOf(draft, ownCurrency);
  const { originalCurrency, originalAmountMinor } = input;
  if (currency && originalCurrency !== null && !(originalCurrency && originalAmountMinor)) {
    throw invalid('originalAmountMinor', {
      key: 'drafts.rules.foreign',
      values: { currency, ownCurrency },
    });
  }
}

/** What keeps a reading from being confirmed at a glance, at most one for each field. */
export function concernsOf(draft: Read, currency: string): Concern[] {
  return REVIEWED[draft.docType].flatMap((field): Concern[] => {
    if (draft.doubts[field]) {
      return [{ field, kind: 'doubted' }];
    }
    if (!draft.fields[field] && needed(draft.docType).includes(field)) {
      return [{ field, kind: 'missing' }];
    }
    const isForeign = field === 'amountMinor' && foreignCurrencyOf(draft, currency);
    return isForeign ? [{ field, kind: 'foreign' }] : [];
  });
}

export type DraftVerdict = 'reading' | 'failed' | 'duplicate' | 'needs_look' | 'ready';

/** Where an open draft stands. */
export function verdictOn(draft: Draft, currency: string): DraftVerdict {
  if (draft.status === 'processing') {
    return 'reading';
  }
  if (draft.status === 'failed') {
    return 'failed';
  }
  if (draft.duplicate) {
    return 'duplicate';
  }
  return concernsOf(draft, currency).length > 0 ? 'needs_look' : 'ready';
}
