import { createFormatters } from '../../src/i18n/formatters';

const NOW = Date.parse('2027-03-10T12:30:00Z');

test.each([
  [-120, 'just now'],
  [4, 'just now'],
  [5, '5 s ago'],
  [59, '59 s ago'],
  [60, '1 min ago'],
  [3599, '59 min ago'],
  [3600, '1 h ago'],
  [86_399, '23 h ago'],
  [86_400, '1 day ago'],
  [45 * 86_400, '45 days ago'],
])('an age of %d seconds is "%s"', (ageSeconds, expected) => {
  expect(createFormatters('en').formatAge(NOW - ageSeconds * 1000, NOW)).toBe(expected);
});

test.each([
  ['fr', /^il y a 2\sjours$/],
  ['de', /^vor 2\sTagen$/],
  ['zh', /^2\s?天前$/],
])('an age is translated to %s', (locale, expected) => {
  expect(createFormatters(locale).formatAge(NOW - 2 * 86_400_000, NOW)).toMatch(expected);
});

test.each([
  ['a calendar date is unchanged', '2026-04-17', 'Apr 17, 2026'],
  ['an instant has its date in Berlin', '2026-04-17T22:30:00Z', 'Apr 18, 2026'],
])('%s', (_, value, expected) => {
  expect(createFormatters('en').formatDate(value)).toBe(expected);
});
