import type { Findings } from '../candidates';
import { EMAIL, namesStreet } from '../candidates/addresses';
import { bareName, isSameParty, legalFormOf, nameIn } from '../candidates/names';
import { entriesOf, isAmong, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { after, below } from '../layout/neighbours';
import { partOf, trimmed, type Span } from '../layout/span';
import { hasKind } from '../words/lexicon';
import { findHeadingWords } from '../words/parties';
import { countLetters, countWords } from '../words/spelling';
import { findLetterWords } from '../words/workOrders';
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
const WEIGHTS = { isFirm: 3, signs: 3, rightAboveAddress: 1, onOwnForm: -4, isSomeoneElse: -6 };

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

/** Ranks the names as that of the client: whoever orders the work and will get the invoice. */
export function weighClients(findings: Findings, sheet: Sheet): Candidate<string>[] {
  const others = [
    ...sheet.entries.map(entry => entry.label),
    ...linesOf(sheet, 'site', 'address', 'contact', 'contractor', 'work', 'subject', 'notes'),
    ...findings.titles,
  ];
  const issuers = weighIssuers(findings).filter(({ value }) => !isProse(value));
  const ownRow = sheet.ownBlock[0]?.row.index ?? Infinity;
  const isOwnForm =
    ownRow < 3 && !isAmong(sheet.ownBlock.slice(0, 1), linesOf(sheet, 'contractor'));
  const unlabelled = issuers.map(issuer => ({
    ...issuer,
    score:
      issuer.score +
      weigh(WEIGHTS, {
        isFirm: isFirm(issuer.value) && isAmong(issuer.spans, sheet.signature) && 0.5,
        signs: isAmong(issuer.spans, sheet.signature) && countWords(issuer.value) > 1,
        onOwnForm:
          isOwnForm &&
          issuer.spans.every(span => span.row.index >= ownRow) &&
          !legalFormOf(issuer.value) &&
          !isAmong(issuer.spans, sheet.signature),
        rightAboveAddress:
          isAmong(issuer.spans, sheet.signature) &&
          issuer.spans.some(span => namesStreet((after(span) ?? below(span))?.text ?? '')),
        isSomeoneElse:
          isAmong(issuer.spans, others) ||
          (hasKind(findLetterWords(issuer.value), 'jobTitle', 'salutation', 'closing') &&
            !isFirm(issuer.value)),
      }),
  }));
  const labelled = (Object.keys(LABELS) as (keyof typeof LABELS)[]).flatMap(kind =>
    entriesOf(sheet, kind)
      .flatMap(entry => entry.lines.slice(0, 1).map(partyIn))
      .filter(
        ({ text }) =>
          countLetters(text) > 2 &&
          /\p{Lu}/u.test(text) &&
          !isProse(text) &&
          (!namesStreet(text) || isFirm(text)),
      )
      .map(name => ({
        value: name.text,
        spans: [name],
        score:
          LABELS[kind] + (LABELS[kind] < LABELS.customer && isFirm(name.text) ? WEIGHTS.isFirm : 0),
      })),
  );
  return ranked([...labelled, ...unlabelled]).filter(
    ({ value }) => bareName(value) && !isSameParty(value, findings.context.business.name),
  );
}
