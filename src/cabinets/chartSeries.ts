import moment from 'moment';

import type { Chart, ChartRange, DataPoint } from '../api/schema';
import type { DateFormatName } from '../i18n/formatters';
import type { MetricValues } from './cabinetStatus';
import type { Metric } from './climateFormat';
import type { Limits } from './settingsSchema';

/** Above the 180 buckets of 30d, so that only single readings are downsampled. */
const COLUMN_COUNT = 190;
const DOMAIN_PADDING_RATIO = 0.08;

export const CHART_FIELD_NAMES = { temperature: 'tempC', humidity: 'humidity' } as const;

export interface SeriesPoint {
  /** From 0 at the chart's start to 1 at its end. */
  position: number;
  /** Null marks a gap. */
  value: number | null;
}

export function createTimeScale({ startAt, endAt }: Chart): (instant: string) => number {
  const startTime = Date.parse(startAt);
  const durationMs = Date.parse(endAt) - startTime;
  return (instant) => (Date.parse(instant) - startTime) / durationMs;
}

/**
 * Returns the points to draw: the lowest and highest value of each column, and one null for each
 * gap between values. No spike or gap is lost.
 */
export function buildSeries(chart: Chart, metric: Metric): SeriesPoint[] {
  const getPosition = createTimeScale(chart);
  const series: SeriesPoint[] = [];
  let column: { position: number; value: number }[] = [];
  let columnIndex = -1;

  function flushColumn(): void {
    const values = column.map(({ value }) => value);
    const extremeIndexes = [Math.min(...values), Math.max(...values)].map((value) =>
      values.indexOf(value),
    );
    series.push(...column.filter((_, index) => extremeIndexes.includes(index)));
    column = [];
  }

  for (const dataPoint of chart.dataPoints) {
    const position = getPosition(dataPoint.at);
    const value = dataPoint[CHART_FIELD_NAMES[metric]];
    const nextColumnIndex = Math.floor(position * COLUMN_COUNT);
    if (value === null || nextColumnIndex !== columnIndex) flushColumn();
    columnIndex = nextColumnIndex;
    if (value !== null) column.push({ position, value });
    else if (typeof series.at(-1)?.value === 'number') series.push({ position, value });
  }
  flushColumn();
  return series.at(-1)?.value === null ? series.slice(0, -1) : series;
}

/** Returns the extremes of the series, the alert range and the target. */
export function getValueExtent(series: SeriesPoint[], settings: MetricValues): Limits {
  const values = [
    ...series.flatMap(({ value }) => value ?? []),
    settings.alertMin,
    settings.alertMax,
    settings.target,
  ];
  return { min: Math.min(...values), max: Math.max(...values) };
}

export function padExtent({ min, max }: Limits): Limits {
  const padding = (max - min) * DOMAIN_PADDING_RATIO;
  return { min: min - padding, max: max + padding };
}

export function findNearestDataPoint(chart: Chart, position: number): DataPoint | undefined {
  const getPosition = createTimeScale(chart);
  const distances = chart.dataPoints.map(({ at }) => Math.abs(getPosition(at) - position));
  return chart.dataPoints[distances.indexOf(Math.min(...distances))];
}

const TICK_RULES = {
  '24h': { localHours: [0, 6, 12, 18], dayInterval: 1, formatName: 'hour' },
  '7d': { localHours: [12], dayInterval: 1, formatName: 'weekday' },
  '30d': { localHours: [12], dayInterval: 8, formatName: 'dayMonth' },
} satisfies Record<
  ChartRange,
  { localHours: number[]; dayInterval: number; formatName: DateFormatName }
>;

export interface TimeTick {
  at: string;
  position: number;
  formatName: DateFormatName;
}

/** Returns the labels of the time axis, at round times of the phone's time zone. */
export function getTimeTicks(chart: Chart): TimeTick[] {
  const { localHours, dayInterval, formatName } = TICK_RULES[chart.range];
  const getPosition = createTimeScale(chart);
  const ticks: TimeTick[] = [];
  const day = moment(chart.startAt)
    .startOf('day')
    .add(Math.floor(dayInterval / 2), 'days');
  for (; day.isBefore(chart.endAt); day.add(dayInterval, 'days')) {
    for (const hour of localHours) {
      const at = day.clone().hour(hour).toISOString();
      ticks.push({ at, position: getPosition(at), formatName });
    }
  }
  return ticks.filter(({ position }) => position >= 0 && position <= 1);
}
