import moment from 'moment';

import { buildSeries, findNearestDataPoint, getTimeTicks } from '../../src/cabinets/chartSeries';
import { createChart } from '../support/charts';

const getValues = (chart) => buildSeries(chart, 'temperature').map(({ value }) => value);

function createDayChart(valuesByIndex) {
  const temperatures = Array.from({ length: 1440 }, (_, index) => 18 + (index % 3) / 10);
  return createChart('24h', Object.assign(temperatures, valuesByIndex), 1);
}

test('1,440 readings are downsampled to at most 380 points', () => {
  expect(getValues(createDayChart({})).length).toBeLessThanOrEqual(380);
});

test('downsampling keeps adjacent spikes in their order', () => {
  const values = getValues(createDayChart({ 701: 30, 702: 5 }));
  expect(values.filter((value) => value < 18 || value > 19)).toEqual([30, 5]);
});

test('downsampling keeps every gap', () => {
  const values = getValues(createDayChart({ 300: null, 302: null, 900: null }));
  expect(values.filter((value) => value === null)).toHaveLength(3);
});

test('all 180 buckets of 30d are drawn', () => {
  expect(getValues(createChart('30d', Array(180).fill(18), 240))).toHaveLength(180);
});

test('a run of empty buckets is one gap, and leaves the positions unchanged', () => {
  const chart = createChart('7d', [null, 18, null, null, 19, null, null, null], 60);
  expect(buildSeries(chart, 'temperature')).toEqual([
    { position: 1 / 8, value: 18 },
    { position: 2 / 8, value: null },
    { position: 4 / 8, value: 19 },
  ]);
});

test('a position beyond the chart selects its last point', () => {
  expect(findNearestDataPoint(createChart('7d', [17, 18, 19], 60), 1.2).tempC).toBe(19);
});

test('7d ticks stay at local noon across a daylight saving change', () => {
  const ticks = getTimeTicks(createChart('7d', Array(168).fill(18), 60));
  expect(ticks.map(({ at }) => moment(at).format('DD HH'))).toEqual(
    [24, 25, 26, 27, 28, 29, 30].map((day) => `${day} 12`),
  );
});
