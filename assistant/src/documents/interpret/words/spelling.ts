import { fold, sumOf } from '@vanclerk/core';
import { distance } from 'fastest-levenshtein';
import type { Term } from './lexicon';

export const countLetters = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;
export const countDigits = (text: string) => text.match(/\d/g)?.length ?? 0;
export const countWords = (text: string) => text.match(/\p{L}{2,}/gu)?.length ?? 0;

export const lettersAndDigits = (text: string) => fold(text).replace(/[^a-z0-9]/g, '');

/** From 0 to 1. */
export const likeness = (a: string, b: string) =>
  1 - distance(a, b) / Math.max(a.length, b.length, 1);

/** The share of a text's letters that are known terms: high in a label, low in a product's name. */
export const coverageOf = (text: string, terms: Term<unknown>[]) =>
  sumOf(terms, term => countLetters(text.slice(term.start, term.end))) /
  Math.max(1, countLetters(text));

export const withoutTerms = (text: string, terms: Term<unknown>[]) =>
  terms.reduceRight((rest, term) => `${rest.slice(0, term.start)} ${rest.slice(term.end)}`, text);

/** Cuts at a word's end where it can, and never inside a character. */
export function clipped(text: string, length: number): string {
  const whole = text.replace(/ +/g, ' ').trim();
  return whole.length <= length
    ? whole
    : whole
        .slice(0, length)
        .replace(/\s\S{0,30}$|[\ud800-\udbff]$/, '')
        .trim();
}

/** Mostly capitals, since OCR takes the odd capital for a small letter. */
export const isShouted = (text: string) =>
  (text.match(/\p{Lu}/gu)?.length ?? 0) > countLetters(text) * 0.7;
