import moment from 'moment';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { DatePickerGateway, DatePickerProps } from '../../src/gateways/datePickerGateway';
import { radii, spacing } from '../../src/theme/dimensions';

function InlinePicker({ mode, value, onChange }: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const format = mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm';
  return (
    <input
      data-testid="date-picker"
      type={mode}
      defaultValue={moment(value).format(format)}
      onChange={({ target }) => target.value && onChange(moment(target.value, format).toDate())}
      style={{
        padding: spacing.lg,
        border: 'none',
        borderRadius: radii.field,
        font: '17px system-ui',
        color: colors.text,
        backgroundColor: colors.surface,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export function createBrowserDatePickerGateway(): DatePickerGateway {
  return { presentation: 'inline', InlinePicker };
}
