import type { Expense, ExpensePatch } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan, useToday } from '../../../../services/workspace';
import { Notice } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useTeam } from '../../../team';

interface PaymentNoticeProps {
  expense: Expense;
  onChange(patch: ExpensePatch): void;
}

/** An invoice that is still unpaid, or what a member laid out, with the button that settles it. */
export function PaymentNotice({ expense, onChange }: PaymentNoticeProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const mayRepay = useCan('expenses.repay');
  const name = useTeam().firstNameOf(expense.createdBy);
  const { isPaid, dueDate, paidBy, repaidAt, isRefund } = expense;

  if (!isPaid) {
    const isOverdue = dueDate !== null && dueDate < today;
    return (
      <Notice
        tone={isOverdue ? 'red' : 'amber'}
        icon="time-outline"
        title={t(isOverdue ? 'expenses.groups.overdue' : 'expenses.filters.unpaid')}
        message={dueDate && t('expenses.badges.due', { date: format.date(dueDate) })}
        action={{ label: t('expenses.markPaid'), onPress: () => onChange({ isPaid: true }) }}
      />
    );
  }
  if (paidBy !== 'member') {
    return null;
  }
  const action = {
    label: t(repaidAt ? 'common.undo' : 'expenses.repay.action'),
    onPress: () => onChange({ repaidAt: repaidAt ? null : new Date().toISOString() }),
  };
  return (
    <Notice
      tone={repaidAt ? 'green' : 'sky'}
      icon="wallet-outline"
      title={t(isRefund ? 'expenses.repay.refundedTo' : 'expenses.repay.paidBy', { name })}
      message={
        repaidAt
          ? t('expenses.repay.repaidOn', { date: format.dayOf(repaidAt) })
          : t('expenses.repay.notYet')
      }
      action={mayRepay ? action : undefined}
    />
  );
}
