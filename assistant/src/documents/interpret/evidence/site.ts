import type { Findings } from '../candidates';
import { addressesIn, namesStreet } from '../candidates/addresses';
import { isSameParty } from '../candidates/names';
import { findAddresses, type PrintedAddress } from '../candidates/places';
import { isProse, linesOf, type Sheet } from '../candidates/sheet';
import { blockOver } from '../layout/neighbours';
import { isAmong } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findAddressWords } from '../words/parties';
import { countLetters, lettersAndDigits } from '../words/spelling';
import { findFormLabels, findLetterWords } from '../words/workOrders';
import { ranked, weigh, type Candidate } from '../weigh';

const WEIGHTS = {
  hasStreet: 3,
  hasTown: 1.8,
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

/** A label may also stand halfway down the lines of its box. */
const isCalledSite = ({ lines }: PrintedAddress, sheet: Sheet) =>
  isAmong(lines, linesOf(sheet, 'site')) ||
  sheet.entries
    .filter(entry => entry.kind === 'site' && !entry.lines.some(line => namesStreet(line.text)))
    .some(({ label }) => lines[0]?.row.next === label.row && lines[0].rect.left > label.rect.right);

/** Ranks the addresses as the place where the work is to be done. */
export function weighSites(
  { rows, context }: Findings,
  sheet: Sheet,
  client = '',
): Candidate<string>[] {
  const ownStreet = lettersAndDigits(
    context.business.address?.split(/[,\n]/).find(namesStreet) ?? '',
  );
  const isOwn = ({ text }: PrintedAddress) =>
    ownStreet !== '' && text.split(',').some(part => lettersAndDigits(part) === ownStreet);

  function scoreOf(address: PrintedAddress): number {
    const { text, lines, lead = '', trail = '' } = address;
    const over = lines
      .slice(0, 1)
      .flatMap(line => blockOver(line, 3))
      .map(line => line.text);
    const calledSite = isCalledSite(address, sheet);
    const calledAddress = !calledSite && isAmong(lines, linesOf(sheet, 'address'));
    const isInSentence = isProse(lead + trail);
    const isUnderClient =
      !over.some(namesStreet) && [lead, ...over].some(words => isSameParty(words, client));
    const isSenders = isAmong(lines, [...sheet.signature, ...linesOf(sheet, 'payer', 'sender')]);
    const hasParts = lines.some(
      line =>
        /[\d,]/.test(line.text) ||
        (lines.length > 1 && hasKind(findAddressWords(line.text), 'street')),
    );
    return weigh(WEIGHTS, {
      hasStreet:
        address.foundBy === 'street' ||
        namesStreet(text) ||
        addressesIn(text).length > 0 ||
        (calledAddress && /^\d+\w?,? \p{L}/u.test(text)),
      hasTown: address.foundBy === 'town' && !namesStreet(text),
      hasNumber: /\d/.test(text),
      // "Location: kitchen" is no address.
      calledSite: calledSite && (hasParts && countLetters(text) > 5 ? 1 : 0.1),
      calledAddress,
      calledSomething: isAmong(lines, linesOf(sheet, 'unknown')),
      inSentence: isInSentence || isAmong(lines, linesOf(sheet, 'subject', 'work')),
      afterSiteWord:
        !calledSite &&
        [lead, ...over].some(words => hasKind(findFormLabels(words), 'site', 'contact')),
      clientsOwn: !calledSite && !isInSentence && (isUnderClient || isSenders),
      inSmallPrint: hasKind(findLetterWords(lead), 'smallPrint'),
      atPageEdge: lines.some(({ row }) => row.index < 4 || row.index >= rows.length - 2),
    });
  }

  return ranked(
    findAddresses(sheet)
      .filter(address => !isOwn(address))
      .map(address => ({ value: address.text, spans: address.lines, score: scoreOf(address) })),
  );
}
