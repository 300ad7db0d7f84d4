import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useDeletedAccountCleanup } from '../auth/useDeletedAccountCleanup';
import { LevelCelebration } from '../components/levels/LevelCelebration';
import { useNotificationEvents } from '../notifications/useNotificationEvents';
import { useReminderNotifications } from '../notifications/useReminderNotifications';
import { AddCabinetScreen } from '../screens/AddCabinetScreen';
import { CabinetDetailScreen } from '../screens/CabinetDetailScreen';
import { CabinetSettingsScreen } from '../screens/CabinetSettingsScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ExchangeRatesScreen } from '../screens/ExchangeRatesScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { ItemDetailScreen } from '../screens/ItemDetailScreen';
import { ItemFormScreen } from '../screens/ItemFormScreen';
import { LevelScreen } from '../screens/LevelScreen';
import { RejectedEditsScreen } from '../screens/RejectedEditsScreen';
import { ReminderFormScreen } from '../screens/ReminderFormScreen';
import { ReportDetailScreen } from '../screens/ReportDetailScreen';
import { ReportsScreen } from '../screens/ReportsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShopScreen } from '../screens/ShopScreen';
import { TastingFormScreen } from '../screens/TastingFormScreen';
import { useUserPreferencesSync } from '../users/useUserPreferencesSync';
import { renderScreenLayout } from './renderScreenLayout';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A component of its own, so that its updates do not render the navigator again. */
function NotificationEffects(): null {
  useNotificationEvents();
  useReminderNotifications();
  return null;
}

/** `getComponent` defers each screen's module until the screen is first opened. */
export function RootNavigator(): ReactElement {
  useUserPreferencesSync();
  useDeletedAccountCleanup();
  return (
    <>
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddCabinet" getComponent={() => AddCabinetScreen} />
        <Stack.Screen name="CabinetDetail" getComponent={() => CabinetDetailScreen} />
        <Stack.Screen name="CabinetSettings" getComponent={() => CabinetSettingsScreen} />
        <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
        <Stack.Screen name="ItemForm" getComponent={() => ItemFormScreen} />
        <Stack.Screen name="Level" getComponent={() => LevelScreen} />
        <Stack.Screen name="RejectedEdits" getComponent={() => RejectedEditsScreen} />
        <Stack.Screen name="TastingForm" getComponent={() => TastingFormScreen} />
        <Stack.Screen name="ReminderForm" getComponent={() => ReminderFormScreen} />
        <Stack.Screen name="Reports" getComponent={() => ReportsScreen} />
        <Stack.Screen name="ReportDetail" getComponent={() => ReportDetailScreen} />
        <Stack.Screen name="Shop" getComponent={() => ShopScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="ExchangeRates" getComponent={() => ExchangeRatesScreen} />
        <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
        <Stack.Screen name="Import" getComponent={() => ImportScreen} />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
      </Stack.Navigator>
      <LevelCelebration />
      <NotificationEffects />
    </>
  );
}
