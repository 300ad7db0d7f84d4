import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';

export function CabinetSettingsScreen(): ReactElement {
  const { t } = useTranslation('cabinets');
  return <Screen title={t('settings.title')} />;
}
