import { sumOf } from '@vanclerk/core';
import { meanOf } from '../../averages';
import type { Rect, Transcript, TranscriptPage, Word } from '../../transcript';
import {
  around,
  centreOf,
  heightOf,
  middleOf,
  sharedWidth,
  spanOfMatch,
  widthOf,
  type Row,
} from './span';

/** A phrase, and how high it would stand at the page's centre if the paper lay flat. */
interface Run {
  words: Word[];
  rect: Rect;
  height: number;
  slope: number;
  level: number;
}

type LineWord = Word & { startsPhrase: boolean };

/** In heights of the text. */
const MOST_DRIFT = 0.55;
/** In widths of a letter. */
const CELL_GAP = { inPhrase: 2.6, betweenPhrases: 1.3 };
/** How many runs above and below are weighed, which keeps a dense page quick. */
const REACH = 16;
/** Far past any printed line. They bound the work that a malformed PDF can cause. */
const MOST = { wordsInRow: 48, lettersInWord: 120 };

const printable = (text: string) =>
  text
    .replace(/([._*=-])\1{40,}/g, leader => leader.slice(0, 40))
    .slice(0, MOST.lettersInWord)
    .replace(/[\uff01-\uff5e\ufb00-\ufb04]/g, wide => wide.normalize('NFKC'))
    .replace(/[\s\p{C}]+/gu, ' ')
    .normalize()
    .trim();

function runsOf(page: TranscriptPage): Run[] {
  const runs = page.phrases
    .map(({ words, slope }) => ({
      slope,
      words: words.map(word => ({ ...word, text: printable(word.text) })).filter(word => word.text),
    }))
    .filter(({ words }) => words.length > 0)
    .map(({ words, slope }) => {
      const rect = around(words.map(word => word.rect));
      const height = meanOf(words, word => heightOf(word.rect));
      return { words, rect, height, slope, level: middleOf(rect) };
    })
    .sort((a, b) => a.level - b.level);
  const centre = centreOf(around(runs.map(run => run.rect)));
  // A short phrase's own slant means little, so the long ones near it speak for it.
  return runs
    .map((run, index) => {
      const near = runs.slice(Math.max(0, index - REACH), index + REACH);
      const weightOf = (other: Run) =>
        widthOf(other.rect) ** 2 / (1 + ((other.level - run.level) / (4 * run.height)) ** 2);
      const slope = sumOf(near, other => other.slope * weightOf(other)) / sumOf(near, weightOf);
      return { ...run, level: run.level - (slope || 0) * (centreOf(run.rect) - centre) };
    })
    .sort((a, b) => a.level - b.level);
}

const driftOf = (a: Run[], b: Run[]) =>
  Math.abs(meanOf(a, run => run.level) - meanOf(b, run => run.level)) /
  meanOf([...a, ...b], run => run.height);

const areStacked = (a: Run, b: Run) =>
  sharedWidth(a.rect, b.rect) > Math.min(a.height, widthOf(a.rect) / 2, widthOf(b.rect) / 2);

/** Joins the runs that are most nearly level first, and never one that stands above another. */
function joinLevelRuns(runs: Run[]): Run[][] {
  const lineOf = new Map(runs.map(run => [run, [run]]));
  const pairs = runs
    .flatMap((a, index) =>
      runs.slice(index + 1, index + REACH).map(b => ({ a, b, drift: driftOf([a], [b]) })),
    )
    .filter(pair => pair.drift < MOST_DRIFT)
    .sort((x, y) => x.drift - y.drift);
  for (const pair of pairs) {
    const [a = [], b = []] = [lineOf.get(pair.a), lineOf.get(pair.b)];
    if (a !== b && driftOf(a, b) < MOST_DRIFT && !a.some(x => b.some(y => areStacked(x, y)))) {
      const joined = [...a, ...b];
      joined.forEach(run => lineOf.set(run, joined));
    }
  }
  return [...new Set(lineOf.values())]
    .sort((a, b) => meanOf(a, run => run.level) - meanOf(b, run => run.level))
    .map(line => line.sort((a, b) => a.rect.left - b.rect.left));
}

function wrap(line: Run[]): LineWord[][] {
  const words = line.flatMap(run =>
    run.words.map((word, index) => ({ ...word, startsPhrase: index === 0 })),
  );
  return Array.from({ length: Math.ceil(words.length / MOST.wordsInRow) }, (_, part) =>
    words.slice(part * MOST.wordsInRow, (part + 1) * MOST.wordsInRow),
  );
}

function startsCell(previous: Word, word: Word, startsPhrase: boolean): boolean {
  const letter =
    (widthOf(previous.rect) + widthOf(word.rect)) / (previous.text.length + word.text.length);
  const widestGap = startsPhrase ? CELL_GAP.betweenPhrases : CELL_GAP.inPhrase;
  return word.rect.left - previous.rect.right > letter * widestGap;
}

function rowOf(words: LineWord[], position: Pick<Row, 'index' | 'page' | 'isScanned'>): Row {
  const row: Row = { ...position, text: '', words: [], cells: [] };
  for (const { startsPhrase, ...word } of words) {
    const previous = row.words.at(-1);
    if (previous) {
      row.text += startsCell(previous, word, startsPhrase) ? '  ' : ' ';
    }
    row.words.push({ ...word, start: row.text.length, end: row.text.length + word.text.length });
    row.text += word.text;
  }
  row.cells = [...row.text.matchAll(/\S+(?: \S+)*/g)].map(cell => spanOfMatch(row, cell));
  return row;
}

/** The document's printed lines, top to bottom and page after page. */
export function rowsOf(transcript: Transcript): Row[] {
  const rows = transcript.pages
    .flatMap((page, index) =>
      joinLevelRuns(runsOf(page))
        .flatMap(wrap)
        .map(line => ({
          line,
          page: index + 1,
          isScanned: page.source === 'ocr',
        })),
    )
    .map(({ line, ...position }, index) => rowOf(line, { ...position, index }));
  for (const row of rows) {
    const next = rows[row.index + 1];
    if (next?.page === row.page) {
      row.next = next;
      next.previous = row;
    }
  }
  return rows;
}

export const firstPageCells = (rows: Row[]) =>
  rows.filter(row => row.page === rows[0]?.page).flatMap(row => row.cells);
