export * from './components/MailingNotice';
export * from './components/SendSheet';
export * from './hooks/usePdf';
