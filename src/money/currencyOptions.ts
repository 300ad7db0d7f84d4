import { data as currencyRecords } from 'currency-codes';

import type { Formatters } from '../i18n/formatters';
import { memoizeByReference } from '../utils/objects';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CHF', 'CNY', 'HKD', 'JPY', 'CAD', 'AUD', 'SGD'];

/** ISO 4217 also lists metals, funds and units of account, in which nothing is priced. */
const NON_CURRENCY_PATTERN = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

/** Hermes has no `Intl.DisplayNames`, so the name is taken from a formatted amount. */
function getCurrencyName(currency: string, formatters: Formatters): string {
  return formatters
    .getNumberFormat({ style: 'currency', currency, currencyDisplay: 'name' })
    .format(2)
    .replace(/2([.,]0+)?/, '')
    .trim()
    .replace(/^./, (letter) => letter.toUpperCase());
}

/** Returns every currency with its name in the user's language, the common ones first. */
export const getCurrencyOptions = memoizeByReference((formatters: Formatters) => {
  const currencies = currencyRecords
    .map(({ code }) => code)
    .filter((code) => !NON_CURRENCY_PATTERN.test(code));
  return [...new Set([...COMMON_CURRENCIES, ...currencies])].map((currency) => ({
    value: currency,
    label: currency,
    description: getCurrencyName(currency, formatters),
  }));
});
