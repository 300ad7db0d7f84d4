import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';
import { Touchable } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio option. Without it, the chip is a button. */
  isSelected?: boolean;
}

export function Chip({ label, onPress, isSelected }: Props): ReactElement {
  return (
    <TouchTarget
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <Background $isSelected={isSelected === true}>
        <Text variant="detail" color={isSelected ? 'onPrimary' : 'text'} numberOfLines={1}>
          {label}
        </Text>
      </Background>
    </TouchTarget>
  );
}

const TouchTarget = styled(Touchable)`
  min-height: ${sizes.touchTarget}px;
  justify-content: center;
`;

const Background = styled.View<{ $isSelected: boolean }>`
  min-width: ${sizes.touchTarget}px;
  max-width: 240px;
  align-items: center;
  padding: 6px ${spacing.md}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isSelected }) =>
    $isSelected ? theme.colors.primary : theme.colors.surfaceMuted};
`;
