export * from './components/LineEditor';
export * from './components/LineItems';
export * from './components/TaxRateField';
export type { LineValues } from './hooks/useLineList';
