import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';

import { radii, spacing } from '../theme/dimensions';
import { Icon, type IconName } from './Icon';
import { Column, Touchable } from './layout';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  description?: string;
  value?: string;
  /** An inline control, such as a switch. */
  control?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function SettingsRow(props: Props): ReactElement {
  const { label, icon, description, value, control, onPress, isDestructive } = props;
  const content = (
    <Content>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} size={22} />}
      <Column $fill>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="detail" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Value>
          <Text variant="secondary" color="textSecondary" align="right">
            {value}
          </Text>
        </Value>
      )}
      {control}
      {onPress && !isDestructive && <Icon name="chevron-right" color="textSecondary" size={20} />}
    </Content>
  );

  if (!onPress) return content;
  return (
    <Touchable role="button" onPress={onPress}>
      {content}
    </Touchable>
  );
}

/** The card around one or more `SettingsRow`s. */
export const SettingsGroup = styled.View`
  padding: ${spacing.xs}px 0px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const Content = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  min-height: 56px;
  padding: ${spacing.sm}px ${spacing.lg}px;
`;

const Value = styled.View`
  max-width: 40%;
`;
