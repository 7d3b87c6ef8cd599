import { LIMITS } from '../limits';
import { addQuantities } from '../money/arithmetic';
import type { JobLine, Member, Part } from '../records/collections';
import type { NewJobLine } from '../records/jobLine';
import type { Line } from '../records/line';
import { can } from '../rules/permissions';
import { invalid } from '../rules/refusal';
import { sortBy } from '../sortBy';
import { fold } from '../text/fold';

interface LineSources {
  part: Pick<Part, 'name' | 'unitPriceMinor' | 'unitCostMinor'> | undefined;
  labour: { name: string; rateMinor: number | undefined };
  /** How many lines the job has already. */
  lineCount: number;
}

/** Until the business sets its hourly rate, labour waits for a price rather than being free. */
export const labourPriceAt = (rateMinor: number | undefined) => rateMinor || null;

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
  const usualPrice = kind === 'labour' ? labourPriceAt(labour.rateMinor) : part?.unitPriceMinor;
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

type Named = Pick<Line, 'kind' | 'partId' | 'description'>;

const wordingOf = ({ description }: Named) =>
  `"${fold(description)
    .replace(/[\s,.]+/g, ' ')
    .trim()}"`;

/** What lines have in common if they count against each other: being labour, their part, or their words. */
export const quotedAs = (line: Named) =>
  line.kind === 'labour' ? line.kind : (line.partId ?? wordingOf(line));

/**
 * Lines use up the quote's quantity of their part, or its labour hours, in the order in which
 * they were added. Free text on either side goes by its words. A line that is marked as extra uses
 * up none, and a discount is never used up.
 */
export function countAgainstQuote<Used extends JobLine>(
  used: readonly Used[],
  quoteLines: readonly Omit<Line, 'id'>[] = [],
): CountedLine<Used>[] {
  const left = new Map<string, number>();
  const byWording = new Map<string, Named>();
  for (const line of quoteLines.filter(({ unitPriceMinor }) => (unitPriceMinor ?? 0) >= 0)) {
    byWording.set(wordingOf(line), line);
    left.set(quotedAs(line), addQuantities(left.get(quotedAs(line)) ?? 0, line.qty));
  }
  function keyOf(line: Named) {
    const namesake = !left.has(quotedAs(line)) && byWording.get(wordingOf(line));
    return quotedAs(namesake && [line.kind, namesake.kind].includes('text') ? namesake : line);
  }
  return sortBy(used, line => line.createdAt + line.id).map(line => {
    const key = keyOf(line);
    const available = left.get(key) ?? 0;
    const quotedQty = line.billing === 'extra' ? 0 : Math.min(available, line.qty);
    const rest = addQuantities(line.qty, -quotedQty);
    left.set(key, addQuantities(available, -quotedQty));
    return line.billing === 'included'
      ? { line, quotedQty, includedQty: rest, extraQty: 0 }
      : { line, quotedQty, includedQty: 0, extraQty: rest };
  });
}
