// Hermes has no Intl.PluralRules. The polyfill must load before i18next.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ru } from './ru';

export type Language = 'en' | 'ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en & { errors: typeof en.common.errors } };
  }
}

/** Gather each topic's `errors`, so that a server error code translates as `errors.<code>`. */
function createTranslation(topics: Record<string, Record<string, unknown>>) {
  const errors = Object.assign({}, ...Object.values(topics).map((topic) => topic.errors));
  return { translation: { ...topics, errors } };
}

void i18next.use(initReactI18next).init({
  resources: { en: createTranslation(en), ru: createTranslation(ru) },
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
