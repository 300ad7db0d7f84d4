import { memo, type ReactElement } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import type { TextStyle, TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  ...textProps
}: TextProps): ReactElement {
  const { typography, colors } = useTheme();
  return (
    <StyledText
      $textStyle={typography[variant]}
      $color={colors[color]}
      $align={align}
      maxFontSizeMultiplier={typography[variant].maxFontScale}
      {...textProps}
    />
  );
});

const StyledText = styled.Text<{ $textStyle: TextStyle; $color: string; $align?: string }>`
  flex-shrink: 1;
  color: ${({ $color }) => $color};
  font-size: ${({ $textStyle }) => $textStyle.fontSize}px;
  line-height: ${({ $textStyle }) => $textStyle.lineHeight}px;
  ${({ $textStyle: { fontFamily } }) => fontFamily && `font-family: ${fontFamily};`}
  ${({ $textStyle: { fontWeight } }) => fontWeight && `font-weight: ${fontWeight};`}
  ${({ $align }) => $align && `text-align: ${$align};`}
`;
