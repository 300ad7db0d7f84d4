import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '../../notifications/useNotificationPermission';
import { Banner } from '../Banner';

/** Offers the permission. With `showsDenial`, it also links to system settings after a denial. */
export function NotificationBanner({ showsDenial }: { showsDenial: boolean }): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const { permission, changePermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    const action = { label: t('permission.turnOn'), onPress: changePermission };
    return <Banner icon="bell-ring-outline" message={t('permission.offer')} action={action} />;
  }
  if (permission === 'denied' && showsDenial) {
    const action = { label: t('common:openSettings'), onPress: changePermission };
    return <Banner icon="bell-off-outline" message={t('permission.deniedHelp')} action={action} />;
  }
  return null;
}
