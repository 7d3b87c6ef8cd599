import { checkOriginalAmount, type NewExpense } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { expenses, type ExpenseRow } from '../expenses/model';
import { confirmDraft } from './confirm';
import { drafts, type DraftRow } from './model';
import { rememberVendor } from './vendorMemory';

/** Confirms a receipt or a supplier invoice, with all that follows from it, once. */
export function bookDraft(
  context: MemberContext,
  input: NewExpense & { draftId: string },
  insert: (draft: DraftRow) => Promise<ExpenseRow>,
): Promise<ExpenseRow> {
  return confirmDraft(context, input.draftId, expenses, async draft => {
    checkOriginalAmount(draft, input, context.business.currency);
    const expense = await insert(draft);
    await rememberVendor(context, draft, expense);
    return expense;
  });
}

/** A vendor or category that is put right only after Confirm holds for the next document too. */
export async function learnFromCorrection(
  context: MemberContext,
  was: ExpenseRow,
  now: ExpenseRow,
) {
  const isCorrected = was.vendor !== now.vendor || was.category !== now.category;
  const draft =
    isCorrected && now.draftId && (await context.store.findOne(drafts, { id: now.draftId }));
  if (draft) {
    await rememberVendor(context, draft, now);
  }
}
