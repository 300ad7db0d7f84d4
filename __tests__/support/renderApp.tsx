import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { createApp } from '../../App';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { apiClient } from '../../src/api/client';
import { setAuthState } from '../../src/auth/authStore';
import { createAppearanceGateway } from '../../src/gateways/appearanceGateway';
import { hideSnackbar, resolveConfirmation } from '../../src/store/feedbackStore';
import { applyUserPreferences } from '../../src/store/preferencesStore';
import { createCare } from './careFactories';
import { createFakePhotoGateway } from './collectionFactories';
import { createUser } from './factories';
import { FakeCollectionApi } from './FakeCollectionApi';

export const API_URL = 'https://api.vitrine.example';
export const SESSION = { token: 'token-1', userId: 'user-1' };

/** Answers the app's API requests. A later handler for a route replaces the earlier one. */
export const mockApi = new MockAdapter(apiClient);

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  setAuthState({ status: 'loading' });
  hideSnackbar();
  resolveConfirmation(false);
  applyUserPreferences(createUser());
  mockApi.reset();
  mockApi.onGet('/me').reply(200, createUser());
  mockApi.onGet('/cabinets').reply(200, []);
  mockApi.onGet('/reminders').reply(200, []);
  mockApi.onGet('/alerts').reply(200, []);
  mockApi.onGet('/alerts/updates').reply(200, { unreadCount: 0, alerts: [], cursor: 0 });
  mockApi.onGet('/cabinets/cabinet-1/care').reply(200, createCare());
});

export function createTokenStorage(session = SESSION) {
  return {
    loadSession: jest.fn(async () => session),
    saveSession: jest.fn(async () => {}),
    deleteSession: jest.fn(async () => {}),
  };
}

/** Renders the whole app, signed in by default, with fake timers. Returns its gateways. */
export async function renderApp(gatewayOverrides = {}) {
  const gateways = {
    appearance: createAppearanceGateway(),
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
    photos: createFakePhotoGateway(),
    push: new FakePushGateway(),
    tokenStorage: createTokenStorage(),
    ...gatewayOverrides,
  };
  // An empty collection, unless the test has registered its own first.
  new FakeCollectionApi(mockApi);
  const App = createApp({ apiUrl: API_URL, gateways });
  render(<App />);
  await advanceTime(10);
  return gateways;
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline) {
  await act(async () => onlineManager.setOnline(isOnline));
}

/** Presses the last match, which is on the topmost screen or dialog. */
export async function pressByRole(role, name) {
  await userEvent.press((await screen.findAllByRole(role, { name })).at(-1));
  await advanceTime(10);
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

/** Returns the JSON bodies of the requests made with `method` to `url`. */
export function getRequestBodies(method, url) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}
