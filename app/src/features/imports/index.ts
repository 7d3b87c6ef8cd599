export * from './components/CsvActions';
