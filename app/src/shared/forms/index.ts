export * from './FormFooter';
export * from './useAsOpened';
export * from './useForm';
export * from './useLeaveGuard';
