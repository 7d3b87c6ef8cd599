export interface PaymentOrder {
  payment_id: string;
  amount: number;
  currency: string;
  description?: string;
  session_expiry: number;
  return_url: string;
  payment_link_config?: { seller_name?: string };
}

export interface LocalPayment extends PaymentOrder {
  status: 'requires_payment_method' | 'processing' | 'succeeded' | 'failed' | 'cancelled';
  manual_retry_allowed?: boolean;
  expiresAt: number;
}

/** The local gateway takes any key that starts like this. */
export const KEY_PREFIX = 'dev_';

export const DEMO_KEY = `${KEY_PREFIX}brightwell`;

/** What the local gateway knows, in memory. A test may change any of it. */
export interface Ledger {
  payments: Map<string, LocalPayment>;
  revokedKeys: Set<string>;
  /** What it does with every call to its API, in place of a proper answer. */
  fault: 'hangs' | 'breaks' | 'refuses' | null;
}

export const createLedger = (): Ledger => ({
  payments: new Map(),
  revokedKeys: new Set(),
  fault: null,
});
