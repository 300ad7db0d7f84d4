import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';
import { useTheme } from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';

interface Props {
  label: string;
  onPress?: () => void;
  variant?: 'filled' | 'tonal' | 'text';
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

const PAPER_MODES = { filled: 'contained', tonal: 'contained-tonal', text: 'text' } as const;

export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'filled', isDestructive, isLoading, disabled } = props;
  const { colors, typography } = useTheme();
  const accentColor = isDestructive ? colors.danger : colors.primary;
  const isFilled = variant === 'filled';

  return (
    <PaperButton
      mode={PAPER_MODES[variant]}
      accessibilityLabel={label}
      onPress={isLoading ? undefined : onPress}
      loading={isLoading}
      disabled={disabled}
      buttonColor={isFilled ? accentColor : undefined}
      textColor={isFilled ? colors.onPrimary : accentColor}
      maxFontSizeMultiplier={1.3}
      style={{ borderRadius: radii.round }}
      contentStyle={{ minHeight: variant === 'text' ? sizes.touchTarget : sizes.field }}
      labelStyle={{
        fontSize: typography.bodyStrong.fontSize,
        lineHeight: typography.bodyStrong.lineHeight,
        letterSpacing: 0,
        marginHorizontal: isLoading ? spacing.xl : spacing.md,
      }}
    >
      {label}
    </PaperButton>
  );
}
