import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { cabinetsQuery } from '../cabinets/cabinetQueries';
import { useGateways } from '../gateways/gateways';
import { remindersQuery } from '../reminders/reminderQueries';
import { useCabinetLabels } from '../reminders/useCabinetLabels';
import { enqueueRepeatedTask } from './notificationQueue';
import { planNotifications } from './planNotifications';
import { useNotificationPermission } from './useNotificationPermission';

/** Reconciles the scheduled notifications with the reminders, at each change and foreground. */
export function useReminderNotifications(): void {
  const { t } = useTranslation('reminders');
  const { push } = useGateways();
  const queryClient = useQueryClient();
  const { permission } = useNotificationPermission();
  const { data: reminders } = useQuery({ ...remindersQuery, refetchOnWindowFocus: 'always' });
  const { data: cabinetCount } = useQuery({ ...cabinetsQuery, select: ({ length }) => length });
  const cabinets = useCabinetLabels();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    const names = { alerts: t('alertsTitle'), reminders: t('title') };
    enqueueRepeatedTask(push, () => push.setChannelNames(names));
  }, [push, t]);

  // The server gives each new cabinet an inspection.
  useEffect(() => {
    if (cabinetCount) void queryClient.invalidateQueries(remindersQuery, { cancelRefetch: false });
  }, [cabinetCount, queryClient]);

  useEffect(() => {
    if (!reminders || permission !== 'granted') return;
    let isSuperseded = false;
    enqueueRepeatedTask(push, async () => {
      if (isSuperseded) return;
      const notifications = planNotifications(reminders, cabinets, Date.now());
      await push.cancelAllExcept(notifications.map(({ id }) => id));
      await Promise.all(notifications.map((notification) => push.schedule(notification)));
    });
    return () => {
      isSuperseded = true;
    };
  }, [reminders, cabinets, permission, isForeground, push, t]);
}
