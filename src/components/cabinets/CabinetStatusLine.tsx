import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import { getBreachDirection, type ConnectionStatus } from '../../cabinets/cabinetStatus';
import { METRICS } from '../../cabinets/climateFormat';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { radii } from '../../theme/dimensions';
import { Column, Row } from '../layout';
import { Text } from '../Text';

const AGE_UPDATE_INTERVAL_MS = 5000;

interface Props {
  cabinet: Cabinet;
  status: ConnectionStatus;
  /** Uses the short wording, and lists the metrics that are out of range. */
  isCompact?: boolean;
}

export function CabinetStatusLine({ cabinet, status, isCompact = false }: Props): ReactElement {
  const { t } = useTranslation('cabinets');
  const { formatAge } = useFormatters();
  const currentTime = useCurrentTime(AGE_UPDATE_INTERVAL_MS);

  let ageText = t('noReadingYet');
  if (cabinet.lastReadingAt) {
    const age = formatAge(cabinet.lastReadingAt, currentTime);
    ageText = isCompact ? age : t('lastReading', { age });
  }

  return (
    <Column>
      <Row $gap="sm">
        <StatusDot $isOnline={status === 'online'} />
        <Text variant="detail" color="textSecondary">
          {t('statusLine', { status: t(`status.${status}`), age: ageText })}
        </Text>
      </Row>
      {isCompact &&
        status === 'online' &&
        METRICS.map((metric) => {
          const direction = getBreachDirection(cabinet, metric);
          return (
            direction && (
              <Text key={metric} variant="detail" color="danger">
                {t(`breach.${metric}.${direction}`)}
              </Text>
            )
          );
        })}
    </Column>
  );
}

const StatusDot = styled.View<{ $isOnline: boolean }>`
  width: 8px;
  height: 8px;
  border-radius: ${radii.round}px;
  background-color: ${({ theme, $isOnline }) =>
    $isOnline ? theme.colors.success : theme.colors.textSecondary};
`;
