export * from './components/InvoiceBadge';
export * from './components/InvoiceRow';
export * from './components/JobBilling';
export * from './components/JobInvoiceButton';
export * from './hooks/useBilling';
export * from './hooks/useInvoices';
export * from './hooks/useInvoiceWords';
export * from './hooks/useJobsToBill';
