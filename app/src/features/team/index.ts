export * from './components/TeamList';
export * from './hooks/useTeam';
