import { Platform } from 'react-native';
import styled from 'styled-components/native';

import { sizes, spacing } from '../../theme/dimensions';
import { fontFamilies } from '../../theme/typography';

/** A text input without a background, for use inside `FieldBox`. */
export const Input = styled.TextInput.attrs(({ theme }) => ({
  placeholderTextColor: theme.colors.textSecondary,
  cursorColor: theme.colors.primary,
  // `cursorColor` is for Android only, where this color would be an opaque highlight.
  selectionColor: Platform.OS === 'ios' ? theme.colors.primary : undefined,
  keyboardAppearance: theme.isDark ? 'dark' : 'light',
}))<{ $isMonospace?: boolean }>`
  flex: 1;
  min-width: 0px;
  min-height: ${({ multiline }) => (multiline ? 96 : sizes.field)}px;
  padding: ${spacing.md}px ${spacing.sm}px ${spacing.md}px ${spacing.lg}px;
  outline-width: 0px;
  outline-style: solid;
  color: ${({ theme }) => theme.colors.text};
  font-size: ${({ theme }) => theme.typography.body.fontSize}px;
  ${({ $isMonospace }) => $isMonospace && `font-family: ${fontFamilies.monoMedium};`}
`;
