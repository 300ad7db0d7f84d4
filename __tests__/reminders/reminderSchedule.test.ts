import openApi from '../../server/openapi.json';
import { planNotifications } from '../../src/notifications/planNotifications';
import { describeReminder } from '../../src/reminders/describeReminder';
import { findNextReminder, getDueTime, isReminderDone } from '../../src/reminders/reminderSchedule';
import { INTERVAL_RANGE } from '../../src/reminders/reminderSchema';
import { createDailyReminder, createReminder } from '../support/careFactories';

/** A Saturday, 07:00 in Berlin. Daylight saving time starts on the next day. */
const NOW = Date.parse('2027-03-27T06:00:00Z');

const planTriggers = (reminder, time = NOW) =>
  planNotifications([reminder], [], time).map(({ trigger }) => trigger);

test.each([
  ['2027-03-27T05:00:00Z', 'Inspect today'],
  ['2027-03-27T22:59:00Z', 'Inspect today'],
  ['2027-03-27T23:00:00Z', 'Inspect tomorrow'],
  ['2027-03-29T22:00:00Z', 'Inspect in 3 days'],
])('the countdown to %s counts calendar days', (dueAt, expected) => {
  expect(describeReminder(createReminder({ dueAt }), NOW).title).toBe(expected);
});

test('an overdue reminder says so', () => {
  const reminder = createReminder({ dueAt: '2027-03-26T22:00:00Z' });
  expect(describeReminder(reminder, NOW).overdueLabel).toBe('1 day overdue');
});

test('an overdue reminder sorts first', () => {
  const overdue = createReminder({ dueAt: '2027-03-20T10:00:00Z' });
  expect(findNextReminder([createDailyReminder(), overdue], NOW)).toBe(overdue);
});

test('the next reminder is not one that is done', () => {
  const upcoming = createReminder({ dueAt: '2027-04-20T10:00:00Z' });
  const daily = createDailyReminder({ lastCompletedOn: '2027-03-27' });
  expect(findNextReminder([daily, upcoming], NOW)).toBe(upcoming);
});

test.each([
  ['2027-03-27T12:00:00Z', '2027-03-27T07:00:00Z'],
  ['2027-03-28T12:00:00Z', '2027-03-28T06:00:00Z'],
])('on %s, 08:00 in Berlin is %s', (time, expected) => {
  expect(getDueTime(createDailyReminder(), Date.parse(time))).toBe(Date.parse(expected));
});

test('a daily reminder is done until local midnight', () => {
  const reminder = createDailyReminder({ lastCompletedOn: '2027-03-27' });
  expect(isReminderDone(reminder, Date.parse('2027-03-27T22:59:00Z'))).toBe(true);
  expect(isReminderDone(reminder, Date.parse('2027-03-27T23:00:00Z'))).toBe(false);
});

test('a daily reminder has one repeating trigger', () => {
  expect(planTriggers(createDailyReminder())).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
});

test.each(['inspection', 'scheduled'])('a reminder of kind %s notifies at its due time', (kind) => {
  const dueAt = '2027-04-20T10:00:00Z';
  expect(planTriggers(createReminder({ kind, dueAt }))).toEqual([
    { type: 'date', timestamp: Date.parse(dueAt) },
  ]);
});

test('a daily reminder that is done before its time skips today', () => {
  expect(planTriggers(createDailyReminder({ lastCompletedOn: '2027-03-27' }))).toEqual([
    ...[1, 2, 3, 4, 5, 6].map((weekday) => ({ type: 'weekly', weekday, hour: 8, minute: 0 })),
    { type: 'date', timestamp: Date.parse('2027-04-03T06:00:00Z') },
  ]);
});

test('a daily reminder that is done repeats daily again after its time', () => {
  const reminder = createDailyReminder({ lastCompletedOn: '2027-03-27' });
  expect(planTriggers(reminder, NOW + 7_200_000)).toEqual([{ type: 'daily', hour: 8, minute: 0 }]);
});

test.each([
  { dueAt: '2027-03-20T10:00:00Z' },
  { dueAt: '2027-04-20T10:00:00Z', kind: 'scheduled', done: true },
])('the reminder %j has no notification', (fields) => {
  expect(planTriggers(createReminder(fields))).toEqual([]);
});

test('only the nearest 64 notifications are planned', () => {
  const reminders = Array.from({ length: 70 }, (_, index) =>
    createReminder({ id: index, dueAt: new Date(NOW + (index + 1) * 60_000).toISOString() }),
  );
  const notifications = planNotifications(reminders.toReversed(), [], NOW);
  expect(notifications.map(({ reminderId }) => reminderId)).toEqual([...Array(64).keys()]);
});

test('the interval limits equal those of the API', () => {
  const [{ minimum, maximum }] =
    openApi.components.schemas.ReminderCreate.properties.intervalDays.anyOf;
  expect(INTERVAL_RANGE).toEqual({ min: minimum, max: maximum });
});
