import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { createPushGateway } from '../../src/gateways/pushGateway';
import { createAlert } from '../support/careFactories';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const TEXT = { title: 'Title', body: 'Body' };
const SUBJECT = { type: 'reminder', reminderId: 'reminder-1' };
const RESPONSE = { notification: { request: { content: { data: SUBJECT } } } };

let push;

beforeEach(() => {
  jest.resetAllMocks();
  push = createPushGateway();
});

function runBackgroundTask(check) {
  createPushGateway().defineBackgroundCheck(check);
  return TaskManager.defineTask.mock.lastCall[1]();
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true, status: 'denied' }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await push.getPermission()).toBe(expected);
});

test('a notification shows a banner in the foreground', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('only Android gets named channels', async () => {
  await push.setChannelNames({ alerts: 'Warnungen', reminders: 'Erinnerungen' });
  const names = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(names).toEqual(Platform.OS === 'android' ? ['Warnungen', 'Erinnerungen'] : []);
});

test.each([
  [
    { type: 'date', timestamp: 1000 },
    { type: 'date', date: 1000 },
  ],
  [
    { type: 'daily', hour: 8, minute: 5 },
    { type: 'daily', hour: 8, minute: 5 },
  ],
])('the trigger %j is scheduled on the reminder channel', async (trigger, expected) => {
  await push.schedule({ ...TEXT, id: 'id-1', reminderId: 'reminder-1', trigger });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { ...TEXT, sound: true, data: SUBJECT },
    trigger: { ...expected, channelId: 'reminders' },
  });
});

test('cancelAllExcept keeps the listed reminders and pending alerts', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'listed', content: { data: SUBJECT } },
    { identifier: 'stale', content: { data: SUBJECT } },
    { identifier: 'alert-1', content: { data: { type: 'alert' } } },
  ]);
  await push.cancelAllExcept(['listed']);
  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['stale']]);
});

test('an alert is posted at once on the alert channel', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await push.presentAlert(createAlert(), TEXT);
  const data = { type: 'alert', alertId: 'alert-1', cabinetId: 'cabinet-1' };
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: { ...TEXT, sound: true, data },
    trigger: { channelId: 'alerts' },
  });
});

test('without the permission, an alert reaches only the onAlert handlers', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  const handler = jest.fn();
  push.onAlert(handler);
  await push.presentAlert(createAlert(), TEXT);
  expect(handler).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('the background task of a later launch receives the registered token', async () => {
  const check = jest.fn();
  await push.register('token-1');
  expect(await runBackgroundTask(check)).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(check).toHaveBeenCalledWith('token-1');
  const [taskName] = TaskManager.defineTask.mock.lastCall;
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a failed check is reported to the system', async () => {
  await push.register('token-1');
  const result = await runBackgroundTask(jest.fn().mockRejectedValue(new Error('timeout')));
  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('unregister removes the token, the task and all notifications', async () => {
  const check = jest.fn();
  await push.register('token-1');
  await push.unregister();
  await runBackgroundTask(check);
  expect(check).not.toHaveBeenCalled();
  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalled();
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const handler = jest.fn();
  push.onTap(handler);
  expect(handler.mock.calls).toEqual([[SUBJECT]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is reported', () => {
  const handler = jest.fn();
  push.onTap(handler);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
  expect(handler.mock.calls).toEqual([[SUBJECT]]);
});
