import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cabinet } from '../../api/schema';
import { getMetricValues, type ConnectionStatus } from '../../cabinets/cabinetStatus';
import { METRICS, useClimateFormat } from '../../cabinets/climateFormat';
import { CabinetStatusLine } from '../../components/CabinetStatusLine';
import { Card, Column, Row } from '../../components/layout';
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
          return (
            <Column
              key={metric}
              $fill
              accessible
              aria-label={`${t(`metrics.${metric}`)} ${formatWithUnit(current)}, ${targetText}`}
            >
              <Row $align="baseline" $wrap>
                <Text variant="numberHero" color={status === 'online' ? metric : 'textSecondary'}>
                  {formatValue(current)}
                </Text>
                <Text variant="secondary" color="textSecondary">
                  {unitSymbol}
                </Text>
              </Row>
              <Text variant="detail" color="textSecondary">
                {targetText}
              </Text>
            </Column>
          );
        })}
      </Row>
      <CabinetStatusLine cabinet={cabinet} status={status} />
    </Card>
  );
}
