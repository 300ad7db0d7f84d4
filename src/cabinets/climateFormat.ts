import { useMemo } from 'react';

import type { Unit } from '../api/schema';
import { useFormatters } from '../hooks/useFormatters';
import type { Formatters } from '../i18n/formatters';
import { parseDecimal } from '../i18n/parseDecimal';
import { usePreferencesStore } from '../store/preferencesStore';

export type Metric = 'temperature' | 'humidity';

export const METRICS = ['temperature', 'humidity'] as const satisfies Metric[];

const MISSING_VALUE_TEXT = '–';

function convertFromCelsius(tempC: number, unit: Unit): number {
  return unit === 'F' ? tempC * 1.8 + 32 : tempC;
}

function roundToDigits(value: number, fractionDigits: number): number {
  return Number(value.toFixed(fractionDigits));
}

/** Rounds to the server's 0.01 °C, at which every 0.1 °F step converts back unchanged. */
function convertToCelsius(temperature: number, unit: Unit): number {
  return roundToDigits(unit === 'F' ? (temperature - 32) / 1.8 : temperature, 2);
}

/** Values are in the API's units: degrees Celsius and percent. */
export interface MetricFormat {
  unitSymbol: string;
  /** As in "18.2". */
  formatValue(value: number | null): string;
  /** As in "18.2 °C". */
  formatWithUnit(value: number | null): string;
  /** With one decimal at most, as in "18" or "18.2". */
  formatInput(value: number): string;
  /** The inverse of `formatInput`. Returns NaN if `text` is not a number. */
  parseInput(text: string): number;
  /** Returns the next multiple of the stepper's increment above (1) or below (-1) `value`. */
  stepValue(value: number, direction: 1 | -1): number;
}

interface DisplayScale {
  unitSymbol: string;
  fractionDigits: number;
  increment: number;
  toDisplayUnit: (value: number) => number;
  fromDisplayUnit: (value: number) => number;
}

function createMetricFormat(formatters: Formatters, scale: DisplayScale): MetricFormat {
  const { unitSymbol, fractionDigits, increment, toDisplayUnit, fromDisplayUnit } = scale;
  const formatValue = (value: number | null): string =>
    value === null
      ? MISSING_VALUE_TEXT
      : formatters.formatNumber(toDisplayUnit(value), fractionDigits);

  return {
    unitSymbol,
    formatValue,
    formatWithUnit: (value) => `${formatValue(value)}\u00a0${unitSymbol}`,
    formatInput: (value) =>
      formatters.getNumberFormat({ maximumFractionDigits: 1 }).format(toDisplayUnit(value)),
    parseInput: (text) =>
      fromDisplayUnit(roundToDigits(Number(parseDecimal(text, formatters) ?? NaN), 1)),
    stepValue(value, direction) {
      const stepCount = roundToDigits(toDisplayUnit(value), 1) / increment;
      const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
      return fromDisplayUnit(nextStepCount * increment);
    },
  };
}

export function createClimateFormat(
  formatters: Formatters,
  unit: Unit,
): Record<Metric, MetricFormat> {
  return {
    temperature: createMetricFormat(formatters, {
      unitSymbol: `°${unit}`,
      fractionDigits: 1,
      increment: unit === 'F' ? 1 : 0.5,
      toDisplayUnit: (tempC) => convertFromCelsius(tempC, unit),
      fromDisplayUnit: (temperature) => convertToCelsius(temperature, unit),
    }),
    humidity: createMetricFormat(formatters, {
      unitSymbol: '%',
      fractionDigits: 0,
      increment: 1,
      toDisplayUnit: (humidity) => humidity,
      fromDisplayUnit: (humidity) => humidity,
    }),
  };
}

export function useClimateFormat(): Record<Metric, MetricFormat> {
  const formatters = useFormatters();
  const unit = usePreferencesStore((state) => state.unit);
  return useMemo(() => createClimateFormat(formatters, unit), [formatters, unit]);
}
