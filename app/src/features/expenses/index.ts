export * from './components/ExpenseRow';
export * from './hooks/useCategories';
