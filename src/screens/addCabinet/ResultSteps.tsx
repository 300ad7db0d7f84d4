import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CabinetIllustration } from '../../components/CabinetIllustration';
import { Column } from '../../components/layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { PAIRING_TIMEOUT_MS } from '../../pairing/pairCabinet';

export function WaitingStep(): ReactElement {
  const { t } = useTranslation('pairing');
  const [startTime] = useState(Date.now);
  const progress = Math.min(1, (useCurrentTime(1000) - startTime) / PAIRING_TIMEOUT_MS);
  return (
    <Column $align="center" $gap="lg">
      <CabinetIllustration />
      <Text role="heading" variant="statement" align="center">
        {t('steps.waiting.title')}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('steps.waiting.message')}
      </Text>
      <ProgressBar label={t('steps.waiting.title')} progress={progress} />
    </Column>
  );
}

export function FailureStep({ title }: { title: string }): ReactElement {
  return (
    <Column $align="center" $gap="lg">
      <CabinetIllustration color="danger" />
      <Text role="alert" variant="statement" align="center">
        {title}
      </Text>
    </Column>
  );
}
