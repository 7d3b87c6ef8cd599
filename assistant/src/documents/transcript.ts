import type { Point } from '@vanclerk/core';

export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Word {
  text: string;
  /** From 0 to 1: that of its least certain character. 1 for a PDF's own text. */
  confidence: number;
  /** On the page once it is turned upright and straightened, in the units of its size. */
  rect: Rect;
  /** Four corners on the stored page, as fractions of its width and height. */
  box: Point[];
}

/** Words that were found as one run of text, left to right. */
export interface Phrase {
  words: Word[];
  /** What remains of its slant on the straightened page, as rise over run. Paper curls. */
  slope: number;
}

export interface TranscriptPage {
  width: number;
  height: number;
  /** The clockwise quarter turns that made the stored page upright. */
  turns: number;
  source: 'ocr' | 'pdf';
  phrases: Phrase[];
}

/** A document's words and their places, before anything is made of them. */
export interface Transcript {
  pages: TranscriptPage[];
  /** The Factur-X or ZUGFeRD invoice inside a PDF. */
  embeddedXml: string | null;
}
