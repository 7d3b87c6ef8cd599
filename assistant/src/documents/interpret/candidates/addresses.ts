import { hasKind } from '../words/lexicon';
import { findAddressWords, STREET_ENDINGS } from '../words/parties';
import { countDigits } from '../words/spelling';

const POSTCODES = [
  /(?<![\d.,/-])\b(?:[A-Z]{1,2}-)?\d{4,5},? ?\p{Lu}[\p{L}' -]{2}/u,
  /\b[A-Z]{2,3}[.,]? ?\d{4,5}(?:-\d{4})?$/,
  /\b[A-Z]{1,2}\d[\dA-Z]? ?\d[A-Z]{2}\b/,
  /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
];

export const EMAIL = /[\w.+-]{1,64} ?@ ?[\w-]{1,63}(?:\.[\w-]{1,63}){0,3}\.[a-z]{2,12}\b/i;
export const WEB_ADDRESS =
  /(?:www\.|@|\/\/)([a-z\d-]{3,63})\.[a-z]|\b([a-z\d-]{3,63})\.(?:com|net|co\.uk|ca|fr|be|de|at|ch|es|mx)\b/i;

/** A web address, or a number as long as those of phones and tax offices. */
export const isContact = (text: string) =>
  WEB_ADDRESS.test(text) || /(?:\d[ ().-]{0,2}){9}/.test(text);

export const hasPostcode = (text: string) => POSTCODES.some(shape => shape.test(text));

export const namesStreet = (text: string) =>
  STREET_ENDINGS.test(text) ||
  /\bC\/ ?\p{L}{2}/iu.test(text) ||
  (/\d|s\/n/.test(text) && hasKind(findAddressWords(text), 'street'));

export const isAddress = (text: string) =>
  namesStreet(text) ||
  hasPostcode(text) ||
  (countDigits(text) > 0 && findAddressWords(text).length > 0);

const NAME = String.raw`(?<!\p{Lu})\p{Lu}[\p{L}'’.-]{0,30}(?![\p{L}'’.-])`;
const LINK = String.raw`(?:de|du|des|del|la|las|los|le|el|sur|en|der|den|dem|am|upon|[dl]['’])`;
const NAMES = String.raw`(?:(?:${LINK} ?){0,2}${NAME} ?){1,4}`;
const HOUSE = String.raw`\d{1,5}(?:[-/]\d{1,4})?(?: ?(?:bis|ter)\b|[a-zA-Z]\b)?`;
const shape = (source: string) => new RegExp(source, 'u');

/** What stands before and after the word for "street": in English, French, Spanish and German order. */
const AROUND_STREET_WORD = [
  [
    String.raw`(?<![\d.,])${HOUSE},? (?:${NAME} |\d{1,3}[a-z]{2} ){1,4}$`,
    String.raw`^(?: [NSEW]{1,2}\b)?`,
  ],
  [String.raw`(?<![\d.,])${HOUSE},? ?$`, String.raw`^\.? ?(?:du \d\d? \p{L}+|${NAMES})`],
  ['$', String.raw`^\.? ?${NAMES},? ?(?:n\.?[º°o]\.? ?|núm\. ?|#)?(?:\d{1,4}\b|s/n)`],
  [String.raw`(?:${NAME} ){1,2}$|${NAME}-$`, String.raw`^\.? ?${HOUSE}`],
].map(([lead = '', trail = '']) => ({ lead: shape(lead), trail: shape(trail) }));

const WITHOUT_STREET_WORD = [
  String.raw`(?:(?:Alte|Neue|Große|Kleine|Obere|Untere|\p{Lu}\p{Ll}{2,15}er) )?(?<![\p{L}-])[\p{L}.-]{0,30}${STREET_ENDINGS.source}\d{0,3}(?:-\d{1,3})?[a-z]?\b`,
  String.raw`\bC/ ?${NAMES},? ?(?:n\.?[º°o]\.? ?)?${HOUSE}`,
  String.raw`\b(?:Am|Im|An|Auf|In|Zum|Zur|Unter) ${NAMES}\d{1,3}[a-z]?(?=,| in |$)`,
  String.raw`${NAME} \d{1,3}[a-z]?(?=,? (?:in )?\d{4,5} \p{Lu})`,
  String.raw`${NAMES}\d{1,3}(?=,? \d\d?\.?[º°ª])`,
  String.raw`(?<![\d.,])${HOUSE} ${NAMES}(?=, ${NAMES},? ?[A-Z]{2,3} \d{4})`,
].map(source => new RegExp(source, 'gu'));

/** The flat, town and postcode after a street. */
const LOCALITY = shape(
  String.raw`^(?: ?(?:,| in| à| en| de) (?:(?:${LINK} )?(?:\p{Lu}[\p{L}\d'’-]{0,30}|\d[\dA-Z]{0,5}(?:\.?[º°ª])?)(?![\p{L}\d]) ?){1,4}){0,4}`,
);

/** Where street addresses stand in running text. */
export function addressesIn(text: string): { start: number; end: number }[] {
  const byWord = findAddressWords(text)
    .filter(term => term.kind === 'street')
    .flatMap(({ start, end }) =>
      AROUND_STREET_WORD.flatMap(({ lead, trail }) => {
        const [head] = lead.exec(text.slice(Math.max(0, start - 60), start)) ?? [];
        const [tail] = trail.exec(text.slice(end, end + 60)) ?? [];
        return head === undefined || tail === undefined
          ? []
          : [{ start: start - head.length, end: end + tail.trimEnd().length }];
      }).slice(0, 1),
    );
  const byShape = WITHOUT_STREET_WORD.flatMap(street =>
    [...text.matchAll(street)].map(({ 0: found, index }) => ({
      start: index,
      end: index + found.length,
    })),
  );
  return [...byWord, ...byShape]
    .map(({ start, end }) => ({
      start,
      end: end + (LOCALITY.exec(text.slice(end, end + 80))?.[0].trimEnd().length ?? 0),
    }))
    .filter(
      (found, index, all) =>
        !all.slice(0, index).some(other => other.start < found.end && found.start < other.end),
    );
}
