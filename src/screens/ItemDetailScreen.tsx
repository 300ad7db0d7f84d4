import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { IconTile } from '../components/IconTile';
import { QueryContent } from '../components/QueryContent';
import { Screen, ScreenFrame } from '../components/Screen';
import { ScreenList } from '../components/ScreenList';
import { SectionHeader } from '../components/SectionHeader';
import { CardSkeleton } from '../components/Skeleton';
import { useTastingRenderer } from '../components/tastings/useTastingRenderer';
import type { ScreenProps } from '../navigation/types';
import { useCollection } from '../sync/CollectionProvider';
import { calculateAverageRating, sortTastingsNewestFirst } from '../tastings/tastingSelection';
import { ItemOverview } from './itemDetail/ItemOverview';

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>): ReactElement {
  const { itemId } = route.params;
  const { t } = useTranslation(['items', 'tastings', 'common']);
  const collectionQuery = useCollection();
  const renderTasting = useTastingRenderer({ hidesItem: true });
  const item = collectionQuery.data?.items.find(({ id }) => id === itemId);
  const allTastings = collectionQuery.data?.tastings;
  const tastings = useMemo(
    () =>
      sortTastingsNewestFirst(allTastings?.filter((tasting) => tasting.itemId === itemId) ?? []),
    [allTastings, itemId],
  );
  const logAction = {
    label: t('tastings:logTasting'),
    onPress: () => navigation.navigate('TastingForm', { itemId }),
  };

  if (!item) {
    return (
      <Screen title={t('item')}>
        <QueryContent query={collectionQuery} skeleton={<CardSkeleton height={160} />}>
          {() => (
            <EmptyState
              illustration={<IconTile icon="trash-can-outline" color="textSecondary" size={56} />}
              message={t('deleted')}
            >
              <Button variant="tonal" label={t('common:back')} onPress={navigation.goBack} />
            </EmptyState>
          )}
        </QueryContent>
      </Screen>
    );
  }

  return (
    <ScreenFrame
      title={t(`common:categories.${item.category}`)}
      actions={
        <IconButton
          icon="pencil-outline"
          label={t('editItem')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      }
    >
      <ScreenList
        rows={tastings}
        renderItem={renderTasting}
        onRefresh={collectionQuery.refetch}
        header={
          <>
            <ItemOverview item={item} averageRating={calculateAverageRating(tastings)} />
            <SectionHeader
              title={t('segments.tastings')}
              action={
                tastings.length > 0 && <IconButton icon="plus" color="primary" {...logAction} />
              }
            />
            {tastings.length === 0 && (
              <EmptyState illustration={null} message={t('tastings:emptyForItem')}>
                <Button variant="tonal" {...logAction} />
              </EmptyState>
            )}
          </>
        }
      />
    </ScreenFrame>
  );
}
