import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AxiosRequestConfig } from 'axios';

import { describeAlert } from '../alerts/describeAlert';
import { apiClient } from '../api/client';
import { getErrorStatus } from '../api/errors';
import type { AlertUpdates, DeviceAlert, User } from '../api/schema';
import type { PushGateway } from '../gateways/pushGateway';
import { enqueueNotificationTask } from './notificationQueue';

const CURSOR_STORAGE_KEY = 'vitrine/v1/alertCursor';
const UPDATES_PAGE_SIZE = 100;

/** Notifies of the alerts since the last check, and resolves to the number of unread alerts. */
export function checkForAlerts(push: PushGateway, config: AxiosRequestConfig): Promise<number> {
  return enqueueNotificationTask(push, async () => {
    const storedCursor = await AsyncStorage.getItem(CURSOR_STORAGE_KEY);
    // Without a cursor the server returns no alerts, so a sign-in notifies of no old ones.
    const updates = await fetchUpdates(storedCursor ?? undefined, config);
    const alerts = selectAlertsToPresent(updates.alerts);
    if (alerts.length > 0) {
      // A background launch has loaded no preferences.
      const { data: user } = await apiClient.get<User>('/me', config);
      for (const alert of alerts) {
        const { title, detail } = describeAlert(alert, user);
        await push.presentAlert(alert, { title, body: detail });
      }
    }
    const cursor = String(updates.cursor);
    if (cursor !== storedCursor) await AsyncStorage.setItem(CURSOR_STORAGE_KEY, cursor);
    return updates.unreadCount;
  });
}

export async function runBackgroundCheck(push: PushGateway, token: string): Promise<void> {
  try {
    await checkForAlerts(push, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (getErrorStatus(error) !== 401) throw error;
    await enqueueNotificationTask(push, () => clearNotifications(push));
  }
}

export async function clearNotifications(push: PushGateway): Promise<void> {
  await Promise.all([AsyncStorage.removeItem(CURSOR_STORAGE_KEY), push.unregister()]);
}

async function fetchUpdates(
  afterSequence: string | undefined,
  config: AxiosRequestConfig,
): Promise<AlertUpdates> {
  const params = { afterSequence };
  const { data: page } = await apiClient.get<AlertUpdates>('/alerts/updates', {
    ...config,
    params,
  });
  if (page.alerts.length < UPDATES_PAGE_SIZE) return page;
  const laterUpdates = await fetchUpdates(String(page.cursor), config);
  return { ...laterUpdates, alerts: [...page.alerts, ...laterUpdates.alerts] };
}

/** A breach raises an alert every hour, so only the newest of each cabinet and type notifies. */
function selectAlertsToPresent(alerts: DeviceAlert[]): DeviceAlert[] {
  const newestAlerts = new Map(alerts.map((alert) => [`${alert.cabinetId}/${alert.type}`, alert]));
  return [...newestAlerts.values()].filter((alert) => !alert.read);
}
