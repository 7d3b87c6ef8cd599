import { markupOf } from '../expenses';
import type { Invoice } from '../records/collections';
import type { InvoiceLine, LineSource, NewInvoiceLine } from '../records/invoice';
import { invalid } from '../rules/refusal';
import {
  billedLines,
  sourceIdsOf,
  standingInvoices,
  unbilledLines,
  type JobBooks,
} from './unbilled';

const keyOf = (source: LineSource | null | undefined) => source && `${source.kind} ${source.id}`;

const isFrom = ({ source }: InvoiceLine, { kind, id }: LineSource) =>
  source?.id === id && source.kind === kind;

/**
 * Gives each line its source, and refuses one that would bill something twice. `earlier` is the
 * invoice that these lines are for, or that they replace: what it holds stays theirs to bill.
 */
export function traceLines(
  given: readonly NewInvoiceLine[],
  books: JobBooks,
  earlier?: Pick<Invoice, 'id' | 'lines'>,
) {
  const elsewhere = billedLines(books, earlier?.id);
  const allowed = [...(earlier?.lines ?? []), ...unbilledLines(books, elsewhere)];
  const byId = new Map([...allowed, ...elsewhere].reverse().map(line => [line.id, line.source]));
  const named = given.map(({ id = '', source = byId.get(id) }) => source);
  const spokenFor = new Set(named.map(keyOf));
  const taken = new Set<ReturnType<typeof keyOf>>();

  function sourceByWords({ description, qty }: NewInvoiceLine) {
    const { source } =
      allowed.find(
        line =>
          line.source && line.description === description && !spokenFor.has(keyOf(line.source)),
      ) ?? {};
    spokenFor.add(keyOf(source));
    return source?.kind === 'extra' ? { ...source, qty: Math.min(source.qty, qty) } : source;
  }

  return given.map((line, index) => {
    const source = named[index] === undefined ? sourceByWords(line) : named[index];
    if (!source) {
      return { ...line, source: null };
    }
    const key = keyOf(source);
    const origins = allowed.filter(other => isFrom(other, source));
    const origin = origins.find(other => source.qty <= (other.source?.qty ?? 0));
    const isBilled = taken.has(key) || elsewhere.some(other => isFrom(other, source));
    const values = { description: line.description };
    if (!origin || taken.has(key)) {
      const reason = isBilled ? 'billedTwice' : 'sourceChanged';
      throw invalid(`lines.${index}.description`, { key: `invoices.rules.${reason}`, values });
    }
    if (isBilled && origins.every(other => line.qty > other.qty)) {
      throw invalid(`lines.${index}.description`, { key: 'invoices.rules.partlyBilled', values });
    }
    taken.add(key);
    // Only an extra can be billed a bit at a time.
    const settled = source.kind === 'extra' ? source : origin.source;
    return { ...line, kind: origin.kind, partId: origin.partId, source: settled };
  });
}

/** What the job and its expenses must say, now that its invoices are these. */
export function billingMarks(books: JobBooks) {
  const { job, business } = books;
  const billed = sourceIdsOf(billedLines(books), 'expense');
  const expenses = books.expenses
    .filter(({ id, billedJobIds }) => billed.has(id) !== billedJobIds.includes(job.id))
    .map(({ id, ...expense }) => ({
      id,
      values: billed.has(id)
        ? // A later default mustn't change what the expense says was billed.
          { billedJobIds: [...expense.billedJobIds, job.id], markup: markupOf(expense, business) }
        : { billedJobIds: expense.billedJobIds.filter(jobId => jobId !== job.id) },
    }));
  return { isInvoiced: standingInvoices(books).length > 0, expenses };
}
