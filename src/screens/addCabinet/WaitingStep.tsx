import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Card, Column, Row } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  PAIRING_STAGES,
  PAIRING_TIMEOUT_MS,
  type PairingProgress,
} from '../../pairing/pairCabinet';
import { StatusMessage } from './StatusMessage';

export function WaitingStep({ stage, deadline = Infinity }: PairingProgress): ReactElement {
  const { t } = useTranslation('pairing');
  const currentTime = useCurrentTime(1000);
  const remainingMs = Math.min(PAIRING_TIMEOUT_MS, Math.max(0, deadline - currentTime));
  const stageIndex = PAIRING_STAGES.indexOf(stage);

  return (
    <Column $gap="xl">
      <StatusMessage title={t('steps.waiting.title')} message={t('steps.waiting.message')} />
      <Card $gap="md">
        {PAIRING_STAGES.map((listedStage, index) => (
          <Row key={listedStage} $gap="md">
            {index < stageIndex && <Icon name="check-circle" color="success" size={20} />}
            {index === stageIndex && <Icon name="progress-clock" color="primary" size={20} />}
            {index > stageIndex && <Icon name="circle-outline" color="textSecondary" size={20} />}
            <Text
              variant={index === stageIndex ? 'secondaryStrong' : 'secondary'}
              color={index === stageIndex ? 'text' : 'textSecondary'}
            >
              {t(`stages.${listedStage}`)}
            </Text>
          </Row>
        ))}
        <ProgressBar
          label={t('steps.waiting.title')}
          progress={1 - remainingMs / PAIRING_TIMEOUT_MS}
        />
        <Text variant="caption" color="textSecondary" align="right">
          {t('remainingTime', { seconds: Math.ceil(remainingMs / 1000) })}
        </Text>
      </Card>
    </Column>
  );
}
