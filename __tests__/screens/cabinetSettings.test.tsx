import { screen } from '@testing-library/react-native';

import {
  CABINET_URL,
  finishCommand,
  listSentCommands,
  openCabinetSettings,
  updateCabinet,
} from '../support/cabinets';
import { createUser } from '../support/factories';
import {
  advanceTime,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
} from '../support/renderApp';

const getSyncPill = () => screen.getByTestId('sync-state');

test('a stepped target is Pending until the cabinet acknowledges it', async () => {
  await openCabinetSettings();
  await pressButton('Increase: Target humidity');
  await pressButton('Save');
  expect(listSentCommands()).toEqual([
    { type: 'setTargets', payload: { targetTempC: 18, targetHumidity: 70 } },
  ]);
  expect(getSyncPill()).toHaveTextContent(/Pending/);
  await finishCommand('acked');
  expect(getSyncPill()).toHaveTextContent(/Synced/);
});

describe('after a timeout', () => {
  beforeEach(async () => {
    await openCabinetSettings();
    await fillField('Target humidity', '72');
    await fillField('Upper humidity limit', '78');
    await pressButton('Save');
    await finishCommand('timeout', { settingsState: 'failed' });
  });

  test('the target is restored', () => {
    expect(screen.getByLabelText('Target humidity')).toHaveDisplayValue('69');
  });

  test('the saved threshold stays', () => {
    expect(screen.getByLabelText('Upper humidity limit')).toHaveDisplayValue('78');
  });

  test('the failure is shown', () => {
    expect(getSyncPill()).toHaveTextContent(/Not applied/);
    expect(screen.getByText('Cabinet did not respond')).toBeOnTheScreen();
  });
});

test('a pending target is still shown after the screen is reopened', async () => {
  await openCabinetSettings();
  await fillField('Target humidity', '72');
  await pressButton('Save');
  await pressButton('Go back');
  await pressButton('Cabinet settings');
  expect(screen.getByLabelText('Target humidity')).toHaveDisplayValue('72');
});

test('an offline cabinet saves its changed name and threshold without a command', async () => {
  await openCabinetSettings({ online: false });
  await fillField('Name', ' Library ');
  await fillField('Lower temperature limit', '-2.5');
  await pressButton('Save');
  expect(getRequestBodies('patch', CABINET_URL)).toEqual([{ name: 'Library', tempAlertMin: -2.5 }]);
  expect(listSentCommands()).toEqual([]);
});

test('an offline cabinet has its targets disabled', async () => {
  await openCabinetSettings({ online: false });
  expect(screen.getByLabelText('Target humidity')).toBeDisabled();
  expect(getSyncPill()).toHaveTextContent(/Offline/);
});

test.each([
  ['Target temperature', '25.1', 'Enter a value from 10 to 25 °C.'],
  ['Target humidity', '49', 'Enter a value from 50 to 80 %.'],
  ['Target humidity', '', 'Enter a number.'],
  ['Lower humidity limit', '75', 'The lower limit must be below the upper limit.'],
])('%s %j is refused', async (label, text, message) => {
  await openCabinetSettings();
  await fillField(label, text);
  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([...listSentCommands(), ...mockApi.history.patch]).toEqual([]);
});

test('correcting the upper limit clears the order error', async () => {
  await openCabinetSettings();
  await fillField('Lower humidity limit', '76');
  await pressButton('Save');
  await fillField('Upper humidity limit', '80');
  expect(screen.queryByText(/The lower limit must be below/)).toBeNull();
});

test('a target outside its alert range gets a warning', async () => {
  await openCabinetSettings();
  await fillField('Target humidity', '78');
  expect(screen.getByText('This target is outside your alert range.')).toBeOnTheScreen();
});

test('a failed save keeps the edits', async () => {
  await openCabinetSettings();
  mockApi.onPatch(CABINET_URL).networkError();
  await fillField('Name', 'Library');
  await pressButton('Save');
  expect(screen.getByText(/Vitrine can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Library');
});

test('a poll updates untouched fields and keeps edited ones', async () => {
  await openCabinetSettings();
  await fillField('Target humidity', '72');
  updateCabinet({ targetTempC: 16, targetHumidity: 65 });
  await advanceTime(15_100);
  expect(screen.getByLabelText('Target temperature')).toHaveDisplayValue('16');
  expect(screen.getByLabelText('Target humidity')).toHaveDisplayValue('72');
});

test('a number input has no padding that would clip its digits', async () => {
  await openCabinetSettings();
  expect(screen.getByLabelText('Target humidity')).toHaveStyle({ paddingLeft: 0, paddingRight: 0 });
});

test('leaving with edits asks first', async () => {
  await openCabinetSettings();
  await fillField('Name', 'Library');
  await pressButton('Go back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a change of unit', () => {
  beforeEach(async () => {
    await openCabinetSettings();
    mockApi.onPatch('/me').reply(200, createUser({ unit: 'F' }));
    await fillField('Target temperature', '20');
    await pressByRole('radio', '°F');
  });

  test('is saved to the account', () => {
    expect(getRequestBodies('patch', '/me')).toEqual([{ unit: 'F' }]);
  });

  test('converts a typed target', () => {
    expect(screen.getByLabelText('Target temperature')).toHaveDisplayValue('68');
  });
});

test('the confirmation of a removal names what is deleted', async () => {
  await openCabinetSettings();
  await pressButton('Remove cabinet');
  expect(screen.getByText(/reminders are deleted\. Its items stay/)).toBeOnTheScreen();
});

test('a removal returns to Home without asking about unsaved edits', async () => {
  await openCabinetSettings();
  mockApi.onDelete(CABINET_URL).reply(204);
  await fillField('Name', 'Library');
  await pressButton('Remove cabinet');
  mockApi.onGet('/cabinets').reply(200, []);
  await pressButton('Remove cabinet');
  expect(await screen.findByText('Add your first cabinet')).toBeOnTheScreen();
});
