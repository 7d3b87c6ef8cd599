import { costOfShare, shareOfJob } from '../expenses';
import { lineTotal, multiply, sumOf } from '../money/arithmetic';
import { LINE_SOURCE_KINDS } from '../records/invoice';
import { standingInvoices, unbilledLines, type JobBooks } from './unbilled';

/** What a job brings in and what it cost, before tax and wages. A cancelled job brings nothing. */
export function marginOf(books: JobBooks) {
  const { job, business, used } = books;
  const unbilled = job.status === 'cancelled' ? [] : unbilledLines(books);
  const invoicedMinor = sumOf(standingInvoices(books), invoice => invoice.subtotalMinor);
  const unbilledMinor = sumOf(unbilled, lineTotal);
  const parts = used.filter(({ kind }) => kind !== 'labour');
  const partsMinor = sumOf(parts, line => multiply(line.unitCostMinor ?? 0, line.qty));
  const expensesMinor = sumOf(books.expenses, expense => {
    const share = shareOfJob(expense, job.id);
    return share && share.billing !== 'in_parts' ? costOfShare(share, business) : 0;
  });
  const revenueMinor = invoicedMinor + unbilledMinor;
  const marginMinor = revenueMinor - partsMinor - expensesMinor;

  return {
    invoicedMinor,
    unbilledMinor,
    unbilledBySource: LINE_SOURCE_KINDS.flatMap(kind => {
      const lines = unbilled.filter(({ source }) => source.kind === kind);
      return lines.length > 0 ? { kind, amountMinor: sumOf(lines, lineTotal) } : [];
    }),
    partsMinor,
    expensesMinor,
    marginMinor,
    /** Of what it brings in, to the whole percent. */
    marginRate: revenueMinor > 0 ? Math.round((marginMinor / revenueMinor) * 100) / 100 + 0 : null,
    /** Free text counts too, unless it is a discount. */
    partsWithoutCost: parts.filter(line => line.unitCostMinor === null && lineTotal(line) >= 0)
      .length,
  };
}
