import type { Language } from '@vanclerk/core';

export interface CheckoutOrder {
  /** Our own name for the payment, 30 characters long, by which it is asked about later. */
  reference: string;
  amountMinor: number;
  currency: string;
  seller: string;
  description: string;
  language: Language;
  minutesOpen: number;
  returnUrl: string;
}

export interface CardPayment {
  /** Only one that is `waiting` for the client can be cancelled. */
  status: 'waiting' | 'processing' | 'paid' | 'declined' | 'expired' | 'cancelled';
  amountMinor: number;
  /** The client may still try another card on a declined payment. */
  allowsRetry: boolean;
}

export class GatewayFailure extends Error {
  readonly reason: 'unreachable' | 'wrongKey' | 'unknownPayment' | 'refused';

  constructor(reason: GatewayFailure['reason'], detail: string) {
    super(`Card gateway: ${reason} (${detail})`);
    this.reason = reason;
  }
}

/** `key` is one business's. Each call rejects with a `GatewayFailure`. */
export interface CardGateway {
  checkKey(key: string): Promise<void>;
  /** Gives the address of the page on which the client pays. */
  openCheckout(key: string, order: CheckoutOrder): Promise<string>;
  findPayment(key: string, reference: string): Promise<CardPayment>;
  cancelPayment(key: string, reference: string): Promise<CardPayment>;
}
