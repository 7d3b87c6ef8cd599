import { lookupKeysOf, type Part } from '@vanclerk/core';
import { defineIndex, type Collection } from '../../services/workspace';

const byCode = defineIndex('parts', {
  groupsOf: lookupKeysOf,
});

/** The few parts among which `partMatcher` can find these SKUs or barcodes. */
export function partsNamedBy(parts: Collection<Part>, codes: (string | null)[]): Part[] {
  const keys = codes.flatMap(code => lookupKeysOf({ sku: code, barcode: code }));
  return [...new Set(keys.flatMap(key => parts.listed(byCode, key)))];
}
