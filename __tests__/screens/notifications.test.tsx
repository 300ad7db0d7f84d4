import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { endSession } from '../../src/auth/session';
import { createAlert, createReminder, mockAlertRoutes } from '../support/careFactories';
import { createCabinet } from '../support/factories';
import {
  advanceTime,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
} from '../support/renderApp';

beforeEach(() => {
  mockApi.onGet('/cabinets').reply(200, [createCabinet()]);
  mockApi.onGet('/reminders').reply(200, [createReminder()]);
  mockApi.onPatch('/alerts/alert-1').reply(200);
});

async function returnToForeground() {
  await act(async () => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));
  await advanceTime(10);
}

describe('a new alert', () => {
  let push;

  beforeEach(async () => {
    const alerts = [];
    mockAlertRoutes(mockApi, alerts);
    ({ push } = await renderApp());
    alerts.push(createAlert());
    await advanceTime(31_000);
  });

  test('notifies once in two polls', () => {
    expect(push.presented).toMatchObject([{ title: 'Humidity reached 85\u00a0%' }]);
  });

  test('counts on the tab', () => {
    expect(screen.getByRole('tab', { name: 'Reminders, 1 unread alert' })).toBeOnTheScreen();
  });
});

test('without the permission, an alert shows in the app', async () => {
  const { push } = await renderApp({ push: new FakePushGateway('denied') });
  await act(async () => push.emitAlert());
  expect(await screen.findByText(/Humidity reached 85/)).toBeOnTheScreen();
});

test('the feed shows the value, limit and time of an alert', async () => {
  mockAlertRoutes(mockApi, [createAlert()]);
  await renderApp();
  await pressByRole('tab', /Reminders/);
  expect(await screen.findByTestId('alert-row')).toHaveTextContent(
    /Humidity reached 85\s%Study humidor · above 75\s% · 12\smin\sago/,
  );
});

test('pressing an alert marks it read and opens its cabinet', async () => {
  mockAlertRoutes(mockApi, [createAlert()]);
  await renderApp();
  await pressByRole('tab', /Reminders/);
  await pressButton(/Humidity reached/);
  expect(getRequestBodies('patch', '/alerts/alert-1')).toEqual([{ read: true }]);
  expect(screen.getByTestId('climate-panel')).toBeOnTheScreen();
});

test('Mark all read covers only the alerts that were shown', async () => {
  mockAlertRoutes(mockApi, [createAlert({ sequence: 1 }), createAlert({ sequence: 2 })]);
  await renderApp();
  await pressByRole('tab', /Reminders/);
  await pressButton('Mark all read');
  expect(getRequestBodies('post', '/alerts/read')).toEqual([{ throughSequence: 2 }]);
});

test('an unread alert below many reminders is repeated at the top', async () => {
  const reminders = [1, 2, 3, 4, 5].map((index) => createReminder({ id: `reminder-${index}` }));
  mockApi.onGet('/reminders').reply(200, reminders);
  mockAlertRoutes(mockApi, [createAlert()]);
  await renderApp();
  await pressByRole('tab', /Reminders/);
  await pressButton('View');
  expect(screen.getByTestId('climate-panel')).toBeOnTheScreen();
});

test('a cold start from an alert opens its cabinet', async () => {
  const push = new FakePushGateway();
  push.launchSubject = { type: 'alert', alertId: 'alert-1', cabinetId: 'cabinet-1' };
  await renderApp({ push });
  expect(await screen.findByTestId('climate-panel')).toBeOnTheScreen();
});

test('a cold start from a reminder opens the reminders', async () => {
  const push = new FakePushGateway();
  push.launchSubject = { type: 'reminder', reminderId: 'reminder-1' };
  await renderApp({ push });
  expect(await screen.findByText('Coming up')).toBeOnTheScreen();
});

test('notifications are reconciled at each foreground', async () => {
  const { push } = await renderApp();
  await waitFor(() => expect(push.scheduled).toMatchObject([{ reminderId: 'reminder-1' }]));
  mockApi.onGet('/reminders').reply(200, [createReminder({ id: 'reminder-2' })]);
  await returnToForeground();
  expect(push.scheduled).toMatchObject([{ reminderId: 'reminder-2' }]);
});

test('the permission is requested from the banner, not at launch', async () => {
  const { push } = await renderApp({ push: new FakePushGateway('undetermined') });
  expect(push.permission).toBe('undetermined');
  await pressButton('Turn on');
  expect(push.scheduled).toHaveLength(1);
});

test('after a denial, reminders show with a banner that opens system settings', async () => {
  const { push } = await renderApp({ push: new FakePushGateway('denied') });
  await pressByRole('tab', /Reminders/);
  expect(await screen.findByText('Inspect in 3 days')).toBeOnTheScreen();
  await pressButton('Settings');
  expect(push.calls).toContainEqual({ method: 'openSystemSettings' });
});

test('a permission granted in system settings applies at the next foreground', async () => {
  const { push } = await renderApp({ push: new FakePushGateway('denied') });
  push.permission = 'granted';
  await returnToForeground();
  expect(push.scheduled).toHaveLength(1);
});

test.each([false, true])(
  'ending the session (expired: %s) clears all',
  async (isSessionExpired) => {
    const { push } = await renderApp();
    await waitFor(() =>
      expect(push).toMatchObject({ token: 'token-1', scheduled: [expect.anything()] }),
    );
    await act(() => endSession({ isSessionExpired }));
    await advanceTime(10);
    expect(push).toMatchObject({ token: undefined, scheduled: [] });
  },
);
