import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useQueuedEdits } from '../sync/CollectionProvider';
import { Banner } from './Banner';
import { OfflineBanner } from './OfflineBanner';

/** Reports a missing network, and edits that the server rejected. */
export function SyncBanners(): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const count = useQueuedEdits('error').length;
  return (
    <>
      <OfflineBanner />
      {count > 0 && (
        <Banner
          icon="cloud-alert-outline"
          color="danger"
          message={t('rejectedCount', { count })}
          action={{ label: t('review'), onPress: () => navigation.navigate('RejectedEdits') }}
        />
      )}
    </>
  );
}
