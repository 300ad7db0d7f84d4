import { useLayoutEffect } from 'react';
import { useTheme } from 'styled-components/native';

import { useGateways } from '../gateways/gateways';
import { usePreferencesStore } from '../store/preferencesStore';

/** Applies the appearance preference and the theme's background to the native views. */
export function useNativeAppearance(): void {
  const gateway = useGateways().appearance;
  const appearance = usePreferencesStore((state) => state.appearance);
  const { background } = useTheme().colors;

  useLayoutEffect(() => gateway.setAppearance(appearance), [gateway, appearance]);
  useLayoutEffect(() => gateway.setBackgroundColor(background), [gateway, background]);
}
