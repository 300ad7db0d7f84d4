import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../auth/useDeleteAccount';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { IconTile } from '../components/IconTile';
import { Column } from '../components/layout';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { Text } from '../components/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import { getErrorMessage } from '../i18n/errorMessages';
import type { ScreenProps } from '../navigation/types';
import { requestConfirmation } from '../store/feedbackStore';

const DELETED_DATA = [
  { key: 'collection', icon: 'archive-outline' },
  { key: 'cabinets', icon: 'fridge-outline' },
  { key: 'history', icon: 'chart-line' },
  { key: 'phone', icon: 'cellphone' },
] as const;

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount();
  }

  const footer = (
    <Column $gap="md">
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="textSecondary" message={t('deletion.offline')} />
      )}
      {isOnline && error && (
        <Banner
          icon="alert-circle-outline"
          color="danger"
          message={t('deletion.failed', { reason: getErrorMessage(error) })}
        />
      )}
      <Button
        isDestructive
        label={t('deletion.action')}
        isLoading={isPending}
        disabled={!isOnline}
        onPress={confirmDeletion}
      />
    </Column>
  );

  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Text variant="statement">{t('deletion.statement')}</Text>
      <ListRow
        title={t('deletion.export')}
        subtitle={t('deletion.exportDescription')}
        leading={<IconTile icon="tray-arrow-up" />}
        trailing={<Icon name="chevron-right" color="textSecondary" size={20} />}
        onPress={() => navigation.navigate('Export')}
      />
      <SectionHeader isMinor title={t('deletion.dataTitle')} />
      <SettingsGroup>
        {DELETED_DATA.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            icon={icon}
            label={t(`deletion.data.${key}.label`)}
            description={t(`deletion.data.${key}.description`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
