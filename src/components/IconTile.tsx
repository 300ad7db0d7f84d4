import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Category } from '../api/schema';
import { getTintColor, type ColorName } from '../theme/colors';
import { radii } from '../theme/dimensions';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export const IconTile = memo(function IconTile({
  icon,
  color = 'primary',
  size = 44,
}: Props): ReactElement {
  return (
    <Container $color={color} $size={size}>
      <Icon name={icon} color={color} size={Math.round(size * 0.52)} />
    </Container>
  );
});

const CATEGORY_ICONS: Record<Category, IconName> = {
  cigar: 'cigar',
  wine: 'glass-wine',
  watch: 'watch',
  tea: 'leaf',
};

export function CategoryTile(props: { category: Category; size?: number }): ReactElement {
  const { category, size } = props;
  return <IconTile icon={CATEGORY_ICONS[category]} color={category} size={size} />;
}

const Container = styled.View<{ $color: ColorName; $size: number }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: ${radii.field}px;
  background-color: ${({ theme, $color }) => getTintColor(theme.colors[$color])};
`;
