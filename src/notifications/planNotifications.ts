import moment from 'moment';

import type { Reminder } from '../api/schema';
import type { NotificationTrigger, ReminderNotification } from '../gateways/pushGateway';
import { i18n } from '../i18n';
import { getDueTime, isReminderDone } from '../reminders/reminderSchedule';
import type { CabinetLabel } from '../reminders/useCabinetLabels';
import { joinDetails } from '../utils/details';

/** iOS keeps no more pending notifications for one app. */
const MAX_SCHEDULED_COUNT = 64;
const DAYS_PER_WEEK = 7;

interface Occurrence {
  trigger: NotificationTrigger;
  firstFireTime: number;
}

/** Returns the notifications that should be scheduled at `currentTime`, nearest first. */
export function planNotifications(
  reminders: Reminder[],
  cabinets: CabinetLabel[],
  currentTime: number,
): ReminderNotification[] {
  return reminders
    .flatMap((reminder) =>
      listOccurrences(reminder, currentTime).map((occurrence, index) => ({
        ...occurrence,
        reminder,
        index,
      })),
    )
    .sort((first, second) => first.firstFireTime - second.firstFireTime)
    .slice(0, MAX_SCHEDULED_COUNT)
    .map(({ reminder, trigger, index }) => ({
      id: `${reminder.id}/${index}`,
      reminderId: reminder.id,
      title: reminder.title,
      body: joinDetails(
        cabinets.find(({ id }) => id === reminder.cabinetId)?.name,
        i18n.t(`reminders:notificationBody.${reminder.kind}`),
      ),
      trigger,
    }));
}

function listOccurrences(reminder: Reminder, currentTime: number): Occurrence[] {
  const dueTime = getDueTime(reminder, currentTime);
  const isUpcoming = dueTime > currentTime;
  if (reminder.kind !== 'daily') {
    return isUpcoming && !reminder.done ? [createSingleOccurrence(dueTime)] : [];
  }

  const [hour = 0, minute = 0] = (reminder.timeOfDay ?? '').split(':').map(Number);
  const addDays = (dayCount: number): number => moment(dueTime).add(dayCount, 'days').valueOf();
  if (!isUpcoming || !isReminderDone(reminder, currentTime)) {
    const firstFireTime = isUpcoming ? dueTime : addDays(1);
    return [{ trigger: { type: 'daily', hour, minute }, firstFireTime }];
  }

  // A daily trigger cannot skip today. Weekly triggers cover the six other weekdays, and a single
  // one covers this weekday next week. The first reconciliation after today's time undoes this.
  const otherWeekdays = Array.from({ length: DAYS_PER_WEEK - 1 }, (_, index): Occurrence => {
    const firstFireTime = addDays(index + 1);
    const weekday = moment(firstFireTime).day() + 1;
    return { trigger: { type: 'weekly', weekday, hour, minute }, firstFireTime };
  });
  return [...otherWeekdays, createSingleOccurrence(addDays(DAYS_PER_WEEK))];
}

function createSingleOccurrence(timestamp: number): Occurrence {
  return { trigger: { type: 'date', timestamp }, firstFireTime: timestamp };
}
