import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { sizes, spacing } from '../theme/dimensions';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** A small label for a group of rows, in place of a serif title. */
  isMinor?: boolean;
  action?: ReactNode;
}

export function SectionHeader({ title, isMinor = false, action }: Props): ReactElement {
  return (
    <Container $justify="space-between" $gap="md" $isMinor={isMinor}>
      <Text
        role="heading"
        variant={isMinor ? 'detail' : 'title'}
        color={isMinor ? 'textSecondary' : 'text'}
      >
        {title}
      </Text>
      {action}
    </Container>
  );
}

const Container = styled(Row)<{ $isMinor: boolean }>`
  min-height: ${({ $isMinor }) => ($isMinor ? spacing.xxl : sizes.touchTarget)}px;
  margin-bottom: -${spacing.sm}px;
  padding: 0px ${({ $isMinor }) => ($isMinor ? spacing.xs : 0)}px;
`;
