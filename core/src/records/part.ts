import * as z from 'zod';
import { tidyBarcode } from '../parts/barcode';
import * as field from '../rules/fields';

const editable = z.strictObject({
  name: field.name,
  sku: field.orEmpty(field.name),
  /** As it was scanned or typed. Compare two by `canonicalBarcode`. */
  barcode: field.orEmpty(field.text(500).overwrite(tidyBarcode)),
  unitCostMinor: field.amount.nullable(),
  /** Null until the office prices it. Zero is free. */
  unitPriceMinor: field.amount.nullable(),
  /** Null where stock isn't tracked. It may go negative. */
  stockQty: field.signedQuantity.nullable(),
  /** Stock under this is low. */
  lowStockQty: field.signedQuantity.min(0, field.says('validation.negative')).nullable(),
});

export const partSchema = editable.extend(field.authored);

export const partPatchSchema = editable.partial();

export const newPartSchema = partPatchSchema
  .required({ name: true })
  .extend({ id: field.id.optional() });

/** A delivery, or a loss if negative. Unlike a new count, it adds up with what others used meanwhile. */
export const stockChangeSchema = z.strictObject({ qty: field.signedQuantity });

export const PART_DEFAULTS = {
  sku: null,
  barcode: null,
  unitCostMinor: null,
  unitPriceMinor: null,
  stockQty: null,
  lowStockQty: null,
} satisfies Partial<z.output<typeof partSchema>>;

export type NewPart = z.output<typeof newPartSchema>;
export type PartPatch = z.output<typeof partPatchSchema>;
