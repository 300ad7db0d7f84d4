import Big from 'big.js';
import { z } from 'zod';

import type { ExchangeRate } from '../api/schema';
import { getFormatters } from '../hooks/useFormatters';
import { i18n } from '../i18n';
import { parseDecimal } from '../i18n/parseDecimal';

export const RATE_PATTERN = /^[0-9]{1,12}(\.[0-9]{1,12})?$/;

/** Parses typed text to a decimal string. Empty text means no rate and gives null. */
export const rateSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const decimal = parseDecimal(text, getFormatters());
  if (decimal === null) {
    context.addIssue(i18n.t('errors:notANumber'));
  } else if (Big(decimal).lte(0)) {
    context.addIssue(i18n.t('settings:rates.notPositive'));
  } else if (!RATE_PATTERN.test(Big(decimal).toFixed())) {
    context.addIssue(i18n.t('settings:rates.tooManyDigits'));
  } else {
    return Big(decimal).toFixed();
  }
  return z.NEVER;
});

/** Maps each source currency to its rate. */
export const ratesFormSchema = z.record(z.string(), rateSchema);

export type RatesFormInput = z.input<typeof ratesFormSchema>;
export type RatesFormOutput = z.output<typeof ratesFormSchema>;

export function findRate(
  rates: ExchangeRate[],
  fromCurrency: string,
  toCurrency: string,
): ExchangeRate | undefined {
  return rates.find((rate) => rate.fromCurrency === fromCurrency && rate.toCurrency === toCurrency);
}

/** Returns the currencies that can be converted: those of `items`, and those that have a rate. */
export function listSourceCurrencies(
  items: { currency: string }[],
  rates: ExchangeRate[],
  toCurrency: string,
): string[] {
  const currencies = new Set([
    ...items.map((item) => item.currency),
    ...rates.filter((rate) => rate.toCurrency === toCurrency).map((rate) => rate.fromCurrency),
  ]);
  return [...currencies].filter((currency) => currency !== toCurrency).sort();
}

/** Returns `savedRates` with `enteredRates` applied. Only a changed rate is dated `today`. */
export function mergeRates(
  savedRates: ExchangeRate[],
  enteredRates: RatesFormOutput,
  toCurrency: string,
  today: string,
): ExchangeRate[] {
  const otherRates = savedRates.filter(
    (rate) => rate.toCurrency !== toCurrency || !(rate.fromCurrency in enteredRates),
  );
  const updatedRates = Object.entries(enteredRates).flatMap(([fromCurrency, rate]) => {
    if (rate === null) return [];
    const savedRate = findRate(savedRates, fromCurrency, toCurrency);
    const isUnchanged = savedRate !== undefined && Big(savedRate.rate).eq(rate);
    return [isUnchanged ? savedRate : { fromCurrency, toCurrency, rate, date: today }];
  });
  return [...otherRates, ...updatedRates];
}
