import AsyncStorage from '@react-native-async-storage/async-storage';
import MockAdapter from 'axios-mock-adapter';

import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { apiClient } from '../../src/api/client';
import { checkForAlerts, runBackgroundCheck } from '../../src/notifications/alertCheck';
import { createAlert, mockAlertRoutes } from '../support/careFactories';
import { createUser } from '../support/factories';

const mockApi = new MockAdapter(apiClient);
let push;
let alerts;

const listPresentedIds = () => push.presented.map(({ alert }) => alert.id);

beforeEach(async () => {
  await AsyncStorage.clear();
  push = new FakePushGateway();
  alerts = [createAlert({ sequence: 1 })];
  mockApi.reset();
  mockApi.onGet('/me').reply(200, createUser());
  mockAlertRoutes(mockApi, alerts);
  await checkForAlerts(push, {});
});

test('alerts from before the first check do not notify', async () => {
  expect(await checkForAlerts(push, {})).toBe(1);
  expect(listPresentedIds()).toEqual([]);
});

test('a simultaneous poll and background check notify once', async () => {
  alerts.push(createAlert({ sequence: 2 }));
  await Promise.all([checkForAlerts(push, {}), runBackgroundCheck(push, 'token-1')]);
  expect(listPresentedIds()).toEqual(['alert-2']);
});

test('an alert that was read on another phone does not notify', async () => {
  alerts.push(createAlert({ sequence: 2, read: true }));
  await checkForAlerts(push, {});
  expect(listPresentedIds()).toEqual([]);
});

test('a backlog notifies of the newest alert of each type', async () => {
  alerts.push(createAlert({ sequence: 2, type: 'tempHigh' }));
  for (let sequence = 3; sequence <= 150; sequence += 1) alerts.push(createAlert({ sequence }));
  await checkForAlerts(push, {});
  expect(listPresentedIds()).toEqual(['alert-2', 'alert-150']);
});

test('the background check sends its token', async () => {
  await runBackgroundCheck(push, 'token-1');
  expect(mockApi.history.get.at(-1).headers.Authorization).toBe('Bearer token-1');
});

test('the background check uses the language and unit of the account', async () => {
  mockApi.onGet('/me').reply(200, createUser({ locale: 'de', unit: 'F' }));
  alerts.push(createAlert({ sequence: 2, type: 'tempHigh', value: 25, limit: 20 }));
  await runBackgroundCheck(push, 'token-1');
  expect(push.presented).toMatchObject([
    { title: 'Temperatur auf 77\u00a0°F gestiegen', body: 'Study humidor · über 68\u00a0°F' },
  ]);
});

test('an alert notifies after a failed check', async () => {
  alerts.push(createAlert({ sequence: 2 }));
  mockApi.onGet('/me').networkError();
  await expect(runBackgroundCheck(push, 'token-1')).rejects.toThrow('Network Error');
  mockApi.onGet('/me').reply(200, createUser());
  await runBackgroundCheck(push, 'token-1');
  expect(listPresentedIds()).toEqual(['alert-2']);
});

test('a revoked token ends the background check', async () => {
  await push.register('token-1');
  mockApi.onGet('/alerts/updates').reply(401);
  await runBackgroundCheck(push, 'token-1');
  expect(push.token).toBeUndefined();
});
