import type { DocType } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import { findEntries } from '../candidates/form';
import type { Choices } from './choice';

const FORM_ROWS = 60;

/** What a document plainly is. Many a till's receipt calls itself an invoice, so a title isn't enough. */
export function plainTypeOf(
  { titles, amounts, rows }: Findings,
  choices: Choices,
): DocType | undefined {
  const isTitled = (...kinds: string[]) => titles.some(title => kinds.includes(title.kind));
  const isInvoice = isTitled('invoice', 'creditNote');
  const hasTotal = withRole(amounts, 'grandTotal', 'total', 'due').length > 0;
  const isPaidAtTill = hasTotal && withRole(amounts, 'cash', 'card', 'change').length > 0;
  const asksForWork = () => {
    const kinds = findEntries(rows.slice(0, FORM_ROWS)).map(entry => entry.kind);
    return kinds.includes('work') && kinds.includes('site');
  };
  if (!isInvoice && !isPaidAtTill && (isTitled('workOrder') || (!hasTotal && asksForWork()))) {
    return 'work_order';
  }
  if (isPaidAtTill && !isInvoice && !choices.dueDate) {
    return 'receipt';
  }
  if (isInvoice && hasTotal && choices.dueDate && !isPaidAtTill) {
    return 'supplier_invoice';
  }
  const wasReadAsWork = !('amountMinor' in choices);
  if (wasReadAsWork && (isPaidAtTill || (isInvoice && hasTotal)) && !isTitled('workOrder')) {
    return isPaidAtTill ? 'receipt' : 'supplier_invoice';
  }
  return undefined;
}
