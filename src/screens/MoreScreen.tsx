import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { revokeSession } from '../auth/session';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { useUser } from '../users/userQueries';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['common', 'auth']);
  const { data: user } = useUser();
  return (
    <Screen isTab title={t('tabs.more')}>
      <SettingsGroup>
        <SettingsRow
          icon="logout"
          label={t('auth:signOut')}
          description={user?.email}
          onPress={revokeSession}
        />
      </SettingsGroup>
    </Screen>
  );
}
