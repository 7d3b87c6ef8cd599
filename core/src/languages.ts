export const LANGUAGES = ['en', 'fr', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};

/** The language of a tag such as "de-AT"; English for any that Vanclerk doesn't speak. */
export const languageOf = (tag: string | undefined): Language =>
  LANGUAGES.find(language => tag?.toLowerCase().startsWith(language)) ?? 'en';
