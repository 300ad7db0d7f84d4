import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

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
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** A component of its own, so that its updates do not render the navigator again. */
function NotificationEffects(): null {
  useNotificationEvents();
  useReminderNotifications();
  return null;
}

export function RootNavigator(): ReactElement {
  useUserPreferencesSync();
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="AddCabinet" component={AddCabinetScreen} />
        <Stack.Screen name="CabinetDetail" component={CabinetDetailScreen} />
        <Stack.Screen name="CabinetSettings" component={CabinetSettingsScreen} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="Level" component={LevelScreen} />
        <Stack.Screen name="RejectedEdits" component={RejectedEditsScreen} />
        <Stack.Screen name="TastingForm" component={TastingFormScreen} />
        <Stack.Screen name="ReminderForm" component={ReminderFormScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
        <Stack.Screen name="Shop" component={ShopScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ExchangeRates" component={ExchangeRatesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
      </Stack.Navigator>
      <LevelCelebration />
      <NotificationEffects />
    </>
  );
}
