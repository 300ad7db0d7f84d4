import { screen } from '@testing-library/react-native';

import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { pressButton, pressByRole, renderApp } from '../support/renderApp';

async function openSettings(permission) {
  const { push } = await renderApp({ push: new FakePushGateway(permission) });
  await pressByRole('tab', 'More');
  await pressButton(/^Settings/);
  return push;
}

function getPermissionRow() {
  return screen.getByRole('button', { name: /^Notifications/ });
}

test.each([
  ['granted', /On\b/],
  ['denied', /Off\b/],
  ['undetermined', /Not set up/],
])('Settings shows the permission %s', async (permission, expected) => {
  await openSettings(permission);
  expect(getPermissionRow()).toHaveTextContent(expected);
});

test('an undetermined permission is requested, and the answer is shown', async () => {
  await openSettings('undetermined');
  await pressButton(/^Notifications/);
  expect(getPermissionRow()).toHaveTextContent(/On\b/);
});

test.each(['granted', 'denied'])('the permission %s opens system settings', async (permission) => {
  const push = await openSettings(permission);
  await pressButton(/^Notifications/);
  expect(push.calls).toContainEqual({ method: 'openSystemSettings' });
});
