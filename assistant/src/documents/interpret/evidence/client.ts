import type { Findings } from '../candidates';
import { EMAIL, namesStreet } from '../candidates/addresses';
import { bareName, isSameParty, legalFormOf, nameIn } from '../candidates/names';
import { entriesOf, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { after, below } from '../layout/neighbours';
import { isAmong, partOf, trimmed, type Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findHeadingWords } from '../words/parties';
import { countLetters, countWords } from '../words/spelling';
import { findLetterWords, type FormLabel } from '../words/workOrders';
import { weighIssuers } from './issuer';
import { ranked, weigh, type Candidate } from '../weigh';

/** On the scale of the issuers' scores, where a plain letterhead has about 7. */
const LABELS = {
  payer: 13,
  customer: 6.5,
  sender: 4,
  name: 3.5,
  contact: 1.5,
  contractor: 0.5,
  unknown: 0,
  other: 0,
};
/** Added where a weaker label is followed by a firm's name. */
const FIRM = 3;
const WEIGHTS = {
  signs: 3,
  signsAsFirm: 1.5,
  signsOverAddress: 1,
  onOwnForm: -4,
  isSomeoneElse: -6,
};

/** A person's or a firm's name at the start of a line, without "Mrs" or a phone number. */
export function partyIn(line: Span): Span {
  const [opening] = findLetterWords(line.text);
  const rest = trimmed(
    partOf(line, opening?.kind === 'honorific' && opening.start === 0 ? opening.end : 0),
  );
  const end = Math.min(
    ...[/ ?[<[]| [+(]?\d[\d ().-]{6}/, EMAIL].map(
      stop => stop.exec(rest.text)?.index ?? rest.text.length,
    ),
  );
  const name = nameIn(partOf(rest, 0, end));
  return countWords(name.text) === 1 ? partOf(line, 0, name.end - line.start) : name;
}

export const isFirm = (name: string) =>
  !!legalFormOf(name) || findHeadingWords(name).some(term => term.kind === 'trade' && term.isExact);

const isName = ({ text }: Span) =>
  countLetters(text) > 2 &&
  /\p{Lu}/u.test(text) &&
  !isProse(text) &&
  (!namesStreet(text) || isFirm(text));

const labelledNames = (sheet: Sheet) =>
  (Object.entries(LABELS) as [FormLabel, number][]).flatMap(([kind, score]) =>
    entriesOf(sheet, kind)
      .flatMap(entry => entry.lines.slice(0, 1).map(partyIn))
      .filter(isName)
      .map(name => ({
        value: name.text,
        spans: [name],
        score: score + (score < LABELS.customer && isFirm(name.text) ? FIRM : 0),
      })),
  );

/** The names in the letterhead, the footer and the signature. */
function issuingNames(findings: Findings, sheet: Sheet): Candidate<string>[] {
  const others = [
    ...sheet.entries.map(entry => entry.label),
    ...linesOf(sheet, 'site', 'address', 'contact', 'contractor', 'work', 'subject', 'notes'),
    ...findings.titles,
  ];
  const ownRow = sheet.ownBlock[0]?.row.index ?? Infinity;
  const isOwnForm =
    ownRow < 3 && !isAmong(sheet.ownBlock.slice(0, 1), linesOf(sheet, 'contractor'));
  return weighIssuers(findings)
    .filter(({ value }) => !isProse(value))
    .map(({ value, spans, score }) => {
      const signs = isAmong(spans, sheet.signature);
      const isFormula = hasKind(findLetterWords(value), 'jobTitle', 'salutation', 'closing');
      const followsOwnName = spans.every(span => span.row.index >= ownRow);
      const asClient = weigh(WEIGHTS, {
        signs: signs && countWords(value) > 1,
        signsAsFirm: signs && isFirm(value),
        signsOverAddress:
          signs && spans.some(span => namesStreet((after(span) ?? below(span))?.text ?? '')),
        onOwnForm: isOwnForm && followsOwnName && !signs && !legalFormOf(value),
        isSomeoneElse: isAmong(spans, others) || (isFormula && !isFirm(value)),
      });
      return { value, spans, score: score + asClient };
    });
}

/** Ranks the names as that of the client: whoever orders the work and will get the invoice. */
export const weighClients = (findings: Findings, sheet: Sheet): Candidate<string>[] =>
  ranked([...labelledNames(sheet), ...issuingNames(findings, sheet)]).filter(
    ({ value }) => bareName(value) && !isSameParty(value, findings.context.business.name),
  );
