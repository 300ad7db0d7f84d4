import Big from 'big.js';

import type { CurrencyTotal, Report } from '../api/schema';
import { convertSubtotals, type CurrencySettings, type DisplayValue } from '../money/money';

export function convertTotals(totals: CurrencyTotal[], settings: CurrencySettings): DisplayValue {
  const subtotals = totals.map(({ currency, amount }) => ({ currency, amount: Big(amount) }));
  return convertSubtotals(subtotals, settings);
}

export interface ValueSeries {
  currency: string;
  /** The value at the start of the period, then at the end of each of its days or months. */
  amounts: Big[];
}

export interface ValueTrend {
  /** One series per displayed currency that had a value in the period. */
  series: ValueSeries[];
  rateDate: string | null;
}

export function buildValueTrend(
  report: Pick<Report, 'valueAtStart' | 'valueTrend'>,
  settings: CurrencySettings,
): ValueTrend {
  const totalsByPoint = [report.valueAtStart, ...report.valueTrend.map(({ totals }) => totals)];
  const points = totalsByPoint.map((totals) => convertTotals(totals, settings));
  // Converting all totals together yields every displayed currency, in display order.
  const { amounts: allCurrencies, rateDate } = convertTotals(totalsByPoint.flat(), settings);
  const series = allCurrencies
    .filter(({ amount }) => amount.gt(0))
    .map(({ currency }) => ({
      currency,
      amounts: points.map(
        ({ amounts }) => amounts.find((money) => money.currency === currency)?.amount ?? Big(0),
      ),
    }));
  return { series, rateDate };
}

export interface ValueAxis {
  min: number;
  middle: number;
  max: number;
}

const STEP_FACTORS = [1, 2, 3, 4, 5, 10, 20];

/** Returns three evenly spaced round numbers that enclose `values`, which must not be negative. */
export function createValueAxis(values: number[]): ValueAxis {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  // A negligible change must not fill the chart, and a constant value needs a range too.
  const range = Math.max(maxValue - minValue, maxValue / 50, 2);
  const magnitude = 10 ** Math.floor(Math.log10(range / 2));
  const min = Math.max(0, (Math.ceil(minValue / magnitude) - 1) * magnitude);
  const requiredStep = Math.max(maxValue - min, range) / 2;
  const factor = STEP_FACTORS.find((candidate) => candidate * magnitude >= requiredStep);
  const step = (factor ?? Math.ceil(requiredStep / magnitude)) * magnitude;
  return { min, middle: min + step, max: min + 2 * step };
}
