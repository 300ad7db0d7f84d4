import { focusManager, onlineManager } from '@tanstack/react-query';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from '../../src/api/deviceState';

async function subscribeWithNetworkState(networkState) {
  Network.getNetworkStateAsync.mockResolvedValue(networkState);
  subscribeToDeviceState();
  await jest.advanceTimersByTimeAsync(0);
}

async function emitAppState(appState) {
  for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
    if (eventName === 'change') listener(appState);
  }
  await jest.advanceTimersByTimeAsync(0);
}

function emitNetworkState(networkState) {
  Network.addNetworkStateListener.mock.calls.forEach(([listener]) => listener(networkState));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  onlineManager.setOnline(true);
});

test.each([
  ['active', true],
  ['inactive', false],
  ['background', false],
])('the app state %s sets the focus to %s', async (appState, isFocused) => {
  await subscribeWithNetworkState({ isConnected: true });
  focusManager.setFocused(!isFocused);
  await emitAppState(appState);
  expect(focusManager.isFocused()).toBe(isFocused);
});

test('a launch without a network is offline', async () => {
  await subscribeWithNetworkState({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);
});

test('an unknown network state is online', async () => {
  onlineManager.setOnline(false);
  await subscribeWithNetworkState({});
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([true, false])('a network event with isConnected %s is applied', async (isConnected) => {
  await subscribeWithNetworkState({ isConnected: !isConnected });
  emitNetworkState({ isConnected });
  expect(onlineManager.isOnline()).toBe(isConnected);
});

test('a reconnection while the app was suspended is read at the next foreground', async () => {
  await subscribeWithNetworkState({ isConnected: false });
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await emitAppState('active');
  expect(onlineManager.isOnline()).toBe(true);
});
