import { LANGUAGES } from '../languages';
import { translator } from '../messages';
import { fold } from '../text/fold';
import type { ImportColumns, ImportField, ImportKind } from './fields';
import { KNOWN_HEADINGS } from './knownHeadings';

const LONGEST_HEADING = 80;

/** Words that qualify a heading without changing what it means: "Unit price (USD)", "Prix HT". */
const QUALIFIERS =
  /\(.*?\)|\[.*?\]|\b(?:(?:ex|excl|zzgl|ohne|sin)\W+(?:vat|tax|gst|mwst|iva)|net|netto|neto|ht|unit|each|unitaire|unitario|(?:in |en )?(?:eur|euros?|usd|gbp|chf|cad|aud|mxn)|de|del|du|d|l)\b/g;

const keyOf = (heading: string) =>
  fold(heading.slice(0, LONGEST_HEADING).replace(/^unit(?=[A-Z])/i, ''))
    .replaceAll('_', ' ')
    .replace(QUALIFIERS, '')
    .replace(/#|\bn°|\b(?:no|num|numero|number)\b|(?:nr|nummer)\b/g, '#')
    .replace(/[^a-z\d#]/g, '');

const keysByKind = new Map<ImportKind, [ImportField, string[]][]>();

/** The app's own labels come first, so that an export is recognised in every language. */
function keysOf(kind: ImportKind): [ImportField, string[]][] {
  const known = Object.entries(KNOWN_HEADINGS[kind]) as [ImportField, string][];
  const keys =
    keysByKind.get(kind) ??
    known.map(([name, headings]): [ImportField, string[]] => {
      const labels = LANGUAGES.map(language => translator(language)(`imports.fields.${name}`));
      return [name, [...labels, ...headings.split(',')].map(keyOf)];
    });
  keysByKind.set(kind, keys);
  return keys;
}

/** Gives each field the column whose heading fits it best. */
export function recogniseColumns(kind: ImportKind, headings: readonly string[]): ImportColumns {
  const open = headings.map(keyOf);
  const columns: ImportColumns = headings.map(() => null);
  for (const [name, keys] of keysOf(kind)) {
    const best = keys.find(key => open.includes(key));
    if (best) {
      const index = open.indexOf(best);
      columns[index] = name;
      open[index] = '';
    }
  }
  return columns;
}
