import {
  checkExpenseRemoval,
  EXPENSE_DEFAULTS,
  historyAfter,
  signedAmountOf,
  sumOf,
  type Draft,
  type Expense,
  type ExpensePatch,
  type Member,
  type NewExpense,
} from '@vanclerk/core';
import {
  changing,
  confirmingDraft,
  useMember,
  useWrites,
  type Effect,
} from '../../../services/workspace';

/** Every change to an expense, with what the screens show until the server has it. */
export function useExpenseWrites() {
  const writes = useWrites();
  const { id: memberId } = useMember();
  const historyWith = (expense: Expense, patch: ExpensePatch) => ({
    history: historyAfter(expense, patch, { memberId, at: new Date().toISOString() }),
  });

  return {
    create(input: NewExpense, { draft, also = [] }: { draft?: Draft; also?: Effect[] } = {}) {
      const preview = { ...EXPENSE_DEFAULTS, ...input, attachmentId: input.attachmentId ?? null };
      if (!draft) {
        return writes.create('expenses', input, { preview, also });
      }
      const { id: draftId, sourceAttachmentId: attachmentId, createdBy } = draft;
      return writes.create(
        'expenses',
        { ...input, draftId },
        {
          preview: { ...preview, draftId, attachmentId, createdBy, confirmedBy: memberId },
          also: [...confirmingDraft(draftId), ...also],
        },
      );
    },

    update: (expense: Expense, patch: ExpensePatch) =>
      writes.update('expenses', expense, patch, { preview: historyWith(expense, patch) }),

    repay(member: Member, owed: readonly Expense[]) {
      const patch = { repaidAt: new Date().toISOString() };
      return writes.act('members', member, 'repay', {
        body: { expenseIds: owed.map(({ id }) => id), totalMinor: sumOf(owed, signedAmountOf) },
        also: owed.map(expense =>
          changing('expenses', expense.id, { ...patch, ...historyWith(expense, patch) }),
        ),
      });
    },

    remove(expense: Expense) {
      checkExpenseRemoval(expense);
      return writes.remove('expenses', expense);
    },
  };
}
