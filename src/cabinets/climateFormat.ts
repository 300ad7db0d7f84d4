import { useMemo } from 'react';

import type { Unit } from '../api/schema';
import { useFormatters } from '../hooks/useFormatters';
import type { Formatters } from '../i18n/formatters';
import { usePreferencesStore } from '../store/preferencesStore';

export type Metric = 'temperature' | 'humidity';

export const METRICS = ['temperature', 'humidity'] as const satisfies Metric[];

const MISSING_VALUE_TEXT = '–';

export function convertFromCelsius(tempC: number, unit: Unit): number {
  return unit === 'F' ? tempC * 1.8 + 32 : tempC;
}

/** Values are in the API's units: degrees Celsius and percent. */
export interface MetricFormat {
  unitSymbol: string;
  /** As in "18.2". */
  formatValue(value: number | null): string;
  /** As in "18.2 °C". */
  formatWithUnit(value: number | null): string;
}

export function createClimateFormat(
  formatters: Formatters,
  unit: Unit,
): Record<Metric, MetricFormat> {
  function createMetricFormat(
    unitSymbol: string,
    formatNumber: (value: number) => string,
  ): MetricFormat {
    const formatValue = (value: number | null): string =>
      value === null ? MISSING_VALUE_TEXT : formatNumber(value);
    return {
      unitSymbol,
      formatValue,
      formatWithUnit: (value) => `${formatValue(value)}\u00a0${unitSymbol}`,
    };
  }

  return {
    temperature: createMetricFormat(`°${unit}`, (tempC) =>
      formatters.formatNumber(convertFromCelsius(tempC, unit), 1),
    ),
    humidity: createMetricFormat('%', (humidity) => formatters.formatNumber(humidity)),
  };
}

export function useClimateFormat(): Record<Metric, MetricFormat> {
  const formatters = useFormatters();
  const unit = usePreferencesStore((state) => state.unit);
  return useMemo(() => createClimateFormat(formatters, unit), [formatters, unit]);
}
