import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { radii, sizes, spacing } from '../theme/dimensions';
import { Column, Touchable } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Read-only content at the end of the row, inside its touch target. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  onPress?: () => void;
  testID?: string;
}

/** A card with a title, used for cabinets, items, reminders and other records. */
export function ListRow(props: Props): ReactElement {
  const { title, subtitle, leading, trailing, action, onPress, testID } = props;
  const content = (
    <>
      {leading}
      <Column $fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="detail" color="textSecondary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Column>
      {trailing}
    </>
  );

  return (
    <Container testID={testID} $hasAction={Boolean(action)}>
      {onPress ? (
        <TouchableContent role="button" onPress={onPress}>
          {content}
        </TouchableContent>
      ) : (
        <StaticContent accessible>{content}</StaticContent>
      )}
      {action}
    </Container>
  );
}

const Container = styled.View<{ $hasAction: boolean }>`
  flex-direction: row;
  align-items: center;
  padding-right: ${({ $hasAction }) => ($hasAction ? spacing.sm : 0)}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const contentStyles = `
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: ${sizes.row}px;
  padding: ${spacing.md}px ${spacing.lg}px;
`;

const TouchableContent = styled(Touchable)`
  ${contentStyles}
`;

const StaticContent = styled.View`
  ${contentStyles}
`;
