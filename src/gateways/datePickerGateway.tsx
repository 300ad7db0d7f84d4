import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

export interface DatePickerProps {
  mode: 'date' | 'time';
  value: Date;
  languageTag: string;
  onChange: (value: Date) => void;
}

/** Android's picker is a system dialog. iOS's is a view that the app places in a sheet. */
export type DatePickerGateway =
  | { presentation: 'dialog'; openDialog: (props: DatePickerProps) => void }
  | { presentation: 'inline'; InlinePicker: ComponentType<DatePickerProps> };

function InlinePicker({ mode, value, languageTag, onChange }: DatePickerProps): ReactElement {
  const { isDark, colors } = useTheme();
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      locale={languageTag}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={colors.primary}
      style={{ alignSelf: 'center' }}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

function openDialog({ mode, value, onChange }: DatePickerProps): void {
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_, date) => onChange(date) });
}

export function createDatePickerGateway(): DatePickerGateway {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
}
