import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { alertFeedQuery, useMarkAlertsRead } from '../alerts/alertQueries';
import { describeAlert } from '../alerts/describeAlert';
import type { DeviceAlert } from '../api/schema';
import { cabinetsQuery } from '../cabinets/cabinetQueries';
import { useGateways } from '../gateways/gateways';
import type { NotificationSubject } from '../gateways/pushGateway';
import { showSnackbar } from '../store/feedbackStore';
import { usePreferencesStore } from '../store/preferencesStore';
import { useNotificationPermission } from './useNotificationPermission';

/** Reacts to new alerts and tapped notifications, on any screen. */
export function useNotificationEvents(): void {
  const { t } = useTranslation('alerts');
  const { push } = useGateways();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { permission } = useNotificationPermission();
  const { mutate: markAlertsRead } = useMarkAlertsRead();

  function openAlert(alertId: string, cabinetId: string): void {
    markAlertsRead({ alertId });
    navigation.navigate('CabinetDetail', { cabinetId });
  }

  const handleAlert = useEffectEvent((alert: DeviceAlert) => {
    void queryClient.invalidateQueries({ queryKey: alertFeedQuery.queryKey });
    void queryClient.invalidateQueries(cabinetsQuery);
    // With the permission, the system shows its own banner.
    if (permission === 'granted') return;
    const { title, detail } = describeAlert(alert, usePreferencesStore.getState());
    showSnackbar(`${title}\n${detail}`, {
      label: t('view'),
      onPress: () => openAlert(alert.id, alert.cabinetId),
    });
  });

  const handleTap = useEffectEvent((subject: NotificationSubject) => {
    if (subject.type === 'alert') openAlert(subject.alertId, subject.cabinetId);
    else navigation.navigate('Tabs', { screen: 'Reminders' }, { pop: true });
  });

  useEffect(() => push.onAlert((alert) => handleAlert(alert)), [push]);
  useEffect(() => push.onTap((subject) => handleTap(subject)), [push]);
}
