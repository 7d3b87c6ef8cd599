import type { Job } from '@vanclerk/core';
import { useMemo } from 'react';
import { useBusiness, useCollection, useMember, useWrites } from '../../../services/workspace';
import { booksOf, type Ledger } from '../books';
import { invoiceWrites } from '../invoiceWrites';
import { paymentWrites } from '../paymentWrites';

export function useLedger(): Ledger {
  const business = useBusiness();
  const clients = useCollection('clients');
  const quotes = useCollection('quotes');
  const jobLines = useCollection('jobLines');
  const expenses = useCollection('expenses');
  const invoices = useCollection('invoices');
  const payments = useCollection('payments');
  return useMemo(
    () => ({ business, clients, quotes, jobLines, expenses, invoices, payments }),
    [business, clients, quotes, jobLines, expenses, invoices, payments],
  );
}

/** Gives a job's books, and every change that can be made to its invoices and their payments. */
export function useBilling() {
  const ledger = useLedger();
  const writes = useWrites();
  const { id: memberId } = useMember();
  return (job: Job) => {
    const books = booksOf(job, ledger);
    return {
      books,
      ...invoiceWrites(writes, books, memberId),
      ...paymentWrites(writes, books, memberId),
    };
  };
}

export type Billing = ReturnType<ReturnType<typeof useBilling>>;
