import { useNavigation } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Cabinet } from '../../api/schema';
import { useRemoveCabinet } from '../../cabinets/cabinetMutations';
import { useIsServerReachable } from '../../cabinets/cabinetQueries';
import { getConnectionStatus, getMetricValues } from '../../cabinets/cabinetStatus';
import { METRICS } from '../../cabinets/climateFormat';
import { useSettingsForm } from '../../cabinets/useSettingsForm';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/cabinets/ConnectionBanner';
import { FormTextField } from '../../components/fields/TextField';
import { Card, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { Text } from '../../components/Text';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/types';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { AlertRangeField } from './AlertRangeField';
import { SyncPill } from './SyncPill';
import { TargetStepper } from './TargetStepper';
import { UnitRow } from './UnitRow';

export function SettingsForm({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const { t } = useTranslation(['cabinets', 'common']);
  const navigation = useNavigation<ScreenProps<'CabinetSettings'>['navigation']>();
  const status = getConnectionStatus(cabinet, useIsServerReachable());
  const { control, settingsState, isDirty, isSaving, submitSettings } = useSettingsForm(cabinet);
  const closeScreen = useDiscardPrompt(isDirty);
  const removal = useRemoveCabinet(cabinet.id, () => closeScreen(navigation.popToTop));
  const isOffline = status !== 'online';

  async function saveSettings(): Promise<void> {
    Keyboard.dismiss();
    void Haptics.impactAsync();
    await submitSettings();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removal.title', { name: cabinet.name }),
      message: t('removal.message'),
      confirmLabel: t('removal.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, { onError: (error) => showSnackbar(getErrorMessage(error)) });
  }

  return (
    <Screen
      title={t('settings.title')}
      footer={
        <Button
          label={t('common:save')}
          isLoading={isSaving || removal.isPending}
          onPress={saveSettings}
        />
      }
    >
      <ConnectionBanner cabinetId={cabinet.id} status={status} />
      <FormTextField control={control} name="name" label={t('common:name')} />
      <Card $gap="md">
        <Row $justify="space-between" $gap="sm" $wrap>
          <Text role="heading" variant="bodyStrong">
            {t('settings.targets')}
          </Text>
          <SyncPill state={isOffline ? 'offline' : settingsState} />
        </Row>
        {METRICS.map((metric) => (
          <TargetStepper key={metric} control={control} metric={metric} disabled={isOffline} />
        ))}
      </Card>
      <Card $gap="md">
        <Text role="heading" variant="bodyStrong">
          {t('settings.alerts')}
        </Text>
        {METRICS.map((metric) => (
          <AlertRangeField
            key={metric}
            control={control}
            metric={metric}
            current={getMetricValues(cabinet, metric).current}
            isLive={!isOffline}
          />
        ))}
      </Card>
      <UnitRow />
      <SettingsGroup>
        <SettingsRow
          icon="wifi"
          label={t(cabinet.paired ? 'changeWifi' : 'pairAgain')}
          onPress={() => navigation.navigate('AddCabinet', { cabinetId: cabinet.id })}
        />
        <SettingsRow
          icon="trash-can-outline"
          label={t('removal.action')}
          isDestructive
          onPress={confirmRemoval}
        />
      </SettingsGroup>
    </Screen>
  );
}
