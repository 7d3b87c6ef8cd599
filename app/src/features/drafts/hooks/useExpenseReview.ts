import { foreignCurrencyOf, invalid, partUpdatesOf, type PartUpdate } from '@vanclerk/core';
import { useMemo } from 'react';
import { changing, useBusiness, useCan, useCollection } from '../../../services/workspace';
import { useExpenseForm, type ExpenseValues } from '../../expenses';
import { partsNamedBy } from '../../parts';
import { useConfirmed } from './useConfirmed';
import { useKeptInEdits } from './useEdits';
import type { Review } from './useReview';

type Edited = Partial<ExpenseValues> & { updatePartIds?: string[] };

/** What the document's lines could change in the price list, and which of that the member wants. */
function usePartUpdates({ draft, edits }: Review) {
  const { currency } = useBusiness();
  const parts = useCollection('parts');
  const mayUpdate = useCan('parts.write');
  const {
    lines = draft.fields.lines,
    isRefund = draft.fields.isRefund,
    originalCurrency = foreignCurrencyOf(draft, currency),
    updatePartIds = [],
  }: Edited = edits.values;

  const offered = useMemo(() => {
    const codes = mayUpdate ? lines.map(line => line.sku) : [];
    return partUpdatesOf({ lines, isRefund, originalCurrency }, partsNamedBy(parts, codes));
  }, [mayUpdate, lines, isRefund, originalCurrency, parts]);
  return {
    offered,
    chosen: offered.filter(({ part }) => updatePartIds.includes(part.id)),
    choose: (updates: PartUpdate[]) =>
      edits.add({ updatePartIds: updates.map(({ part }) => part.id) }),
  };
}

export type PartUpdates = ReturnType<typeof usePartUpdates>;

/** The form in which a receipt or a supplier invoice becomes an expense. */
export function useExpenseReview(review: Review) {
  const { draft, edits, concerns } = review;
  const jobs = useCollection('jobs');
  const partUpdates = usePartUpdates(review);
  const { updatePartIds, ...edited }: Edited = edits.values;
  const needsTotal = concerns.some(
    ({ field, kind }) => field === 'amountMinor' && kind === 'doubted',
  );

  const form = useExpenseForm({
    draft,
    // The job may have been deleted, or given to someone else, since it was suggested.
    initial: { jobId: jobs.get(draft.fields.jobId)?.id ?? null, ...edited },
    check() {
      if (needsTotal) {
        throw invalid('amountMinor', 'drafts.review.totalNeeded');
      }
    },
    extra: { updatePartIds: partUpdates.chosen.map(({ part }) => part.id) },
    also: partUpdates.chosen.map(({ part, changes }) => changing('parts', part.id, changes)),
    onSaved: useConfirmed(review),
  });
  useKeptInEdits(edits, form.values);
  return { form, partUpdates, needsTotal };
}
