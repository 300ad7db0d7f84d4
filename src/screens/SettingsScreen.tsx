import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../auth/useSignOut';
import { Banner } from '../components/Banner';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { ListSkeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import type { ScreenProps } from '../navigation/types';
import { useUser } from '../users/userQueries';
import { CurrencySection } from './settings/CurrencySection';
import { GeneralSection } from './settings/GeneralSection';
import { NotificationSection } from './settings/NotificationSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const userQuery = useUser();
  const isOnline = useIsOnline();
  const signOut = useSignOut();

  return (
    <Screen title={t('title')} onRefresh={userQuery.refetch}>
      {!isOnline && (
        <Banner icon="cloud-off-outline" color="textSecondary" message={t('offline')} />
      )}
      <QueryContent query={userQuery} skeleton={<ListSkeleton rowCount={5} />}>
        {(user) => (
          <>
            <GeneralSection user={user} />
            <CurrencySection user={user} />
            <NotificationSection user={user} />
          </>
        )}
      </QueryContent>
      <SectionHeader isMinor title={t('sections.account')} />
      <SettingsGroup>
        <SettingsRow
          icon="logout"
          label={t('auth:signOut')}
          description={userQuery.data?.email}
          onPress={signOut}
        />
        <SettingsRow
          isDestructive
          icon="account-remove-outline"
          label={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsGroup>
      <Text variant="caption" color="textSecondary" align="center" selectable>
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
