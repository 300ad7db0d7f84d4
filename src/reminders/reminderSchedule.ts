import moment from 'moment';

import type { Reminder } from '../api/schema';
import { DATE_FORMAT, TIME_FORMAT } from '../utils/dates';

export const REMINDER_GROUPS = ['overdue', 'today', 'upcoming', 'done'] as const;
export type ReminderGroup = (typeof REMINDER_GROUPS)[number];

export function combineDateAndTime(date: string, time: string): moment.Moment {
  return moment(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`);
}

/** A daily reminder is due at its time on the phone's current date, even if that has passed. */
export function getDueTime({ dueAt, timeOfDay }: Reminder, currentTime: number): number {
  if (timeOfDay === null) return moment(dueAt).valueOf();
  return combineDateAndTime(moment(currentTime).format(DATE_FORMAT), timeOfDay).valueOf();
}

/** Counts calendar days on the phone's clock. The result is negative for an overdue reminder. */
export function countDaysUntilDue(reminder: Reminder, currentTime: number): number {
  const dueDay = moment(getDueTime(reminder, currentTime)).startOf('day');
  return Math.round(dueDay.diff(moment(currentTime).startOf('day'), 'days', true));
}

/** A recurring reminder is done for the day of its last completion. */
export function isReminderDone(reminder: Reminder, currentTime: number): boolean {
  if (reminder.kind === 'scheduled') return reminder.done;
  const isCompletedToday = reminder.lastCompletedOn === moment(currentTime).format(DATE_FORMAT);
  if (reminder.kind === 'daily') return isCompletedToday;
  return isCompletedToday && countDaysUntilDue(reminder, currentTime) > 0;
}

function getGroup(reminder: Reminder, currentTime: number): ReminderGroup {
  if (reminder.done) return 'done';
  const dayCount = countDaysUntilDue(reminder, currentTime);
  if (dayCount < 0) return 'overdue';
  return dayCount === 0 ? 'today' : 'upcoming';
}

/** Each group is sorted by due time. */
export function groupReminders(
  reminders: Reminder[],
  currentTime: number,
): Record<ReminderGroup, Reminder[]> {
  const groups: Record<ReminderGroup, Reminder[]> = {
    overdue: [],
    today: [],
    upcoming: [],
    done: [],
  };
  reminders
    .map((reminder) => ({ reminder, dueTime: getDueTime(reminder, currentTime) }))
    .sort((first, second) => first.dueTime - second.dueTime)
    .forEach(({ reminder }) => groups[getGroup(reminder, currentTime)].push(reminder));
  return groups;
}

export function findNextReminder(reminders: Reminder[], currentTime: number): Reminder | undefined {
  const { overdue, today, upcoming } = groupReminders(reminders, currentTime);
  return (
    overdue[0] ?? today.find((reminder) => !isReminderDone(reminder, currentTime)) ?? upcoming[0]
  );
}

/** Returns `reminder` as the server will after a completion at `currentTime`. */
export function applyCompletion(reminder: Reminder, currentTime: number): Reminder {
  const { kind, intervalDays, dueAt } = reminder;
  return {
    ...reminder,
    done: kind === 'scheduled',
    lastCompletedOn: moment(currentTime).format(DATE_FORMAT),
    dueAt: intervalDays ? moment.utc(currentTime).add(intervalDays, 'days').toISOString() : dueAt,
  };
}
