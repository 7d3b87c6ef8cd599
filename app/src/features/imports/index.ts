export * from './components/CsvActions';
export * from './components/ImportLink';
