import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import { getTrackColor } from '../theme/colors';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperSwitch
      // Unlike View, the native Switch does not translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      trackColor={{ false: colors.surfaceMuted, true: getTrackColor(colors.primary) }}
      thumbColor={value ? colors.primary : colors.textSecondary}
      disabled={disabled}
      onValueChange={(nextValue) => {
        void Haptics.selectionAsync();
        onChange(nextValue);
      }}
    />
  );
}
