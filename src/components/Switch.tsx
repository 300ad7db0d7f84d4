import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { Switch as PaperSwitch } from 'react-native-paper';

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: Props): ReactElement {
  return (
    <PaperSwitch
      // Unlike View, the native Switch does not translate `aria-label`.
      accessibilityLabel={label}
      value={value}
      disabled={disabled}
      onValueChange={(nextValue) => {
        void Haptics.selectionAsync();
        onChange(nextValue);
      }}
    />
  );
}
