import { expect, it } from 'vitest';
import { withoutOverlaps } from '../../../assistant/src/documents/ocr/overlaps';

const PITCH = 12;

/** A line of a till's type that starts in a column and a row. */
function line(text: string, column: number, row = 0): any {
  const length = text.length * PITCH;
  const characters = [...text].map((character, index) => ({
    text: character,
    confidence: character === '?' ? 0.5 : 0.99,
    start: index / text.length,
    end: (index + 1) / text.length,
    spaceBefore: text[index - 1] === ' ' ? 0.8 : 0,
  }));
  return {
    band: {
      centre: { x: column * PITCH + length / 2, y: row * 22 },
      angle: 0,
      length,
      thickness: 20,
      bend: 0,
    },
    characters: characters.filter(character => character.text !== ' '),
  };
}

it.each([
  ['that both read', [line('No 7', 0), line('7315', 3)], ['No', '7315']],
  ['of which one saw half', [line('2?', 0), line('SEALS', 1)], ['2', 'SEALS']],
  ['that was also read alone', [line('4', 0), line('4.50', 0)], ['4.50']],
  ['a space away from its twin', [line('2', 0), line('2.50', 2)], ['2', '2.50']],
  ['a row above its twin', [line('1', 0), line('1', 0, 1)], ['1', '1']],
])('a character %s counts once', (_, lines, texts) => {
  const textOf = ({ characters }: any) => characters.map((each: any) => each.text).join('');

  expect(withoutOverlaps(lines).map(textOf)).toEqual(texts);
});
