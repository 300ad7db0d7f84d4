import fc from 'fast-check';

import { createFormatters } from '../../src/i18n/formatters';
import { createTimeAxis, formatPeriod } from '../../src/reports/periods';
import { buildValueTrend, createValueAxis } from '../../src/reports/valueTrend';
import { createUser } from '../support/factories';

const REPORT = {
  valueAtStart: [{ currency: 'EUR', amount: '100.00' }],
  valueTrend: [
    {
      totals: [
        { currency: 'EUR', amount: '200.00' },
        { currency: 'USD', amount: '0.10' },
      ],
    },
    { totals: [{ currency: 'USD', amount: '0.20' }] },
  ],
};

function getAmountsByCurrency(report, settings) {
  const { series } = buildValueTrend(report, createUser(settings));
  return series.map(({ currency, amounts }) => [currency, amounts.map(String)]);
}

test('each currency has its own series, the default currency first', () => {
  expect(getAmountsByCurrency(REPORT)).toEqual([
    ['USD', ['0', '0.1', '0.2']],
    ['EUR', ['100', '200', '0']],
  ]);
});

test('a currency with a rate is added to the series of the display currency', () => {
  const exchangeRates = [
    { fromCurrency: 'EUR', toCurrency: 'USD', rate: '1.1', date: '2026-04-01' },
  ];
  expect(getAmountsByCurrency(REPORT, { displayCurrency: 'USD', exchangeRates })).toEqual([
    ['USD', ['110', '220.1', '0.2']],
  ]);
});

test('a currency without a rate is not converted', () => {
  const series = getAmountsByCurrency(REPORT, { displayCurrency: 'CHF' });
  expect(series.map(([currency]) => currency)).toEqual(['EUR', 'USD']);
});

test('a period without value has no series', () => {
  expect(getAmountsByCurrency({ valueAtStart: [], valueTrend: [{ totals: [] }] })).toEqual([]);
});

test('the value axis encloses any values with whole, distinct labels', () => {
  const amount = fc.integer({ min: 0, max: 1e14 }).map((cents) => cents / 100);
  fc.assert(
    fc.property(fc.array(amount, { minLength: 1 }), (values) => {
      const { min, middle, max } = createValueAxis(values);
      expect(min).toBeLessThanOrEqual(Math.min(...values));
      expect(max).toBeGreaterThanOrEqual(Math.max(...values));
      expect(new Set([min, middle, max].filter(Number.isInteger)).size).toBe(3);
    }),
  );
});

test('the time axis of a leap February has 29 days', () => {
  const timeAxis = createTimeAxis({ period: '2028-02', kind: 'month' }, createFormatters('en'));
  expect(timeAxis.intervalCount).toBe(29);
});

test.each([
  ['en', 'April 2026'],
  ['fr', 'Avril 2026'],
  ['zh', '2026年4月'],
])('a month is named in %s', (locale, expected) => {
  expect(formatPeriod('2026-04', createFormatters(locale))).toBe(expected);
});
