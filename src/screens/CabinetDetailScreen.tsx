import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePolledCabinets } from '../cabinets/cabinetQueries';
import { CabinetFallbackScreen } from '../components/CabinetFallbackScreen';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import type { ScreenProps } from '../navigation/types';
import { CabinetOverview } from './cabinetDetail/CabinetOverview';
import { ClimateTab } from './cabinetDetail/ClimateTab';

export function CabinetDetailScreen(props: ScreenProps<'CabinetDetail'>): ReactElement {
  const { route, navigation } = props;
  const { t } = useTranslation('cabinets');
  const queryClient = useQueryClient();
  const cabinet = usePolledCabinets().data?.find(({ id }) => id === route.params.cabinetId);
  if (!cabinet) return <CabinetFallbackScreen title={t('title')} />;

  return (
    <Screen
      title={cabinet.name}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      actions={
        <IconButton
          icon="tune-variant"
          label={t('settings.title')}
          onPress={() => navigation.navigate('CabinetSettings', { cabinetId: cabinet.id })}
        />
      }
    >
      <CabinetOverview cabinet={cabinet} />
      <ClimateTab cabinet={cabinet} />
    </Screen>
  );
}
