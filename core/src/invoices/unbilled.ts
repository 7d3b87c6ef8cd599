import { categoryLabel, priceOfShare, shareOfJob } from '../expenses';
import { createFormat } from '../format';
import { countAgainstQuote, quotedAs } from '../jobs';
import { translator } from '../messages';
import { addQuantities, lineTotal, sumOf } from '../money/arithmetic';
import type {
  Business,
  Client,
  Expense,
  Invoice,
  Job,
  JobLine,
  Quote,
} from '../records/collections';
import type { InvoiceLine, LineSource } from '../records/invoice';
import type { Line } from '../records/line';
import { sortBy } from '../sortBy';

/** All that decides what a job bills. The server reads it from its tables, the app from its cache. */
export interface JobBooks {
  business: Business;
  client: Pick<Client, 'language'> | undefined;
  job: Job;
  quote: Pick<Quote, 'number' | 'lines' | 'taxRate'> | undefined;
  used: readonly JobLine[];
  expenses: readonly Expense[];
  invoices: readonly Invoice[];
}

export type SourcedLine = InvoiceLine & { source: LineSource };

const isSourced = (line: InvoiceLine): line is SourcedLine => Boolean(line.source);

export const standingInvoices = ({ invoices }: Pick<JobBooks, 'invoices'>) =>
  invoices.filter(({ status }) => status !== 'void');

/** The lines of the job's invoices that aren't void, drafts included. */
export const billedLines = (books: Pick<JobBooks, 'invoices'>, exceptInvoiceId?: string) =>
  standingInvoices(books).flatMap(({ id, lines }) => (id === exceptInvoiceId ? [] : lines));

export const sourceIdsOf = (lines: readonly InvoiceLine[], kind: LineSource['kind']) =>
  new Set(lines.flatMap(({ source }) => (source?.kind === kind ? source.id : [])));

const settledBy = ({ qty, source }: SourcedLine) => Math.max(qty, source.qty);

function lineFrom(sourceKind: LineSource['kind'], line: Line): SourcedLine {
  const { id, kind, partId, description, qty, unitPriceMinor } = line;
  const source = { kind: sourceKind, id, qty };
  return { id, kind, partId, description, qty, unitPriceMinor, source };
}

/** Quantities by a key, which can be drawn on until they run out. */
function createTally() {
  const left = new Map<string, number>();
  const add = (key: string, qty: number) => left.set(key, addQuantities(left.get(key) ?? 0, qty));
  function take(key: string, wanted: number): number {
    const taken = Math.min(left.get(key) ?? 0, wanted);
    if (taken > 0) {
      add(key, -taken);
    }
    return taken;
  }
  return { add, take };
}

/**
 * What was billed counts first against the line that it was billed from, then against any other of
 * the same part or words, or of labour. So a line that is removed and entered anew isn't billed again.
 */
function unbilledExtras({ used, quote }: JobBooks, billed: readonly InvoiceLine[]) {
  const byLine = createTally();
  const byItem = createTally();
  for (const line of billed.filter(isSourced)) {
    const { kind, id, qty } = line.source;
    if (kind === 'extra') {
      byLine.add(id, settledBy(line));
      byItem.add(quotedAs(line), settledBy(line));
    } else if (kind === 'quote' && line.qty > qty) {
      byItem.add(quotedAs(line), addQuantities(line.qty, -qty));
    }
  }

  return countAgainstQuote(used, quote?.lines)
    .filter(({ extraQty }) => extraQty > 0)
    .map(({ line, extraQty }) => {
      const own = byLine.take(line.id, extraQty);
      byItem.take(quotedAs(line), own);
      return { line, open: addQuantities(extraQty, -own) };
    })
    .flatMap(({ line, open }) => {
      const qty = open && addQuantities(open, -byItem.take(quotedAs(line), open));
      return qty > 0 ? lineFrom('extra', { ...line, qty }) : [];
    });
}

function unbilledExpenses({ job, business, expenses }: JobBooks, billed: readonly InvoiceLine[]) {
  const taken = sourceIdsOf(billed, 'expense');
  return sortBy(expenses, ({ date, createdAt, id }) => date + createdAt + id).flatMap(expense => {
    const share = taken.has(expense.id) ? undefined : shareOfJob(expense, job.id);
    return share?.billing === 'billable'
      ? { expense, qty: 1, unitPriceMinor: priceOfShare(share, expense, business) }
      : [];
  });
}

function unbilledWork(books: JobBooks, billed: readonly InvoiceLine[]) {
  const taken = sourceIdsOf(billed, 'quote');
  const quoted = books.quote?.lines.filter(({ id }) => !taken.has(id)) ?? [];
  return [...quoted.map(line => lineFrom('quote', line)), ...unbilledExtras(books, billed)];
}

/** "Materials, Oct 15", in the client's language. Neither the vendor nor the markup shows. */
function expenseLines(books: JobBooks, billed: readonly InvoiceLine[]) {
  const shares = unbilledExpenses(books, billed);
  if (shares.length === 0) {
    return [];
  }
  const language = books.client?.language ?? books.business.locale;
  const t = translator(language);
  const format = createFormat({ ...books.business, language });
  return shares.map(({ expense: { id, category, date }, ...price }) => {
    const what = category === 'other' ? t('invoices.otherCosts') : categoryLabel(category, t);
    const description = `${what}, ${format.date(date, 'short')}`;
    return lineFrom('expense', { id, kind: 'text', partId: null, description, ...price });
  });
}

/** What those lines leave to bill: the quote's lines, then extras, then billable expenses. */
export const unbilledLines = (
  books: JobBooks,
  billed: readonly InvoiceLine[] = billedLines(books),
): SourcedLine[] => [...unbilledWork(books, billed), ...expenseLines(books, billed)];

/**
 * What a new invoice would come to before tax, or null if there is no reason to make one.
 * It words no lines, so a list can ask it of every job.
 */
export function amountToBill(books: JobBooks): number | null {
  const billed = billedLines(books);
  const lines = [...unbilledWork(books, billed), ...unbilledExpenses(books, billed)];
  const amount = sumOf(lines, lineTotal);
  const needsPrice = lines.some(line => line.unitPriceMinor === null);
  return amount > 0 || (amount === 0 && needsPrice) ? amount : null;
}

/** Adds unbilled lines to an invoice's own. An extra that has grown stays one line. */
export function withLinesAdded(lines: readonly InvoiceLine[], added: readonly SourcedLine[]) {
  const waiting = new Map(added.map(line => [line.source.id, line]));
  const grown = lines.map(line => {
    const more = line.source && waiting.get(line.source.id);
    if (!more || !isSourced(line)) {
      return line;
    }
    waiting.delete(line.source.id);
    const source = { ...line.source, qty: addQuantities(settledBy(line), more.qty) };
    return { ...line, qty: addQuantities(line.qty, more.qty), source };
  });
  return [...grown, ...waiting.values()];
}
