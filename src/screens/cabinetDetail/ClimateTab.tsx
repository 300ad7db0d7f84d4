import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet, ChartRange } from '../../api/schema';
import { CHART_RANGES, useChart } from '../../cabinets/chartQueries';
import { METRICS } from '../../cabinets/climateFormat';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Card, Column } from '../../components/layout';
import { QueryContent } from '../../components/QueryContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { PLOT_HEIGHT } from '../../components/charts/chartDimensions';
import { HistoryCharts } from './HistoryCharts';

function ChartSkeleton(): ReactElement {
  return (
    <Skeleton>
      {METRICS.map((metric) => (
        <Column key={metric} $gap="md">
          <SkeletonBlock $width="35%" />
          <SkeletonBlock $height={PLOT_HEIGHT} />
        </Column>
      ))}
    </Skeleton>
  );
}

export function ClimateTab({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const { t } = useTranslation('cabinets');
  const [range, setRange] = useState<ChartRange>('24h');
  const chartQuery = useChart(cabinet.id, range);

  return (
    <Card testID="history-card" $gap="md">
      <SegmentedControl
        label={t('history.range')}
        options={CHART_RANGES.map((value) => ({ value, label: t(`history.ranges.${value}`) }))}
        value={range}
        onChange={setRange}
      />
      <QueryContent query={chartQuery} skeleton={<ChartSkeleton />}>
        {(chart) =>
          chart.tempC ? (
            <HistoryCharts cabinet={cabinet} chart={chart} />
          ) : (
            <EmptyState
              illustration={<IconTile icon="chart-line" size={56} />}
              title={t('history.emptyTitle')}
              message={t('history.emptyMessage')}
            />
          )
        }
      </QueryContent>
    </Card>
  );
}
