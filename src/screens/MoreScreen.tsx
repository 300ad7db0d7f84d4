import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { SettingsGroup, SettingsRow } from '../components/SettingsRow';
import { CardSkeleton } from '../components/Skeleton';
import { useUser } from '../users/userQueries';
import { AccountCard } from './more/AccountCard';

const LINK_GROUPS = [
  [
    { route: 'Reports', icon: 'chart-line' },
    { route: 'Level', icon: 'medal-outline' },
    { route: 'Shop', icon: 'shopping-outline' },
  ],
  [
    { route: 'Import', icon: 'tray-arrow-down' },
    { route: 'Export', icon: 'tray-arrow-up' },
  ],
  [{ route: 'Settings', icon: 'cog-outline' }],
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const userQuery = useUser();
  return (
    <Screen isTab title={t('common:tabs.more')} onRefresh={userQuery.refetch}>
      <QueryContent query={userQuery} skeleton={<CardSkeleton height={72} />}>
        {(user) => <AccountCard user={user} />}
      </QueryContent>
      {LINK_GROUPS.map((links) => (
        <SettingsGroup key={links[0].route}>
          {links.map(({ route, icon }) => (
            <SettingsRow
              key={route}
              icon={icon}
              label={t(`links.${route}.label`)}
              description={t(`links.${route}.description`)}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </SettingsGroup>
      ))}
    </Screen>
  );
}
