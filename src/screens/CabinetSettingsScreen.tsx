import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePolledCabinets } from '../cabinets/cabinetQueries';
import { CabinetFallbackScreen } from '../components/cabinets/CabinetFallbackScreen';
import type { ScreenProps } from '../navigation/types';
import { SettingsForm } from './cabinetSettings/SettingsForm';

export function CabinetSettingsScreen({ route }: ScreenProps<'CabinetSettings'>): ReactElement {
  const { t } = useTranslation('cabinets');
  const cabinet = usePolledCabinets().data?.find(({ id }) => id === route.params.cabinetId);
  if (!cabinet) return <CabinetFallbackScreen title={t('settings.title')} />;
  return <SettingsForm cabinet={cabinet} />;
}
