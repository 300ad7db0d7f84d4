import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/fields/SearchField';
import { IconTile } from '../../components/IconTile';
import { QueryContent } from '../../components/QueryContent';
import { ScreenList } from '../../components/ScreenList';
import { ListSkeleton } from '../../components/Skeleton';
import { useTastingRenderer } from '../../components/tastings/useTastingRenderer';
import type { Collection } from '../../sync/collection';
import { useCollection } from '../../sync/CollectionProvider';
import { searchTastings, sortTastingsNewestFirst } from '../../tastings/tastingSelection';

export function TastingList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation(['tastings', 'items', 'common']);
  const navigation = useNavigation();
  const collectionQuery = useCollection();
  const renderTasting = useTastingRenderer({ hidesItem: false });
  const [searchText, setSearchText] = useState('');
  const allTastings = collectionQuery.data?.tastings;
  const sortedTastings = useMemo(() => sortTastingsNewestFirst(allTastings ?? []), [allTastings]);
  const tastings = searchTastings(sortedTastings, searchText);
  const addAction = collectionQuery.data?.items.length
    ? { label: t('logTasting'), onPress: () => navigation.navigate('TastingForm') }
    : { label: t('items:addItem'), onPress: () => navigation.navigate('ItemForm') };

  const renderListHeader = (collection: Collection): ReactElement =>
    collection.tastings.length > 0 ? (
      <>
        <SearchField label={t('items:search')} initialText={searchText} onSearch={setSearchText} />
        {tastings.length === 0 && (
          <EmptyState
            illustration={<IconTile icon="magnify" color="textSecondary" size={56} />}
            message={t('common:noMatches')}
          />
        )}
      </>
    ) : (
      <EmptyState
        illustration={<IconTile icon="notebook-edit-outline" size={72} />}
        message={t(collection.items.length > 0 ? 'empty' : 'emptyWithoutItems')}
      >
        <Button {...addAction} />
      </EmptyState>
    );

  return (
    <ScreenList
      isInTab
      rows={tastings}
      renderItem={renderTasting}
      onRefresh={collectionQuery.refetch}
      addAction={sortedTastings.length > 0 ? addAction : undefined}
      header={
        <>
          {header}
          <QueryContent query={collectionQuery} skeleton={<ListSkeleton rowCount={5} />}>
            {renderListHeader}
          </QueryContent>
        </>
      }
    />
  );
}
