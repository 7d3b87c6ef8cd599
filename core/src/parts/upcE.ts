/** GS1's four ways to leave zeros out, in the order in which they apply. */
const SUPPRESSIONS: [RegExp, string][] = [
  [/^0(\d{3})([0-2])0000(\d{3})(\d)$/, '$1 $3 $2 $4'],
  [/^0(\d{4})00000(\d{2})(\d)$/, '$1 $2 3 $3'],
  [/^0(\d{5})00000(\d)(\d)$/, '$1 $2 4 $3'],
  [/^0(\d{6})0000([5-9])(\d)$/, '$1 $2 $3'],
];

/** ZXing widens a UPC-E to 13 digits. The label and the phones' scanners give these eight. */
export function toUpcE(ean13: string) {
  const suppression = SUPPRESSIONS.find(([pattern]) => pattern.test(ean13));
  return suppression ? ean13.replace(...suppression).replaceAll(' ', '') : ean13;
}
