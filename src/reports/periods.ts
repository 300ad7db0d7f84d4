import moment from 'moment';

import type { Report } from '../api/schema';
import type { Formatters } from '../i18n/formatters';

/** Formats `YYYY` as it is, and `YYYY-MM` with the month's name. */
export function formatPeriod(
  period: string,
  formatters: Formatters,
  monthFormat: 'month' | 'monthYear' = 'monthYear',
): string {
  if (!period.includes('-')) return period;
  return formatters.formatDate(period, monthFormat).replace(/^./, (letter) => letter.toUpperCase());
}

export interface TimeAxis {
  /** The number of months or days in the whole period, including those still to come. */
  intervalCount: number;
  /** `position` is in 0..1. */
  labels: { position: number; text: string }[];
}

const TIME_AXES = {
  year: { unit: 'month', labelIndexes: [0, 3, 6, 9], dateFormat: 'monthShort' },
  month: { unit: 'day', labelIndexes: [0, 10, 20], dateFormat: 'dayMonth' },
} as const;

export function createTimeAxis(
  { period, kind }: Pick<Report, 'period' | 'kind'>,
  formatters: Formatters,
): TimeAxis {
  const { unit, labelIndexes, dateFormat } = TIME_AXES[kind];
  const start = moment(period, ['YYYY-MM', 'YYYY'], true);
  const intervalCount = kind === 'year' ? 12 : start.daysInMonth();
  const labels = labelIndexes.map((index) => ({
    position: index / intervalCount,
    text: formatters.formatDate(start.clone().add(index, unit), dateFormat),
  }));
  return { intervalCount, labels };
}
