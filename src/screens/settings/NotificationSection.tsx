import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '../../api/schema';
import { NotificationPermissionRow } from '../../components/reminders/NotificationPermissionRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../../components/SettingsRow';
import { Switch } from '../../components/Switch';
import { useUpdateUser } from '../../users/userQueries';

export function NotificationSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation('settings');
  const { mutate: updateUser } = useUpdateUser();
  return (
    <>
      <SectionHeader isMinor title={t('sections.notifications')} />
      <SettingsGroup>
        <NotificationPermissionRow />
        <SettingsRow
          icon="email-alert-outline"
          label={t('alertEmails')}
          description={t('alertEmailsDescription')}
          control={
            <Switch
              label={t('alertEmails')}
              value={user.alertEmailsEnabled}
              onChange={(alertEmailsEnabled) => updateUser({ alertEmailsEnabled })}
            />
          }
        />
      </SettingsGroup>
    </>
  );
}
