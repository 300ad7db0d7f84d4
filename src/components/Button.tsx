import type { ReactElement } from 'react';
import { ActivityIndicator, TouchableRipple } from 'react-native-paper';
import styled, { useTheme } from 'styled-components/native';

import { getTintColor } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/dimensions';
import { Row } from './layout';
import { Text } from './Text';

const MAX_FONT_SCALE = 2;

interface Props {
  label: string;
  onPress?: () => void;
  variant?: 'filled' | 'tonal' | 'text';
  isDestructive?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  disabled?: boolean;
}

/** Its label wraps. Paper's own `Button` truncates the label to one line. */
export function Button(props: Props): ReactElement {
  const { label, onPress, variant = 'filled', isDestructive, isLoading, disabled } = props;
  const { colors } = useTheme();
  const accentColor = isDestructive ? 'danger' : 'primary';
  const enabledTextColor = variant === 'filled' ? 'onPrimary' : accentColor;
  const textColor = disabled ? 'textSecondary' : enabledTextColor;
  const backgroundColors = {
    filled: disabled ? colors.surfaceMuted : colors[accentColor],
    tonal: colors.surfaceMuted,
    text: undefined,
  };

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={isLoading ? undefined : onPress}
      rippleColor={getTintColor(colors[textColor])}
      style={{ borderRadius: radii.round, backgroundColor: backgroundColors[variant] }}
    >
      <Content
        $justify="center"
        $gap="sm"
        $minHeight={variant === 'text' ? sizes.touchTarget : sizes.field}
      >
        {isLoading && <ActivityIndicator size={spacing.lg} color={colors[textColor]} />}
        <Text
          variant="bodyStrong"
          color={textColor}
          align="center"
          selectable={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Content>
    </TouchableRipple>
  );
}

const Content = styled(Row)<{ $minHeight: number }>`
  min-height: ${({ $minHeight }) => $minHeight}px;
  padding: ${spacing.sm}px ${spacing.md}px;
`;
