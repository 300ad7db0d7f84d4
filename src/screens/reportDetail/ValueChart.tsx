import { useState, type ReactElement } from 'react';
import { LineChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';

import { Column } from '../../components/layout';
import { useFormatters } from '../../hooks/useFormatters';
import type { TimeAxis } from '../../reports/periods';
import { createValueAxis } from '../../reports/valueTrend';
import { spacing } from '../../theme/dimensions';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { AXIS_LABEL_HEIGHT, PLOT_HEIGHT } from '../../components/charts/chartDimensions';

const LABEL_CHARACTER_WIDTH = 7.3;
const END_POINT_RADIUS = 4;
/** The distance from gifted-charts' top edge to its `maxValue`. */
const CHART_TOP_INSET = 9;

interface Props {
  /** Used for geometry only. A period in progress has fewer values than `timeAxis` has intervals. */
  values: number[];
  timeAxis: TimeAxis;
  summary: string;
}

export function ValueChart({ values, timeAxis, summary }: Props): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const { min, middle, max } = createValueAxis(values);
  const axisWidth = formatNumber(max).length * LABEL_CHARACTER_WIDTH + spacing.sm;
  const getTop = (value: number): number => (PLOT_HEIGHT * (max - value)) / (max - min);

  return (
    <Container accessible role="img" aria-label={summary}>
      <Column>
        {[min, middle, max].map((value) => (
          <AxisLabel
            key={value}
            text={formatNumber(value)}
            style={{ top: getTop(value) - AXIS_LABEL_HEIGHT / 2 }}
          />
        ))}
        <Plot
          testID="value-plot"
          style={{ marginLeft: axisWidth }}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {[min, middle, max].map((value) => (
            <GridLine key={value} style={{ top: getTop(value) }} />
          ))}
          {plotWidth > 0 && (
            <LineContainer>
              <LineChart
                areaChart
                data={values.map((value, index) => ({
                  value: value - min,
                  hideDataPoint: index < values.length - 1,
                }))}
                width={plotWidth}
                height={PLOT_HEIGHT}
                maxValue={max - min}
                spacing={(plotWidth - END_POINT_RADIUS) / timeAxis.intervalCount}
                initialSpacing={0}
                endSpacing={0}
                color={colors.primary}
                thickness={2.5}
                startFillColor={colors.primary}
                endFillColor={colors.primary}
                startOpacity={0.16}
                endOpacity={0.16}
                dataPointsColor={colors.primary}
                dataPointsRadius={END_POINT_RADIUS}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisThickness={0}
                yAxisExtraHeight={10}
                noOfSectionsBelowXAxis={0}
                hideAxesAndRules
                disableScroll
              />
            </LineContainer>
          )}
          {timeAxis.labels.map(({ position, text }) => (
            <AxisLabel
              key={position}
              text={text}
              style={{ top: PLOT_HEIGHT + spacing.sm, left: position * plotWidth }}
            />
          ))}
        </Plot>
      </Column>
    </Container>
  );
}

const Container = styled.View`
  padding: ${spacing.sm}px 0px ${AXIS_LABEL_HEIGHT + spacing.sm}px;
`;

const Plot = styled.View`
  height: ${PLOT_HEIGHT}px;
  pointer-events: none;
`;

const GridLine = styled.View`
  position: absolute;
  width: 100%;
  height: 1px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;

const LineContainer = styled.View`
  position: absolute;
  top: ${-CHART_TOP_INSET}px;
  width: 100%;
`;
