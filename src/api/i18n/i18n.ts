// Hermes has no Intl.PluralRules; without it i18next picks wrong Romanian plurals.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import * as de from './de';
import * as en from './en';
import * as ro from './ro';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

i18n.init({
  resources: {
    en: { translation: { ...en } },
    de: { translation: { ...de } },
    ro: { translation: { ...ro } },
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Strings are never rendered as HTML.
  interpolation: { escapeValue: false },
});
