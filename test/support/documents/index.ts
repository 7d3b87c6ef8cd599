export * from './pdf';
export * from './photo';
