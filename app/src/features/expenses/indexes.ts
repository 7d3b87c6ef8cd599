import {
  EXPENSE_STATE_NAMES,
  EXPENSE_STATES,
  jobsSharing,
  monthOf,
  type Expense,
} from '@vanclerk/core';
import { defineIndex } from '../../services/sync/indexes';

const NEWEST_FIRST = {
  sortKeyOf: ({ date, createdAt }: Expense) => date + createdAt,
  order: 'descending',
} as const;

export const newestExpenses = defineIndex('expenses', NEWEST_FIRST);

export const expensesByMonth = defineIndex('expenses', {
  ...NEWEST_FIRST,
  groupsOf: ({ date }) => [monthOf(date)],
});

export const expensesByJob = defineIndex('expenses', { ...NEWEST_FIRST, groupsOf: jobsSharing });

export const expensesByState = defineIndex('expenses', {
  groupsOf: expense => EXPENSE_STATE_NAMES.filter(state => EXPENSE_STATES[state](expense)),
});

/** The one entered last comes first. */
export const paidExpensesByMember = defineIndex('expenses', {
  only: ({ isPaid }) => isPaid,
  groupsOf: ({ createdBy }) => [createdBy],
  sortKeyOf: ({ createdAt }) => createdAt,
  order: 'descending',
});
