import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { getDateAfterDays, isValidInterval, type ReminderFormValues } from './reminderSchema';

/** Keeps the form's date one interval from today, until the user picks another date. */
export function useSuggestedDueDate(
  { control, getValues, setValue }: UseFormReturn<ReminderFormValues>,
  { isEnabled }: { isEnabled: boolean },
): void {
  const intervalDays = useWatch({ control, name: 'intervalDays' });
  const suggestedDate = useRef(getValues('date'));

  useEffect(() => {
    if (!isEnabled || !isValidInterval(intervalDays)) return;
    const date = getDateAfterDays(Number(intervalDays));
    if (getValues('date') === suggestedDate.current) setValue('date', date);
    suggestedDate.current = date;
  }, [intervalDays, isEnabled, getValues, setValue]);
}
