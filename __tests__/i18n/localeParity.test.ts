import openApi from '../../server/openapi.json';
import { resources } from '../../src/i18n';

const PLURAL_SUFFIX = /_(one|many|other)$/;

function flattenMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Maps each key, without its plural suffix, to the sorted names of its placeholders. */
function getPlaceholdersByKey(locale) {
  const entries = flattenMessages(resources[locale])
    .filter(([key]) => !/_(one|many)$/.test(key))
    .map(([key, message]) => [
      key.replace(PLURAL_SUFFIX, ''),
      (message.match(/(?<={{)\w+/g) ?? []).sort(),
    ]);
  return Object.fromEntries(entries);
}

function getKeysWithSuffix(locale, suffix) {
  return flattenMessages(resources[locale])
    .filter(([key]) => key.endsWith(suffix))
    .map(([key]) => key.replace(PLURAL_SUFFIX, ''))
    .sort();
}

test.each(['fr', 'de', 'zh'])('%s has the keys and placeholders of English', (locale) => {
  expect(getPlaceholdersByKey(locale)).toEqual(getPlaceholdersByKey('en'));
});

test.each(['en', 'fr', 'de'])('%s has a singular for every plural', (locale) => {
  expect(getKeysWithSuffix(locale, '_one')).toEqual(getKeysWithSuffix(locale, '_other'));
});

test('the app has every language of the API', () => {
  expect(Object.keys(resources)).toEqual(openApi.components.schemas.Locale.enum);
});

test('every error code of the API has a message', () => {
  expect(Object.keys(resources.en.errors.codes).sort()).toEqual(
    openApi.components.schemas.ErrorCode.enum.toSorted(),
  );
});
