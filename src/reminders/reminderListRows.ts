import type { DeviceAlert, Reminder } from '../api/schema';
import { groupReminders, REMINDER_GROUPS, type ReminderGroup } from './reminderSchedule';

/** How many reminders a collapsed group shows, which keeps the alerts within reach. */
const COLLAPSED_ROW_COUNTS: Record<ReminderGroup, number> = {
  overdue: Infinity,
  today: Infinity,
  upcoming: 5,
  done: 0,
};

export type ReminderListRow = { id: string } & (
  | { type: 'groupHeader'; group: ReminderGroup; reminderCount: number; isCollapsible: boolean }
  | { type: 'reminder'; reminder: Reminder }
  | { type: 'alertHeader' }
  | { type: 'alert'; alert: DeviceAlert }
);

export function createReminderRows(
  reminders: Reminder[],
  expandedGroups: Partial<Record<ReminderGroup, boolean>>,
  currentTime: number,
): ReminderListRow[] {
  const groups = groupReminders(reminders, currentTime);
  return REMINDER_GROUPS.flatMap((group): ReminderListRow[] => {
    const reminderCount = groups[group].length;
    if (reminderCount === 0) return [];
    const isCollapsible = reminderCount > COLLAPSED_ROW_COUNTS[group];
    const visibleCount = expandedGroups[group] ? reminderCount : COLLAPSED_ROW_COUNTS[group];
    return [
      { id: group, type: 'groupHeader', group, reminderCount, isCollapsible },
      ...groups[group]
        .slice(0, visibleCount)
        .map((reminder) => ({ id: reminder.id, type: 'reminder' as const, reminder })),
    ];
  });
}

export function createAlertRows(alerts: DeviceAlert[]): ReminderListRow[] {
  return [
    { id: 'alerts', type: 'alertHeader' },
    ...alerts.map((alert) => ({ id: alert.id, type: 'alert' as const, alert })),
  ];
}
