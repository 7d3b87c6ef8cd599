import { expensePatchSchema, field, newExpenseSchema, repaymentSchema } from '@vanclerk/core';
import * as z from 'zod';
import { contextOf } from '../../records/context';
import type { Feature } from '../../records/feature';
import { recordRoutes } from '../../records/routes';
import { listVisible } from '../../records/visibility';
import { members } from '../members/model';
import { createExpense, deleteExpense, repayMember, updateExpense } from './actions';
import { expenses } from './model';
import { matchingFilter, matchingSearch, readReceiptWords } from './search';

const MOST_MATCHES = 5_000;

const searchSchema = z.object({ search: field.text(200) });

const filterSchema = searchSchema
  .extend({ from: field.date, to: field.date, category: field.name, jobId: field.id })
  .partial();

export const expenseFeature: Feature = {
  async memberRoutes(app) {
    const routes = recordRoutes(app, expenses);
    routes.read({ query: filterSchema, where: matchingFilter });
    routes.create('expenses.manage', newExpenseSchema, createExpense);
    routes.update('expenses.manage', expensePatchSchema, updateExpense);
    routes.remove('expenses.manage', deleteExpense);
    recordRoutes(app, members).action('repay', 'expenses.repay', repaymentSchema, repayMember);

    const schema = {
      tags: ['expenses'],
      description: 'The ids of the newest matches, for a device that has the records already.',
      querystring: searchSchema,
      response: { 200: z.object({ ids: z.array(field.id) }) },
    };
    app.get('/expenses/matches', { schema }, async request => {
      const found = await listVisible(contextOf(request), expenses, {
        attributes: ['id'],
        where: matchingSearch(request.query.search),
        order: [['date', 'DESC']],
        limit: MOST_MATCHES,
      });
      return { ids: found.map(({ id }) => id) };
    });
  },

  tasks: [readReceiptWords],
};
