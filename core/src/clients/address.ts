import { fold } from '../text/fold';

const UNIT_WORDS = `flat apartment apt unit suite ste floor room building bldg
  appartement appt batiment bat escalier etage porte
  wohnung whg hinterhaus stock og eg dg
  piso planta puerta portal local bajo atico izquierda izda izq derecha dcha`.split(/\s+/);

/** "Flat 2", "#4", "2. OG links", "3º B" */
const UNIT = new RegExp(`^#|^\\d{1,2}\\.?[o°]|\\b(?:${UNIT_WORDS.join('|')})(?![a-z])`);

const partsOf = (address: string) =>
  address
    .split(/[,\n]/)
    .map(part => part.trim())
    .filter(Boolean);

/** "12, rue des Lilas" and "Calle Mayor, 5" set the house number off with a comma. */
const partsInStreet = (parts: string[]) =>
  parts.slice(0, 2).some(part => /^\d{1,4} ?[a-z]{0,3}$/i.test(part)) ? 2 : 1;

/** An address's first line, and what follows it. */
export function splitAddress(address: string): { street: string; rest: string } {
  const parts = partsOf(address);
  const length = partsInStreet(parts);
  return { street: parts.slice(0, length).join(', '), rest: parts.slice(length).join(', ') };
}

/** What a list names a site by: its street, with the flat or floor that comes before or after it. */
export function shortAddress(address: string): string {
  const parts = partsOf(address);
  const pastUnits = (at: number): number =>
    UNIT.test(fold(parts[at] ?? '')) ? pastUnits(at + 1) : at;
  const street = pastUnits(0);
  return parts.slice(0, pastUnits(street + partsInStreet(parts.slice(street)))).join(', ');
}
