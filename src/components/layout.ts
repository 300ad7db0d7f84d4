import styled, { css } from 'styled-components/native';

import { radii, spacing, type SpacingName } from '../theme/dimensions';

interface FlexProps {
  $gap?: SpacingName;
  $align?: 'flex-start' | 'center' | 'flex-end' | 'baseline' | 'stretch';
  $justify?: 'flex-start' | 'center' | 'flex-end' | 'space-between';
  /** Takes the remaining space of the parent. */
  $fill?: boolean;
  $wrap?: boolean;
}

const flexStyles = css<FlexProps>`
  ${({ $gap }) => $gap && `gap: ${spacing[$gap]}px;`}
  ${({ $align }) => $align && `align-items: ${$align};`}
  ${({ $justify }) => $justify && `justify-content: ${$justify};`}
  ${({ $fill }) => $fill && 'flex: 1;'}
  ${({ $wrap }) => $wrap && 'flex-wrap: wrap;'}
`;

export const Column = styled.View<FlexProps>`
  ${flexStyles}
`;

export const Row = styled.View<FlexProps>`
  flex-direction: row;
  align-items: center;
  ${flexStyles}
`;

export const cardStyles = css`
  padding: ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Card = styled.View<FlexProps>`
  ${cardStyles}
  ${flexStyles}
`;

/** The base of every custom control. It dims while pressed. */
export const Touchable = styled.Pressable`
  &:active {
    opacity: 0.6;
  }
`;
