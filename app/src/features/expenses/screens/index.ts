import type { ScreenSpec } from '../../../shared/navigation';
import { ExpenseFormScreen } from './ExpenseFormScreen';
import { ExpensesScreen } from './ExpensesScreen';

export const expenseScreens: ScreenSpec[] = [
  { name: 'Expenses', path: 'expenses', component: ExpensesScreen },
  { name: 'ExpenseForm', path: 'expenses/form', component: ExpenseFormScreen },
];
