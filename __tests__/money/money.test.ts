import Big from 'big.js';

import { createFormatters } from '../../src/i18n/formatters';
import { getCurrencyOptions } from '../../src/money/currencyOptions';
import { formatMoney } from '../../src/money/formatMoney';
import { convertSubtotals } from '../../src/money/money';

const createMoney = (amount, currency) => ({ amount: Big(amount), currency });
const euroRate = { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.085', date: '2026-04-17' };

function convertToText(subtotals, settings) {
  const { amounts } = convertSubtotals(subtotals, {
    currency: 'USD',
    displayCurrency: 'USD',
    exchangeRates: [euroRate],
    ...settings,
  });
  return amounts.map(({ amount, currency }) => `${amount} ${currency}`);
}

test.each([
  ['en-US', '180', 'USD', '$180'],
  ['en-US', '0.5', 'USD', '$0.50'],
  ['en-US', '-0.05', 'USD', '-$0.05'],
  ['en-US', '1200', 'JPY', '¥1,200'],
  ['en-US', '1.005', 'KWD', 'KWD\u00a01.005'],
  ['de-DE', '1000.1', 'EUR', '1.000,10\u00a0€'],
  ['en-US', '99989999999999.99', 'USD', '$99,989,999,999,999.99'],
])('in %s, %s %s is formatted as %s', (languageTag, amount, currency, expected) => {
  expect(formatMoney(createMoney(amount, currency), createFormatters('en', languageTag))).toBe(
    expected,
  );
});

test('without a display currency, each currency stays on its own line', () => {
  const subtotals = [createMoney(100, 'EUR'), createMoney(5, 'USD')];
  expect(convertToText(subtotals, { displayCurrency: null })).toEqual(['5 USD', '100 EUR']);
});

test('a subtotal is converted at its rate and rounded once', () => {
  expect(convertToText([createMoney(1, 'EUR'), createMoney(5, 'USD')])).toEqual(['6.09 USD']);
});

test('a currency without a rate is not converted', () => {
  const subtotals = [createMoney(100, 'EUR'), createMoney(900, 'JPY')];
  expect(convertToText(subtotals)).toEqual(['108.5 USD', '900 JPY']);
});

test('a converted total has the date of its oldest rate', () => {
  const yenRate = { fromCurrency: 'JPY', toCurrency: 'USD', rate: '0.007', date: '2026-01-05' };
  const settings = { currency: 'USD', displayCurrency: 'USD', exchangeRates: [euroRate, yenRate] };
  const subtotals = [createMoney(100, 'EUR'), createMoney(900, 'JPY')];
  expect(convertSubtotals(subtotals, settings).rateDate).toBe('2026-01-05');
});

test('a rate to another currency is not applied', () => {
  expect(convertToText([createMoney(100, 'EUR')], { displayCurrency: 'CHF' })).toEqual(['100 EUR']);
});

test('an empty collection is worth 0 in the default currency', () => {
  expect(convertToText([], { currency: 'GBP', displayCurrency: null })).toEqual(['0 GBP']);
});

test('a currency is named in the language of the user', () => {
  expect(getCurrencyOptions(createFormatters('de', 'de-DE'))).toContainEqual({
    value: 'CHF',
    label: 'CHF',
    description: 'Schweizer Franken',
  });
});
