import { skipToken, useQuery } from '@tanstack/react-query';
import {
  factsOfDraft,
  factsOfExpense,
  likenessOf,
  type DocumentFacts,
  type Draft,
  type Instant,
} from '@vanclerk/core';
import { useCollection, useSend } from '../../../services/workspace';

/** One side of a comparison. */
export interface ComparedDocument {
  kind: 'this' | 'expense' | 'draft' | 'confirmed';
  attachmentId: string | null;
  createdBy: string;
  createdAt: Instant;
  facts: DocumentFacts;
}

export const comparedDraft = (draft: Draft, kind: ComparedDocument['kind']): ComparedDocument => ({
  ...draft,
  kind,
  attachmentId: draft.sourceAttachmentId,
  facts: factsOfDraft(draft),
});

/** The server goes by what was read. What the member types over it is compared here. */
function useDuplicateAsTyped(draft: Draft): Draft['duplicate'] {
  const expenses = useCollection('expenses');
  const facts = factsOfDraft(draft);
  const [first] = expenses.where('date', facts.date ?? undefined).flatMap(expense => {
    const reason = expense.draftId !== draft.id && likenessOf(facts, factsOfExpense(expense));
    return reason ? { reason, expenseId: expense.id, draftId: null } : [];
  });
  return draft.duplicate ?? first ?? null;
}

/** Why a draft seems to repeat something and, if this member may see it, what. */
export function useOriginal(draft: Draft) {
  const send = useSend();
  const duplicate = useDuplicateAsTyped(draft);
  const expense = useCollection('expenses').get(duplicate?.expenseId);
  const open = useCollection('drafts').get(duplicate?.draftId);
  // Devices don't keep a work order's draft once it is confirmed.
  const id = open ? null : duplicate?.draftId;
  const { data: confirmed } = useQuery({
    queryKey: ['draft', id],
    queryFn: id ? () => send<Draft>({ path: `/drafts/${id}` }) : skipToken,
  });

  const other = open ?? confirmed;
  const original: ComparedDocument | undefined = expense
    ? { ...expense, kind: 'expense', facts: factsOfExpense(expense) }
    : other && comparedDraft(other, other.status === 'confirmed' ? 'confirmed' : 'draft');
  return { reason: duplicate?.reason, original };
}
