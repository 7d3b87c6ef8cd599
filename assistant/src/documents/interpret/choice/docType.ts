import type { DocType } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import type { Choices } from './choice';

/** What a document plainly is. Many a till's receipt calls itself an invoice, so a title isn't enough. */
export function plainTypeOf(
  { titles, amounts, taxLines }: Findings,
  choices: Choices,
): DocType | undefined {
  const isTitled = (...kinds: string[]) => titles.some(title => kinds.includes(title.kind));
  const isInvoice = isTitled('invoice', 'creditNote');
  const hasTotal = withRole(amounts, 'grandTotal', 'total', 'due').length > 0;
  const isPaidAtTill = hasTotal && withRole(amounts, 'cash', 'card', 'change').length > 0;
  if (isTitled('workOrder') && !isInvoice && !isPaidAtTill) {
    return 'work_order';
  }
  if (isPaidAtTill && !isInvoice && !choices.dueDate) {
    return 'receipt';
  }
  if (isInvoice && hasTotal && choices.dueDate && !isPaidAtTill) {
    return 'supplier_invoice';
  }
  const wasReadAsWork = !('amountMinor' in choices);
  if (wasReadAsWork && isInvoice && hasTotal && taxLines.length > 0 && !isTitled('workOrder')) {
    return isPaidAtTill ? 'receipt' : 'supplier_invoice';
  }
  return undefined;
}
