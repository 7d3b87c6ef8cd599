export * from './components/InvitationRow';
export * from './components/NewBusinessForm';
export * from './hooks/useSignOut';
export * from './options';
