import Big from 'big.js';

import type { ImportQuestion, ImportRowError, QuestionOption, RoundedPrice } from '../api/schema';
import { i18n } from '../i18n';
import type { Formatters } from '../i18n/formatters';
import { formatDecimalInput } from '../i18n/parseDecimal';
import { getCurrencyOptions } from '../money/currencyOptions';
import { formatMoney } from '../money/formatMoney';

export function describeRowError({ code, field, value, maximum }: ImportRowError): string {
  return i18n.t(`imports:rowErrors.${code}`, {
    // A newer server may send a code that this release does not know.
    defaultValue: i18n.t('errors:codes.VALIDATION_FAILED'),
    field: field ? i18n.t(`imports:fields.${field}`) : '',
    value,
    maximum,
  });
}

export function describeRoundedPrice(price: RoundedPrice, formatters: Formatters): string {
  return i18n.t('imports:roundedPrice', {
    original: formatDecimalInput(price.originalPrice, formatters),
    rounded: formatMoney({ amount: Big(price.unitPrice), currency: price.currency }, formatters),
  });
}

export function describeOption(
  question: ImportQuestion,
  { value }: QuestionOption,
  formatters: Formatters,
): string {
  switch (question.code) {
    case 'DATE_FORMAT':
      return formatters.formatDate(value);
    case 'NUMBER_FORMAT':
      // Without grouping or trailing zeros, "1200" and "1.2" cannot be mistaken for each other.
      return formatDecimalInput(Big(value).toFixed(), formatters);
    case 'CURRENCY_SYMBOL':
      return (
        getCurrencyOptions(formatters).find((option) => option.value === value)?.description ??
        value
      );
  }
}
