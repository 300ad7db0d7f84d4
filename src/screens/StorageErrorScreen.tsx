import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../components/ErrorState';
import { Column } from '../components/layout';
import { Screen } from '../components/Screen';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation('errors');
  return (
    <Screen>
      <Column $fill $justify="center">
        <ErrorState message={t('storageUnreadable')} onRetry={onRetry} />
      </Column>
    </Screen>
  );
}
