import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import { create } from 'zustand';

import type { User } from '../api/schema';
import { i18n } from '../i18n';
import { getDeviceDefaults } from '../i18n/deviceDefaults';
import { darkColors, lightColors } from '../theme/colors';

type Preferences = Pick<User, 'locale' | 'unit' | 'appearance'>;

function getDevicePreferences(): Preferences {
  const { locale, unit } = getDeviceDefaults();
  return { locale, unit, appearance: 'system' };
}

/** The display preferences in effect: the phone's until an account supplies its own. */
export const usePreferencesStore = create<Preferences>(getDevicePreferences);

export function applyUserPreferences({ locale, unit, appearance }: Preferences): void {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
  const hasAppearanceChanged = appearance !== usePreferencesStore.getState().appearance;
  usePreferencesStore.setState({ locale, unit, appearance });
  if (hasAppearanceChanged) {
    // The keyboard, pickers and system dialogs follow this. react-native-web does not define it.
    Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance);
    updateRootBackground();
  }
}

export function resetPreferences(): void {
  applyUserPreferences(getDevicePreferences());
}

/** The native root view is visible during screen transitions and behind the keyboard. */
function updateRootBackground(): void {
  const { appearance } = usePreferencesStore.getState();
  const colorScheme = appearance === 'system' ? Appearance.getColorScheme() : appearance;
  const colors = colorScheme === 'dark' ? darkColors : lightColors;
  void SystemUI.setBackgroundColorAsync(colors.background);
}

updateRootBackground();
Appearance.addChangeListener(updateRootBackground);
