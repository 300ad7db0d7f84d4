import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePolledCabinets } from '../cabinets/cabinetQueries';
import { Button } from '../components/Button';
import { CabinetIllustration } from '../components/CabinetIllustration';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryContent } from '../components/QueryContent';
import { Screen } from '../components/Screen';
import { SectionHeader } from '../components/SectionHeader';
import { ListSkeleton } from '../components/Skeleton';
import { CabinetCard } from './home/CabinetCard';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const cabinetsQuery = usePolledCabinets();
  const openAddCabinet = (): void => navigation.navigate('AddCabinet');

  return (
    <Screen isTab title={t('title')} onRefresh={cabinetsQuery.refetch}>
      <OfflineBanner />
      <QueryContent query={cabinetsQuery} skeleton={<ListSkeleton />}>
        {(cabinets) =>
          cabinets.length === 0 ? (
            <EmptyState
              illustration={<CabinetIllustration />}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <Button label={t('empty.addCabinet')} onPress={openAddCabinet} />
            </EmptyState>
          ) : (
            <>
              <SectionHeader
                title={t('cabinets')}
                action={
                  <IconButton
                    icon="plus"
                    color="primary"
                    label={t('addCabinet')}
                    onPress={openAddCabinet}
                  />
                }
              />
              {cabinets.map((cabinet) => (
                <CabinetCard key={cabinet.id} cabinet={cabinet} />
              ))}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
