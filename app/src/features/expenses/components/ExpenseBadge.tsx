import { isOwedToMember, type Expense } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { Badge } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';

export const isUnsettled = (expense: Expense) => !expense.isPaid || isOwedToMember(expense);

/** What is still to be paid on an expense: to its supplier, or to a member. */
export function ExpenseBadge({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { isPaid, dueDate, isRefund } = expense;
  if (isPaid) {
    const label = t(isRefund ? 'expenses.badges.toSettle' : 'expenses.filters.toRepay');
    return isOwedToMember(expense) ? <Badge tone="violet" label={label} /> : null;
  }
  if (!dueDate) {
    return <Badge tone="amber" label={t('expenses.filters.unpaid')} />;
  }
  const date = format.date(dueDate, 'short');
  return dueDate < today ? (
    <Badge tone="red" label={t('expenses.badges.overdue', { date })} />
  ) : (
    <Badge tone="amber" label={t('expenses.badges.due', { date })} />
  );
}
