import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled, { useTheme } from 'styled-components/native';

import type { Cabinet, Chart, DataPoint } from '../../api/schema';
import { getMetricValues } from '../../cabinets/cabinetStatus';
import {
  buildSeries,
  CHART_FIELD_NAMES,
  createTimeScale,
  getValueExtent,
  padExtent,
} from '../../cabinets/chartSeries';
import { useClimateFormat, type Metric } from '../../cabinets/climateFormat';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { getTintColor } from '../../theme/colors';
import { radii, spacing } from '../../theme/dimensions';
import { AxisLabel } from '../../components/charts/AxisLabel';
import {
  AXIS_LABEL_HEIGHT,
  PLOT_HEIGHT,
  VALUE_AXIS_WIDTH,
} from '../../components/charts/chartDimensions';
import { SeriesLine } from './SeriesLine';

const MARKER_SIZE = 12;
const MIN_LABEL_DISTANCE = 14;

interface Props {
  cabinet: Cabinet;
  chart: Chart;
  metric: Metric;
  plotWidth: number;
  selectedDataPoint?: DataPoint;
}

/** Drops each value whose label would overlap that of an earlier value. */
function selectAxisValues(values: number[], getTop: (value: number) => number): number[] {
  const selectedValues: number[] = [];
  for (const value of values) {
    const distances = selectedValues.map((other) => Math.abs(getTop(other) - getTop(value)));
    if (Math.min(...distances) >= MIN_LABEL_DISTANCE) selectedValues.push(value);
  }
  return selectedValues;
}

export function MetricChart(props: Props): ReactElement {
  const { cabinet, chart, metric, plotWidth, selectedDataPoint } = props;
  const { t } = useTranslation('cabinets');
  const { formatDate } = useFormatters();
  const { formatValue, formatWithUnit, formatInput } = useClimateFormat()[metric];
  const color = useTheme().colors[metric];
  const series = useMemo(() => buildSeries(chart, metric), [chart, metric]);

  const settings = getMetricValues(cabinet, metric);
  const { alertMin, alertMax, target } = settings;
  const extent = getValueExtent(series, settings);
  const domain = padExtent(extent);
  const getTop = (value: number): number =>
    (PLOT_HEIGHT * (domain.max - value)) / (domain.max - domain.min);
  const axisValues = selectAxisValues([alertMax, alertMin, target, extent.max, extent.min], getTop);

  const statistics = chart[CHART_FIELD_NAMES[metric]];
  const formatStatistics = (format: typeof formatValue): Record<'min' | 'avg' | 'max', string> => ({
    min: format(statistics?.min ?? null),
    avg: format(statistics?.avg ?? null),
    max: format(statistics?.max ?? null),
  });
  const selectedValue = selectedDataPoint?.[CHART_FIELD_NAMES[metric]] ?? null;
  const selectedLeft = selectedDataPoint
    ? createTimeScale(chart)(selectedDataPoint.at) * plotWidth
    : 0;

  return (
    <Column
      accessible
      role="img"
      testID={`${metric}-chart`}
      aria-label={t('history.summary', {
        metric: t(`metrics.${metric}`),
        range: t(`history.rangeNames.${chart.range}`),
        ...formatStatistics(formatWithUnit),
      })}
      $gap="xs"
    >
      <Header>
        <Text variant="secondaryStrong" color={metric}>
          {t(`metrics.${metric}`)}
        </Text>
        <Text variant="caption" color={selectedDataPoint ? 'text' : 'textSecondary'}>
          {selectedDataPoint
            ? t('history.selection', {
                time: formatDate(selectedDataPoint.at, 'dayMonthTime'),
                value: formatWithUnit(selectedValue),
              })
            : t('history.statistics', formatStatistics(formatValue))}
        </Text>
      </Header>
      <Column>
        {axisValues.map((value) => (
          <AxisLabel
            key={value}
            text={formatInput(value)}
            style={{ top: getTop(value) - AXIS_LABEL_HEIGHT / 2 }}
          />
        ))}
        <Plot testID={`${metric}-plot`}>
          <AlertBand
            style={{
              top: getTop(alertMax),
              height: getTop(alertMin) - getTop(alertMax),
              backgroundColor: getTintColor(color),
            }}
          />
          {plotWidth > 0 && (
            <SeriesLine
              series={series}
              target={target}
              domainMin={domain.min}
              domainMax={domain.max}
              color={color}
              width={plotWidth}
            />
          )}
          {selectedDataPoint && <Cursor style={{ left: selectedLeft }} />}
          {selectedValue !== null && (
            <Marker
              style={{ left: selectedLeft, top: getTop(selectedValue), backgroundColor: color }}
            />
          )}
        </Plot>
      </Column>
    </Column>
  );
}

const Header = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: ${spacing.sm}px;
`;

const Plot = styled.View`
  height: ${PLOT_HEIGHT}px;
  margin-left: ${VALUE_AXIS_WIDTH}px;
  pointer-events: none;
`;

const AlertBand = styled.View`
  position: absolute;
  width: 100%;
  border-radius: ${spacing.xs}px;
`;

const Cursor = styled.View`
  position: absolute;
  width: 1px;
  height: 100%;
  background-color: ${({ theme }) => theme.colors.textSecondary};
`;

const Marker = styled.View`
  position: absolute;
  width: ${MARKER_SIZE}px;
  height: ${MARKER_SIZE}px;
  margin: ${-MARKER_SIZE / 2}px;
  border: 2px solid ${({ theme }) => theme.colors.surface};
  border-radius: ${radii.round}px;
`;
