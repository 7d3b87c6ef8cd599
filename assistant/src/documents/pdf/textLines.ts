import { boundsOf, rotate, medianOfBands } from '../geometry';
import type { PageText, LinePart, TextLine } from '../placeText';
import type { Glyph } from './glyphs';

// As shares of the font's size.
const WORD_GAP = 0.2;
const PHRASE_GAP = 1;
const MOST_OVERLAP = 0.8;
const BASELINE_SHIFT = 0.45;
const MIDDLE_ABOVE_BASELINE = 0.3;

const SAME_ANGLE = 0.05;

type Run = [Glyph, ...Glyph[]];

/** Joins a PDF's characters into words and lines, which end where a column's gap begins. */
export function textLines(glyphs: Glyph[]): PageText {
  const lines = split(glyphs, startsLine).map(toLine);
  return {
    angle: medianOfBands(
      lines.map(line => line.band),
      band => band.angle,
    ),
    lines,
  };
}

function split(glyphs: Glyph[], startsRun: (glyph: Glyph, before: Glyph) => boolean): Run[] {
  const runs: Run[] = [];
  for (const glyph of glyphs) {
    const run = runs.at(-1);
    const before = run?.at(-1);
    if (run && before && !startsRun(glyph, before)) {
      run.push(glyph);
    } else {
      runs.push([glyph]);
    }
  }
  return runs;
}

function gapBefore(glyph: Glyph, before: Glyph): number {
  const gap =
    boundsOf(glyph.corners, glyph.angle).left - boundsOf(before.corners, glyph.angle).right;
  return gap / Math.max(glyph.size, before.size);
}

function startsLine(glyph: Glyph, before: Glyph): boolean {
  const gap = gapBefore(glyph, before);
  const drop = rotate(glyph.origin, -glyph.angle).y - rotate(before.origin, -glyph.angle).y;
  return (
    Math.abs(glyph.angle - before.angle) > SAME_ANGLE ||
    Math.abs(drop) > BASELINE_SHIFT * Math.max(glyph.size, before.size) ||
    gap > PHRASE_GAP ||
    gap < -MOST_OVERLAP
  );
}

function startsWord(glyph: Glyph, before: Glyph): boolean {
  return glyph.followsSpace || gapBefore(glyph, before) > WORD_GAP;
}

function toLine(run: Run): TextLine {
  const { angle, origin, size } = run.reduce((a, b) => (b.size > a.size ? b : a));
  const extentOf = (glyphs: Glyph[]) =>
    boundsOf(
      glyphs.flatMap(glyph => glyph.corners),
      angle,
    );
  const { left, right } = extentOf(run);
  const length = Math.max(1, right - left);
  const middle = rotate(origin, -angle).y - MIDDLE_ABOVE_BASELINE * size;
  const centre = rotate({ x: (left + right) / 2, y: middle }, angle);

  const toWord = (glyphs: Run): LinePart => ({
    text: glyphs
      .map(glyph => glyph.text)
      .join('')
      .normalize(),
    confidence: 1,
    start: (extentOf(glyphs).left - left) / length,
    end: (extentOf(glyphs).right - left) / length,
  });
  return {
    band: { centre, angle, length, thickness: size, bend: 0 },
    words: split(run, startsWord).map(toWord),
  };
}
