import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsServerReachable, usePolledCabinets } from '../cabinets/cabinetQueries';
import { getConnectionStatus } from '../cabinets/cabinetStatus';
import { Button } from '../components/Button';
import { CabinetIllustration } from '../components/CabinetIllustration';
import { EmptyState } from '../components/EmptyState';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { CardSkeleton } from '../components/Skeleton';
import type { ScreenProps } from '../navigation/types';
import { ClimatePanel } from './cabinetDetail/ClimatePanel';
import { LightControl } from './cabinetDetail/LightControl';

export function CabinetDetailScreen(props: ScreenProps<'CabinetDetail'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation(['cabinets', 'common']);
  const cabinetsQuery = usePolledCabinets();
  const isServerReachable = useIsServerReachable();
  const cabinet = cabinetsQuery.data?.find(({ id }) => id === route.params.cabinetId);

  if (!cabinet) {
    return (
      <Screen title={t('title')}>
        <QueryContent query={cabinetsQuery} skeleton={<CardSkeleton height={72} />}>
          {() => (
            <EmptyState illustration={<CabinetIllustration />} message={t('removed')}>
              <Button variant="tonal" label={t('common:back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryContent>
      </Screen>
    );
  }

  const status = getConnectionStatus(cabinet, isServerReachable);
  return (
    <Screen title={cabinet.name} onRefresh={cabinetsQuery.refetch}>
      <ClimatePanel cabinet={cabinet} status={status} />
      <LightControl cabinet={cabinet} disabled={status !== 'online'} />
    </Screen>
  );
}
