export * from './components/DraftsCard';
