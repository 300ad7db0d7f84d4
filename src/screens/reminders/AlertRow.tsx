import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { describeAlert } from '../../alerts/describeAlert';
import type { AlertType, DeviceAlert } from '../../api/schema';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { usePreferencesStore } from '../../store/preferencesStore';
import { radii, spacing } from '../../theme/dimensions';
import { joinDetails } from '../../utils/details';

const MAX_RELATIVE_AGE_MS = 24 * 3_600_000;

const ALERT_ICONS: Record<AlertType, IconName> = {
  tempHigh: 'thermometer-chevron-up',
  tempLow: 'thermometer-chevron-down',
  humHigh: 'water-alert-outline',
  humLow: 'water-minus-outline',
  offline: 'wifi-off',
};

interface Props {
  alert: DeviceAlert;
  currentTime: number;
  onPress: (alert: DeviceAlert) => void;
}

export function AlertRow({ alert, currentTime, onPress }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatAge, formatDate } = useFormatters();
  const { title, detail } = describeAlert(alert, usePreferencesStore());
  const isRecent = currentTime - Date.parse(alert.at) < MAX_RELATIVE_AGE_MS;
  const time = isRecent ? formatAge(alert.at, currentTime) : formatDate(alert.at, 'dayMonthTime');

  return (
    <ListRow
      testID="alert-row"
      title={title}
      subtitle={joinDetails(detail, time.replace(/ /g, '\u00a0'))}
      leading={
        <IconTile icon={ALERT_ICONS[alert.type]} color={alert.read ? 'textSecondary' : 'danger'} />
      }
      trailing={!alert.read && <UnreadDot role="img" aria-label={t('unread')} />}
      onPress={() => onPress(alert)}
    />
  );
}

const UnreadDot = styled.View`
  width: ${spacing.sm}px;
  height: ${spacing.sm}px;
  margin: 0px ${spacing.sm}px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme }) => theme.colors.primary};
`;
