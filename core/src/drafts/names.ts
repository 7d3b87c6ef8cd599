import { fold } from '../text/fold';

/** Words that a business prints on one document and leaves off the next. */
const OPTIONAL_WORDS = new Set(
  `the and et und y inc llc llp ltd limited plc corp co company
   gmbh ag kg ohg gbr ug ek sarl sas sasu sa eurl sl slu`.split(/\s+/),
);

export const wordsIn = (text: string) => fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];

function wordsOfName(name: string): string[] {
  const words = wordsIn(name.replace(/[.'’]/g, ''));
  const telling = words.filter(word => !OPTIONAL_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

/** The same for "The Home Depot, Inc." and "HOME DEPOT", and for a name read with a stray space. */
export const nameKeyOf = (name: string) => wordsOfName(name).join('');

/** Also where one name only adds words, such as its branch. */
export function isSameName(one: string | null, other: string | null): boolean {
  const [first, second] = [wordsOfName(one ?? ''), wordsOfName(other ?? '')];
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  return (
    shorter.length > 0 &&
    (shorter.join('') === longer.join('') || shorter.every((word, at) => word === longer[at]))
  );
}
