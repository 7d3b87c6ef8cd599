import {
  barcodeSpellings,
  barcodeTaken,
  PART_DEFAULTS,
  stockAfter,
  type NewPart,
  type PartPatch,
} from '@vanclerk/core';
import type { BusinessContext, MemberContext } from '../../records/context';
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

export async function updatePart(context: BusinessContext, part: PartRow, patch: PartPatch) {
  await assertBarcodeIsFree(context, patch, part.id);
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
