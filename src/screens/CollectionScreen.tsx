import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CabinetIllustration } from '../components/CabinetIllustration';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

export function CollectionScreen(): ReactElement {
  const { t } = useTranslation(['common', 'items']);
  return (
    <Screen isTab title={t('tabs.collection')}>
      <EmptyState illustration={<CabinetIllustration />} message={t('items:empty')} />
    </Screen>
  );
}
