// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { getDeviceDefaults } from './deviceDefaults';
import de from './locales/de';
import en from './locales/en';
import fr from './locales/fr';
import zh from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const resources = { en, fr, de, zh };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceDefaults().locale,
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
