import { memo, type ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';

import type { SeriesPoint } from '../../cabinets/chartSeries';
import { PLOT_HEIGHT } from '../../components/charts/chartDimensions';

/** The distance from gifted-charts' top edge to its `maxValue`. */
const CHART_TOP_INSET = 9;

interface Props {
  series: SeriesPoint[];
  target: number;
  domainMin: number;
  domainMax: number;
  color: string;
  width: number;
}

/** The readings and the dashed target. Memoized, so that moving the cursor does not redraw them. */
export const SeriesLine = memo(function SeriesLine(props: Props): ReactElement {
  const { series, target, domainMin, domainMax, color, width } = props;
  const { colors } = useTheme();
  const hasValue = (index: number): boolean => typeof series[index]?.value === 'number';

  const targetPoints = [0, width].map((x) => ({ x, value: target - domainMin, label: ' ' }));
  const readingPoints = series.map(({ position, value }, index) => ({
    x: position * width,
    value: value === null ? undefined : value - domainMin,
    // A value between two gaps has no line, so it is drawn as a dot.
    hideDataPoint: hasValue(index - 1) || hasValue(index + 1),
  }));

  return (
    <Container>
      <LineChart
        // gifted-charts mounts a label view for each point of `data`, so the readings are `data2`.
        data={targetPoints}
        color1={colors.textSecondary}
        thickness1={1}
        strokeDashArray1={[2, 4]}
        hideDataPoints1
        data2={readingPoints}
        color2={color}
        thickness2={1.75}
        dataPointsColor2={color}
        dataPointsRadius2={2}
        width={width}
        height={PLOT_HEIGHT}
        maxValue={domainMax - domainMin}
        xScale={1}
        xOffset={0}
        spacing={0}
        initialSpacing={0}
        endSpacing={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={10}
        noOfSectionsBelowXAxis={0}
        interpolateMissingValues={false}
        strokeLinecap="round"
        hideAxesAndRules
        disableScroll
      />
    </Container>
  );
});

const Container = styled.View`
  position: absolute;
  top: ${-CHART_TOP_INSET}px;
  width: 100%;
`;
