import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { ColorName } from '../theme/colors';
import { radii, sizes } from '../theme/dimensions';
import { Icon, type IconName } from './Icon';
import { Touchable } from './layout';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  disabled?: boolean;
}

export function IconButton(props: Props): ReactElement {
  const { icon, label, onPress, color, size, isFilled = false, disabled } = props;
  return (
    <Container
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      $isFilled={isFilled}
    >
      <Icon name={icon} color={disabled ? 'textSecondary' : color} size={size} />
    </Container>
  );
}

const Container = styled(Touchable)<{ $isFilled: boolean }>`
  width: ${sizes.touchTarget}px;
  height: ${sizes.touchTarget}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.round}px;
  ${({ theme, $isFilled }) => $isFilled && `background-color: ${theme.colors.surfaceMuted};`}
`;
