import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '../../components/reminders/ReminderRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useReminders } from '../../reminders/reminderQueries';
import { findNextReminder } from '../../reminders/reminderSchedule';
import { useToggleReminder } from '../../reminders/useToggleReminder';

const CLOCK_INTERVAL_MS = 30_000;

export function NextReminder(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const { data: reminders = [] } = useReminders();
  const toggleReminder = useToggleReminder();
  const currentTime = useCurrentTime(CLOCK_INTERVAL_MS);
  const reminder = findNextReminder(reminders, currentTime);
  if (!reminder) return null;

  return (
    <>
      <SectionHeader title={t('nextUp')} />
      <ReminderRow reminder={reminder} currentTime={currentTime} onToggle={toggleReminder} />
    </>
  );
}
