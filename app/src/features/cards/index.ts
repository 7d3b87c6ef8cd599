export * from './components/CheckoutNotice';
export * from './hooks/useCardPayment';
