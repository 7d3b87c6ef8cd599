export * from './components/ClientCell';
export * from './components/ClientRow';
export * from './components/PlaceFields';
export * from './components/PlaceSection';
export * from './components/SiteRow';
export * from './hooks/usePlace';
export * from './hooks/useReachOut';
