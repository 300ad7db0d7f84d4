import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { spacing } from '../theme/dimensions';
import { Card, Column } from './layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  illustration: ReactNode;
  title?: string;
  message: string;
}

/** A centered message. `children` are its actions. */
export function EmptyState({ illustration, title, message, children }: Props): ReactElement {
  return (
    <Container $gap="lg">
      <Column $align="center" $gap="sm">
        {illustration}
        {title !== undefined && (
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column $gap="xs">{children}</Column> : null}
    </Container>
  );
}

const Container = styled(Card)`
  padding: ${spacing.xl}px ${spacing.lg}px;
`;
