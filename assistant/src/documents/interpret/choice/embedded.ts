import type { DraftFields } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { isSameParty } from '../candidates/names';
import type { Span } from '../layout/span';
import { lettersAndDigits } from '../words/spelling';
import { asName } from './casing';
import { plainly, type Choice, type Choices } from './choice';
import { minorUnits } from './currency';

/** The XML's value stands if the page prints it too. Otherwise the page's does, since people check that. */
function reconcile<Value>(
  read: Choice<Value> | undefined,
  stated: Value | null | undefined,
  printingOf: (value: Value) => Span | undefined,
): Choice<Value> | undefined {
  if (stated === null || stated === undefined) {
    return read;
  }
  if (read?.value === stated) {
    return {
      ...read,
      doubt:
        read.doubt === 'amount_due_differs' || read.doubt === 'future_date' ? read.doubt : null,
    };
  }
  const printing = printingOf(stated);
  return read && !printing
    ? { ...read, doubt: 'embedded_data_disagrees', alternatives: [plainly(stated)] }
    : { ...plainly(stated, printing ? [printing] : []), alternatives: read ? [read] : [] };
}

/** Lays the invoice that is embedded in a PDF over what was read from its pages. */
export function withEmbedded(
  read: Choices,
  stated: Partial<DraftFields>,
  findings: Findings,
): Choices {
  const { cells, amounts, dates, context } = findings;
  const currency = stated.currency ?? context.business.currency;
  const asText = (text: string) =>
    cells.find(cell => lettersAndDigits(cell.text).includes(lettersAndDigits(text)));
  const asAmount = (minor: number) =>
    amounts.findLast(amount => minorUnits(amount.value, currency) === minor);
  const asDate = (day: string) => dates.find(date => Object.values(date.meanings).includes(day));
  const seller =
    stated.vendor && !isSameParty(stated.vendor, context.business.name)
      ? asName(stated.vendor)
      : null;
  const heading: Choices = {
    ...read,
    vendor: reconcile(read.vendor, seller, asText),
    number: reconcile(read.number, stated.number, asText),
    date: reconcile(read.date, stated.date, asDate),
    dueDate: reconcile(read.dueDate, stated.dueDate, asDate),
    orderReference: read.orderReference ?? reconcile(undefined, stated.orderReference, asText),
  };
  const total = reconcile(read.amountMinor, stated.amountMinor, asAmount);
  if (!total || total.value !== stated.amountMinor) {
    return { ...heading, amountMinor: total };
  }
  // The page's net and tax belong to the page's total.
  const agrees = read.amountMinor?.value === total.value;
  const page = agrees ? read : {};
  const tax = (stated.taxMinor ?? 0) <= total.value ? stated.taxMinor : null;
  return {
    ...heading,
    amountMinor:
      agrees || !read.amountMinor ? total : { ...total, doubt: 'embedded_data_disagrees' },
    netMinor: reconcile(page.netMinor, stated.netMinor, asAmount),
    taxMinor: reconcile(page.taxMinor, tax, asAmount),
    taxes: stated.taxes?.length ? plainly(stated.taxes, page.taxes?.spans) : page.taxes,
    lines: stated.lines?.length ? plainly(stated.lines, read.lines?.spans) : read.lines,
    currency: plainly(currency, read.currency?.value === currency ? read.currency.spans : []),
    isRefund: stated.isRefund ? plainly(true, read.isRefund?.spans) : undefined,
  };
}
