import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { spacing } from '../theme/dimensions';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';
import { SettingsRow } from './SettingsRow';
import { Text } from './Text';

export interface Action {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  actions: Action[];
  onClose: () => void;
}

/**
 * A choice of actions, open while it is mounted. Unlike `Sheet` it is no native modal, because iOS
 * cannot present the camera or a picker while a modal is closing.
 */
export function ActionDialog({ title, actions, onClose }: Props): ReactElement {
  return (
    <Dialog onClose={onClose}>
      <Content>
        <Heading>
          <Text role="heading" variant="title">
            {title}
          </Text>
        </Heading>
        {actions.map(({ onPress, ...rowProps }) => (
          <SettingsRow
            key={rowProps.label}
            {...rowProps}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Content>
    </Dialog>
  );
}

const Content = styled.View`
  padding: 0px ${spacing.sm}px ${spacing.lg}px;
`;

const Heading = styled.View`
  padding: 0px ${spacing.lg}px ${spacing.sm}px;
`;
