import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCabinets } from '../../cabinets/cabinetQueries';
import { Button } from '../Button';
import { CabinetIllustration } from '../CabinetIllustration';
import { EmptyState } from '../EmptyState';
import { QueryContent } from '../QueryContent';
import { Screen } from '../Screen';
import { CardSkeleton } from '../Skeleton';

/** The loading, error and removed states of a screen whose cabinet is not in the cache. */
export function CabinetFallbackScreen({ title }: { title: string }): ReactElement {
  const { t } = useTranslation(['cabinets', 'common']);
  const navigation = useNavigation();
  const query = useCabinets();
  // A list from before the screen opened may lack a cabinet that was just paired.
  const isOutdated = query.isError || (query.fetchStatus !== 'idle' && !query.isFetchedAfterMount);

  return (
    <Screen title={title}>
      <QueryContent
        query={{ ...query, data: isOutdated ? undefined : query.data }}
        skeleton={<CardSkeleton height={72} />}
      >
        {() => (
          <EmptyState illustration={<CabinetIllustration />} message={t('removed')}>
            <Button variant="tonal" label={t('common:back')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
