import { balanceOf, checkSendable } from '../invoices';
import type { Invoice } from '../records/collections';
import { invalid } from '../rules/refusal';

/** A card is charged the whole balance. Refuses an invoice that can't be paid. */
export function amountToCharge(invoice: Invoice): number {
  checkSendable(invoice);
  const balance = balanceOf(invoice);
  if (balance === 0) {
    throw invalid('status', 'cards.rules.nothingOwed');
  }
  return balance;
}
