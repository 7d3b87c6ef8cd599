export * from './codes';
export * from './components/PartPicker';
export * from './components/PartPrice';
export * from './components/PartRow';
export * from './components/StockBadge';
export * from './hooks/useParts';
