import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { getTintColor, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/dimensions';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, message, color = 'primary', action }: Props): ReactElement {
  useAnnouncement(color === 'danger' ? message : null);
  return (
    <Container aria-live="polite" $color={color}>
      <Icon name={icon} color={color} size={22} />
      <Row $fill $wrap>
        <Message>
          <Text variant="detail">{message}</Text>
        </Message>
        {action && <LinkButton {...action} />}
      </Row>
    </Container>
  );
}

const Container = styled.View<{ $color: ColorName }>`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px ${spacing.lg}px;
  border-radius: ${radii.card}px;
  background-color: ${({ theme, $color }) => getTintColor(theme.colors[$color])};
`;

/** The action moves below the message when it would leave the message less than this width. */
const Message = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: 160px;
  padding-right: ${spacing.sm}px;
`;
