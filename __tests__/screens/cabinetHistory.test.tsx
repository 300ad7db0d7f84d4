import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { AXIS_LABEL_HEIGHT, VALUE_AXIS_WIDTH } from '../../src/components/charts/chartDimensions';
import { getTintColor, lightColors } from '../../src/theme/colors';
import { CABINET_URL, openCabinetDetail } from '../support/cabinets';
import { createChart } from '../support/charts';
import { createUser } from '../support/factories';
import { advanceTime, mockApi, pressButton, pressByRole } from '../support/renderApp';

const CHART_URL = `${CABINET_URL}/readings`;
const PLOT_WIDTH = 300;

function serveCharts(changes = {}) {
  mockApi
    .onGet(CHART_URL)
    .reply(({ params }) => [200, { ...createChart(params.range, [17, 19.3, 18], 60), ...changes }]);
}

async function openCharts(changes) {
  serveCharts(changes);
  await openCabinetDetail();
  const layout = { width: VALUE_AXIS_WIDTH + PLOT_WIDTH };
  fireEvent(await screen.findByTestId('history-charts'), 'layout', { nativeEvent: { layout } });
  await advanceTime(10);
}

test('a chart has a summary for the selected range', async () => {
  await openCharts();
  await pressByRole('radio', '7d');
  expect(screen.getByLabelText(/Humidity, last 7 days: lowest 66.*77/)).toBeOnTheScreen();
});

test('the statistics use the unit of the account', async () => {
  mockApi.onGet('/me').reply(200, createUser({ unit: 'F' }));
  await openCharts();
  expect(screen.getByText('Min 62.8 · Avg 64.6 · Max 66.7')).toBeOnTheScreen();
});

test('a tap reads the nearest point, in local time', async () => {
  await openCharts();
  const x = VALUE_AXIS_WIDTH + PLOT_WIDTH / 3;
  act(() => fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]));
  expect(screen.getByTestId('temperature-chart')).toHaveTextContent(/Mar 24, 2:00\sAM · 19\.3/);
});

test('the shaded band spans the alert range', async () => {
  await openCharts();
  const chart = screen.getByTestId('humidity-chart');
  const getStyle = (element) => StyleSheet.flatten(element.props.style);
  const getLabelCenter = (text) =>
    getStyle(within(chart).getByText(text, { includeHiddenElements: true })).top +
    AXIS_LABEL_HEIGHT / 2;
  const [band] = chart.findAll(
    (element) => getStyle(element)?.backgroundColor === getTintColor(lightColors.humidity),
  );
  const { top, height } = getStyle(band);
  expect(top).toBeCloseTo(getLabelCenter('75'));
  expect(top + height).toBeCloseTo(getLabelCenter('62'));
});

test.each([
  [[17, 18, 18, 19, 18], 1],
  [[17, 18, null, 19, 18], 2],
])('the temperatures %j have a line count of %d', async (temperatures, expected) => {
  await openCharts(createChart('24h', temperatures, 60));
  const paths = within(screen.getByTestId('temperature-plot')).UNSAFE_getAllByType(Path);
  const linePaths = paths.filter(({ props }) => props.stroke === lightColors.temperature);
  expect(linePaths.flatMap(({ props }) => props.d.match(/M/g) ?? [])).toHaveLength(expected);
});

test('a range without readings says so', async () => {
  serveCharts({ tempC: null, humidity: null, dataPoints: [] });
  await openCabinetDetail();
  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  mockApi.onGet(CHART_URL).reply(500);
  await openCabinetDetail();
  await advanceTime(2000);
  serveCharts();
  await pressButton('Retry');
  expect(screen.getByText('Min 17.1 · Avg 18.1 · Max 19.3')).toBeOnTheScreen();
});
