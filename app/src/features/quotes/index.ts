export * from './components/QuoteBadge';
export * from './components/QuoteRow';
export * from './hooks/useQuoteWords';
export * from './hooks/useQuotesToSchedule';
