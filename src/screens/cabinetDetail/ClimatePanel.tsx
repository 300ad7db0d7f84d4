import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import {
  getBreachDirection,
  getMetricValues,
  type ConnectionStatus,
} from '../../cabinets/cabinetStatus';
import { METRICS, useClimateFormat } from '../../cabinets/climateFormat';
import { CabinetStatusLine } from '../../components/cabinets/CabinetStatusLine';
import { Icon } from '../../components/Icon';
import { Card, Row } from '../../components/layout';
import { Text } from '../../components/Text';

export function ClimatePanel(props: { cabinet: Cabinet; status: ConnectionStatus }): ReactElement {
  const { cabinet, status } = props;
  const { t } = useTranslation('cabinets');
  const climateFormat = useClimateFormat();

  return (
    <Card testID="climate-panel" $gap="sm">
      <Row $gap="md" $align="flex-start">
        {METRICS.map((metric) => {
          const { current, target } = getMetricValues(cabinet, metric);
          const { formatValue, formatWithUnit, unitSymbol } = climateFormat[metric];
          const targetText = t('target', { value: formatWithUnit(target) });
          const direction = status === 'online' && getBreachDirection(cabinet, metric);
          const breachText = direction ? t(`breach.${metric}.${direction}`) : undefined;
          const valueText = `${t(`metrics.${metric}`)} ${formatWithUnit(current)}`;
          const liveColor = direction ? 'danger' : metric;
          return (
            <MetricColumn
              key={metric}
              accessible
              aria-label={[valueText, breachText, targetText].filter(Boolean).join(', ')}
            >
              <Row $align="baseline" $gap="xs" $wrap>
                <Text
                  variant="numberHero"
                  color={status === 'online' ? liveColor : 'textSecondary'}
                >
                  {formatValue(current)}
                </Text>
                <Text variant="secondary" color="textSecondary">
                  {unitSymbol}
                </Text>
              </Row>
              <Text variant="detail" color="textSecondary">
                {targetText}
              </Text>
              {breachText !== undefined && (
                <Row $gap="xs">
                  <Icon name="alert" color="danger" size={16} />
                  <Text variant="detail" color="danger">
                    {breachText}
                  </Text>
                </Row>
              )}
            </MetricColumn>
          );
        })}
      </Row>
      <CabinetStatusLine cabinet={cabinet} status={status} />
    </Card>
  );
}

const MetricColumn = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
`;
