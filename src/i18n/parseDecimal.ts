import type { Formatters } from './formatters';

const PLAIN_DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_WITH_COMMAS = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const GROUPED_WITH_PERIODS = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const GROUPED_WITH_SPACES = /^-?[1-9]\d{0,2}([\s'’]\d{3})+([.,]\d*)?$/;

function usesDecimalComma(formatters: Formatters): boolean {
  return formatters.formatNumber(1.5, 1).includes(',');
}

/**
 * Converts typed text to a decimal string such as "1200.5", or returns null if it is no number.
 * Either decimal separator is accepted, because the keypad follows the phone's region and not the
 * app's language. Text that matches the locale's digit grouping is read as grouped.
 */
export function parseDecimal(text: string, formatters: Formatters): string | null {
  let digits = text.normalize('NFKC').trim().replace('−', '-');
  if (GROUPED_WITH_SPACES.test(digits)) {
    digits = digits.replace(/[\s'’]/g, '');
  } else if (usesDecimalComma(formatters)) {
    if (GROUPED_WITH_PERIODS.test(digits)) digits = digits.replaceAll('.', '');
  } else if (GROUPED_WITH_COMMAS.test(digits)) {
    digits = digits.replaceAll(',', '');
  }
  return PLAIN_DECIMAL.test(digits) ? digits.replace(',', '.').replace(/\.$/, '') : null;
}

/** Converts a decimal string to the text of an input field. The inverse of `parseDecimal`. */
export function formatDecimalInput(decimal: string, formatters: Formatters): string {
  return usesDecimalComma(formatters) ? decimal.replace('.', ',') : decimal;
}
