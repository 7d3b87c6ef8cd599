import {
  barcodeSpellings,
  barcodeTaken,
  invalid,
  PART_DEFAULTS,
  stockAfter,
  type NewPart,
  type Part,
  type PartPatch,
} from '@vanclerk/core';
import { wasDeleted } from '../../records/changeLog';
import type { BusinessContext, MemberContext } from '../../records/context';
import { jobLines } from '../jobs/model';
import { parts, type PartRow } from './model';

async function assertBarcodeIsFree({ store }: BusinessContext, input: PartPatch, ownId?: string) {
  const holder =
    input.barcode && (await store.findOne(parts, { barcode: barcodeSpellings(input.barcode) }));
  if (holder && holder.id !== ownId) {
    throw barcodeTaken(holder);
  }
}

export async function createPart(context: MemberContext, input: NewPart) {
  await assertBarcodeIsFree(context, input);
  return context.store.create(parts, { ...PART_DEFAULTS, createdBy: context.member.id, ...input });
}

/** The parts that a body names. A deleted one is left out, and one that never was is refused. */
export async function findNamedParts(
  context: BusinessContext,
  ids: readonly (string | null | undefined)[],
  fieldAt: (index: number) => string,
) {
  const found = await context.store.findAll(parts, { where: { id: ids.flatMap(id => id ?? []) } });
  const known = new Set(found.map(({ id }) => id));
  for (const [index, id] of ids.entries()) {
    if (id && !known.has(id) && !(await wasDeleted(context, parts, id))) {
      throw invalid(fieldAt(index), 'validation.unknownRecord');
    }
  }
  return found;
}

/** A technician uses a new part before the office has priced it. Those lines take its first price and cost. */
export async function priceUsedLines({ store }: BusinessContext, before: Part, after: PartPatch) {
  for (const figure of ['unitPriceMinor', 'unitCostMinor'] as const) {
    if (before[figure] === null && typeof after[figure] === 'number') {
      const unpriced = { partId: before.id, [figure]: null };
      await store.updateWhere(jobLines, unpriced, { [figure]: after[figure] });
    }
  }
}

export async function updatePart(context: BusinessContext, part: Part, patch: PartPatch) {
  await assertBarcodeIsFree(context, patch, part.id);
  await priceUsedLines(context, part, patch);
  return context.store.update(parts, part.id, patch);
}

/** Adds to a part's stock, or takes from it if the change is negative, where stock is tracked. */
export async function changeStock({ store }: BusinessContext, part: PartRow, change: number) {
  const stockQty = stockAfter(part, change);
  return stockQty === part.stockQty ? part : store.update(parts, part.id, { stockQty });
}

/** Lines keep naming the part, so that what a job used still counts against its quote. */
export const deletePart = ({ store }: BusinessContext, part: PartRow) =>
  store.remove(parts, part.id);
