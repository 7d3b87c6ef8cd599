export * from './handover';
export * from './mailing';
