import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePolledCabinets } from '../cabinets/cabinetQueries';
import { LevelBadge } from '../components/levels/LevelBadge';
import { QueryContent } from '../components/QueryContent';
import { NotificationBanner } from '../components/reminders/NotificationBanner';
import { Screen } from '../components/Screen';
import { CardSkeleton, ListSkeleton } from '../components/Skeleton';
import { SyncBanners } from '../components/SyncBanners';
import { useRefetchActiveQueries } from '../hooks/useRefetchActiveQueries';
import { calculateLevelProgress } from '../levels/levels';
import { useCollection } from '../sync/CollectionProvider';
import { useUser } from '../users/userQueries';
import { CabinetSection } from './home/CabinetSection';
import { CollectionSummary } from './home/CollectionSummary';
import { NextReminder } from './home/NextReminder';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const { data: user } = useUser();
  const cabinetsQuery = usePolledCabinets();
  const collectionQuery = useCollection();
  const refetchActiveQueries = useRefetchActiveQueries();

  return (
    <Screen
      isTab
      title={t('title')}
      actions={user && <LevelBadge level={calculateLevelProgress(user.points).level} />}
      onRefresh={refetchActiveQueries}
    >
      <SyncBanners />
      {Boolean(cabinetsQuery.data?.length) && <NotificationBanner showsDenial={false} />}
      <QueryContent
        query={{ ...collectionQuery, refetch: refetchActiveQueries }}
        skeleton={<CardSkeleton height={140} />}
      >
        {({ items }) => <CollectionSummary items={items} />}
      </QueryContent>
      {/* One error message is enough when both queries have failed. */}
      {(cabinetsQuery.data || collectionQuery.data || !collectionQuery.error) && (
        <QueryContent query={cabinetsQuery} skeleton={<ListSkeleton />}>
          {(cabinets) => (
            <CabinetSection
              cabinets={cabinets}
              hasItems={collectionQuery.data?.items.length !== 0}
            />
          )}
        </QueryContent>
      )}
      <NextReminder />
    </Screen>
  );
}
