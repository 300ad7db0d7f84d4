import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from 'react-native-gifted-charts';
import styled, { useTheme } from 'styled-components/native';

import type { Report } from '../../api/schema';
import { Card } from '../../components/layout';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatPeriod } from '../../reports/periods';
import { spacing } from '../../theme/dimensions';
import { AxisLabel } from '../../components/charts/AxisLabel';
import { AXIS_LABEL_HEIGHT } from '../../components/charts/chartDimensions';

const MAX_BAR_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_RATIO = 0.7;
/** The distance from gifted-charts' top edge to its `maxValue`. */
const CHART_TOP_INSET = 10;

export function TastingsCard({ report }: { report: Report }): ReactElement {
  const { tastingsByMonth, period } = report;
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  const formatters = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);

  const maxCount = Math.max(...tastingsByMonth.map(({ count }) => count));
  const plotHeight = maxCount === 0 ? MIN_BAR_HEIGHT : MAX_BAR_HEIGHT;
  const columnWidth = plotWidth / tastingsByMonth.length;
  const barGap = columnWidth * (1 - BAR_WIDTH_RATIO);
  const lastDate = report.valueTrend.at(-1)?.date ?? '';
  const bars = tastingsByMonth.map(({ month, count }) => ({
    month,
    count,
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * count) / Math.max(maxCount, 1)),
    // A month's report also charts the 11 months before it, for comparison.
    color: count > 0 && month.startsWith(period) ? colors.wine : colors.surfaceMuted,
    isFuture: count === 0 && month > lastDate,
  }));
  const monthSummaries = bars
    .filter(({ isFuture }) => !isFuture)
    .map(({ month, count }) =>
      t('tastings.monthSummary', {
        month: formatPeriod(month, formatters),
        tastings: t('tastingCount', { count }),
      }),
    );

  return (
    <Card $gap="md">
      <Text role="heading" variant="bodyStrong">
        {t('tastings.title')}
      </Text>
      <Container accessible role="img" aria-label={monthSummaries.join(' ')}>
        <Plot
          testID="tastings-plot"
          style={{ height: plotHeight }}
          onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        >
          {plotWidth > 0 && (
            <BarContainer style={{ left: barGap / 2 }}>
              <BarChart
                data={bars.map(({ height, color }) => ({ value: height, frontColor: color }))}
                width={plotWidth}
                height={plotHeight}
                maxValue={plotHeight}
                barWidth={columnWidth - barGap}
                spacing={barGap}
                initialSpacing={0}
                endSpacing={0}
                barBorderRadius={spacing.xs}
                yAxisLabelWidth={0}
                yAxisThickness={0}
                xAxisThickness={0}
                yAxisExtraHeight={CHART_TOP_INSET}
                hideAxesAndRules
                disableScroll
                disablePress
              />
            </BarContainer>
          )}
          {bars.map(({ month, count, height, isFuture }, index) => (
            <LabelColumn key={month} style={{ left: index * columnWidth, width: columnWidth }}>
              {!isFuture && (
                <AxisLabel text={formatters.formatNumber(count)} style={{ bottom: height + 2 }} />
              )}
              <AxisLabel
                text={formatters.formatDate(month, 'monthNarrow')}
                style={{ top: plotHeight + spacing.xs }}
              />
            </LabelColumn>
          ))}
        </Plot>
      </Container>
    </Card>
  );
}

const Container = styled.View`
  padding: ${AXIS_LABEL_HEIGHT}px 0px ${AXIS_LABEL_HEIGHT + spacing.xs}px;
`;

const Plot = styled.View`
  pointer-events: none;
`;

const BarContainer = styled.View`
  position: absolute;
  top: ${-CHART_TOP_INSET}px;
  width: 100%;
`;

const LabelColumn = styled.View`
  position: absolute;
  height: 100%;
  align-items: center;
`;
