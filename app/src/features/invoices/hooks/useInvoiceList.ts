import { awaitsPayment, INVOICE_STATUSES, isInvoiceOverdue, type Invoice } from '@vanclerk/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useInvoices } from './useInvoices';
import { useInvoiceWords } from './useInvoiceWords';

const hasRefundDue = (invoice: Invoice) => invoice.refundDueMinor > 0;

/** The invoices, newest first, with what the list finds and filters them by. */
export function useInvoiceList() {
  const { t } = useTranslation();
  const today = useToday();
  const { plainAmount } = useFormat();
  const items = useInvoices();
  const { clientOf, jobOf } = useInvoiceWords();

  const owesRefunds = useMemo(() => items.some(hasRefundDue), [items]);
  const wordsOf = useCallback(
    (invoice: Invoice) => {
      const { number, title, orderReference } = jobOf(invoice) ?? {};
      // A bank statement often says no more than the amount.
      const total = plainAmount(invoice.totalMinor);
      return [invoice.number, clientOf(invoice), number, title, orderReference, total];
    },
    [clientOf, jobOf, plainAmount],
  );
  const filters = useMemo(
    () =>
      [
        { value: 'unpaid' as const, test: awaitsPayment },
        { value: 'overdue' as const, test: (one: Invoice) => isInvoiceOverdue(one, today) },
        ...(owesRefunds ? [{ value: 'refundDue' as const, test: hasRefundDue }] : []),
        ...INVOICE_STATUSES.map(value => ({ value, test: (one: Invoice) => one.status === value })),
      ].map(filter => ({ ...filter, label: t(`invoices.status.${filter.value}`) })),
    [t, today, owesRefunds],
  );

  return { items, wordsOf, filters };
}
