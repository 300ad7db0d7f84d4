import * as SystemUI from 'expo-system-ui';
import { Appearance as NativeAppearance } from 'react-native';

import type { Appearance } from '../api/schema';

export interface AppearanceGateway {
  /** Sets the color scheme of the keyboard, pickers and system dialogs. */
  setAppearance(appearance: Appearance): void;
  /** Colors the root view, which is visible during screen transitions and behind the keyboard. */
  setBackgroundColor(color: string): void;
}

export function createAppearanceGateway(): AppearanceGateway {
  return {
    setAppearance: (appearance) =>
      NativeAppearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    setBackgroundColor: (color) => void SystemUI.setBackgroundColorAsync(color),
  };
}
