import { getLocales } from 'expo-localization';

import { getDeviceDefaults } from '../../src/i18n/deviceDefaults';

test.each([
  [['de', 'en'], 'de'],
  [['it', 'fr'], 'fr'],
  [['it'], 'en'],
])('the phone languages %j select %s', (languageCodes, expected) => {
  getLocales.mockReturnValueOnce(languageCodes.map((languageCode) => ({ languageCode })));
  expect(getDeviceDefaults().locale).toBe(expected);
});

test("the unit and currency follow the phone's region", () => {
  getLocales.mockReturnValueOnce([{ temperatureUnit: 'fahrenheit', currencyCode: 'BSD' }]);
  expect(getDeviceDefaults()).toMatchObject({ unit: 'F', currency: 'BSD' });
});
