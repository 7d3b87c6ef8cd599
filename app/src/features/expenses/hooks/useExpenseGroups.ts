import {
  addDays,
  firstDayOf,
  monthOf,
  signedAmountOf,
  startOfWeek,
  type Expense,
  type ExpenseFilter,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';
import { monthOfRange } from '../periods';

export interface ExpenseGroup {
  id: string;
  title: string;
  totalMinor: number;
}

export const isGroup = (row: Expense | ExpenseGroup): row is ExpenseGroup => 'title' in row;

interface Grouping {
  keyOf(expense: Expense): string;
  titleOf(key: string): string;
}

function withGroups(expenses: readonly Expense[], { keyOf, titleOf }: Grouping) {
  const rows: (Expense | ExpenseGroup)[] = [];
  let group: ExpenseGroup | undefined;
  for (const expense of expenses) {
    const id = keyOf(expense);
    if (id !== group?.id) {
      group = { id, title: titleOf(id), totalMinor: 0 };
      rows.push(group);
    }
    group.totalMinor += signedAmountOf(expense);
    rows.push(expense);
  }
  return rows;
}

/** Sorted expenses with a heading before each group: by due date, by week within a month, or by month. */
export function useExpenseGroups(expenses: readonly Expense[], filter: ExpenseFilter) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    const { from = '', to = '', state } = filter;
    if (state === 'unpaid') {
      const soon = addDays(today, 7);
      const whenOf = (due: string) =>
        due < today ? 'overdue' : due <= soon ? 'dueSoon' : 'dueLater';
      return withGroups(expenses, {
        keyOf: ({ dueDate }) => (dueDate ? whenOf(dueDate) : 'noDueDate'),
        titleOf: key => t(`expenses.groups.${key as ReturnType<typeof whenOf> | 'noDueDate'}`),
      });
    }
    if (!monthOfRange(filter)) {
      return withGroups(expenses, {
        keyOf: ({ date }) => monthOf(date),
        titleOf: month => format.date(firstDayOf(month), 'monthAndYear'),
      });
    }
    const mondays = [0, 1, 2, 3, 4, 5].map(back => addDays(startOfWeek(to), -7 * back));
    const named = {
      [startOfWeek(today)]: t('expenses.groups.thisWeek'),
      [addDays(startOfWeek(today), -7)]: t('expenses.groups.lastWeek'),
    };
    return withGroups(expenses, {
      keyOf: ({ date }) => mondays.find(monday => monday <= date) ?? from,
      titleOf(monday) {
        const sunday = addDays(monday, 6);
        const ends = new Set([monday < from ? from : monday, sunday > to ? to : sunday]);
        return named[monday] ?? [...ends].map(day => format.date(day, 'short')).join(' – ');
      },
    });
  }, [expenses, filter, format, t, today]);
}
