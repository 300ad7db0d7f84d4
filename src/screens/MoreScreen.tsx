import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../auth/useSignOut';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { useUser } from '../users/userQueries';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['common', 'auth']);
  const { data: user } = useUser();
  const signOut = useSignOut();
  return (
    <Screen isTab title={t('tabs.more')}>
      <SettingsGroup>
        <SettingsRow
          icon="logout"
          label={t('auth:signOut')}
          description={user?.email}
          onPress={signOut}
        />
      </SettingsGroup>
    </Screen>
  );
}
