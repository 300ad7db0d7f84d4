import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import type { Cabinet } from '../../api/schema';
import { useIsServerReachable } from '../../cabinets/cabinetQueries';
import {
  getBreachDirection,
  getConnectionStatus,
  getMetricValues,
} from '../../cabinets/cabinetStatus';
import { METRICS, useClimateFormat } from '../../cabinets/climateFormat';
import { CabinetStatusLine } from '../../components/cabinets/CabinetStatusLine';
import { CategoryTile } from '../../components/IconTile';
import { Column, Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';

export function CabinetCard({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const navigation = useNavigation();
  const climateFormat = useClimateFormat();
  const status = getConnectionStatus(cabinet, useIsServerReachable());

  return (
    <ListRow
      testID="cabinet-card"
      title={cabinet.name}
      leading={<CategoryTile category={cabinet.category} />}
      subtitle={<CabinetStatusLine cabinet={cabinet} status={status} isCompact />}
      onPress={() => navigation.navigate('CabinetDetail', { cabinetId: cabinet.id })}
      trailing={
        <Column $align="flex-end">
          {METRICS.map((metric) => {
            const liveColor = getBreachDirection(cabinet, metric) ? 'danger' : 'text';
            return (
              <Row key={metric} $align="baseline" $gap="xs">
                <Text variant="number" color={status === 'online' ? liveColor : 'textSecondary'}>
                  {climateFormat[metric].formatValue(getMetricValues(cabinet, metric).current)}
                </Text>
                <UnitContainer>
                  <Text variant="numberSmall" color="textSecondary">
                    {climateFormat[metric].unitSymbol}
                  </Text>
                </UnitContainer>
              </Row>
            );
          })}
        </Column>
      }
    />
  );
}

const UnitContainer = styled.View`
  min-width: 16px;
`;
