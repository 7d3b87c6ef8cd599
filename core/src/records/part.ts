import * as z from 'zod';
import * as field from '../rules/fields';

export const partSchema = z.strictObject({
  ...field.authored,
  name: field.name,
  sku: field.orEmpty(field.name),
  barcode: field.orEmpty(field.text(500)),
  unitCostMinor: field.amount.nullable(),
  /** Null until the office prices it. Zero is free. */
  unitPriceMinor: field.amount.nullable(),
  /** Null where stock isn't tracked. It may go negative. */
  stockQty: field.signedQuantity.nullable(),
  lowStockQty: field.signedQuantity.nullable(),
});
