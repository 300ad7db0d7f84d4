import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { SelectField } from '../components/fields/SelectField';
import { FormTextField } from '../components/fields/TextField';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/errorMessages';
import type { ScreenProps } from '../navigation/types';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useDeleteReminder, useReminders, useSaveReminder } from '../reminders/reminderQueries';
import {
  createFormValues,
  createReminderFields,
  createReminderFormSchema,
  getDateAfterDays,
  type ReminderFormValues,
} from '../reminders/reminderSchema';
import type { ReminderTemplate } from '../reminders/reminderTemplates';
import { useCabinetLabels } from '../reminders/useCabinetLabels';
import { useSuggestedDueDate } from '../reminders/useSuggestedDueDate';
import { requestConfirmation, showSnackbar } from '../store/feedbackStore';
import { pickChangedFields } from '../utils/objects';
import { ScheduleFields } from './reminderForm/ScheduleFields';
import { TemplateChips } from './reminderForm/TemplateChips';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>): ReactElement {
  const { t } = useTranslation(['reminders', 'common']);
  const isOnline = useIsOnline();
  const cabinets = useCabinetLabels();
  const { permission, changePermission } = useNotificationPermission();
  // A snapshot, so that a refetch does not change the form.
  const [reminder] = useState(
    useReminders().data?.find(({ id }) => id === route.params?.reminderId),
  );
  const onlyCabinetId = cabinets.length === 1 ? cabinets[0]?.id : undefined;
  const [initialValues] = useState(() =>
    createFormValues(reminder, route.params?.cabinetId ?? onlyCabinetId),
  );
  const saveMutation = useSaveReminder(reminder?.id);
  const deleteMutation = useDeleteReminder();

  const form = useForm<ReminderFormValues>({
    resolver: zodResolver(createReminderFormSchema(initialValues)),
    defaultValues: initialValues,
  });
  const { control, handleSubmit, setValue, formState } = form;
  useSuggestedDueDate(form, { isEnabled: !reminder });
  const { field: cabinetField } = useController({ control, name: 'cabinetId' });
  const closeForm = useDiscardPrompt(formState.isDirty);
  const showError = (error: Error): void => showSnackbar(getErrorMessage(error));

  function applyTemplate({ name, kind, intervalDays }: ReminderTemplate): void {
    const options = { shouldDirty: true, shouldValidate: true };
    setValue('title', t(`templates.${name}`), options);
    setValue('kind', kind, options);
    setValue('intervalDays', String(intervalDays), options);
    setValue('date', getDateAfterDays(intervalDays), options);
  }

  const saveReminder = handleSubmit((values) => {
    const fields = createReminderFields(values);
    const initialFields = reminder ? createReminderFields(initialValues) : {};
    saveMutation.mutate(pickChangedFields(initialFields, fields), {
      onError: showError,
      onSuccess() {
        closeForm();
        showSnackbar(t('saved'));
        if (permission === 'undetermined') void changePermission();
      },
    });
  });

  async function deleteReminder(reminderId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(reminderId, { onError: showError, onSuccess: () => closeForm() });
  }

  return (
    <Screen
      title={t(reminder ? 'form.editTitle' : 'form.newTitle')}
      footer={
        <Button
          label={t('common:save')}
          disabled={!isOnline || deleteMutation.isPending}
          isLoading={saveMutation.isPending}
          onPress={saveReminder}
        />
      }
    >
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="textSecondary" message={t('needsConnection')} />
      )}
      {cabinets.length > 0 && (
        <SelectField
          label={t('form.cabinet')}
          options={[
            { value: null, label: t('form.noCabinet') },
            ...cabinets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={cabinetField.value}
          onChange={cabinetField.onChange}
        />
      )}
      {!reminder && (
        <TemplateChips
          category={cabinets.find(({ id }) => id === cabinetField.value)?.category}
          onSelect={applyTemplate}
        />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('common:name')}
        placeholder={t('form.titlePlaceholder')}
        returnKeyType="done"
      />
      <ScheduleFields control={control} />
      {reminder && (
        <SettingsGroup>
          <SettingsRow
            isDestructive
            icon="trash-can-outline"
            label={t('delete.action')}
            onPress={() => deleteReminder(reminder.id)}
          />
        </SettingsGroup>
      )}
    </Screen>
  );
}
