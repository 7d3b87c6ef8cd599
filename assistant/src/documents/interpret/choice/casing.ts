import { CHAIN_CATEGORIES } from '../words/chains';
import { findAddressWords, findHeadingWords, LEGAL_FORMS, PARTICLES } from '../words/parties';
import { isShouted } from '../words/spelling';

const listed = (lists: Record<string, string>) =>
  new Map(
    Object.values(lists)
      .flatMap(list => list.split(/[\s,]+/))
      .map(word => [word.toLowerCase(), word]),
  );

const FORMS = listed(LEGAL_FORMS);
const SMALL_WORDS = listed(PARTICLES);

/** Initials can't be spoken as a word: they lack a vowel, or are short and lack one in the middle. */
const isInitials = (word: string) =>
  findHeadingWords(word).length + findAddressWords(word).length === 0 &&
  (!/[aeiouyà-ü]/i.test(word) || (word.length <= 3 && !/^[^aeiou][aeiouyà-ü]/i.test(word)));

function capitalised(word: string, offset: number, text: string): string {
  const lower = word.toLowerCase();
  const isElided =
    /\p{L}['’]$/u.test(text.slice(0, offset)) ||
    (offset > 0 && /^[DL]['’]/.test(text.slice(offset)));
  if (isElided && word.length === 1) {
    return lower;
  }
  if (SMALL_WORDS.has(lower) && offset > 0 && offset + word.length < text.length) {
    return lower;
  }
  const plain = lower.replace(
    /^(mc)?(.)/u,
    (_, mc, first: string) => (mc ? 'Mc' : '') + first.toUpperCase(),
  );
  return SMALL_WORDS.has(lower)
    ? plain
    : (FORMS.get(lower) ?? (isInitials(word) ? word.toUpperCase() : plain));
}

/** A name as a person would write it. One that isn't in capitals is left as it is. */
export function asName(text: string): string {
  return isShouted(text) && !CHAIN_CATEGORIES.has(text)
    ? text.replace(/(?<![\p{L}\d])\p{L}+(?![\p{L}\d])/gu, capitalised)
    : text;
}

export const asSentence = (text: string) =>
  (isShouted(text)
    ? text.replace(/(?<!\S)[^\s\d]+(?!\S)/g, word => word.toLowerCase())
    : text
  ).replace(/^\p{Ll}/u, first => first.toUpperCase());
