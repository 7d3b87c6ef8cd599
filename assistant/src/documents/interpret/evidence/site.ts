import type { Findings } from '../candidates';
import { addressesIn, EMAIL, hasPostcode, isAddress, namesStreet } from '../candidates/addresses';
import { isSameParty } from '../candidates/names';
import { entriesOf, isAmong, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { below, blockOver, cellOf } from '../layout/neighbours';
import { excerptOf, type Paragraph } from '../layout/paragraphs';
import type { Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findAddressWords } from '../words/parties';
import { countDigits, countLetters, countWords, lettersAndDigits } from '../words/spelling';
import { findFormLabels, findLetterWords } from '../words/workOrders';
import { ranked, weigh, type Candidate } from './weigh';

const WEIGHTS = {
  hasStreet: 3,
  hasNumber: 1,
  calledSite: 4,
  calledAddress: 2.5,
  calledSomething: 0.5,
  inSentence: 2,
  afterSiteWord: 1.5,
  /** The client's own address is the site only where there is no other. */
  clientsOwn: -2.5,
  inSmallPrint: -3,
  atPageEdge: -1,
};

const joined = (lines: Span[]): Paragraph => ({
  lines,
  text: lines.map(line => line.text.replace(/,$/, '')).join(', '),
});

const isPartOfAddress = ({ text }: Span) =>
  !EMAIL.test(text) &&
  countDigits(text) < countLetters(text) + 6 &&
  (isAddress(text) || !isProse(text));

/** An address that ends its line may have its town on the next, or in a box of its own. */
function withTown(address: Paragraph, sheet: Sheet): Paragraph {
  const last = address.lines.at(-1);
  if (
    !last ||
    hasPostcode(address.text.slice(1).replace(/^\d+/, '')) ||
    last.end < cellOf(last).end
  ) {
    return address;
  }
  const under = below(last, 1);
  const boxes = entriesOf(sheet, 'town')
    .flatMap(entry => entry.lines.slice(0, 1))
    .filter(box => !isAmong([box], sheet.ownBlock));
  const towns =
    under &&
    hasPostcode(under.text) &&
    !namesStreet(under.text) &&
    !isProse(under.text) &&
    !isAmong([under], boxes)
      ? [under]
      : boxes.filter(
          ({ row, rect }) =>
            Math.abs(row.index - last.row.index - 1) <= 1 && rect.right > last.rect.left,
        );
  return {
    lines: [...address.lines, ...towns],
    text: [address, ...towns].map(part => part.text).join(', '),
  };
}

/** Ranks the addresses as the place where the work is to be done. */
export function weighSites(
  { rows, context }: Findings,
  sheet: Sheet,
  client = '',
): Candidate<string>[] {
  const labelled = entriesOf(sheet, 'site', 'address').map(entry =>
    joined(entry.lines.slice(0, 4).filter(isPartOfAddress)),
  );
  const found = sheet.paragraphs.flatMap(paragraph =>
    addressesIn(paragraph.text).map(({ start, end }) => ({
      ...excerptOf(paragraph, start, end),
      lead: paragraph.text.slice(Math.max(0, start - 60), start),
      isInSentence: isProse(paragraph.text.slice(0, start) + paragraph.text.slice(end)),
    })),
  );
  // A farm or a named house has no number, and many a street no word that marks it as one.
  const unnumbered = sheet.paragraphs.filter(({ text, lines: [line] }) => {
    const town = line && below(line, 1)?.text;
    const isAboveTown =
      !!town && /\d/.test(text) && hasPostcode(town) && !namesStreet(town) && countWords(town) < 4;
    const isPlace =
      text.includes(', ') &&
      (hasKind(findAddressWords(text), 'street') || /, \d{4,5} \p{Lu}/u.test(text));
    return (
      line &&
      (isAboveTown || isPlace) &&
      !isProse(text) &&
      !text.includes(':') &&
      !found.some(address => isAmong([line], address.lines))
    );
  });
  const ownStreet = lettersAndDigits(
    context.business.address?.split(/[,\n]/).find(namesStreet) ?? '',
  );
  const isOwn = ({ text, lines }: Paragraph) =>
    isAmong(lines, sheet.ownBlock) ||
    (ownStreet !== '' && text.split(',').some(part => lettersAndDigits(part) === ownStreet));
  return ranked(
    [
      ...[...labelled, ...unnumbered].map(address => ({
        ...address,
        lead: '',
        isInSentence: false,
      })),
      ...found,
    ]
      .filter(address => address.text && !isOwn(address))
      .map(address => {
        const { text, lines, lead, isInSentence } = address;
        const over = lines.slice(0, 1).flatMap(line => blockOver(line, 3));
        const whole = withTown(address, sheet);
        // A label may stand halfway down the lines of its box.
        const isBySiteLabel = sheet.entries.some(
          ({ kind, label, lines: own }) =>
            kind === 'site' &&
            !own.some(line => namesStreet(line.text)) &&
            lines.some(({ row, rect }) => row.next === label.row && rect.left > label.rect.right),
        );
        const calledSite = isBySiteLabel || isAmong(whole.lines, linesOf(sheet, 'site'));
        const score = weigh(WEIGHTS, {
          hasStreet:
            namesStreet(text) ||
            addressesIn(text).length > 0 ||
            (unnumbered.some(other => other.text === text) && 0.6),
          hasNumber: /\d/.test(text),
          calledSite: calledSite && (/[\d,]/.test(text) && countLetters(text) > 5 ? 1 : 0.4),
          calledAddress: !calledSite && isAmong(lines, linesOf(sheet, 'address')),
          calledSomething: isAmong(lines, linesOf(sheet, 'unknown')),
          inSentence: isInSentence || isAmong(lines, linesOf(sheet, 'subject', 'work')),
          afterSiteWord:
            !calledSite &&
            [lead, ...over.map(line => line.text)].some(words =>
              hasKind(findFormLabels(words), 'site', 'contact'),
            ),
          clientsOwn:
            !calledSite &&
            !isInSentence &&
            !over.some(line => namesStreet(line.text)) &&
            (isAmong(lines, [...sheet.signature, ...linesOf(sheet, 'payer', 'sender')]) ||
              [lead, ...over.map(line => line.text)].some(words => isSameParty(words, client))),
          inSmallPrint: hasKind(findLetterWords(lead), 'smallPrint'),
          atPageEdge: lines.some(({ row }) => row.index < 4 || row.index >= rows.length - 2),
        });
        return { value: whole.text, spans: whole.lines, score };
      }),
  );
}
