import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../components/layout';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { Skeleton, SkeletonBlock } from '../components/Skeleton';
import { useFormatters } from '../hooks/useFormatters';
import type { ScreenProps } from '../navigation/types';
import { formatPeriod } from '../reports/periods';
import { useReport } from '../reports/reportQueries';
import { ReportAdditions, ReportBestTastings } from './reportDetail/ReportLists';
import { ReportStatement } from './reportDetail/ReportStatement';
import { TastingsCard } from './reportDetail/TastingsCard';
import { ValueCard } from './reportDetail/ValueCard';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReport(route.params.period);
  const period = formatPeriod(route.params.period, useFormatters());

  return (
    <Screen
      title={query.data?.inProgress ? t('soFar', { period }) : period}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<ReportSkeleton />}>
        {(report) => (
          <>
            <OfflineBanner />
            <ReportStatement report={report} />
            <ValueCard report={report} />
            <TastingsCard report={report} />
            <ReportAdditions report={report} />
            <ReportBestTastings report={report} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock $height={24} />
      <SkeletonBlock $height={24} />
      <SkeletonBlock $height={24} $width="55%" />
      {['value', 'tastings'].map((chartName) => (
        <Card key={chartName} $gap="md">
          <SkeletonBlock $width="40%" />
          <SkeletonBlock $height={128} />
        </Card>
      ))}
    </Skeleton>
  );
}
