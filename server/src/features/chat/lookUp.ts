import type { LookUp, SpendingQuery } from '@vanclerk/assistant/chat';
import {
  assertCan,
  fold,
  searchFor,
  shareOfJob,
  signedAmountOf,
  sumOf,
  type ExpenseSum,
  type JobLine,
} from '@vanclerk/core';
import { literal } from 'sequelize';
import type { Search } from '../../database/store';
import type { MemberContext } from '../../records/context';
import { getVisible, listVisible, present } from '../../records/visibility';
import { expenses, type ExpenseRow } from '../expenses/model';
import { matchingFilter } from '../expenses/search';
import { readBooks } from '../invoices/books';
import { invoices } from '../invoices/model';
import { jobLines } from '../jobs/model';
import { quotes } from '../quotes/model';

/** A year's expenses are too many to load for one sum. A job's are few, and need their splits. */
const ADDED_UP_BY_VENDOR: Search<ExpenseRow> = {
  attributes: [
    'vendor',
    'isRefund',
    [literal('sum(amount_minor)'), 'amountMinor'],
    [literal('count(*)::int'), 'count'],
  ],
  group: ['vendor', 'is_refund'],
};

async function spending(
  context: MemberContext,
  { vendor = '', memberId, ...filter }: SpendingQuery,
): Promise<ExpenseSum> {
  const { jobId } = filter;
  const found: (ExpenseRow & { count?: number })[] = await listVisible(context, expenses, {
    ...(!jobId && ADDED_UP_BY_VENDOR),
    where: { ...matchingFilter(filter), ...(memberId && { createdBy: memberId }) },
  });
  const isVendor = searchFor(vendor);
  const rows = found.filter(row => isVendor(fold(row.vendor)));
  return {
    count: sumOf(rows, row => row.count ?? 1),
    totalMinor: sumOf(rows, row =>
      jobId ? (shareOfJob(row, jobId)?.amountMinor ?? 0) : signedAmountOf(row),
    ),
  };
}

async function vendors(context: MemberContext) {
  const oldestFirst = await listVisible(context, expenses, {
    attributes: ['vendor', 'category'],
    group: ['category', 'vendor'],
    order: [literal('max(date)')],
  });
  return [...new Map(oldestFirst.map(row => [row.vendor, row])).values()];
}

async function partsUsed(context: MemberContext, jobId: string) {
  const rows = await listVisible(context, jobLines, {
    where: { jobId },
    order: ['createdAt', 'id'],
  });
  return present(context, jobLines, rows) as JobLine[];
}

/** Checks the member's rights itself, so that no mistake of the interpreter's can show them more. */
export const lookUpAs = (context: MemberContext): LookUp => ({
  async lines(of, id) {
    const record =
      of === 'quotes' ? getVisible(context, quotes, id) : getVisible(context, invoices, id);
    return (await record).lines;
  },
  partsUsed: jobId => partsUsed(context, jobId),
  books(jobId) {
    assertCan(context.member.role, 'invoices.manage');
    return readBooks(context, jobId);
  },
  vendors: () => vendors(context),
  spending: query => spending(context, query),
});
