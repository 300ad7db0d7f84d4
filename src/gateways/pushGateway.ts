import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { DeviceAlert } from '../api/schema';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationText {
  title: string;
  body: string;
}

/** `hour` and `minute` are on the phone's clock. `weekday` is 1 for Sunday to 7 for Saturday. */
export type NotificationTrigger =
  | { type: 'date'; timestamp: number }
  | { type: 'daily'; hour: number; minute: number }
  | { type: 'weekly'; weekday: number; hour: number; minute: number };

export interface ReminderNotification extends NotificationText {
  id: string;
  reminderId: string;
  trigger: NotificationTrigger;
}

export type NotificationSubject =
  { type: 'alert'; alertId: string; cabinetId: string } | { type: 'reminder'; reminderId: string };

type Unsubscribe = () => void;

export interface PushGateway {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames Android's notification channels. */
  setChannelNames(names: { alerts: string; reminders: string }): Promise<void>;
  /** Enables the background check, which receives the session `token`. */
  register(token: string): Promise<void>;
  /** Disables the background check, and removes every scheduled and presented notification. */
  unregister(): Promise<void>;
  /** Must be called while the entry module loads, since a background launch may mount no view. */
  defineBackgroundCheck(check: (token: string) => Promise<void>): void;
  /** Replaces the scheduled notification with the same `id`, if there is one. */
  schedule(reminder: ReminderNotification): Promise<void>;
  /** Cancels each scheduled reminder notification whose id is not in `ids`. */
  cancelAllExcept(ids: string[]): Promise<void>;
  /** Posts a notification if that is permitted, and calls the `onAlert` handlers in any case. */
  presentAlert(alert: DeviceAlert, text: NotificationText): Promise<void>;
  onAlert(handler: (alert: DeviceAlert) => void): Unsubscribe;
  /** Reports each tapped notification once, including the one that launched the app. */
  onTap(handler: (subject: NotificationSubject) => void): Unsubscribe;
}

const TASK_NAME = 'vitrine.alertCheck';
const TOKEN_STORAGE_KEY = 'vitrine.alertCheckToken';
const CHECK_INTERVAL_MINUTES = 15;
const ALERT_CHANNEL_ID = 'alerts';
const REMINDER_CHANNEL_ID = 'reminders';

export function createPushGateway(): PushGateway {
  // The default, WHEN_UNLOCKED, hides the token from background tasks on a locked iPhone.
  const storageOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  const alertHandlers = new Set<(alert: DeviceAlert) => void>();

  // Without a handler, a notification that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    async requestPermission() {
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    openSystemSettings: () => Linking.openSettings(),
    async setChannelNames(names) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
        name: names.alerts,
        importance: Notifications.AndroidImportance.HIGH,
      });
      await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
        name: names.reminders,
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    },
    async register(token) {
      await SecureStore.setItemAsync(TOKEN_STORAGE_KEY, token, storageOptions);
      await BackgroundTask.registerTaskAsync(TASK_NAME, {
        minimumInterval: CHECK_INTERVAL_MINUTES,
      });
    },
    async unregister() {
      Notifications.clearLastNotificationResponse();
      await Promise.all([
        SecureStore.deleteItemAsync(TOKEN_STORAGE_KEY, storageOptions),
        BackgroundTask.unregisterTaskAsync(TASK_NAME),
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
    defineBackgroundCheck(check) {
      TaskManager.defineTask(TASK_NAME, async () => {
        try {
          const token = await SecureStore.getItemAsync(TOKEN_STORAGE_KEY, storageOptions);
          if (token) await check(token);
          return BackgroundTask.BackgroundTaskResult.Success;
        } catch {
          return BackgroundTask.BackgroundTaskResult.Failed;
        }
      });
    },
    async schedule({ id, reminderId, title, body, trigger }) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: createContent({ title, body }, { type: 'reminder', reminderId }),
        trigger: createTriggerInput(trigger),
      });
    },
    async cancelAllExcept(ids) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      for (const { identifier, content } of requests) {
        if (content.data?.type === 'alert' || ids.includes(identifier)) continue;
        await Notifications.cancelScheduledNotificationAsync(identifier);
      }
    },
    async presentAlert(alert, text) {
      if ((await getPermission()) === 'granted') {
        const { id: alertId, cabinetId } = alert;
        await Notifications.scheduleNotificationAsync({
          identifier: alertId,
          content: createContent(text, { type: 'alert', alertId, cabinetId }),
          trigger: { channelId: ALERT_CHANNEL_ID },
        });
      }
      alertHandlers.forEach((handler) => handler(alert));
    },
    onAlert(handler) {
      alertHandlers.add(handler);
      return () => void alertHandlers.delete(handler);
    },
    onTap(handler) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        handler(response.notification.request.content.data as NotificationSubject);
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}

/** Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. */
async function getPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createContent(
  text: NotificationText,
  subject: NotificationSubject,
): Notifications.NotificationContentInput {
  return { ...text, sound: true, data: subject };
}

function createTriggerInput(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  const channelId = REMINDER_CHANNEL_ID;
  switch (trigger.type) {
    case 'date':
      return { type: DATE, date: trigger.timestamp, channelId };
    case 'daily':
      return { ...trigger, type: DAILY, channelId };
    case 'weekly':
      return { ...trigger, type: WEEKLY, channelId };
  }
}
