import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { ScreenFrame } from '../components/Screen';
import { ScreenList } from '../components/ScreenList';
import { ListSkeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import type { ScreenProps } from '../navigation/types';
import { useReportSummaries } from '../reports/reportQueries';
import { ReportRow } from './reports/ReportRow';

export function ReportsScreen({ navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation('reports');
  const query = useReportSummaries();
  const rows = (query.data ?? []).map((summary) => ({ id: summary.period, summary }));

  return (
    <ScreenFrame title={t('title')}>
      <ScreenList
        rows={rows}
        onRefresh={query.refetch}
        getItemType={({ summary }) => summary.kind}
        header={
          <QueryContent query={query} skeleton={<ListSkeleton rowCount={6} />}>
            {() => (
              <>
                <OfflineBanner />
                <Text variant="secondary" color="textSecondary">
                  {t('introduction')}
                </Text>
              </>
            )}
          </QueryContent>
        }
        renderItem={({ item: { summary } }) => (
          <ReportRow
            summary={summary}
            onPress={() => navigation.navigate('ReportDetail', { period: summary.period })}
          />
        )}
      />
    </ScreenFrame>
  );
}
