import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance, type ResourceLanguage } from 'i18next';

const LOCALES_DIRECTORY = path.resolve(__dirname, '../../src/i18n/locales');

export type Translate = (key: string, values?: Record<string, unknown>) => string;

function readNamespaces(language: string): ResourceLanguage {
  const directory = path.join(LOCALES_DIRECTORY, language);
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return Object.fromEntries(
    fileNames
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      ]),
  );
}

/** Returns a function that resolves `namespace:key` to the app's text in `language`. */
export async function createTranslator(language: string): Promise<Translate> {
  const translate = await createInstance().init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: readNamespaces('en'), [language]: readNamespaces(language) },
    interpolation: { escapeValue: false },
    appendNamespaceToMissingKey: true,
    parseMissingKeyHandler: (key) => {
      throw new Error(`Translation key "${key}" does not exist`);
    },
  });
  return translate as Translate;
}
