import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { IconTile } from '../components/IconTile';
import { Screen } from '../components/Screen';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation(['common', 'reminders']);
  return (
    <Screen isTab title={t('tabs.reminders')}>
      <EmptyState
        illustration={<IconTile icon="bell-outline" size={56} />}
        message={t('reminders:empty')}
      />
    </Screen>
  );
}
