import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadAlertCount } from '../notifications/useUnreadAlertCount';
import { CollectionScreen } from '../screens/CollectionScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { renderScreenLayout } from './renderScreenLayout';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const MAX_BADGE_COUNT = 99;

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation(['common', 'alerts']);
  const unreadCount = useUnreadAlertCount();
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('alerts:tabLabel', { count: unreadCount }),
  };

  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Home" getComponent={() => HomeScreen} options={{ title: t('tabs.home') }} />
      <Tab.Screen
        name="Collection"
        getComponent={() => CollectionScreen}
        options={{ title: t('tabs.collection') }}
      />
      <Tab.Screen
        name="Reminders"
        getComponent={() => RemindersScreen}
        options={{ title: t('tabs.reminders'), ...badgeOptions }}
      />
      <Tab.Screen name="More" getComponent={() => MoreScreen} options={{ title: t('tabs.more') }} />
    </Tab.Navigator>
  );
}
