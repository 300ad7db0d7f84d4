import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConnectionStatus } from '../../cabinets/cabinetStatus';
import { Banner } from '../Banner';

const STATUS_ICONS = {
  cabinetOffline: 'wifi-off',
  phoneOffline: 'cloud-off-outline',
  unpaired: 'link-variant-off',
} as const;

interface Props {
  cabinetId: string;
  status: ConnectionStatus;
}

/** Explains why a cabinet cannot be controlled, and what to do. */
export function ConnectionBanner({ cabinetId, status }: Props): ReactElement | null {
  const { t } = useTranslation('cabinets');
  const navigation = useNavigation();
  if (status === 'online') return null;

  const pairingAction = {
    label: t('pairAgain'),
    onPress: () => navigation.navigate('AddCabinet', { cabinetId }),
  };
  return (
    <Banner
      icon={STATUS_ICONS[status]}
      color={status === 'phoneOffline' ? 'textSecondary' : 'primary'}
      message={t(`connectionHelp.${status}`)}
      action={status === 'unpaired' ? pairingAction : undefined}
    />
  );
}
