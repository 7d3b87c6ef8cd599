import { median } from '../../averages';
import type { ReadingContext } from '../../reader';
import { heightOf, type Row, type Span } from '../layout/span';
import { ORIGINS } from '../words/countries';
import { byRow, findAmounts, withRole, type Amount } from './amounts';
import { findBrands } from './brands';
import { findDates, type PrintedDate } from './dates';
import { findItems, type Item } from './items';
import { findNames, type Name } from './names';
import { findReferences, type Reference } from './references';
import { tableHeadingIn, type TableHeading } from './table';
import { findTaxLines } from './taxes';
import type { TaxLine } from './taxRates';
import { findTitles, type Title } from './titles';

/** Everything on a document that could be a field's value, before any of it is weighed. */
export interface Findings {
  context: ReadingContext;
  rows: Row[];
  cells: Span[];
  text: string;
  /** The height of its ordinary type. */
  usualHeight: number;
  /** Where it was printed: the business's country, unless it shows another. */
  origin: { country: string; currency: string; isShown: boolean };
  titles: Title[];
  names: Name[];
  dates: PrintedDate[];
  references: Reference[];
  amounts: Amount[];
  amountRows: Map<Row, Amount[]>;
  taxLines: TaxLine[];
  tableHeading: TableHeading | undefined;
  items: Item[];
  itemRows: Set<Row>;
}

/** A document names its issuer and number within this many rows of its start or its end. */
const OUTER_ROWS = 80;

function originOf(text: string, business: ReadingContext['business']) {
  const shown = ORIGINS.filter(({ mark }) => mark.test(text));
  const origin = shown.find(({ country }) => country === business.country) ?? shown[0];
  const { country, currency } = !origin || origin.country === business.country ? business : origin;
  return { country, currency, isShown: !!origin };
}

export function findCandidates(rows: Row[], context: ReadingContext): Findings {
  const text = rows.map(row => row.text).join('\n');
  const usualHeight = median(rows.flatMap(row => row.words).map(word => heightOf(word.rect))) ?? 0;
  const outerRows = rows.filter(({ index }) => Math.min(index, rows.length - index) < OUTER_ROWS);
  const origin = originOf(text, context.business);
  const dates = findDates(rows, context.today);
  const amounts = findAmounts(
    rows,
    dates.filter(date => date.hasYear && !date.isLoose),
    origin.currency,
  );
  const taxLines = findTaxLines(amounts);
  // A tax table under the total has headings much like those of the items.
  const lastSum = withRole(amounts, 'grandTotal', 'total', 'subtotal').find(
    (sum, _, all) => !sum.isHeading && (sum !== amounts[0] || all.length === 1),
  );
  const [tableHeading] = rows
    .slice(0, lastSum?.row.index)
    .flatMap(row => tableHeadingIn(row) ?? []);
  const items = findItems(amounts, taxLines, tableHeading);
  const itemRows = new Set(items.map(item => item.total.row));
  const summaryTaxes = taxLines.filter(line => !itemRows.has(line.tax.row));
  const nameRows = outerRows.filter(row => !itemRows.has(row));
  return {
    context,
    rows,
    cells: rows.flatMap(row => row.cells),
    text,
    usualHeight,
    origin,
    titles: findTitles(outerRows),
    names: [...findBrands(nameRows), ...findNames(nameRows, usualHeight)],
    dates,
    references: findReferences(outerRows, dates),
    amounts,
    amountRows: byRow(amounts),
    // Each item's own tax counts only where nothing sums it up.
    taxLines: summaryTaxes.length > 0 ? summaryTaxes : taxLines,
    tableHeading,
    items,
    itemRows,
  };
}
