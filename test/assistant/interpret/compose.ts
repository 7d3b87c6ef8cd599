import { languageOf, type DocType, type DraftFields } from '@vanclerk/core';
import { interpret } from '../../../assistant/src/documents/interpret';
import type { Transcript, TranscriptPage } from '../../../assistant/src/documents/transcript';

export interface Print {
  source?: 'ocr' | 'pdf';
  confidence?: number;
  /** The slant of the lines, as rise over run. */
  slope?: number;
  xml?: string;
}

export interface Setting extends Print {
  country?: string;
  docType?: DocType;
}

/** An invented document, and what should be read from it. */
export interface Layout extends Setting {
  name: string;
  text: string;
  fields: Partial<DraftFields>;
}

const LETTER = 10;
const LINE = 24;
const CURRENCIES = {
  US: 'USD',
  GB: 'GBP',
  CA: 'CAD',
  AU: 'AUD',
  MY: 'MYR',
  CH: 'CHF',
  MX: 'MXN',
  CL: 'CLP',
  TN: 'TND',
};

function pageOf(
  text: string,
  { source = 'ocr', confidence = 0.97, slope = 0 }: Print,
): TranscriptPage {
  const lines = text.split('\n');
  const width = (Math.max(...lines.map(line => line.length)) + 2) * LETTER;
  const height = (lines.length + 2) * LINE;
  const phrases = lines.flatMap((line, row) =>
    [...line.matchAll(/[^ ]+(?: [^ ]+)*/g)].map(phrase => ({
      slope,
      words: [...phrase[0].matchAll(/[^ ^]+/g)].map(word => {
        const left = (phrase.index + word.index) * LETTER;
        const right = left + word[0].length * LETTER;
        const middle = (row + 1) * LINE + (slope * (left + right)) / 2;
        const half = phrase[0].startsWith('^') ? 15 : 9;
        const [top, bottom] = [middle - half, middle + half];
        const corners = [
          [left, top],
          [right, top],
          [right, bottom],
          [left, bottom],
        ];
        const box = corners.map(([x, y]) => ({ x: x / width, y: y / height }));
        return { text: word[0], confidence, rect: { left, top, right, bottom }, box };
      }),
    })),
  );
  return { width, height, turns: 0, source, phrases };
}

/** Text as it is laid out, with a form feed between pages. A phrase after ^ is in large type. */
export const transcriptOf = (text: string, print: Print = {}): Transcript => ({
  pages: text.split('\f').map(page => pageOf(page, print)),
  embeddedXml: print.xml ?? null,
});

export const contextOf = ({ country = 'US', docType = 'receipt' }: Setting) => ({
  docType,
  today: '2027-03-15',
  business: {
    name: 'Okafor Plumbing',
    address: '88 Canal Street, Toledo, OH 43604',
    country,
    currency: CURRENCIES[country] ?? 'EUR',
    language: languageOf(country),
  },
});

export const read = (text: string, setting: Setting = {}) =>
  interpret(transcriptOf(text, setting), contextOf(setting));

/** A short document. Slashes part its rows, and a colon a label from its value. */
export const slip = (rows: string, setting?: Setting) =>
  read(`^Bramley Hardware\n${rows.replaceAll(' / ', '\n').replaceAll(': ', ':      ')}`, setting);
