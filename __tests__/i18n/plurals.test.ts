const { Locale, PluralRules } = Intl;
let i18n;

// Hermes has neither constructor.
beforeAll(() => {
  delete Intl.Locale;
  delete Intl.PluralRules;
  ({ i18n } = require('../../src/i18n'));
});

afterAll(() => Object.assign(Intl, { Locale, PluralRules }));

test.each([
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['en', 1001, 'other'],
  ['de', 1, 'one'],
  ['fr', 0, 'one'],
  ['fr', 2, 'other'],
  ['zh', 1, 'other'],
])('under Hermes, %s selects for %d the plural form "%s"', (lng, count, expectedForm) => {
  i18n.addResources(lng, 'test', { form_one: 'one', form_other: 'other' });
  expect(i18n.t('test:form', { lng, count })).toBe(expectedForm);
});
