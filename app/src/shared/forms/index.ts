export * from './FormFooter';
export * from './useForm';
export * from './useLeaveGuard';
