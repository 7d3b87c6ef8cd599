import { expensePatchSchema, newExpenseSchema } from '@vanclerk/core';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { createExpense, deleteExpense, updateExpense } from './actions';
import { expenses } from './model';

export const expenseFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, expenses);
    routes.read();
    routes.create('expenses.manage', newExpenseSchema, createExpense);
    routes.update('expenses.manage', expensePatchSchema, updateExpense);
    routes.remove('expenses.manage', deleteExpense);
  },
};
