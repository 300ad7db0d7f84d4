import { act, screen } from '@testing-library/react-native';

import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { createDailyReminder, createReminder } from '../support/careFactories';
import { createCabinet } from '../support/factories';
import {
  advanceTime,
  fillField,
  getRequestBodies,
  mockApi,
  pressButton,
  pressByRole,
  renderApp,
  setOnline,
} from '../support/renderApp';

const COMPLETIONS_URL = '/reminders/reminder-1/completions';

const pressCheckbox = () => pressByRole('checkbox', /^Done:/);

beforeEach(() => {
  jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
  mockApi.onGet('/cabinets').reply(200, [createCabinet()]);
  mockApi.onGet('/reminders').reply(200, [createReminder()]);
});

async function openNewReminderForm(gateways) {
  const result = await renderApp(gateways);
  await pressByRole('tab', 'Reminders');
  await pressButton('Add reminder');
  return result;
}

test('a completed inspection counts down again before the server answers', async () => {
  mockApi.onPost(COMPLETIONS_URL).reply(() => new Promise(() => {}));
  await renderApp();
  await pressCheckbox();
  expect(screen.getByText('Inspect in 7 days')).toBeOnTheScreen();
});

test('a second press does not complete an inspection again', async () => {
  mockApi.onPost(COMPLETIONS_URL).reply(() => {
    const reminder = createReminder({ lastCompletedOn: '2027-01-10' });
    mockApi.onGet('/reminders').reply(200, [reminder]);
    return [201, reminder];
  });
  await renderApp();
  await pressCheckbox();
  await advanceTime(1000);
  await pressCheckbox();
  expect(getRequestBodies('post', COMPLETIONS_URL)).toMatchObject([{ completedOn: '2027-01-10' }]);
});

test('a failed completion is reverted, and its retry repeats the id', async () => {
  mockApi.onPost(COMPLETIONS_URL).networkError();
  await renderApp();
  await pressCheckbox();
  await advanceTime(1000);
  expect(screen.getByText('Inspect in 3 days')).toBeOnTheScreen();
  await pressCheckbox();
  const [first, second] = getRequestBodies('post', COMPLETIONS_URL);
  expect(second.id).toBe(first.id);
});

test('marking done offline asks for a connection', async () => {
  await renderApp();
  await setOnline(false);
  await pressCheckbox();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(getRequestBodies('post', COMPLETIONS_URL)).toEqual([]);
});

test('a daily reminder that is done can be reopened', async () => {
  mockApi.onGet('/reminders').reply(200, [createDailyReminder({ lastCompletedOn: '2027-01-10' })]);
  await renderApp();
  await pressByRole('tab', 'Reminders');
  await pressCheckbox();
  expect(getRequestBodies('patch', '/reminders/reminder-1')).toEqual([{ done: false }]);
});

test('a suggestion fills the form', async () => {
  await openNewReminderForm();
  await pressButton('Refill the reservoir');
  await pressButton('Save');
  expect(getRequestBodies('post', '/reminders')).toMatchObject([
    { title: 'Refill the reservoir', intervalDays: 14, dueAt: '2027-01-24T17:00:00.000Z' },
  ]);
});

test('a new inspection defaults to 7 days', async () => {
  await openNewReminderForm();
  expect(screen.getByLabelText('Days between inspections')).toHaveDisplayValue('7');
});

test('a scheduled reminder has a due time and no interval', async () => {
  await openNewReminderForm();
  await fillField('Name', 'Replace the filter');
  await pressByRole('radio', 'Once');
  await pressButton('Save');
  expect(getRequestBodies('post', '/reminders')).toMatchObject([
    { kind: 'scheduled', dueAt: '2027-01-17T17:00:00.000Z', intervalDays: null },
  ]);
});

test('the first due date of a new inspection follows its interval', async () => {
  await openNewReminderForm();
  await fillField('Days between inspections', '3');
  expect(screen.getByText('Jan 13, 2027')).toBeOnTheScreen();
});

test('saving the first reminder asks for the permission', async () => {
  mockApi.onPost('/reminders').reply(201, createReminder({ id: 'reminder-2' }));
  const { push } = await openNewReminderForm({ push: new FakePushGateway('undetermined') });
  await fillField('Name', 'Look inside');
  await pressButton('Save');
  expect(push.calls).toContainEqual({ method: 'requestPermission' });
});

test('an interval of 0 is refused', async () => {
  await openNewReminderForm();
  await fillField('Name', 'Look inside');
  await fillField('Days between inspections', '0');
  await pressButton('Save');
  expect(screen.getByText('Enter a whole number from 1 to 365.')).toBeOnTheScreen();
});

test('a past date is refused', async () => {
  const { datePicker } = await openNewReminderForm();
  await fillField('Name', 'Look inside');
  await pressButton(/Next inspection/);
  await act(async () => datePicker.openDialog.mock.lastCall[0].onChange(new Date('2027-01-09')));
  await pressButton('Save');
  expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
});

test('editing an overdue reminder sends only the changed field', async () => {
  mockApi.onGet('/reminders').reply(200, [createReminder({ dueAt: '2027-01-05T10:00:30Z' })]);
  await renderApp();
  await pressButton(/Routine inspection/);
  await fillField('Name', 'Look inside');
  await pressButton('Save');
  expect(getRequestBodies('patch', '/reminders/reminder-1')).toEqual([{ title: 'Look inside' }]);
});

test('deleting a reminder cancels its notification', async () => {
  mockApi.onDelete('/reminders/reminder-1').reply(204);
  const { push } = await renderApp();
  await pressButton(/Routine inspection/);
  expect(push.scheduled).toHaveLength(1);
  mockApi.onGet('/reminders').reply(200, []);
  await pressButton('Delete reminder');
  await pressButton('Delete');
  expect(push.scheduled).toEqual([]);
});
