import { create } from 'zustand';

import type { User } from '../api/schema';
import { i18n } from '../i18n';
import { getDeviceDefaults } from '../i18n/deviceDefaults';

type Preferences = Pick<User, 'locale' | 'unit' | 'appearance'>;

function getDevicePreferences(): Preferences {
  const { locale, unit } = getDeviceDefaults();
  return { locale, unit, appearance: 'system' };
}

/** The display preferences in effect: the phone's until an account supplies its own. */
export const usePreferencesStore = create<Preferences>(getDevicePreferences);

export function applyUserPreferences({ locale, unit, appearance }: Preferences): void {
  if (locale !== i18n.language) void i18n.changeLanguage(locale);
  usePreferencesStore.setState({ locale, unit, appearance });
}

export function resetPreferences(): void {
  applyUserPreferences(getDevicePreferences());
}
