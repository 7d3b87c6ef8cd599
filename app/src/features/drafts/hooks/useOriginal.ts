import { skipToken, useQuery } from '@tanstack/react-query';
import {
  factsOfDraft,
  factsOfExpense,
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

/** What a draft seems to repeat, if this member may see it. */
export function useOriginal({ duplicate }: Draft): ComparedDocument | undefined {
  const send = useSend();
  const expense = useCollection('expenses').get(duplicate?.expenseId);
  const open = useCollection('drafts').get(duplicate?.draftId);
  // Devices don't keep a work order's draft once it is confirmed.
  const id = open ? null : duplicate?.draftId;
  const { data: confirmed } = useQuery({
    queryKey: ['draft', id],
    queryFn: id ? () => send<Draft>({ path: `/drafts/${id}` }) : skipToken,
  });

  if (expense) {
    return { ...expense, kind: 'expense', facts: factsOfExpense(expense) };
  }
  return open ? comparedDraft(open, 'draft') : confirmed && comparedDraft(confirmed, 'confirmed');
}
