import { createFormatters } from '../../src/i18n/formatters';
import { parseDecimal } from '../../src/i18n/parseDecimal';

test.each([
  ['de-DE', '5,99', '5.99'],
  ['de-DE', '1.200,50', '1200.50'],
  ['de-DE', '1.200', '1200'],
  ['de-DE', '5.99', '5.99'],
  ['fr-FR', '1 200,5', '1200.5'],
  ['en-US', '1,200', '1200'],
  ['en-US', '1.200', '1.200'],
  ['en-US', '5,99', '5.99'],
  ['en-US', ' 12. ', '12'],
  ['zh-CN', '１２.５', '12.5'],
])('in %s, "%s" is %s', (languageTag, text, expected) => {
  expect(parseDecimal(text, createFormatters('en', languageTag))).toBe(expected);
});

test.each(['', 'abc', '1e3', '1.2.3', '1,2,3', '12 5', '.', '$5'])('"%s" is no number', (text) => {
  expect(parseDecimal(text, createFormatters('en', 'en-US'))).toBeNull();
});
