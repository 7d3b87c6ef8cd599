import { below, cellOf } from '../layout/neighbours';
import { excerptOf, type Paragraph } from '../layout/paragraphs';
import { isAmong, type Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findAddressWords } from '../words/parties';
import { countDigits, countLetters, countWords } from '../words/spelling';
import { addressesIn, EMAIL, hasPostcode, isAddress, namesStreet } from './addresses';
import { entriesOf, isProse, type Sheet } from './sheet';

/** An address on a work order. */
export interface PrintedAddress extends Paragraph {
  foundBy: 'label' | 'street' | 'town';
  /** The words before and after it in its paragraph. */
  lead?: string;
  trail?: string;
}

const joined = (parts: { text: string }[]) =>
  parts.map(({ text }) => text.replace(/,$/, '')).join(', ');

const isPartOfAddress = ({ text }: Span) =>
  !EMAIL.test(text) &&
  countDigits(text) < countLetters(text) + 6 &&
  (isAddress(text) || !isProse(text));

const townUnder = (line: Span) =>
  [below(line, 1)].find(
    under =>
      under && hasPostcode(under.text) && !namesStreet(under.text) && countWords(under.text) < 5,
  );

/** An address that ends its line may have its town on the next, or in a box of its own. */
function withTown(address: PrintedAddress, sheet: Sheet): PrintedAddress {
  const last = address.lines.at(-1);
  if (!last || hasPostcode(address.text.replace(/^\d+/, '')) || last.end < cellOf(last).end) {
    return address;
  }
  const under = townUnder(last);
  const boxes = entriesOf(sheet, 'town')
    .flatMap(entry => entry.lines.slice(0, 1))
    .filter(
      ({ row, rect }) =>
        Math.abs(row.index - last.row.index - 1) <= 1 && rect.right > last.rect.left,
    );
  const towns = under && !isAmong([under], boxes) ? [under] : boxes;
  return { ...address, lines: [...address.lines, ...towns], text: joined([address, ...towns]) };
}

/** A farm or a named house has no number, and many a street no word that marks it as one. */
function isPlace({ text, lines: [line] }: Paragraph): boolean {
  const isAboveTown = !!line && /\d/.test(text) && !!townUnder(line);
  const namesTown =
    /, \d{4,5} \p{Lu}/u.test(text) ||
    (text.includes(', ') && hasKind(findAddressWords(text), 'street'));
  return (isAboveTown || namesTown) && !isProse(text) && !text.includes(':');
}

export function findAddresses(sheet: Sheet): PrintedAddress[] {
  const byLabel = entriesOf(sheet, 'site', 'address')
    .map(entry => entry.lines.slice(0, 4).filter(isPartOfAddress))
    .map((lines): PrintedAddress => ({ lines, text: joined(lines), foundBy: 'label' }));
  const byStreet = sheet.paragraphs.flatMap(paragraph =>
    addressesIn(paragraph.text).map(({ start, end }): PrintedAddress => ({
      ...excerptOf(paragraph, start, end),
      foundBy: 'street',
      lead: paragraph.text.slice(Math.max(0, start - 60), start),
      trail: paragraph.text.slice(end, end + 80),
    })),
  );
  const streets = byStreet.flatMap(address => address.lines);
  const byTown = sheet.paragraphs
    .filter(paragraph => isPlace(paragraph) && !isAmong(paragraph.lines, streets))
    .map((paragraph): PrintedAddress => ({ ...paragraph, foundBy: 'town' }));
  return [...byLabel, ...byTown, ...byStreet]
    .filter(address => address.text && !isAmong(address.lines, sheet.ownBlock))
    .map(address => withTown(address, sheet));
}
