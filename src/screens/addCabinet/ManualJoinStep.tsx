import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card, Column } from '../../components/layout';
import { Text } from '../../components/Text';
import { useGateways } from '../../gateways/gateways';
import { getHotspotCredentials } from '../../pairing/setupCode';
import type { StepProps } from './fields';
import { StepHeading } from './FormSteps';

export function ManualJoinStep({ control }: Pick<StepProps, 'control'>): ReactElement {
  const { t } = useTranslation(['pairing', 'common']);
  const { hotspot } = useGateways();
  const credentials = getHotspotCredentials(useWatch({ control, name: 'setupCode' }));

  return (
    <Column $gap="xl">
      <StepHeading step="manualJoin" />
      <Card $gap="md">
        {(['ssid', 'passphrase'] as const).map((name) => (
          <Column key={name}>
            <Text variant="caption" color="textSecondary">
              {t(`manualJoin.${name}`)}
            </Text>
            <Text variant="numberLarge" selectable>
              {credentials[name]}
            </Text>
          </Column>
        ))}
      </Card>
      <Button
        variant="tonal"
        label={t('common:openSystemSettings')}
        onPress={() => hotspot.openWifiSettings()}
      />
    </Column>
  );
}
