import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { FormTextField } from '../../components/fields/TextField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { REMINDER_KINDS, type ReminderFormValues } from '../../reminders/reminderSchema';

export function ScheduleFields({
  control,
}: {
  control: Control<ReminderFormValues>;
}): ReactElement {
  const { t } = useTranslation('reminders');
  const { field } = useController({ control, name: 'kind' });
  const kind = field.value;

  return (
    <>
      <Field label={t('form.kind')} hint={t(`kindHints.${kind}`)}>
        <SegmentedControl
          label={t('form.kind')}
          options={REMINDER_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
          value={kind}
          onChange={field.onChange}
        />
      </Field>
      {kind === 'inspection' && (
        <FormTextField
          control={control}
          name="intervalDays"
          label={t('form.interval')}
          inputMode="numeric"
          isMonospace
          selectTextOnFocus
        />
      )}
      {kind !== 'daily' && (
        <FormDateField
          control={control}
          name="date"
          label={t(kind === 'inspection' ? 'form.nextInspection' : 'form.date')}
        />
      )}
      <FormDateField control={control} name="time" mode="time" label={t('form.time')} />
    </>
  );
}
