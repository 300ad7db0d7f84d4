import Big from 'big.js';
import { data as currencyRecords } from 'currency-codes';

import type { ExchangeRate, User } from '../api/schema';

export interface Money {
  amount: Big;
  currency: string;
}

const DIGITS_BY_CURRENCY = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));
const DEFAULT_CURRENCY_DIGITS = 2;

/** Returns the number of fraction digits that ISO 4217 defines for `currency`. */
export function getCurrencyDigits(currency: string): number {
  return DIGITS_BY_CURRENCY.get(currency) ?? DEFAULT_CURRENCY_DIGITS;
}

/** Returns one subtotal per currency, in order of first appearance. */
function sumByCurrency(amounts: Iterable<Money>): Money[] {
  const subtotals = new Map<string, Big>();
  for (const { amount, currency } of amounts) {
    subtotals.set(currency, subtotals.get(currency)?.plus(amount) ?? amount);
  }
  return [...subtotals].map(([currency, amount]) => ({ amount, currency }));
}

export type CurrencySettings = Pick<User, 'currency' | 'displayCurrency' | 'exchangeRates'>;

export interface DisplayValue {
  /** At least one entry. The display currency, or else the default currency, comes first. */
  amounts: Money[];
  /** The date of the oldest rate that was applied, or null if nothing was converted. */
  rateDate: string | null;
}

/** Returns the user's rate from `currency` to the display currency, if there is one. */
export function findExchangeRate(
  currency: string,
  { displayCurrency, exchangeRates }: CurrencySettings,
): ExchangeRate | undefined {
  return exchangeRates.find(
    (rate) => rate.fromCurrency === currency && rate.toCurrency === displayCurrency,
  );
}

/** Converts each subtotal that has a rate to the display currency. The others stay as they are. */
export function convertSubtotals(subtotals: Money[], settings: CurrencySettings): DisplayValue {
  const primaryCurrency = settings.displayCurrency ?? settings.currency;
  const rateDates: string[] = [];

  const convertedSubtotals = subtotals.map((subtotal) => {
    const exchangeRate = findExchangeRate(subtotal.currency, settings);
    if (!exchangeRate) return subtotal;
    rateDates.push(exchangeRate.date);
    const amount = subtotal.amount.times(exchangeRate.rate);
    return { amount: amount.round(getCurrencyDigits(primaryCurrency)), currency: primaryCurrency };
  });

  const getSortKey = ({ currency }: Money): string =>
    currency === primaryCurrency ? '' : currency;
  const amounts = sumByCurrency(convertedSubtotals).sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return {
    amounts: amounts.length > 0 ? amounts : [{ amount: Big(0), currency: primaryCurrency }],
    rateDate: rateDates.sort()[0] ?? null,
  };
}
