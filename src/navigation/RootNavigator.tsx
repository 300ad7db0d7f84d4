import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AddCabinetScreen } from '../screens/AddCabinetScreen';
import { CabinetDetailScreen } from '../screens/CabinetDetailScreen';
import { CabinetSettingsScreen } from '../screens/CabinetSettingsScreen';
import { useUserPreferencesSync } from '../users/useUserPreferencesSync';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  useUserPreferencesSync();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="AddCabinet" component={AddCabinetScreen} />
      <Stack.Screen name="CabinetDetail" component={CabinetDetailScreen} />
      <Stack.Screen name="CabinetSettings" component={CabinetSettingsScreen} />
    </Stack.Navigator>
  );
}
