import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';

import type { Cabinet, SettingsState } from '../api/schema';
import { i18n } from '../i18n';
import { getErrorMessage } from '../i18n/errorMessages';
import { showSnackbar } from '../store/feedbackStore';
import { useUpdateCabinet } from './cabinetMutations';
import { useClimateFormat } from './climateFormat';
import {
  createSettingsSchema,
  getCabinetUpdate,
  getSettingsValues,
  type SettingsValues,
} from './settingsSchema';
import { useCabinetCommand } from './useCabinetCommand';

interface SettingsForm {
  control: Control<SettingsValues>;
  settingsState: SettingsState;
  isDirty: boolean;
  isSaving: boolean;
  submitSettings: () => Promise<void>;
}

/** Fields that the user has not edited follow `cabinet`, which restores them after a timeout. */
export function useSettingsForm(cabinet: Cabinet): SettingsForm {
  const update = useUpdateCabinet(cabinet.id);
  const { pendingPayload, sendCommand } = useCabinetCommand(cabinet.id, 'setTargets');
  const savedValues = { ...getSettingsValues(cabinet), ...pendingPayload };
  const { control, handleSubmit, reset, formState } = useForm<SettingsValues>({
    resolver: zodResolver(createSettingsSchema(useClimateFormat())),
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });

  async function saveSettings(values: SettingsValues): Promise<void> {
    const changes = getCabinetUpdate(savedValues, values);
    try {
      if (Object.keys(changes).length > 0) await update.mutateAsync(changes);
    } catch (error) {
      showSnackbar(getErrorMessage(error));
      return;
    }
    const { targetTempC, targetHumidity } = values;
    if (targetTempC !== savedValues.targetTempC || targetHumidity !== savedValues.targetHumidity) {
      sendCommand({ targetTempC, targetHumidity });
    } else {
      showSnackbar(i18n.t('cabinets:settings.saved'));
    }
    reset(values, { keepDirtyValues: false });
  }

  return {
    control,
    settingsState: pendingPayload ? 'pending' : cabinet.settingsState,
    isDirty: Object.keys(formState.dirtyFields).length > 0,
    isSaving: update.isPending,
    submitSettings: handleSubmit(saveSettings),
  };
}
