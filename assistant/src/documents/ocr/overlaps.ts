import { pointOn } from '../geometry';
import type { Character } from '../placeText';
import { midpointOf } from './characters';
import type { ReadStrip } from './recognise';

/** Two characters this close, as a share of their lines' thickness, are the same ink. */
const SAME_PLACE = { alike: 0.65, unlike: 0.45 };

/** Where one line ends on the character that starts the next, leaves it to the likelier owner. */
export function withoutOverlaps(lines: ReadStrip[]): ReadStrip[] {
  const doubles = new Set<Character>();
  const starts = lines.flatMap(line => edgeOf(line, 'start'));
  for (const end of lines.flatMap(line => edgeOf(line, 'end'))) {
    for (const start of starts) {
      const share = SAME_PLACE[end.character.text === start.character.text ? 'alike' : 'unlike'];
      const reach = share * Math.min(end.line.band.thickness, start.line.band.thickness);
      const isSameInk = Math.abs(end.x - start.x) < reach && Math.abs(end.y - start.y) < reach;
      const isSettled = doubles.has(end.character) || doubles.has(start.character);
      if (isSameInk && end.line !== start.line && !isSettled) {
        doubles.add(end.claim > start.claim ? start.character : end.character);
      }
    }
  }
  return lines
    .map(line => ({ ...line, characters: line.characters.filter(each => !doubles.has(each)) }))
    .filter(line => line.characters.length > 0);
}

function edgeOf(line: ReadStrip, side: 'start' | 'end') {
  const character = line.characters.at(side === 'start' ? 0 : -1);
  if (!character) {
    return [];
  }
  const standsApart = line.characters.slice(1).at(side === 'start' ? 0 : -1)?.spaceBefore ?? 1;
  const place = pointOn(line.band, (midpointOf(character) - 0.5) * line.band.length, 0);
  return { ...place, line, character, claim: character.confidence - standsApart };
}
