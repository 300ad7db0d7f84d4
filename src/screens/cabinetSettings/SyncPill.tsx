import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { SettingsState } from '../../api/schema';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/dimensions';

const STATE_STYLES = {
  synced: { icon: 'check', color: 'success' },
  pending: { icon: 'sync', color: 'primary' },
  failed: { icon: 'alert-circle-outline', color: 'danger' },
  offline: { icon: 'wifi-off', color: 'textSecondary' },
} as const;

export function SyncPill({ state }: { state: SettingsState | 'offline' }): ReactElement {
  const { t } = useTranslation('cabinets');
  const { icon, color } = STATE_STYLES[state];
  const label = t(`settings.states.${state}`);
  useAnnouncement(label);
  return (
    <Container testID="sync-state" aria-live="polite" $gap="xs">
      <Icon name={icon} color={color} size={16} />
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Container>
  );
}

const Container = styled(Row)`
  padding: ${spacing.xs}px ${spacing.md}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.surfaceMuted};
`;
