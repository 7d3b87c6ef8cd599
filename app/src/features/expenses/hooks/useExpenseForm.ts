import {
  checkExpense,
  EXPENSE_DEFAULTS,
  newExpenseSchema,
  validate,
  type Expense,
} from '@vanclerk/core';
import { useToday, useWrites } from '../../../services/workspace';
import { useForm } from '../../../shared/forms';

export function useExpenseForm(expense: Expense | undefined, onSaved: (id: string) => void) {
  const writes = useWrites();
  const today = useToday();

  return useForm({
    initial: {
      vendor: expense?.vendor ?? '',
      date: expense?.date ?? today,
      amountMinor: expense?.amountMinor ?? null,
      taxMinor: expense?.taxMinor ?? null,
      category: expense?.category ?? 'materials',
    },
    check(values) {
      const input = validate(newExpenseSchema, values);
      checkExpense({ ...expense, ...input });
      return input;
    },
    save: input =>
      expense
        ? writes.update('expenses', expense, input)
        : writes.create('expenses', input, { preview: { ...EXPENSE_DEFAULTS, ...input } }),
    onSaved,
  });
}
