import { useMemo, useState } from 'react';

import { useCabinets } from '../cabinets/cabinetQueries';
import { useCurrencySettings } from '../money/useCurrencySettings';
import type { CollectionItem } from '../sync/collection';
import { useCollection } from '../sync/CollectionProvider';
import { filterItems, searchItems, sortItems, type ItemSortOrder } from './itemSelection';

const FIXED_FILTER_KEYS = ['all', 'noCabinet', 'finished'];

export interface ItemListState {
  /** The items that pass the filter and the search, sorted. */
  items: CollectionItem[];
  /** False if there is nothing to filter or search, finished items included. */
  hasItems: boolean;
  /** The cabinet whose items are listed, if the list is limited to one. */
  cabinetId: string | undefined;
  searchText: string;
  sortOrder: ItemSortOrder;
  /** `all`, `noCabinet`, `finished` or a cabinet's id. */
  filterKey: string;
  setSearchText: (searchText: string) => void;
  setSortOrder: (sortOrder: ItemSortOrder) => void;
  setFilterKey: (filterKey: string) => void;
}

/** Lists the whole collection, or with `fixedCabinetId` the contents of one cabinet. */
export function useItemList(fixedCabinetId?: string): ItemListState {
  const allItems = useCollection().data?.items;
  const { data: cabinets } = useCabinets();
  const currencySettings = useCurrencySettings();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState<ItemSortOrder>('newest');
  const [selectedFilterKey, setFilterKey] = useState('all');

  // The selected cabinet may have been removed since.
  const filterCabinet = cabinets?.find(({ id }) => id === selectedFilterKey);
  const filterKey =
    filterCabinet || FIXED_FILTER_KEYS.includes(selectedFilterKey) ? selectedFilterKey : 'all';
  const cabinetId = fixedCabinetId ?? filterCabinet?.id;

  const sortedItems = useMemo(() => {
    const filter = {
      cabinetId: filterKey === 'noCabinet' ? null : cabinetId,
      isFinished: filterKey === 'finished',
    };
    return sortItems(filterItems(allItems ?? [], filter), sortOrder, currencySettings);
  }, [allItems, cabinetId, filterKey, sortOrder, currencySettings]);
  const items = useMemo(() => searchItems(sortedItems, searchText), [sortedItems, searchText]);

  return {
    items,
    hasItems:
      allItems?.some((item) => !fixedCabinetId || item.cabinetId === fixedCabinetId) ?? false,
    cabinetId,
    searchText,
    sortOrder,
    filterKey,
    setSearchText,
    setSortOrder,
    setFilterKey,
  };
}
