import {
  checkExpense,
  checkExpenseChange,
  lockedFieldsOf,
  newExpenseSchema,
  validate,
  type Draft,
  type Expense,
  type NewExpense,
} from '@vanclerk/core';
import { useBusiness, useCan, useMember, useToday, type Effect } from '../../../services/workspace';
import { useAsOpened, useForm } from '../../../shared/forms';
import {
  taxesOf,
  valuesOf,
  valuesOfDraft,
  valuesOfExpense,
  type ExpenseValues,
} from '../expenseValues';
import { useExpenseWrites } from './useExpenseWrites';
import { useLastPaidBy } from './useLastPaidBy';

interface ExpenseFormOptions {
  /** The expense to edit. */
  expense?: Expense;
  /** The draft that fills the form, and that saving confirms. */
  draft?: Draft;
  initial?: Partial<ExpenseValues>;
  /** Runs before the expense's own rules, and refuses as they do. */
  check?(values: ExpenseValues): void;
  /** More input for a new expense, and what that will do to other records. */
  extra?: Partial<NewExpense>;
  also?: Effect[];
  /** Puts a newly picked receipt away, and resolves with its attachment's id. */
  keepReceipt?(): Promise<string | undefined>;
  onSaved(id: string, input: NewExpense): void;
}

export function useExpenseForm(options: ExpenseFormOptions) {
  const { draft, initial, extra, also, onSaved } = options;
  const expense = useAsOpened(options.expense);
  const business = useBusiness();
  const member = useMember();
  const today = useToday();
  const writes = useExpenseWrites();
  const setsMarkup = useCan('margins.manage');
  const ownerId = (expense ?? draft)?.createdBy ?? member.id;
  const paidBy = useLastPaidBy(ownerId);
  const fresh = { ...(draft ? valuesOfDraft(draft, business) : valuesOf({ date: today })), paidBy };

  const form = useForm({
    initial: { ...(expense ? valuesOfExpense(expense) : fresh), ...initial },
    check(values) {
      options.check?.(values);
      const { markup, ...entered } = values;
      const isInvoice = values.docType === 'supplier_invoice';
      const input = validate(newExpenseSchema, {
        ...entered,
        ...(setsMarkup && { markup }),
        // Fields that the form has put out of sight don't count.
        ...(!isInvoice && { isPaid: true, dueDate: null }),
        ...(isInvoice && !values.isPaid && { paidBy: 'business' }),
        ...(!values.jobId && { billing: 'cost' }),
        ...(!values.originalCurrency && { originalAmountMinor: null }),
        taxes: taxesOf(values),
      });
      if (expense) {
        checkExpenseChange(expense, input);
      } else {
        checkExpense(input);
      }
      return input;
    },
    async save(input) {
      const attachmentId = await options.keepReceipt?.();
      return expense
        ? writes.update(expense, { ...input, attachmentId })
        : writes.create({ ...input, ...extra, attachmentId }, { draft, also });
    },
    onSaved,
  });

  const locked: readonly string[] = expense ? lockedFieldsOf(expense) : [];
  return {
    ...form,
    isLocked: (name: keyof ExpenseValues) => locked.includes(name === 'splits' ? 'jobId' : name),
    billedJobIds: expense?.billedJobIds ?? [],
    ownerId,
  };
}
