import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SystemUI from 'expo-system-ui';
import { Appearance, Switch } from 'react-native';

import { usePreferencesStore } from '../../src/store/preferencesStore';
import { darkColors } from '../../src/theme/colors';
import { createUser } from '../support/factories';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

const RESPONSE_DELAY_MS = 5000;
const SERVER_ERROR = [500, { code: 'INTERNAL_ERROR', message: '' }];

/** Answers each update after a delay, and fails those that set `failingField`. */
function mockUpdates(failingField) {
  let user = createUser();
  mockApi.onGet('/me').reply(() => [200, user]);
  mockApi.onPatch('/me').reply(async ({ data }) => {
    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
    const update = JSON.parse(data);
    if (failingField in update) return SERVER_ERROR;
    user = { ...user, ...update };
    return [200, user];
  });
}

async function openSettings() {
  const gateways = await renderApp();
  await pressByRole('tab', 'More');
  await pressButton(/^Settings/);
  return gateways;
}

async function chooseOption(rowName, optionName) {
  await pressButton(rowName);
  await pressByRole('radio', optionName);
}

describe('a setting', () => {
  test('applies before the server answers', async () => {
    mockUpdates();
    await openSettings();
    await chooseOption(/^Language/, 'Deutsch');
    expect(screen.getByText('Sprache')).toBeOnTheScreen();
    await advanceTime(RESPONSE_DELAY_MS);
  });

  test('reverts on failure, with a message in the restored language', async () => {
    mockUpdates('locale');
    await openSettings();
    await chooseOption(/^Language/, 'Deutsch');
    await advanceTime(RESPONSE_DELAY_MS);
    expect(screen.getByText('Language')).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved. Something went wrong on our side/)).toBeOnTheScreen();
  });

  test('stays applied while an earlier update fails', async () => {
    mockUpdates('unit');
    await openSettings();
    await chooseOption(/^Temperature/, /°F/);
    await chooseOption(/^Appearance/, 'Dark');
    await advanceTime(RESPONSE_DELAY_MS);
    expect(usePreferencesStore.getState()).toMatchObject({ unit: 'C', appearance: 'dark' });
    await advanceTime(RESPONSE_DELAY_MS);
    expect(usePreferencesStore.getState()).toMatchObject({ unit: 'C', appearance: 'dark' });
  });

  test('is sent only after the previous update has been answered', async () => {
    mockUpdates();
    await openSettings();
    for (const value of [false, true]) {
      fireEvent(screen.getByLabelText('Alert e-mails'), 'valueChange', value);
      await advanceTime(10);
    }
    expect(getRequestBodies('patch', '/me')).toEqual([{ alertEmailsEnabled: false }]);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true);
    await advanceTime(RESPONSE_DELAY_MS);
    expect(getRequestBodies('patch', '/me')).toHaveLength(2);
  });
});

test('a forced appearance reaches the native views', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  mockApi.onGet('/me').reply(200, createUser({ appearance: 'dark' }));
  await renderApp();
  await waitFor(() => expect(setColorScheme).toHaveBeenLastCalledWith('dark'));
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenLastCalledWith(darkColors.background);
});

test("signing out restores the phone's preferences", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  mockApi.onGet('/me').reply(200, createUser({ locale: 'de', appearance: 'dark' }));
  await renderApp();
  await pressByRole('tab', 'Mehr');
  await pressButton(/^Einstellungen/);
  await pressButton(/^Abmelden/);
  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
});

describe('account deletion', () => {
  async function requestDeletion() {
    const gateways = await openSettings();
    await pressButton('Delete account');
    await pressButton('Delete my account');
    return gateways;
  }

  async function listUserKeys() {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('user-1'));
  }

  test('sends nothing when it is cancelled', async () => {
    await requestDeletion();
    await pressButton('Cancel');
    expect(mockApi.history.delete).toEqual([]);
  });

  test('clears the phone', async () => {
    mockApi.onDelete('/me').reply(204);
    const { tokenStorage } = await requestDeletion();
    await pressButton('Delete for good');
    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(tokenStorage.deleteSession).toHaveBeenCalled();
    expect(await listUserKeys()).toEqual([]);
  });

  test('keeps the session and the stored data when it fails', async () => {
    mockApi.onDelete('/me').reply(...SERVER_ERROR);
    const { tokenStorage } = await requestDeletion();
    await pressButton('Delete for good');
    expect(await screen.findByText(/^The deletion didn’t go through/)).toBeOnTheScreen();
    expect(tokenStorage.deleteSession).not.toHaveBeenCalled();
    expect(await listUserKeys()).not.toEqual([]);
  });

  test('clears the phone when only the response was lost', async () => {
    mockApi.onDelete('/me').networkError();
    await requestDeletion();
    mockApi.onGet('/me').reply(401, { code: 'UNAUTHORIZED', message: '' });
    await pressButton('Delete for good');
    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(await listUserKeys()).toEqual([]);
  });

  test('is disabled offline', async () => {
    await openSettings();
    await pressButton('Delete account');
    await setOnline(false);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await setOnline(true);
  });
});
