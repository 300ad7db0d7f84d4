import Big from 'big.js';

import type { Formatters } from '../i18n/formatters';
import { getCurrencyDigits, type Money } from './money';

/** Formats an amount exactly. A whole amount is shown without fraction digits. */
export function formatMoney({ amount, currency }: Money, formatters: Formatters): string {
  const [integerPart = '', fractionPart = ''] = Big(amount)
    .toFixed(getCurrencyDigits(currency))
    .split('.');
  const fractionDigits = /[1-9]/.test(fractionPart) ? fractionPart.length : 0;
  const text = formatters
    .getNumberFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    })
    .format(Number(integerPart));

  // Hermes formats only doubles, which are exact for the integer part alone. The fraction replaces
  // the zeros that the formatter wrote.
  return fractionDigits > 0 ? text.replace(/0+(?=\D*$)/, fractionPart) : text;
}
