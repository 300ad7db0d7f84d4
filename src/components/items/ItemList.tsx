import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCabinets } from '../../cabinets/cabinetQueries';
import { useItemList } from '../../items/useItemList';
import type { CollectionItem } from '../../sync/collection';
import { useCollection } from '../../sync/CollectionProvider';
import { Button } from '../Button';
import { CabinetIllustration } from '../CabinetIllustration';
import { EmptyState } from '../EmptyState';
import { IconTile } from '../IconTile';
import { QueryContent } from '../QueryContent';
import { ScreenList } from '../ScreenList';
import { ListSkeleton } from '../Skeleton';
import { ItemListControls } from './ItemListControls';
import { ItemRow } from './ItemRow';

interface Props {
  header: ReactNode;
  /** Limits the list to one cabinet's contents. Without it, the list is the Collection tab's. */
  cabinetId?: string;
  /** Shows only `header`, which stays mounted when the items are shown again. */
  isCollapsed?: boolean;
  /** A further action of the empty state. */
  emptyAction?: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function ItemList(props: Props): ReactElement {
  const { header, cabinetId, isCollapsed = false, emptyAction, onRefresh } = props;
  const { t } = useTranslation(['items', 'common']);
  const navigation = useNavigation();
  const collectionQuery = useCollection();
  const { unsyncedIds } = collectionQuery;
  const { data: cabinets } = useCabinets();
  const list = useItemList(cabinetId);

  const openNewItem = useCallback(
    () => navigation.navigate('ItemForm', { cabinetId: list.cabinetId }),
    [navigation, list.cabinetId],
  );
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }: { item: CollectionItem }) => (
      <ItemRow item={item} isUnsynced={unsyncedIds.has(item.id)} onPress={openItem} />
    ),
    [unsyncedIds, openItem],
  );

  const renderListHeader = (): ReactElement =>
    list.hasItems ? (
      <>
        <ItemListControls list={list} cabinets={cabinetId ? undefined : cabinets} />
        {list.items.length === 0 && (
          <EmptyState
            illustration={<IconTile icon="magnify" color="textSecondary" size={56} />}
            message={t(list.searchText.trim() ? 'common:noMatches' : 'emptyFilter')}
          />
        )}
      </>
    ) : (
      <EmptyState
        illustration={<CabinetIllustration size={cabinetId ? 120 : undefined} />}
        message={t(cabinetId ? 'emptyCabinet' : 'empty')}
      >
        <Button label={t('addItem')} onPress={openNewItem} />
        {emptyAction}
      </EmptyState>
    );

  return (
    <ScreenList
      rows={isCollapsed ? [] : list.items}
      renderItem={renderItem}
      isInTab={!cabinetId}
      onRefresh={onRefresh}
      addAction={
        list.hasItems && !isCollapsed ? { label: t('addItem'), onPress: openNewItem } : undefined
      }
      header={
        <>
          {header}
          {!isCollapsed && (
            <QueryContent query={collectionQuery} skeleton={<ListSkeleton rowCount={5} />}>
              {renderListHeader}
            </QueryContent>
          )}
        </>
      }
    />
  );
}
