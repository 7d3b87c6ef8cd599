import { createInstance, type ParseKeys } from 'i18next';
import type { Language } from '../languages';
import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

type Messages = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type MessageKey = ParseKeys;

export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

// Typed by English, so a key that a language lacks fails the build.
const resources: Record<Language, { translation: Messages }> = {
  en: { translation: en },
  fr: { translation: fr },
  de: { translation: de },
  es: { translation: es },
};

export const i18n = createInstance();

void i18n.init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Messages are plain text. Whatever puts one into markup escapes it there.
  interpolation: { escapeValue: false },
});

export const translator =
  (language: Language): Translate =>
  (key, values) =>
    i18n.t(key, { ...values, lng: language });

export const isMessageKey = (text: string): text is MessageKey => i18n.exists(text);
