import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeAlert } from '../../alerts/describeAlert';
import type { DeviceAlert } from '../../api/schema';
import { Banner } from '../../components/Banner';
import { usePreferencesStore } from '../../store/preferencesStore';
import { joinDetails } from '../../utils/details';

interface Props {
  alerts: DeviceAlert[];
  onOpen: (alert: DeviceAlert) => void;
}

/** Shows the first unread alert of `alerts`. */
export function UnreadAlertBanner({ alerts, onOpen }: Props): ReactElement | null {
  const { t } = useTranslation('alerts');
  const preferences = usePreferencesStore();
  const alert = alerts.find(({ read }) => !read);
  if (!alert) return null;

  return (
    <Banner
      icon="alert-circle-outline"
      color="danger"
      message={joinDetails(alert.cabinetName, describeAlert(alert, preferences).title)}
      action={{ label: t('view'), onPress: () => onOpen(alert) }}
    />
  );
}
