import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { SettingsRow } from '../SettingsRow';

export function NotificationPermissionRow(): ReactElement {
  const { t } = useTranslation('reminders');
  const { permission, changePermission } = useNotificationPermission();
  return (
    <SettingsRow
      icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      label={t('permission.label')}
      value={permission && t(`permission.${permission}`)}
      onPress={changePermission}
    />
  );
}
