import moment from 'moment';
import { z } from 'zod';

import type { Reminder, ReminderKind, ReminderUpdate } from '../api/schema';
import { i18n } from '../i18n';
import { DATE_FORMAT, TIME_FORMAT } from '../utils/dates';
import { nameSchema } from '../utils/textSchemas';
import { combineDateAndTime } from './reminderSchedule';

export const REMINDER_KINDS = [
  'inspection',
  'scheduled',
  'daily',
] as const satisfies ReminderKind[];
export const INTERVAL_RANGE = { min: 1, max: 365 };

const DEFAULT_INTERVAL_DAYS = 7;
const DEFAULT_TIME = '18:00';
const MAX_YEARS_AHEAD = 100;

const formFieldsSchema = z.object({
  kind: z.enum(REMINDER_KINDS),
  title: nameSchema,
  cabinetId: z.string().nullable(),
  intervalDays: z.string(),
  date: z.iso.date(),
  time: z.string(),
});

export type ReminderFormValues = z.infer<typeof formFieldsSchema>;

export function isValidInterval(text: string): boolean {
  const dayCount = Number(text);
  return (
    /^\d+$/.test(text.trim()) && dayCount >= INTERVAL_RANGE.min && dayCount <= INTERVAL_RANGE.max
  );
}

export function getDateAfterDays(dayCount: number): string {
  return moment().add(dayCount, 'days').format(DATE_FORMAT);
}

export function createFormValues(
  reminder: Reminder | undefined,
  defaultCabinetId: string | undefined,
): ReminderFormValues {
  const dueAt = reminder?.dueAt ? moment(reminder.dueAt) : undefined;
  return {
    kind: reminder?.kind ?? 'inspection',
    title: reminder?.title ?? '',
    cabinetId: reminder ? reminder.cabinetId : (defaultCabinetId ?? null),
    intervalDays: String(reminder?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
    date: dueAt?.format(DATE_FORMAT) ?? getDateAfterDays(DEFAULT_INTERVAL_DAYS),
    time: reminder?.timeOfDay ?? dueAt?.format(TIME_FORMAT) ?? DEFAULT_TIME,
  };
}

/** A past due time is valid only if it equals that of `initialValues`, as when it is overdue. */
export function createReminderFormSchema(
  initialValues: ReminderFormValues,
): typeof formFieldsSchema {
  return formFieldsSchema.superRefine(({ kind, intervalDays, date, time }, context) => {
    const addError = (name: keyof ReminderFormValues, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });

    if (kind === 'inspection' && !isValidInterval(intervalDays)) {
      addError('intervalDays', i18n.t('reminders:errors.interval', INTERVAL_RANGE));
    }
    if (kind === 'daily' || (date === initialValues.date && time === initialValues.time)) return;
    const dueAt = combineDateAndTime(date, time);
    if (dueAt.isBefore(moment())) {
      addError(dueAt.isSame(moment(), 'day') ? 'time' : 'date', i18n.t('reminders:errors.past'));
    } else if (dueAt.diff(moment(), 'years') >= MAX_YEARS_AHEAD) {
      addError('date', i18n.t('reminders:errors.tooDistant', { yearCount: MAX_YEARS_AHEAD }));
    }
  });
}

export function createReminderFields(values: ReminderFormValues): ReminderUpdate {
  const { kind, title, cabinetId, intervalDays, date, time } = values;
  return {
    kind,
    title,
    cabinetId,
    intervalDays: kind === 'inspection' ? Number(intervalDays) : null,
    dueAt: kind === 'daily' ? null : combineDateAndTime(date, time).toISOString(),
    timeOfDay: kind === 'daily' ? time : null,
  };
}
