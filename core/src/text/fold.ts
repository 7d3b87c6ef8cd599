const SPELLED_OUT: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd' };

/** Lower case without accents, so that "Müller" and "muller" compare equal. */
export function fold(text: string): string {
  // Most text is plain ASCII, and a search folds tens of thousands.
  if (/^[ -~]*$/.test(text)) {
    return text.toLowerCase();
  }
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøłđ]/g, letter => SPELLED_OUT[letter] ?? letter);
}

/** Tests folded text for every word of a search, in any order. */
export function searchFor(query: string): (foldedText: string) => boolean {
  const words = fold(query).split(/\s+/).filter(Boolean);
  return foldedText => words.every(word => foldedText.includes(word));
}
