import { field, LIMITS } from '@vanclerk/core';
import { isPossiblePhoneNumber, isSupportedCountry } from 'libphonenumber-js';
import type { Findings } from '../candidates';
import { EMAIL, isAddress } from '../candidates/addresses';
import { isSameParty } from '../candidates/names';
import { entriesOf, isProse, linesOf, type Sheet } from '../candidates/sheet';
import { isFirm, partyIn } from '../evidence/client';
import { ranked, weigh } from '../weigh';
import { excerptOf } from '../layout/paragraphs';
import { isAmong } from '../layout/span';
import { clipped, countLetters } from '../words/spelling';
import { asName } from './casing';
import { choose, plainly, type Choices } from './choice';

const PHONE = /(?<![\w/-])(?:\(\d{2,5}\)|\+?\d)[\d ()./-]{5,18}\d(?![\w/-])/g;
const WEIGHTS = { ofContact: 3, calledPhone: 2, ofClient: 1.5, inSentence: 1.5, inLetterhead: 0.5 };

/** Whoever will open the door comes before the office that sent the order. */
function chooseAmong(
  shape: RegExp,
  isValid: (text: string) => boolean,
  findings: Findings,
  sheet: Sheet,
) {
  const numbered = findings.references.filter(
    ({ label }) =>
      label.terms.some(term => term.kind !== 'other' && term.kind !== 'number') &&
      label.text.length < 20,
  );
  const taken = [...sheet.ownBlock, ...findings.dates.filter(date => !date.isLoose), ...numbered];
  const candidates = sheet.paragraphs.flatMap(paragraph =>
    [...paragraph.text.matchAll(shape)]
      .map(match => excerptOf(paragraph, match.index, match.index + match[0].length))
      .map(({ text, lines }) => ({ text: text.replace(/ ?@ ?/, '@'), lines }))
      .filter(({ text, lines }) => isValid(text) && !isAmong(lines, taken))
      .map(({ text, lines }) => ({
        value: text,
        spans: lines,
        score: weigh(WEIGHTS, {
          ofContact: isAmong(lines, linesOf(sheet, 'contact', 'site')),
          calledPhone: isAmong(lines, linesOf(sheet, 'phone')),
          ofClient: isAmong(lines, linesOf(sheet, 'customer', 'sender', 'payer')),
          inSentence: isProse(paragraph.text),
          inLetterhead:
            lines.every(line => line.row.index < 4) ||
            isAmong(lines, sheet.signature) ||
            text.includes('@'),
        }),
      })),
  );
  return choose(ranked(candidates), { taken: 0.5, sure: 0.5 });
}

export function chooseContact(findings: Findings, sheet: Sheet): Choices {
  const { country, name: ownName } = findings.context.business;
  const isPhone = (text: string) =>
    field.phone.safeParse(text).success &&
    isPossiblePhoneNumber(text, isSupportedCountry(country) ? country : undefined);
  const contact = [...entriesOf(sheet, 'contact'), ...entriesOf(sheet, 'name', 'sender')]
    .flatMap(entry => entry.lines.slice(0, 1).map(partyIn))
    .find(
      ({ text }) =>
        countLetters(text) > 2 &&
        /^\p{Lu}/u.test(text) &&
        !isAddress(text) &&
        !isFirm(text) &&
        !isProse(text) &&
        !isSameParty(text, ownName),
    );
  return {
    contactName: contact && plainly(clipped(asName(contact.text), LIMITS.nameLength), [contact]),
    phone: chooseAmong(PHONE, isPhone, findings, sheet),
    email: chooseAmong(
      new RegExp(EMAIL, 'gi'),
      text => field.email.safeParse(text).success,
      findings,
      sheet,
    ),
  };
}
