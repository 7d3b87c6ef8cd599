import { splitAddress } from '../clients';
import type { Client, Site } from '../records/collections';
import type { DraftFields } from '../records/reading';
import { isSameName, nameKeyOf, wordsIn } from './names';

const SHORT_FORMS = new Map(
  `street:st road:rd avenue:av ave:av avenida:av avda:av drive:dr lane:ln court:ct place:pl plaza:pl
   boulevard:bd blvd:bd terrace:ter highway:hwy square:sq north:n south:s east:e west:w
   calle:c paseo:po chemin:ch impasse:imp route:rte`
    .split(/\s+/)
    .map(pair => pair.split(':') as [string, string]),
);

/** "Alder Street" as "Alder St.", and "Kölner Straße" as "Kolnerstr.", between spaces. */
const spelledAlike = (text: string) =>
  ` ${wordsIn(text)
    .map(word => SHORT_FORMS.get(word) ?? word)
    .join(' ')} `.replace(/ ?str(?:asse|abe)? /g, 'str ');

/** The part of an address that has a house number and a street, where a flat or a name comes first. */
function streetOf(address: string): string | null {
  const { street, rest } = splitAddress(address);
  const spelled = spelledAlike(street);
  if (
    /\d/.test(spelled) &&
    /\p{L}{3}/u.test(spelled) &&
    !/^ (?:flat|unit|apt|suite) /.test(spelled)
  ) {
    return spelled;
  }
  return rest ? streetOf(rest) : null;
}

/** Tests addresses for being named in a text, by street and house number. */
export function addressFinder(text: string): (address: string) => boolean {
  const spelled = spelledAlike(text);
  return address => {
    const street = streetOf(address);
    return street !== null && spelled.includes(street);
  };
}

/** The job numbers in a text, as jobs carry them. A reader often takes a zero for an O. */
export function jobNumbersIn(text: string, { needsDash = true } = {}): string[] {
  const found = [...text.matchAll(/(?<![\p{L}\d-])J ?([-–—]?) ?([\dO]{2,9})(?![\p{L}\d])/giu)]
    .filter(([, dash]) => dash || !needsDash)
    .map(([, , digits = '']) => Number(digits.replace(/o/gi, '0')));
  return [...new Set(found)].map(number => `J-${String(number).padStart(4, '0')}`);
}

const lastDigitsOf = (phone: string | null) => phone?.replace(/\D/g, '').slice(-9);

/** The known client that a work order is from, and their site that it is for. In doubt, none. */
export function placeOfWorkOrder(
  { clientName, email, phone, address }: DraftFields,
  allClients: readonly Client[],
  sitesOf: (clientId: string) => readonly Site[],
): { client?: Client; site?: Site } {
  const isNamed = addressFinder(address ?? '');
  const namedSitesOf = ({ id }: Client) => sitesOf(id).filter(site => isNamed(site.address));
  const key = nameKeyOf(clientName ?? '');
  const tests: ((client: Client) => unknown)[] = [
    one => key && nameKeyOf(one.name) === key,
    one => email && one.email === email.toLowerCase(),
    one => isSameName(one.name, clientName) && namedSitesOf(one).length > 0,
    one => isSameName(one.name, clientName) && wordsIn(one.name).length > 1,
    // The phone is often the tenant's, who may be a client too.
    one => !key && phone && lastDigitsOf(one.phone) === lastDigitsOf(phone),
  ];

  const clients = allClients.filter(({ archived }) => !archived);
  for (const test of tests) {
    const [client, another] = clients.filter(test);
    if (client && !another) {
      const named = namedSitesOf(client);
      // Several flats can share a street and house number.
      const words = new Set(wordsIn(spelledAlike(address ?? '')));
      const isSpelledOut = (site: Site) =>
        wordsIn(spelledAlike(site.address)).every(word => words.has(word));
      return { client, site: named.length > 1 ? named.find(isSpelledOut) : named[0] };
    }
  }
  return {};
}
