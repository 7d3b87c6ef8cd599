export * from './components/InvitationRow';
export * from './components/NewBusinessForm';
export * from './hooks/useLeaving';
export * from './options';
