/** One product number: as a UPC-A whose zero a spreadsheet dropped, a UPC-A, an EAN-13, and on a carton. */
const GTIN_LENGTHS = [11, 12, 13, 14];
const GTIN = /^\d{11,14}$/;

/** Drops the gaps that a label prints between a product number's digits. Other codes keep theirs. */
export function tidyBarcode(typed: string): string {
  const digits = typed.replace(/\s/g, '');
  return /^(?:\d{8}|\d{12,14})$/.test(digits) ? digits : typed.trim();
}

/** The same for every spelling of a barcode: an iPhone reads a UPC-A with one more zero in front. */
export function canonicalBarcode(code: string): string {
  const tidy = tidyBarcode(code);
  return GTIN.test(tidy) ? tidy.padStart(14, '0') : tidy;
}

/** Every spelling under which this barcode may be stored. */
export function barcodeSpellings(code: string): string[] {
  const canonical = canonicalBarcode(code);
  if (!GTIN.test(canonical)) {
    return [canonical];
  }
  return GTIN_LENGTHS.map(length => canonical.slice(-length)).filter(
    spelling => canonicalBarcode(spelling) === canonical,
  );
}
