import { LIMITS } from '../limits';
import { addQuantities } from '../money/arithmetic';
import type { JobLine, Member, Part } from '../records/collections';
import type { NewJobLine } from '../records/jobLine';
import type { Line } from '../records/line';
import { can } from '../rules/permissions';
import { invalid } from '../rules/refusal';
import { sortBy } from '../sortBy';

interface LineSources {
  part: Pick<Part, 'name' | 'unitPriceMinor' | 'unitCostMinor'> | undefined;
  labour: { name: string; rateMinor: number | undefined };
  /** How many lines the job has already. */
  lineCount: number;
}

/** A new line of parts used, named and priced from its part or as labour. */
export function valuesOfJobLine(input: NewJobLine, { part, labour, lineCount }: LineSources) {
  const kind = input.kind ?? (input.partId ? 'part' : 'text');
  const description = input.description ?? (kind === 'labour' ? labour.name : part?.name);
  if (lineCount >= LIMITS.lines) {
    throw invalid('jobId', { key: 'jobs.rules.tooManyLines', values: { max: LIMITS.lines } });
  }
  if (input.partId && kind !== 'part') {
    throw invalid('partId', 'validation.invalid');
  }
  if (!description) {
    throw invalid('description', 'validation.required');
  }
  // Until the business sets its rate, labour waits for a price rather than being free.
  const usualPrice = kind === 'labour' ? labour.rateMinor || null : part?.unitPriceMinor;
  return {
    jobId: input.jobId,
    kind,
    partId: input.partId ?? null,
    description,
    qty: input.qty ?? 1,
    unitPriceMinor: input.unitPriceMinor ?? usualPrice ?? null,
    unitCostMinor: input.unitCostMinor ?? part?.unitCostMinor ?? null,
    billing: input.billing ?? 'auto',
  };
}

/** The office corrects any line; a technician those that they added. */
export const mayChangeJobLine = (member: Pick<Member, 'id' | 'role'>, line: JobLine) =>
  can(member.role, 'jobs.write') || line.createdBy === member.id;

/** How a used line's quantity divides. The three add up to it. */
export interface CountedLine<Used = JobLine> {
  line: Used;
  /** The quote already charges for it. */
  quotedQty: number;
  /** Beyond the quote, and the office chose not to charge for it. */
  includedQty: number;
  extraQty: number;
}

/** What lines have in common if they count against each other: their part, or being labour. */
export const quotedAs = ({ kind, partId }: Pick<Line, 'kind' | 'partId'>) =>
  kind === 'labour' ? kind : partId;

/**
 * Lines use up the quote's quantity of their part, or its labour hours, in the order in which
 * they were added. A line that is marked as extra uses up none.
 */
export function countAgainstQuote<Used extends JobLine>(
  used: readonly Used[],
  quoteLines: readonly Pick<Line, 'kind' | 'partId' | 'qty'>[] = [],
): CountedLine<Used>[] {
  const left = new Map<string | null, number>();
  for (const line of quoteLines.filter(quotedAs)) {
    left.set(quotedAs(line), addQuantities(left.get(quotedAs(line)) ?? 0, line.qty));
  }
  return sortBy(used, line => line.createdAt + line.id).map(line => {
    const available = left.get(quotedAs(line)) ?? 0;
    const quotedQty = line.billing === 'extra' ? 0 : Math.min(available, line.qty);
    const rest = addQuantities(line.qty, -quotedQty);
    left.set(quotedAs(line), addQuantities(available, -quotedQty));
    return line.billing === 'included'
      ? { line, quotedQty, includedQty: rest, extraQty: 0 }
      : { line, quotedQty, includedQty: 0, extraQty: rest };
  });
}
