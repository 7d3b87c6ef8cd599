export * from './components/AttentionBanner';
export * from './components/OfflineBanner';
export * from './hooks/useRefusedCount';
