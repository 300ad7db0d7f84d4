import moment from 'moment';

import type { Reminder } from '../api/schema';
import { getFormatters } from '../hooks/useFormatters';
import { i18n } from '../i18n';
import { countDaysUntilDue, getDueTime } from './reminderSchedule';

interface ReminderText {
  title: string;
  /** An inspection's own title, since its countdown is the `title`. */
  note?: string;
  schedule: string;
  /** Present only if the reminder is overdue. */
  overdueLabel?: string;
}

export function describeReminder(reminder: Reminder, currentTime: number): ReminderText {
  const t = i18n.getFixedT(null, 'reminders');
  const { formatDate } = getFormatters();
  const dueTime = getDueTime(reminder, currentTime);
  const dayCount = countDaysUntilDue(reminder, currentTime);
  const isOverdue = dayCount < 0 && !reminder.done;
  const overdueLabel = isOverdue ? t('overdueBy', { count: -dayCount }) : undefined;
  const { title } = reminder;

  switch (reminder.kind) {
    case 'inspection': {
      const schedule = t('interval', { count: reminder.intervalDays ?? 0 });
      if (isOverdue) return { title, schedule, overdueLabel };
      return { title: describeCountdown(dayCount), note: title, schedule };
    }
    case 'scheduled': {
      const formatName = moment(dueTime).isSame(currentTime, 'year') ? 'dayMonthTime' : 'date';
      return { title, schedule: formatDate(dueTime, formatName), overdueLabel };
    }
    case 'daily':
      return { title, schedule: t('dailyAt', { time: formatDate(dueTime, 'time') }) };
  }
}

function describeCountdown(dayCount: number): string {
  if (dayCount === 0) return i18n.t('reminders:inspectToday');
  if (dayCount === 1) return i18n.t('reminders:inspectTomorrow');
  return i18n.t('reminders:inspectInDays', { dayCount });
}
