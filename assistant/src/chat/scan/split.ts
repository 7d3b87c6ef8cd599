import { keyOf } from '../words/spelling';
import type { Token } from './token';

const PHONES = [
  /(?:\+33 ?|0)\d(?:[ .-]\d\d){4}(?!\d)/,
  // A last short group that a word follows, after ten digits, is a house number.
  /(?=(?:[ ()./+-]{0,2}\d){9})(?:\+|\(?0)(?:[ ()./-]{0,2}\d){8,9}\d*(?:[ .-]\d{4,}|[ .-]\d{1,3}(?!\d| ?(?!(?:and|et|und|y|e?-?mail|correo)\b)\p{L}))*/u,
  /\(?\d{3}\)?[ .-]\d{3}[ .-]\d{3,4}(?!\d)/,
  /\d{3}(?: \d\d){3}(?!\d)/,
  /\d{8,}/,
];

/** Tried in this order. */
const SHAPES: [Token['kind'], RegExp][] = [
  ['email', /[\p{L}\d][\p{L}\d._%+'-]{0,63}@[\p{L}\d-]+(?:\.[\p{L}\d-]+)*(?<=\p{L})/u],
  ['date', /\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](?:20)?\d\d(?![\d:]|[.-]\d)/],
  ...PHONES.map((shape): [Token['kind'], RegExp] => ['digits', shape]),
  ['date', /\d\d?\/\d\d?(?!\d)|[0-3]?\d\.(?:0?\d|1[0-2])\.(?!\d)/],
  ['clock', /\d\d?:\d\d(?!\d)/],
  ['code', /(?<!\d)(?![xX]\d)[a-zA-Z]{1,6}(?:-[a-zA-Z]{1,4})?-?\d+(?:-?[a-zA-Z\d])*(?![.,:]?\d)/],
  [
    'number',
    /\d{1,2}[ \u00a0\u202f](?:000|\d{3}(?=,\d\d| ?(?:€|eur|ht)))(?:,\d+)?|\d+['’]\d\d?(?!\d)|\d+(?:[.,]\d+)*|[½¼¾]/,
  ],
  ['word', /[\p{L}\p{M}]+/u],
  ['mark', /\n|(?<!\p{L})['’‘-]|['’-](?!\p{L})|[^\s'’´`\p{Extended_Pictographic}-]/u],
];

const ANY_SHAPE = new RegExp(SHAPES.map(([, { source }]) => `(${source})`).join('|'), 'gu');

/** Cuts a message into words, numbers and signs, by their shape alone. */
export const split = (message: string): Token[] =>
  [...message.matchAll(ANY_SHAPE)]
    .map(match => {
      const [text, ...groups] = match;
      const [kind = 'mark'] = SHAPES[groups.findIndex(Boolean)] ?? [];
      const from = match.index;
      return { kind, text, key: keyOf(text), from, to: from + text.length, senses: [] };
    })
    .filter(({ text }) => !/^[\p{M}\p{Cf}\p{Emoji_Modifier}]+$/u.test(text));
