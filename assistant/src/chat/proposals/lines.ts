import {
  addQuantities,
  can,
  countAgainstQuote,
  lineTotal,
  newJobLineSchema,
  quotedAs,
  stockAfter,
  sumOf,
  translator,
  valuesOfJobLine,
  type JobLine,
  type Line,
  type NewLine,
} from '@vanclerk/core';
import { clientNameOf, dotted, hoursOf, titleOf } from '../captions';
import type { Change } from '../changes/change';
import type { Talk } from '../talk';
import { creating, opening, row, type Proposer } from './action';

const amountOf = (talk: Talk, { kind, qty }: Pick<NewLine, 'kind' | 'qty'>) =>
  kind === 'labour' ? hoursOf(talk, qty) : talk.format.quantity(qty);

/** "2 h × $120.00" */
export const pricedAmountOf = (talk: Talk, line: NewLine) =>
  line.unitPriceMinor === null
    ? amountOf(talk, line)
    : `${amountOf(talk, line)} × ${talk.format.money(line.unitPriceMinor)}`;

function lineOf(
  { world, business, member, now, newId }: Talk,
  { job, values }: Change<'line'>,
  lineCount = 0,
) {
  const labour = {
    name: translator(business.locale)('jobs.labour'),
    rateMinor: business.labourRateMinor,
  };
  const line = valuesOfJobLine(
    { ...values, jobId: job.id },
    { part: world.parts.get(values.partId), labour, lineCount },
  );
  return { ...line, id: newId(), createdBy: member.id, createdAt: now };
}

/** What the same message puts on that job first. */
export const linesAddedBy = (talk: Talk, earlier: readonly Change[], jobId: string) =>
  earlier.flatMap(change =>
    change.kind === 'line' && change.job.id === jobId ? lineOf(talk, change) : [],
  );

const usedTotal = (lines: readonly Line[]) => sumOf(lines, lineTotal);

/** The quote, and whatever was used beyond it. */
const jobTotal = (used: JobLine[], quoted: Line[]) =>
  usedTotal([
    ...quoted,
    ...countAgainstQuote(used, quoted).map(({ line, extraQty }) => ({ ...line, qty: extraQty })),
  ]);

export const line: Proposer<'line'> = async (talk, change, earlier) => {
  const { t, format, world, lookUp } = talk;
  const { job, values } = change;
  const { write } = creating(talk, 'jobLines', newJobLineSchema, { ...values, jobId: job.id });
  const before = [...(await lookUp.partsUsed(job.id)), ...linesAddedBy(talk, earlier, job.id)];
  const quote = world.quotes.get(job.quoteId);
  const quoted = quote ? await lookUp.lines('quotes', quote.id) : [];
  const added = lineOf(talk, change, before.length);
  const alike = before.filter(other => quotedAs(other) === quotedAs(added));
  const qty = addQuantities(...alike.map(other => other.qty));
  const isLabour = added.kind === 'labour';
  const part = world.parts.get(added.partId);
  const stock = part && stockAfter(part, -added.qty);
  const charge = (label: string, lines: JobLine[], totalOf: (used: JobLine[]) => number) =>
    added.unitPriceMinor !== null &&
    row(label, format.money(totalOf([...lines, added])), format.money(totalOf(lines)));
  return {
    ...write,
    title: titleOf(job),
    detail: dotted(
      clientNameOf(talk, job.clientId),
      `${added.description}, ${pricedAmountOf(talk, added)}`,
    ),
    rows: [
      row(
        t(isLabour ? 'replies.fields.labourHours' : 'replies.fields.used'),
        amountOf(talk, { ...added, qty: addQuantities(qty, added.qty) }),
        amountOf(talk, { ...added, qty }),
      ),
      isLabour && charge(t('replies.fields.labourCharge'), alike, usedTotal),
      typeof stock === 'number' &&
        row(
          t('replies.fields.stockQty'),
          format.quantity(stock),
          format.quantity(part?.stockQty ?? 0),
        ),
      can(talk.member.role, 'quotes.manage')
        ? charge(t('replies.fields.jobBeforeTax'), before, used => jobTotal(used, quoted))
        : charge(t('replies.fields.usedBeforeTax'), before, usedTotal),
    ],
    opens: opening('jobs', job),
  };
};
