import { sumOf } from '../money/arithmetic';
import type { Expense } from '../records/collections';
import { EXPENSE_DEFAULTS, type ExpensePatch } from '../records/expense';
import { invalid, Refusal } from '../rules/refusal';
import { sharesOf } from './shares';
import { sumOfTaxes, taxesAgree } from './taxes';

type Entered = Pick<Expense, 'amountMinor'> & Partial<Expense>;

/** A member paid it, or was refunded it, and the business hasn't settled with them. */
export const isOwedToMember = (expense: Pick<Expense, 'paidBy' | 'isPaid' | 'repaidAt'>) =>
  expense.paidBy === 'member' && expense.isPaid && !expense.repaidAt;

/** Why the expense keeps its amount and job, and can't be deleted. */
export function expenseLockOf(expense: Pick<Expense, 'billedJobIds' | 'repaidAt'>) {
  if (expense.billedJobIds.length > 0) {
    return 'billed';
  }
  return expense.repaidAt ? 'repaid' : null;
}

function checkSplits({ amountMinor, jobId, splits = [] }: Entered): void {
  const excess = sumOf(splits, split => split.amountMinor) - amountMinor;
  if (excess > 0) {
    throw invalid('splits', { key: 'expenses.rules.splitsAboveTotal', amounts: { excess } });
  }
  const named = new Set(excess < 0 ? [jobId] : []);
  for (const [index, split] of splits.entries()) {
    if (named.has(split.jobId)) {
      throw invalid(`splits.${index}.jobId`, 'expenses.rules.jobTwice');
    }
    named.add(split.jobId);
  }
}

/** The rules between an expense's fields, which hold for a new one and after every change. */
export function checkExpense(entered: Entered): void {
  const expense = { ...EXPENSE_DEFAULTS, ...entered };
  if ((expense.taxMinor ?? 0) > expense.amountMinor) {
    throw invalid('taxMinor', 'expenses.rules.taxAboveTotal');
  }
  if (!taxesAgree(expense)) {
    const amounts = { sum: sumOfTaxes(expense.taxes) };
    throw invalid('taxes', { key: 'expenses.rules.ratesDisagree', amounts });
  }
  checkSplits(expense);
  if ((expense.originalAmountMinor === null) !== (expense.originalCurrency === null)) {
    const missing = expense.originalCurrency ? 'originalAmountMinor' : 'originalCurrency';
    throw invalid(missing, 'validation.required');
  }
  if (expense.repaidAt && !isOwedToMember({ ...expense, repaidAt: null })) {
    throw invalid('repaidAt', 'expenses.rules.nothingOwed');
  }
}

const KEPT = {
  billed: ['amountMinor', 'isRefund', 'jobId', 'taxMinor', 'markup'],
  repaid: ['amountMinor', 'isRefund', 'jobId', 'paidBy', 'isPaid'],
} as const;

/** The fields that can no longer change. With any of them, the splits' jobs and amounts can't either. */
export function lockedFieldsOf(expense: Expense): readonly (keyof ExpensePatch)[] {
  return [
    ...(expense.billedJobIds.length > 0 ? KEPT.billed : []),
    ...(expense.repaidAt ? KEPT.repaid : []),
  ];
}

/** A share that isn't on an invoice can still be made billable, or a plain cost. */
const settledSharesOf = (expense: Expense) =>
  sharesOf(expense)
    .map(share => `${share.jobId} ${share.amountMinor} ${share.isBilled && share.billing}`)
    .join();

/** Once billed or repaid, an expense keeps what the invoice or the repayment was based on. */
export function checkExpenseChange(expense: Expense, patch: ExpensePatch): void {
  const lock = expenseLockOf(expense);
  const changed = { ...expense, ...patch };
  if (lock) {
    const moved = lockedFieldsOf(expense).find(name => changed[name] !== expense[name]);
    if (moved || settledSharesOf(changed) !== settledSharesOf(expense)) {
      throw invalid(moved ?? (patch.splits ? 'splits' : 'billing'), `expenses.locked.${lock}`);
    }
  }
  checkExpense(changed);
}

export function checkExpenseRemoval(expense: Expense): void {
  const lock = expenseLockOf(expense);
  if (lock) {
    throw new Refusal('invalid', `expenses.locked.${lock}`);
  }
}
