import type { PageSize, Point } from '@vanclerk/core';
import { boundsOf, cornersOf, QUARTER_TURN, turnBetween, wholePage, type Band } from './geometry';
import type { GreyImage } from './ocr/greyImage';
import type { Rect, TranscriptPage } from './transcript';

/** A character or a word, between two fractions of its line's length. */
export interface LinePart {
  text: string;
  confidence: number;
  start: number;
  end: number;
}

export interface Character extends LinePart {
  /** How likely it is that a space comes before it. */
  spaceBefore: number;
}

export interface TextLine {
  band: Band;
  words: LinePart[];
  /** The pixels and the characters behind the words, unless they are a PDF's own text. */
  strip?: GreyImage;
  characters?: Character[];
}

/** A page's text where it lies on the stored page. */
export interface PageText {
  /** The direction in which most of it is read. */
  angle: number;
  lines: TextLine[];
}

export interface ReadPage extends PageText {
  size: PageSize;
  source: TranscriptPage['source'];
}

/** Gives each word its place on the stored page, and on the page turned upright. */
export function placeText({ angle, lines, size, source }: ReadPage): TranscriptPage {
  const page = boundsOf(cornersOf(wholePage(size)), angle);

  function uprightRect(band: Band, { start, end }: LinePart): Rect {
    const spine = boundsOf(cornersOf({ ...band, thickness: 0 }, start, end), angle);
    const middle = (spine.top + spine.bottom) / 2 - page.top;
    return {
      left: spine.left - page.left,
      top: middle - band.thickness / 2,
      right: spine.right - page.left,
      bottom: middle + band.thickness / 2,
    };
  }

  const asFractions = ({ x, y }: Point): Point => ({
    x: fraction(x / size.width),
    y: fraction(y / size.height),
  });

  return {
    width: page.right - page.left,
    height: page.bottom - page.top,
    turns: Math.round(-angle / QUARTER_TURN) & 3,
    source,
    phrases: lines.map(({ band, words }) => ({
      slope: Math.tan(turnBetween(angle, band.angle)),
      words: words.map(word => ({
        text: word.text,
        confidence: word.confidence,
        rect: uprightRect(band, word),
        box: cornersOf(band, word.start, word.end).map(asFractions),
      })),
    })),
  };
}

function fraction(value: number): number {
  return Math.round(Math.min(1, Math.max(0, value)) * 10_000) / 10_000;
}
