import type { Language } from '@vanclerk/core';
import { grammar as deGrammar } from './de/grammar';
import { work as deWork } from './de/work';
import { grammar as enGrammar } from './en/grammar';
import { work as enWork } from './en/work';
import { grammar as esGrammar } from './es/grammar';
import { work as esWork } from './es/work';
import { grammar as frGrammar } from './fr/grammar';
import { work as frWork } from './fr/work';
import { createLexicon, type Lexicon } from './lexicon';

export const LEXICONS: Record<Language, Lexicon> = {
  en: createLexicon(enGrammar, enWork),
  fr: createLexicon(frGrammar, frWork),
  de: createLexicon(deGrammar, deWork),
  es: createLexicon(esGrammar, esWork),
};
