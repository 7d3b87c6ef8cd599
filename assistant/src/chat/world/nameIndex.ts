import { MultiMap } from '../multiMap';
import { isWithinSlips, keysOf, singularsOf } from '../words/spelling';
import { isThing, thingsIn } from '../words/trade';

/** How surely a typed word stands for a word of a record's name. */
export const LIKENESS = { same: 1, inflected: 0.95, misspelt: 0.8, partial: 0.7, translated: 0.6 };

export interface Term {
  term: string;
  likeness: number;
}

const SHORTEST_PARTIAL = 5;

/** One spelling for "BV-12", "bv 12" and "BV12", and for "INV-0005" and "inv5". */
export const codeOf = (text: string) =>
  `#${text.toLowerCase().replace(/[^\p{L}\d]|(?<!\d)0+(?=\d)/gu, '')}`;

/** What one word of a name can be found by. */
export function termsOf(word: string): string[] {
  const parts = keysOf(word).filter(key => /[\p{L}\d]/u.test(key));
  // "O'Connor" is typed as one word too.
  const keys = [...new Set([...parts, parts.join('')])].filter(key => /\p{L}{2}|\d/u.test(key));
  return [...keys, ...new Set(keys.flatMap(singularsOf).flatMap(thingsIn))];
}

const slipsAllowed = ({ length }: string) => (length >= 8 ? 2 : length >= 4 ? 1 : 0);

/** Which records have which words in their names. */
export class NameIndex {
  private readonly ids = new MultiMap<string>();
  private readonly byInitial = new MultiMap<string>();
  private readonly byEnding = new MultiMap<string>();

  add(id: string, terms: readonly string[]): void {
    for (const term of terms) {
      if (!this.has(term) && /^\p{L}/u.test(term)) {
        this.byInitial.add(term.charAt(0), term);
        this.byEnding.add(term.slice(-SHORTEST_PARTIAL), term);
      }
      this.ids.add(term, id);
    }
  }

  delete(id: string, terms: readonly string[]): void {
    terms.forEach(term => this.ids.delete(term, id));
  }

  idsWith(term: string): ReadonlySet<string> {
    return this.ids.get(term);
  }

  has(term: string): boolean {
    return this.ids.has(term);
  }

  /** The word itself, or its singular. */
  termsFor(typed: string): Term[] {
    const term = singularsOf(typed).find(form => this.has(form));
    return term ? [{ term, likeness: term === typed ? LIKENESS.same : LIKENESS.inflected }] : [];
  }

  /** Words that it may be a slip for, or one end of. The first letter is taken to be right. */
  termsLike(typed: string): Term[] {
    if (singularsOf(typed).some(isThing)) {
      return [];
    }
    const forms = singularsOf(typed).filter(
      form => form === typed || form.length >= SHORTEST_PARTIAL,
    );
    const sameInitial = [...this.byInitial.get(typed.charAt(0))];
    const misspelt = sameInitial.filter(word =>
      forms.some(
        form =>
          (form === typed || word.length >= SHORTEST_PARTIAL) &&
          isWithinSlips(form, word, Math.min(slipsAllowed(form), slipsAllowed(word))),
      ),
    );
    const partial = forms
      .filter(form => form.length >= SHORTEST_PARTIAL)
      .flatMap(form => [
        ...sameInitial.filter(word => word.startsWith(form)),
        ...[...this.byEnding.get(form.slice(-SHORTEST_PARTIAL))].filter(word =>
          word.endsWith(form),
        ),
      ]);
    return [...this.known(misspelt, LIKENESS.misspelt), ...this.known(partial, LIKENESS.partial)];
  }

  translationsOf(typed: string): Term[] {
    return this.known(singularsOf(typed).flatMap(thingsIn), LIKENESS.translated);
  }

  private known(terms: string[], likeness: number): Term[] {
    return [...new Set(terms)].filter(term => this.has(term)).map(term => ({ term, likeness }));
  }
}
