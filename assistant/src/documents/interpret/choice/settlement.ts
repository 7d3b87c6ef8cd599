import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import { findNotices } from '../candidates/notices';
import type { TotalCandidate } from '../evidence/total';
import { typeSizeOf, type Span } from '../layout/span';
import { plainly, type Choice } from './choice';

/** A credit note says so in its title; a till says so in a notice, or with a minus on the total. */
export function chooseRefund(
  findings: Findings,
  total?: TotalCandidate,
): Choice<boolean> | undefined {
  const { titles, amounts, items } = findings;
  const [printed] = total?.printings ?? [];
  const isOfTotal = ({ row }: Span) =>
    amounts.every(amount => amount.row !== row || amount.value === total?.value) &&
    row.index <= (printed?.row.index ?? Infinity);
  const [mainTitle] = titles.filter(isOfTotal).sort((a, b) => typeSizeOf([b]) - typeSizeOf([a]));
  const title = [mainTitle, titles.find(isOfTotal)].find(named => named?.kind === 'creditNote');
  // An exchange has a notice too, over the one item that came back.
  const isExchange = new Set(items.map(item => item.total.isNegative)).size > 1;
  const notice = isExchange ? undefined : findNotices(findings, 'refund').find(isOfTotal);
  const hasMinus =
    printed?.isNegative &&
    (withRole([printed], 'cash', 'card', 'paid').length === 0 ||
      withRole(amounts, 'subtotal', 'net').some(net => net.isNegative)) &&
    (items.length === 0 ||
      amounts.filter(amount => amount.isNegative).length > 1 ||
      !printed.row.isScanned);
  const sign = title ?? (hasMinus ? printed : notice);
  return sign && plainly(true, [sign]);
}

export function choosePaid(
  findings: Findings,
  total: TotalCandidate | undefined,
  isDue: boolean,
): Choice<boolean> | undefined {
  const { amounts, amountRows, context } = findings;
  const payment = withRole(total?.printings ?? [], 'cash', 'card', 'paid')[0];
  const nothingDue = withRole(amounts, 'due').find(amount => amount.value === 0);
  const stamp = findNotices(findings, 'paid').find(({ row }) => !amountRows.has(row));
  const proof = nothingDue ?? stamp ?? (isDue ? undefined : payment);
  if (proof || total?.signs.cashLessChange) {
    return plainly(true, proof ? [proof] : []);
  }
  const demands = findNotices(findings, 'unpaid').slice(0, 1);
  if (isDue || demands.length > 0) {
    return plainly(false, demands);
  }
  return total && context.docType === 'receipt' ? plainly(true) : undefined;
}
