export * from './components/BookingFields';
export * from './components/JobField';
export * from './components/JobRow';
export * from './components/JobStatusBadge';
export * from './components/KeptJobFiles';
export * from './hooks/useJobForm';
export * from './hooks/useJobWords';
export * from './hooks/useJobWrites';
