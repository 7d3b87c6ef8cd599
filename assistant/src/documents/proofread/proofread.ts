import { fold, languageOf, type DraftFields, type Language } from '@vanclerk/core';
import type { ReadPage, TextLine } from '../placeText';
import type { ReadingContext } from '../reader';
import { correct, SURE_FROM } from './correct';
import { suspectedSpaces, withSpacesRestored } from './spaces';
import { tesseractFor } from './tesseract';

type Business = ReadingContext['business'];
type PixelLine = Required<TextLine>;

/** Keeps a long invoice from waiting on the spelling of its last items. */
const MOST_LINES = 60;
const SIGNS_LACKING = ['EUR', 'GBP'];
/** A price whose currency sign was taken for a digit, or took one with it. */
const ODD_CENTS = /\d[.,](\d|\d{3})$/;

/**
 * Has Tesseract read again the few lines that a draft quotes, since the first reading knows
 * neither accents nor € and £. Call it early: the language loads while the pages are being read.
 */
export function startProofreader(business: Business) {
  const language = paperLanguage(business);
  const readAgain = tesseractFor(language);

  /** Corrects the pages' words in place, and tells whether any changed. */
  return async (pages: ReadPage[], draft: DraftFields): Promise<boolean> => {
    const lines = pages.flatMap(page => page.lines).filter(isFromPixels);
    let hasChanged = false;
    for (const line of worthReadingAgain(lines, draft, language, business).slice(0, MOST_LINES)) {
      const before = textOf(line);
      const { words, characters, strip } = line;
      const second = await readAgain(strip);
      line.words = correct(withSpacesRestored(words, characters, second), characters, second);
      hasChanged ||= textOf(line) !== before;
    }
    return hasChanged;
  };
}

function isFromPixels(line: TextLine): line is PixelLine {
  return line.strip !== undefined;
}

/** Someone who works in English in Cologne still gets German receipts. */
function paperLanguage({ language, country }: Business): Language {
  return language === 'en'
    ? languageOf(new Intl.Locale(`und-${country}`).maximize().language)
    : language;
}

function worthReadingAgain(
  lines: PixelLine[],
  draft: DraftFields,
  language: Language,
  business: Business,
): PixelLine[] {
  const { vendor, clientName, contactName, address, title, description } = draft;
  const names = lines.filter(
    quotedIn([vendor, clientName, contactName, address, title, description]),
  );
  const items = lines.filter(quotedIn(draft.lines.map(item => item.description)));
  const total = lines.find(line =>
    line.words.some(word => Number(word.text.replace(/\D/g, '')) === draft.amountMinor),
  );
  const mayHaveSigns = SIGNS_LACKING.includes(draft.currency ?? business.currency);
  const prices = lines.filter(
    line => (line === total && !draft.currency) || (mayHaveSigns && ODD_CENTS.test(textOf(line))),
  );
  const words = language === 'en' ? names.filter(isUnsure) : [...names, ...items];
  return [...new Set([...prices, ...words])];
}

function quotedIn(texts: (string | null)[]) {
  const quoted = new Set(wordsIn(texts.join(' ')));
  return (line: TextLine) => {
    const words = wordsIn(textOf(line));
    return words.filter(word => quoted.has(word)).length > words.length / 4;
  };
}

function wordsIn(text: string): string[] {
  return fold(text).match(/\p{L}{3,}/gu) ?? [];
}

function textOf({ words }: TextLine): string {
  return words.map(word => word.text).join(' ');
}

function isUnsure({ words, characters }: PixelLine): boolean {
  return (
    words.some(word => word.confidence < SURE_FROM) ||
    suspectedSpaces(words, characters).flat().length > 0
  );
}
