import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import type { Cabinet, Chart, DataPoint } from '../../api/schema';
import { findNearestDataPoint, getTimeTicks } from '../../cabinets/chartSeries';
import { METRICS } from '../../cabinets/climateFormat';
import { Column } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { AXIS_LABEL_HEIGHT, VALUE_AXIS_WIDTH } from '../../components/charts/chartDimensions';
import { MetricChart } from './MetricChart';

const SELECTION_TIMEOUT_MS = 6000;
const DRAG_THRESHOLD = 8;
const TIME_LABEL_WIDTH = 64;

/** Both metrics over one time axis. A tap or a horizontal drag selects a point in both. */
export function HistoryCharts(props: { cabinet: Cabinet; chart: Chart }): ReactElement {
  const { cabinet, chart } = props;
  const { formatDate } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const [selection, setSelection] = useState<{ range: Chart['range']; dataPoint?: DataPoint }>();
  const ticks = useMemo(() => getTimeTicks(chart), [chart]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setSelection(undefined), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [selection]);

  function selectDataPoint({ x }: { x: number }): void {
    const position = (x - VALUE_AXIS_WIDTH) / plotWidth;
    setSelection({ range: chart.range, dataPoint: findNearestDataPoint(chart, position) });
  }

  // A vertical drag fails the gesture, which leaves it to the scroll view.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectDataPoint);
  const tapGesture = Gesture.Tap()
    .withTestId('chart-tap')
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(selectDataPoint);

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)} touchAction="pan-y">
      <Column
        testID="history-charts"
        collapsable={false}
        $gap="sm"
        onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width - VALUE_AXIS_WIDTH)}
      >
        {METRICS.map((metric) => (
          <MetricChart
            key={metric}
            cabinet={cabinet}
            chart={chart}
            metric={metric}
            plotWidth={plotWidth}
            selectedDataPoint={selection?.range === chart.range ? selection.dataPoint : undefined}
          />
        ))}
        <TimeAxis testID="time-axis">
          {plotWidth > 0 &&
            ticks.map(({ at, position, formatName }) => (
              <AxisLabel
                key={at}
                text={formatDate(at, formatName)}
                style={{
                  left: position * plotWidth - TIME_LABEL_WIDTH / 2,
                  width: TIME_LABEL_WIDTH,
                  textAlign: 'center',
                }}
              />
            ))}
        </TimeAxis>
      </Column>
    </GestureDetector>
  );
}

const TimeAxis = styled.View`
  height: ${AXIS_LABEL_HEIGHT}px;
  margin-left: ${VALUE_AXIS_WIDTH}px;
`;
