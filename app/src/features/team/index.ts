export * from './hooks/useTeam';
