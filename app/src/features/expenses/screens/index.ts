import type { ScreenSpec } from '../../../shared/navigation';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpenseListScreen } from './ExpenseListScreen';
import { ExpenseScreen } from './ExpenseScreen';
import { ExpensesScreen } from './ExpensesScreen';

export const expenseScreens: ScreenSpec[] = [
  { name: 'Expenses', path: 'expenses', component: ExpensesScreen },
  { name: 'ExpenseList', path: 'expenses/list', component: ExpenseListScreen },
  { name: 'ExpenseForm', path: 'expenses/form', component: ExpenseFormScreen },
  { name: 'Expense', path: 'expenses/:id', component: ExpenseScreen },
];
