import openApi from '../../server/openapi.json';
import {
  listSourceCurrencies,
  mergeRates,
  RATE_PATTERN,
  rateSchema,
} from '../../src/users/exchangeRates';

const EUR_TO_USD = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.10', date: '2026-01-05' };
const EUR_TO_CHF = { ...EUR_TO_USD, toCurrency: 'CHF' };
const TODAY = '2026-04-17';

test('the rate pattern equals that of the API', () => {
  expect(RATE_PATTERN.source).toBe(openApi.components.schemas.ExchangeRate.properties.rate.pattern);
});

test.each([
  ['1,08', '1.08'],
  ['.5', '0.5'],
  ['0.00000001', '0.00000001'],
  [' ', null],
])('%j parses to %j', (text, expected) => {
  expect(rateSchema.parse(text)).toBe(expected);
});

test.each(['0', '-1', 'abc', '0.0000000000001', '1000000000000'])('%j is rejected', (text) => {
  expect(rateSchema.safeParse(text).success).toBe(false);
});

test('source currencies are those of the items and saved rates, without the display currency', () => {
  const items = [{ currency: 'USD' }, { currency: 'JPY' }, { currency: 'JPY' }];
  expect(listSourceCurrencies(items, [EUR_TO_USD], 'USD')).toEqual(['EUR', 'JPY']);
});

test('an unchanged rate keeps its date', () => {
  expect(mergeRates([EUR_TO_USD], { EUR: '1.1' }, 'USD', TODAY)).toEqual([EUR_TO_USD]);
});

test('a changed rate is dated today', () => {
  expect(mergeRates([EUR_TO_USD], { EUR: '1.2' }, 'USD', TODAY)).toEqual([
    { ...EUR_TO_USD, rate: '1.2', date: TODAY },
  ]);
});

test('clearing a rate keeps the rates to other display currencies', () => {
  expect(mergeRates([EUR_TO_USD, EUR_TO_CHF], { EUR: null }, 'USD', TODAY)).toEqual([EUR_TO_CHF]);
});
