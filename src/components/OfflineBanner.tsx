import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner icon="cloud-off-outline" color="textSecondary" message={t('offlineBanner')} />;
}
