import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';

import type { ColorName } from '../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** A decorative icon. Its parent carries the label for screen readers. */
export const Icon = memo(function Icon({ name, color = 'text', size = 24 }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});
