export function ExchangeRatesScreen(): null {
  return null;
}
