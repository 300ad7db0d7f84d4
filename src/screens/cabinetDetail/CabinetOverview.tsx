import type { ReactElement } from 'react';

import type { Cabinet } from '../../api/schema';
import { useIsServerReachable } from '../../cabinets/cabinetQueries';
import { getConnectionStatus } from '../../cabinets/cabinetStatus';
import { ConnectionBanner } from '../../components/cabinets/ConnectionBanner';
import { Column, Row } from '../../components/layout';
import { ClimatePanel } from './ClimatePanel';
import { LightControl } from './LightControl';
import { PowerControl } from './PowerControl';

/** The live values and the controls. */
export function CabinetOverview({ cabinet }: { cabinet: Cabinet }): ReactElement {
  const status = getConnectionStatus(cabinet, useIsServerReachable());
  const disabled = status !== 'online';
  return (
    <Column $gap="md">
      <ConnectionBanner cabinetId={cabinet.id} status={status} />
      <ClimatePanel cabinet={cabinet} status={status} />
      <Row $gap="md" $align="stretch" $wrap>
        <PowerControl cabinet={cabinet} disabled={disabled} />
        <LightControl cabinet={cabinet} disabled={disabled} />
      </Row>
    </Column>
  );
}
