import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import {
  fillField,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

async function pressSignOut() {
  await pressByRole('tab', 'More');
  await pressButton(/^Settings/);
  await pressButton(/^Sign out/);
}

async function listUserKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/user-1/'));
}

test('signing out revokes the session token', async () => {
  await renderApp();
  await pressSignOut();
  expect(mockApi.history.post).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer token-1' } },
  ]);
});

describe('with an unsynced edit', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add items without a cabinet');
    await setOnline(false);
    await fillField('Name', 'Siglo VI');
    await fillField('Unit price', '50');
    await pressButton('Save');
    await pressSignOut();
  });

  test('the confirmation says what is lost', () => {
    expect(screen.getByText(/^1 change exists only on this phone/)).toBeOnTheScreen();
  });

  test('cancelling keeps the edit', async () => {
    await pressButton('Cancel');
    expect(await listUserKeys()).toContainEqual(expect.stringContaining('/queue/'));
  });

  test('confirming deletes the cache and the queue', async () => {
    await pressButton('Sign out');
    expect(await listUserKeys()).toEqual([]);
  });
});
