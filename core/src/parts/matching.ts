import type { Part } from '../records/collections';
import { invalid } from '../rules/refusal';
import { fold } from '../text/fold';
import { canonicalBarcode } from './barcode';

/** Suppliers print one SKU as "BV-075", "bv 075" or "BV075". */
const skuKey = (sku: string) => fold(sku).replace(/[\s_#-]/g, '');

/** A code can name only a part with which it shares one of these. */
export const lookupKeysOf = ({ sku, barcode }: Pick<Part, 'sku' | 'barcode'>) =>
  [...new Set([skuKey(sku ?? ''), canonicalBarcode(barcode ?? '')])].filter(Boolean);

/** Finds the part whose barcode or SKU a document's line names. A SKU that two parts share finds neither. */
export function partMatcher<Coded extends Pick<Part, 'sku' | 'barcode'>>(parts: readonly Coded[]) {
  const byBarcode = new Map<string, Coded>();
  const bySku = new Map<string, Coded | undefined>();
  for (const part of parts) {
    if (part.barcode) {
      byBarcode.set(canonicalBarcode(part.barcode), part);
    }
    const key = skuKey(part.sku ?? '');
    if (key) {
      bySku.set(key, bySku.has(key) ? undefined : part);
    }
  }
  return (code: string | null | undefined): Coded | undefined =>
    code ? (byBarcode.get(canonicalBarcode(code)) ?? bySku.get(skuKey(code))) : undefined;
}

/** A barcode is unique in a business. A queued write carries on with the part that has it. */
export const barcodeTaken = ({ id, name }: Pick<Part, 'id' | 'name'>) =>
  invalid('barcode', { key: 'parts.barcodeTaken', values: { name } }, id);
