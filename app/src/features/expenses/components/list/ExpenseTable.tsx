import { useNavigation } from '@react-navigation/native';
import { jobIdsOf, signedAmountOf, signedTaxOf, type Expense } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Avatar, Dot, Table, Text, type Column } from '../../../../shared/components';
import { useFormat } from '../../../../shared/hooks/useFormat';
import { useTeam } from '../../../team';
import { useAllExpenses } from '../../hooks/useAllExpenses';
import { useExpenseWords } from '../../hooks/useExpenseWords';
import { ExpenseBadge } from '../ExpenseBadge';
import { ReceiptThumbnail } from '../ReceiptThumbnail';

const ALL_COLUMNS_FROM = 1240;

interface ExpenseTableProps {
  items: readonly Expense[];
  header: ReactNode;
  toolbar: ReactNode;
  footer: ReactNode;
  empty: ReactNode;
}

export function ExpenseTable(props: ExpenseTableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const hasRoom = useWindowDimensions().width >= ALL_COLUMNS_FROM;
  const { nameOf } = useTeam();
  const { colorOf } = useAllExpenses();
  const { dateOf, categoryOf, jobsOf } = useExpenseWords();

  function jobCell(expense: Expense) {
    const jobs = jobsOf(expense);
    if (jobs.length === 0) {
      return (
        <Text tone="muted" numberOfLines={1}>
          {t(jobIdsOf(expense).length > 0 ? 'expenses.job.setByOffice' : 'expenses.job.none')}
        </Text>
      );
    }
    return (
      <Text tone="secondary" numberOfLines={1}>
        <Text variant="label" tone="default">
          {jobs.map(job => job.number ?? t('common.numberPending')).join(', ')}
        </Text>
        {jobs.length === 1 && ` · ${jobs[0]?.title}`}
      </Text>
    );
  }

  const columns: (Column<Expense> & { needsRoom?: boolean })[] = [
    {
      title: t('expenses.fields.vendor'),
      flex: 9,
      render: expense => (
        <>
          <ReceiptThumbnail attachmentId={expense.attachmentId} />
          <Text variant="label" numberOfLines={2}>
            {expense.vendor}
          </Text>
          <ExpenseBadge expense={expense} />
        </>
      ),
    },
    { title: t('expenses.fields.date'), width: 108, render: dateOf },
    {
      title: t('expenses.fields.category'),
      flex: 3,
      render: expense => (
        <>
          <Dot color={colorOf(expense.category)} />
          <Text numberOfLines={1}>{categoryOf(expense)}</Text>
        </>
      ),
    },
    { title: t('expenses.fields.job'), flex: 5, render: jobCell },
    {
      title: t('expenses.addedBy'),
      needsRoom: true,
      flex: 3.5,
      render: ({ createdBy }) => (
        <>
          <Avatar name={nameOf(createdBy)} size={28} />
          <Text tone="secondary" numberOfLines={1}>
            {nameOf(createdBy)}
          </Text>
        </>
      ),
    },
    {
      title: t('expenses.fields.tax'),
      needsRoom: true,
      width: 84,
      align: 'right',
      render: expense => (expense.taxMinor === null ? '' : format.money(signedTaxOf(expense))),
    },
    {
      title: t('expenses.fields.total'),
      width: 112,
      align: 'right',
      render: expense => (
        <Text variant="amount" tone={expense.isRefund ? 'success' : 'default'}>
          {format.money(signedAmountOf(expense))}
        </Text>
      ),
    },
  ];

  return (
    <Table
      {...props}
      columns={columns.filter(({ needsRoom }) => hasRoom || !needsRoom)}
      keyOf={({ id }) => id}
      onPressRow={({ id }) => navigation.navigate('Expense', { id })}
    />
  );
}
